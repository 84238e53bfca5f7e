// A descriptor is `{ quick, deep }`, two unit vectors: dlib's, and FaceRes's, which costs twice as much
// and may be absent. FaceRes errs on different faces from dlib, so together they tell look-alikes apart.
export const QUICK_LENGTH = 128;
export const DEEP_LENGTH = 1024;
const DEEP_SHARE = 0.2;

function dot(a, b) {
  let even = 0;
  let odd = 0;
  for (let index = 0; index < a.length; index += 2) {
    even += a[index] * b[index];
    odd += a[index + 1] * b[index + 1];
  }
  return even + odd;
}

export function unit(vector) {
  const length = Math.sqrt(dot(vector, vector)) || 1;
  return vector.map((value) => value / length);
}

/**
 * 1 for identical faces and about 0.8 for strangers, by the quick parts alone when either lacks a deep one.
 * A pair that cannot reach `floor` is not finished, and gives 0.
 */
export function similarity(a, b, floor = 0) {
  const quick = dot(a.quick, b.quick);
  if (!a.deep || !b.deep) return quick;
  const share = quick * (1 - DEEP_SHARE);
  return share + DEEP_SHARE < floor ? 0 : share + dot(a.deep, b.deep) * DEEP_SHARE;
}

/** One descriptor for several full descriptors of the same face. */
export function blend(descriptors) {
  const average = (part) =>
    unit(
      descriptors[0][part].map((_, index) => descriptors.reduce((sum, each) => sum + each[part][index], 0)),
    );
  return { quick: average('quick'), deep: average('deep') };
}
