import { screen } from '@testing-library/react-native';
import { press, renderScreen, reply, server, type } from './support';

const record = {
  id: 'punch',
  employeeId: 'budi',
  employeeName: 'Budi Santoso',
  kind: 'out',
  mode: 'head_office',
  status: 'flagged',
  reasons: ['after_midnight'],
  date: '2027-03-01',
  localTime: '00:30',
  timestamp: '2027-03-01T17:30:00.000Z',
  utcOffsetMinutes: 420,
};
const item = {
  id: 'punch',
  type: 'flagged',
  date: record.date,
  employee: { id: 'budi', fullName: 'Budi Santoso' },
  record,
};

async function openItem() {
  server.on('GET /attendance/review', { items: [item], next: null });
  server.on('GET /attendance/punch', record);
  await renderScreen('FlagReview', { employee: { role: 'hr_admin' } });
  await press(/^Budi Santoso, Flagged.*Clocked out after midnight/);
}

test('correcting a night shift’s clock-out starts from its own date, not the day it is filed under', async () => {
  server.on('PATCH /attendance/punch', record);
  await openItem();
  await press('Correct');
  await type('Reason', 'Stock-take');
  await press('Save and accept');
  expect(server.calls('PATCH /attendance/punch').map(({ body }) => body)).toEqual([
    { date: '2027-03-02', time: '00:30', status: 'accepted', reason: 'Stock-take' },
  ]);
});

test('a refused decision shows the server’s words and keeps the reason', async () => {
  server.on(
    'PATCH /attendance/punch',
    reply(409, { code: 'already_clocked_out', message: 'Another clock-out stands.' }),
  );
  await openItem();
  await press('Accept');
  await type('Reason', 'Stock-take');
  await press('Accept punch');
  await screen.findByText('Another clock-out stands.');
  expect(screen.getByLabelText('Reason').props.value).toBe('Stock-take');
});

test('only HR is offered decisions', async () => {
  server.on('GET /attendance/punch', record);
  await renderScreen('PunchDetail', { params: { id: 'punch' }, employee: { role: 'supervisor' } });
  await screen.findByText('00:30');
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});
