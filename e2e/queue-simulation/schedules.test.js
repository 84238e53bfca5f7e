import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import fc from 'fast-check';
import { MONDAY_MORNING, NO_RATE_LIMITS, startTestCompany } from '../../server/testing/testCompany.js';
import { audit } from './audit.js';
import { playSchedule } from './playSchedule.js';
import { SABOTAGES } from './sabotage.js';
import { schedules } from './schedules.js';

const SEARCH = { seed: Number(process.env.HRIS_SEED ?? 2027), unbiased: true };
const RUNS = process.env.HRIS_THOROUGH ? 2500 : 200;

let company;
before(async () => {
  company = await startTestCompany({ rateLimits: NO_RATE_LIMITS });
});
after(() => company.stop());

async function play(schedule, sabotage) {
  company.clock.set(MONDAY_MORNING);
  const people = [await company.hire(), await company.hire()];
  for (const person of people) await company.enrol(person);
  return audit(company, people, await playSchedule(company, people, schedule, sabotage));
}

test(`over ${RUNS} schedules no punch is lost, doubled, reordered, misattributed or mistimed`, async (t) => {
  const totals = { stored: 0, accepted: 0, sentAgain: 0, unverified: 0, worstErrorMs: 0 };
  const keepsItsPromises = fc.asyncProperty(schedules, async (schedule) => {
    const { faults, worstErrorMs, ...counts } = await play(schedule);
    assert.deepEqual(faults, []);
    for (const [name, count] of Object.entries(counts)) totals[name] += count;
    totals.worstErrorMs = Math.max(totals.worstErrorMs, worstErrorMs);
  });
  await fc.assert(keepsItsPromises, { ...SEARCH, numRuns: RUNS });
  t.diagnostic(JSON.stringify(totals));
  assert.ok(totals.accepted > RUNS / 2, 'flagging everything would keep the promises too');
  assert.ok(totals.sentAgain > RUNS / 10, 'the restores must lose something');
});

describe('the simulation catches a queue that', () => {
  for (const { mistake, fault, ...sabotage } of SABOTAGES) {
    test(mistake, async (t) => {
      const escapes = fc.asyncProperty(schedules, async (schedule) => {
        return !(await play(schedule, sabotage)).faults.includes(fault);
      });
      const outcome = await fc.check(escapes, { ...SEARCH, numRuns: 600, endOnFailure: true });
      assert.ok(outcome.failed, `no schedule showed "${fault}"`);
      assert.match(outcome.errorInstance.message, /returning false/);
      t.diagnostic(`"${fault}" at schedule ${outcome.numRuns}`);
    });
  }
});
