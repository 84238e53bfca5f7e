import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess, refusalOf } from './testing/apiClient.js';
import { ACCESS, requestFor, ROUTE_SAMPLES, routesWithoutSample } from './testing/routeSamples.js';
import { sampleWorldFor } from './testing/sampleWorld.js';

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

  await t.test('lists that anyone may ask for hold the owner only for their supervisor', async () => {
    for (const url of [
      '/team/pending',
      '/team/today',
      '/requests',
      '/slips',
      '/slips/latest',
      '/attendance',
    ]) {
      for (const kind of ['colleague', 'otherSupervisor', 'supervisor']) {
        const shown = (await callers[kind].get(url)).bytes.includes(world.owner.id);
        assert.equal(shown, kind === 'supervisor' && url.startsWith('/team'), `${url} as ${kind}`);
      }
    }
  });
});
