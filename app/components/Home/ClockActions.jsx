import { useTranslation } from 'react-i18next';
import { KIND_LOOKS } from '../../constants/attendance';
import { Button, Notice } from '../common';
import { FaceStanding } from '../FaceEnrolment/FaceStanding';
import { TodayNotices } from './TodayNotices';

/** The less likely punch, which is offered too when Home cannot be sure: `[kind, words]`. */
function otherPunchOf({ status, nextKind, mayClockIn, mayStillClockOut, error }) {
  if (nextKind === 'out' && mayClockIn) return ['in', 'home.startAnother'];
  if (status === 'clocked_out' && mayClockIn) return ['in', 'home.startAnother'];
  if (mayStillClockOut) return ['out', 'home.stillAtWork'];
  return error && status === 'not_clocked_in' ? ['out', 'attendance.kind.out'] : null;
}

/** The one large button of Home, after whatever the person should know before pressing it. */
export function ClockActions({ home }) {
  const { t } = useTranslation();
  const { today, employee, byFace, mustEnrol, clock, open } = home;

  if (mustEnrol) {
    return (
      <>
        {employee.faceStatus === 'rejected' ? (
          <FaceStanding employee={employee} />
        ) : (
          <Notice tone="accent" message={t('home.enrolFirst')} />
        )}
        <Button
          large
          variant="accent"
          icon="scan-outline"
          title={t('home.enrol')}
          onPress={() => open('FaceEnrolment')}
        />
      </>
    );
  }

  const barred = byFace && today.blocked;
  // After a clock-out with no clock-in, clocking in now would not mend the day.
  const nextKind = today.status === 'clocked_out' ? null : today.nextKind;
  const other = otherPunchOf(today);
  return (
    <>
      <TodayNotices today={today} barred={barred} open={open} />
      {byFace && employee.faceStatus !== 'approved' && <FaceStanding employee={employee} />}
      {nextKind && (
        <Button
          large
          variant={nextKind === 'in' ? 'accent' : 'filled'}
          icon={KIND_LOOKS[nextKind].icon}
          title={t(`attendance.kind.${nextKind}`)}
          disabled={barred}
          onPress={() => clock(nextKind)}
        />
      )}
      {other && (
        <Button variant="plain" title={t(other[1])} disabled={barred} onPress={() => clock(other[0])} />
      )}
    </>
  );
}
