import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { formatShortDay } from '../../../rules/writtenDate.js';
import { KIND_LOOKS } from '../../constants/attendance';
import { formatHours } from '../../utils/measures';
import { AppText, Button, Panel, Row } from '../common';
import { StatusChip } from '../Punch/StatusChip';

function PunchRow({ record, onOpen }) {
  const { t } = useTranslation();
  const { id, kind, status, localTime, unsent, message } = record;
  const title = t(`attendance.kind.${kind}`);
  const dismissed = status === 'rejected' || status === 'refused';

  return (
    <Row
      icon={KIND_LOOKS[kind].icon}
      tone={dismissed ? 'neutral' : KIND_LOOKS[kind].tone}
      title={title}
      subtitle={dismissed ? message : undefined}
      label={[title, localTime, t(`attendance.status.${status}`)].join(', ')}
      right={
        <AppText
          variant="heading"
          tabular
          color={dismissed ? 'muted' : 'text'}
          style={unsent && { marginEnd: 28 }}
        >
          {localTime}
        </AppText>
      }
      onPress={unsent ? undefined : () => onOpen(id)}
    >
      {status !== 'accepted' && <StatusChip status={status} />}
    </Row>
  );
}

function summaryOf({ hours, hoursAwaitingReview, missingClockOut }, t) {
  if (missingClockOut) return t('attendance.missingClockOut');
  if (hoursAwaitingReview) return t('attendance.awaitingReview', { hours: formatHours(hoursAwaitingReview) });
  return hours == null ? undefined : t('attendance.worked', { hours: formatHours(hours) });
}

/** One day. Rejected attempts that a later punch made good are folded away. */
export function DayPanel({ day, onOpen }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useRecyclingState(false, [day.date]);
  const shown = day.records.filter(({ kind, status }) => unfolded || status !== 'rejected' || !day[kind]);
  const folded = day.records.length - shown.length;

  return (
    <Panel
      rows
      title={formatShortDay(day.date)}
      subtitle={summaryOf(day, t)}
      right={day.status && <StatusChip status={day.status} />}
    >
      {shown.map((record) => (
        <PunchRow key={record.id} record={record} onOpen={onOpen} />
      ))}
      {folded > 0 && (
        <Button
          variant="plain"
          title={t('attendance.showAttempts', { count: folded })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Panel>
  );
}
