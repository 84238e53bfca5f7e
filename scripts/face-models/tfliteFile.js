import { ByteBuffer } from 'flatbuffers';
import { readNumbers } from './tensors.js';

const TENSOR_TYPES = ['float32', 'float16', 'int32'];

/** A FlatBuffers table, whose fields are read by their position in TensorFlow Lite's schema. */
class Table {
  constructor(buffer, pointer) {
    this.buffer = buffer;
    this.start = buffer.__indirect(pointer);
  }

  #read(field, absent, reader) {
    const offset = this.buffer.__offset(this.start, 4 + 2 * field);
    return offset ? reader(this.start + offset) : absent;
  }

  #list(field, reader) {
    return this.#read(field, [], (at) => {
      const first = this.buffer.__vector(at);
      return Array.from({ length: this.buffer.__vector_len(at) }, (_, index) => reader(first + 4 * index));
    });
  }

  byte = (field) => this.#read(field, 0, (at) => this.buffer.readInt8(at));
  integer = (field) => this.#read(field, 0, (at) => this.buffer.readInt32(at));
  table = (field) => this.#read(field, null, (at) => new Table(this.buffer, at));
  integers = (field) => this.#list(field, (at) => this.buffer.readInt32(at));
  tables = (field) => this.#list(field, (at) => new Table(this.buffer, at));
  bytes = (field) =>
    this.#read(field, new Uint8Array(), (at) => {
      const first = this.buffer.__vector(at);
      return this.buffer.bytes().subarray(first, first + this.buffer.__vector_len(at));
    });
}

/** The main graph of a .tflite file. Operators share tensor objects, and `options` is the raw table. */
export function readTflite(bytes) {
  const model = new Table(new ByteBuffer(bytes), 0);
  const codes = model.tables(1).map((code) => Math.max(code.byte(0), code.integer(3)));
  const [graph] = model.tables(2);
  const buffers = model.tables(4);
  const tensors = graph.tables(0).map((tensor) => ({
    shape: tensor.integers(0),
    data: readNumbers(buffers[tensor.integer(2)].bytes(0), TENSOR_TYPES[tensor.byte(1)]),
  }));
  const tensorsAt = (table, field) => table.integers(field).map((index) => tensors[index]);
  return {
    input: tensorsAt(graph, 1)[0],
    outputs: tensorsAt(graph, 2),
    operators: graph.tables(3).map((operator) => ({
      code: codes[operator.integer(0)],
      inputs: tensorsAt(operator, 1),
      output: tensorsAt(operator, 2)[0],
      options: operator.table(4),
    })),
  };
}
