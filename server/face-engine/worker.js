import sharp from 'sharp';
import { measureBrightness, measureSharpness } from './clarity.js';
import { describeDeeply, describeQuickly, portraitOf } from './describe.js';
import { detectFaces } from './detector.js';
import { findLandmarks } from './landmarks.js';
import { decodePicture } from './picture.js';
import { measurePose } from './pose.js';
import { measureShading } from './shading.js';

export { surveySelfie } from './selfie.js';

// Pictures are small and each is seen once, so sharp's own threads and cache only cost.
sharp.concurrency(1);
sharp.cache(false);

const SURE_FACE = 0.7;

export async function glance({ bytes, canvas }) {
  const picture = await decodePicture(bytes);
  const squares = picture ? await detectFaces(picture) : [];
  const isKept = Boolean(picture && canvas);
  if (isKept) canvas.set(picture.pixels);
  const size = isKept ? { width: picture.width, height: picture.height } : null;
  return { yaw: squares[0]?.roughYaw ?? null, squares, size };
}

const onCanvas = ({ pixels, width, height }) => ({
  pixels: Buffer.from(pixels.buffer, 0, width * height * 3),
  width,
  height,
});

export async function measure({ bytes, decoded, squares, deep, poseOnly }) {
  const picture = decoded ? onCanvas(decoded) : await decodePicture(bytes);
  if (!picture) return { found: false, brightness: null };
  const [square, ...others] = squares ?? (await detectFaces(picture));
  const points = square && (await findLandmarks(picture, square));
  if (!points) return { found: false, brightness: measureBrightness(picture) };
  if (poseOnly) return { found: true, ...measurePose(points) };

  const portrait = portraitOf(picture, points);
  const second = others.find(({ confidence }) => confidence >= SURE_FACE);
  return {
    found: true,
    brightness: measureBrightness(portrait),
    sharpness: measureSharpness(portrait),
    shading: measureShading(portrait),
    mirroredShading: measureShading(portrait, { mirrored: true }),
    pixelsAcross: square.side,
    shareOfPicture: square.side / Math.max(picture.width, picture.height),
    secondFace: second ? second.prominence / square.prominence : 0,
    ...measurePose(points),
    points,
    descriptor: {
      quick: await describeQuickly(portrait),
      deep: deep ? await describeDeeply(picture, points) : null,
    },
  };
}

export async function deepen({ bytes, points }) {
  return describeDeeply(await decodePicture(bytes), points);
}
