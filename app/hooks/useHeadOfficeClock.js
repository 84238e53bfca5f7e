import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { checkGeofence } from '../../rules/geofence.js';
import { usePosition } from './usePosition';
import { usePunch } from './usePunch';
import { useToday } from './useToday';

const PLACE_REASONS = ['outside_geofence', 'accuracy_too_low', 'location_unavailable'];

/** The head office flow. `step` is where, face or result. The server decides; the geofence here only guides. */
export function useHeadOfficeClock(askedKind) {
  const navigation = useNavigation();
  const today = useToday();
  const punch = usePunch();
  const [atCamera, setAtCamera] = useState(false);
  const finished = punch.phase !== 'idle';
  // Kept running under the result only while a retry may follow.
  const tracking = usePosition({ enabled: !punch.record || punch.record.status === 'rejected' });

  const { position } = tracking;
  const { location } = today;
  const fence = position && location ? checkGeofence(position, location) : null;
  const canContinue = Boolean(position) && !fence?.problem && !today.isLoading && !today.error;
  const kind = askedKind ?? today.nextKind ?? 'in';

  return {
    step: finished ? 'result' : atCamera ? 'face' : 'where',
    kind,
    today,
    tracking,
    fence,
    canContinue,
    punch,
    toCamera: () => setAtCamera(true),
    toMap: () => setAtCamera(false),
    leave: () => navigation.goBack(),
    /** The position is checked again at the start, since the person may have walked off with the camera open. */
    beginCapture(start) {
      if (canContinue) start((frames) => punch.submit({ kind, position, ...frames }));
      else setAtCamera(false);
    },
    retry() {
      setAtCamera(!punch.record?.reasons.some((code) => PLACE_REASONS.includes(code)));
      today.refetch();
      punch.reset();
    },
  };
}
