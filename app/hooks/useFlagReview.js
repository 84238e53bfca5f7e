import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { punchEntryForm } from '../../rules/decisionForms.js';
import { decidePunch, enterPunch, fetchReviewItems, unblockEmployee } from '../services/api/review';
import { wallClockAt } from '../services/offline/wallClock';
import { showToast } from '../utils/toast';
import { useScreenForm } from './useForm';
import { usePagedQuery } from './usePagedQuery';

/** Blocked people come first, since they are waiting to clock. */
export function useReviewItems() {
  const query = usePagedQuery(['attendance', 'review'], fetchReviewItems);
  const isBlock = ({ type }) => type === 'blocked';
  return {
    ...query,
    items: [...query.items.filter(isBlock), ...query.items.filter((item) => !isBlock(item))],
  };
}

/** Gives the function that ends a decision: it says so, and goes back to lists that show the change. */
function useSettle() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (action, screensBack = 1) => {
    queryClient.invalidateQueries({ queryKey: ['attendance'] });
    showToast({ title: t(`review.done.${action}`) });
    navigation.pop(screensBack);
  };
}

/** HR's decisions on one punch. `asking` names the one whose reason is being asked for. */
export function usePunchDecisions(record) {
  const navigation = useNavigation();
  const settle = useSettle();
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

/** Enters a punch on HR's word, or with `punchId` moves that one and accepts it. */
export function usePunchEntry({ employeeId, punchId, kind = '', date = '', time = '' }) {
  const settle = useSettle();
  return useScreenForm({
    initialValues: { kind, date, time, reason: '' },
    schema: punchEntryForm,
    async onSubmit({ kind: chosenKind, ...when }) {
      if (punchId) await decidePunch(punchId, { ...when, status: 'accepted' });
      else await enterPunch({ ...when, employeeId, kind: chosenKind });
      // The screen beneath, a punch or the choice of a person, has served its purpose too.
      settle(punchId ? 'correct' : 'enter', 2);
    },
  });
}
