import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMonth } from '../../queries/attendance';
import { daysOfMonth, totalsOf } from '../../utils/attendanceMonth';
import { useToday } from './useToday';

/** One month of the signed-in employee's attendance, or of `employeeId`'s. It starts on `month`, if given. */
export function useAttendanceMonth({ employeeId, month: firstShown = null }) {
  const navigation = useNavigation();
  const today = useToday();
  const thisMonth = today.date.slice(0, 7);
  const [chosen, setMonth] = useState(firstShown);
  const month = chosen ?? thisMonth;
  const query = useMonth(month, employeeId);
  const reply = query.data?.pages[0] ?? {};
  const days = daysOfMonth(reply, employeeId ? [] : today.unsent, month);

  return {
    month,
    thisMonth,
    setMonth,
    query,
    days,
    corrections: reply.corrections ?? [],
    totals: query.data && days.length > 0 ? totalsOf(days) : null,
    openPunch: (id) => navigation.navigate('PunchDetail', { id }),
    propose: employeeId ? null : (date = today.date) => navigation.navigate('ProposeTime', { date }),
  };
}
