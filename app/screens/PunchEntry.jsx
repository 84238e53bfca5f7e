import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  DateField,
  FormPage,
  Monogram,
  Notice,
  Panel,
  Row,
  TextField,
  TimeField,
} from '../components/common';
import { ExportedNotice } from '../components/Export/ExportedNotice';
import { ReadyReasons } from '../components/FlagReview/ReadyReasons';
import { usePunchEntry } from '../hooks/desk/usePunchEntry';

export function PunchEntry({ route: { params } }) {
  const { t } = useTranslation();
  const form = usePunchEntry(params);
  const kinds = ['in', 'out'].map((value) => ({ value, label: t(`offline.kind.${value}`) }));
  const correcting = Boolean(params.punchId);
  const dates = [form.values.date, params.shiftDate].filter(Boolean).sort();

  return (
    <FormPage form={form} action={t(correcting ? 'review.entry.saveAndAccept' : 'common.save')}>
      <Panel rows>
        <Row
          left={<Monogram name={params.name} size={40} />}
          title={params.name}
          subtitle={t(correcting ? 'review.entry.originalKept' : 'review.entry.onYourWord')}
        />
      </Panel>
      {params.replacesTime && (
        <Notice tone="warning" message={t('review.replaces.warning', { time: params.replacesTime })} />
      )}
      <ExportedNotice from={dates[0]} to={dates.at(-1)} />
      <Panel>
        {!correcting && (
          <ChoiceField
            name="kind"
            icon="swap-horizontal-outline"
            label={t('review.entry.kind')}
            options={kinds}
          />
        )}
        <DateField name="date" label={t('review.entry.date')} />
        <TimeField name="time" label={t('review.entry.time')} hint={t('review.entry.timeHint')} />
        <ReadyReasons action="entry" />
        <TextField name="reason" label={t('common.reason')} multiline />
      </Panel>
    </FormPage>
  );
}
