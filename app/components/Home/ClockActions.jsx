import { useTranslation } from 'react-i18next';
import { KIND_LOOKS } from '../../constants/attendance';
import { Button, Notice } from '../common';
import { FaceStanding } from '../FaceEnrolment/FaceStanding';

/** The one large button of Home, after whatever the person should know before pressing it. */
export function ClockActions({ home }) {
  const { t } = useTranslation();
  const { today, employee, byFace, mustEnrol, clock, open } = home;
  const { nextKind, openYesterday, blocked, error } = today;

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

  const barred = byFace && blocked;
  return (
    <>
      {error && (
        <Notice
          tone="warning"
          message={error.message}
          action={t('common.retry')}
          onPress={() => today.refetch()}
        />
      )}
      {barred && <Notice tone="error" title={t('home.blocked.title')} message={t('home.blocked.message')} />}
      {byFace && employee.faceStatus !== 'approved' && <FaceStanding employee={employee} />}
      {openYesterday && (
        <Notice tone="warning" icon="moon" message={t('home.openYesterday', { time: openYesterday.in })} />
      )}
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
      {openYesterday && (
        <Button
          variant="outline"
          title={t('home.endYesterday')}
          disabled={barred}
          onPress={() => clock('out')}
        />
      )}
    </>
  );
}
