import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { announce, buzzOutcome } from '../../services/device/feedback';
import { describeOutcome } from '../../utils/punchOutcome';
import { Button, Notice, Outcome, Screen } from '../common';

/** A whole screen, with no header, for a `usePunch()` that has left idle. `onRetry` must take new pictures. */
export function PunchResult({ punch, kind, onRetry, onDone }) {
  const { t } = useTranslation();
  const { notices = [], canRetry, ...outcome } = describeOutcome(punch, kind, t);
  const { tone, icon, title, message } = outcome;

  useEffect(() => {
    if (!icon) return;
    buzzOutcome(tone === 'info' ? 'success' : tone);
    announce([title, message].filter(Boolean).join('. '));
  }, [tone, icon, title, message]);

  const footer = icon ? (
    <>
      {canRetry && <Button large icon="refresh" title={t('common.retry')} onPress={onRetry} />}
      <Button
        large={!canRetry}
        variant={canRetry ? 'outline' : 'filled'}
        title={t(canRetry && tone === 'error' ? 'common.close' : 'common.done')}
        onPress={onDone}
      />
    </>
  ) : (
    punch.phase === 'sending' && <Button variant="plain" title={t('clock.result.leave')} onPress={onDone} />
  );

  return (
    <Screen headerless centered footer={footer}>
      <Outcome {...outcome} />
      {notices.map((notice) => (
        <Notice key={notice.message} tone={tone} {...notice} />
      ))}
    </Screen>
  );
}
