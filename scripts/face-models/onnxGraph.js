import onnxProto from 'onnx-proto';

const { ModelProto, AttributeProto, TensorProto } = onnxProto.onnx;
const { INT, INTS, STRING } = AttributeProto.AttributeType;
const DATA_TYPES = new Map([
  [Float32Array, TensorProto.DataType.FLOAT],
  [Uint8Array, TensorProto.DataType.UINT8],
  [Int8Array, TensorProto.DataType.INT8],
  [Int32Array, TensorProto.DataType.INT32],
  [BigInt64Array, TensorProto.DataType.INT64],
]);

const INPUT = 'picture';

/** The domain of the operators that ONNX Runtime adds to the standard. */
export const RUNTIME_DOMAIN = 'com.microsoft';

function attribute([name, value]) {
  if (Array.isArray(value)) return { name, type: INTS, ints: value };
  if (typeof value === 'string') return { name, type: STRING, s: Buffer.from(value) };
  return { name, type: INT, i: value };
}

export function convolutionAttributes({ filter, stride = 1, padded = true }) {
  const [outputs, inputs] = filter.shape;
  return {
    strides: [stride, stride],
    auto_pad: padded ? 'SAME_UPPER' : 'VALID',
    group: inputs === 1 ? outputs : 1,
  };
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

  add(opType, input, attributes = {}, domain = '') {
    const name = `value${this.#nodes.length}`;
    this.#nodes.push({
      opType,
      domain,
      input,
      output: [name],
      attribute: Object.entries(attributes).map(attribute),
    });
    return name;
  }

  /** The input's RGB bytes, rearranged as one plane a colour. */
  picture() {
    return this.add('Transpose', [INPUT], { perm: [0, 3, 1, 2] });
  }

  /** `filter` is laid out [outputs, inputs, height, width]; a depthwise one has a single input. */
  convolve(input, layer) {
    const { filter, bias } = layer;
    const weights = [this.constant(filter.data, filter.shape), ...(bias ? [this.constant(bias)] : [])];
    return this.add('Conv', [input, ...weights], convolutionAttributes(layer));
  }

  /** Appends zeros: more channels, and more rows and columns at the bottom and right. */
  grow(input, { channels = 0, pixels = 0 }, zero = '') {
    if (!channels && !pixels) return input;
    return this.add('Pad', [input, this.integers([0, 0, 0, 0, 0, channels, pixels, pixels]), zero]);
  }

  /** The model's bytes, for one square RGB picture of `size` pixels. */
  encode(size, outputs) {
    const { UINT8, FLOAT } = TensorProto.DataType;
    const shape = { dim: [1, size, size, 3].map((dimValue) => ({ dimValue })) };
    const graph = {
      name: 'face',
      node: this.#nodes,
      initializer: this.#constants,
      input: [{ name: INPUT, type: { tensorType: { elemType: UINT8, shape } } }],
      output: outputs.map((name) => ({ name, type: { tensorType: { elemType: FLOAT } } })),
    };
    return ModelProto.encode({
      irVersion: 8,
      opsetImport: [{ version: 13 }, { domain: RUNTIME_DOMAIN, version: 1 }],
      graph,
    }).finish();
  }
}
