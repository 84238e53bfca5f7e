import ort from 'onnxruntime-node';
import { buildModel } from './models/index.js';

/** Loads a model as a function from colour planes (0 to 255) to its outputs. */
export async function loadNetwork(name, size, { mean = [0, 0, 0], scale = 1, blueFirst = false }) {
  const session = await ort.InferenceSession.create(buildModel(name, size), {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    logSeverityLevel: 3,
  });
  const area = size * size;
  return async (planes) => {
    const input = new Float32Array(planes.length);
    for (let channel = 0; channel < 3; channel++) {
      const target = (blueFirst ? 2 - channel : channel) * area;
      for (let at = 0; at < area; at++)
        input[target + at] = (planes[channel * area + at] - mean[channel]) * scale;
    }
    const outputs = await session.run({ [session.inputNames[0]]: new ort.Tensor(input, [1, 3, size, size]) });
    return session.outputNames.map((output) => outputs[output].data);
  };
}

export const probability = (logit) => 1 / (1 + Math.exp(-logit));
