import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { decidePunch, unblockEmployee } from '../services/api/review';
import { wallClockAt } from '../services/offline/wallClock';
import { useSettleReview } from './useSettleReview';

/** HR's decisions on one punch. `asking` names the one whose reason is being asked for. */
export function usePunchDecisions(record) {
  const navigation = useNavigation();
  const settle = useSettleReview();
  const [asking, setAsking] = useState(null);
  const { id, employeeId, employeeName: name } = record;

  const decisions = {
    accept: (reason) => decidePunch(id, { status: 'accepted', reason }),
    reject: (reason) => decidePunch(id, { status: 'rejected', reason }),
    unblock: (reason) => unblockEmployee(employeeId, reason),
  };
  const openForm = (params) => navigation.navigate('PunchEntry', { employeeId, name, ...params });

  return {
    asking,
    ask: setAsking,
    async decide(reason) {
      await decisions[asking](reason);
      settle(asking);
    },
    enterOtherEnd: () => openForm({ kind: record.kind === 'in' ? 'out' : 'in', date: record.date }),
    correct() {
      // A night shift's clock-out is filed under the day before its own date.
      const { date, localTime } = wallClockAt(Date.parse(record.timestamp), record.utcOffsetMinutes);
      openForm({ punchId: id, kind: record.kind, date, time: localTime });
    },
  };
}
