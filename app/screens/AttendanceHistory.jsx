import { useTranslation } from 'react-i18next';
import { DayPanel } from '../components/AttendanceHistory/DayPanel';
import { MonthTotals } from '../components/AttendanceHistory/MonthTotals';
import { Button, MonthStepper, PagedList, Screen } from '../components/common';
import { useAttendanceMonth } from '../hooks/attendance/useAttendanceMonth';

/** The Attendance tab, and with an `employeeId` a report's attendance. */
export function AttendanceHistory({ route }) {
  const { t } = useTranslation();
  const { month, thisMonth, setMonth, query, days, corrections, totals, openPunch, propose } =
    useAttendanceMonth(route.params ?? {});
  const advice = propose && month === thisMonth ? 'attendance.emptyOwn' : 'attendance.emptyOther';

  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        items={days}
        cardsInView={4}
        keyOf={(day) => day.date}
        renderItem={(day) => (
          <DayPanel day={day} corrections={corrections} onOpen={openPunch} onPropose={propose} />
        )}
        header={
          <>
            <MonthStepper month={month} max={thisMonth} onChange={setMonth} />
            {totals && <MonthTotals totals={totals} />}
          </>
        }
        footer={
          propose &&
          query.data && (
            <Button
              variant="plain"
              icon="create-outline"
              title={t('attendance.propose.title')}
              onPress={() => propose()}
            />
          )
        }
        empty={{ icon: 'calendar-outline', title: t('attendance.empty'), message: t(advice) }}
      />
    </Screen>
  );
}
