import { ByteGraph, byteRange } from './byteGraph.js';
import { scaleOutputs, transpose } from './tensors.js';
import { readWeightFile, unpackWeights } from './weightFiles.js';

const BLOCKS = 13;
const HALVING_BLOCKS = [2, 4, 6, 12];
const PIXELS = { mean: [123.68, 116.779, 103.939], scale: 1 };
const RELU_6 = byteRange(0, 6);

/** The model learnt on blue-green-red pictures; this makes its first filter read red-green-blue. */
function swapRedAndBlue({ shape, data }) {
  const area = shape[2] * shape[3];
  const shifts = [2 * area, 0, -2 * area];
  return { shape, data: data.map((_, index) => data[index + shifts[Math.floor(index / area) % 3]]) };
}

/** FaceRes, a MobileNet v1, up to its pooled features: an aligned face in, 1,024 numbers out. */
export function buildFaceRes(size) {
  const { weightsManifest } = JSON.parse(readWeightFile('faceResManifest'));
  const weights = unpackWeights(weightsManifest, readWeightFile('faceRes'));
  const network = new ByteGraph();

  const biasOf = (name) => weights[`${name}_bn/batchnorm_1/sub`].data;
  const filterOf = (name) => transpose(weights[`${name}/convolution/merged_input`], [3, 2, 0, 1]);
  const depthwiseFilterOf = (name) =>
    scaleOutputs(
      transpose(weights[`${name}/depthwise_kernel`], [2, 3, 0, 1]),
      weights[`${name}_bn/batchnorm_1/mul`].data,
    );

  const first = { filter: swapRedAndBlue(filterOf('conv1')), bias: biasOf('conv1'), stride: 2 };
  let value = network.convolvePicture(PIXELS, first, RELU_6);
  for (let block = 1; block <= BLOCKS; block++) {
    const [depthwise, pointwise] = [`conv_dw_${block}`, `conv_pw_${block}`];
    const stride = HALVING_BLOCKS.includes(block) ? 2 : 1;
    value = network.convolve(
      value,
      { filter: depthwiseFilterOf(depthwise), bias: biasOf(depthwise), stride },
      RELU_6,
    );
    value = network.convolve(value, { filter: filterOf(pointwise), bias: biasOf(pointwise) }, RELU_6);
  }
  return network.graph.encode(size, [network.channelMeans(value)]);
}
