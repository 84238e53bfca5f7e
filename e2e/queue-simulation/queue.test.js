import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { BAD_ANSWERS } from './network.js';
import { capture, holdsPictures } from './staff.js';
import { HOUR, MINUTE, workplaceFor } from './workplace.js';

const onPost = (name, times = 1) => Array(times).fill({ name, url: '/attendance' });
const outline = (records) => records.map(({ kind, localTime, status }) => `${kind} ${localTime} ${status}`);
const states = (entries) => entries.map(({ state }) => state);

test('in 08:00 and out 17:00 queued, the app killed, the token expired: one refresh, both sent in order', async (t) => {
  const { company, world, network, phone, punch, reconnect, records, requests, entries } =
    await workplaceFor(t);
  network.online = false;
  const morning = await punch('in');
  phone.sleep(9 * HOUR);
  const evening = await punch('out');
  phone.kill();
  world.jump(HOUR);
  network.log.length = 0;
  await reconnect();

  const stored = await records();
  assert.deepEqual(outline(stored), ['in 08:00 accepted', 'out 17:00 accepted']);
  assert.deepEqual(network.stored, [stored[0].id, stored[1].id]);
  assert.equal(requests('/auth/refresh').length, 1);
  assert.ok(await holdsPictures(company.hr, stored[0], morning));
  assert.ok(await holdsPictures(company.hr, stored[1], evening));
  assert.deepEqual([states(entries()), phone.disk.frames.size], [['answered', 'answered'], 0]);
});

test('a lost reply gives one record, one strike, and no frame is sent twice', async (t) => {
  const { company, world, network, punch, records, requests, entries, person } = await workplaceFor(t);
  company.faceCheck.answer({ faceScore: 0.2 });
  network.faults = onPost('replyLost', 3);
  await punch();
  await world.pass(2 * MINUTE);

  assert.deepEqual(outline(await records()), ['in 08:00 rejected']);
  assert.equal(entries()[0].record.message, 'Face not recognised');
  assert.deepEqual([requests('/attendance').length, requests('/media/frames').length], [4, 1]);
  const { items } = (await company.hr.get('/attendance/review')).body;
  assert.deepEqual(
    items.map(({ type, employee }) => [type, employee.id]),
    [['rejected', person.id]],
  );
});

for (const [how, faults, uploads] of [
  ['in one call', ['dropped'], [2, 0]],
  [
    'one by one if that call is refused, and after a failure only the rest go up',
    ['http415', ...Array(7).fill('none'), 'dropped', 'http415'],
    [2, 18],
  ],
]) {
  test(`a burst keeps its order, and goes up ${how}`, async (t) => {
    const { company, world, network, phone, queue, requests } = await workplaceFor(t);
    const { draft, bytes } = capture(phone.disk, { pictures: Array.from({ length: 17 }) });
    network.faults = [...faults, ...onPost('http422')];
    await queue().save(draft);
    await world.pass(4000);

    assert.deepEqual([requests('/media/frames').length, requests('/media').length], uploads);
    // The post was refused, so the server has not thinned the burst.
    const { photoKey, liveness } = JSON.parse(requests('/attendance')[0].data);
    const keys = [photoKey, ...liveness.frameKeys];
    assert.deepEqual(await Promise.all(keys.map(company.parts.files.read)), bytes);
  });
}

test('killed at any step, a saved punch arrives once with its frames, and nothing is left behind', async (t) => {
  const { company, world, phone, queue, reconnect, records } = await workplaceFor(t);
  let killed = true;
  for (let step = 0; killed; step += 1) {
    company.clock.advance(MINUTE);
    const before = (await records()).length;
    const { draft, bytes } = capture(phone.disk);
    let saved = false;
    phone.ambush(step, phone.kill);
    queue()
      .save(draft)
      .then(() => (saved = true));
    await world.settle();
    killed = !phone.app();
    phone.ambush();
    await reconnect();

    const fresh = (await records()).slice(before);
    assert.ok(saved ? fresh.length === 1 : fresh.length <= 1, `step ${step}`);
    for (const record of fresh) assert.ok(await holdsPictures(company.hr, record, bytes), `step ${step}`);
    assert.equal(phone.disk.frames.size, 0, `step ${step}`);
    for (const entry of queue().getState().entries) await queue().discard(entry);
  }
});

describe('three retries, then "Will send when online", then the timer', () => {
  for (const fault of ['dropped', ...BAD_ANSWERS]) {
    test(fault, async (t) => {
      const { world, network, punch, records, requests, entries } = await workplaceFor(t);
      network.faults = onPost(fault, 4);
      await punch();
      assert.equal(requests('/attendance').length, 4);
      assert.deepEqual([states(entries()), entries()[0].offlineQueued], [['waiting'], true]);

      await world.pass(20_000);
      assert.deepEqual(outline(await records()), ['in 08:00 accepted']);
    });
  }
});

test('a busy server is left alone for as long as it asks, and the punch stays live', async (t) => {
  const { world, network, punch, records, requests } = await workplaceFor(t);
  network.faults = onPost('busy', 2);
  await punch();
  assert.equal(requests('/attendance').length, 2);
  await world.pass(4000);
  assert.deepEqual(
    (await records()).map(({ status, offlineQueued }) => [status, offlineQueued]),
    [['accepted', false]],
  );
});

test('told to wait long, the queue lets the person go and sends afterwards', async (t) => {
  const { world, network, punch, records, requests, entries } = await workplaceFor(t);
  network.faults = onPost('overQuota');
  await punch();
  assert.equal(entries()[0].offlineQueued, true);
  await world.pass(MINUTE);
  assert.equal(requests('/attendance').length, 1);
  await world.pass(20_000);
  assert.deepEqual(outline(await records()), ['in 08:00 accepted']);
});

test('once the person has stopped waiting, a fault they could have put right flags instead of rejecting', async (t) => {
  const { company, world, network, phone, queue, punch, records } = await workplaceFor(t);
  company.faceCheck.answer({ livenessPassed: false });
  await punch();

  network.faults = ['timeout', 'timeout'];
  await queue().save(capture(phone.disk).draft);
  await world.pass(MINUTE);
  assert.deepEqual(
    (await records()).map(({ status }) => status),
    ['rejected', 'flagged'],
  );
});

test('an entry that is backing off holds those behind it', async (t) => {
  const { world, network, punch, records } = await workplaceFor(t);
  network.faults = onPost('http500', 8);
  await punch('in');
  await punch('out');
  assert.deepEqual(await records(), []);
  await world.pass(MINUTE);
  assert.deepEqual(outline(await records()), ['in 08:00 accepted', 'out 08:00 accepted']);
});

test('a frame that is refused or gone is left out, and the punch is flagged', async (t) => {
  const { network, phone, punch, reconnect, records } = await workplaceFor(t);
  network.faults = ['/media/frames', '/media'].map((url) => ({ name: 'http415', url }));
  await punch('in');
  network.online = false;
  await punch('out');
  phone.disk.frames.clear();
  await reconnect();
  assert.deepEqual(
    (await records()).map(({ status, reasons }) => [status, reasons]),
    Array(2).fill(['flagged', ['not_checked']]),
  );
});

test('a refused punch is not retried, stays with its time and the message, and the queue moves on', async (t) => {
  const { world, network, phone, punch, reconnect, records, requests, entries } = await workplaceFor(t);
  network.faults = onPost('http422');
  await punch();
  await punch();
  phone.kill();
  await reconnect();
  await world.pass(10 * MINUTE);

  const { state, localTime, message } = entries()[0];
  assert.deepEqual([state, localTime, message], ['refused', '08:00', 'Refused with 422.']);
  assert.deepEqual([requests('/attendance').length, (await records()).length], [2, 1]);
});

test('a deactivated person sees their punch after being signed out, and it is sent if they return', async (t) => {
  const { company, network, person, punch, reconnect, signIn, records, entries, queue } =
    await workplaceFor(t);
  network.online = false;
  await punch();
  await company.hr.patch(`/employees/${person.id}`, { active: false });
  await reconnect();
  assert.equal(queue().getState().employeeId, null);
  await queue().discard(entries()[0]);
  const [{ employeeName, message }] = entries();
  assert.deepEqual([employeeName, message], [person.fullName, 'Account not active, contact HR']);

  await company.hr.patch(`/employees/${person.id}`, { active: true });
  await signIn(person);
  assert.deepEqual(outline(await records()), ['in 08:00 accepted']);
});

test('on a shared phone a queue waits for its owner, unseen by others', async (t) => {
  const { network, phone, person, punch, hire, signIn, records, entries } = await workplaceFor(t);
  network.online = false;
  await punch();
  await phone.app().signOut();
  assert.deepEqual(entries(), []);

  network.online = true;
  const colleague = await hire();
  await signIn(colleague);
  assert.deepEqual([entries(), await records(), await records(colleague)], [[], [], []]);
  await signIn(person);
  assert.deepEqual(outline(await records()), ['in 08:00 accepted']);
});

test('with the disk full a save fails, and what was queued is still sent', async (t) => {
  const { network, phone, punch, reconnect, records, entries } = await workplaceFor(t);
  network.online = false;
  await punch('in');
  await punch('out');
  phone.disk.isFull = true;
  await assert.rejects(punch(), /No space/);
  await reconnect();
  assert.deepEqual(outline(await records()), ['in 08:00 accepted', 'out 08:00 accepted']);
  assert.deepEqual(states(entries()), ['answered', 'answered']);
});

test('a damaged entry is shown and kept with its frames, and harms no other', async (t) => {
  const { network, phone, punch, reconnect, records, entries } = await workplaceFor(t);
  network.online = false;
  await punch();
  const [key, text] = [...phone.disk.values].find(([name]) => name.startsWith('punch:'));
  phone.disk.values.set(key, text.slice(0, 40));
  await punch();
  await reconnect();
  assert.deepEqual(states(entries()), ['unreadable', 'answered']);
  assert.deepEqual([(await records()).length, phone.disk.frames.size], [1, 4]);
});

test('a verdict is forgotten only once it is seen and the cached day holds it', async (t) => {
  const { queue, punch, entries } = await workplaceFor(t);
  await punch();
  const [entry] = entries();
  await queue().forgetAnswered([entry.id]);
  await queue().markSeen(entry);
  await queue().forgetAnswered([]);
  assert.equal(entries().length, 1);
  await queue().forgetAnswered([entry.id]);
  assert.deepEqual(entries(), []);
});
