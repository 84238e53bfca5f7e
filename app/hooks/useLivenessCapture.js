import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { drawChallenge } from '../../rules/challenge.js';
import { announce, buzz } from '../services/device/feedback';
import { captureChallenge } from '../services/livenessCapture';
import { useCamera } from './useCamera';

/**
 * Walks the person through a new head-turn challenge at each `start(onCaptured)`, then calls that
 * with `{photoUri, liveness}`. Losing the camera on the way drops the frames.
 */
export function useLivenessCapture() {
  const { t } = useTranslation();
  const camera = useCamera();
  const [attempt, setAttempt] = useState(null);
  const [prompt, setPrompt] = useState(null);
  const [problem, setProblem] = useState(null);

  function stop(because) {
    setAttempt(null);
    setPrompt(null);
    setProblem(because);
  }
  if (attempt && camera.status !== 'ready') stop(t('clock.liveness.interrupted'));

  const run = useEffectEvent((signal) => {
    const onPrompt = (next) => {
      setPrompt(next);
      buzz();
      announce(t(`clock.liveness.prompt.${next.pose}`));
    };
    captureChallenge({ steps: attempt.steps, takeStill: camera.takeStill, onPrompt, signal }).then(
      (frames) => frames && attempt.onCaptured(frames),
      () => signal.aborted || stop(t('clock.camera.shotFailed')),
    );
  });

  useEffect(() => {
    if (!attempt) return undefined;
    const controller = new AbortController();
    run(controller.signal);
    return () => controller.abort();
  }, [attempt]);

  function start(onCaptured) {
    setProblem(null);
    const steps = drawChallenge(Math.random);
    setAttempt((running) => running ?? { steps, onCaptured });
  }

  return { camera, prompt, problem, start };
}
