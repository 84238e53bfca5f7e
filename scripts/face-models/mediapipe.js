import { OnnxGraph } from './onnxGraph.js';
import { transpose } from './tensors.js';
import { readTflite } from './tfliteFile.js';
import { readWeightFile } from './weightFiles.js';

const OPERATOR = {
  add: 0,
  concatenate: 2,
  convolve: 3,
  depthwise: 4,
  dequantize: 6,
  maxPool: 17,
  relu: 19,
  reshape: 22,
  pad: 34,
  prelu: 54,
};

const windowOf = (options) => ({ padded: options.byte(0) === 0, stride: options.integer(1) });

const convolution =
  (order) =>
  (graph, { inputs: [input, filter, bias], options }) =>
    graph.convolve(input.value, { filter: transpose(filter, order), bias: bias.data, ...windowOf(options) });

// TensorFlow Lite keeps channels last and ONNX keeps them first, until a reshape flattens the picture.
// Neither model fuses an activation into another operator.
const TRANSLATIONS = {
  [OPERATOR.convolve]: convolution([0, 3, 1, 2]),
  [OPERATOR.depthwise]: convolution([3, 0, 1, 2]),
  [OPERATOR.add]: (graph, { inputs: [first, second] }) => graph.add('Add', [first.value, second.value]),
  [OPERATOR.relu]: (graph, { inputs: [input] }) => graph.add('Relu', [input.value]),
  [OPERATOR.maxPool]: (graph, { inputs: [input] }) =>
    graph.add('MaxPool', [input.value], { kernel_shape: [2, 2], strides: [2, 2] }),
  [OPERATOR.concatenate]: (graph, { inputs, options }) =>
    graph.add(
      'Concat',
      inputs.map((input) => input.value),
      { axis: options.integer(0) },
    ),
  [OPERATOR.reshape]: (graph, { inputs: [input], output }) =>
    graph.add('Reshape', [
      graph.add('Transpose', [input.value], { perm: [0, 2, 3, 1] }),
      graph.integers(output.shape),
    ]),

  // The runtime's own Pad and PRelu leave its fast memory layout, so both are written as convolutions.
  [OPERATOR.pad](graph, { inputs: [input], output }) {
    const [from, to] = [input.shape[3], output.shape[3]];
    const data = new Float32Array(to * from);
    for (let channel = 0; channel < from; channel++) data[channel * from + channel] = 1;
    return graph.convolve(input.value, { filter: { shape: [to, from, 1, 1], data } });
  },
  [OPERATOR.prelu](graph, { inputs: [input, { data: slopes }] }) {
    const scale = (value, data) => graph.convolve(value, { filter: { shape: [data.length, 1, 1, 1], data } });
    const positive = scale(
      graph.add('Relu', [input.value]),
      slopes.map((slope) => 1 - slope),
    );
    return graph.add('Add', [scale(input.value, slopes), positive]);
  },
};

function convert([start, end], size, [darkest, brightest]) {
  const { input, outputs, operators } = readTflite(readWeightFile('mediapipe').subarray(start, end));
  const graph = new OnnxGraph();
  const step = (brightest - darkest) / 255;
  const scaled = graph.add('DequantizeLinear', [graph.picture(), graph.scalar(step)]);
  input.value = darkest ? graph.add('Add', [scaled, graph.scalar(darkest)]) : scaled;
  for (const operator of operators) {
    if (operator.code === OPERATOR.dequantize) operator.output.data = operator.inputs[0].data;
    else operator.output.value = TRANSLATIONS[operator.code](graph, operator);
  }
  return graph.encode(
    size,
    outputs.map((output) => output.value),
  );
}

// The package's loader script lists where each file lies in its one packed asset.
export const buildBlazeFace = (size) => convert([3757224, 3986256], size, [-1, 1]);
export const buildFaceMesh = (size) => convert([2495952, 3737848], size, [0, 1]);
