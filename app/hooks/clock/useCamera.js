import { useEffect, useRef, useState } from 'react';
import { CAMERA_WARM_UP_MS, FIRST_FRAME } from '../../constants/photo';
import { cameraIsAllowed, takeStill } from '../../services/device/camera';
import { shrinkPhoto } from '../../services/device/photo';
import { useInForeground } from '../common/useInForeground';

/**
 * The camera behind a CameraStage. `status` is starting, ready, denied or failed. `takePhoto(longSide?)` gives
 * the address of an upright, unmirrored JPEG, and throws when the camera cannot.
 */
export function useCamera() {
  const onShow = useInForeground();
  const [attempt, setAttempt] = useState(0);
  const [allowed, setAllowed] = useState(null);
  const [failed, setFailed] = useState(false);
  const [preview, setPreview] = useState(null);
  const [opened, setOpened] = useState(false);
  const [warm, setWarm] = useState(null);
  // Android's permission dialog itself sends the app to the background, so coming back must not ask again.
  const askedAt = useRef(null);

  useEffect(() => {
    if (!onShow) return;
    cameraIsAllowed({ ask: askedAt.current !== attempt }).then(setAllowed, () => setFailed(true));
    askedAt.current = attempt;
  }, [onShow, attempt]);

  useEffect(() => {
    if (!preview || !opened) return undefined;
    const timer = setTimeout(() => setWarm(preview), CAMERA_WARM_UP_MS);
    return () => clearTimeout(timer);
  }, [preview, opened]);

  const [events] = useState(() => ({
    // Each new preview, as after a change of camera, must say for itself that it is ready.
    attach(view) {
      setPreview(view);
      if (!view) setOpened(false);
    },
    onCameraReady: () => setOpened(true),
    onMountError: () => setFailed(true),
  }));

  let status = preview && warm === preview ? 'ready' : 'starting';
  if (allowed === false) status = 'denied';
  else if (failed) status = 'failed';

  return {
    status,
    events,
    showPreview: onShow && allowed === true && !failed,
    takeStill: () => takeStill(preview),
    takePhoto: async (longSide = FIRST_FRAME.longSide) =>
      shrinkPhoto((await takeStill(preview)).uri, longSide),
    retry() {
      setFailed(false);
      setAttempt(attempt + 1);
    },
  };
}
