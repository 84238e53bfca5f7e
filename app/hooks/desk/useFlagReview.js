import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LARGEST_PAGE_SIZE } from '../../../rules/paging.js';
import { refreshAttendance } from '../../queries/attendance';
import { useReviewEntries } from '../../queries/review';
import { decidePunches } from '../../services/api/review';
import { isSelectable, mayReplaceAnother, STATUS_AFTER } from '../../utils/reviewEntries';
import { flashNotice } from '../../utils/toast';

/** The ticked entries that are still listed. One that changes after it was ticked loses its tick. */
function useTicks(entries) {
  const [revisions, setRevisions] = useState({});
  const isTicked = ({ id, record }) => id in revisions && revisions[id] === record.revision;
  const selectable = entries.filter(isSelectable);
  const ticked = selectable.filter(isTicked);
  const tick = (chosen) =>
    setRevisions(
      Object.fromEntries(chosen.slice(0, LARGEST_PAGE_SIZE).map(({ id, record }) => [id, record.revision])),
    );
  return {
    ticked,
    isTicked,
    selectableCount: Math.min(selectable.length, LARGEST_PAGE_SIZE),
    toggle: (entry) =>
      tick(isTicked(entry) ? ticked.filter(({ id }) => id !== entry.id) : [...ticked, entry]),
    tickAll: () => tick(selectable),
    clear: () => tick([]),
  };
}

/** The review list with its filters and ticks. `batch` is the decision whose reason is being asked for. */
export function useFlagReview(firstChoices, pane) {
  const { t } = useTranslation();
  const [choices, setChoices] = useState(firstChoices);
  const [batch, setBatch] = useState(null);
  const { reason, location, person, date } = choices;
  const filters = {
    reason: reason?.value,
    locationId: location?.value,
    employeeId: person?.value,
    ...date?.value,
  };
  const query = useReviewEntries(filters);
  const ticks = useTicks(query.items);

  function ask(action) {
    const leftOut = action === 'accept' ? ticks.ticked.filter(mayReplaceAnother) : [];
    const entries = ticks.ticked.filter((entry) => !leftOut.includes(entry));
    if (entries.length > 0) setBatch({ action, entries, leftOut: leftOut.length });
    else flashNotice({ tone: 'warning', title: t('review.batch.leftOut', { count: leftOut.length }) });
  }

  async function decide(why) {
    const records = batch.entries.map(({ record }) => record);
    try {
      await decidePunches(records, STATUS_AFTER[batch.action], why);
    } catch (error) {
      if (error.code !== 'changed_meanwhile') throw error;
      // Trying again would fail again. The others keep their ticks.
      flashNotice({ tone: 'warning', title: error.message });
      return;
    } finally {
      await refreshAttendance();
    }
    if (records.some(({ id }) => id === pane.params?.id)) pane.close();
    ticks.clear();
    flashNotice({ title: t(`review.done.${batch.action}`, { count: records.length }) });
  }

  return {
    query,
    filters,
    choices,
    isFiltered: Object.values(choices).some(Boolean),
    choose(changes) {
      setChoices({ ...choices, ...changes });
      ticks.clear();
      pane.close();
    },
    ticks,
    batch,
    ask,
    decide,
    cancel: () => setBatch(null),
  };
}
