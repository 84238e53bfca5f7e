import assert from 'node:assert/strict';
import { test } from 'node:test';
import { companyFor } from '../testing/testCompany.js';

test('entries name who acted, and the supervisors and locations that they mention', async (t) => {
  const { hr, hire, office } = await companyFor(t);
  const [first, second] = [await hire({ fullName: 'Budi' }), await hire({ fullName: 'Citra' })];
  const worker = await hire({ supervisorId: first.id });
  await hr.patch(`/employees/${worker.id}`, { supervisorId: second.id, locationId: null, reason: 'Moved' });
  const trailOf = async ({ id }) => (await hr.get(`/audit?entityId=${id}`)).body.items;

  const [{ actorName, names, reason }] = await trailOf(worker);
  assert.deepEqual(
    [actorName, reason, names],
    ['Hana Rahman', 'Moved', { [first.id]: 'Budi', [second.id]: 'Citra', [office.id]: office.name }],
  );
  // The first administrator is added by the server itself.
  assert.equal((await trailOf(hr)).at(-1).actorName, null);
});
