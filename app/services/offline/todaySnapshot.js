import { api } from '../api/client';
import { keyValueStore } from '../device/keyValueStore';
import { punchQueue } from './punchQueue';

const STORAGE_KEY = 'today';

// Positions and scores are not left lying on a phone that may be shared.
const KEPT = [
  'id',
  'kind',
  'date',
  'shiftDate',
  'localTime',
  'timestamp',
  'status',
  'rejectedByHr',
  'decisionReason',
];
const withoutProof = (record) => Object.fromEntries(KEPT.map((field) => [field, record[field]]));

/** The last reply of GET /attendance/today, which lets Home and the geofence work with no network. */
export async function loadTodaySnapshot(employeeId) {
  try {
    const snapshot = JSON.parse(await keyValueStore.getItem(STORAGE_KEY));
    return snapshot?.employeeId === employeeId ? snapshot : null;
  } catch {
    return null;
  }
}

/** `covers` names the queue's verdicts that were in before the call, and that the reply therefore reflects. */
export async function fetchTodaySnapshot(employeeId, signal) {
  const answered = punchQueue.getState().entries.filter(({ state }) => state === 'answered');
  const { data } = await api.get('/attendance/today', { asEmployee: employeeId, signal });
  const day = data.day && { records: data.day.records.map(withoutProof) };
  const snapshot = { ...data, day, employeeId, covers: answered.map(({ id }) => id) };
  await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(snapshot)).catch(() => {});
  return snapshot;
}
