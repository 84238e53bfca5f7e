import { screen } from '@testing-library/react-native';
import { STACK_SCREENS, TAB_SCREENS } from '../navigation/screens';
import home from '../locales/en/home';
import { press, drawScreen, server } from './support';
import { punchRecord, scriptToday, todayInJakarta } from './support/attendance';

async function openHome(employee, today) {
  scriptToday(today);
  server.on('GET /requests/counts', { pending: 2, awaitingMyDecision: 3 });
  server.on('GET /slips/latest', { slip: { id: 'slip-1', type: 'pay', period: '2027-02' } });
  server.on('GET /attendance/review/counts', { review: 4, blocked: 1, faceApprovals: 0 });
  return drawScreen('Home', { employee });
}

const recordAt = (time, fields) =>
  punchRecord({ timestamp: `${todayInJakarta()}T${time}:00+07:00`, ...fields });

const hasButton = (name) => screen.queryByRole('button', { name }) !== null;

test.each([
  ['head_office', 'HeadOfficeClock'],
  ['operational', 'OperationalClock'],
])('Clock in takes %s staff to %s', async (workMode, name) => {
  const navigation = await openHome({ workMode });
  await screen.findByText('Not clocked in');
  await press('Clock in');
  expect(navigation.getCurrentRoute()).toMatchObject({ name, params: { kind: 'in' } });
});

test('after clocking in it shows the time and offers Clock out', async () => {
  await openHome({}, { records: [recordAt('08:02')] });
  await screen.findByText('Clocked in at 08:02');
  expect([hasButton('Clock in'), hasButton('Clock out')]).toEqual([false, true]);
});

test('a completed day offers no punch', async () => {
  const clockOut = recordAt('17:11', { id: 'punch-2', kind: 'out' });
  await openHome({}, { records: [recordAt('08:02'), clockOut] });
  await screen.findByText('Completed');
  expect(screen.getByText('17:11')).toBeOnTheScreen();
  expect(hasButton(/^Clock/)).toBe(false);
});

test('a blocked person is told why and cannot start', async () => {
  await openHome({}, { blocked: true });
  await screen.findByText('Clocking is blocked today');
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();
});

test('rejected photos show HR’s reason, and enrolment takes the place of Clock in', async () => {
  await openHome({ faceStatus: 'rejected', faceRejectionReason: 'Too dark to tell' });
  await screen.findByText('Too dark to tell');
  expect([hasButton('Clock in'), hasButton('Enrol your face')]).toEqual([false, true]);
});

test('an employee sees their counters, and nothing of a supervisor’s or HR’s', async () => {
  await openHome();
  await screen.findByRole('button', { name: 'Pending requests, 2' });
  await screen.findByRole('button', { name: 'Latest pay slip, February 2027' });
  expect([hasButton('Team'), hasButton('Locations')]).toEqual([false, false]);
  expect(server.calls('GET /attendance/review/counts')).toEqual([]);
});

test('HR sees what is waiting, and who is blocked', async () => {
  await openHome({ role: 'hr_admin' });
  await screen.findByRole('button', { name: 'Flag review, 4 waiting' });
  expect(
    ['Awaiting your decision, 3', 'Face approval', '1 person is blocked from clocking'].filter(
      (name) => !hasButton(name),
    ),
  ).toEqual([]);
});

test('every tile leads to a screen that exists', () => {
  const names = [...TAB_SCREENS, ...STACK_SCREENS].map(({ name }) => name);
  expect(Object.keys(home.tiles).filter((name) => !names.includes(name))).toEqual([]);
});
