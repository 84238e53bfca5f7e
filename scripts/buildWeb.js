import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { filesUnder } from './filesUnder.js';

const STAMP = 'web/.sources';
const COMPRESSIBLE = /\.(js|css|html|ttf|wasm)$/;

function fingerprintSources() {
  const sources = [
    ...filesUnder('app', ['__tests__', 'node_modules', 'android', 'ios']),
    ...filesUnder('rules'),
    'package.json',
  ];
  const digest = createHash('sha256');
  for (const file of sources) digest.update(file).update(fs.readFileSync(file));
  return digest.digest('hex');
}

const fingerprint = fingerprintSources();
if (!fs.existsSync(STAMP) || fs.readFileSync(STAMP, 'utf8') !== fingerprint) {
  // Standard output stays clean for `npm pack`, which prints the tarball's name there.
  console.error('Building the web app.');
  execSync('npm run --silent build:web', {
    cwd: path.resolve('app'),
    stdio: ['ignore', process.stderr, 'inherit'],
  });
  for (const file of filesUnder('web').filter((name) => COMPRESSIBLE.test(name))) {
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    fs.writeFileSync(`${file}.br`, brotliCompressSync(fs.readFileSync(file), { params }));
  }
  fs.writeFileSync(STAMP, fingerprint);
}
