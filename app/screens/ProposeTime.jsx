import { useTranslation } from 'react-i18next';
import { ChoiceField, DateField, FormPage, Notice, Panel, TextField, TimeField } from '../components/common';
import { useProposeTime } from '../hooks/attendance/useProposeTime';

export function ProposeTime({ route }) {
  const { t } = useTranslation();
  const form = useProposeTime(route.params ?? {});
  const kinds = ['in', 'out'].map((value) => ({ value, label: t(`attendance.kind.${value}`) }));

  return (
    <FormPage form={form} action={t('attendance.propose.send')}>
      <Notice tone="accent" message={t('attendance.propose.how')} />
      <Panel>
        <ChoiceField
          name="kind"
          icon="swap-horizontal-outline"
          label={t('attendance.propose.kind')}
          options={kinds}
        />
        <DateField name="date" label={t('attendance.propose.date')} />
        <TimeField name="time" label={t('attendance.propose.time')} hint={t('attendance.propose.timeHint')} />
        <TextField name="reason" label={t('common.reason')} multiline />
      </Panel>
    </FormPage>
  );
}
