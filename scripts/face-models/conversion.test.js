import assert from 'node:assert/strict';
import { test } from 'node:test';
import ort from 'onnxruntime-node';
import { ByteGraph, byteRange } from './byteGraph.js';
import { readVerified } from './weightFiles.js';

test('weights that are missing or not the expected ones are refused by name', () => {
  assert.throws(
    () => readVerified({ file: '@vladmandic/human/models/none.bin' }),
    /none\.bin is not installed/,
  );
  assert.throws(
    () => readVerified({ file: '@vladmandic/human/models/faceres.json', sha256: '0' }),
    /faceres\.json is damaged/,
  );
});

test('a layer in bytes gives what it would in floats, even for the brightest pixels and largest weights', async () => {
  const pixel = [255, 255, 40];
  const normalise = { mean: [120, 110, 100], scale: 1 / 256 };
  const filters = [
    [1, 1, 1],
    [-1, 0.5, 0.25],
    [0, 0, 0],
  ];
  const bias = [0.5, -0.25, 1];
  const network = new ByteGraph();
  const layer = { filter: { shape: [3, 3, 1, 1], data: Float32Array.from(filters.flat()) }, bias };
  const output = network.channelMeans(network.convolvePicture(normalise, layer, byteRange(-2, 2)));

  const session = await ort.InferenceSession.create(network.graph.encode(1, [output]));
  const results = await session.run({ picture: new ort.Tensor(Uint8Array.from(pixel), [1, 1, 1, 3]) });

  filters.forEach((weights, channel) => {
    const expected = weights.reduce(
      (sum, weight, colour) => sum + weight * (pixel[colour] - normalise.mean[colour]) * normalise.scale,
      bias[channel],
    );
    assert.ok(Math.abs(results[output].data[channel] - expected) < 0.02, `channel ${channel}`);
  });
});
