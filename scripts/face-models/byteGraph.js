import { convolutionAttributes, OnnxGraph, RUNTIME_DOMAIN } from './onnxGraph.js';

// Processors without VNNI add pairs of byte products in 16 bits, which weights beyond ±64 can overflow.
const LARGEST_WEIGHT = 64;
const LARGEST_DEPTHWISE_WEIGHT = 127;
const MID_GREY = 114;

/** How a byte stands for the numbers from `low` to `high`. Others are clamped, so a low of 0 is a ReLU. */
export function byteRange(low, high) {
  const scale = (high - low) / 255;
  return { scale, zero: Math.round(-low / scale) };
}

function quantiseFilter({ shape, data }) {
  const perOutput = data.length / shape[0];
  const limit = shape[1] === 1 ? LARGEST_DEPTHWISE_WEIGHT : LARGEST_WEIGHT;
  const steps = new Int8Array(data.length);
  const scales = Float32Array.from({ length: shape[0] }, (_, output) => {
    const weights = data.subarray(output * perOutput, (output + 1) * perOutput);
    // The floor keeps the bias of a dead channel within 32 bits.
    const scale = weights.reduce((largest, weight) => Math.max(largest, Math.abs(weight)), 1e-4) / limit;
    steps.set(
      weights.map((weight) => Math.round(weight / scale)),
      output * perOutput,
    );
    return scale;
  });
  return { steps, scales };
}

/**
 * Builds a network that computes in bytes, at about half the cost of floats.
 * Its values are `{ name, scale, zero }`: the number is (byte − zero) × scale.
 */
export class ByteGraph {
  graph = new OnnxGraph();

  #zeroOf = ({ zero }) => this.graph.constant(Uint8Array.of(zero), []);
  #rangeOf = (value) => [this.graph.scalar(value.scale), this.#zeroOf(value)];
  #operand = (value) => [value.name, ...this.#rangeOf(value)];

  /** The first layer, for a network that expects (pixel − mean) × scale. The mean is folded into the bias. */
  convolvePicture({ mean, scale }, layer, range) {
    const { shape, data } = layer.filter;
    const area = shape[2] * shape[3];
    const bias = Float32Array.from(layer.bias);
    data.forEach((weight, index) => {
      const plane = Math.floor(index / area);
      bias[Math.floor(plane / 3)] += weight * (MID_GREY - mean[plane % 3]) * scale;
    });
    return this.convolve({ name: this.graph.picture(), scale, zero: MID_GREY }, { ...layer, bias }, range);
  }

  convolve(input, layer, range) {
    const { graph } = this;
    const { steps, scales } = quantiseFilter(layer.filter);
    const filter = [
      graph.constant(steps, layer.filter.shape),
      graph.constant(scales),
      graph.constant(new Int8Array(scales.length)),
    ];
    const bias = Int32Array.from(layer.bias, (value, output) =>
      Math.round(value / (input.scale * scales[output])),
    );
    const inputs = [...this.#operand(input), ...filter, ...this.#rangeOf(range), graph.constant(bias)];
    return { ...range, name: graph.add('QLinearConv', inputs, convolutionAttributes(layer)) };
  }

  sum(first, second, range) {
    const inputs = [...this.#operand(first), ...this.#operand(second), ...this.#rangeOf(range)];
    return { ...range, name: this.graph.add('QLinearAdd', inputs, {}, RUNTIME_DOMAIN) };
  }

  maxPool(input, window) {
    return { ...input, name: this.graph.add('MaxPool', [input.name], window) };
  }

  averagePool(input, window) {
    const inputs = [...this.#operand(input), ...this.#rangeOf(input)];
    return { ...input, name: this.graph.add('QLinearAveragePool', inputs, window, RUNTIME_DOMAIN) };
  }

  grow(input, growth) {
    return { ...input, name: this.graph.grow(input.name, growth, this.#zeroOf(input)) };
  }

  /** Leaves bytes behind: the name of each channel's mean, as floats. */
  channelMeans(input) {
    const { graph } = this;
    return graph.add('Flatten', [
      graph.add('GlobalAveragePool', [graph.add('DequantizeLinear', this.#operand(input))]),
    ]);
  }
}
