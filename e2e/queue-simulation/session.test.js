import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BAD_ANSWERS } from './network.js';
import { HOUR, workplaceFor } from './workplace.js';

const onRefresh = (name) => [{ name, url: '/auth/refresh' }];

test('calls that find the token expired share one refresh', async (t) => {
  const { world, phone, requests, person } = await workplaceFor(t);
  world.jump(HOUR);
  const replies = await Promise.all(Array.from({ length: 5 }, () => phone.app().client.api.get('/me')));
  assert.deepEqual(new Set(replies.map(({ data }) => data.id)), new Set([person.id]));
  assert.equal(requests('/auth/refresh').length, 1);
});

for (const fault of ['dropped', 'replyLost', ...BAD_ANSWERS]) {
  test(`a refresh that meets "${fault}" signs nobody out`, async (t) => {
    const { world, network, phone, person } = await workplaceFor(t);
    const { api } = phone.app().client;
    world.jump(HOUR);
    network.faults = onRefresh(fault);
    await assert.rejects(api.get('/me'), (error) => error.isTemporary);
    assert.equal((await api.get('/me')).data.id, person.id);
  });
}

test('a refused refresh ends the session and keeps the queue', async (t) => {
  const { world, network, phone, person, punch, reconnect, signIn, records, queue } = await workplaceFor(t);
  network.online = false;
  await punch();
  world.jump(61 * 24 * HOUR);
  await reconnect();
  assert.deepEqual([queue().getState().employeeId, phone.disk.tokens], [null, null]);

  await signIn(person);
  assert.deepEqual(
    (await records()).map(({ localTime, reasons }) => [localTime, reasons]),
    [['08:00', ['sent_very_late']]],
  );
});

test('a refusal carries the server’s sentence, also on a download, and refreshes nothing', async (t) => {
  const { phone, requests } = await workplaceFor(t);
  const { api } = phone.app().client;
  await assert.rejects(api.get('/attendance/review'), { name: 'ApiError', status: 403, code: 'forbidden' });
  const asBytes = { transformResponse: (text) => new TextEncoder().encode(text).buffer };
  await assert.rejects(api.get('/attendance/review', asBytes), { status: 403, code: 'forbidden' });
  assert.deepEqual(requests('/auth/refresh'), []);
});
