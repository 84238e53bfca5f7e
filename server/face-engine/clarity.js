const STEP = 2;
const FINE_PIXELS = 3;
const COARSE_PIXELS = 9;

/** Walks the middle half of a picture's green channel, which carries most of its brightness. */
function forMiddle({ width, height }, visit) {
  for (let y = height >> 2; y < height * 0.75; y += STEP) {
    for (let x = width >> 2; x < width * 0.75; x += STEP) visit((y * width + x) * 3 + 1);
  }
}

/** The level, from 0 to 255, of the brightest tenth. Unlike the mean, it stays high for dark skin in good light. */
export function measureBrightness(picture) {
  const counts = new Uint32Array(256);
  let total = 0;
  forMiddle(picture, (at) => {
    counts[picture.pixels[at]]++;
    total++;
  });
  let level = 255;
  for (let brighter = counts[level]; brighter < total / 10; brighter += counts[level]) level--;
  return level;
}

/** How much of a portrait's contrast lies in fine detail. Exposure cancels out, and blur lowers it. */
export function measureSharpness(portrait) {
  const { pixels, width } = portrait;
  const bend = (at, reach) => (pixels[at - reach] - 2 * pixels[at] + pixels[at + reach]) ** 2;
  const bendAround = (at, reach) => bend(at, reach * 3) + bend(at, reach * 3 * width);
  let fine = 0;
  let coarse = 1;
  forMiddle(portrait, (at) => {
    fine += bendAround(at, FINE_PIXELS);
    coarse += bendAround(at, COARSE_PIXELS);
  });
  return Math.sqrt(fine / coarse);
}
