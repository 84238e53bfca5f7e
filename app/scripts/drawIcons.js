// Redraws the PNGs in assets/ from the mark: node scripts/drawIcons.js
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { MARK } from '../constants/mark.js';

const strokes = [MARK.ring, MARK.hands]
  .map(({ d, stroke, width }) => `<path d="${d}" stroke="${stroke}" stroke-width="${width}"/>`)
  .join('');
const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${MARK.ground}"/>`;

const PICTURES = [
  { name: 'icon', size: 1024, body: ground(0) + strokes },
  // Android cuts its own shape out of this layer, and keeps only the middle two thirds.
  { name: 'icon-foreground', size: 512, body: `<g transform="translate(15 15) scale(.7)">${strokes}</g>` },
  { name: 'splash', size: 384, body: ground(28) + strokes },
];

for (const { name, size, body } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100"
    fill="none" stroke-linecap="round" stroke-linejoin="round">${body}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
