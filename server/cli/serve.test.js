import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import https from 'node:https';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import tls from 'node:tls';
import { openDataFolder } from '../host/dataFolder.js';
import { readSettings } from '../host/settings.js';
import { mailboxFor } from '../testing/mailbox.js';
import {
  installationFor,
  runHris,
  serverFor,
  setUpCompany,
  signInAsAdministrator,
  signInWithCode,
} from '../testing/serverProcess.js';

test('a first start gives a private data folder, TLS and an administrator, who is welcomed only until they sign in', async (t) => {
  const { env, server, start } = await serverFor(t);
  await server.stop();
  const second = await start({ HRIS_TIME_ZONE: '' });
  const { hr } = await setUpCompany(second);
  assert.equal(hr.email, 'admin@company.invalid');
  assert.equal((await hr.get('/attendance/today')).body.timeZone, 'Asia/Jakarta');
  for (const name of ['', ...(await fs.readdir(env.HRIS_DATA_DIR, { recursive: true }))]) {
    assert.equal((await fs.stat(path.join(env.HRIS_DATA_DIR, name))).mode & 0o077, 0, name);
  }
  await second.stop();

  const third = await start();
  assert.doesNotMatch(third.output(), /Code:/);
  assert.deepEqual([third.ca, (await third.clientFor(hr.accessToken).get('/me')).status], [server.ca, 200]);
});

test('hris admin creates and recovers an administrator beside a running server', async (t) => {
  const { env, server } = await serverFor(t);
  const { hr, hire } = await setUpCompany(server);
  const leaver = await hire();
  await hr.patch(`/employees/${leaver.id}`, { active: false });
  for (const email of ['new@company.example', leaver.email]) {
    const { role, active } = await signInAsAdministrator(server, env, email);
    assert.deepEqual([role, active], ['hr_admin', true]);
  }
  await assert.rejects(runHris(env, 'admin', 'not an address'), {
    code: 1,
    stderr: 'Enter a valid email address\n',
  });
});

test('the demo is a company of its own, which a restart keeps', async (t) => {
  const { env, server, start } = await serverFor(t);
  await (await start({}, { command: 'demo' })).stop();
  const demo = await start({}, { command: 'demo' });
  const login = { email: 'budi@demo.example', password: /password (\S+)/.exec(demo.output())[1] };
  const { accessToken } = (await demo.clientFor().post('/auth/login', login)).body;
  const { items } = (await demo.clientFor(accessToken).get('/team/pending')).body;
  assert.deepEqual(
    items.map(({ employeeName, days }) => [employeeName, days]),
    [['Sari Wulandari', 2]],
  );
  assert.ok(demo.output().includes(`${env.HRIS_DATA_DIR}-demo`));
  assert.equal((await server.clientFor().post('/auth/login', login)).status, 403);
});

test('codes go out through the configured mail server', async (t) => {
  const mailbox = await mailboxFor(t);
  const { server } = await serverFor(t, { HRIS_SMTP_URL: mailbox.url, HRIS_MAIL_FROM: 'hr@company.example' });
  const email = 'admin@company.invalid';
  await server.clientFor().post('/auth/otp/request', { email });
  const [, code] = /code is (\d{6})/.exec(mailbox.mails[0].text);
  assert.equal((await signInWithCode(server, email, code)).role, 'hr_admin');
});

test('SIGTERM finishes the request in flight, then ends cleanly despite a silent connection', async (t) => {
  const { server } = await serverFor(t);
  const { hr } = await setUpCompany(server);
  const request = https.request(`${server.url}/me`, {
    method: 'PATCH',
    ca: server.ca,
    headers: {
      authorization: `Bearer ${hr.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  request.flushHeaders();
  await once(request, 'continue');
  const silent = tls.connect({ host: '127.0.0.1', port: new URL(server.url).port, ca: server.ca });
  await once(
    silent.on('error', () => {}),
    'secureConnect',
  );

  const stopped = server.stop('SIGTERM');
  while ((await hr.get('/health').catch(() => ({}))).status === 204) await setTimeout(20);
  const [reply] = await once(request.end('{"phone":"0812"}'), 'response');
  assert.equal(JSON.parse((await reply.toArray()).join('')).phone, '0812');
  assert.equal(await stopped, 0);
});

test('a database from a newer release is refused', async (t) => {
  const { env } = await installationFor(t);
  const { db } = await openDataFolder(readSettings(env));
  await db
    .insertInto('kysely_migration')
    .values({ name: '999-future', timestamp: '2099-01-01T00:00:00.000Z' })
    .execute();
  await db.destroy();
  await assert.rejects(runHris(env, 'serve'), { code: 1, stderr: /written by a newer release/ });
});

test('a wrong setting or command is named', async () => {
  const wrong = [
    [{ HRIS_PORT: 'https' }, 'HRIS_PORT must be a port number.'],
    [{ HRIS_TIME_ZONE: 'WIB' }, 'HRIS_TIME_ZONE must be a time zone such as Asia/Jakarta.'],
    [{ HRIS_ALLOW_BROWSER_CLOCKING: 'no' }, 'HRIS_ALLOW_BROWSER_CLOCKING must be true or false.'],
    [{ HRIS_TLS_CERT: 'cert.pem' }, 'Set HRIS_TLS_CERT and HRIS_TLS_KEY together.'],
    [
      { HRIS_TRUST_PROXY: 'true' },
      'HRIS_TRUST_PROXY must be the proxies’ addresses, such as 127.0.0.1,10.0.0.0/24.',
    ],
    [{ HRIS_DATABASE_URL: 'mysql://db' }, 'HRIS_DATABASE_URL must be a postgres:// address.'],
  ];
  for (const [env, message] of wrong) assert.throws(() => readSettings(env), { message });
  await assert.rejects(runHris({}, 'backup'), { code: 1, stderr: /Usage: hris/ });
});

test('a Node that cannot load the server is named', async () => {
  // This switches off the feature that Node 21 and 22.0 to 22.11 lack.
  await assert.rejects(runHris({ NODE_OPTIONS: '--no-experimental-require-module' }, 'serve'), {
    stderr: /^This is Node [\d.]+ The server needs Node 20.19/,
  });
});
