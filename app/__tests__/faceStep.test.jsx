import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FaceStep } from '../components/HeadOfficeClock/FaceStep';
import { appState, camera, files, press, drawScreen } from './support';

const TICK_MS = 100;
const PROMPTS = { left: 'Turn your head left', right: 'Turn your head right', front: 'Look straight ahead' };

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openFaceStep() {
  const captured = [];
  const beginCapture = (start) => start((draft) => captured.push(draft));
  await drawScreen(() => <FaceStep beginCapture={beginCapture} onBack={() => {}} />);
  return captured;
}

/** Touches nothing until a capture is done. Gives it, how long it took, and each prompt shown with its shots. */
async function watch(captured) {
  const shown = [];
  let ms = 0;
  for (; captured.length === 0 && ms < 60_000; ms += TICK_MS) {
    const pose = Object.keys(PROMPTS).find((name) => screen.queryByText(PROMPTS[name]));
    if (pose && pose !== shown.at(-1)?.pose) shown.push({ pose, shotsBefore: camera.shots });
    await pass(TICK_MS);
  }
  return { ...captured[0], ms, shown };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('it starts by itself, and shoots all through the prompts that it reports, in under 9 s', async () => {
  const { liveness, ms, shown } = await watch(await openFaceStep());
  expect(shown.map(({ pose }) => pose)).toEqual(liveness.steps);
  // Android's fake takes three seconds over a shot unless it is asked for a small one.
  expect(liveness.frameUris.length).toBeGreaterThanOrEqual(8);
  expect(liveness.frameUris.length).toBeLessThanOrEqual(16);
  expect(ms).toBeLessThan(9000);
});

test('a camera that takes three seconds a shot still gets two for each prompt', async () => {
  camera.shotMs = 3000;
  const { liveness } = await watch(await openFaceStep());
  expect(liveness.frameUris).toHaveLength(6);
});

test('a screen reader speaks each prompt, with twice the time and no more frames', async () => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(true);
  const spoken = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const { liveness, ms } = await watch(await openFaceStep());
  expect(spoken.mock.calls.flat()).toEqual([
    'Look at the camera',
    ...liveness.steps.map((pose) => PROMPTS[pose]),
  ]);
  expect(ms).toBeGreaterThan(11_000);
  expect(liveness.frameUris.length).toBeLessThanOrEqual(16);
});

test('pictures of a busy scene are saved coarser, to 400 KB in all, and nothing else is left', async () => {
  Object.assign(camera, { shotMs: 0, bytesAtFullQuality: 100_000 });
  const { photoUri, liveness } = await watch(await openFaceStep());
  expect([...files.keys()].sort()).toEqual([photoUri, ...liveness.frameUris].sort());
  expect([...files.values()].join('').length).toBeLessThanOrEqual(400_000);
});

test.each([
  ['The check was interrupted.', () => appState.moveTo('background'), () => appState.moveTo('active')],
  [/could not take the picture/, () => (camera.failure = new Error('Busy')), () => (camera.failure = null)],
])('after “%s” no frame is left, and it waits for Retry', async (message, breakIt, mendIt) => {
  const captured = await openFaceStep();
  while (camera.shots < 3) await pass(TICK_MS);
  await act(async () => void breakIt());
  await pass(2000);
  await act(async () => void mendIt());
  await pass(2000);
  await pass(10_000);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect([captured, [...files.keys()]]).toEqual([[], []]);

  await press('Retry');
  expect((await watch(captured)).liveness.steps).toHaveLength(3);
});
