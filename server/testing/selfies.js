// Site selfies for tests and benchmarks.
import sharp from 'sharp';

const drawing = (shapes) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640">${shapes}</svg>`))
    .jpeg({ quality: 75 })
    .toBuffer();

const YARD = `<path d="M0 0h480v640H0z" fill="#9cc3e0"/><path d="M0 420h480v220H0z" fill="#7a8a6a"/>
  <path d="M260 220h220v220H260z" fill="#b9835a"/>`;

const WORKER = `<path d="M40 640a200 190 0 0 1 400 0z" fill="#e8772e"/><path d="M200 400h80v75h-80z" fill="#bd8c64"/>
  <ellipse cx="240" cy="270" rx="108" ry="122" fill="#33261c"/><ellipse cx="240" cy="310" rx="96" ry="124" fill="#d9a87c"/>
  <g fill="#f4efe8"><ellipse cx="200" cy="288" rx="19" ry="9"/><ellipse cx="280" cy="288" rx="19" ry="9"/></g>
  <g fill="#2b1d14"><circle cx="200" cy="288" r="9"/><circle cx="280" cy="288" r="9"/></g>
  <g fill="none" stroke-linecap="round"><path d="M176 266q22-12 46-2M258 264q24-10 46 2" stroke="#33261c" stroke-width="8"/>
  <path d="M222 340q18 14 36 0" stroke="#96653f" stroke-width="7"/><path d="M206 378q34 16 68 0" stroke="#a4524a" stroke-width="13"/></g>`;

/** A yard with nobody in it. */
export const EMPTY_YARD = await drawing(YARD);

/** A drawn worker whom the real engine takes for a face, so that a site punch needs no photo of anyone. */
export const DRAWN_SELFIE = await drawing(YARD + WORKER);

/**
 * A photo laid on `scene`, a JPEG, and scaled so that its `face`, `{centre, width}` in the photo's pixels, is
 * `share` of the picture wide. `at` places the face from [0, 0], the top left corner, to [1, 1].
 */
export async function placeInScene(photo, face, { scene, share, at }) {
  const [canvas, original] = await Promise.all([sharp(scene).metadata(), sharp(photo).metadata()]);
  const faceWidth = share * canvas.width;
  const scale = faceWidth / face.width;
  const [across, down] = ['width', 'height'].map((side, axis) => {
    const length = Math.round(original[side] * scale);
    // The whole head stays in the picture.
    const middle = faceWidth * 0.75 + at[axis] * (canvas[side] - faceWidth * 1.5);
    const start = Math.round(middle - face.centre[axis] * scale);
    const from = Math.max(0, start);
    return { length, from, cut: from - start, shown: Math.min(canvas[side], start + length) - from };
  });
  const input = await sharp(photo)
    .resize(across.length, down.length, { fit: 'fill' })
    .extract({ left: across.cut, top: down.cut, width: across.shown, height: down.shown })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return sharp(scene)
    .composite([{ input, left: across.from, top: down.from }])
    .jpeg({ quality: 75 })
    .toBuffer();
}
