import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cropSquare } from './crop.js';
import { distance, fitPlacement, place, placeSquare } from './geometry.js';

// Red counts the columns and green the rows, in tens.
const SIDE = 8;
const pixels = Uint8Array.from(
  { length: SIDE * SIDE * 3 },
  (_, at) => [10 * (Math.floor(at / 3) % SIDE), 10 * Math.floor(at / 3 / SIDE), 255][at % 3],
);
const crop = (square) => [...cropSquare({ pixels, width: SIDE, height: SIDE }, placeSquare(square, 2), 2)];

test('an upright crop at full size copies the pixels', () => {
  assert.deepEqual(
    crop({ centre: [3, 5], side: 2, angle: 0 }),
    [20, 40, 255, 30, 40, 255, 20, 50, 255, 30, 50, 255],
  );
});

test('a smaller crop blends neighbours, and a turned one turns', () => {
  assert.deepEqual(crop({ centre: [4, 4], side: 4, angle: 0 }).slice(0, 3), [25, 25, 255]);
  assert.deepEqual(
    crop({ centre: [3, 5], side: 2, angle: Math.PI / 2 }).slice(0, 6),
    [30, 40, 255, 30, 50, 255],
  );
});

test('what lies outside the picture is black', () => {
  assert.deepEqual(crop({ centre: [0, 3], side: 2, angle: 0 }).slice(0, 6), [0, 0, 0, 0, 20, 255]);
});

test('fitting finds the placement that produced the points', () => {
  const placement = placeSquare({ centre: [200, 300], side: 250, angle: 0.3 }, 150);
  const points = [
    [40, 50],
    [110, 50],
    [75, 90],
  ];
  const fitted = fitPlacement(
    points,
    points.map((point) => place(placement, ...point)),
  );
  assert.ok(distance(place(fitted, 0, 150), place(placement, 0, 150)) < 1e-9);
});
