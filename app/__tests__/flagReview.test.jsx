import { screen, waitFor } from '@testing-library/react-native';
import { plusMonths, toDay, toMonth } from '../utils/dates';
import { fileReply, handedOver, press, drawScreen, reply, server, type } from './support';

const AS_HR = { employee: { role: 'hr_admin' } };

const punchOf = (id, employeeName, fields) => ({
  id,
  employeeId: id,
  employeeName,
  revision: 3,
  kind: 'out',
  mode: 'head_office',
  status: 'flagged',
  reasons: ['after_midnight'],
  date: '2027-03-02',
  shiftDate: '2027-03-01',
  localTime: '00:30',
  timestamp: '2027-03-01T17:30:00.000Z',
  utcOffsetMinutes: 420,
  ...fields,
});
const budi = punchOf('budi', 'Budi Santoso');
const sari = punchOf('sari', 'Sari Wulandari', { localTime: '00:45' });

/** Opens the list, from which a punch is gone once it has been patched. */
async function openList(...records) {
  const entryOf = (record) => ({
    id: record.id,
    type: record.status,
    date: record.shiftDate,
    employee: { id: record.employeeId, fullName: record.employeeName },
    record,
    mayDecide: true,
  });
  server.on('GET /attendance/review', () => {
    const left = records.filter(({ id }) => server.calls(`PATCH /attendance/${id}`).length === 0);
    return { items: left.map(entryOf), next: null, total: left.length };
  });
  for (const record of records) {
    server.on(`GET /attendance/${record.id}`, record);
    server.on(`PATCH /attendance/${record.id}`, record);
  }
  await drawScreen('FlagReview', AS_HR);
}
const bodiesOf = (route) => server.calls(route).map(({ body }) => body);

test('a ready-made reason decides at once, and the next entry opens', async () => {
  await openList(budi, sari);
  await press(/^Budi Santoso, Flagged.*Clocked out after midnight/);
  await press('Accept');
  await press('Confirmed with the supervisor');
  await screen.findByText('00:45');
  expect(bodiesOf('PATCH /attendance/budi')).toEqual([
    { status: 'accepted', reason: 'Confirmed with the supervisor', revision: 3 },
  ]);
});

test('correcting a night shift’s clock-out starts from its own date, not its shift’s', async () => {
  await openList(budi);
  await press(/^Budi Santoso, Flagged/);
  await press('Correct');
  await type('Reason', 'Stock-take');
  await press('Save and accept');
  expect(bodiesOf('PATCH /attendance/budi')).toEqual([
    { date: '2027-03-02', time: '00:30', status: 'accepted', reason: 'Stock-take', revision: 3 },
  ]);
});

test('a refused decision shows the server’s words and keeps the reason', async () => {
  await openList(budi);
  server.on('PATCH /attendance/budi', reply(403, { code: 'own_case', message: 'This is your own.' }));
  await press(/^Budi Santoso, Flagged/);
  await press('Accept');
  await type('Reason', 'Stock-take');
  await press('Accept punch');
  await screen.findByText('This is your own.');
  expect(screen.getByLabelText('Reason').props.value).toBe('Stock-take');
});

test('accepting several sends them as they were seen, without one that would replace another', async () => {
  server.on('POST /attendance/review/decisions', { items: [] });
  await openList(
    budi,
    sari,
    punchOf('rina', 'Rina', { status: 'rejected', reasons: ['already_clocked_out'] }),
  );
  await press('Select all');
  await press('Accept 3');
  await press('The pictures show this person');
  await waitFor(() =>
    expect(bodiesOf('POST /attendance/review/decisions')).toEqual([
      {
        ids: ['budi', 'sari'],
        revisions: { budi: 3, sari: 3 },
        keepStanding: true,
        status: 'accepted',
        reason: 'The pictures show this person',
      },
    ]),
  );
});

test('only HR is offered decisions', async () => {
  server.on('GET /attendance/budi', budi);
  await drawScreen('PunchDetail', { params: { id: 'budi' }, employee: { role: 'supervisor' } });
  await screen.findByText('00:30');
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test('a count of the day opens its people', async () => {
  const counts = { present: 1, late: 1, absent: 0, notInYet: 4, leave: 0, sick: 0, off: 0, total: 5 };
  const late = {
    employee: { id: 'budi', fullName: 'Budi' },
    state: 'late',
    day: { in: '08:25', lateMinutes: 25 },
  };
  server.on('GET /attendance/overview', ({ params }) => ({
    date: toDay(),
    today: toDay(),
    isWorkingDay: true,
    counts,
    items: params.state === 'late' ? [late] : [],
    next: null,
  }));
  await drawScreen('CompanyDay', AS_HR);
  await press('Late, 1');
  expect(await screen.findByRole('button', { name: 'Budi, In 08:25, 25 min late' })).toBeTruthy();
});

test('a spot check opens its punch', async () => {
  const items = [{ ...budi, photoKey: 'frame', referencePhotoKey: 'face' }];
  server.on('GET /attendance/spot-checks', { date: budi.shiftDate, items, next: null });
  server.on('GET /attendance/budi', { ...budi, status: 'accepted' });
  await drawScreen('SpotChecks', AS_HR);
  await press('Budi Santoso, Clock out 00:30');
  expect(await screen.findByRole('button', { name: 'Reject' })).toBeTruthy();
});

test('Export hours says what awaits review, and shares the chosen month as CSV', async () => {
  server.on('GET /attendance/export/readiness', { daysAwaitingReview: 3 });
  server.on('GET /attendance/export', fileReply('rows', 'text/csv; charset=utf-8'));
  await drawScreen('AttendanceExport', AS_HR);
  await press('Previous month');
  await screen.findByText('3 days still await review');
  await press('Export CSV');
  await waitFor(() => expect(handedOver.shared).toMatchObject([{ contents: 'rows', mimeType: 'text/csv' }]));
  expect(server.calls('GET /attendance/export')[0].params).toEqual({
    month: plusMonths(toMonth(), -1),
    by: 'day',
    decimalMark: '.',
    keepZeros: true,
  });
});
