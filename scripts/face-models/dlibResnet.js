import { ByteGraph, byteRange } from './byteGraph.js';
import { scaleOutputs, transpose } from './tensors.js';
import { readWeightFile, unpackWeights } from './weightFiles.js';

// After the first stage, each begins by halving the picture. Its shortcut is padded with zeros to the
// new channel count, and the last two branches come out a pixel smaller than their shortcuts.
const STAGES = [
  { name: 'conv32', blocks: 3 },
  { name: 'conv64', blocks: 3, halving: 'conv64_down', channels: 32 },
  { name: 'conv128', blocks: 2, halving: 'conv128_down', channels: 64 },
  { name: 'conv256', blocks: 2, halving: 'conv256_down', channels: 128, pixels: 1 },
  { blocks: 0, halving: 'conv256_down_out', pixels: 1 },
];

const PIXELS = { mean: [122.782, 117.001, 104.298], scale: 1 / 256 };

// Every layer was batch-normalised to a spread near 1, so fixed ranges do and no calibration photos are needed.
const RECTIFIED = byteRange(0, 8);
const SIGNED = byteRange(-8, 8);
const SUMMED = byteRange(0, 14);

/** dlib's 29-layer ResNet: an aligned face in, 128 numbers out. */
export function buildDlibResnet(size) {
  const weights = unpackWeights(JSON.parse(readWeightFile('dlibManifest')), readWeightFile('dlib'));
  const network = new ByteGraph();

  function layer(name, stride) {
    const scale = weights[`${name}/scale/weights`].data;
    const shift = weights[`${name}/scale/biases`].data;
    return {
      filter: scaleOutputs(transpose(weights[`${name}/conv/filters`], [3, 2, 0, 1]), scale),
      bias: weights[`${name}/conv/bias`].data.map((bias, channel) => bias * scale[channel] + shift[channel]),
      stride,
      padded: stride === 1,
    };
  }

  function branch(input, block, stride) {
    const inner = network.convolve(input, layer(`${block}/conv1`, stride), RECTIFIED);
    return network.convolve(inner, layer(`${block}/conv2`, 1), SIGNED);
  }

  let value = network.convolvePicture(PIXELS, layer('conv32_down', 2), RECTIFIED);
  value = network.maxPool(value, { kernel_shape: [3, 3], strides: [2, 2] });
  for (const { name, blocks, halving, channels, pixels } of STAGES) {
    if (halving) {
      const halved = network.grow(branch(value, halving, 2), { pixels });
      const shortcut = network.averagePool(value, { kernel_shape: [2, 2], strides: [2, 2] });
      value = network.sum(halved, network.grow(shortcut, { channels }), SUMMED);
    }
    for (let block = 1; block <= blocks; block++)
      value = network.sum(branch(value, `${name}_${block}`, 1), value, SUMMED);
  }
  const { graph } = network;
  const projection = graph.constant(weights.fc.data, weights.fc.shape);
  return graph.encode(size, [graph.add('MatMul', [network.channelMeans(value), projection])]);
}
