import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  DateField,
  FormPage,
  Monogram,
  Panel,
  Row,
  TextField,
  TimeField,
} from '../components/common';
import { usePunchEntry } from '../hooks/usePunchEntry';

export function PunchEntry({ route: { params } }) {
  const { t } = useTranslation();
  const form = usePunchEntry(params);
  const kinds = ['in', 'out'].map((value) => ({ value, label: t(`offline.kind.${value}`) }));
  const correcting = Boolean(params.punchId);

  return (
    <FormPage form={form} action={t(correcting ? 'review.entry.saveAndAccept' : 'common.save')}>
      <Panel rows>
        <Row
          left={<Monogram name={params.name} size={40} />}
          title={params.name}
          subtitle={t(correcting ? 'review.entry.originalKept' : 'review.entry.onYourWord')}
        />
      </Panel>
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
        <TextField name="reason" label={t('common.reason')} multiline />
      </Panel>
    </FormPage>
  );
}
