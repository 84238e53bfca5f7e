import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { checkGeofence } from '../../../rules/geofence.js';
import { canTryAgain, PLACE_REASONS } from '../../utils/punchOutcome';
import { useBackKey } from '../common/useBackKey';
import { usePosition } from './usePosition';
import { usePunch } from './usePunch';
import { useToday } from '../attendance/useToday';

/** In any other state, the person has turned the position off. A note does not excuse that. */
const PERMITTED = ['waiting', 'timeout', 'ready'];

/** The head office flow. `step` is where, note, face or result. The server decides; the geofence here only guides. */
export function useHeadOfficeClock(askedKind) {
  const navigation = useNavigation();
  const today = useToday();
  const punch = usePunch();
  const [stage, setStage] = useState('where');
  const [excuse, setExcuse] = useState({ note: '', inUse: false });
  // A punch that stands changes what is next today, yet its retry is of the same kind.
  const [triedKind, setTriedKind] = useState(null);
  // Kept running under the result only while a retry may follow.
  const tracking = usePosition({ enabled: !punch.record || canTryAgain(punch.record) });

  const { position, status } = tracking;
  // Unknown when the day has never loaded. The server then checks the position when the punch arrives.
  const { location } = today;
  const fence = position && location ? checkGeofence(position, location) : null;
  const canContinue = Boolean(position) && !fence?.problem;
  const kind = triedKind ?? askedKind ?? today.nextKind ?? 'in';
  const step = punch.phase === 'idle' ? stage : 'result';

  const toMap = () => setStage('where');
  useBackKey(step === 'face' ? toMap : null);

  return {
    step,
    kind,
    today,
    tracking,
    fence,
    canContinue,
    canExplain: status === 'timeout' || Boolean(fence?.problem),
    note: excuse.note,
    punch,
    toMap,
    toNote: () => setStage('note'),
    /** With a `note`, the position need not be in order. */
    toCamera(note) {
      setExcuse({ note: note ?? excuse.note, inUse: Boolean(note) });
      setStage('face');
    },
    leave: () => navigation.goBack(),
    /** The position is checked again at the start, since the person may have walked off with the camera open. */
    beginCapture(start) {
      if (!(excuse.inUse ? PERMITTED.includes(status) : canContinue)) return toMap();
      return start((frames) => {
        setTriedKind(kind);
        return punch.submit({ kind, position, note: excuse.inUse ? excuse.note : null, ...frames });
      });
    },
    retry() {
      const misplaced = punch.record?.reasons.some((code) => PLACE_REASONS.includes(code));
      setStage(misplaced && !excuse.inUse ? 'where' : 'face');
      today.refetch();
      punch.reset();
    },
  };
}
