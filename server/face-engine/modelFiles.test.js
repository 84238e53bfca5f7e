import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { modelFile, MODELS_DIR, verifyModels } from './modelFiles.js';

test('a model that is changed or missing is refused by name', async (t) => {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'hris-test-'));
  t.after(() => fs.rm(folder, { recursive: true }));
  await fs.cp(MODELS_DIR, folder, { recursive: true });
  verifyModels(folder);

  await fs.appendFile(modelFile('faceRes', folder), '\0');
  assert.throws(() => verifyModels(folder), /faceRes\.onnx is missing, damaged/);
  await fs.rm(modelFile('blazeFace', folder));
  assert.throws(() => verifyModels(folder), /blazeFace\.onnx is missing, damaged/);
});

test('every licence that the notice names lies beside the models', async () => {
  const files = await fs.readdir(MODELS_DIR);
  const notice = await fs.readFile(path.join(MODELS_DIR, 'NOTICE.md'), 'utf8');
  const named = new Set(notice.match(/[\w.-]+\.(onnx|txt)/g));
  assert.deepEqual([...named, 'NOTICE.md'].sort(), files.sort());
});
