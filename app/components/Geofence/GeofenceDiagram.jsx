import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/common/useTheme';
import { sketchGeofence } from '../../utils/geofenceSketch';
import { Icon } from '../common';

const GRID = 28;
const OFFICE_PIN = 16;

function gridPath({ width, height }, office) {
  const lines = (origin, length) =>
    Array.from({ length: Math.ceil(length / GRID) }, (_, index) => (origin % GRID) + index * GRID);
  return [
    ...lines(office.x, width).map((x) => `M${x} 0V${height}`),
    ...lines(office.y, height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

function Drawing({ size, location, position, tone }) {
  const { colors, tones } = useTheme();
  const { office, person } = sketchGeofence({ location, position, ...size, margin: 28 });
  const ink = tones[tone].text;
  const at = ({ x, y }) => ({ cx: x, cy: y });

  return (
    <>
      <Svg {...size}>
        <Path d={gridPath(size, office)} stroke={colors.border} />
        <Circle
          {...at(office)}
          r={office.radius}
          fill={colors.accent}
          fillOpacity={0.1}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
        {person && (
          <Line
            x1={office.x}
            y1={office.y}
            x2={person.x}
            y2={person.y}
            stroke={ink}
            strokeWidth={2}
            strokeDasharray="1 6"
            strokeLinecap="round"
          />
        )}
        <Circle {...at(office)} r={OFFICE_PIN} fill={colors.accent} />
      </Svg>
      <Icon
        name="business"
        size={OFFICE_PIN}
        color="onAccent"
        style={{
          position: 'absolute',
          left: office.x - OFFICE_PIN / 2,
          top: office.y - OFFICE_PIN / 2,
          lineHeight: OFFICE_PIN,
        }}
      />
      {person && (
        <Svg {...size} style={{ position: 'absolute' }}>
          <Circle
            {...at(person)}
            r={Math.max(person.radius, 16)}
            fill={ink}
            fillOpacity={0.1}
            stroke={ink}
            strokeOpacity={0.3}
          />
          <Circle {...at(person)} r={8} fill={ink} stroke={colors.card} strokeWidth={3} />
        </Svg>
      )}
    </>
  );
}

/** The circle and the dot, drawn without a map. */
export function GeofenceDiagram(props) {
  const [size, setSize] = useState(null);
  const measure = ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height });
  return (
    <View testID="geofence-diagram" style={{ flex: 1 }} onLayout={measure}>
      {size?.width > 0 && <Drawing size={size} {...props} />}
    </View>
  );
}
