import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../rules/localTime.js';
import { companyFor } from '../testing/testCompany.js';
import { HOUSEKEEPING_EVERY_MS, keepHouse } from './housekeeping.js';

async function houseFor(t) {
  const company = await companyFor(t);
  const { parts, clock } = company;
  await keepHouse(parts);
  async function runFor(ms) {
    for (let left = ms; left > 0; left -= 3 * HOUSEKEEPING_EVERY_MS) {
      clock.advance(3 * HOUSEKEEPING_EVERY_MS);
      await keepHouse(parts);
    }
  }
  return { ...company, runFor };
}

test('after a jump, what seems expired is deleted only once the clock has run steadily for a week', async (t) => {
  const { hr, clock, runFor } = await houseFor(t);
  clock.advance(365 * DAY_MS);
  await runFor(7 * DAY_MS);
  assert.equal((await hr.get('/me')).status, 200);
  await runFor(HOUSEKEEPING_EVERY_MS);
  assert.equal((await hr.get('/me')).status, 401);
});

test('what was made while the clock was a year behind outlasts putting it right', async (t) => {
  const { hire, clock, runFor } = await houseFor(t);
  clock.advance(-365 * DAY_MS);
  await runFor(DAY_MS / 24);
  const worker = await hire();
  clock.advance(365 * DAY_MS);
  await runFor(DAY_MS / 24);
  assert.equal((await worker.get('/me')).status, 200);
});

test('a week after removing the only colleague, an administrator decides alone', async (t) => {
  const { hr, hire, clock, runFor } = await houseFor(t);
  await hr.patch(`/employees/${(await hire({ role: 'hr_admin' })).id}`, { active: false });
  const raiseOwnBalance = async () =>
    (await hr.patch(`/employees/${hr.id}`, { leaveBalanceDays: 30 })).status;
  clock.advance(6.9 * DAY_MS);
  await runFor(DAY_MS / 24);
  assert.equal(await raiseOwnBalance(), 403);
  await runFor(DAY_MS / 8);
  assert.equal(await raiseOwnBalance(), 200);
});
