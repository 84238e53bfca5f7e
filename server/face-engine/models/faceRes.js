import { INPUT, OnnxGraph } from './onnxGraph.js';
import { scaleOutputs, transpose } from './tensors.js';
import { readWeightFile, unpackWeights } from './weightFiles.js';

const BLOCKS = 13;
const HALVING_BLOCKS = [2, 4, 6, 12];

/** FaceRes, a MobileNet v1, up to its pooled features: an aligned face in, 1,024 numbers out. */
export function buildFaceRes(size) {
  const { weightsManifest } = JSON.parse(readWeightFile('faceResManifest'));
  const weights = unpackWeights(weightsManifest, readWeightFile('faceRes'));
  const graph = new OnnxGraph();

  function layer(input, name, filter, stride) {
    const bias = weights[`${name}_bn/batchnorm_1/sub`].data;
    return graph.add('Clip', [
      graph.convolve(input, { filter, bias, stride }),
      graph.scalar(0),
      graph.scalar(6),
    ]);
  }
  const fullFilter = (name) => transpose(weights[`${name}/convolution/merged_input`], [3, 2, 0, 1]);
  const depthwiseFilter = (name) =>
    scaleOutputs(
      transpose(weights[`${name}/depthwise_kernel`], [2, 3, 0, 1]),
      weights[`${name}_bn/batchnorm_1/mul`].data,
    );

  let value = layer(INPUT, 'conv1', fullFilter('conv1'), 2);
  for (let block = 1; block <= BLOCKS; block++) {
    const [depthwise, pointwise] = [`conv_dw_${block}`, `conv_pw_${block}`];
    value = layer(value, depthwise, depthwiseFilter(depthwise), HALVING_BLOCKS.includes(block) ? 2 : 1);
    value = layer(value, pointwise, fullFilter(pointwise), 1);
  }
  return graph.encode(size, [graph.add('Flatten', [graph.add('GlobalAveragePool', [value])])]);
}
