import { useTranslation } from 'react-i18next';
import { usePunchDecisions } from '../../hooks/usePunchDecisions';
import { Button, ReasonSheet, Stack } from '../common';

const SHARE = { flex: 1 };

/** What HR can do about a punch. `type` is its review item's, when it was opened from that list. */
export function PunchDecisions({ record, type }) {
  const { t } = useTranslation();
  const { asking, ask, decide, correct, enterOtherEnd } = usePunchDecisions(record);
  const { status, kind, employeeName, localTime } = record;
  const lacksClockIn =
    record.reasons.includes('not_clocked_in') || (type === 'flagged' && status === 'accepted');

  return (
    <>
      {type === 'blocked' && (
        <Button icon="lock-open-outline" title={t('review.unblock.action')} onPress={() => ask('unblock')} />
      )}
      {(type === 'missing_clock_out' || lacksClockIn) && (
        <Button
          variant={status === 'accepted' ? 'filled' : 'outline'}
          icon="add"
          title={t(`review.enterOtherEnd.${kind}`)}
          onPress={enterOtherEnd}
        />
      )}
      <Stack row gap="sm" style={{ alignItems: 'stretch' }}>
        <Button variant="outline" title={t('review.correct')} onPress={correct} style={SHARE} />
        {(status !== 'rejected' || type === 'rejected') && (
          <Button
            variant="tinted"
            tone="error"
            title={t('review.reject.action')}
            onPress={() => ask('reject')}
            style={SHARE}
          />
        )}
        {status !== 'accepted' && (
          <Button
            variant={type === 'blocked' ? 'outline' : 'filled'}
            title={t('review.accept.action')}
            onPress={() => ask('accept')}
            style={SHARE}
          />
        )}
      </Stack>
      {asking && (
        <ReasonSheet
          visible
          title={t(`review.${asking}.title`, { name: employeeName })}
          subtitle={t(`review.${asking}.explain`, { name: employeeName, time: localTime })}
          placeholder={t(`review.${asking}.example`)}
          confirmLabel={t(`review.${asking}.confirm`)}
          danger={asking === 'reject'}
          onSubmit={decide}
          onClose={() => ask(null)}
        />
      )}
    </>
  );
}
