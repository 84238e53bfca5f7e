import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshAttendance } from '../../queries/attendance';
import { listedEntries } from '../../queries/review';
import { decidePunch, unblockEmployee } from '../../services/api/review';
import { entryAfter, paramsOfEntry, STATUS_AFTER } from '../../utils/reviewEntries';
import { flashNotice } from '../../utils/toast';

/** Moves on from a settled punch: to the next entry when it was opened from the review list, and else back. */
function useMoveOn(review) {
  const navigation = useNavigation();
  const listBeforeForm = useRef(null);
  const listed = useCallback(() => (review ? listedEntries(review.filters) : []), [review]);

  const moveOn = useCallback(
    (before) => {
      const next = review && entryAfter(review.entryId, before, listed());
      if (next) navigation.replace('PunchDetail', paramsOfEntry(next, review.filters));
      else navigation.goBack();
    },
    [navigation, review, listed],
  );

  // The form is a screen of its own, so whether it settled the entry shows only on coming back.
  useFocusEffect(
    useCallback(() => {
      const before = listBeforeForm.current;
      listBeforeForm.current = null;
      if (before && review && !listed().some(({ id }) => id === review.entryId)) moveOn(before);
    }, [review, listed, moveOn]),
  );

  return {
    listed,
    moveOn,
    openForm(params) {
      listBeforeForm.current = listed();
      navigation.navigate('PunchEntry', params);
    },
  };
}

/**
 * HR's decisions on one punch. `asking` is the one whose reason is being asked for, with the punch as HR then saw
 * it. `overtaken` says that someone else changed the punch first.
 */
export function usePunchDecisions(record, review) {
  const { t } = useTranslation();
  const { listed, moveOn, openForm } = useMoveOn(review);
  const [asking, setAsking] = useState(null);
  const [overtaken, setOvertaken] = useState(false);
  const { employeeId, employeeName: name, joinedOn, leftOn } = record;
  const person = { employeeId, name, joinedOn, leftOn };

  function send({ action, seen: { id, revision }, trustPhone }, reason) {
    if (action === 'unblock') return unblockEmployee(employeeId, reason);
    return decidePunch(id, {
      status: STATUS_AFTER[action],
      reason,
      revision,
      trustPhone: trustPhone || undefined,
    });
  }

  async function decide(reason) {
    const before = listed();
    try {
      await send(asking, reason);
    } catch (error) {
      if (error.code !== 'changed_meanwhile') throw error;
      await refreshAttendance();
      return setOvertaken(true);
    }
    flashNotice({ title: t(`review.done.${asking.action}`, { count: 1 }) });
    await refreshAttendance();
    return moveOn(before);
  }

  return {
    asking,
    overtaken,
    ask: (action) => setAsking({ action, seen: record, trustPhone: false }),
    setTrustPhone: (trustPhone) => setAsking({ ...asking, trustPhone }),
    cancel: () => setAsking(null),
    decide,
    enterOtherEnd: () =>
      openForm({ ...person, kind: record.kind === 'in' ? 'out' : 'in', date: record.date }),
    correct() {
      const { id: punchId, revision, kind, date, shiftDate, localTime: time, replaces } = record;
      openForm({
        ...person,
        punchId,
        revision,
        kind,
        date,
        shiftDate,
        time,
        replacesTime: replaces?.localTime,
      });
    },
  };
}
