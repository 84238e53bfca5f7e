// Run once for each release that changes what is stored, and commit the result. Never remake an earlier one.
import fs from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { DATA_FILES } from '../server/host/dataFiles.js';
import { openDataFolder } from '../server/host/dataFolder.js';
import { VERSION } from '../server/system/version.js';
import { expectSuccess } from '../server/testing/apiClient.js';
import { createTestClock } from '../server/testing/doubles.js';
import { describeReply, FIXTURES } from '../server/testing/releaseFixtures.js';
import { PASSWORD, requestFor, ROUTE_SAMPLES } from '../server/testing/routeSamples.js';
import { honestPunch, uploadCapture } from '../server/testing/samples.js';
import { sampleWorldFor } from '../server/testing/sampleWorld.js';
import { filesUnder } from './filesUnder.js';

const folder = path.join(FIXTURES, VERSION);
const dataDir = path.join(folder, 'data');
await fs.mkdir(folder);
await fs.mkdir(dataDir);

let stop;
const clock = createTestClock('2026-12-01T01:02:00Z');
const world = await sampleWorldFor({ after: (cleanUp) => (stop = cleanUp) }, { clock });
const { hr, owner, parts } = world;

// One of everything that the API can store. The pictures are plain grey.
for (const [name, sample] of Object.entries(ROUTE_SAMPLES)) {
  const request = requestFor(name, await sample({ ...world, month: '2026-12' }, owner));
  const reply = await owner.call(...request);
  if (reply.status === 403) expectSuccess(await hr.call(...request));
}
const atHeadOffice = await world.hire({ fullName: 'Nguyễn Thị Hà' });
await world.enrol(atHeadOffice);
for (const fields of [{ mocked: true }, { kind: 'out' }]) {
  const proof = await uploadCapture(atHeadOffice);
  expectSuccess(await atHeadOffice.post('/attendance', honestPunch(clock.now(), { ...proof, ...fields })));
  clock.advance(9 * 3_600_000);
}
clock.advance(7 * 86_400_000);

const each = async (table, toUrl, where = sql`1 = 1`) =>
  (await parts.db.selectFrom(table).selectAll().where(where).execute()).map(toUrl);
const urls = [
  ...[
    '/employees',
    '/locations',
    '/sites',
    '/holidays',
    '/calendar',
    '/face-references',
    '/attendance/review',
    '/attendance/corrections',
    `/attendance?month=2019-12&employeeId=${owner.id}`,
    '/company',
    '/inbox',
    '/audit?limit=200',
  ],
  ...(await each('sites', ({ id }) => `/sites/${id}/qr`)),
  ...(await each('attendance', ({ id }) => `/attendance/${id}`)),
  ...(await each('requests', ({ id }) => `/requests/${id}`)),
  ...(await each('slips', ({ id }) => `/slips/${id}`)),
  ...(await each('media', ({ key }) => `/media/${key}`, sql`purpose is not null`)),
];
const replies = {};
for (const url of urls) replies[url] = describeReply(await hr.get(url));
await fs.writeFile(
  path.join(folder, 'expected.json'),
  JSON.stringify({ signIn: { email: hr.email, password: PASSWORD }, replies }),
);

await sql`pragma page_size = 1024`.execute(parts.db);
await sql`vacuum into ${path.join(dataDir, DATA_FILES.database)}`.execute(parts.db);
await fs.cp(parts.files.root, path.join(dataDir, DATA_FILES.media), { recursive: true });
await stop();
await (await openDataFolder({ dataDir })).db.destroy();
console.log(`Wrote ${filesUnder(folder).length} files to ${folder}`);
