import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess, refusalOf } from './testing/apiClient.js';
import { ACCESS, requestFor, ROUTE_SAMPLES, routesWithoutSample } from './testing/routeSamples.js';
import { sampleWorldFor } from './testing/sampleWorld.js';

const firstId = ({ items }) => items[0].id;
const ownersId = (reply, owner) => owner.id;

/** Lists that anyone may ask for: who sees the owner's record in one, and what marks it. */
const LISTS = [
  ['/team/pending', 'supervisor', ownersId],
  ['/team/today', 'supervisor', ownersId],
  ['/attendance/overview', 'supervisor', ownersId],
  ['/requests', 'owner', firstId],
  ['/slips', 'owner', firstId],
  ['/slips/latest', 'owner', ({ slip }) => slip.id],
  ['/inbox', 'owner', firstId],
  ['/attendance', 'owner', ({ items }) => items[0].records[0].id],
  ['/attendance/today', 'owner', ({ day }) => day.records[0].id],
  ['/attendance/corrections', 'owner', firstId],
];

const REFUSALS = { nobody: /^401 invalid_token$/, deactivated: /^403 account_inactive$/ };

test('every route, as every kind of caller', async (t) => {
  const world = await sampleWorldFor(t);
  // A former administrator, who would be allowed the most if deactivation were ignored.
  const deactivated = await world.hire({ role: 'hr_admin' });
  expectSuccess(await world.hr.patch(`/employees/${deactivated.id}`, { active: false }));
  const callers = { ...world.callers, nobody: world.nobody, deactivated };

  await t.test('the table has every route, and no route deletes', async () => {
    assert.deepEqual(await routesWithoutSample(world.nobody), []);
    assert.deepEqual(
      ACCESS.filter(([name]) => name.startsWith('DELETE')),
      [],
    );
  });

  for (const [name, allowed] of ACCESS) {
    await t.test(`${name}: ${allowed.join(', ')}`, async () => {
      for (const [kind, caller] of Object.entries(callers)) {
        const sample = await ROUTE_SAMPLES[name](world, world.callers[kind] ?? world.owner);
        const reply = await caller.call(...requestFor(name, sample));
        const expected = allowed.includes(kind)
          ? /^20[014]\b/
          : (REFUSALS[kind] ?? /^403 (forbidden|own_case)$/);
        assert.match(refusalOf(reply), expected, `as ${kind}: ${refusalOf(reply)} ${reply.body?.message}`);
      }
    });
  }

  await ROUTE_SAMPLES['PATCH /attendance/corrections/{id}'](world);
  // Each mark is first found in the reply to someone who may see it, so that its absence elsewhere means something.
  for (const [url, entitled, markOf] of LISTS) {
    await t.test(`${url} shows the owner’s record to the ${entitled}, and to no colleague`, async () => {
      const mark = markOf(expectSuccess(await callers[entitled].get(url)), world.owner);
      for (const kind of ['owner', 'colleague', 'otherSupervisor', 'supervisor']) {
        assert.equal((await callers[kind].get(url)).bytes.includes(mark), kind === entitled, `as ${kind}`);
      }
    });
  }
});
