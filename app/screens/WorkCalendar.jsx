import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFullDay, formatLongDay } from '../../rules/writtenDate.js';
import { Button, IconButton, PagedList, Panel, Row, Screen, Stack } from '../components/common';
import { CompanySheet } from '../components/WorkCalendar/CompanySheet';
import { HolidaySheet } from '../components/WorkCalendar/HolidaySheet';
import { WeekSheet } from '../components/WorkCalendar/WeekSheet';
import { useWorkCalendar } from '../hooks/requests/useWorkCalendar';
import { refreshCalendar } from '../queries/calendar';
import { toDay } from '../utils/dates';

export function WorkCalendar() {
  const { t } = useTranslation();
  const { year, setYear, company, calendar, holidays, saveWeek, add, withdraw } = useWorkCalendar();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const workWeek = calendar?.workWeek;
  const nameDays = (days) => days.map((day) => t(`requests.calendar.shortWeekdays.${day}`)).join(', ');
  const comingWeeks = (calendar?.workWeeks ?? [])
    .filter(({ startsOn }) => startsOn > toDay())
    .map((week) =>
      t('requests.calendar.weekFrom', { date: formatFullDay(week.startsOn), days: nameDays(week.workWeek) }),
    );

  const yearButtons = (
    <Stack row gap="none">
      <IconButton
        icon="chevron-back"
        label={t('requests.calendar.previous')}
        onPress={() => setYear(year - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('requests.calendar.next')}
        onPress={() => setYear(year + 1)}
      />
    </Stack>
  );

  const header = (
    <Panel rows>
      {company && (
        <Row
          icon="globe-outline"
          tone={company.needsTimeZone ? 'warning' : undefined}
          title={company.name || t('requests.company.title')}
          subtitle={
            company.needsTimeZone
              ? t('requests.company.unset')
              : t('requests.company.zone', { zone: company.timeZone })
          }
          onPress={() => setSheet('company')}
        />
      )}
      {workWeek && (
        <Row
          icon="briefcase-outline"
          title={t('requests.calendar.week')}
          subtitle={[nameDays(workWeek), ...comingWeeks].join('\n')}
          onPress={() => setSheet('week')}
        />
      )}
      <Row
        icon="calendar-outline"
        title={t('requests.calendar.holidays', { year })}
        right={yearButtons}
        aria-live="polite"
      />
    </Panel>
  );

  const renderHoliday = (holiday) => (
    <Panel rows>
      <Row
        icon="flag-outline"
        tone="accent"
        title={holiday.name}
        subtitle={formatLongDay(holiday.date)}
        right={
          <IconButton
            icon="close"
            label={t('requests.calendar.remove', { name: holiday.name })}
            onPress={() => withdraw(holiday)}
          />
        }
      />
    </Panel>
  );

  return (
    <Screen
      scroll={false}
      footer={
        <Button large icon="add" title={t('requests.calendar.add')} onPress={() => setSheet('holiday')} />
      }
    >
      <PagedList
        query={{ ...holidays, refetch: refreshCalendar }}
        header={header}
        renderItem={renderHoliday}
        empty={{
          icon: 'flag-outline',
          title: t('requests.calendar.empty', { year }),
          message: t('requests.calendar.emptyHint'),
        }}
      />
      {sheet === 'company' && <CompanySheet company={company} onClose={close} />}
      {sheet === 'week' && <WeekSheet workWeek={workWeek} onSubmit={saveWeek} onClose={close} />}
      {sheet === 'holiday' && <HolidaySheet onSubmit={add} onClose={close} />}
    </Screen>
  );
}
