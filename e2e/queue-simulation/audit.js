import { holdsPictures, recordsOf } from './staff.js';

const MONTHS = ['2027-02', '2027-03', '2027-04'];
const MAX_ERROR_MS = 30_000;
const DRIFT_LIMIT_MS = 300_000;

const NEVER_FOR_AN_HONEST_PHONE = ['other_phone', 'out_of_order', 'sent_again_unproven'];

const wasSentAgain = ({ reasons }) => reasons.includes('sent_again');
const isVerified = ({ reasons }) => !reasons.includes('time_unverified');
const errorOf = (record, punch) => Math.abs(Date.parse(record.timestamp) - punch.at);

async function* faultsOf(hr, punch, records, lostByServer) {
  if (punch.saved && records.length === 0) yield 'lost';
  if (records.length > 1) yield 'doubled';
  for (const record of records) {
    const drift = Math.abs(punch.clockError);
    if (record.employeeId !== punch.person.id) yield 'wrong person';
    if (isVerified(record) && errorOf(record, punch) > MAX_ERROR_MS) yield 'wrong time';
    if (record.reasons.includes('clock_drift') && drift < DRIFT_LIMIT_MS - MAX_ERROR_MS)
      yield 'honest but flagged';
    const queuedAndAccepted = record.offlineQueued && record.status === 'accepted';
    if (queuedAndAccepted && drift > DRIFT_LIMIT_MS + MAX_ERROR_MS) yield 'false clock accepted';
    if (punch.provable && !isVerified(record)) yield 'needlessly unverified';
    yield* NEVER_FOR_AN_HONEST_PHONE.filter((reason) => record.reasons.includes(reason));
    if (!wasSentAgain(record)) {
      if (!(await holdsPictures(hr, record, punch.bytes))) yield 'frame lost';
    } else if (!lostByServer.has(record.id)) yield 'needlessly sent again';
    else if (record.status !== (lostByServer.get(record.id) === 'rejected' ? 'rejected' : 'flagged'))
      yield 'came back changed';
  }
}

/** Holds the server's records against what truly happened. Gives the broken promises, and figures. */
export async function audit({ hr }, people, { punches, arrivals, lostByServer, framesLeft }) {
  const records = (await Promise.all(people.map((person) => recordsOf(hr, person, MONTHS)))).flat();
  const punchOf = (record) => punches.find(({ mark }) => mark === record.accuracyM);
  const faults = framesLeft > 0 ? ['frames left on the phone'] : [];

  if (!records.every(punchOf)) faults.push('doubled');

  for (const punch of punches) {
    const own = records.filter((record) => punchOf(record) === punch);
    for await (const fault of faultsOf(hr, punch, own, lostByServer)) faults.push(fault);
  }
  for (const person of people) {
    const marks = arrivals
      .map((id) => records.find((record) => record.id === id))
      .filter((record) => record?.employeeId === person.id)
      .map((record) => record.accuracyM);
    if (marks.some((mark, index) => mark < marks[index - 1])) faults.push('out of order');
  }

  const verified = records.filter(isVerified);
  return {
    faults,
    stored: records.length,
    accepted: records.filter(({ status }) => status === 'accepted').length,
    sentAgain: records.filter(wasSentAgain).length,
    unverified: records.length - verified.length,
    worstErrorMs: Math.max(0, ...verified.filter(punchOf).map((record) => errorOf(record, punchOf(record)))),
  };
}
