// The registry has no ONNX files of these models, so they are built from the weights that their packages ship.
import { buildDlibResnet } from './dlibResnet.js';
import { buildFaceRes } from './faceRes.js';
import { buildBlazeFace, buildFaceMesh } from './mediapipe.js';

export { verifyWeightFiles } from './weightFiles.js';

const BUILDERS = {
  blazeFace: buildBlazeFace,
  faceMesh: buildFaceMesh,
  dlib: buildDlibResnet,
  faceRes: buildFaceRes,
};

/** ONNX bytes of the named model, whose one input is the RGB bytes of a picture, [1, size, size, 3]. */
export const buildModel = (name, size) => BUILDERS[name](size);
