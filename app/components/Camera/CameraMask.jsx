import Svg, { Path } from 'react-native-svg';
import { StyleSheet } from 'react-native';
import { ON_DARK } from '../../constants/theme';

const CORNER_RADIUS = 20;
const CORNER_ARM = 24;

/** Each guide, centred on (x, y) and as large as `room` allows: the hole in the mask and the line round it. */
const GUIDES = {
  oval(x, y, room) {
    const ry = Math.min(room.height / 2, room.width * 0.44, 200);
    const rx = ry * 0.76;
    const hole = `M${x} ${y - ry}a${rx} ${ry} 0 0 1 0 ${2 * ry}a${rx} ${ry} 0 0 1 0 ${-2 * ry}Z`;
    return { hole, line: hole };
  },
  square(x, y, room) {
    const half = Math.min(room.height / 2, room.width * 0.36, 160);
    const r = CORNER_RADIUS;
    const [left, right, top, bottom] = [x - half, x + half, y - half, y + half];
    const arc = (dx, dy) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
    return {
      hole: `M${left} ${top + r}${arc(1, -1)}H${right - r}${arc(1, 1)}V${bottom - r}${arc(-1, 1)}H${left + r}${arc(-1, -1)}Z`,
      line: [
        `M${left} ${top + r + CORNER_ARM}v${-CORNER_ARM}${arc(1, -1)}h${CORNER_ARM}`,
        `M${right - r - CORNER_ARM} ${top}h${CORNER_ARM}${arc(1, 1)}v${CORNER_ARM}`,
        `M${right} ${bottom - r - CORNER_ARM}v${CORNER_ARM}${arc(-1, 1)}h${-CORNER_ARM}`,
        `M${left + r + CORNER_ARM} ${bottom}h${-CORNER_ARM}${arc(-1, -1)}v${-CORNER_ARM}`,
      ].join(''),
    };
  },
};

/** Dims a preview of `size` except for the guide, which is fitted into the band `room` (`{y, height}`). */
export function CameraMask({ guide, size, room, color = ON_DARK.text }) {
  const { width, height } = size;
  const { hole, line } = GUIDES[guide](width / 2, room.y + room.height / 2, { width, height: room.height });
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={`M0 0H${width}V${height}H0Z${hole}`} fillRule="evenodd" fill={ON_DARK.mask} />
      <Path d={line} fill="none" stroke={color} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
