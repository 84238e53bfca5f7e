// Positions are held in fixed point, as integer arithmetic makes this loop several times faster.
const FRACTION_BITS = 16;
const toFixedPoint = (value) => Math.round(value * 2 ** FRACTION_BITS) | 0;

/** Cuts a placed square out of a picture, as RGB bytes. Whatever lies outside the picture is black. */
export function cropSquare({ pixels, width, height }, { cos, sin, x, y }, size) {
  const crop = new Uint8Array(size * size * 3);
  const row = width * 3;
  const stepX = toFixedPoint(cos);
  const stepY = toFixedPoint(sin);
  for (let v = 0, target = 0; v < size; v++) {
    // The halves go from pixels' corners to their centres.
    let sourceX = toFixedPoint(x + cos * 0.5 - sin * (v + 0.5) - 0.5);
    let sourceY = toFixedPoint(y + sin * 0.5 + cos * (v + 0.5) - 0.5);
    for (let u = 0; u < size; u++, target += 3, sourceX += stepX, sourceY += stepY) {
      const column = sourceX >> FRACTION_BITS;
      const line = sourceY >> FRACTION_BITS;
      if (column < 0 || line < 0 || column >= width - 1 || line >= height - 1) continue;
      const right = (sourceX >> 8) & 255;
      const down = (sourceY >> 8) & 255;
      const at = line * row + column * 3;
      crop[target] = interpolate(pixels, at, row, right, down);
      crop[target + 1] = interpolate(pixels, at + 1, row, right, down);
      crop[target + 2] = interpolate(pixels, at + 2, row, right, down);
    }
  }
  return crop;
}

/** One colour between four neighbouring pixels. `right` and `down` are in 256ths of a pixel. */
function interpolate(pixels, at, row, right, down) {
  const top = pixels[at] * (256 - right) + pixels[at + 3] * right;
  const bottom = pixels[at + row] * (256 - right) + pixels[at + row + 3] * right;
  return (top * (256 - down) + bottom * down + 32768) >> 16;
}
