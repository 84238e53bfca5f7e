import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { DAY_MS } from '../../rules/localTime.js';
import { expectSuccess, formWithFile, refusalOf } from '../testing/apiClient.js';
import { companyWithSite, eventually, relayFor, withClockMovedBy } from '../testing/operating.js';
import { freshPicture } from '../testing/samples.js';
import {
  installationFor,
  runHris,
  serverFor,
  setUpCompany,
  signInAsAdministrator,
} from '../testing/serverProcess.js';
import { POSTGRES_URL } from '../testing/testDatabase.js';
import { loadCertificate } from './certificates.js';

const onSqlite = { skip: POSTGRES_URL && 'about SQLite' };
const onPostgres = { skip: !POSTGRES_URL && 'needs PostgreSQL' };
const withOwnMounts = {
  skip: spawnSync('unshare', ['-rm', 'true']).status !== 0 && 'needs Linux’s unshare, for a small disk',
};

const warningCodes = async (hr) =>
  expectSuccess(await hr.get('/server/warnings')).items.map(({ code }) => code);

test('punches survive a kill after which the write-ahead log is lost', onSqlite, async (t) => {
  const { env, server, start } = await serverFor(t);
  const { hr, punch } = await companyWithSite(server);
  const records = [];
  while (records.length < 40) records.push(await punch());
  const file = path.join(env.HRIS_DATA_DIR, 'hris.sqlite');
  await eventually(async () => (await fs.readFile(file)).includes(records.at(-1).id));
  // The server answers only between checkpoints.
  await hr.get('/health');
  await server.stop('SIGKILL');
  for (const suffix of ['-wal', '-shm']) await fs.rm(file + suffix);

  const again = (await start()).clientFor(hr.accessToken);
  for (const { id } of records) assert.equal((await again.get(`/attendance/${id}`)).status, 200);
});

test(
  'while another program holds the write lock, reads go on and a punch waits; SIGHUP stops cleanly',
  onSqlite,
  async (t) => {
    const { env, server } = await serverFor(t);
    const { worker, draft } = await companyWithSite(server);
    const punch = await draft();
    const other = new Database(path.join(env.HRIS_DATA_DIR, 'hris.sqlite')).exec('begin immediate');
    let reply;
    const sent = worker.post('/attendance', punch).then((answer) => (reply = answer));
    for (let reads = 0; reads < 5; reads += 1) {
      await setTimeout(200);
      assert.deepEqual([(await worker.get('/me')).status, reply], [200, undefined]);
    }
    const stopped = server.stop('SIGHUP');
    other.close();
    assert.deepEqual([(await sent).status, await stopped], [201, 0]);
  },
);

test(
  'when PostgreSQL’s connections go silent, one wait recovers them all, and the server still stops',
  onPostgres,
  async (t) => {
    const { env, start } = await installationFor(t);
    const relay = await relayFor(t, env.HRIS_DATABASE_URL);
    const server = await start({ HRIS_DATABASE_URL: relay.url });
    const { worker, draft } = await companyWithSite(server);
    const punch = await draft();
    await Promise.all(Array.from({ length: 20 }, () => worker.get('/me')));

    relay.silence();
    const replies = await Promise.all([worker.post('/attendance', punch), worker.get('/health')]);
    assert.deepEqual(replies.map(refusalOf), ['503 busy', '503 database_unavailable']);
    assert.deepEqual(
      [(await worker.post('/attendance', punch)).status, (await worker.get('/health')).status],
      [201, 204],
    );

    relay.silence();
    assert.equal(await server.stop('SIGTERM'), 0);
  },
);

test(
  'a filling disk warns HR, and a full one fails /health until there is room',
  withOwnMounts,
  async (t) => {
    const { env, start } = await installationFor(t);
    await runHris(env, 'admin', 'hr@company.example');
    const media = path.join(env.HRIS_DATA_DIR, 'media');
    const mountThenRun = 'mount -t tmpfs -o size=8m tmpfs "$0" && exec "$@"';
    const server = await start({}, { wrapper: ['unshare', '-rm', 'sh', '-c', mountThenRun, media] });
    const hr = await signInAsAdministrator(server, env);
    const answers = async () =>
      [await hr.get('/health'), await hr.post('/media', formWithFile(freshPicture()))].map(refusalOf);
    assert.deepEqual([await answers(), await warningCodes(hr)], [['204', '201'], ['disk_filling']]);

    const ballast = `/proc/${server.pid}/root${media}/ballast`;
    await assert.rejects(fs.writeFile(ballast, Buffer.alloc(9e6)), { code: 'ENOSPC' });
    assert.deepEqual(await answers(), ['503 disk_full', '507 disk_full']);
    await fs.rm(ballast);
    assert.deepEqual(await answers(), ['204', '201']);
  },
);

test('HR is warned ahead of a certificate’s end, and of a missing or old backup', async (t) => {
  const { env, folder, server, start } = await serverFor(t);
  const isOurs = (code) => code !== 'disk_filling';
  assert.deepEqual((await warningCodes((await setUpCompany(server)).hr)).filter(isOurs), []);
  await server.stop();

  // The certificate lasts 800 days.
  const { cert, key } = await loadCertificate({ dataDir: env.HRIS_DATA_DIR, host: '127.0.0.1' });
  const files = { HRIS_TLS_CERT: path.join(folder, 'cert.pem'), HRIS_TLS_KEY: path.join(folder, 'key.pem') };
  await Promise.all([fs.writeFile(files.HRIS_TLS_CERT, cert), fs.writeFile(files.HRIS_TLS_KEY, key)]);
  const later = { ...env, ...files, ...withClockMovedBy(780 * DAY_MS) };
  const hr = await signInAsAdministrator(await start(later), later);
  const codes = async () => (await warningCodes(hr)).filter(isOurs);
  assert.deepEqual(await codes(), ['certificate_expiring', 'no_backup']);
  await runHris({ ...env, ...withClockMovedBy(776 * DAY_MS) }, 'backup', path.join(folder, 'old'));
  assert.deepEqual(await codes(), ['certificate_expiring', 'backup_old']);
  await runHris(later, 'backup', path.join(folder, 'fresh'));
  assert.deepEqual(await codes(), ['certificate_expiring']);
});

test('a start with the clock a year ahead deletes no session, code or upload', async (t) => {
  const { server, start } = await serverFor(t);
  const { hr, hire } = await setUpCompany(server);
  const { id, email } = await hire();
  const { code } = expectSuccess(await hr.post(`/employees/${id}/sign-in-code`));
  const key = await hr.upload(freshPicture());
  await server.stop();
  // Each start is a round of housekeeping: the first meets the jump, and the second a steady clock.
  for (let round = 0; round < 2; round += 1) await (await start(withClockMovedBy(365 * DAY_MS))).stop();

  const again = (await start()).clientFor(hr.accessToken);
  const replies = [await again.get(`/media/${key}`), await again.post('/auth/otp/verify', { email, code })];
  assert.deepEqual(replies.map(refusalOf), ['200', '200']);
});

test('a server that cannot finish stopping ends at its deadline', onSqlite, async (t) => {
  const { server } = await serverFor(t, {
    NODE_OPTIONS: '--import="data:text/javascript,setInterval(() => {}, 1000)"',
  });
  assert.equal(await server.stop('SIGTERM'), 1);
  assert.match(server.output(), /did not stop in time/);
});
