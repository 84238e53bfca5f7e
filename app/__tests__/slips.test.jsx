import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../App';
import { sweepSharedFiles } from '../services/device/shareFile';
import { queryClient } from '../services/queryClient';
import {
  appState,
  fileReply,
  files,
  handedOver,
  network,
  pickers,
  press,
  privacy,
  drawScreen,
  reply,
  screenLock,
  server,
  type,
} from './support';

const SUMMARY = {
  id: 'slip-1',
  employeeName: 'Sari Wulandari',
  employeeNo: '00417',
  type: 'pay',
  period: '2027-02',
  currency: 'USD',
  fileKey: 'key-1',
  publishedAt: '2027-02-26T05:00:00.000Z',
  withdrawn: false,
};
const LINES = [
  { label: 'Salary', amount: 1200.1, kind: 'earning' },
  { label: 'Overtime', amount: 300.2, kind: 'earning' },
  { label: 'Tax', amount: 99.95, kind: 'deduction' },
];
const NET = 'USD 1,400.35';
const LOCKED = 'This slip is locked';

const openSlip = () => drawScreen('SlipDetail', { params: { id: 'slip-1' } });
const moveAppTo = (state) => act(async () => appState.moveTo(state));

function holdThePrompt() {
  let resolve;
  screenLock.answer = () => new Promise((settle) => (resolve = settle));
  return (answer) => act(async () => resolve(answer));
}

beforeEach(() => {
  jest.useFakeTimers();
  server.on('GET /slips', ({ params }) => ({ items: params.type === 'pay' ? [SUMMARY] : [], next: null }));
  server.on('GET /slips/slip-1', {
    ...SUMMARY,
    lines: LINES,
    totalEarnings: 1500.3,
    totalDeductions: 99.95,
    net: 1400.35,
  });
  server.on('GET /media/key-1', fileReply('%PDF slip'));
});

afterEach(() => jest.useRealTimers());

test('acceptance check 11: Slip sharing', async () => {
  const answerPrompt = holdThePrompt();
  const navigation = await drawScreen('Slips');
  await press(/^February 2027/);

  await screen.findByText(LOCKED);
  expect(screenLock.prompts).toBe(1);
  expect(server.calls('GET /slips/slip-1')).toEqual([]);

  await answerPrompt({ success: true });
  await screen.findByText(NET);
  expect(privacy).toEqual({ screenshotsBlocked: true, switcherBlurred: Platform.OS === 'ios' });

  await press('Share PDF');
  expect(handedOver.shared).toEqual([
    {
      uri: expect.stringMatching(/^file:\/\/\/cache\/.*\/Pay slip 2027-02 00417\.pdf$/),
      contents: '%PDF slip',
      mimeType: 'application/pdf',
    },
  ]);
  expect(files.size).toBe(1);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(files.size).toBe(0);

  await act(async () => navigation.goBack());
  expect(privacy.screenshotsBlocked).toBe(true);
  await act(async () => navigation.goBack());
  expect(privacy).toEqual({ screenshotsBlocked: false, switcherBlurred: false });
});

test('a sweep removes a shared copy at once, and leaves what the person saved', async () => {
  await openSlip();
  await press('Share PDF');
  await press('Save PDF');
  await press('Save PDF');
  sweepSharedFiles();
  expect([...files.keys()]).toEqual([
    'file:///chosen/Pay slip 2027-02 00417.pdf',
    'file:///chosen/Pay slip 2027-02 00417 2.pdf',
  ]);
});

test('the app sweeps shared copies at launch and at sign-out', async () => {
  await openSlip();
  await press('Share PDF');
  const [[address, contents]] = files;
  screen.unmount();

  render(<App />);
  await screen.findByRole('tab', { name: 'Profile' });
  expect(files.size).toBe(0);

  files.set(address, contents);
  await press('Profile', 'tab');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  expect(files.size).toBe(0);
});

test('a PDF that cannot be fetched says why, and nothing is shared', async () => {
  await openSlip();
  await screen.findByText(NET);
  await act(async () => network.setOnline(false));
  await press('Share PDF');
  await screen.findByText(/^Cannot reach the server/);
  expect([handedOver.shared, files.size]).toEqual([[], 0]);
});

test.each([
  ['a cancelled prompt', { answer: async () => ({ success: false, error: 'user_cancel' }) }, LOCKED],
  [
    'a lockout',
    { answer: async () => ({ success: false, error: 'lockout' }) },
    'Could not confirm it is you',
  ],
  [
    'a prompt that breaks',
    { answer: () => Promise.reject(new Error('No activity')) },
    'Could not confirm it is you',
  ],
  ['a phone with no lock', { level: 0 }, 'Set a screen lock first'],
])('%s fetches nothing, and a passcode then unlocks', async (_, phone, words) => {
  Object.assign(screenLock, phone);
  await openSlip();
  await screen.findByText(words);
  expect(server.calls('GET /slips/slip-1')).toEqual([]);

  Object.assign(screenLock.reset(), { level: 1 });
  await press('Unlock');
  await screen.findByText(NET);
});

test.each([
  ['the app', () => moveAppTo('background'), () => moveAppTo('active')],
  [
    'the screen',
    (navigation) => act(async () => navigation.navigate('Profile')),
    (navigation) => act(async () => navigation.goBack()),
  ],
])('leaving %s locks the slip again', async (_, leave, comeBack) => {
  const navigation = await openSlip();
  await screen.findByText(NET);
  await leave(navigation);
  await comeBack(navigation);
  expect(screen.queryByText(NET, { includeHiddenElements: true })).toBeNull();

  await press('Unlock');
  await screen.findByText(NET);
  expect([screenLock.prompts, server.calls('GET /slips/slip-1').length]).toEqual([2, 2]);
});

test('a passcode screen that sends the app to the background still unlocks', async () => {
  const answerPrompt = holdThePrompt();
  await openSlip();
  await moveAppTo('background');
  await answerPrompt({ success: true });
  await moveAppTo('active');
  await screen.findByText(NET);
  expect(screenLock.prompts).toBe(1);
});

test('an open slip is in no cache and no storage', async () => {
  await drawScreen('Slips');
  await press(/^February 2027/);
  await screen.findByText(NET);
  const cached = queryClient.getQueriesData({});
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify([cached, stored, [...files]])).not.toMatch(/Salary|1400\.35/);
});

test('a refusal shows the server’s sentence and no buttons for the PDF', async () => {
  server.on('GET /slips/slip-1', reply(403, { code: 'forbidden', message: 'Access denied' }));
  await openSlip();
  await screen.findByText('Access denied');
  expect(screen.queryByText('Share PDF')).toBeNull();
});

test('HR publishes lines as typed with their own PDF, whose copy is then removed', async () => {
  server.on('POST /media', reply(201, { key: 'own-pdf' }));
  server.on('POST /slips', reply(201, SUMMARY));
  await drawScreen('EmployeeSlips', {
    employee: { role: 'hr_admin' },
    params: { employeeId: 'employee-2', name: 'Budi' },
  });
  await screen.findByText('February 2027');
  await press('Publish a slip');
  await press('Holiday bonus', 'tab');
  await type('Year', '2026');
  await type('Earning 1', 'Bonus');
  await type('Earning 1 amount', '4.750');
  await press('Publish');
  await screen.findByText(/can be read two ways/);

  await type('Earning 1 amount', '4.750,50');
  // Beside the field, and as the net.
  expect(await screen.findAllByText('USD 4,750.50')).toHaveLength(2);
  pickers.offer({ name: 'bonus.pdf', mimeType: 'application/pdf' });
  await press(/^Attach your own PDF/);
  await press('Publish');
  await screen.findByText('Slip published');

  expect(server.calls('POST /slips').map(({ body }) => body)).toEqual([
    {
      employeeId: 'employee-2',
      type: 'holiday_bonus',
      period: '2026',
      currency: 'USD',
      lines: [{ label: 'Bonus', amount: 4750.5, kind: 'earning' }],
      fileKey: 'own-pdf',
    },
  ]);
  expect(files.size).toBe(0);
});
