import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFullDay } from '../../../rules/writtenDate.js';
import { refreshCalendar, useCalendar, useCompany, useHolidays } from '../../queries/calendar';
import { addHoliday, saveWorkWeek, withdrawHoliday } from '../../services/api/calendar';
import { messageOf } from '../../utils/errors';
import { flashNotice } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';

export function useWorkCalendar() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [year, setYear] = useState(() => new Date().getFullYear());

  async function announce(key, { approvedLeave = {} }) {
    const effects = Object.entries(approvedLeave).filter(([, count]) => count > 0);
    const message = effects.map(([effect, count]) => t(`requests.calendar.${effect}`, { count })).join(' ');
    flashNotice({ title: t(`requests.calendar.${key}`), message });
    await refreshCalendar();
  }

  return {
    year,
    setYear,
    company: useCompany().data,
    calendar: useCalendar().data,
    holidays: useHolidays(year),
    saveWeek: async ({ workWeek, startsOn }) =>
      announce('weekSaved', await saveWorkWeek({ workWeek, ...(startsOn && { startsOn }) })),
    async add(fields) {
      const holiday = await addHoliday(fields);
      setYear(Number(holiday.date.slice(0, 4)));
      await announce('added', holiday);
    },
    async withdraw({ id, name, date }) {
      const agreed = await confirm({
        title: t('requests.calendar.removeQuestion', { name }),
        message: t('requests.calendar.removeMessage', { date: formatFullDay(date) }),
        confirmLabel: t('requests.calendar.removeConfirm'),
        danger: true,
      });
      if (!agreed) return;
      await withdrawHoliday(id).then(
        (holiday) => announce('removed', holiday),
        (error) =>
          flashNotice({
            tone: 'error',
            title: t('requests.calendar.removeFailed'),
            message: messageOf(error),
          }),
      );
    },
  };
}
