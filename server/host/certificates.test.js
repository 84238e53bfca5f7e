import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { installationFor, runHris } from '../testing/serverProcess.js';
import { authorityFile, loadCertificate } from './certificates.js';

const skip = !/^OpenSSL 3/.test(spawnSync('openssl', ['version']).stdout) && 'needs OpenSSL 3';

test(
  'a strict client accepts the local certificates, and an authority of 0.1.0 stays trusted',
  { skip },
  async (t) => {
    const { folder } = await installationFor(t);
    const openssl = (words, input) =>
      execFileSync('openssl', words, { cwd: folder, input, encoding: 'utf8', stdio: 'pipe' });
    const verify = (cert, authority, ...flags) =>
      openssl(
        ['verify', ...flags, '-verify_ip', '::1', '-verify_hostname', 'localhost', '-CAfile', authority],
        cert,
      );

    openssl([
      ...'req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -keyout old.key -out old.pem -subj /CN=Old'.split(
        ' ',
      ),
      ...['subjectKeyIdentifier=none', 'authorityKeyIdentifier=none'].flatMap((extension) => [
        '-addext',
        extension,
      ]),
    ]);
    const [cert, key] = await Promise.all(
      ['old.pem', 'old.key'].map((name) => fs.readFile(path.join(folder, name), 'utf8')),
    );
    await fs.mkdir(path.join(folder, 'tls'));
    await fs.writeFile(path.join(folder, 'tls/authority.json'), JSON.stringify({ cert, key }));

    for (const dataDir of [path.join(folder, 'new'), folder]) {
      const served = await loadCertificate({ dataDir, host: '127.0.0.1' });
      assert.match(verify(served.cert, authorityFile(dataDir), '-x509_strict'), /OK/);
      if (dataDir === folder) assert.match(verify(served.cert, 'old.pem'), /OK/);
    }
  },
);

test('a file that is no certificate is named', async (t) => {
  const { env } = await installationFor(t, { HRIS_TLS_CERT: process.argv[1], HRIS_TLS_KEY: process.argv[1] });
  await assert.rejects(runHris(env, 'serve'), { stderr: /^HRIS_TLS_CERT and HRIS_TLS_KEY must be/ });
});
