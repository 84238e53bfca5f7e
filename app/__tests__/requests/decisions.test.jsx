import { screen, waitFor } from '@testing-library/react-native';
import { teamMarks } from '../../utils/teamMarks';
import { fileReply, handedOver, press, drawScreen, reply, server, type } from '../support';
import { LEAVE, page } from '../support/requests';

const changes = () => server.calls('PATCH /requests/r1').map(({ body }) => body);

/** One request, on a server that applies whatever change is sent. */
function serve(fields) {
  let request = { ...LEAVE, ...fields };
  server.on('GET /requests/r1', () => request);
  server.on('GET /requests', () => page(request));
  server.on('GET /team/pending', () => (request.status === 'pending' ? page(request) : page()));
  server.on('PATCH /requests/r1', ({ body: { status, reason } }) => {
    request = { ...request, status, decisionReason: reason, mayCancel: false, mayDecide: false };
    return request;
  });
}

test('a pending request is cancelled after a question, and the list shows it', async () => {
  serve({ mayCancel: true });
  await drawScreen('Requests');
  await press('Annual leave, 1 Mar – 2 Mar 2027, 2 working days, Pending');
  await press('Cancel request');
  expect(changes()).toEqual([]);
  await press('Yes, cancel it');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull());
  await press('Back');
  expect(await screen.findByRole('button', { name: /2 working days, Cancelled$/ })).toBeOnTheScreen();
});

test('a supervisor opens a sick note and approves', async () => {
  serve({ type: 'sick', leaveType: null, attachmentKey: 'k', attachmentType: 'application/pdf' });
  server.on('GET /media/k', fileReply('%PDF', 'application/pdf'));
  await drawScreen('Team');
  expect(screen.queryByRole('tab', { name: 'Everyone' })).toBeNull();
  await press(/^Open medical document/);
  await waitFor(() => expect(handedOver.shared).toMatchObject([{ mimeType: 'application/pdf' }]));
  await press('Approve');
  await press('Approve request');
  expect(await screen.findByText('Nothing to approve')).toBeOnTheScreen();
  expect(changes()).toEqual([{ status: 'approved', days: 2 }]);
});

test('the approver is asked about the count as it stands, with the balance and what clashes', async () => {
  serve();
  await drawScreen('Team');
  await screen.findByText('Annual leave · 2 working days');
  const clashing = [{ ...LEAVE, id: 'r2', type: 'sick', leaveType: null, status: 'approved' }];
  server.on('GET /requests/r1', { ...LEAVE, days: 3, clashing });
  await press('Approve');
  expect(
    await screen.findByText(/3 working days.*Balance 12 days, 9 days after this.*Clashes with: Sick/s),
  ).toBeOnTheScreen();
  await press('Approve request');
  await waitFor(() => expect(changes()).toEqual([{ status: 'approved', days: 3 }]));
});

test('a rejection is not sent without a reason', async () => {
  serve();
  await drawScreen('Team');
  await press('Reject');
  await press('Reject request');
  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
  await type('Reason', 'Stock count');
  await press('Reject request');
  expect(await screen.findByText('Nothing to approve')).toBeOnTheScreen();
  expect(changes()).toEqual([{ status: 'rejected', reason: 'Stock count' }]);
});

test('a refused approval shows the server’s reason and leaves the request waiting', async () => {
  serve();
  server.on('PATCH /requests/r1', reply(422, { code: 'over_balance', message: 'The balance is 1 day' }));
  await drawScreen('Team');
  await press('Approve');
  await press('Approve request');
  expect(await screen.findByText('The balance is 1 day')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('HR finds approved leave and cancels it with a reason', async () => {
  serve({ status: 'approved', mayCancel: true });
  server.on('GET /employees', page({ id: 'e2', fullName: 'Ayu Lestari', position: 'Clerk' }));
  await drawScreen('Team', { employee: { role: 'hr_admin' } });
  await press('Everyone', 'tab');
  await press('Ayu Lestari, Clerk');
  await press('Requests');
  await press(/^Annual leave/);
  expect(server.calls('GET /requests')[0].params.employeeId).toBe('e2');
  expect(await screen.findByText('Cancelling returns 2 days to the leave balance.')).toBeOnTheScreen();
  await press('Cancel request');
  await type('Reason', 'Came to work');
  await press('Yes, cancel it');
  await waitFor(() => expect(changes()).toEqual([{ status: 'cancelled', reason: 'Came to work' }]));
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('today leads to each report’s attendance history', async () => {
  serve();
  const employee = { id: 'e2', fullName: 'Ayu Lestari', position: '' };
  server.on('GET /team/today', page({ employee, date: '2027-03-01', day: { in: '08:02', status: 'open' } }));
  const navigation = await drawScreen('Team');
  await press('Today', 'tab');
  await press('Ayu Lestari, Clocked in at 08:02');
  await press('Attendance history');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'EmployeeAttendance',
    params: { employeeId: 'e2', name: 'Ayu Lestari' },
  });
});

const away = (type, status, endDate) => ({ absence: { type, status, endDate } });

test.each([
  [{}, 'Not clocked in'],
  [{ day: { in: '08:02', out: '17:11', status: 'flagged' } }, 'Completed 08:02–17:11 + Flagged'],
  [{ day: { status: 'rejected' } }, 'Clock-in rejected'],
  [{ openYesterday: { in: '22:00' } }, 'In since 22:00 yesterday'],
  [away('leave', 'approved', '2027-03-03'), 'On leave until Wed 3 Mar'],
  [away('sick', 'pending', '2027-03-03'), 'Sick, pending'],
  [{ ...away('leave', 'approved', '2027-03-01'), day: { in: '09:00' } }, 'Clocked in at 09:00 + On leave'],
])('%j reads "%s"', (member, expected) => {
  const labels = teamMarks({ date: '2027-03-01', ...member }).map(({ label }) => label);
  expect(labels.join(' + ')).toBe(expected);
});
