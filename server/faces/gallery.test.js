import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CROWD_SAMPLE } from '../../rules/faceScore.js';
import { unit } from '../face-engine/descriptor.js';
import { Gallery } from './gallery.js';

const vector = fc
  .array(fc.integer({ min: 1, max: 100 }), { minLength: 8, maxLength: 8 })
  .map((values) => unit(Float32Array.from(values)));
const descriptor = fc.record({ quick: vector, deep: vector });
const dot = (a, b) => a.reduce((sum, value, index) => sum + value * b[index], 0);

function galleryOf(descriptors) {
  const gallery = new Gallery();
  descriptors.forEach((each, id) => gallery.set(id, each));
  return gallery;
}

test('stopping early finds the same closest colleague as comparing in full', () => {
  const property = fc.property(
    descriptor,
    fc.array(descriptor, { minLength: 2 }),
    fc.integer({ min: 70, max: 99 }),
    (face, staff, percent) => {
      const best = Math.max(
        ...staff.slice(1).map(({ quick, deep }) => 0.8 * dot(face.quick, quick) + 0.2 * dot(face.deep, deep)),
      );
      const floor = percent / 100;
      const closest = galleryOf(staff).closestColleague(0, face, floor);
      assert.ok(Math.abs((closest?.similarity ?? floor) - Math.max(best, floor)) < 1e-5);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('neither the employee nor someone removed is a colleague', () => {
  const [face] = fc.sample(descriptor, { seed: 1, numRuns: 1 });
  const gallery = galleryOf([face, face]);
  assert.equal(gallery.closestColleague(0, face, 0).id, 1);
  gallery.set(1, null);
  assert.equal(gallery.closestColleague(0, face, 0), null);
  assert.deepEqual(gallery.compareWithSample(0, face), []);
});

test('the sample stays bounded, while the search for the closest covers everyone', () => {
  const staff = fc.sample(descriptor, { seed: 1, numRuns: 2 * CROWD_SAMPLE });
  const gallery = galleryOf(staff);
  assert.equal(gallery.compareWithSample(0, staff.at(-1)).length, CROWD_SAMPLE);
  assert.equal(gallery.closestColleague(0, staff.at(-1), 0).id, staff.length - 1);
});
