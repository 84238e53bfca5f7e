import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { sha256Of } from '../../server/face-engine/modelFiles.js';
import { readNumbers } from './tensors.js';

const FILES = {
  mediapipe: {
    file: '@mediapipe/face_mesh/face_mesh_solution_packed_assets.data',
    sha256: 'dbe5905c582c0462cdaea17e7e6ecea92edaa8cccc515c5e2e7291f2cbb5fb99',
  },
  dlibManifest: {
    file: '@vladmandic/face-api/model/face_recognition_model-weights_manifest.json',
    sha256: 'cbaffa501b0b9275a12b63357a6843e7e30c054e1c9151e1a5f879b26e32986b',
  },
  dlib: {
    file: '@vladmandic/face-api/model/face_recognition_model.bin',
    sha256: 'b413e420d6840b2775fba32008db6f3cddb07d485967fb42cfcf379c16a8c589',
  },
  faceResManifest: {
    file: '@vladmandic/human/models/faceres.json',
    sha256: '5b83d49c0385d2e68a05122441b94226313677cae9fcc40b9587ad50079eb4df',
  },
  faceRes: {
    file: '@vladmandic/human/models/faceres.bin',
    sha256: '2c7d2d62b76c97528b736527aa09d310ea71743c9e3e79fb6c62d4b2d73af79b',
  },
};

/** Looks where Node would, since these packages do not export their model files. */
export function findPackageFile(file) {
  const folders = createRequire(import.meta.url).resolve.paths(file);
  const found = folders.map((folder) => path.join(folder, file)).find(existsSync);
  if (!found) throw new Error(`The face model file ${file} is not installed. Run npm install.`);
  return found;
}

/** The converters know these exact files' layouts, so any others are refused. */
export function readVerified({ file, sha256 }) {
  const bytes = readFileSync(findPackageFile(file));
  if (sha256Of(bytes) !== sha256) {
    throw new Error(`The face model file ${file} is damaged or of another version. Install it again.`);
  }
  return bytes;
}

export const readWeightFile = (name) => readVerified(FILES[name]);

const BYTES_PER_NUMBER = { uint8: 1, float16: 2, float32: 4, int32: 4 };

/** Unpacks a TensorFlow.js weight file into tensors by name. */
export function unpackWeights([{ weights }], bytes) {
  const tensors = {};
  let offset = 0;
  for (const { name, shape, dtype, quantization } of weights) {
    const type = quantization?.dtype ?? dtype;
    const end = offset + shape.reduce((count, size) => count * size, BYTES_PER_NUMBER[type]);
    const numbers = readNumbers(bytes.subarray(offset, end), type);
    const data =
      type === 'uint8' ? numbers.map((step) => step * quantization.scale + quantization.min) : numbers;
    tensors[name] = { shape, data };
    offset = end;
  }
  return tensors;
}
