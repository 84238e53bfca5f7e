import Svg, { Path, Rect } from 'react-native-svg';
import { MARK } from '../../constants/mark';

export function AppMark({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={28} fill={MARK.ground} />
      {[MARK.ring, MARK.hands].map(({ d, stroke, width }) => (
        <Path
          key={d}
          d={d}
          stroke={stroke}
          strokeWidth={width}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
