import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { createSigner } from 'fast-jwt';
import { filesUnder } from '../../scripts/filesUnder.js';
import { createTokens } from '../auth/tokens.js';
import { authorityFile, loadCertificate } from '../host/certificates.js';
import { expectSuccess, refusalOf } from '../testing/apiClient.js';
import { companyWithSite, relayFor } from '../testing/operating.js';
import { FIXTURES } from '../testing/releaseFixtures.js';
import { honestPunch } from '../testing/samples.js';
import { installationFor, runHris, serverFor, signInAsAdministrator } from '../testing/serverProcess.js';
import { POSTGRES_URL } from '../testing/testDatabase.js';

const password = 'kopi susu pagi';
const DATABASE_FILE = POSTGRES_URL ? 'postgres.dump' : 'hris.sqlite';

const claimsOf = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
const mediaFile = (folder, key) => path.join(folder, 'media', key.slice(0, 3), key);
const warningsOf = async (hr) => expectSuccess(await hr.get('/server/warnings')).items;
const restoreWarningOf = async (hr) => (await warningsOf(hr)).find(({ code }) => code === 'restored');

const fingerprintOf = (folder) =>
  Promise.all(
    filesUnder(folder).map(async (file) => [
      file,
      createHash('sha256')
        .update(await fs.readFile(file))
        .digest('hex'),
    ]),
  );

async function logIn(server, { email }) {
  return server.clientFor(
    expectSuccess(await server.clientFor().post('/auth/login', { email, password })).accessToken,
  );
}

test('a backup under load, served as it is, has every record acknowledged before it and every record’s file', async (t) => {
  const { env, folder, server, start, spare } = await serverFor(t);
  const company = await companyWithSite(server);
  const workers = [company.worker, await company.hire({ workMode: 'operational' })];
  const acknowledged = [];
  const punch = async (worker) =>
    acknowledged.push(
      expectSuccess(
        await worker.post('/attendance', honestPunch(Date.now(), await company.uploadProof(worker))),
      ),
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

  const settings = { ...(await spare()), HRIS_DATA_DIR: copy };
  if (POSTGRES_URL) {
    await assert.rejects(runHris({ ...env, HRIS_DATA_DIR: copy }, 'serve'), {
      stderr: /is a backup, but the database is not its copy/,
    });
    await assert.rejects(runHris(settings, 'serve'), { stderr: /database is empty. Load postgres.dump/ });
    execFileSync('pg_restore', [
      '--no-owner',
      '--dbname',
      settings.HRIS_DATABASE_URL,
      path.join(copy, DATABASE_FILE),
    ]);
  }
  const restored = await start(settings);
  const hr = await signInAsAdministrator(restored, settings);
  assert.deepEqual(restored.ca, server.ca);
  assert.ok(await restoreWarningOf(hr));
  assert.equal((await hr.post('/sites/verify', { payload: company.payload })).status, 200);
  for (const record of acknowledged) {
    const { status, body } = await hr.get(`/attendance/${record.id}`);
    if (status === 404 && !before.includes(record)) continue;
    assert.deepEqual(body, (await company.hr.get(`/attendance/${record.id}`)).body);
    const file = `/media/${record.photoKey}`;
    assert.deepEqual((await hr.get(file)).bytes, (await company.hr.get(file)).bytes);
  }
});

test('a backup and its restore', async (t) => {
  const { env, folder, server, start, spare } = await serverFor(t);
  const { hr, hire, worker, punch, site } = await companyWithSite(server);
  const dismissed = await hire({ fullName: 'Dewi Dismissed' });
  for (const person of [hr, dismissed]) expectSuccess(await person.put('/me/password', { password }));
  expectSuccess(await hr.patch(`/employees/${dismissed.id}`, { role: 'hr_admin' }));
  const { code } = expectSuccess(await hr.post(`/employees/${worker.id}/sign-in-code`));
  const { tokenKey } = JSON.parse(await fs.readFile(path.join(env.HRIS_DATA_DIR, 'secrets.json')));
  const { sid } = claimsOf(hr.accessToken);
  const kept = await punch();

  const copy = path.join(folder, 'copy');
  const startedAt = new Date().toISOString();
  await runHris(env, 'backup', copy);
  const lost = await punch();
  expectSuccess(await hr.patch(`/employees/${dismissed.id}`, { active: false }));
  expectSuccess(await hr.post(`/sites/${site.id}/rotate`));
  const { payload: posted } = expectSuccess(await hr.get(`/sites/${site.id}/qr`));

  await t.test('it holds no token key, session or unused code', async () => {
    const contents = await Promise.all(filesUnder(copy).map((file) => fs.readFile(file)));
    if (POSTGRES_URL) contents.push(execFileSync('pg_restore', ['--file=-', path.join(copy, DATABASE_FILE)]));
    const codeHash = createTokens(tokenKey).hashCode(code.replaceAll('-', ''));
    const isHeld = (text) => contents.some((bytes) => bytes.includes(text));
    assert.deepEqual([kept.id, tokenKey, sid, codeHash].map(isHeld), [true, false, false, false]);
  });

  await t.test('a token that lives too long is refused, even when made with the live key', async () => {
    const forge = (use, seconds) =>
      createSigner({ key: tokenKey })({
        use,
        sid,
        generation: 0,
        exp: Math.floor(Date.now() / 1000) + seconds,
      });
    const read = async (seconds) => (await server.clientFor(forge('access', seconds)).get('/me')).status;
    const renew = async (days) =>
      (await hr.post('/auth/refresh', { refreshToken: forge('refresh', days * 86_400) })).status;
    assert.deepEqual(
      [await read(900), await read(1200), await renew(61), await renew(60)],
      [200, 401, 401, 200],
    );
  });

  await t.test('neither overwrites anything', async () => {
    await assert.rejects(runHris(env, 'backup', folder), { stderr: /is not empty/ });
    await assert.rejects(runHris(env, 'backup', path.join(env.HRIS_DATA_DIR, 'copy')), {
      stderr: /outside the data folder/,
    });
    await assert.rejects(runHris(await spare(), 'backup', folder), { stderr: /There is no company/ });
    await assert.rejects(runHris(env, 'restore', copy), { stderr: /is not empty/ });
    if (!POSTGRES_URL) return;
    const intoLiveDatabase = { ...(await spare()), HRIS_DATABASE_URL: env.HRIS_DATABASE_URL };
    await assert.rejects(runHris(intoLiveDatabase, 'restore', copy), { stderr: /already holds a company/ });
  });

  await t.test(
    'a restore leaves the backup untouched, audits the gap and tells each administrator',
    async () => {
      const [settings, untouched] = [await spare(), await fingerprintOf(copy)];
      assert.match((await runHris(settings, 'restore', copy)).stdout, /Dewi Dismissed/);
      const restored = await start(settings);
      assert.equal(refusalOf(await restored.clientFor(hr.accessToken).get('/me')), '401 invalid_token');
      assert.equal(
        refusalOf(await restored.clientFor().post('/auth/otp/verify', { email: worker.email, code })),
        '401 wrong_code',
      );

      const [hana, dewi] = [await logIn(restored, hr), await logIn(restored, dismissed)];
      const statusOf = async (url) => (await hana.get(url)).status;
      assert.deepEqual(
        [await statusOf(`/media/${kept.photoKey}`), await statusOf(`/attendance/${lost.id}`)],
        [200, 404],
      );

      assert.equal((await hana.post('/sites/verify', { payload: posted })).status, 200);

      const { gap, administrators } = (await hana.get('/server/restore')).body;
      assert.ok(
        startedAt <= gap.backupAt && gap.backupAt < lost.receivedAt && lost.receivedAt < gap.restoredAt,
      );
      assert.deepEqual(
        administrators.map(({ id }) => id),
        [dismissed.id, hr.id],
      );
      const audited = (await hana.get('/audit')).body.items.filter(({ action }) => action === 'restored');
      assert.deepEqual(
        audited.map(({ after }) => after),
        [gap],
      );

      expectSuccess(await dewi.post('/server/restore/checked'));
      assert.deepEqual(
        [await restoreWarningOf(dewi), await restoreWarningOf(hana)],
        [undefined, { code: 'restored', at: gap.backupAt }],
      );
      assert.deepEqual(await fingerprintOf(copy), untouched);
    },
  );

  await t.test('an unfinished one is neither served nor restored', async () => {
    await fs.writeFile(path.join(copy, 'unfinished'), '');
    await assert.rejects(runHris({ ...(await spare()), HRIS_DATA_DIR: copy }, 'serve'), {
      stderr: /unfinished backup/,
    });
    await assert.rejects(runHris(await spare(), 'restore', copy), { stderr: /not a finished backup/ });
  });

  await t.test('missing, empty and damaged files are named, the rest is copied, and HR is told', async () => {
    const [missing, empty, damaged] = [kept, lost, await punch()].map(({ photoKey }) => photoKey);
    const { photoKey: whole } = await punch();
    await fs.rm(mediaFile(env.HRIS_DATA_DIR, missing));
    await fs.truncate(mediaFile(env.HRIS_DATA_DIR, empty));
    await fs.writeFile(mediaFile(env.HRIS_DATA_DIR, damaged), '?', { flag: 'r+' });

    const [second, settings] = [path.join(folder, 'second'), await spare()];
    for (const [where, command] of [
      [env, 'backup'],
      [settings, 'restore'],
    ]) {
      const { code: exitCode, stderr } = await runHris(where, command, second).catch((error) => error);
      assert.equal(exitCode, 1);
      assert.deepEqual(
        stderr.match(/^The file .*/gm).sort(),
        [
          `The file ${missing} (attendance) is missing or empty.`,
          `The file ${empty} (attendance) is missing or empty.`,
          `The file ${damaged} (attendance) is damaged.`,
        ].sort(),
      );
    }
    await fs.access(mediaFile(settings.HRIS_DATA_DIR, whole));
    assert.equal((await warningsOf(hr)).find((warning) => warning.code === 'files_damaged').count, 3);
  });
});

test('a backup of release 0.1.0 is restored without its key', async (t) => {
  const { env, start } = await installationFor(t, { HRIS_DATABASE_URL: '' });
  const release = path.join(FIXTURES, '0.1.0');
  await runHris(env, 'restore', path.join(release, 'data'));
  const keyIn = (folder) => fs.readFile(path.join(folder, 'secrets.json'), 'utf8');
  assert.notEqual(await keyIn(env.HRIS_DATA_DIR), await keyIn(path.join(release, 'data')));
  const { signIn } = JSON.parse(await fs.readFile(path.join(release, 'expected.json')));
  assert.match((await restoreWarningOf(await logIn(await start(), signIn))).at, /^2026-12-01/);
});

test(
  'backup and restore trust a PostgreSQL certificate exactly when serving does',
  { skip: !POSTGRES_URL && 'needs PostgreSQL' },
  async (t) => {
    const { env, folder, spare } = await installationFor(t);
    const certificate = await loadCertificate({ dataDir: folder, host: '127.0.0.1' });
    const overTls = async (settings, query) => ({
      ...settings,
      HRIS_DATABASE_URL: `${(await relayFor(t, settings.HRIS_DATABASE_URL, certificate)).url}?${query}`,
    });
    for (const [index, query] of [
      'sslmode=no-verify',
      `sslmode=verify-full&sslrootcert=${authorityFile(folder)}`,
    ].entries()) {
      const [live, copy] = [await overTls(env, query), path.join(folder, `copy${index}`)];
      await runHris(live, 'admin', 'hr@company.example');
      await runHris(live, 'backup', copy);
      assert.match(
        (await runHris(await overTls(await spare(), query), 'restore', copy)).stdout,
        /hr@company.example/,
      );
    }
    await assert.rejects(
      runHris(await overTls(env, 'sslmode=verify-full'), 'backup', path.join(folder, 'refused')),
      {
        stderr: /^Cannot open the PostgreSQL database: unable to verify/,
      },
    );
  },
);
