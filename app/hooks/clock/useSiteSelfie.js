import { useEffect, useRef, useState } from 'react';
import { isSelfieInTime, SELFIE_WINDOW_MS } from '../../../rules/siteCode.js';
import { timekeeper } from '../../services/offline/timekeeper';

/** Larger than a liveness frame, since HR must be able to make out the surroundings. */
const SELFIE_LONG_SIDE = 1280;

const secondsLeftAfter = (scanned) =>
  Math.ceil((scanned.elapsedMs + SELFIE_WINDOW_MS - timekeeper.read().elapsedMs) / 1000);

/** Only iOS names its lenses, and in the phone's language. */
const widestOf = (lenses) => lenses.find((name) => /ultra/i.test(name));

/** The selfie after a scan. Ends in `onTaken({uri, moment, lens})`, or in `onTooLate`, which must be stable. */
export function useSiteSelfie({ camera, scanned, onTaken, onTooLate }) {
  const [{ facing, lens }, setView] = useState({ facing: 'front' });
  const [secondsLeft, setSecondsLeft] = useState(() => secondsLeftAfter(scanned));
  const [shot, setShot] = useState('idle');
  const shooting = useRef(false);

  useEffect(() => {
    const timer = setInterval(() => {
      if (shooting.current) return;
      if (isSelfieInTime(scanned, timekeeper.read())) setSecondsLeft(secondsLeftAfter(scanned));
      else onTooLate();
    }, 1000);
    return () => clearInterval(timer);
  }, [scanned, onTooLate]);

  async function take() {
    if (shooting.current) return;
    const moment = timekeeper.markMoment();
    if (!isSelfieInTime(scanned, moment.captured)) return onTooLate();
    shooting.current = true;
    setShot('taking');
    try {
      onTaken({ uri: await camera.takePhoto(SELFIE_LONG_SIDE), moment, lens: lens ?? facing });
    } catch {
      shooting.current = false;
      setShot('failed');
    }
  }

  return {
    facing,
    lens,
    secondsLeft,
    shot,
    take,
    flip: () => setView({ facing: facing === 'front' ? 'back' : 'front' }),
    onLenses: ({ lenses }) => setView((view) => ({ ...view, lens: widestOf(lenses) })),
  };
}
