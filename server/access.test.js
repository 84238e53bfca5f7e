import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess, refusalOf } from './testing/apiClient.js';
import { requestFor, ROUTE_SAMPLES, routesWithoutSample } from './testing/routeSamples.js';
import { sampleWorldFor } from './testing/sampleWorld.js';

const SIGNED_IN = ['owner', 'colleague', 'supervisor', 'otherSupervisor', 'hr'];

/** Who may call what. Each request is about the owner's records. */
const ACCESS = [
  [
    ['nobody', 'deactivated', ...SIGNED_IN],
    `GET /health, GET /openapi.json, GET /auth/options, POST /auth/login, POST /auth/otp/request,
     POST /auth/otp/verify, POST /auth/refresh, POST /auth/logout`,
  ],
  [
    SIGNED_IN,
    `GET /me, PATCH /me, PUT /me/password, POST /me/password/confirm, GET /employees, GET /employees searching,
     GET /employees/{id}, GET /locations, GET /locations/{id}, GET /sites, GET /sites/{id}, POST /sites/verify,
     POST /media, POST /face-references, POST /attendance, GET /attendance/today, GET /calendar, GET /holidays,
     POST /requests, GET /requests/counts, GET /requests/balance, GET /team/pending, GET /team/today,
     GET /slips/latest`,
  ],
  [
    ['owner', 'supervisor', 'hr'],
    `GET /attendance, GET /attendance/{id}, GET /media/{key} of a punch, GET /requests, GET /requests/{id},
     GET /media/{key} of a sick note`,
  ],
  [
    ['owner', 'hr'],
    `GET /slips, GET /slips/{id}, GET /media/{key} of a slip, GET /media/{key} of a slip from HR,
     GET /media/{key} of an enrolment`,
  ],
  [['supervisor', 'hr'], 'PATCH /requests/{id} approving'],
  [['owner'], 'GET /media/{key} unattached, PATCH /requests/{id} cancelling'],
  [
    ['hr'],
    `POST /employees, PATCH /employees/{id}, POST /employees/{id}/sign-in-code, POST /employees/{id}/unblock,
     POST /employees/import, GET /employees/import/template, POST /employees/sign-in-codes, POST /locations,
     PATCH /locations/{id}, POST /sites, PATCH /sites/{id}, GET /sites/{id}/qr, GET /sites/{id}/sheet,
     POST /sites/{id}/rotate, GET /face-references, PATCH /face-references/{id}, PATCH /attendance/{id},
     POST /attendance/manual, GET /attendance/review, GET /attendance/review/counts, GET /attendance/export,
     PATCH /calendar, POST /holidays, PATCH /holidays/{id}, POST /slips, POST /slips/import,
     GET /slips for everyone, PATCH /slips/{id}, GET /audit`,
  ],
].flatMap(([allowed, names]) => names.split(/,\s+/).map((name) => [name, allowed]));

const REFUSALS = { nobody: /^401 invalid_token$/, deactivated: /^403 account_inactive$/ };

test('every route, as every kind of caller', async (t) => {
  const world = await sampleWorldFor(t);
  // A former administrator, who would be allowed the most if deactivation were ignored.
  const deactivated = await world.hire({ role: 'hr_admin' });
  expectSuccess(await world.hr.patch(`/employees/${deactivated.id}`, { active: false }));
  const callers = { ...world.callers, nobody: world.nobody, deactivated };

  await t.test('the table has every route, and no route deletes', async () => {
    assert.deepEqual(await routesWithoutSample(world.nobody), []);
    assert.deepEqual(ACCESS.map(([name]) => name).sort(), Object.keys(ROUTE_SAMPLES).sort());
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
