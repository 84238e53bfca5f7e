import { createHash, createPrivateKey, KeyObject, webcrypto, X509Certificate } from 'node:crypto';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { createSecureContext } from 'node:tls';
import * as x509 from '@peculiar/x509';
import { DAY_MS } from '../../rules/localTime.js';
import { nullIfMissing, readOrCreate, replaceDurably } from '../system/durableFiles.js';
import { StartError } from '../system/startError.js';
import { dataFile } from './dataFiles.js';

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const CRITICAL = true;
const { cRLSign, digitalSignature, keyCertSign } = x509.KeyUsageFlags;

const newKeys = () => webcrypto.subtle.generateKey(ECDSA, true, ['sign', 'verify']);

/** The name and keys of a stored `{cert, key}`. */
async function nameAndKeysOf({ cert, key }) {
  const { subjectName, publicKey } = new x509.X509Certificate(cert);
  const der = createPrivateKey(key).export({ type: 'pkcs8', format: 'der' });
  const privateKey = await webcrypto.subtle.importKey('pkcs8', der, ECDSA, true, ['sign']);
  return { name: subjectName, publicKey, privateKey };
}

async function issue(holder, issuer, days, extensions) {
  const certificate = await x509.X509CertificateGenerator.create({
    subject: holder.name,
    issuer: issuer.name,
    publicKey: holder.publicKey,
    signingKey: issuer.privateKey,
    signingAlgorithm: ECDSA,
    // A day early, for phones whose clock runs behind.
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + days * DAY_MS),
    // Strict clients, such as Python 3.13, refuse a chain without key identifiers.
    extensions: [
      ...extensions,
      await x509.SubjectKeyIdentifierExtension.create(holder.publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  });
  const key = KeyObject.from(holder.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return { cert: `${certificate.toString('pem')}\n`, key };
}

const issueAuthority = (identity) =>
  issue(identity, identity, 3650, [
    new x509.BasicConstraintsExtension(true, 0, CRITICAL),
    new x509.KeyUsagesExtension(keyCertSign | cRLSign, CRITICAL),
  ]);

// Apple refuses server certificates that last longer than 825 days.
const issueServerCertificate = async (authority, names) =>
  issue({ name: 'CN=Company HR', ...(await newKeys()) }, await nameAndKeysOf(authority), 800, [
    new x509.BasicConstraintsExtension(false, undefined, CRITICAL),
    new x509.KeyUsagesExtension(digitalSignature, CRITICAL),
    new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
    new x509.SubjectAlternativeNameExtension(
      names.map((value) => ({ type: net.isIP(value) ? 'ip' : 'dns', value })),
    ),
  ]);

function machineNames(host) {
  const addresses = Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  return [...new Set(['localhost', '127.0.0.1', '::1', os.hostname(), host, ...addresses])].sort();
}

export const authorityFile = (dataDir) => path.join(dataFile(dataDir, 'tls'), 'ca.pem');

async function loadAuthority(dataDir) {
  const file = path.join(dataFile(dataDir, 'tls'), 'authority.json');
  let authority = await readOrCreate(file, async () =>
    issueAuthority({ name: 'CN=Company HR local authority', ...(await newKeys()) }),
  );
  // That of release 0.1.0 has no identifier. With the same name and key, devices that trust it go on doing so.
  if (!new x509.X509Certificate(authority.cert).getExtension(x509.SubjectKeyIdentifierExtension)) {
    authority = await issueAuthority(await nameAndKeysOf(authority));
    await replaceDurably(file, JSON.stringify(authority));
  }
  const published = await fs.readFile(authorityFile(dataDir), 'utf8').catch(nullIfMissing);
  if (published !== authority.cert) await replaceDurably(authorityFile(dataDir), authority.cert);
  return authority;
}

async function loadOwnCertificate({ tlsCert, tlsKey }) {
  try {
    const pair = { cert: await fs.readFile(tlsCert), key: await fs.readFile(tlsKey) };
    createSecureContext(pair);
    expiryOf(pair);
    return pair;
  } catch (error) {
    throw new StartError(
      `HRIS_TLS_CERT and HRIS_TLS_KEY must be a certificate and its key, in PEM: ${error.message}`,
    );
  }
}

export const expiryOf = ({ cert }) => Date.parse(new X509Certificate(cert).validTo);

/** `{cert, key}`: the company's own, or one for this machine signed by the data folder's authority. */
export async function loadCertificate(settings) {
  if (settings.tlsCert) return loadOwnCertificate(settings);
  const authority = await loadAuthority(settings.dataDir);

  // Kept, so that a browser's exception outlasts a restart; renewed each year and when an address changes.
  const names = machineNames(settings.host);
  const fingerprint = createHash('sha256')
    .update([authority.cert, ...names].join())
    .digest('hex');
  const file = `server-${new Date().getUTCFullYear()}-${fingerprint.slice(0, 12)}.json`;
  return readOrCreate(path.join(dataFile(settings.dataDir, 'tls'), file), () =>
    issueServerCertificate(authority, names),
  );
}
