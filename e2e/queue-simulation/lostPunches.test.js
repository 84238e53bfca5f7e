import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { setTimer } from '../../app/services/offline/setTimer.js';
import { verdictOf } from '../../server/testing/punching.js';
import {
  installationFor,
  runHris,
  setUpCompany,
  signInAsAdministrator,
  signInEmployee,
} from '../../server/testing/serverProcess.js';
import { POSTGRES_URL } from '../../server/testing/testDatabase.js';
import { createBackups } from './backups.js';
import { createDisk, launchApp } from './launchApp.js';
import { drained, tlsAdapter } from './realNetwork.js';
import { capture, holdsPictures, readHome } from './staff.js';
import { HOUR, MINUTE, workplaceFor } from './workplace.js';

const DAY = 24 * HOUR;
const outline = (records) =>
  records.map((record) => `${record.kind} ${record.localTime} ${verdictOf(record)}`);

async function backedUpWorkplace(t) {
  const workplace = await workplaceFor(t);
  const { company, person, network, phone } = workplace;
  const backups = createBackups({ company, people: [person], network });
  await backups.take();
  const kept = () =>
    [...phone.disk.values].filter(([key]) => key.startsWith('punch:')).map(([, text]) => text);
  return { ...workplace, backups, kept };
}

test('a clock-out made after an unnoticed loss sends the clock-in first, and is accepted live', async (t) => {
  const { phone, queue, punch, records, backups } = await backedUpWorkplace(t);
  await punch('in');
  await readHome(queue());
  await backups.restore();
  phone.sleep(9 * HOUR);
  await punch('out');
  const stored = await records();
  assert.deepEqual(outline(stored), ['in 08:00 flagged: sent_again', 'out 17:00 accepted']);
  assert.equal(stored[1].offlineQueued, false);
});

test('a half-sent punch uploads its frames again', async (t) => {
  const { company, network, punch, reconnect, records, requests, backups } = await backedUpWorkplace(t);
  network.faults = Array(4).fill({ name: 'dropped', url: '/attendance' });
  const pictures = await punch();
  await backups.restore();
  await reconnect();
  const [record] = await records();
  assert.deepEqual([record.status, requests('/media/frames').length], ['accepted', 2]);
  assert.ok(await holdsPictures(company.hr, record, pictures));
});

test('a punch that HR has rejected since its verdict comes back rejected', async (t) => {
  const { company, queue, punch, reconnect, records, backups } = await backedUpWorkplace(t);
  await punch();
  await readHome(queue());
  await company.hr.patch(`/attendance/${(await records())[0].id}`, { status: 'rejected', reason: 'A photo' });
  await reconnect();
  await backups.restore();
  await reconnect();
  assert.deepEqual(outline(await records()), ['in 08:00 rejected: sent_again']);
});

test('a receipt holds no position, lasts a week by both clocks, and goes only once the server has the punch', async (t) => {
  const { company, world, phone, queue, punch, reconnect, backups, kept } = await backedUpWorkplace(t);
  await punch();
  await readHome(queue());
  assert.doesNotMatch(kept()[0], /106\.8|faceScore/);

  phone.sleep(7 * DAY - MINUTE);
  phone.setClock(400 * DAY);
  await reconnect();
  assert.equal(kept().length, 1);

  phone.setClock(0);
  await backups.restore();
  phone.sleep(3 * DAY);
  await reconnect();
  assert.equal((await company.hr.get('/attendance/review')).body.items[0].record.reasons[0], 'sent_again');
  assert.equal(kept().length, 1);

  world.jump(7 * DAY + MINUTE);
  await reconnect();
  assert.deepEqual(kept(), []);
});

test('a lost punch that the server will not take back is shown, and holds up no other', async (t) => {
  const { network, queue, punch, entries, backups } = await backedUpWorkplace(t);
  await punch();
  await readHome(queue());
  await backups.restore();
  network.faults = [{ name: 'http422', url: '/attendance/sent-again' }];
  await punch();
  assert.deepEqual(
    entries().map(({ state, localTime }) => `${localTime} ${state}`),
    ['08:00 refused', '08:00 answered'],
  );
});

/** A real server process, and a phone that follows it to each new address. */
async function realWorkplace(t) {
  const installation = await installationFor(t);
  const office = { installation, server: await installation.start() };
  const { hire } = await setUpCompany(office.server);
  // With no face enrolled, a queued punch is flagged.
  const person = await hire();
  const disk = createDisk();
  const adapter = (config) => tlsAdapter(office.server.ca)(config);
  const app = launchApp({ disk, serverAddress: () => office.server.url, adapter, setTimer });
  t.after(() => app.queue.open(null));
  await app.signIn(person);

  async function punch(kind) {
    await app.queue.unfollow(await app.queue.save(capture(disk, { kind }).draft));
    await drained(app.queue);
    const { record } = app.queue.getState().entries.at(-1);
    await readHome(app.queue);
    return record;
  }
  const resent = (count) =>
    new Promise((resolve) =>
      app.queue.subscribe(() => app.queue.getState().resentCount === count && resolve()),
    );

  async function assertBack(records) {
    for (const { id, status, reasons, timestamp } of records) {
      const { data } = await app.client.api.get(`/attendance/${id}`);
      assert.deepEqual(
        [data.status, data.reasons, data.timestamp],
        [status, [...reasons, 'sent_again'], timestamp],
      );
    }
  }
  return Object.assign(office, { person, app, punch, resent, assertBack });
}

test('after `hris restore`, signing in again sends the punches made since the backup', async (t) => {
  const office = await realWorkplace(t);
  const { installation, person, app, punch, resent, assertBack } = office;
  const backup = path.join(installation.folder, 'backup');
  await runHris(installation.env, 'backup', backup);
  const records = [await punch('in'), await punch('out')];
  await office.server.stop();

  const restored = await installationFor(t);
  await runHris(restored.env, 'restore', backup);
  office.server = await restored.start();
  const hr = await signInAsAdministrator(office.server, restored.env);
  await Promise.all([resent(2), app.signIn(await signInEmployee(office.server, hr, person))]);
  await assertBack(records);
});

test(
  'a lost write-ahead log is made good at the next foreground',
  { skip: Boolean(POSTGRES_URL) },
  async (t) => {
    const office = await realWorkplace(t);
    const { installation, app, punch, resent, assertBack } = office;
    const file = path.join(installation.env.HRIS_DATA_DIR, 'hris.sqlite');
    await office.server.stop();
    const checkpointed = await fs.readFile(file);
    office.server = await installation.start();
    const records = [await punch('in'), await punch('out')];
    await office.server.stop('SIGKILL');
    // The file as it was, so that the test need not race the timed checkpoint.
    await fs.writeFile(file, checkpointed);
    await Promise.all(['-wal', '-shm'].map((suffix) => fs.rm(file + suffix, { force: true })));

    office.server = await installation.start();
    await Promise.all([resent(2), app.queue.catchUp()]);
    await assertBack(records);
  },
);
