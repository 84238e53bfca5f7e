// A descriptor is `{ quick, deep }`, two unit vectors: dlib's, and FaceRes's, which costs twice as much
// and may be absent. FaceRes errs on different faces from dlib, so together they tell look-alikes apart.
export const QUICK_LENGTH = 128;
export const DEEP_LENGTH = 1024;
const DEEP_SHARE = 0.2;
const QUICK_SHARE = 1 - DEEP_SHARE;

export function unit(vector) {
  const length = Math.sqrt(vector.reduce((sum, value) => sum + value * value, 0)) || 1;
  return vector.map((value) => value / length);
}

/** The cosine of two unit vectors. It is worked out from their distance, which lets it stop once under `floor`. */
function cosine(a, b, floor) {
  const limit = 2 * (1 - floor);
  let squaredDistance = 0;
  for (let index = 0; index < a.length && squaredDistance <= limit; index += 2) {
    const even = a[index] - b[index];
    const odd = a[index + 1] - b[index + 1];
    squaredDistance += even * even + odd * odd;
  }
  return 1 - squaredDistance / 2;
}

/**
 * 1 for identical faces and about 0.8 for strangers, by the quick parts alone when either lacks a deep one.
 * A result under `floor` is exact only in being under it, and comes much sooner.
 */
export function similarity(a, b, floor = -1) {
  if (!a.deep || !b.deep) return cosine(a.quick, b.quick, floor);
  const quick = QUICK_SHARE * cosine(a.quick, b.quick, (floor - DEEP_SHARE) / QUICK_SHARE);
  return quick + DEEP_SHARE * cosine(a.deep, b.deep, (floor - quick) / DEEP_SHARE);
}

/** One descriptor for several full descriptors of the same face. */
export function blend(descriptors) {
  const average = (part) =>
    unit(
      descriptors[0][part].map((_, index) => descriptors.reduce((sum, each) => sum + each[part][index], 0)),
    );
  return { quick: average('quick'), deep: average('deep') };
}
