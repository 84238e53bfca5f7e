import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { companyWithSite } from '../testing/operating.js';
import { FIXTURES } from '../testing/releaseFixtures.js';
import { installationFor, runHris, serverFor } from '../testing/serverProcess.js';
import { POSTGRES_URL } from '../testing/testDatabase.js';

/** Serving is refused in one line, with no stack. */
async function assertRefused(env, sentence) {
  const { code, stderr } = await runHris(env, 'serve').catch((error) => error);
  assert.match(stderr, sentence);
  assert.deepEqual([code, stderr.trim().split('\n').length], [1, 1]);
}

async function whileChanged(file, content, check) {
  await fs.rename(file, `${file}.aside`);
  if (content != null) await fs.writeFile(file, content);
  await check();
  await fs.rename(`${file}.aside`, file);
}

test('a folder and a database that do not belong together are refused, and no harm is done', async (t) => {
  const { env, server, start, spare } = await serverFor(t);
  const { hr, punch } = await companyWithSite(server);
  const { photoKey } = await punch();
  await server.stop();
  const other = await spare();
  await runHris(other, 'admin', 'hr@other.example');
  const own = (name) => path.join(env.HRIS_DATA_DIR, name);

  if (POSTGRES_URL) {
    const empty = await spare();
    await assertRefused({ ...env, HRIS_DATABASE_URL: empty.HRIS_DATABASE_URL }, /the database is empty/);
    await assertRefused({ ...env, HRIS_DATABASE_URL: '' }, /files but no database/);
    for (const { HRIS_DATA_DIR } of [empty, other])
      await assertRefused({ ...env, HRIS_DATA_DIR }, /is not this database’s data folder/);
  } else {
    const database = own('hris.sqlite');
    const foreign = await fs.readFile(path.join(other.HRIS_DATA_DIR, 'hris.sqlite'));
    await whileChanged(database, '', () => assertRefused(env, /files but no database/));
    await whileChanged(database, 'Not a database. '.repeat(99), () => assertRefused(env, /not a database/));
    await whileChanged(database, foreign, () => assertRefused(env, /is not this database’s data folder/));
    const { HRIS_DATA_DIR } = await spare();
    await fs.cp(database, path.join(HRIS_DATA_DIR, 'hris.sqlite'));
    await assertRefused({ ...env, HRIS_DATA_DIR }, /is not this database’s data folder/);
  }
  await whileChanged(own('media'), null, () => assertRefused(env, /media is gone/));
  for (const content of ['', '{}'])
    await whileChanged(own('secrets.json'), content, () => assertRefused(env, /secrets.json is damaged/));

  const again = (await start()).clientFor(hr.accessToken);
  assert.equal((await again.get(`/media/${photoKey}`)).status, 200);
  assert.equal((await again.get('/server/restore')).body.gap, null);
});

test('a database of release 0.1.0 is refused without its files', async (t) => {
  const { env } = await installationFor(t, { HRIS_DATABASE_URL: '' });
  await fs.cp(path.join(FIXTURES, '0.1.0/data/hris.sqlite'), path.join(env.HRIS_DATA_DIR, 'hris.sqlite'));
  await assertRefused(env, /is not this database’s data folder/);
});

test('servers that start a company at the same moment agree on it', async (t) => {
  const { start } = await installationFor(t);
  const servers = await Promise.all([start(), start()]);
  const { hr } = await companyWithSite(servers[0]);
  assert.equal((await servers[1].clientFor(hr.accessToken).get('/server/restore')).body.gap, null);
});
