import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { punchQueue } from '../../services/offline/punchQueue';
import { OUTCOME_TONES, outcomeOf, summariseQueue, untoldEntries } from '../../utils/queueSummary';
import { flashNotice } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { useQueueState } from './useQueueState';

const GOOD_NEWS_MS = 2000;

function markAcceptedSeen() {
  const accepted = untoldEntries(punchQueue.getState()).filter((entry) => outcomeOf(entry) === 'accepted');
  accepted.forEach(punchQueue.markSeen);
}

/** While another screen covers the banner, a verdict that needs reading is also told by a toast. */
function useVerdictToasts(entries, covered) {
  const { t } = useTranslation();
  const told = useRef(new Set());
  useEffect(() => {
    for (const entry of entries) {
      const { id, kind, record } = entry;
      if (!record || record.status === 'accepted' || told.current.has(id)) continue;
      told.current.add(id);
      if (!covered) continue;
      const outcome = outcomeOf(entry);
      const title = `${t(`offline.kind.${kind}`)} ${record.localTime}: ${t(`offline.outcome.${outcome}`)}`;
      flashNotice({ tone: OUTCOME_TONES[outcome], title, message: record.flagReason });
    }
  }, [entries, covered, t]);
}

export function useQueueBanner() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const inView = useIsFocused();
  const state = useQueueState();
  const [sheetOpen, setSheetOpen] = useState(false);
  const entries = untoldEntries(state);
  const summary = summariseQueue(state);
  useVerdictToasts(entries, !inView);

  if (sheetOpen && entries.length === 0) setSheetOpen(false);

  // Good news passes by itself. Anything else stays until the person acknowledges it.
  const showsGoodNews = summary?.topic === 'sent' && inView && !sheetOpen;
  useEffect(() => {
    if (!showsGoodNews) return undefined;
    const timer = setTimeout(markAcceptedSeen, GOOD_NEWS_MS);
    return () => clearTimeout(timer);
  }, [showsGoodNews]);

  async function discard(entry) {
    const agreed = await confirm({
      title: t('offline.remove.title'),
      message: t('offline.remove.message'),
      confirmLabel: t('offline.remove.confirm'),
      danger: true,
    });
    if (agreed) await punchQueue.discard(entry);
  }

  return {
    summary,
    entries,
    viewerId: state.employeeId,
    sending: state.sending,
    sheetOpen,
    showQueue: () => setSheetOpen(true),
    closeSheet: () => setSheetOpen(false),
    sendNow: punchQueue.flush,
    acknowledge: punchQueue.markSeen,
    discard,
  };
}
