// The registry has no ONNX files of these models, so they are built from the weights that their packages ship.
import { buildDlibResnet } from './dlibResnet.js';
import { buildFaceRes } from './faceRes.js';
import { buildBlazeFace, buildFaceMesh } from './mediapipe.js';

const BUILDERS = {
  blazeFace: buildBlazeFace,
  faceMesh: buildFaceMesh,
  dlib: buildDlibResnet,
  faceRes: buildFaceRes,
};

/** ONNX bytes of the named model, whose one input is a [1, 3, size, size] picture. */
export const buildModel = (name, size) => BUILDERS[name](size);
