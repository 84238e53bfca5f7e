import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { checkGeofence } from '../../../rules/geofence.js';
import { formatLongDay } from '../../../rules/writtenDate.js';
import { POSITION_SETTINGS } from '../../services/device/systemSettings';
import { formatAccuracy, formatMetres } from '../../utils/measures';
import { StepDots } from '../Camera/StepDots';
import { Button, MediaPhoto, Notice, Panel, Row, Screen, TitleBar } from '../common';

function NoPositionNotice({ status }) {
  const { t } = useTranslation();
  const openSettings = POSITION_SETTINGS[status];
  return (
    <Notice
      tone="warning"
      title={t(`clock.position.${status}.title`)}
      message={t('sites.confirm.noPosition')}
      {...(openSettings && { action: t('common.openSettings'), onPress: openSettings })}
    />
  );
}

/** What the server will say of the position. A site that this phone does not know has no circle to judge by. */
function judgePosition(position, site) {
  if (site.locationActive === false) return { problem: 'location_inactive' };
  return position && site.radiusM ? checkGeofence(position, site) : {};
}

export function ConfirmStep({ clock }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { scan, selfie, takenAt, submitted } = clock;
  const { position, status } = clock.place;
  const unavailable = !position && status !== 'waiting';

  let whereabouts = t(unavailable ? 'attendance.unavailable' : 'clock.why.waiting');
  const { distanceM, problem } = judgePosition(position, scan);
  if (position) {
    const figures = { accuracy: formatAccuracy(position.accuracyM), distance: formatMetres(distanceM) };
    whereabouts = t(distanceM == null ? 'sites.confirm.found' : 'sites.confirm.distance', figures);
  }

  const footer = (
    <>
      <Button
        large
        variant="accent"
        title={t('sites.confirm.submit')}
        busy={submitted}
        onPress={clock.submit}
      />
      <Button variant="plain" title={t('sites.confirm.retake')} disabled={submitted} onPress={clock.retake} />
    </>
  );

  return (
    <>
      <TitleBar
        title={t(`sites.confirm.title.${clock.kind}`)}
        onBack={submitted ? clock.leave : clock.retake}
      />
      <Screen footer={footer}>
        <StepDots count={3} done={2} />
        {unavailable && <NoPositionNotice status={status} />}
        {problem && (
          <Notice
            tone="warning"
            title={t(`sites.confirm.problem.${problem}`)}
            message={t('sites.confirm.reviewed')}
          />
        )}
        {scan.doubt === 'wasInactive' && <Notice tone="warning" message={t('sites.confirm.wasInactive')} />}
        <MediaPhoto
          uri={selfie.uri}
          label={t('sites.confirm.photo')}
          style={{ height: height / 4.5, alignSelf: 'center' }}
        />
        <Panel rows>
          <Row
            icon="business-outline"
            title={scan.name ?? t('sites.unknownSite')}
            subtitle={t(scan.doubt ? 'sites.confirm.checkedLater' : 'sites.confirm.checked')}
          />
          <Row icon="time-outline" title={takenAt.localTime} subtitle={formatLongDay(takenAt.date)} />
          <Row icon="location-outline" title={t('attendance.location')} subtitle={whereabouts} />
        </Panel>
      </Screen>
    </>
  );
}
