import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import https from 'node:https';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { LARGEST_FILE_BYTES } from '../../rules/documents.js';
import { formWithFile, refusalOf } from '../testing/apiClient.js';
import { inDatabaseOf } from '../testing/databaseOfProcess.js';
import { freshPicture, samplePdf } from '../testing/samples.js';
import { serverFor, setUpCompany } from '../testing/serverProcess.js';
import { storedFiles, until } from '../testing/watching.js';

test('a real server’s files', async (t) => {
  const { server, env } = await serverFor(t);
  const { hr } = await setUpCompany(server);
  const root = path.join(env.HRIS_DATA_DIR, 'media');

  await t.test('an upload that the database fails to record leaves no file', async () => {
    const rename = (from, to) =>
      inDatabaseOf(env, (db) => sql`alter table ${sql.id(from)} rename to ${sql.id(to)}`.execute(db));
    await rename('media', 'elsewhere');
    const reply = await hr.post('/media', formWithFile(freshPicture()));
    await rename('elsewhere', 'media');
    assert.deepEqual([refusalOf(reply), await storedFiles(root)], ['500 server_error', []]);
  });

  await t.test('nor does one whose sender hangs up', async () => {
    const headers = {
      authorization: `Bearer ${hr.accessToken}`,
      'content-type': 'multipart/form-data; boundary=edge',
    };
    const request = https.request(`${server.url}/media`, { method: 'POST', ca: server.ca, headers });
    request.on('error', () => {});
    request.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n');
    request.write(freshPicture());
    await until(async () => (await storedFiles(root)).length === 1);
    request.destroy();
    await until(async () => (await storedFiles(root)).length === 0);
  });

  await t.test('one account holds at most 50 MB of unread downloads, until it hangs up', async () => {
    const url = `/media/${await hr.upload(Buffer.concat([samplePdf()], LARGEST_FILE_BYTES))}`;
    const options = { ca: server.ca, headers: { authorization: `Bearer ${hr.accessToken}` } };
    const ask = () => new Promise((answered) => https.get(server.url + url, options, answered));
    const unread = await Promise.all(Array.from({ length: 15 }, ask));
    assert.deepEqual(new Set(unread.map(({ statusCode }) => statusCode)), new Set([200, 429]));
    unread.forEach((reply) => reply.on('error', () => {}).destroy());
    await until(async () => (await hr.get(url)).status === 200);
  });

  const DAMAGE = {
    missing: (file) => fs.rm(file),
    empty: (file) => fs.truncate(file),
    'cut short': (file) => fs.truncate(file, 100),
    'overwritten with zeros': async (file) => fs.writeFile(file, Buffer.alloc((await fs.stat(file)).size)),
  };
  for (const [state, damage] of Object.entries(DAMAGE)) {
    await t.test(`a file that is ${state} is not served`, async () => {
      const key = await hr.upload(freshPicture());
      await damage(
        path.join(
          root,
          (await storedFiles(root)).find((file) => file.endsWith(key)),
        ),
      );
      const { status, body } = await hr.get(`/media/${key}`);
      assert.deepEqual(
        [status, body.message],
        [404, 'This file is missing or damaged on the server. Tell HR.'],
      );
    });
  }
});
