import { create } from 'qrcode';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

/** The blank border that readers need, in modules. */
const BLANK_BORDER = 4;
const SIDE = 232;

function trace(payload) {
  const { size, data } = create(payload).modules;
  const squares = [...data].map((dark, at) => (dark ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : ''));
  return { path: squares.join(''), span: size + 2 * BLANK_BORDER };
}

/** Black on white in both themes, since not every reader takes an inverted code. */
export function QrPicture({ payload, label }) {
  const { path, span } = useMemo(() => trace(payload), [payload]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIDE} height={SIDE} viewBox={`${-BLANK_BORDER} ${-BLANK_BORDER} ${span} ${span}`}>
        <Rect x={-BLANK_BORDER} y={-BLANK_BORDER} width={span} height={span} rx={2} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
