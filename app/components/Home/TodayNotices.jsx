import { useTranslation } from 'react-i18next';
import { MissingEndNotice } from '../AttendanceHistory/MissingEndNotice';
import { Notice } from '../common';

/** History holds the older ones. */
const SHIFTS_NAMED = 2;

function RejectionNotice({ punch, proposal, open }) {
  const { t } = useTranslation();
  const { kind, date, localTime: time, decisionReason: reason } = punch;
  const title = t(`home.rejected.${kind}`, { time });
  if (proposal)
    return (
      <Notice icon="hourglass-outline" title={title} message={t('attendance.missing.pending', proposal)} />
    );
  return (
    <Notice
      tone="error"
      title={title}
      message={t(`home.rejected.advice.${kind}`, { reason })}
      action={t('attendance.propose.action')}
      onPress={() => open('ProposeTime', { kind, date })}
    />
  );
}

/** What went wrong with today or a recent shift, each with its way forward. */
export function TodayNotices({ today, barred, open }) {
  const { t } = useTranslation();
  const { error, unfinished, corrections, rejectedByHr: rejected } = today;
  const isHalfOfShift = (shift) =>
    rejected?.kind === 'in' && !shift.clockIn && shift.date === rejected.shiftDate;
  const proposal = corrections.find(
    ({ status, kind, date }) => status === 'pending' && kind === rejected?.kind && date === rejected.date,
  );

  return (
    <>
      {error && (
        <Notice
          tone="warning"
          title={t('home.neverLoaded')}
          message={error.message}
          action={t('common.retry')}
          onPress={() => today.refetch()}
        />
      )}
      {barred && <Notice tone="error" title={t('home.blocked.title')} message={t('home.blocked.message')} />}
      {rejected && !unfinished.some(isHalfOfShift) && (
        <RejectionNotice punch={rejected} proposal={proposal} open={open} />
      )}
      {unfinished.slice(-SHIFTS_NAMED).map((shift) => (
        <MissingEndNotice
          key={(shift.clockIn ?? shift.clockOut).id}
          shift={shift}
          corrections={corrections}
          note={
            isHalfOfShift(shift) &&
            t('home.rejected.because', { time: rejected.localTime, reason: rejected.decisionReason })
          }
        />
      ))}
    </>
  );
}
