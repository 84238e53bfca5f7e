import { act, screen, waitFor } from '@testing-library/react-native';
import { files, network, pickers, press, drawScreen, reply, server, type } from '../support';
import { attach, choose, chooseDates, openRequests, sentRequests, startRequest } from '../support/requests';

const leavesForm = (navigation) => waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Requests'));

test('a new employee sees the empty state', async () => {
  await openRequests();
  expect(await screen.findByText('No requests yet, tap New request')).toBeOnTheScreen();
});

test('leave over the balance is stopped on the phone, and holidays are not counted', async () => {
  const navigation = await openRequests({ availableDays: 2 });
  await startRequest('Leave');
  await chooseDates('2027-03-05', '2027-03-10');
  await press('Submit');
  expect(
    await screen.findByText('This is 3 working days, but the leave balance is 2 days'),
  ).toBeOnTheScreen();
  expect(sentRequests()).toEqual([]);

  await choose('End date', '2027-03-09');
  await press('Submit');
  await leavesForm(navigation);
  expect(sentRequests()).toEqual([
    { type: 'leave', leaveType: 'annual', startDate: '2027-03-05', endDate: '2027-03-09', note: '' },
  ]);
});

test('leave can be sent when the balance did not load, and the server’s refusal shows at its field', async () => {
  const message = 'This is 1 working day, but the leave balance is 0 days';
  server.on('POST /requests', reply(422, { code: 'over_balance', message, fields: { endDate: message } }));
  await drawScreen('RequestForm', { params: { type: 'leave' } });
  expect(await screen.findByText(/balance did not load/)).toBeOnTheScreen();
  await choose('Start date', '2027-03-05');
  await press('Submit');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(sentRequests()[0].endDate).toBe('2027-03-05');
});

test('overtime may cross midnight, for up to 6 hours', async () => {
  const navigation = await openRequests();
  await startRequest('Overtime');
  await choose('Date', '2027-03-01');
  await choose('Start time', '22:30');
  await choose('End time', '05:00');
  expect(await screen.findByText('Overtime can be at most 6 hours, and this is 6.5')).toBeOnTheScreen();
  await choose('End time', '01:00');
  expect(await screen.findByText('Ends on the next day')).toBeOnTheScreen();
  expect(screen.getByText('2.5 hours')).toBeOnTheScreen();
  await type('Reason', 'Stock count');
  await press('Submit');
  await leavesForm(navigation);
  expect(sentRequests()).toEqual([
    { type: 'overtime', startDate: '2027-03-01', startTime: '22:30', endTime: '01:00', note: 'Stock count' },
  ]);
});

describe('a sick request of 3 days', () => {
  let navigation;
  beforeEach(async () => {
    navigation = await openRequests();
    await startRequest('Sick');
    await chooseDates('2027-03-01', '2027-03-03');
  });

  test('is blocked until a document is added, and leaves no copy of it behind', async () => {
    await press('Submit');
    expect(await screen.findByText(/longer than 1 day needs a medical document/)).toBeOnTheScreen();
    expect(sentRequests()).toEqual([]);
    await attach({ name: 'IMG_7.HEIC', mimeType: 'image/heic', size: 9e6 }, 'Choose a photo');
    expect(await screen.findByText('IMG_7.jpg')).toBeOnTheScreen();
    await press('Submit');
    await leavesForm(navigation);
    expect(sentRequests()[0].attachmentKey).toBe('key-1');
    expect([...files.keys()]).toEqual([]);
  });

  test('takes 5 MB, and keeps that file when a larger one or another kind is chosen', async () => {
    await attach({ name: 'clinic.pdf', mimeType: 'application/pdf', size: 5 * 1024 * 1024 });
    await attach({ name: 'scan.pdf', mimeType: 'application/pdf', size: 5 * 1024 * 1024 + 1 });
    expect(await screen.findByText('A file can be at most 5 MB.')).toBeOnTheScreen();
    await attach({ name: 'note.txt', mimeType: 'text/plain' });
    expect(await screen.findByText('Use a JPG picture or a PDF.')).toBeOnTheScreen();
    expect(screen.getByText('clinic.pdf')).toBeOnTheScreen();
  });

  test('offers the settings when the camera is denied', async () => {
    pickers.cameraAllowed = false;
    await attach(undefined, 'Take a photo');
    expect(
      await screen.findByRole('button', { name: /camera is turned off.*Open settings/ }),
    ).toBeOnTheScreen();
  });

  test('keeps the form when sending fails, and a resend that the server knows counts as sent', async () => {
    await attach();
    await type('Note', 'Flu');
    network.online = false;
    await press('Submit');
    expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();

    network.online = true;
    server.on('POST /requests', reply(504));
    await press('Submit');
    expect(await screen.findByText(/The server is not answering/)).toBeOnTheScreen();

    server.on('POST /requests', reply(409, { code: 'already_submitted', message: 'Already sent.' }));
    await press('Submit');
    await leavesForm(navigation);
    const sent = expect.objectContaining({ note: 'Flu', attachmentKey: 'key-1' });
    expect(sentRequests()).toEqual([sent, sent]);
    expect(server.calls('POST /media')).toHaveLength(1);
  });

  test('asks before it is left unsaved', async () => {
    await act(async () => navigation.goBack());
    await press('Keep editing');
    expect(navigation.getCurrentRoute().name).toBe('RequestForm');
  });
});

test('an overlap is no longer shown once either date is mended', async () => {
  const message = 'This overlaps your pending leave request for 8 Mar 2027';
  await openRequests();
  server.on('POST /requests', reply(409, { code: 'overlap', message, fields: { startDate: message } }));
  await startRequest('Leave');
  await chooseDates('2027-03-05', '2027-03-08');
  await press('Submit');
  await screen.findByText(message);
  await choose('End date', '2027-03-05');
  expect(screen.queryByText(message)).toBeNull();
});
