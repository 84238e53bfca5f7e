import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertAll } from '../db/batches.js';
import { newId } from '../db/values.js';
import { expectSuccess, refusalOf } from '../testing/apiClient.js';
import { enrolmentPhotos } from '../testing/clockInWithFace.js';
import { inDatabaseOf } from '../testing/databaseOfProcess.js';
import { createScriptedFaceCheck } from '../testing/doubles.js';
import { readFace, skipWithoutFaces } from '../testing/faces.js';
import { headOfficeFor, openSite, verdictOf } from '../testing/punching.js';
import { honestPunch, uploadCapture } from '../testing/samples.js';
import { serverFor, setUpCompany } from '../testing/serverProcess.js';
import { until } from '../testing/watching.js';
import { openGallery } from './gallerySync.js';

const FACES = 5000;

async function punchShowing(person, face) {
  const poses = ['front', 'left', 'front', 'right'].map((pose) =>
    readFace(`london/${face}/smiling_${pose}.jpg`),
  );
  return honestPunch(Date.now(), await uploadCapture(person, poses));
}

/** Copies the one enrolment until there are `FACES`, all with a template that this model would not recognise. */
async function enrolCrowdWithOldModel(db) {
  const reference = await db.selectFrom('faceReferences').selectAll().executeTakeFirst();
  const employee = await db
    .selectFrom('employees')
    .selectAll()
    .where('id', '=', reference.employeeId)
    .executeTakeFirst();
  const crowd = Array.from({ length: FACES - 1 }, () => newId());
  const copyOf = (id) => ({ ...employee, id, employeeNo: id, email: `${id}@company.example` });
  await db.transaction().execute(async (trx) => {
    await insertAll(trx, 'employees', crowd.map(copyOf));
    const references = crowd.map((employeeId) => ({ ...reference, id: newId(), employeeId }));
    await insertAll(trx, 'faceReferences', references);
    const template = Buffer.alloc(reference.template.length);
    await trx.updateTable('faceReferences').set({ modelVersion: 'older', template }).execute();
  });
}

const outdatedIn = (db) =>
  db.selectFrom('faceReferences').select('id').where('modelVersion', '=', 'older').execute();

test(
  'after a model upgrade with 5,000 faces it listens at once, and misjudges no punch',
  { skip: skipWithoutFaces },
  async (t) => {
    const { server: before, env, start } = await serverFor(t);
    const company = await setUpCompany(before);
    const [clerk, labourer] = [await company.hire(), await company.hire({ workMode: 'operational' })];
    await company.enrol(clerk, { pictures: await enrolmentPhotos() });
    const { uploadProof } = await openSite(company);
    await before.stop();
    await inDatabaseOf(env, enrolCrowdWithOldModel);

    const upgrading = await start();
    const [atOffice, atSite] = [clerk, labourer].map(({ accessToken }) => upgrading.clientFor(accessToken));
    const [impostor, honest] = [await punchShowing(atOffice, '002'), await punchShowing(atOffice, '001')];
    const early = await atOffice.post('/attendance', honest);
    assert.deepEqual([refusalOf(early), early.headers['retry-after']], ['503 busy', '30']);
    assert.equal((await atOffice.get(`/attendance/${honest.id}`)).status, 404);
    const sitePunch = honestPunch(Date.now(), await uploadProof(atSite));
    assert.equal(verdictOf(expectSuccess(await atSite.post('/attendance', sitePunch))), 'accepted');
    assert.equal(await upgrading.stop(), 0);

    // All of them would take minutes, so only a few are left for the next start.
    await inDatabaseOf(env, async (db) => {
      const { length: left, 40: cut } = (await outdatedIn(db)).sort((a, b) => (a.id < b.id ? -1 : 1));
      assert.ok(left > FACES / 2 && left < FACES, `${left} left`);
      await db.updateTable('faceReferences').set({ inForce: 0 }).where('id', '>', cut.id).execute();
    });
    const phone = (await start()).clientFor(clerk.accessToken);
    const reasonsFor = (punch) => until(async () => (await phone.post('/attendance', punch)).body.reasons);
    assert.ok((await reasonsFor(impostor)).includes('face_not_recognised'));
    assert.deepEqual(await reasonsFor(honest), []);
  },
);

test('a face whose photos cannot be read is flagged, and made again once they can', async (t) => {
  const { parts, punch, clock, faceCheck } = await headOfficeFor(t);
  faceCheck.modelVersion = 'next';
  parts.gallery = await openGallery({ ...parts, files: { read: async () => null } });
  assert.equal(verdictOf(await punch()), 'flagged: not_checked');

  clock.advance(86_400_000);
  parts.gallery = await openGallery(parts);
  assert.equal(verdictOf(await punch()), 'accepted');
});

test('a failure while templates are made again holds punches back, and is tried again', async (t) => {
  const { parts, worker } = await headOfficeFor(t);
  const { recompute, ...rest } = createScriptedFaceCheck();
  const faceCheck = {
    ...rest,
    modelVersion: 'next',
    recompute: () => Promise.reject(new Error('No memory')),
  };
  const logged = [];
  const gallery = await openGallery({
    ...parts,
    faceCheck,
    log: { error: ({ err }) => logged.push(err.message) },
  });
  assert.deepEqual([logged[0], faceCheck.templates.size], ['No memory', 0]);

  faceCheck.recompute = recompute;
  await assert.rejects(gallery.catchUp(), { status: 503 });
  await until(() =>
    gallery.catchUp().then(
      () => true,
      () => false,
    ),
  );
  assert.equal(String(faceCheck.templates.get(worker.id)), 'recomputed');
});
