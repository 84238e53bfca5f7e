import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { expectSuccess } from '../testing/apiClient.js';
import { openSite } from '../testing/punching.js';
import { honestPunch } from '../testing/samples.js';
import { runHris, serverFor, setUpCompany, signInAsAdministrator } from '../testing/serverProcess.js';
import { createTestDatabase, POSTGRES_URL } from '../testing/testDatabase.js';

/** Settings that serve the copy. PostgreSQL's dump is first loaded into a new database. */
async function restore(t, copy) {
  const { url, drop } = await createTestDatabase();
  t.after(drop);
  if (url) execFileSync('pg_restore', ['--dbname', url, path.join(copy, 'postgres.dump')]);
  return { HRIS_DATA_DIR: copy, HRIS_DATABASE_URL: url ?? '' };
}

test('a backup under load serves every record acknowledged before it, and the file of every record in it', async (t) => {
  const { env, folder, server, start } = await serverFor(t);
  const company = await setUpCompany(server);
  const { uploadProof, payload } = await openSite(company);
  const workers = [
    await company.hire({ workMode: 'operational' }),
    await company.hire({ workMode: 'operational' }),
  ];
  const acknowledged = [];
  const punch = async (worker) =>
    acknowledged.push(
      expectSuccess(await worker.post('/attendance', honestPunch(Date.now(), await uploadProof(worker)))),
    );
  await Promise.all([...workers, ...workers].map(punch));

  const before = [...acknowledged];
  const copy = path.join(folder, 'copy');
  let copying = true;
  const load = workers.map(async (worker) => {
    for (let count = 0; copying && count < 90; count += 1) await punch(worker);
  });
  await runHris(env, 'backup', copy).finally(() => (copying = false));
  await Promise.all(load);
  assert.ok(acknowledged.length > before.length);

  const settings = await restore(t, copy);
  const restored = await start(settings);
  const hr = await signInAsAdministrator(restored, settings);
  assert.deepEqual(restored.ca, server.ca);
  assert.equal((await hr.post('/sites/verify', { payload })).status, 200);
  for (const record of acknowledged) {
    const { status, body } = await hr.get(`/attendance/${record.id}`);
    if (status === 404 && !before.includes(record)) continue;
    assert.deepEqual(body, (await company.hr.get(`/attendance/${record.id}`)).body);
    const file = `/media/${record.photoKey}`;
    assert.deepEqual((await hr.get(file)).bytes, (await company.hr.get(file)).bytes);
  }
});

test('a backup never overwrites, and an unfinished one is not served', async (t) => {
  const { env, folder } = await serverFor(t);
  await assert.rejects(runHris(env, 'backup', folder), { stderr: /is not empty/ });
  await assert.rejects(runHris(env, 'backup', path.join(env.HRIS_DATA_DIR, 'copy')), {
    stderr: /outside the data folder/,
  });
  const copy = path.join(folder, 'copy');
  await assert.rejects(runHris({ ...env, HRIS_DATA_DIR: copy }, 'backup', folder), {
    stderr: /There is no company/,
  });

  await runHris(env, 'backup', copy);
  await fs.rm(path.join(copy, POSTGRES_URL ? 'postgres.dump' : 'hris.sqlite'));
  await assert.rejects(runHris({ HRIS_DATA_DIR: copy, HRIS_PORT: '0' }, 'serve'), {
    stderr: /files but no database/,
  });
});
