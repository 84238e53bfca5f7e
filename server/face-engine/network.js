import ort from 'onnxruntime-node';
import { modelFile } from './modelFiles.js';

// Worker threads already use every core, and the runtime's own threads would only spin.
const OPTIONS = { intraOpNumThreads: 1, interOpNumThreads: 1, logSeverityLevel: 3 };

/** Loads a model as a function from the RGB bytes of a square crop to its outputs. */
export async function loadNetwork(name, size) {
  const session = await ort.InferenceSession.create(modelFile(name), OPTIONS);
  return async (crop) => {
    const outputs = await session.run({ [session.inputNames[0]]: new ort.Tensor(crop, [1, size, size, 3]) });
    return session.outputNames.map((output) => outputs[output].data);
  };
}

export const probability = (logit) => 1 / (1 + Math.exp(-logit));
