// Installs the committed tree outside the checkout, from a tarball and from a git URL, and clocks in on each.
// It compiles SQLite three times, so it is not part of `npm test`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { clockInWithFace, enrolmentPhotos } from '../server/testing/clockInWithFace.js';
import { skipWithoutFaces } from '../server/testing/faces.js';
import { installationFor, setUpCompany } from '../server/testing/serverProcess.js';
import { filesUnder } from './filesUnder.js';

// Without this checkout's npm settings, which a company's machine would not have.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_config_(onnx|local|allow)/i.test(name)),
);
const npm = (cwd, ...words) =>
  String(execFileSync('npm', words, { cwd, env: { ...env, ONNXRUNTIME_NODE_INSTALL: 'skip' } })).trim();

const FOR_BUILDING_ONLY = /node_modules\/@?(expo|react-native|mediapipe|vladmandic|onnx-proto|flatbuffers)\b/;

const SOURCES = {
  tarball: (folder) => path.join(folder, npm('.', 'pack', '--silent', '--pack-destination', folder)),
  'git URL': () => `git+${pathToFileURL(process.cwd())}`,
};

for (const [source, locate] of Object.entries(SOURCES)) {
  test(
    `installed from a ${source}, it serves the web app and judges a clock-in`,
    { skip: skipWithoutFaces },
    async (t) => {
      const { folder, start } = await installationFor(t);
      fs.writeFileSync(path.join(folder, 'package.json'), '{}');
      npm(folder, 'install', locate(folder));
      const installed = Object.keys(
        JSON.parse(fs.readFileSync(path.join(folder, 'package-lock.json'))).packages,
      );
      assert.deepEqual(
        installed.filter((name) => FOR_BUILDING_ONLY.test(name)),
        [],
      );
      const root = path.join(folder, 'node_modules/company-hris');
      assert.equal(fs.existsSync(path.join(root, 'scripts')), false);
      assert.deepEqual(fs.readdirSync(path.join(root, 'models')), fs.readdirSync('models'));

      const program = [path.join(folder, 'node_modules/.bin/hris')];
      const server = await start({}, { program });
      const packed = path.join(root, 'web');
      assert.equal(filesUnder(packed).length, filesUnder('web').length);
      for (const file of filesUnder(packed).filter((name) => !name.endsWith('.br'))) {
        assert.equal((await server.clientFor().get(`/${path.relative(packed, file)}`)).status, 200, file);
      }

      const { hire, enrol } = await setUpCompany(server);
      const worker = await hire();
      await enrol(worker, { pictures: await enrolmentPhotos() });
      assert.equal((await clockInWithFace(worker)).status, 'accepted');

      fs.truncateSync(path.join(root, 'models/dlib.onnx'), 1000);
      await assert.rejects(start({}, { program }), /dlib\.onnx is missing, damaged or of another version/);
    },
  );
}
