import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { setTimer } from '../../app/services/offline/setTimer.js';
import { createInstallation, setUpCompany, startHris } from '../../server/testing/serverProcess.js';
import { createDisk, launchApp } from './launchApp.js';
import { drained, tlsAdapter } from './realNetwork.js';
import { capture, holdsPictures } from './staff.js';
import { seededRandom } from './world.js';

const KILLS = process.env.HRIS_THOROUGH ? 50 : 4;
// Enough that no account reaches its punches for a day.
const PHONES = process.env.HRIS_THOROUGH ? 16 : 8;

test(`killing the server ${KILLS} times under load loses no acknowledged punch or frame`, async (t) => {
  const installation = await createInstallation();
  let server = await startHris(installation.env);
  const queues = [];
  t.after(async () => {
    await Promise.all(queues.map((queue) => queue.open(null)));
    await server.stop();
    await installation.remove();
  });
  const { hr, hire } = await setUpCompany(server);
  const random = seededRandom(2027);
  const verdicts = new EventEmitter();
  const acknowledged = [];
  let busy = true;

  // These phones discard their receipts, so anything the server forgot stays missing.
  async function keepPunching(person) {
    const disk = createDisk();
    const app = launchApp({
      disk,
      serverAddress: () => server.url,
      adapter: tlsAdapter(server.ca),
      setTimer,
    });
    queues.push(app.queue);
    await app.signIn(person);
    while (busy) {
      const { draft, bytes } = capture(disk);
      await app.queue.save(draft);
      await drained(app.queue);
      const [entry] = app.queue.getState().entries;
      acknowledged.push({ entry, bytes });
      await app.queue.discard(entry);
      verdicts.emit('verdict');
    }
  }

  const people = await Promise.all(Array.from({ length: PHONES }, () => hire()));
  const load = Promise.all(people.map(keepPunching));
  for (let kill = 0; kill < KILLS; kill += 1) {
    for (let more = 1 + random() * 16; more > 0; more -= 1)
      await Promise.race([once(verdicts, 'verdict'), load]);
    await pause(random() * 20);
    await server.stop('SIGKILL');
    server = await startHris(installation.env);
    queues.forEach((queue) => queue.flush());
  }
  busy = false;
  await load;

  const { accessToken } = (await server.clientFor().post('/auth/refresh', { refreshToken: hr.refreshToken }))
    .body;
  const auditor = server.clientFor(accessToken);
  for (const { entry, bytes } of acknowledged) {
    const { body } = await auditor.get(`/attendance/${entry.id}`);
    assert.deepEqual([body.status, body.timestamp], [entry.record.status, entry.record.timestamp]);
    assert.ok(await holdsPictures(auditor, body, bytes), `the frames of ${entry.id}`);
  }
  t.diagnostic(`${acknowledged.length} punches and ${acknowledged.length * 4} frames acknowledged and found`);
});
