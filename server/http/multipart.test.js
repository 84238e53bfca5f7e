import assert from 'node:assert/strict';
import { test } from 'node:test';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { createApiClient, formWithFile, injectInto } from '../testing/apiClient.js';
import { receiveFile } from './multipart.js';

test('a file keeps its name, from a browser and from React Native, which percent-encodes it', async () => {
  const app = Fastify().register(multipart);
  app.post('/', async (request) => ({ name: (await receiveFile(request, 100)).filename }));
  const nameOf = async (filename) =>
    (await createApiClient(injectInto(app)).post('/', formWithFile('a', { filename }))).body.name;

  for (const name of ['Staff list.xlsx', 'Gaji (März) 100%.csv', '100%.csv'])
    assert.deepEqual([await nameOf(name), await nameOf(encodeURIComponent(name))], [name, name]);
});
