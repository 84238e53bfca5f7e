import { describeToday } from '../../services/offline/describeToday';

const at = (date, time) => Date.parse(`${date}T${time}:00+07:00`);
const MONDAY = '2027-03-01';
const TUESDAY = '2027-03-02';

const record = (id, kind, date, localTime, status = 'accepted') => ({
  id,
  kind,
  date,
  localTime,
  status,
  timestamp: new Date(at(date, localTime)).toISOString(),
});
const waiting = (kind, date, localTime) => ({
  id: `${date} ${kind}`,
  state: 'waiting',
  kind,
  date,
  localTime,
  at: at(date, localTime),
});
const answered = (verdict) => ({ id: verdict.id, state: 'answered', record: verdict });

function today(now, { records = [], entries = [], ...snapshot } = {}) {
  const kept = { date: MONDAY, utcOffsetMinutes: 420, day: { records }, covers: [], ...snapshot };
  return describeToday({ snapshot: kept, entries, now: at(...now) });
}

test('waiting punches follow the in and out sequence', () => {
  const now = [MONDAY, '17:30'];
  const clockIn = waiting('in', MONDAY, '08:00');
  expect(today(now)).toMatchObject({ status: 'not_clocked_in', nextKind: 'in' });
  expect(today(now, { entries: [clockIn] })).toMatchObject({
    status: 'clocked_in',
    nextKind: 'out',
    in: { localTime: '08:00', waiting: true },
  });
  expect(today(now, { entries: [clockIn, waiting('out', MONDAY, '17:00')] })).toMatchObject({
    status: 'completed',
    nextKind: null,
  });
});

test('a rejected or refused clock-in leaves the person free to clock in', () => {
  const rejected = record('a', 'in', MONDAY, '08:00', 'rejected');
  const refused = { ...waiting('in', MONDAY, '08:05'), state: 'refused' };
  expect(today([MONDAY, '09:00'], { entries: [answered(rejected), refused] }).nextKind).toBe('in');
});

test('a verdict counts until the server’s day covers it, and then the server’s word wins', () => {
  const verdict = record('a', 'in', MONDAY, '08:00', 'flagged');
  const entries = [answered(verdict)];
  expect(today([MONDAY, '09:00'], { entries }).in).toMatchObject({ waiting: false, flagged: true });
  expect(today([MONDAY, '09:00'], { entries, records: [{ ...verdict, status: 'rejected' }] }).in).toBeNull();
});

test('with no network the day and its block end at the workplace’s midnight', () => {
  const records = [record('a', 'in', MONDAY, '08:00'), record('b', 'out', MONDAY, '17:00')];
  const monday = { records, blocked: true };
  expect(today([MONDAY, '23:59'], monday)).toMatchObject({
    date: MONDAY,
    status: 'completed',
    blocked: true,
  });
  expect(today([TUESDAY, '00:00'], monday)).toMatchObject({ date: TUESDAY, nextKind: 'in', blocked: false });
});

test.each([
  ['08:00', '00:20', 'out'],
  ['08:00', '04:00', 'in'],
  ['22:00', '02:00', 'out'],
  ['22:00', '10:59', 'out'],
  ['17:00', '08:00', 'in'],
])('in at %s on Monday, at %s on Tuesday the next punch is %s', (clockIn, time, nextKind) => {
  const shown = today([TUESDAY, time], { records: [record('a', 'in', MONDAY, clockIn)] });
  expect([shown.nextKind, shown.unfinished.length, shown.mayStillClockOut]).toEqual([
    nextKind,
    nextKind === 'in' ? 1 : 0,
    false,
  ]);
});

test('a clock-out that waits after midnight is dated that day, in the shift of the day before', () => {
  const records = [record('a', 'in', MONDAY, '20:00')];
  expect(today([TUESDAY, '05:00'], { records, entries: [waiting('out', TUESDAY, '01:30')] })).toMatchObject({
    status: 'not_clocked_in',
    lastNight: { out: { localTime: '01:30', waiting: true } },
    unsent: [{ date: TUESDAY, shiftDate: MONDAY }],
    unfinished: [],
  });
});

test('a clock-in that waits at a site in another zone sets the clock that Home shows', () => {
  const inMakassar = { ...waiting('in', MONDAY, '23:30'), date: TUESDAY, localTime: '00:30' };
  expect(today([MONDAY, '23:45'], { entries: [inMakassar] })).toMatchObject({
    date: TUESDAY,
    status: 'clocked_in',
    in: { localTime: '00:30' },
    utcOffsetMinutes: 480,
  });
});

test('a shift that HR has closed is not reopened by the verdict still on the phone', () => {
  const entries = [answered(record('a', 'in', MONDAY, '20:00'))];
  expect(today([TUESDAY, '05:00'], { date: TUESDAY, entries, covers: ['a'] }).nextKind).toBe('in');
});
