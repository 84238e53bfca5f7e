import { scaleOf } from './geometry.js';

/** Cuts a placed square out of a picture, as three planes (red, green, blue) of values from 0 to 255. */
export function cropPlanes({ pixels, width, height }, placement, size, maxSamples = 3) {
  const { cos, sin } = placement;
  const area = size * size;
  const planes = new Float32Array(3 * area);
  const samples = Math.max(1, Math.min(maxSamples, Math.round(scaleOf(placement) - 0.25)));
  const share = 1 / samples ** 2;
  const row = width * 3;
  for (let v = 0; v < size * samples; v++) {
    for (let u = 0; u < size * samples; u++) {
      const x = placement.x + (cos * (u + 0.5) - sin * (v + 0.5)) / samples - 0.5;
      const y = placement.y + (sin * (u + 0.5) + cos * (v + 0.5)) / samples - 0.5;
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
      const [right, down] = [x - (x | 0), y - (y | 0)];
      const target = ((v / samples) | 0) * size + ((u / samples) | 0);
      for (let channel = 0, at = (y | 0) * row + (x | 0) * 3; channel < 3; channel++, at++) {
        const top = pixels[at] + (pixels[at + 3] - pixels[at]) * right;
        const bottom = pixels[at + row] + (pixels[at + row + 3] - pixels[at + row]) * right;
        planes[channel * area + target] += (top + (bottom - top) * down) * share;
      }
    }
  }
  return planes;
}
