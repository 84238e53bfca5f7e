import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../rules/writtenDate.js';
import { addHoliday, fetchHolidays, saveWorkWeek, withdrawHoliday } from '../services/api/requests';
import { messageOf } from '../utils/errors';
import { showToast } from '../utils/toast';
import { useConfirm } from './useConfirm';
import { usePagedQuery } from './usePagedQuery';
import { refreshRequests, useCalendar } from './useRequests';

export function useWorkCalendar() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [year, setYear] = useState(() => new Date().getFullYear());
  const calendar = useCalendar();
  const holidays = usePagedQuery(['requests', 'holidays', year], (cursor) => fetchHolidays(year, cursor));

  async function announce(key) {
    showToast({ title: t(key) });
    await refreshRequests();
  }

  return {
    year,
    setYear,
    calendar,
    holidays,
    async saveWeek({ workWeek }) {
      await saveWorkWeek(workWeek);
      await announce('requests.calendar.weekSaved');
    },
    async add(fields) {
      const { date } = await addHoliday(fields);
      setYear(Number(date.slice(0, 4)));
      await announce('requests.calendar.added');
    },
    async withdraw({ id, name, date }) {
      const agreed = await confirm({
        title: t('requests.calendar.removeQuestion', { name }),
        message: t('requests.calendar.removeMessage', { date: formatDate(date) }),
        confirmLabel: t('requests.calendar.removeConfirm'),
        danger: true,
      });
      if (!agreed) return;
      await withdrawHoliday(id).then(
        () => announce('requests.calendar.removed'),
        (error) =>
          showToast({ tone: 'error', title: t('requests.calendar.removeFailed'), message: messageOf(error) }),
      );
    },
  };
}
