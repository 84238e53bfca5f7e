import { INPUT, OnnxGraph } from './onnxGraph.js';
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

/** dlib's 29-layer ResNet: an aligned face in, 128 numbers out. */
export function buildDlibResnet(size) {
  const weights = unpackWeights(JSON.parse(readWeightFile('dlibManifest')), readWeightFile('dlib'));
  const graph = new OnnxGraph();
  const relu = (input) => graph.add('Relu', [input]);

  function convolve(input, layer, stride = 1) {
    const scale = weights[`${layer}/scale/weights`].data;
    const shift = weights[`${layer}/scale/biases`].data;
    return graph.convolve(input, {
      filter: scaleOutputs(transpose(weights[`${layer}/conv/filters`], [3, 2, 0, 1]), scale),
      bias: weights[`${layer}/conv/bias`].data.map((bias, channel) => bias * scale[channel] + shift[channel]),
      stride,
      padded: stride === 1,
    });
  }

  const branch = (input, block, stride) =>
    convolve(relu(convolve(input, `${block}/conv1`, stride)), `${block}/conv2`);
  const join = (first, second) => relu(graph.add('Add', [first, second]));

  let value = relu(convolve(INPUT, 'conv32_down', 2));
  value = graph.add('MaxPool', [value], { kernel_shape: [3, 3], strides: [2, 2] });
  for (const { name, blocks, halving, channels, pixels } of STAGES) {
    if (halving) {
      const shortcut = graph.add('AveragePool', [value], { kernel_shape: [2, 2], strides: [2, 2] });
      value = join(graph.grow(branch(value, halving, 2), { pixels }), graph.grow(shortcut, { channels }));
    }
    for (let block = 1; block <= blocks; block++) value = join(branch(value, `${name}_${block}`), value);
  }
  const pooled = graph.add('Flatten', [graph.add('GlobalAveragePool', [value])]);
  return graph.encode(size, [
    graph.add('MatMul', [pooled, graph.constant(weights.fc.data, weights.fc.shape)]),
  ]);
}
