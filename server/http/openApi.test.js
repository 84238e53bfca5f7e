import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { companyFor } from '../testing/testCompany.js';

test('docs/openapi.json describes the routes as they are; if not, run `npm run docs:api`', async (t) => {
  const { nobody } = await companyFor(t);
  const written = JSON.parse(fs.readFileSync(new URL('../../docs/openapi.json', import.meta.url)));
  assert.deepEqual(written, (await nobody.get('/openapi.json')).body);
});
