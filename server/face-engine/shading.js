import { unit } from './descriptor.js';

const CELLS = 10;
export const SHADING_LENGTH = (CELLS - 1) ** 2;

// An aligned face sits a pixel left of the middle, so its mirror image is moved back by two.
const MIRROR_SHIFT = 2;

/**
 * How light and dark fall across a portrait, coarsely, as a unit vector. Exposure and tint cancel out, and
 * another pose, expression or light changes it: it tells one picture from another, not one person.
 */
export function measureShading({ pixels, width }, { mirrored = false } = {}) {
  const columnOf = (x) => (mirrored ? Math.max(0, width - 1 - MIRROR_SHIFT - x) : x);
  const cellOf = (position) => Math.floor((position * CELLS) / width);
  const cells = new Float32Array(CELLS * CELLS);
  for (let y = 0; y < width; y++) {
    for (let x = 0; x < width; x++)
      cells[cellOf(y) * CELLS + cellOf(x)] += pixels[(y * width + columnOf(x)) * 3 + 1];
  }
  return unit(
    Float32Array.from({ length: SHADING_LENGTH }, (_, index) => {
      const at = Math.floor(index / (CELLS - 1)) * CELLS + (index % (CELLS - 1));
      return 2 * cells[at] - cells[at + 1] - cells[at + CELLS];
    }),
  );
}
