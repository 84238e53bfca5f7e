import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { expectSuccess } from '../testing/apiClient.js';
import { describeReply, FIXTURES } from '../testing/releaseFixtures.js';
import { installationFor, runHris } from '../testing/serverProcess.js';

/** `actual` without the fields that were added since `expected` was recorded. */
function asKnownThen(actual, expected) {
  if (Array.isArray(actual)) return actual.map((item, index) => asKnownThen(item, expected?.[index]));
  if (!actual || !expected || typeof expected !== 'object') return actual;
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, asKnownThen(actual[key], expected[key])]),
  );
}

for (const release of await fs.readdir(FIXTURES)) {
  test(`the data folder of release ${release} opens whole, also when moved to PostgreSQL`, async (t) => {
    const { env, start } = await installationFor(t);
    await fs.cp(path.join(FIXTURES, release, 'data'), env.HRIS_DATA_DIR, { recursive: true });
    if (env.HRIS_DATABASE_URL) {
      await assert.rejects(runHris(env, 'serve'), { stderr: /This company is in SQLite/ });
      const running = await start({ HRIS_DATABASE_URL: '' });
      await assert.rejects(runHris(env, 'move-to-postgres'), { stderr: /Stop the server first/ });
      await running.stop();
      await runHris(env, 'move-to-postgres');
    }

    const server = await start();
    const { signIn, replies } = JSON.parse(await fs.readFile(path.join(FIXTURES, release, 'expected.json')));
    const hr = server.clientFor(
      expectSuccess(await server.clientFor().post('/auth/login', signIn)).accessToken,
    );
    for (const [url, expected] of Object.entries(replies)) {
      assert.deepEqual(asKnownThen(describeReply(await hr.get(url)), expected), expected, url);
    }
  });
}
