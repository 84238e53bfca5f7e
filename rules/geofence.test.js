import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkGeofence } from './geofence.js';

const OFFICE = { latitude: -6.2, longitude: 106.8, radiusM: 100 };
const problemAt = (lat, accuracyM, lng = 106.8) => checkGeofence({ lat, lng, accuracyM }, OFFICE).problem;

test('accuracy widens the circle by at most 50 m', () => {
  assert.equal(problemAt(-6.2013, 80), null);
  assert.equal(problemAt(-6.2014, 80), 'outside_geofence');
  assert.equal(problemAt(-6.201, 12), null);
  assert.equal(problemAt(-6.201, 11), 'outside_geofence');
});

test('accuracy of 100 m passes; worse or unknown does not, even at the centre', () => {
  assert.equal(problemAt(-6.2, 100), null);
  for (const accuracyM of [101, null, undefined, 0, -1])
    assert.equal(problemAt(-6.2, accuracyM), 'accuracy_too_low');
});

test('no position, and 0,0, are unavailable; the equator is a place', () => {
  assert.equal(problemAt(null, 10, null), 'location_unavailable');
  assert.equal(problemAt(0, 10, 0), 'location_unavailable');
  assert.equal(problemAt(0, 10), 'outside_geofence');
});

test('the distance is in whole metres', () => {
  assert.equal(checkGeofence({ lat: -6.2036, lng: 106.8, accuracyM: 5 }, OFFICE).distanceM, 401);
});
