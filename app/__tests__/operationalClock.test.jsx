import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { REASON_MESSAGES } from '../../rules/reasons.js';
import { writeSiteCode } from '../../rules/siteCode.js';
import { refreshKnownSites } from '../services/offline/knownSites';
import {
  appState,
  camera,
  files,
  location,
  network,
  press,
  pressBackKey,
  drawScreen,
  reply,
  server,
} from './support';

const SITE = { id: '11111111-1111-4111-8111-111111111111', name: 'North Gate', qrVersion: 2, active: true };
const OTHER_SITE_ID = '22222222-2222-4222-8222-222222222222';
const codeOf = (qrVersion, siteId = SITE.id) =>
  writeSiteCode({ siteId, qrVersion, signature: 'a'.repeat(22) });

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const goOffline = () => act(async () => network.setOnline(false));

async function openScanner() {
  const navigation = await drawScreen('OperationalClock', {
    employee: { workMode: 'operational' },
    params: { kind: 'in' },
  });
  await screen.findByText('Fit the QR code inside the square');
  return navigation;
}

/** Five sightings in 50 ms, all through the callback that the camera held at first. */
async function scan(data) {
  const { onBarcodeScanned } = camera.props;
  for (let sighting = 0; sighting < 5; sighting += 1) {
    await act(async () => void onBarcodeScanned({ type: 'qr', data }));
    await wait(10);
  }
}

async function takeSelfie() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Take selfie' })).toBeEnabled());
  await press('Take selfie');
  await screen.findByText('Confirm clock-in');
}

async function reachConfirmation() {
  const navigation = await openScanner();
  await scan(codeOf(2));
  await takeSelfie();
  return navigation;
}

async function submit() {
  await press('Submit');
  await screen.findByText('Clocked in 08:02');
  return server.calls('POST /attendance').at(-1).body;
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-03-01T01:02:00Z') });
  notificationAsync.mockClear();
  server.on('GET /sites', { items: [SITE], next: null });
  server.on('GET /attendance/today', { date: '2027-03-01', utcOffsetMinutes: 420, day: null });
  server.on('POST /sites/verify', ({ body }) =>
    body.payload === codeOf(2)
      ? { siteId: SITE.id, name: SITE.name, qrVersion: 2 }
      : reply(422, { code: 'qr_outdated', message: REASON_MESSAGES.qr_outdated }),
  );
  server.on('POST /media', reply(201, { key: 'selfie-key' }));
  server.on('POST /attendance', ({ body }) =>
    reply(201, { ...body, status: 'accepted', reasons: [], date: '2027-03-01', localTime: '08:02' }),
  );
});

afterEach(() => jest.useRealTimers());

describe('the scan', () => {
  test('five callbacks in 50 ms make one move to the selfie', async () => {
    await openScanner();
    await scan(codeOf(2));
    await screen.findByText('North Gate');
    expect(server.calls('POST /sites/verify')).toHaveLength(1);
    expect(notificationAsync.mock.calls).toEqual([['success']]);
    expect(screen.getAllByTestId('camera')).toHaveLength(1);
  });

  test('five callbacks for a rotated code give one message, and the new code still scans', async () => {
    await openScanner();
    await scan(codeOf(1));
    expect(screen.getAllByText(REASON_MESSAGES.qr_outdated)).toHaveLength(1);
    expect(server.calls('POST /sites/verify')).toHaveLength(1);
    expect(notificationAsync.mock.calls).toEqual([['error']]);

    await scan(codeOf(2));
    await screen.findByText('Code scanned');
  });

  test('an inactive site’s code is taken once the site is active again', async () => {
    server.on('POST /sites/verify', reply(422, { code: 'qr_invalid', message: 'This site is not active' }));
    await openScanner();
    await scan(codeOf(2));
    await screen.findByText('This site is not active');
    server.on('POST /sites/verify', { siteId: SITE.id, name: SITE.name, qrVersion: 2 });
    await wait(6_000);
    await scan(codeOf(2));
    await screen.findByText('Code scanned');
  });

  test('offline, the confirmation shows the site’s own hour, and how far away the site is', async () => {
    const far = { latitude: -6.3, longitude: 106.8, radiusM: 100, utcOffsetMinutes: 540 };
    server.on('GET /sites', { items: [{ ...SITE, ...far }], next: null });
    await openScanner();
    await refreshKnownSites();
    await goOffline();
    await scan(codeOf(2));
    await takeSelfie();
    await screen.findByText('10:02');
    await screen.findByText(/^11\.\d km from the site/);
    await screen.findByText('You are away from this site');
  });

  test('the back key goes one step back at a time', async () => {
    await reachConfirmation();
    await pressBackKey();
    await screen.findByText('Site selfie');
    await pressBackKey();
    await screen.findByText('Fit the QR code inside the square');
  });

  test('some other QR code is refused without being sent anywhere', async () => {
    await openScanner();
    await scan('WIFI:S:Canteen;P:secret;;');
    await screen.findByText(REASON_MESSAGES.qr_invalid);
    expect(server.calls('POST /sites/verify')).toEqual([]);
  });

  test.each([
    ['the known version', codeOf(2), 'North Gate'],
    ['a print newer than the phone’s list', codeOf(3), 'North Gate'],
    ['a site newer than the phone’s list', codeOf(1, OTHER_SITE_ID), 'Site not known on this phone'],
    ['a print older than the phone’s list', codeOf(1), REASON_MESSAGES.qr_outdated],
  ])('offline, %s', async (_, code, words) => {
    await openScanner();
    await goOffline();
    await scan(code);
    expect(await screen.findByText(words)).toBeVisible();
  });

  test('offline, a site last heard of as inactive warns but lets the person submit', async () => {
    server.on('GET /sites', ({ params }) =>
      params.cursor ? { items: [{ ...SITE, active: false }], next: null } : { items: [], next: 'more' },
    );
    await openScanner();
    await goOffline();
    await scan(codeOf(2));
    await takeSelfie();
    await screen.findByText(/^This site was inactive/);
    await press('Submit');
    await screen.findByText('Will send when online', {}, { timeout: 60_000 });
  });

  test('a failed refresh keeps the list that the phone had', async () => {
    await openScanner();
    await goOffline();
    await expect(refreshKnownSites()).rejects.toThrow('Cannot reach the server');
    await scan(codeOf(2));
    await screen.findByText('North Gate');
  });

  test('a denied camera blocks attendance, with a way to Settings', async () => {
    camera.permission = 'denied';
    await drawScreen('OperationalClock');
    await screen.findByRole('button', { name: 'Open settings' });
    expect(screen.queryByTestId('camera')).toBeNull();
  });
});

describe('the selfie', () => {
  test('is sent with the site, the scan’s time, the position and the widest lens', async () => {
    await openScanner();
    await scan(codeOf(2));
    await press('Switch camera');
    await act(async () =>
      camera.props.onAvailableLensesChanged({ lenses: ['Back Camera', 'Back Ultra Wide Camera'] }),
    );
    expect(camera.props).toMatchObject({ facing: 'back', selectedLens: 'Back Ultra Wide Camera' });
    await wait(30_000);
    await takeSelfie();
    await screen.findByText('08:02');

    const { clock, ...punch } = await submit();
    expect(punch).toMatchObject({
      kind: 'in',
      siteId: SITE.id,
      qrVersion: 2,
      qrPayload: codeOf(2),
      photoKey: 'selfie-key',
      lens: 'Back Ultra Wide Camera',
      lat: -6.2,
      lng: 106.8,
    });
    expect(Math.round((clock.captured.elapsedMs - clock.scanned.elapsedMs) / 1000)).toBe(30);
    expect(server.calls('POST /attendance')).toHaveLength(1);
  });

  test('not taken within 2 minutes sends the person back to scan', async () => {
    await openScanner();
    await scan(codeOf(2));
    await wait(119_000);
    expect(screen.getByText('0:01 left')).toBeVisible();
    await wait(2_000);
    expect(screen.getByText(REASON_MESSAGES.selfie_too_late)).toBeVisible();

    await scan(codeOf(2));
    expect(screen.getByText('2:00 left')).toBeVisible();
  });

  test('that fails can be taken again', async () => {
    await openScanner();
    await scan(codeOf(2));
    camera.failure = new Error('Busy');
    await wait(1_000);
    await press('Take selfie');
    await screen.findByText(/^The camera could not take the picture/);
    camera.failure = null;
    await takeSelfie();
  });

  test('that is retaken or abandoned is removed from the phone', async () => {
    const navigation = await reachConfirmation();
    await press('Retake selfie');
    expect(files.size).toBe(0);
    await takeSelfie();
    expect(files.size).toBe(1);
    await act(async () => navigation.goBack());
    expect([files.size, location.watcherCount()]).toEqual([0, 0]);
  });
});

describe('the position', () => {
  const NOWHERE = { lat: null, lng: null, accuracyM: null };

  test('a good fix yesterday and permission denied today is sent as unavailable', async () => {
    await reachConfirmation();
    expect(await submit()).toMatchObject({ lat: -6.2 });
    screen.unmount();

    jest.setSystemTime(Date.parse('2027-03-02T01:02:00Z'));
    location.permission = 'denied';
    await reachConfirmation();
    await screen.findByText('Location permission is off');
    expect(await submit()).toMatchObject(NOWHERE);
  });

  test('a fix that never comes holds Submit up for five seconds', async () => {
    location.fix = null;
    await reachConfirmation();
    await press('Submit');
    await wait(4_900);
    expect(server.calls('POST /attendance')).toEqual([]);
    await wait(200);
    await wait(100);
    expect(server.calls('POST /attendance').map(({ body }) => body)).toMatchObject([NOWHERE]);
  });

  test('a fix that comes while Submit waits is sent at once', async () => {
    location.fix = null;
    await reachConfirmation();
    await press('Submit');
    await act(async () => location.moveTo({ latitude: -6.21, longitude: 106.81, accuracy: 9 }));
    await wait(100);
    await wait(100);
    expect(server.calls('POST /attendance').map(({ body }) => body)).toMatchObject([
      { lat: -6.21, accuracyM: 9 },
    ]);
  });

  test.each([
    ['going back', (navigation) => navigation.goBack()],
    ['leaving the app', () => appState.moveTo('background')],
  ])('%s while Submit waits sends the punch, and does not lose it', async (_, leave) => {
    location.fix = null;
    const navigation = await reachConfirmation();
    await press('Submit');
    await act(async () => leave(navigation));
    await wait(100);
    await wait(100);
    expect(server.calls('POST /attendance').map(({ body }) => body)).toMatchObject([NOWHERE]);
  });

  test('the selfie’s place is kept, however far the person goes before Submit', async () => {
    await reachConfirmation();
    await wait(31_000);
    await act(async () => location.moveTo({ latitude: -6.3, accuracy: 3 }));
    expect(await submit()).toMatchObject({ lat: -6.2, accuracyM: 12 });
  });
});
