import { isDuplicate } from './punchOutcome';

/** Where a queue entry stands: waiting, refused, unreadable, duplicate, or its verdict. */
export function outcomeOf({ record, state }) {
  if (!record) return state;
  return isDuplicate(record) ? 'duplicate' : record.status;
}

export const OUTCOME_TONES = {
  waiting: 'warning',
  accepted: 'success',
  flagged: 'warning',
  duplicate: 'info',
  rejected: 'error',
  refused: 'error',
  unreadable: 'error',
};

/** The entries that the person has yet to hear the end of, apart from the one on their screen. */
export const untoldEntries = ({ entries, followedId }) =>
  entries.filter(({ id, seen }) => !seen && id !== followedId);

/** The one thing most worth saying about the queue, as `{ topic, count }`, or null. */
export function summariseQueue(state) {
  const entries = untoldEntries(state);
  const about = (topic, ...outcomes) => {
    const count = entries.filter((entry) => outcomes.includes(outcomeOf(entry))).length;
    return count > 0 ? { topic, count } : null;
  };
  return (
    about('attention', 'rejected', 'refused', 'unreadable') ??
    about(state.sending && state.reachable ? 'sending' : 'waiting', 'waiting') ??
    about('flagged', 'flagged') ??
    about('duplicate', 'duplicate') ??
    about('sent', 'accepted') ??
    (state.employeeId && !state.reachable ? { topic: 'offline', count: 0 } : null)
  );
}
