import { Fragment } from 'react';
import Svg, { ClipPath, Defs, Path, Rect } from 'react-native-svg';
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

/** Which part of the band each light fills, in shares of its width. The preview is a mirror. */
const LIGHTS = {
  left: { from: 0, share: 0.5, fill: ON_DARK.text },
  right: { from: 0.5, share: 0.5, fill: ON_DARK.text },
  front: { from: 0, share: 1, fill: ON_DARK.success },
};

/**
 * Dims a preview of `size` except for the guide, which is fitted into the band `room` (`{y, height}`).
 * `light` (left, right or front) brightens that band round the guide: someone looking away cannot read, and
 * iOS plays no haptics beside a camera, but a large change of brightness is seen from the corner of the eye.
 */
export function CameraMask({ guide, size, room, color = ON_DARK.text, light }) {
  const { width, height } = size;
  const { hole, line } = GUIDES[guide](width / 2, room.y + room.height / 2, { width, height: room.height });
  const surround = `M0 0H${width}V${height}H0Z${hole}`;
  const lit = LIGHTS[light];
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={surround} fillRule="evenodd" fill={ON_DARK.mask} />
      {lit && (
        <Fragment key={light}>
          <Defs>
            <ClipPath id={`lit-${light}`}>
              <Rect x={lit.from * width} y={room.y} width={lit.share * width} height={room.height} />
            </ClipPath>
          </Defs>
          <Path
            testID={`light-${light}`}
            d={surround}
            fillRule="evenodd"
            fill={lit.fill}
            clipPath={`url(#lit-${light})`}
          />
        </Fragment>
      )}
      <Path d={line} fill="none" stroke={color} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
