import { useTranslation } from 'react-i18next';
import { DayPanel } from '../components/AttendanceHistory/DayPanel';
import { MonthTotals } from '../components/AttendanceHistory/MonthTotals';
import { MonthStepper, PagedList, Screen } from '../components/common';
import { useAttendanceMonth } from '../hooks/useAttendanceMonth';

/** The Attendance tab, and with an `employeeId` a report's attendance. */
export function AttendanceHistory({ route }) {
  const { t } = useTranslation();
  const employeeId = route.params?.employeeId;
  const { month, thisMonth, setMonth, query, days, totals, openPunch } = useAttendanceMonth(employeeId);
  const advice = employeeId || month !== thisMonth ? 'attendance.emptyOther' : 'attendance.emptyOwn';

  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        items={days}
        keyOf={(day) => day.date}
        renderItem={(day) => <DayPanel day={day} onOpen={openPunch} />}
        header={
          <>
            <MonthStepper month={month} max={thisMonth} onChange={setMonth} />
            {totals && <MonthTotals totals={totals} />}
          </>
        }
        empty={{ icon: 'calendar-outline', title: t('attendance.empty'), message: t(advice) }}
      />
    </Screen>
  );
}
