import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useInk } from '../../hooks/common/useTheme';
import { formatAccuracy, formatMetres } from '../../utils/measures';
import { AppText, Button, Chip, LoadingRows, Notice, Panel, Row, Screen } from '../common';
import { GeofenceMap } from '../Geofence/GeofenceMap';
import { PositionObstacle } from '../Geofence/PositionObstacle';

const TONES = { outside_geofence: 'error', accuracy_too_low: 'warning' };

function Readings({ location, tracking: { position, status }, fence }) {
  const { t } = useTranslation();
  const spinner = <ActivityIndicator color={useInk('muted')} aria-label={t('common.loading')} />;
  const weak = fence?.problem === 'accuracy_too_low';
  const side = fence?.problem ? 'outside' : 'inside';

  if (!position && status !== 'waiting') return null;
  return (
    <Panel rows>
      {location && (
        <Row
          icon="navigate-outline"
          title={t('clock.distance')}
          value={fence && formatMetres(fence.distanceM)}
          right={
            fence
              ? !weak && <Chip dot tone={TONES[fence.problem] ?? 'success'} label={t(`clock.${side}`)} />
              : spinner
          }
        />
      )}
      <Row
        icon="locate-outline"
        title={t('clock.accuracy')}
        value={position && formatAccuracy(position.accuracyM)}
        right={position ? weak && <Chip dot tone="warning" label={t('clock.weak')} /> : spinner}
      />
    </Panel>
  );
}

export function WhereStep({ today, tracking, fence, canContinue, canExplain, onContinue, onExplain }) {
  const { t } = useTranslation();
  const { location } = today;

  if (today.isLoading) {
    return (
      <Screen>
        <LoadingRows />
      </Screen>
    );
  }

  const noOffice = today.error ? 'officeUnknown' : 'noOffice';
  const why = fence?.problem ?? tracking.status;
  const footer = (
    <>
      <Button
        large
        variant="accent"
        title={t('clock.continue')}
        disabled={!canContinue}
        onPress={onContinue}
      />
      <AppText
        variant="detail"
        color={canContinue || why === 'waiting' ? 'muted' : 'warning'}
        center
        aria-live="polite"
        style={{ minHeight: 36 }}
      >
        {t([`clock.why.${why}`, 'clock.why.noPosition'], {
          distance: fence && formatMetres(fence.distanceM),
          name: location?.name,
        })}
      </AppText>
      {canExplain && <Button variant="plain" title={t('clock.note.open')} onPress={onExplain} />}
    </>
  );

  return (
    <Screen footer={footer}>
      {location ? (
        <Panel rows style={{ flexGrow: 1, maxHeight: 520 }}>
          <Row
            icon="business-outline"
            tone="accent"
            title={location.name}
            subtitle={t('clock.radius', { radius: formatMetres(location.radiusM) })}
          />
          <GeofenceMap
            last
            location={location}
            position={tracking.position}
            tone={TONES[fence?.problem] ?? 'success'}
            style={{ flexGrow: 1, minHeight: 140 }}
          />
        </Panel>
      ) : (
        <Notice
          tone="warning"
          title={t(`clock.${noOffice}.title`)}
          message={t(`clock.${noOffice}.message`)}
        />
      )}
      <PositionObstacle {...tracking} />
      <Readings location={location} tracking={tracking} fence={fence} />
    </Screen>
  );
}
