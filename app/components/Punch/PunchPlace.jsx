import { useTranslation } from 'react-i18next';
import { formatAccuracy, formatCoordinates, formatMetres } from '../../utils/measures';
import { Chip, Panel, Row } from '../common';
import { GeofenceMap } from '../Geofence/GeofenceMap';

export function PunchPlace({ record }) {
  const { t } = useTranslation();
  if (record.enteredByHr) return null;
  const { lat, lng, accuracyM, distanceM, location } = record;
  const position = lat == null ? null : { lat, lng, accuracyM };
  const outside = record.reasons.includes('outside_geofence');

  return (
    <Panel
      rows
      icon="location-outline"
      title={t('attendance.location')}
      subtitle={[record.siteName, record.locationName].filter(Boolean).join(' · ')}
    >
      {location && position && (
        <GeofenceMap location={location} position={position} tone={outside ? 'error' : 'success'} />
      )}
      {distanceM != null && (
        <Row
          title={t('clock.distance')}
          value={formatMetres(distanceM)}
          right={outside && <Chip tone="error" label={t('clock.outside')} />}
        />
      )}
      {position && <Row title={t('clock.accuracy')} value={formatAccuracy(accuracyM)} />}
      <Row
        title={t('attendance.position')}
        value={position ? formatCoordinates(lat, lng) : t('attendance.unavailable')}
        right={record.mocked && <Chip tone="error" label={t('attendance.mocked')} />}
      />
    </Panel>
  );
}
