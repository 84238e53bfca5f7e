import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { isLive, rebuildCaptureTime } from './trustedTime.js';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const TRUTH = Date.parse('2027-03-01T01:40:00Z');
const UPTIME = 200 * HOUR;

const iso = (offset) => new Date(TRUTH + offset).toISOString();
/** A reading taken `offset` after the capture by a clock that missed nothing. */
const reading = (offset, extra) => ({ bootId: '41', elapsedMs: UPTIME + offset, ...extra });
const contact = (offset, extra) => reading(offset, { serverTime: iso(offset), ...extra });
const otherBoot = { bootId: '42', elapsedMs: 5 * MINUTE };

function rebuild({ phoneOff = 0, arrives = 3 * HOUR, ...readings }) {
  const clock = { synced: contact(-HOUR), captured: reading(0), sent: reading(arrives), ...readings };
  const { time, ...rest } = rebuildCaptureTime({
    timestamp: iso(phoneOff),
    clock,
    arrivedAt: TRUTH + arrives,
  });
  return { off: time - TRUTH, ...rest };
}

const EXACT = { off: 0, verified: true, drifted: false };
const UNVERIFIED = { off: 0, verified: false, drifted: false };

describe('a clock that counts through sleep', () => {
  test('really 08:40, with the clock set to 07:55 and restored before sending: 08:40, drifted', () => {
    assert.deepEqual(rebuild({ phoneOff: -45 * MINUTE }), { ...EXACT, drifted: true });
  });

  test('an honest punch sent three hours later keeps its time', () => {
    assert.deepEqual(rebuild({}), EXACT);
  });

  test('drift of exactly 5:00 passes and 5:01 does not, either way', () => {
    const drifts = [300, -300, 301, -301].map((seconds) => rebuild({ phoneOff: seconds * SECOND }).drifted);
    assert.deepEqual(drifts, [false, false, true, true]);
  });

  test('one reboot, before or after capture, is verified', () => {
    assert.deepEqual(rebuild({ synced: contact(-HOUR, { bootId: '40' }) }), EXACT);
    assert.deepEqual(rebuild({ sent: otherBoot }), EXACT);
  });

  test('after reboots on both sides the phone’s time stands unverified, no later than arrival', () => {
    const rebooted = { synced: contact(-HOUR, { bootId: '40' }), sent: otherBoot };
    assert.deepEqual(rebuild({ ...rebooted, phoneOff: -HOUR }), { ...UNVERIFIED, off: -HOUR });
    assert.deepEqual(rebuild({ ...rebooted, phoneOff: 9 * HOUR }), { ...UNVERIFIED, off: 3 * HOUR });
  });

  test('estimates may differ by 300 s and no more', () => {
    const behind = (seconds) => ({ synced: contact(-HOUR, { serverTime: iso(-HOUR - seconds * SECOND) }) });
    assert.deepEqual(rebuild(behind(300)), EXACT);
    assert.deepEqual(rebuild(behind(301)), UNVERIFIED);
  });

  test('impossible readings are unverified', () => {
    assert.deepEqual(rebuild({ sent: reading(-1), synced: null }), UNVERIFIED);
    assert.deepEqual(rebuild({ sent: otherBoot, synced: contact(MINUTE) }), UNVERIFIED);
    assert.deepEqual(
      rebuild({ sent: otherBoot, synced: contact(-HOUR, { serverTime: iso(3 * HOUR) }) }),
      UNVERIFIED,
    );
    assert.deepEqual(rebuild({ sent: reading(Number.MAX_SAFE_INTEGER), synced: null }), UNVERIFIED);
  });

  test('missing readings are unverified', () => {
    for (const clock of [undefined, null, {}, { captured: null, sent: null }, { captured: {}, sent: {} }]) {
      const result = rebuildCaptureTime({ timestamp: iso(0), clock, arrivedAt: TRUTH + HOUR });
      assert.deepEqual(result, { time: TRUTH, verified: false, drifted: false });
    }
  });

  test('a post held up for four minutes is dated by when it left', () => {
    assert.deepEqual(rebuild({ sent: contact(3 * HOUR - 4 * MINUTE), synced: null }), EXACT);
  });

  test('a contact more than four days old cannot date a punch alone', () => {
    assert.deepEqual(rebuild({ sent: otherBoot, synced: contact(-96 * HOUR) }), EXACT);
    assert.deepEqual(rebuild({ sent: otherBoot, synced: contact(-97 * HOUR) }), UNVERIFIED);
  });
});

describe('a clock that can miss a reboot or a sleep', () => {
  const inRuns = (synced, captured, sent, { lostBefore = 0, lostAfter = 0 } = {}) => ({
    synced: contact(-HOUR, { runId: synced, elapsedMs: UPTIME - HOUR + lostBefore }),
    captured: reading(0, { runId: captured }),
    sent: reading(3 * HOUR - lostAfter, { runId: sent }),
  });

  test('the side counted without a break decides', () => {
    assert.deepEqual(rebuild(inRuns('a', 'a', 'b', { lostAfter: 2 * HOUR })), EXACT);
    assert.deepEqual(rebuild(inRuns('a', 'b', 'b', { lostBefore: 30 * MINUTE })), EXACT);
  });

  test('with breaks on both sides, the two estimates must agree', () => {
    assert.deepEqual(rebuild(inRuns('a', 'b', 'c')), EXACT);
    assert.deepEqual(rebuild(inRuns('a', 'b', 'c', { lostAfter: MINUTE })), UNVERIFIED);
    assert.deepEqual(rebuild(inRuns('a', 'b', 'c', { lostBefore: MINUTE })), UNVERIFIED);
  });

  test('two hours switched off cannot back up a clock set two hours ahead', () => {
    const readings = { ...inRuns('a', 'b', 'c', { lostAfter: 2 * HOUR }), synced: null };
    assert.equal(rebuild({ ...readings, phoneOff: 2 * HOUR }).verified, false);
  });
});

test('a punch is live for 120 s, unless it was queued or its time is unknown', () => {
  const live = { offlineQueued: false, time: TRUTH, verified: true, arrivedAt: TRUTH + 120 * SECOND };
  assert.equal(isLive(live), true);
  assert.equal(isLive({ ...live, arrivedAt: live.arrivedAt + 1 }), false);
  assert.equal(isLive({ ...live, offlineQueued: true }), false);
  assert.equal(isLive({ ...live, verified: false }), false);
});
