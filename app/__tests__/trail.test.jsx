import { screen } from '@testing-library/react-native';
import { Trail } from '../components/Trail';
import { describeTrailEntry } from '../utils/trailWords';
import { press, drawScreen, server } from './support';

const ENTRY = {
  id: 'a',
  entity: 'attendance',
  action: 'accepted',
  actorName: 'Hana',
  at: '2027-03-01T02:00:00.000Z',
};

function linesOf(fields) {
  const { headline, changes } = describeTrailEntry({ ...ENTRY, ...fields });
  return [headline, ...changes];
}

test('a punch’s change gives only what differs, by the workplace’s clock', () => {
  const before = {
    status: 'flagged',
    kind: 'in',
    date: '2027-03-01',
    time: '08:40',
    timestamp: ENTRY.at,
    reasons: ['face_uncertain'],
  };
  const after = {
    ...before,
    status: 'accepted',
    time: '08:00',
    timestamp: '2027-03-01T01:00:00.000Z',
    reasons: [],
  };
  expect(linesOf({ action: 'corrected', before, after })).toEqual([
    'Hana corrected it',
    'Status: Flagged → Accepted',
    'Time: 08:40 → 08:00',
    'Flags: The face match is uncertain → None',
  ]);
});

test('an entry of 0.1.0, which has only the instant, still shows that the time moved', () => {
  const [, change] = linesOf({
    before: { timestamp: ENTRY.at },
    after: { timestamp: '2027-03-01T03:00:00.000Z' },
  });
  expect(change).toMatch(/^Time: \d+ \w+ 2027, \d\d:\d\d → \d+ \w+ 2027, \d\d:\d\d$/);
});

test('an employee’s change names people, roles and dates, and shows typed text as typed', () => {
  const before = {
    supervisorId: null,
    role: 'employee',
    active: true,
    leftOn: null,
    position: '',
    leaveBalanceDays: 2,
  };
  const after = {
    supervisorId: 's',
    role: 'hr_admin',
    active: false,
    leftOn: '2027-03-05',
    position: '2027-13-45',
    leaveBalanceDays: 0,
  };
  expect(linesOf({ entity: 'employee', action: 'updated', before, after, names: { s: 'Budi' } })).toEqual([
    'Hana changed the record',
    'Supervisor: None → Budi',
    'Role: Employee → HR administrator',
    'Active: Yes → No',
    'Left on: None → 5 Mar 2027',
    'Position: None → 2027-13-45',
    'Leave balance: 2 → 0',
  ]);
});

test('an action and a field with no wording still read as words', () => {
  expect(linesOf({ actorName: null, action: 'moved_desk', after: { deskNumber: 4 } })).toEqual([
    'The system: moved desk',
    'Desk number: 4',
  ]);
});

const Sample = () => <Trail entityId="punch-1" />;

test('a second reason does not hide the first', async () => {
  server.on('GET /audit', ({ params }) =>
    params.cursor
      ? { items: [{ ...ENTRY, action: 'rejected', reason: 'Not her' }], next: null }
      : { items: [{ ...ENTRY, id: 'b', reason: 'It is her' }], next: 'c' },
  );
  await drawScreen(Sample, { employee: { role: 'hr_admin' } });
  await press('Show earlier');
  expect(await screen.findByText('“Not her”')).toBeOnTheScreen();
  expect(screen.getByText('“It is her”')).toBeOnTheScreen();
});

test('only HR is shown a history', async () => {
  await drawScreen(Sample);
  expect([screen.queryByText('History'), server.calls('GET /audit')]).toEqual([null, []]);
});
