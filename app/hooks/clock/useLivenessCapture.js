import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { drawChallenge } from '../../../rules/challenge.js';
import { announce, buzz, screenReaderIsOn } from '../../services/device/feedback';
import { discardPhoto, shrinkPhoto } from '../../services/device/photo';
import { captureChallenge } from '../../services/livenessCapture';
import { useCamera } from './useCamera';

// A spoken prompt takes longer than a written one.
const SCREEN_READER_PACE = 2;

const DEVICE = {
  shrinkPhoto,
  discardPhoto,
  now: () => performance.now(),
  pause: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
};

/**
 * Walks the person through a new head-turn challenge as soon as the camera is steady. `begin(start)` is asked
 * first, and goes ahead by calling `start(onCaptured)`, which later gets `{photoUri, liveness}`.
 * Losing the camera on the way drops the frames, and leaves a `problem` until `tryAgain`.
 */
export function useLivenessCapture(begin) {
  const { t } = useTranslation();
  const camera = useCamera();
  const [prompt, setPrompt] = useState(null);
  const [problem, setProblem] = useState(null);
  const running = camera.status === 'ready' && !problem;

  function stop(because) {
    setPrompt(null);
    setProblem(because);
  }
  if (prompt && !running) stop(t('capture.interrupted'));

  function show(next) {
    const cue = next.index === 0 ? 'first' : next.pose;
    setPrompt({ ...next, cue });
    buzz();
    announce(t(`capture.prompt.${cue}`));
  }

  async function capture(signal) {
    return captureChallenge({
      steps: drawChallenge(Math.random),
      device: { ...DEVICE, takeStill: camera.takeStill },
      pace: (await screenReaderIsOn()) ? SCREEN_READER_PACE : 1,
      onPrompt: show,
      signal,
    });
  }

  const run = useEffectEvent((signal) =>
    begin((onCaptured) =>
      capture(signal).then(
        (frames) => frames && onCaptured(frames),
        () => signal.aborted || stop(t('clock.camera.shotFailed')),
      ),
    ),
  );

  useEffect(() => {
    if (!running) return undefined;
    const controller = new AbortController();
    run(controller.signal);
    return () => controller.abort();
  }, [running]);

  return { camera, prompt, problem, tryAgain: () => setProblem(null) };
}
