import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import https from 'node:https';
import net from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { RATE_LIMITS } from '../http/rateLimits.js';
import { connectTo, createApiClient, formWithFile, refusalOf } from '../testing/apiClient.js';
import { deviceFor, eventually } from '../testing/operating.js';
import { samplePdf } from '../testing/samples.js';
import { serverFor, setUpCompany } from '../testing/serverProcess.js';
import { authorityFile, loadCertificate } from './certificates.js';

const NGINX = ['nginx', '/usr/sbin/nginx'].find((program) => spawnSync(program, ['-v']).status === 0);
// Only Linux answers on every address of 127.0.0.0/8, which stand for different callers here.
const skip = !(NGINX && process.platform === 'linux') && 'needs nginx on Linux';

async function freePort() {
  const probe = net.createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs the manual's configuration, with only its addresses and paths changed. Gives `sendFrom(address)`. */
async function nginxFor(t, { folder, env, server }) {
  const { cert, key } = await loadCertificate({ dataDir: env.HRIS_DATA_DIR, host: '127.0.0.1' });
  const [pem, main] = ['site.pem', 'nginx.conf'].map((name) => path.join(folder, name));
  const address = `127.0.0.1:${await freePort()}`;
  const site = (await fs.readFile(new URL('../../docs/nginx.conf', import.meta.url), 'utf8'))
    .replace('listen 443', `listen ${address}`)
    .replace('https://127.0.0.1:8443', server.url)
    .replace('/srv/hris/data/tls/ca.pem', authorityFile(env.HRIS_DATA_DIR))
    .replace(/\/etc\/ssl\/hr\/\w+\.pem/g, pem);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  await fs.writeFile(pem, cert + key);
  await fs.writeFile(
    main,
    `daemon off; master_process off; pid nginx.pid; events {} http { access_log off; ${scratch.join(' ')}\n${site} }`,
  );
  const nginx = spawn(NGINX, ['-p', folder, '-c', main, '-e', 'error.log'], { stdio: 'inherit' });
  t.after(() => nginx.kill());

  const sendFrom = (localAddress) =>
    connectTo(
      `https://${address}`,
      server.ca,
      new https.Agent({ localAddress, keepAlive: true, maxSockets: 8 }),
    );
  await eventually(() =>
    createApiClient(sendFrom('127.0.0.1'))
      .get('/health')
      .catch(() => null),
  );
  return sendFrom;
}

test('behind nginx, as the manual sets it up', { skip }, async (t) => {
  const installation = await serverFor(t, { HRIS_TRUST_PROXY: '127.0.0.1' });
  const { hr } = await setUpCompany(installation.server);
  const sendFrom = await nginxFor(t, installation);
  const hana = createApiClient(sendFrom('127.0.0.2'), () => hr.accessToken);
  const isWarnedOfProxy = async (client) =>
    (await client.get('/server/warnings')).bytes.includes('proxy_not_trusted');

  await t.test('one address that floods stops only itself, whatever it claims to be', async () => {
    const flooder = deviceFor(sendFrom('127.0.0.3'), { 'x-forwarded-for': '127.0.0.2' });
    const renew = (client) => client.post('/auth/refresh', { refreshToken: hr.refreshToken });
    // Sent straight to the server, as nginx would pass them on: thousands of its handshakes could outlast the minute.
    const direct = deviceFor(
      connectTo(
        installation.server.url,
        installation.server.ca,
        new https.Agent({ keepAlive: true, maxSockets: 8 }),
      ),
      { 'x-forwarded-for': '127.0.0.3' },
    );
    await Promise.all(Array.from({ length: RATE_LIMITS.general }, () => direct.get('/auth/options')));
    assert.deepEqual([await renew(flooder), await renew(hana)].map(refusalOf), ['429 too_fast', '200']);
  });

  await t.test('a 5 MB sick note arrives, and a far larger file is refused in our words', async () => {
    const upload = (bytes) =>
      hana.post(
        '/media',
        formWithFile(Buffer.concat([Buffer.from('%PDF-1.4\n'), Buffer.alloc(bytes), samplePdf()])),
      );
    assert.deepEqual([await upload(5e6), await upload(13e6)].map(refusalOf), ['201', '413 too_large']);
  });

  await t.test('HR is warned of a proxy that the server was not told of', async () => {
    const untold = await installation.start({ HRIS_TRUST_PROXY: '' });
    const proxied = deviceFor(untold.send, {
      'x-forwarded-for': '127.0.0.2',
      authorization: `Bearer ${hr.accessToken}`,
    });
    assert.deepEqual([await isWarnedOfProxy(hana), await isWarnedOfProxy(proxied)], [false, true]);
  });
});
