import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { isChallenge } from '../../rules/challenge.js';
import { camera, files, location, network, press, renderScreen, server } from './support';
import { scriptToday, scriptVerdict } from './support/attendance';

const button = (name) => screen.getByRole('button', { name });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openClock(today) {
  scriptToday(today);
  const navigation = await renderScreen('HeadOfficeClock', { params: { kind: 'in' } });
  await screen.findByText('Continue');
  return navigation;
}

async function startCapture() {
  await waitFor(() => expect(button('Start')).toBeEnabled());
  await press('Start');
}

async function capture() {
  await startCapture();
  await pass(6000);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('where', () => {
  test('Continue follows the live position, on the map that this platform can run', async () => {
    location.moveTo({ latitude: -6.203593 });
    await openClock();
    await screen.findByText('400 m');
    expect(button('Continue')).toBeDisabled();
    // This build has no Maps key, without which Android's map would crash.
    expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);

    await act(async () => location.moveTo({ latitude: -6.2 }));
    expect(button('Continue')).toBeEnabled();
  });

  test.each([null, 0, -1, 101])(
    'an accuracy of %s is not good enough, even at the centre',
    async (accuracy) => {
      location.moveTo({ accuracy });
      await openClock();
      await screen.findByText(/not accurate enough/);
      expect(button('Continue')).toBeDisabled();
    },
  );

  test.each([
    [{ permission: 'denied' }, 'Location permission is off'],
    [{ precise: false }, 'Precise location is off'],
    [{ servicesOn: false }, 'Location services are off'],
  ])('%j has its own message and a way to Settings', async (state, message) => {
    const opened = jest.fn();
    jest.spyOn(Linking, 'openSettings').mockImplementation(opened);
    jest.spyOn(Linking, 'sendIntent').mockImplementation(opened);
    Object.assign(location, state);
    await openClock();
    await screen.findByText(message);
    expect(button('Continue')).toBeDisabled();
    await press('Open settings');
    expect(opened).toHaveBeenCalledTimes(1);

    location.reset();
    await press('Retry');
    await screen.findByText('Inside');
  });

  test('a cached fix does not count, and after 20 s there is a message and Retry', async () => {
    location.moveTo({ ageMs: 60_000 });
    await openClock();
    await pass(20_000);
    expect(screen.getByText('Could not find your position')).toBeOnTheScreen();
    expect(button('Continue')).toBeDisabled();
    expect(button('Retry')).toBeEnabled();
  });

  test('live fixes count when the phone’s clock is an hour fast', async () => {
    location.moveTo({ ageMs: 3_600_000 });
    await openClock();
    await pass(1000);
    await act(async () => location.moveTo({}));
    expect(button('Continue')).toBeEnabled();
  });

  test('standing still keeps the fix; losing the signal drops it after 30 s; leaving stops the watch', async () => {
    await openClock();
    await pass(60_000);
    expect(button('Continue')).toBeEnabled();
    location.fix = null;
    await pass(30_000);
    expect(button('Continue')).toBeDisabled();

    await press('Back');
    expect(location.watcherCount()).toBe(0);
  });
});

describe('the face check', () => {
  test('sends four frames, the prompts that were shown and the position, and keeps no picture', async () => {
    location.moveTo({ mocked: true });
    scriptVerdict({ status: 'flagged', reasons: ['mock_location'] });
    await openClock();
    await press('Continue');
    await startCapture();

    const shown = [];
    for (const step of [2, 3, 4]) {
      await screen.findByText(`Step ${step} of 4`);
      const pose = ['left', 'right'].find((side) => screen.queryByText(`Turn your head ${side}`)) ?? 'front';
      expect(screen.queryAllByTestId(`arrow-${pose}`)).toHaveLength(pose === 'front' ? 0 : 1);
      shown.push(pose);
    }

    await screen.findByText('Clocked in 08:02');
    expect(screen.getByText('The phone reported a mock location')).toBeOnTheScreen();
    expect(isChallenge(shown)).toBe(true);
    expect(server.calls('POST /attendance').map(({ body }) => body)).toMatchObject([
      {
        kind: 'in',
        lat: -6.2,
        lng: 106.8,
        accuracyM: 12,
        mocked: true,
        platform: Platform.OS,
        photoKey: 'key-1',
        liveness: { steps: shown, frameKeys: ['key-2', 'key-3', 'key-4'] },
      },
    ]);
    await waitFor(() => expect([...files.keys()]).toEqual([]));
  });

  test('in airplane mode it says that the punch is saved', async () => {
    await openClock();
    await press('Continue');
    await act(async () => network.setOnline(false));
    await capture();
    await pass(60_000);
    expect(screen.getByText(/^Saved \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText('Will send when online')).toBeOnTheScreen();
  });

  test('a rejection offers Retry only when another try can help', async () => {
    scriptVerdict({ status: 'rejected', reasons: ['face_not_recognised'], message: 'Face not recognised' });
    await openClock();
    await press('Continue');
    await capture();
    await screen.findByText('Face not recognised');

    scriptVerdict({ status: 'rejected', reasons: ['blocked'], message: 'Clocking is blocked' });
    await press('Retry');
    await capture();
    await screen.findByText('Clocking is blocked');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    expect(camera.shots).toBe(8);
  });

  test('walking out of the circle with the camera open goes back to the map', async () => {
    await openClock();
    await press('Continue');
    await act(async () => location.moveTo({ latitude: -6.21 }));
    await startCapture();
    expect(screen.getByText('Outside')).toBeOnTheScreen();
    expect(camera.shots).toBe(0);
  });

  test.each([
    ['leaving', () => press('Back'), 'Continue'],
    [
      'a camera fault',
      () => Object.assign(camera, { failure: new Error('busy') }),
      /could not take the picture/,
    ],
  ])('%s halfway sends nothing and keeps no picture', async (_, interrupt, words) => {
    await openClock();
    await press('Continue');
    await startCapture();
    await screen.findByText('Step 3 of 4');
    await interrupt();
    await pass(6000);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(server.calls('POST /media')).toEqual([]);
    expect([...files.keys()]).toEqual([]);
  });

  test('a denied camera points to Settings', async () => {
    camera.permission = 'denied';
    await openClock();
    await press('Continue');
    await screen.findByText('Camera permission is off');
    expect(button('Open settings')).toBeEnabled();
    expect(screen.queryByTestId('camera')).toBeNull();
  });
});
