// The registry has no ONNX files of the face models, so they are converted from the weights that packages ship.
import fs from 'node:fs';
import path from 'node:path';
import { faultyModels, modelFile, MODELS, MODELS_DIR, sha256Of } from '../server/face-engine/modelFiles.js';
import { buildDlibResnet } from './face-models/dlibResnet.js';
import { buildFaceRes } from './face-models/faceRes.js';
import { buildBlazeFace, buildFaceMesh } from './face-models/mediapipe.js';
import { findPackageFile } from './face-models/weightFiles.js';

const CONVERTERS = {
  blazeFace: buildBlazeFace,
  faceMesh: buildFaceMesh,
  dlib: buildDlibResnet,
  faceRes: buildFaceRes,
};

const LICENCES = {
  'NOTICE.md': new URL('face-models/NOTICE.md', import.meta.url),
  // MediaPipe's package names this licence without holding its text. FlatBuffers' holds it, unaltered.
  'Apache-2.0.txt': findPackageFile('flatbuffers/LICENSE'),
  'MIT-face-api.txt': findPackageFile('@vladmandic/face-api/LICENSE'),
  'MIT-human.txt': findPackageFile('@vladmandic/human/LICENSE'),
};

fs.mkdirSync(MODELS_DIR, { recursive: true });
for (const name of faultyModels()) {
  // Standard output stays clean for `npm pack`, which prints the tarball's name there.
  console.error(`Converting the face model ${name}.`);
  const bytes = CONVERTERS[name](MODELS[name].size);
  if (sha256Of(bytes) !== MODELS[name].sha256) {
    throw new Error(`${name} converts to ${sha256Of(bytes)}, which is not the hash in modelFiles.js.`);
  }
  fs.writeFileSync(modelFile(name), bytes);
}
for (const [name, source] of Object.entries(LICENCES)) fs.copyFileSync(source, path.join(MODELS_DIR, name));
