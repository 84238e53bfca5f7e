// A tensor here is { shape, data }, with the data in row-major order.

function halfToFloat(bits) {
  const exponent = (bits >> 10) & 31;
  const fraction = (bits & 1023) / 1024;
  const size = exponent ? 2 ** (exponent - 15) * (1 + fraction) : 2 ** -14 * fraction;
  return bits >> 15 ? -size : size;
}

const HALF_FLOATS = Float32Array.from({ length: 2 ** 16 }, (_, bits) => halfToFloat(bits));

/** Reads little-endian numbers, from a copy because packed weights are not aligned. */
export function readNumbers(bytes, type) {
  const { buffer } = new Uint8Array(bytes);
  if (type === 'int32') return new Int32Array(buffer);
  if (type === 'float32') return new Float32Array(buffer);
  if (type === 'uint8') return new Float32Array(bytes);
  return new Float32Array(new Uint16Array(buffer)).map((bits) => HALF_FLOATS[bits]);
}

/** Reorders the four axes of a filter: axis `i` of the result is axis `order[i]` of the source. */
export function transpose({ shape, data }, order) {
  const strides = [shape[1] * shape[2] * shape[3], shape[2] * shape[3], shape[3], 1];
  const [sizeA, sizeB, sizeC, sizeD] = order.map((axis) => shape[axis]);
  const [stepA, stepB, stepC, stepD] = order.map((axis) => strides[axis]);
  const result = new Float32Array(data.length);
  let next = 0;
  for (let a = 0; a < sizeA; a++)
    for (let b = 0; b < sizeB; b++)
      for (let c = 0; c < sizeC; c++)
        for (let d = 0; d < sizeD; d++) result[next++] = data[a * stepA + b * stepB + c * stepC + d * stepD];
  return { shape: [sizeA, sizeB, sizeC, sizeD], data: result };
}

/** Multiplies each output channel of a filter by its own factor, which folds a scaling layer into it. */
export function scaleOutputs({ shape, data }, factors) {
  const perOutput = data.length / shape[0];
  return { shape, data: data.map((weight, index) => weight * factors[Math.floor(index / perOutput)]) };
}
