import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { generate } from 'selfsigned';
import { DAY_MS } from '../../rules/localTime.js';
import { DATA_FILES } from './dataFolder.js';
import { readOrCreate } from '../system/durableFiles.js';

const ALT_NAME = { dns: 2, ip: 7 };

async function issue(commonName, days, options) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    // A day early, for phones whose clock runs behind.
    notBeforeDate: new Date(Date.now() - DAY_MS),
    notAfterDate: new Date(Date.now() + days * DAY_MS),
    ...options,
  });
  return { cert, key };
}

const issueAuthority = () =>
  issue('Company HR local authority', 3650, {
    extensions: [
      { name: 'basicConstraints', cA: true, pathLenConstraint: 0, critical: true },
      { name: 'keyUsage', keyCertSign: true, cRLSign: true, critical: true },
    ],
  });

// Apple refuses server certificates that last longer than 825 days.
const issueServerCertificate = (ca, names) =>
  issue('Company HR', 800, {
    ca,
    extensions: [
      { name: 'basicConstraints', cA: false, critical: true },
      { name: 'keyUsage', digitalSignature: true, critical: true },
      { name: 'extKeyUsage', serverAuth: true },
      {
        name: 'subjectAltName',
        altNames: names.map((name) =>
          net.isIP(name) ? { type: ALT_NAME.ip, ip: name } : { type: ALT_NAME.dns, value: name },
        ),
      },
    ],
  });

function machineNames(host) {
  const addresses = Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  return [...new Set(['localhost', '127.0.0.1', '::1', os.hostname(), host, ...addresses])].sort();
}

export const authorityFile = (dataDir) => path.join(dataDir, DATA_FILES.tls, 'ca.pem');

/** `{cert, key}`: the company's own, or one for this machine signed by the data folder's authority. */
export async function loadCertificate({ tlsCert, tlsKey, dataDir, host }) {
  if (tlsCert) return { cert: await fs.readFile(tlsCert), key: await fs.readFile(tlsKey) };

  const folder = path.join(dataDir, DATA_FILES.tls);
  const authority = await readOrCreate(path.join(folder, 'authority.json'), issueAuthority);
  await fs.access(authorityFile(dataDir)).catch(() => fs.writeFile(authorityFile(dataDir), authority.cert));

  // Kept, so that a browser's exception outlasts a restart; renewed each year and when an address changes.
  const names = machineNames(host);
  const edition = `${new Date().getUTCFullYear()}-${createHash('sha256').update(names.join()).digest('hex').slice(0, 12)}`;
  return readOrCreate(path.join(folder, `server-${edition}.json`), () =>
    issueServerCertificate(authority, names),
  );
}
