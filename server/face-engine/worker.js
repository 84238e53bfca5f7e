import sharp from 'sharp';
import { describeFace } from './describe.js';
import { detectFaces } from './detector.js';
import { findLandmarks } from './landmarks.js';
import { decodePicture } from './picture.js';
import { measurePose } from './pose.js';

sharp.concurrency(1);
sharp.cache(false);

export default async function measureFace(bytes) {
  const picture = await decodePicture(bytes);
  const [square] = picture ? await detectFaces(picture) : [];
  const points = square && (await findLandmarks(picture, square));
  return points ? { ...measurePose(points), descriptor: await describeFace(picture, points) } : null;
}
