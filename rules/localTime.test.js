import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endOfDay, instantOf, plusDays, wallClockIn } from './localTime.js';

test('an instant reads as the zone’s own date and time', () => {
  assert.deepEqual(wallClockIn('2027-03-31T23:30:00Z', 'Asia/Jakarta'), {
    date: '2027-04-01',
    time: '06:30',
    utcOffsetMinutes: 420,
  });
  assert.equal(wallClockIn('2027-03-01T01:00:00Z', 'Asia/Kathmandu').time, '06:45');
  assert.equal(wallClockIn('2027-03-01T01:00:00Z', 'America/St_Johns').time, '21:30');
});

test('the day on which summer time starts has 23 hours', () => {
  const length = endOfDay('2027-03-28', 'Europe/London') - instantOf('2027-03-28', '00:00', 'Europe/London');
  assert.equal(length, 23 * 3_600_000);
});

test('dates shift across months and leap days', () => {
  assert.equal(plusDays('2028-03-01', -1), '2028-02-29');
  assert.equal(plusDays('2027-12-31', 1), '2028-01-01');
});
