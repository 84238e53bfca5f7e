import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announce, buzzOutcome } from '../../services/device/feedback';
import { prepareQrReader } from '../../services/device/qrReader';
import { timekeeper } from '../../services/offline/timekeeper';
import { checkScan } from '../../services/siteScan';

/** A refusal is not for ever: HR may reactivate the site while the person stands there. */
const ASK_AGAIN_AFTER_MS = 5_000;

/**
 * Turns the camera's stream of sightings into one `onFound(scan)`, or a refusal for each bad code.
 * `onFound` must be stable, because a browser's scanner keeps the first callback that it is given.
 */
export function useSiteScanner(onFound) {
  const { t } = useTranslation();
  const [checking, setChecking] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const latched = useRef(false);
  const refused = useRef(new Map());

  useEffect(() => {
    prepareQrReader().catch(() => setRefusal(t('sites.scan.readerFailed')));
  }, [t]);

  const onSighting = useCallback(
    async ({ data: qrPayload }) => {
      if (latched.current) return;
      const scanned = timekeeper.read();
      const earlier = refused.current.get(qrPayload);
      if (scanned.elapsedMs < earlier?.until) return setRefusal(earlier.refusal);
      latched.current = true;
      setChecking(!earlier);

      const answer = await checkScan(qrPayload);
      const isNews = !earlier || answer.refusal !== earlier.refusal;
      if (isNews) buzzOutcome(answer.site ? 'success' : 'error');
      if (answer.site) return onFound({ ...answer.site, qrPayload, scanned });

      refused.current.set(qrPayload, { ...answer, until: timekeeper.read().elapsedMs + ASK_AGAIN_AFTER_MS });
      if (isNews) announce(answer.refusal);
      setRefusal(answer.refusal);
      setChecking(false);
      latched.current = false;
    },
    [onFound],
  );

  return { checking, refusal, onSighting };
}
