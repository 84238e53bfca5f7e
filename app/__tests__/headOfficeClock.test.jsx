import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { isChallenge } from '../../rules/challenge.js';
import { readDeviceId } from '../services/device/deviceId';
import { camera, files, location, network, press, pressBackKey, drawScreen, type, server } from './support';
import { scriptToday, scriptVerdict } from './support/attendance';

const CANNOT = 'Can’t clock here?';

const button = (name) => screen.getByRole('button', { name });
const sent = () => server.calls('POST /attendance').map(({ body }) => body);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openClock(today) {
  scriptToday(today);
  const navigation = await drawScreen('HeadOfficeClock', { params: { kind: 'in' } });
  await screen.findByText('Continue');
  return navigation;
}

// The camera must be drawn as steady before the check begins by itself.
const startCapture = () => pass(500);

async function capture() {
  await startCapture();
  await pass(9000);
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
    await pass(30_000);
    expect(screen.queryByText(CANNOT)).toBeNull();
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

  test('a provider that only repeats its cached fix is asked afresh until it answers', async () => {
    location.moveTo({ ageMs: 60_000 });
    await openClock();
    for (let second = 0; second < 36; second += 1) {
      if (second === 23) location.fix.ageMs = 0;
      await act(async () => location.repeatCachedFix());
      await pass(1000);
    }
    expect(button('Continue')).toBeEnabled();
    expect(location.watcherCount()).toBe(1);
  });

  test('with Location Accuracy off, Android’s own dialog is offered, and may be declined', async () => {
    Object.assign(location, { accuracyOn: false, acceptsDialog: false });
    await openClock();
    await press(/^Location Accuracy is off/);
    expect(button('Continue')).toBeDisabled();

    location.acceptsDialog = true;
    await press(/^Location Accuracy is off/);
    await screen.findByText('Inside');
    expect(screen.queryByText('Location Accuracy is off')).toBeNull();
  });
});

describe(CANNOT, () => {
  async function explain(note) {
    await press(CANNOT);
    await type('Note for HR', note);
    await press('Take the face check');
  }

  test.each([
    ['a weak position', { accuracy: 140 }, { accuracyM: 140 }],
    ['a client’s office', { latitude: -6.3 }, { lat: -6.3 }],
    ['no position at all', null, { lat: null }],
  ])('%s goes to HR with a note and the face check, offline too', async (_, fix, position) => {
    location.fix = fix && { ...location.fix, ...fix };
    await openClock();
    await act(async () => network.setOnline(false));
    await pass(20_000);
    expect(button('Continue')).toBeDisabled();
    await explain(' On floor 18 ');
    await capture();
    await pass(60_000);
    expect(screen.getByText('Will send when online')).toBeOnTheScreen();

    scriptVerdict({ status: 'flagged', reasons: ['accuracy_too_low'] });
    await act(async () => network.setOnline(true));
    await screen.findByText('Your time is recorded. HR will review it.');
    expect(sent()).toMatchObject([{ ...position, note: 'On floor 18', liveness: { steps: { length: 3 } } }]);
  });

  test('needs a note, keeps it when going back, and does not send it once the position is in order', async () => {
    location.moveTo({ accuracy: 140 });
    scriptVerdict({});
    await openClock();
    await explain('  ');
    await screen.findByText('Say where you are');
    await type('Note for HR', 'On floor 18');
    await press('Take the face check');
    await press('Back');
    await press(CANNOT);
    expect(screen.getByLabelText('Note for HR')).toHaveDisplayValue('On floor 18');

    await press('Close');
    await act(async () => location.moveTo({ accuracy: 12 }));
    expect(screen.queryByText(CANNOT)).toBeNull();
    await press('Continue');
    await capture();
    await screen.findByText('Clocked in 08:02');
    expect(sent()[0]).not.toHaveProperty('note');
  });
});

describe('the face check', () => {
  test('sends the frames in the order taken, the prompts and the position, and keeps no picture', async () => {
    location.moveTo({ mocked: true });
    scriptVerdict({ status: 'flagged', reasons: ['mock_location'] });
    await openClock();
    await press('Continue');
    await capture();

    await screen.findByText('Clocked in 08:02');
    expect(screen.getByText('The phone reported a mock location')).toBeOnTheScreen();
    const { steps, frameKeys } = sent()[0].liveness;
    expect(isChallenge(steps)).toBe(true);
    expect(frameKeys.length).toBeGreaterThan(steps.length);
    expect(frameKeys).toEqual(frameKeys.map((_, index) => `key-${index + 2}`));
    expect(sent()).toMatchObject([
      {
        kind: 'in',
        lat: -6.2,
        lng: 106.8,
        accuracyM: 12,
        mocked: true,
        platform: Platform.OS,
        photoKey: 'key-1',
        deviceId: await readDeviceId(),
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
    const unrecognised = {
      status: 'rejected',
      reasons: ['face_not_recognised'],
      message: 'Face not recognised',
    };
    scriptVerdict(unrecognised);
    await openClock();
    await press('Continue');
    await capture();
    await screen.findByText('Face not recognised');

    scriptVerdict({ ...unrecognised, blocked: true });
    await press('Retry');
    await capture();
    await screen.findByText('Clocking is blocked for today');
    expect(screen.getByText(/HR knows/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('the third failed head turn is kept for HR, and its retry is still a clock-in', async () => {
    scriptVerdict({ status: 'flagged', reasons: ['liveness_failed'], mayRetry: true });
    scriptToday();
    await drawScreen('HeadOfficeClock');
    await press('Continue');
    await capture();
    await screen.findByText(/kept for HR.*a check that passes replaces it/);

    scriptVerdict({ status: 'rejected', reasons: ['liveness_failed'], message: 'Follow each prompt' });
    await press('Retry');
    await capture();
    await screen.findByText('Your try at 08:02 is still kept for HR.');

    scriptVerdict({ locationName: 'Head Office' });
    await press('Retry');
    await capture();
    await screen.findByText('Head Office');
    expect(sent().map(({ kind }) => kind)).toEqual(['in', 'in', 'in']);
  });

  test('Android’s back key goes from the camera to the map, and only then leaves', async () => {
    const navigation = await openClock();
    await press('Continue');
    await pressBackKey();
    expect(button('Continue')).toBeOnTheScreen();
    await pressBackKey();
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });

  test('it works offline though the day has never loaded', async () => {
    network.setOnline(false);
    await openClock();
    await screen.findByText('Your office could not be loaded');
    await press('Continue');
    await capture();
    await pass(60_000);
    scriptVerdict({});
    await act(async () => network.setOnline(true));
    await screen.findByText('Clocked in 08:02');
    expect(sent()).toMatchObject([{ kind: 'in', lat: -6.2, offlineQueued: true }]);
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
    await pass(3000);
    await interrupt();
    await pass(9000);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(server.calls('POST /media/frames')).toEqual([]);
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
