import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { punchQueue } from '../../services/offline/punchQueue';
import { useQueueState } from '../attendance/useQueueState';
import { useToday } from '../attendance/useToday';

function phaseOf({ state, offlineQueued }) {
  if (state === 'waiting') return offlineQueued ? 'queued' : 'sending';
  return state === 'answered' ? 'answered' : 'refused';
}

/**
 * Saves a punch and follows it. `phase` goes idle → saving → sending → answered (see `record`), or to queued
 * ("Will send when online"; the verdict may still follow), refused or failed (see `message`).
 * A draft is `{ kind, position, note?, photoUri, liveness?: { steps, frameUris }, site?, moment?, utcOffsetMinutes? }`.
 */
export function usePunch() {
  const { t } = useTranslation();
  const { entries } = useQueueState();
  const { utcOffsetMinutes } = useToday();
  const [{ phase, entry }, setProgress] = useState({ phase: 'idle' });
  // The time of an earlier try that was kept for HR, and still stands if this one is rejected.
  const [keptAt, setKeptAt] = useState(null);
  const saving = useRef(null);

  // Remembered here, since another browser tab may clear the entry away.
  const latest = entries.find(({ id }) => id === entry?.id);
  if (latest && latest !== entry) setProgress({ entry: latest });
  if (entry?.record?.mayRetry && entry.record.localTime !== keptAt) setKeptAt(entry.record.localTime);

  const letGo = useCallback(() => {
    saving.current?.then(punchQueue.unfollow, () => {});
    saving.current = null;
  }, []);
  useEffect(() => letGo, [letGo]);

  const submit = useCallback(
    async (draft) => {
      if (saving.current) return;
      const attempt = punchQueue.save({
        ...draft,
        utcOffsetMinutes: draft.utcOffsetMinutes ?? utcOffsetMinutes,
      });
      saving.current = attempt;
      setProgress({ phase: 'saving' });
      const saved = await attempt.catch(() => null);
      if (saving.current !== attempt) return;
      if (!saved) saving.current = null;
      setProgress(saved ? { entry: saved } : { phase: 'failed' });
    },
    [utcOffsetMinutes],
  );

  const reset = useCallback(() => {
    letGo();
    setProgress({ phase: 'idle' });
  }, [letGo]);

  return {
    phase: entry ? phaseOf(entry) : phase,
    record: entry?.record ?? null,
    message: phase === 'failed' ? t('offline.couldNotSave') : (entry?.message ?? null),
    localTime: entry?.record?.localTime ?? entry?.localTime ?? null,
    keptAt,
    submit,
    reset,
  };
}
