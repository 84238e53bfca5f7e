import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from '../testing/apiClient.js';
import { clockInWithFace, enrolmentPhotos } from '../testing/clockInWithFace.js';
import { skipWithoutFaces } from '../testing/faces.js';
import { openSite } from '../testing/punching.js';
import { honestPunch } from '../testing/samples.js';
import { serverFor, setUpCompany } from '../testing/serverProcess.js';

const statuses = (replies) => replies.map(({ status }) => status).sort();

test('two servers on one database and data folder', async (t) => {
  const { server, start } = await serverFor(t);
  const second = await start();
  const company = await setUpCompany(server);
  const { hr, hire, enrol } = company;
  /** Makes `count` calls at once as one person, taking the servers in turn. */
  const onBoth = (person, count, call) =>
    Promise.all(
      Array.from({ length: count }, (_, index) =>
        call([server, second][index % 2].clientFor(person?.accessToken), index),
      ),
    );

  await t.test('simultaneous clock-ins give one that stands', async () => {
    const { uploadProof } = await openSite(company);
    const worker = await hire({ workMode: 'operational' });
    const proofs = await onBoth(worker, 8, uploadProof);
    const replies = await onBoth(worker, 8, (client, index) =>
      client.post('/attendance', honestPunch(Date.now(), proofs[7 - index])),
    );
    assert.deepEqual(statuses(replies.map(expectSuccess)), ['accepted', ...Array(7).fill('rejected')]);
  });

  await t.test('an approval deducts once', async () => {
    const worker = await hire();
    const leave = { type: 'leave', startDate: '2027-03-01', endDate: '2027-03-02' };
    const { id } = expectSuccess(await worker.post('/requests', leave));
    const replies = await onBoth(hr, 6, (client) => client.patch(`/requests/${id}`, { status: 'approved' }));
    assert.deepEqual(statuses(replies), [200, ...Array(5).fill(409)]);
    assert.equal((await worker.get('/me')).body.leaveBalanceDays, 10);
  });

  await t.test('sign-in limits hold across both', async () => {
    const { email } = await hire();
    const replies = await onBoth(null, 14, (client) =>
      client.post('/auth/login', { email, password: 'a guess' }),
    );
    assert.deepEqual(statuses(replies), [...Array(10).fill(401), ...Array(4).fill(429)]);
  });

  await t.test('a face approved on one is known to the other', { skip: skipWithoutFaces }, async () => {
    const pictures = await enrolmentPhotos();
    const worker = await hire();
    await enrol(worker, { pictures });
    assert.equal((await clockInWithFace(second.clientFor(worker.accessToken))).status, 'accepted');

    await enrol(await hire(), { pictures, approve: false });
    const pending = await second.clientFor(hr.accessToken).get('/face-references?status=pending');
    assert.equal(pending.body.items[0].lookAlike.id, worker.id);
  });
});
