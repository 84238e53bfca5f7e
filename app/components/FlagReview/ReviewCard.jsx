import { useTranslation } from 'react-i18next';
import { formatShortDay } from '../../../rules/writtenDate.js';
import { reasonSentences } from '../../utils/punchOutcome';
import { AppText, Chip, Monogram, Panel, Row } from '../common';

const TONES = { flagged: 'warning', rejected: 'error', missing_clock_out: 'info', blocked: 'error' };

/** Why an item is in the list, without the advice that is meant for the employee. */
function explainItem(type, record, t) {
  if (type === 'blocked' || type === 'missing_clock_out') return t(`review.why.${type}`);
  if (record.status === 'accepted') return t('review.why.unpaired');
  return reasonSentences(record)
    .map((sentence) => sentence.split('. ')[0])
    .join(' · ');
}

export function ReviewCard({ item: { type, date, employee, record }, onPress }) {
  const { t } = useTranslation();
  const when = `${formatShortDay(date)} · ${t(`offline.kind.${record.kind}`)} ${record.localTime}`;
  const state = t(`review.types.${type}`);
  const why = explainItem(type, record, t);
  return (
    <Panel rows>
      <Row
        left={<Monogram name={employee.fullName} size={40} />}
        title={employee.fullName}
        subtitle={when}
        right={<Chip tone={TONES[type]} label={state} />}
        label={[employee.fullName, state, when, why].join(', ')}
        chevron={false}
        onPress={onPress}
      >
        <AppText variant="detail" color="secondary">
          {why}
        </AppText>
      </Row>
    </Panel>
  );
}
