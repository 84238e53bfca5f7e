import { screen } from '@testing-library/react-native';
import { daysOfMonth } from '../utils/attendanceMonth';
import { plusMonths } from '../utils/dates';
import { formatScore } from '../utils/measures';
import { press, drawScreen, server } from './support';
import { OFFICE, punchRecord, scriptToday, todayInJakarta } from './support/attendance';

const DAY = {
  date: '2027-03-01',
  in: '08:02',
  out: '17:11',
  hours: 9.15,
  minutes: 549,
  status: 'completed',
  shifts: [],
  records: [
    punchRecord({ id: 'try', status: 'rejected', localTime: '08:01', message: 'Face not recognised' }),
    punchRecord(),
    punchRecord({ id: 'out', kind: 'out', localTime: '17:11' }),
  ].map((record) => ({ ...record, date: '2027-03-01' })),
};

test('a month shows its days and hours, folds attempts away, and steps back to an empty one', async () => {
  const month = todayInJakarta().slice(0, 7);
  scriptToday();
  server.on('GET /attendance', ({ params }) => ({ items: params.month === month ? [DAY] : [], next: null }));
  await drawScreen('EmployeeAttendance', { params: { employeeId: 'report-1', name: 'Budi' } });

  await screen.findByText('9h 09m worked');
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  expect(screen.queryByText('Face not recognised')).toBeNull();
  await press('Show 1 rejected attempt');
  expect(screen.getByText('Face not recognised')).toBeOnTheScreen();

  await press('Previous month');
  await screen.findByText('No attendance this month');
  expect(server.calls('GET /attendance').at(-1).params).toEqual({
    month: plusMonths(month, -1),
    employeeId: 'report-1',
  });
});

test('the detail says why a punch was flagged', async () => {
  const reasons = ['mock_location', 'face_uncertain', 'clock_drift'];
  server.on(
    'GET /attendance/punch-1',
    punchRecord({
      status: 'flagged',
      reasons,
      date: '2027-03-01',
      deviceTimestamp: '2027-03-01T00:55:00.000Z',
      faceScore: 0.795,
      livenessPassed: true,
      mocked: true,
      lat: -6.2,
      lng: 106.8,
      accuracyM: 12,
      distanceM: 0,
      location: OFFICE,
    }),
  );
  await drawScreen('PunchDetail', { params: { id: 'punch-1' } });
  for (const words of ['The phone reported a mock location', 'Uncertain · 0.79', 'Mocked', '07:55', '0 m']) {
    expect(await screen.findByText(words)).toBeOnTheScreen();
  }
});

test.each([
  [0.795, '0.79'],
  [0.5999, '0.59'],
  [0.8, '0.80'],
  [0.58, '0.58'],
  [1, '1.00'],
])('a score of %s reads %s, on the same side of each threshold', (score, shown) => {
  expect(formatScore(score)).toBe(shown);
});

test('waiting punches join their own month once, newest day first', () => {
  const waiting = (id, date) => ({ id, shiftDate: date, kind: 'in', localTime: '07:55', status: 'waiting' });
  const days = daysOfMonth(
    { items: [DAY] },
    [waiting('out', '2027-03-01'), waiting('new', '2027-03-02'), waiting('old', '2027-02-28')],
    '2027-03',
  );
  expect(days.map(({ records }) => records.map(({ id }) => id))).toEqual([
    ['new'],
    ['try', 'punch-1', 'out'],
  ]);
});
