import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { describeOverview } from '../desk/overview.js';
import { countReasons, countReview } from '../desk/reviewList.js';
import { listSpotChecks } from '../desk/spotChecks.js';
import { startFaceCheck } from '../faces/faceCheck.js';
import { openDataFolder } from '../host/dataFolder.js';
import { createLog } from '../host/log.js';
import { createTestClock } from '../testing/doubles.js';
import { createPortraits } from './portraits.js';
import { fillSampleCompany } from './sampleCompany.js';
import { STAFF } from './sampleStaff.js';

test('even on a Sunday, after the clocks have changed, each of HR’s screens has something to show', async (t) => {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'hris-test-'));
  const clock = createTestClock('2027-04-04T10:00:00+01:00');
  const parts = {
    ...(await openDataFolder({ dataDir, timeZone: 'Europe/London' })),
    clock,
    log: createLog(),
  };
  t.after(() => parts.db.destroy().then(() => fs.rm(dataDir, { recursive: true })));
  await sql`pragma synchronous = off`.execute(parts.db);
  await fillSampleCompany(parts, 'a sample password');

  const countsOn = async (date) => (await describeOverview(parts, { role: 'hr_admin' }, { date })).counts;
  const { total, present, late, leave, sick } = await countsOn('2027-04-04');
  assert.deepEqual([total, leave, sick], [40, 2, 1]);
  assert.ok(present > 20 && late > 0 && (await countsOn('2027-04-02')).absent > 0);
  const { faceApprovals, corrections } = await countReview(parts);
  assert.deepEqual([faceApprovals, corrections], [1, 1]);
  assert.deepEqual((await countReasons(parts, {})).items.map(({ reason }) => reason).sort(), [
    'already_clocked_out',
    'face_uncertain',
    'missing_clock_out',
    'mock_location',
    'other_phone',
    'outside_geofence',
  ]);
  assert.ok((await listSpotChecks(parts, {})).items.length > 20);
});

test('the face engine finds no face in an enrolled drawing, so none is compared with a visitor', async (t) => {
  const faceCheck = await startFaceCheck({ threads: 1 });
  t.after(faceCheck.close);
  const portrait = createPortraits();
  const enrolled = [...STAFF.keys()].filter((index) => STAFF[index].place === 'office');
  for (const index of enrolled) {
    const photos = await Promise.all(
      ['front', 'left', 'right'].map((pose) => portrait(index, 'enrolment', pose)),
    );
    assert.equal(await faceCheck.recompute(photos), null, STAFF[index].fullName);
  }
});
