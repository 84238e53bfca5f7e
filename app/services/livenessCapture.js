import { BURST_FRAME, FIRST_FRAME } from '../constants/photo.js';

/**
 * How long each prompt stays. The last stays longest: a slow person's earlier turns run on under the next
 * prompt, but nothing follows that one.
 */
const PROMPT_MS = { first: 500, turn: 1850, front: 1650, last: 2600 };
/** Few people hold a turn for less than this. It keeps a burst to a dozen frames. */
const SHOT_GAP_MS = 600;
/** A slow camera keeps a prompt up until it has these. */
const LEAST_SHOTS_A_STEP = 2;

function promptMsOf(pose, index, poses) {
  if (index === 0) return PROMPT_MS.first;
  if (index === poses.length - 1) return PROMPT_MS.last;
  return pose === 'front' ? PROMPT_MS.front : PROMPT_MS.turn;
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/**
 * Takes a front frame, then shoots all through the prompts for `steps`; the server finds each step among the
 * frames. Gives a punch draft's pictures, or null once aborted. `pace` stretches every time.
 * `device` is `{ takeStill, shrinkPhoto, discardPhoto, now, pause }`.
 */
export async function captureChallenge({ steps, device, pace = 1, onPrompt, signal }) {
  const poses = ['front', ...steps];
  const times = poses.map(promptMsOf);
  const frames = [];
  let nextShotAt = device.now() + PROMPT_MS.first * pace;
  let kept = false;

  async function shoot() {
    nextShotAt = device.now() + SHOT_GAP_MS * pace;
    const { longSide, mostBytes } = frames.length === 0 ? FIRST_FRAME : BURST_FRAME;
    // Shrinking goes on behind the next shot; a failure surfaces at the end.
    const frame = device.shrinkPhoto((await device.takeStill()).uri, longSide, mostBytes);
    frame.catch(() => {});
    frames.push(frame);
  }

  try {
    for (const [index, pose] of poses.entries()) {
      const ms = times[index] * pace;
      const endsAt = device.now() + ms;
      const leastFrames = frames.length + (index === 0 ? 1 : LEAST_SHOTS_A_STEP);
      if (signal.aborted) return null;
      onPrompt({ pose, index, ms, shareAtEnd: sum(times.slice(0, index + 1)) / sum(times) });
      while (frames.length < leastFrames || Math.max(device.now(), nextShotAt) < endsAt) {
        await device.pause(Math.max(0, nextShotAt - device.now()));
        if (signal.aborted) return null;
        await shoot();
      }
    }
    const [photoUri, ...frameUris] = await Promise.all(frames);
    kept = !signal.aborted;
    return kept ? { photoUri, liveness: { steps, frameUris } } : null;
  } finally {
    if (!kept) frames.forEach((frame) => frame.then(device.discardPhoto, () => {}));
  }
}
