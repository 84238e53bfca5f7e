import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { fetchMonth } from '../services/api/attendance';
import { mergeWaiting, totalsOf } from '../utils/attendanceMonth';
import { usePagedQuery } from './usePagedQuery';
import { useToday } from './useToday';
import { useWaitingPunches } from './useWaitingPunches';

/** One month of the signed-in employee's attendance, or of `employeeId`'s. */
export function useAttendanceMonth(employeeId) {
  const navigation = useNavigation();
  const thisMonth = useToday().date.slice(0, 7);
  const [chosen, setMonth] = useState(null);
  const month = chosen ?? thisMonth;
  const waiting = useWaitingPunches();
  const query = usePagedQuery(['attendance', 'month', month, employeeId], () =>
    fetchMonth({ month, employeeId }),
  );
  const days = useMemo(
    () => mergeWaiting(query.items, employeeId ? [] : waiting, month),
    [query.items, employeeId, waiting, month],
  );

  return {
    month,
    thisMonth,
    setMonth,
    query,
    days,
    totals: query.items.length > 0 ? totalsOf(query.items) : null,
    openPunch: (id) => navigation.navigate('PunchDetail', { id }),
  };
}
