import { useTranslation } from 'react-i18next';
import { usePunchDecisions } from '../../hooks/desk/usePunchDecisions';
import { Button, Notice, Stack, SwitchRow } from '../common';
import { ExportedNotice } from '../Export/ExportedNotice';
import { DecisionSheet } from './DecisionSheet';

const SHARE = { flex: 1 };

function Question({ decisions: { asking, decide, cancel, setTrustPhone } }) {
  const { t } = useTranslation();
  const { action, seen, trustPhone } = asking;
  const { employeeName: name, localTime: time, replaces, mayTrustPhone, phoneOwnerName: owner } = seen;
  const accepting = action === 'accept';
  return (
    <DecisionSheet action={action} words={{ name, time, count: 1 }} onSubmit={decide} onClose={cancel}>
      {accepting && replaces && (
        <Notice tone="warning" message={t('review.replaces.warning', { time: replaces.localTime })} />
      )}
      {action !== 'unblock' && <ExportedNotice from={seen.shiftDate} />}
      {accepting && mayTrustPhone && (
        <SwitchRow
          label={t('review.phone.trust')}
          hint={t(owner ? 'review.phone.trustColleagues' : 'review.phone.trustWhy', { name, owner })}
          value={trustPhone}
          onChange={setTrustPhone}
        />
      )}
    </DecisionSheet>
  );
}

/** What HR can do about a punch. `review` is given when it was opened from that list. */
export function PunchDecisions({ record, review }) {
  const { t } = useTranslation();
  const decisions = usePunchDecisions(record, review);
  const { ask } = decisions;
  const { status, kind } = record;
  const type = review?.type;
  const lacksClockIn =
    record.reasons.includes('not_clocked_in') ||
    (type === 'flagged' && status === 'accepted' && kind === 'out');

  return (
    <>
      {decisions.overtaken && (
        <Notice
          tone="error"
          title={t('review.overtaken.title')}
          message={t('review.overtaken.message', { status: t(`attendance.status.${status}`).toLowerCase() })}
        />
      )}
      {type === 'blocked' && (
        <Button icon="lock-open-outline" title={t('review.unblock.action')} onPress={() => ask('unblock')} />
      )}
      {(type === 'missing_clock_out' || lacksClockIn) && (
        <Button
          variant={status === 'accepted' ? 'filled' : 'outline'}
          icon="add"
          title={t(`review.enterOtherEnd.${kind}`)}
          onPress={decisions.enterOtherEnd}
        />
      )}
      <Stack row gap="sm" style={{ alignItems: 'stretch' }}>
        <Button variant="outline" title={t('review.correct')} onPress={decisions.correct} style={SHARE} />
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
      {decisions.asking && <Question decisions={decisions} />}
    </>
  );
}
