import onnxProto from 'onnx-proto';

const { ModelProto, AttributeProto, TensorProto } = onnxProto.onnx;
const { INT, INTS, STRING } = AttributeProto.AttributeType;
const DATA_TYPES = new Map([
  [Float32Array, TensorProto.DataType.FLOAT],
  [BigInt64Array, TensorProto.DataType.INT64],
]);

export const INPUT = 'input';

function attribute([name, value]) {
  if (Array.isArray(value)) return { name, type: INTS, ints: value };
  if (typeof value === 'string') return { name, type: STRING, s: Buffer.from(value) };
  return { name, type: INT, i: value };
}

/** Collects the layers of one network. Each method returns the name of the value that it produces. */
export class OnnxGraph {
  #nodes = [];
  #constants = [];

  constant(data, dims = [data.length]) {
    const name = `constant${this.#constants.length}`;
    const rawData = Buffer.from(data.buffer, data.byteOffset, data.byteLength);
    this.#constants.push({ name, dims, dataType: DATA_TYPES.get(data.constructor), rawData });
    return name;
  }

  integers(values) {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  scalar(value) {
    return this.constant(Float32Array.of(value), []);
  }

  add(opType, input, attributes = {}) {
    const name = `value${this.#nodes.length}`;
    this.#nodes.push({ opType, input, output: [name], attribute: Object.entries(attributes).map(attribute) });
    return name;
  }

  /** `filter` is laid out [outputs, inputs, height, width]; a depthwise one has a single input. */
  convolve(input, { filter, bias, stride = 1, padded = true }) {
    const [outputs, inputs] = filter.shape;
    const weights = [this.constant(filter.data, filter.shape), ...(bias ? [this.constant(bias)] : [])];
    return this.add('Conv', [input, ...weights], {
      strides: [stride, stride],
      auto_pad: padded ? 'SAME_UPPER' : 'VALID',
      group: inputs === 1 ? outputs : 1,
    });
  }

  /** Appends zeros: more channels, and more rows and columns at the bottom and right. */
  grow(input, { channels = 0, pixels = 0 }) {
    if (!channels && !pixels) return input;
    return this.add('Pad', [input, this.integers([0, 0, 0, 0, 0, channels, pixels, pixels])]);
  }

  /** The model's bytes, for one square three-channel picture of `size` pixels. */
  encode(size, outputs) {
    const elemType = TensorProto.DataType.FLOAT;
    const shape = { dim: [1, 3, size, size].map((dimValue) => ({ dimValue })) };
    const graph = {
      name: 'face',
      node: this.#nodes,
      initializer: this.#constants,
      input: [{ name: INPUT, type: { tensorType: { elemType, shape } } }],
      output: outputs.map((name) => ({ name, type: { tensorType: { elemType } } })),
    };
    return ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 13 }], graph }).finish();
  }
}
