import { useTranslation } from 'react-i18next';
import { workWeekForm } from '../../../rules/calendarForms.js';
import { WEEKDAYS } from '../../../rules/workingDays.js';
import { useForm } from '../../hooks/common/useForm';
import { toDay } from '../../utils/dates';
import { Button, Captioned, DateField, Form, FormError, Sheet, SwitchRow } from '../common';

export function WeekSheet({ workWeek, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { workWeek, startsOn: '' },
    schema: workWeekForm,
    onSubmit: (values) => onSubmit(values).then(onClose),
  });
  const chosen = form.values.workWeek;
  const toggle = (day, works) =>
    form.setFieldValue('workWeek', works ? [...chosen, day] : chosen.filter((other) => other !== day));

  return (
    <Sheet visible sticky title={t('requests.calendar.week')} onClose={onClose}>
      <Form form={form}>
        <Captioned error={form.errors.workWeek ?? form.serverErrors.workWeek}>
          {WEEKDAYS.map((day) => (
            <SwitchRow
              key={day}
              label={t(`requests.calendar.weekdays.${day}`)}
              value={chosen.includes(day)}
              onChange={(works) => toggle(day, works)}
            />
          ))}
        </Captioned>
        <DateField
          name="startsOn"
          label={t('requests.calendar.startsOn')}
          hint={t('requests.calendar.startsOnHint')}
          min={toDay()}
        />
        <FormError />
        <Button title={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
      </Form>
    </Sheet>
  );
}
