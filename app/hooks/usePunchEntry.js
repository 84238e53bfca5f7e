import { punchEntryForm } from '../../rules/decisionForms.js';
import { decidePunch, enterPunch } from '../services/api/review';
import { useScreenForm } from './useScreenForm';
import { useSettleReview } from './useSettleReview';

/** Enters a punch on HR's word, or with `punchId` moves that one and accepts it. */
export function usePunchEntry({ employeeId, punchId, kind = '', date = '', time = '' }) {
  const settle = useSettleReview();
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
