import { useTranslation } from 'react-i18next';
import { isCalendarDate } from '../../../rules/calendarForms.js';
import { endsNextDay } from '../../../rules/overtime.js';
import { DateField, Panel, TimeField } from '../common';

export function PeriodPanel({ type, values, onStartDate, children }) {
  const { t } = useTranslation();
  const overnight = Boolean(values.endTime) && endsNextDay(values);

  return (
    <Panel icon="calendar-outline" title={t('requests.form.period')}>
      {type === 'overtime' ? (
        <>
          <DateField name="startDate" label={t('requests.form.date')} />
          <TimeField name="startTime" label={t('requests.form.startTime')} />
          <TimeField
            name="endTime"
            label={t('requests.form.endTime')}
            hint={t(overnight ? 'requests.form.endsNextDay' : 'requests.form.overtimeLimits')}
          />
        </>
      ) : (
        <>
          <DateField name="startDate" label={t('requests.form.startDate')} onChange={onStartDate} />
          <DateField
            name="endDate"
            label={t('requests.form.endDate')}
            min={isCalendarDate(values.startDate) ? values.startDate : undefined}
          />
        </>
      )}
      {children}
    </Panel>
  );
}
