import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { REASON_MESSAGES } from '../../../rules/reasons.js';
import { discardPhoto } from '../../services/device/photo';
import { wallClockAt } from '../../services/offline/wallClock';
import { useBackKey } from '../common/useBackKey';
import { useCamera } from './useCamera';
import { useInForeground } from '../common/useInForeground';
import { useKnownSites } from './useKnownSites';
import { usePunch } from './usePunch';
import { useSelfiePosition } from './useSelfiePosition';
import { useToday } from '../attendance/useToday';

/** How long Submit waits for a first fix before the punch goes without one. */
const LAST_CALL_MS = 5_000;

function stepOf({ scan, selfie }, punch) {
  if (punch.phase !== 'idle') return 'result';
  if (selfie) return 'confirm';
  return scan ? 'selfie' : 'scan';
}

/** The site flow. `step` is scan, selfie, confirm or result. */
export function useOperationalClock(askedKind) {
  const navigation = useNavigation();
  const today = useToday();
  const punch = usePunch();
  const camera = useCamera();
  useKnownSites();

  const [progress, setProgress] = useState({});
  const { scan, selfie = null, submitted, hurried } = progress;
  const step = stepOf(progress, punch);
  const kind = askedKind ?? today.nextKind ?? 'in';
  // A shift is told by the clock of the site where it begins, wherever the phone or the person's location is.
  const utcOffsetMinutes = (kind === 'in' ? scan?.utcOffsetMinutes : null) ?? today.utcOffsetMinutes;

  // One permission dialog at a time: the position is asked for once the camera is allowed.
  const [cameraAllowed, setCameraAllowed] = useState(false);
  if (camera.showPreview && !cameraAllowed) setCameraAllowed(true);
  const place = useSelfiePosition(selfie, cameraAllowed && step !== 'result');

  const send = useEffectEvent(() => {
    const { siteId, qrVersion, qrPayload, scanned } = scan;
    const site = { siteId, qrVersion, qrPayload, scanned, lens: selfie.lens };
    punch.submit({
      kind,
      position: place.position,
      photoUri: selfie.uri,
      moment: selfie.moment,
      site,
      utcOffsetMinutes,
    });
  });
  const fixMayCome = useInForeground() && !hurried && !place.position && place.status === 'waiting';
  const aboutToSend = Boolean(submitted) && step === 'confirm';
  useEffect(() => {
    if (!aboutToSend) return undefined;
    const timer = setTimeout(() => send(), fixMayCome ? LAST_CALL_MS : 0);
    return () => clearTimeout(timer);
  }, [aboutToSend, fixMayCome]);
  // Going back now would lose a punch that the person has submitted, so it only ends the wait.
  usePreventRemove(aboutToSend, () => setProgress({ ...progress, hurried: true }));

  // Once submitted, the picture is the queue's to move.
  const discardUnsent = useEffectEvent(() => selfie && step !== 'result' && discardPhoto(selfie.uri));
  useEffect(() => () => void discardUnsent(), []);

  const rescan = () => setProgress({});
  function retake() {
    discardPhoto(selfie.uri);
    setProgress({ scan });
  }
  useBackKey(aboutToSend ? null : { selfie: rescan, confirm: retake }[step]);

  return {
    ...progress,
    step,
    kind,
    camera,
    place,
    punch,
    takenAt: selfie && wallClockAt(selfie.moment.shownAt, utcOffsetMinutes),
    onFound: useCallback((found) => setProgress({ scan: found }), []),
    onTooLate: useCallback(() => setProgress({ notice: REASON_MESSAGES.selfie_too_late }), []),
    onTaken: (taken) => setProgress((now) => (now.scan === scan ? { scan, selfie: taken } : now)),
    rescan,
    retake,
    submit: () => setProgress({ scan, selfie, submitted: true }),
    leave: () => navigation.goBack(),
    retry() {
      setProgress({});
      today.refetch();
      punch.reset();
    },
  };
}
