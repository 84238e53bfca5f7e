import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { useQueueState } from '../../hooks/attendance/useQueueState';
import { useTheme } from '../../hooks/common/useTheme';
import { platformMap } from '../../services/device/map';
import { regionAround } from '../../utils/geofenceSketch';
import { GeofenceDiagram } from './GeofenceDiagram';

function StreetMap({ location, position, tone }) {
  const { MapView, Circle, Marker } = platformMap;
  const { colors, tones, dark } = useTheme();
  const { latitude, longitude, radiusM } = location;
  return (
    <MapView
      style={styles.map}
      region={regionAround(location, position)}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      toolbarEnabled={false}
    >
      <Circle
        center={{ latitude, longitude }}
        radius={radiusM}
        strokeWidth={2}
        strokeColor={colors.accent}
        fillColor={`${colors.accent}22`}
      />
      {position && (
        <Marker
          key={tone}
          coordinate={{ latitude: position.lat, longitude: position.lng }}
          pinColor={tones[tone].text}
        />
      )}
    </MapView>
  );
}

/**
 * A location's circle and a position, view only: on the platform's map where it can load, else drawn.
 * It runs edge to edge in a Panel of rows; `last` rounds it to the card's foot.
 */
export function GeofenceMap({ location, position, tone = 'info', last, style }) {
  const { t } = useTranslation();
  const { reachable } = useQueueState();
  const Picture = platformMap && reachable !== false ? StreetMap : GeofenceDiagram;
  return (
    <View
      accessible
      role="img"
      aria-label={t('clock.mapOf', { name: location.name })}
      style={[styles.frame, last && styles.last, style]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Picture location={location} position={position} tone={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 200, overflow: 'hidden', pointerEvents: 'none' },
  last: { borderBottomLeftRadius: CORNER.card - 1, borderBottomRightRadius: CORNER.card - 1 },
  map: { flex: 1 },
});
