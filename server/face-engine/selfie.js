// A site selfie shows the surroundings too, so its face may be small and anywhere. Nobody is recognised.
import { measureBrightness } from './clarity.js';
import { cropSquare } from './crop.js';
import { portraitOf } from './describe.js';
import { detectWithin } from './detector.js';
import { placeSquare } from './geometry.js';
import { findLandmarks } from './landmarks.js';
import { decodePicture } from './picture.js';

// The detector sees a face of about a fifth of its square, and the squares overlap so that one holds it whole.
const TILE = { ofShortSide: 0.45, ofLongSide: 0.25, step: 0.65 };
const BLOCKS_ACROSS = 16;
const FIRST_LOOK = { longSide: 160, leastConfidence: 0.85, cropSide: 32 };

/** The whole picture, then tiles that cover it, nearest the middle first, as `[side, centre]`. */
function squaresOver({ width, height }) {
  const longSide = Math.max(width, height);
  const side = Math.max(Math.min(width, height) * TILE.ofShortSide, longSide * TILE.ofLongSide);
  function centresAlong(length) {
    const steps = Math.ceil((length - side) / (side * TILE.step));
    if (steps < 1) return [length / 2];
    return Array.from({ length: steps + 1 }, (_, step) => side / 2 + ((length - side) * step) / steps);
  }
  const offCentre = ([x, y]) => Math.hypot(x - width / 2, y - height / 2);
  const centres = centresAlong(height)
    .flatMap((y) => centresAlong(width).map((x) => [x, y]))
    .sort((a, b) => offCentre(a) - offCentre(b));
  return [[longSide, [width / 2, height / 2]], ...centres.map((centre) => [side, centre])];
}

/** Most selfies show a plain, near face, which a thumbnail settles at a third of the cost. Gives its crop, or null. */
async function findPlainFace(bytes) {
  const { longSide, leastConfidence, cropSide } = FIRST_LOOK;
  const thumbnail = await decodePicture(bytes, longSide);
  const [face] = thumbnail ? await detectWithin(thumbnail, Math.max(thumbnail.width, thumbnail.height)) : [];
  if (!(face?.confidence >= leastConfidence)) return null;
  return {
    pixels: cropSquare(thumbnail, placeSquare(face, cropSide), cropSide),
    width: cropSide,
    height: cropSide,
  };
}

/** The points of the first face that both the detector and the mesh see, or null. */
async function findAnyFace(picture) {
  for (const [side, centre] of squaresOver(picture)) {
    const [likeliest] = await detectWithin(picture, side, centre);
    const points = likeliest && (await findLandmarks(picture, likeliest));
    if (points) return points;
  }
  return null;
}

/** The green levels of the picture's blocks, darkest first. Averaging takes a sensor's noise out. */
function blockLevels({ pixels, width, height }) {
  const blocks = new Map();
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x += 2) {
      const at =
        Math.floor((y * BLOCKS_ACROSS) / height) * BLOCKS_ACROSS + Math.floor((x * BLOCKS_ACROSS) / width);
      const block = blocks.get(at) ?? blocks.set(at, { sum: 0, count: 0 }).get(at);
      block.sum += pixels[(y * width + x) * 3 + 1];
      block.count += 1;
    }
  }
  return [...blocks.values()].map(({ sum, count }) => sum / count).sort((a, b) => a - b);
}

/**
 * `{found, brightness, contrast}`, in levels from 0 to 255, for any bytes. The brightness is the face's, so a lit
 * face at night is not dark. With no face it is the scene's, and `contrast` is given.
 */
export async function surveySelfie({ bytes }) {
  const plainFace = await findPlainFace(bytes);
  if (plainFace) return { found: true, brightness: measureBrightness(plainFace) };

  const picture = await decodePicture(bytes);
  if (!picture) return { found: false, brightness: null, contrast: 0 };
  const points = await findAnyFace(picture);
  if (points) return { found: true, brightness: measureBrightness(portraitOf(picture, points)) };

  const levels = blockLevels(picture);
  return {
    found: false,
    brightness: levels[Math.floor(levels.length * 0.9)],
    contrast: levels.at(-1) - levels[0],
  };
}
