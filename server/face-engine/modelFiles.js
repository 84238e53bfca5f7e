import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { StartError } from '../system/startError.js';

/** `scripts/buildModels.js` fills it, and the package ships it. */
export const MODELS_DIR = fileURLToPath(new URL('../../models', import.meta.url));

/**
 * Each model takes the RGB bytes of a square, `size` pixels wide. The score's cuts hold for these exact files,
 * so any others are refused.
 */
export const MODELS = {
  blazeFace: { size: 128, sha256: '97db5952f62e899ae5fda1711ea9199ebc5056f14bc57ce4bc94abf9df0d979a' },
  faceMesh: { size: 192, sha256: '54cdc5c910a1a1585d32bfe7494cfaff554c8e30794f30b8746fee8f552c6982' },
  dlib: { size: 150, sha256: '84296752f303f5152bb03e24663db80cfd5108080a08b85eb6a7b8fee524dee0' },
  faceRes: { size: 224, sha256: '7e042fb8e219626d6a7b9ca209aa0202020229db645be5ee3ee5c04a7dddb999' },
};

export const modelFile = (name, folder = MODELS_DIR) => path.join(folder, `${name}.onnx`);

export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** The names of the models whose files are missing or not the expected ones. */
export const faultyModels = (folder) =>
  Object.keys(MODELS).filter((name) => {
    const file = modelFile(name, folder);
    return !existsSync(file) || sha256Of(readFileSync(file)) !== MODELS[name].sha256;
  });

export function verifyModels(folder) {
  const [faulty] = faultyModels(folder);
  if (!faulty) return;
  throw new StartError(
    `The face model ${modelFile(faulty, folder)} is missing, damaged or of another version. ` +
      'Install the package again, or in a checkout run: npm run build',
  );
}
