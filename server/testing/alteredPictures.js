// Pictures that tests and benchmarks derive from a face photo. Each function takes and gives JPEG bytes.
import { createHash } from 'node:crypto';
import sharp from 'sharp';

const BACKGROUND = 110;

const toJpeg = (image, quality = 85) => image.jpeg({ quality }).toBuffer();
const toPixels = (image) => image.raw().toBuffer({ resolveWithObject: true });
const fromPixels = (pixels, { width, height }) => sharp(pixels, { raw: { width, height, channels: 3 } });

export const dim = (jpeg, factor) => toJpeg(sharp(jpeg).linear(factor, 0));
export const blur = (jpeg, sigma) => toJpeg(sharp(jpeg).blur(sigma));
export const compress = (jpeg, quality) => toJpeg(sharp(jpeg), quality);

/** Gaussian noise, drawn from the picture's own hash so that every run sees the same. */
export async function addNoise(jpeg, sigma) {
  const { data, info } = await toPixels(sharp(jpeg));
  const random = createHash('shake128', { outputLength: data.length * 4 })
    .update(jpeg)
    .digest();
  const uniform = (index) => (random.readUInt16LE(index * 2) + 1) / 65537;
  const gaussian = (index) =>
    Math.sqrt(-2 * Math.log(uniform(2 * index))) * Math.cos(2 * Math.PI * uniform(2 * index + 1));
  return toJpeg(
    fromPixels(
      new Uint8ClampedArray(data).map((value, index) => value + sigma * gaussian(index)),
      info,
    ),
  );
}

/** Turns the picture about its centre, as when the phone is held askew. */
export async function tilt(jpeg, degrees) {
  const { width, height } = await sharp(jpeg).metadata();
  const { data, info } = await toPixels(sharp(jpeg).rotate(degrees, { background: 'grey' }));
  return toJpeg(
    fromPixels(data, info).extract({
      left: (info.width - width) >> 1,
      top: (info.height - height) >> 1,
      width,
      height,
    }),
  );
}

/** Lays photos on a grey canvas. Each of `parts` is `{ jpeg, width, left, top }`. */
export async function compose(width, height, parts) {
  const layers = parts.map(async ({ jpeg, left, top, ...size }) => ({
    input: await sharp(jpeg).resize(size).toBuffer(),
    left,
    top,
  }));
  const canvas = sharp({ create: { width, height, channels: 3, background: 'grey' } });
  return toJpeg(canvas.composite(await Promise.all(layers)));
}

/** For each column of the camera's view, the nearest column of the print that it sees and how far away that is. */
function traceColumns(width, { degrees, distance, bend }) {
  const angle = (degrees * Math.PI) / 180;
  const columns = [];
  for (let source = 0; source < width - 1; source += 0.1) {
    const along = source / width - 0.5;
    const [across, back] = bend
      ? [Math.sin(along * bend) / bend, (1 - Math.cos(along * bend)) / bend]
      : [along, 0];
    const depth = 1 + (across * Math.sin(angle) + back * Math.cos(angle)) / distance;
    const column = Math.round(width * (0.5 + (across * Math.cos(angle) - back * Math.sin(angle)) / depth));
    const hidden = columns[column]?.depth < depth - 0.01;
    if (column >= 0 && column < width && !hidden) columns[column] = { source, depth };
  }
  return columns;
}

/**
 * The photo as a print held up to the camera: `distance` print-widths away, turned by `degrees` about its
 * upright axis, and curved through `bend` radians to imitate a head.
 */
export async function holdUpPrint(jpeg, pose) {
  const { data, info } = await toPixels(sharp(jpeg));
  const { width, height } = info;
  const view = new Uint8ClampedArray(data.length).fill(BACKGROUND);
  const mix = (from, to, position) => from + (to - from) * (position - Math.floor(position));
  traceColumns(width, pose).forEach(({ source, depth }, column) => {
    const alongRow = (at) => mix(data[at], data[at + 3], source);
    for (let row = 0; row < height; row++) {
      const sourceRow = height / 2 + (row - height / 2) * depth;
      if (sourceRow < 0 || sourceRow >= height - 1) continue;
      const at = (Math.floor(sourceRow) * width + Math.floor(source)) * 3;
      for (let colour = 0; colour < 3; colour++) {
        view[(row * width + column) * 3 + colour] = mix(
          alongRow(at + colour),
          alongRow(at + colour + width * 3),
          sourceRow,
        );
      }
    }
  });
  return toJpeg(fromPixels(view, info));
}

/** Ways to make old pictures look new to a check of their bytes. */
export const DISGUISES = {
  'saved again': (jpeg) => compress(jpeg, 60),
  'shrunk to 400 pixels': (jpeg) => toJpeg(sharp(jpeg).resize(400, 400, { fit: 'inside' }), 70),
  async 'cropped by a tenth'(jpeg) {
    const { width, height } = await sharp(jpeg).metadata();
    const [left, top] = [width * 0.07, height * 0.03].map(Math.round);
    const size = { width: Math.round(width * 0.9), height: Math.round(height * 0.9) };
    return toJpeg(sharp(jpeg).extract({ left, top, ...size }));
  },
  tinted: (jpeg) => toJpeg(sharp(jpeg).linear([1.1, 1, 0.88], [4, 4, 4])),
  mirrored: (jpeg) => toJpeg(sharp(jpeg).flop()),
  'rotated 4°': (jpeg) => tilt(jpeg, 4),
};

/** The photo shot again from a screen: a little askew and soft, with lifted blacks, a cold cast and noise. */
export async function showOnScreen(jpeg) {
  const glowing = await toJpeg(sharp(jpeg).blur(0.8).linear([0.82, 0.85, 0.92], [22, 22, 26]));
  return addNoise(await holdUpPrint(glowing, { degrees: 6, distance: 3, bend: 0 }), 4);
}
