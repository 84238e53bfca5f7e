import { FRAME_LONG_SIDE } from './device/camera';
import { screenReaderIsOn } from './device/feedback';
import { discardPhoto, shrinkPhoto } from './device/photo';

/** Time to read a prompt and turn. The first frame needs no turn. */
const HOLD_MS = { first: 700, next: 1600 };

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Takes a front frame, then one for each step. Gives a punch draft's pictures, or null once aborted. */
export async function captureChallenge({ steps, takeStill, onPrompt, signal }) {
  const poses = ['front', ...steps];
  // A spoken prompt takes longer than a written one.
  const pace = (await screenReaderIsOn()) ? 2 : 1;
  const frames = [];
  let kept = false;

  try {
    for (const [index, pose] of poses.entries()) {
      if (signal.aborted) return null;
      onPrompt({ pose, index, count: poses.length });
      await pause((index === 0 ? HOLD_MS.first : HOLD_MS.next) * pace);
      if (signal.aborted) return null;
      // Shrinking goes on behind the next prompt; a failure surfaces below.
      const frame = shrinkPhoto((await takeStill()).uri, FRAME_LONG_SIDE);
      frame.catch(() => {});
      frames.push(frame);
    }
    const [photoUri, ...frameUris] = await Promise.all(frames);
    kept = !signal.aborted;
    return kept ? { photoUri, liveness: { steps, frameUris } } : null;
  } finally {
    if (!kept) frames.forEach((frame) => frame.then(discardPhoto, () => {}));
  }
}
