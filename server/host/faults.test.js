import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { formWithFile, refusalOf } from '../testing/apiClient.js';
import { headOfficeFor } from '../testing/punching.js';
import { freshPicture } from '../testing/samples.js';
import { companyFor, NO_RATE_LIMITS } from '../testing/testCompany.js';
import { POSTGRES_URL } from '../testing/testDatabase.js';
import { createLog } from './log.js';

/** Makes the last write of a punch fail as each engine does on a full disk. Returns how to undo it. */
async function fillDisk(db) {
  const run = (statement) => sql.raw(statement).execute(db);
  if (POSTGRES_URL) {
    await run(`create function full_disk() returns trigger language plpgsql as
      $$ begin raise disk_full using detail = new::text; end $$`);
    await run(
      'create trigger full_disk before insert on "reviewItems" for each row execute function full_disk()',
    );
    return () => run('drop trigger full_disk on "reviewItems"');
  }
  await run('create table ballast (bytes blob)');
  await run(`create trigger full_disk before insert on "reviewItems"
    begin insert into ballast values (zeroblob(1000000)); end`);
  await run('pragma max_page_count = 1');
  return () => run('pragma max_page_count = 100000');
}

test('a full disk gives a 5xx, half a punch is never kept, and the log holds none of it', async (t) => {
  const lines = [];
  const { worker, draft, month, parts, hr } = await headOfficeFor(t, {
    log: createLog({ write: (line) => lines.push(line) }),
  });
  const punch = await draft({ lat: -6.200123, mocked: true });
  const freeDisk = await fillDisk(parts.db);
  assert.equal(refusalOf(await worker.post('/attendance?code=SECRET', punch)), '507 disk_full');
  assert.deepEqual([await month(), (await hr.get(`/media/${punch.photoKey}`)).status], [[], 403]);

  assert.equal(lines.length, 1);
  assert.doesNotMatch(lines[0], new RegExp(`6\\.200123|SECRET|Bearer|eyJ|${punch.photoKey}|${punch.id}`));

  await freeDisk();
  const { status, body } = await worker.post('/attendance', punch);
  assert.deepEqual([status, body.reasons], [201, ['mock_location']]);
});

test('a file that does not fit on the disk gets no key', async (t) => {
  const { hr, parts } = await companyFor(t, { log: createLog({ write() {} }) });
  parts.files.write = () => Promise.reject(Object.assign(new Error('no space left'), { code: 'ENOSPC' }));
  assert.equal(refusalOf(await hr.post('/media', formWithFile(freshPicture()))), '507 disk_full');
});

test('rates are limited for each account, not for the office’s address', async (t) => {
  const { hire } = await companyFor(t, { rateLimits: { ...NO_RATE_LIMITS, upload: 2 } });
  const [hasty, calm] = [await hire(), await hire()];
  const upload = (person) => person.post('/media', formWithFile(freshPicture()));
  const replies = [
    await upload(hasty),
    await upload(hasty),
    await upload(hasty),
    await upload(calm),
    await hasty.get('/me'),
  ];
  assert.deepEqual(
    replies.map(({ status }) => status),
    [201, 201, 429, 201, 200],
  );
  assert.ok(replies[2].body.code === 'too_fast' && replies[2].headers['retry-after'] > 0);
});

test('the database itself keeps records and the audit trail', async (t) => {
  const { parts, punch } = await headOfficeFor(t);
  await punch();
  for (const table of ['attendance', 'employees', 'faceReferences', 'auditEntries']) {
    await assert.rejects(parts.db.deleteFrom(table).execute(), {
      message: `${table} is kept: delete is not allowed`,
    });
  }
  await assert.rejects(
    parts.db.updateTable('auditEntries').set({ reason: 'x' }).execute(),
    /update is not allowed/,
  );
});

test('inside a transaction the outer database fails at once, and only there', async (t) => {
  const { db } = (await companyFor(t)).parts;
  const read = () => db.selectFrom('settings').selectAll().execute();
  await assert.rejects(db.transaction().execute(read), /use its trx/);
  await assert.rejects(
    db.transaction().execute(() => db.transaction().execute(async () => {})),
    /use its trx/,
  );

  let afterwards;
  const transaction = db.transaction().execute(async () => void (afterwards = transaction.then(read)));
  const [meanwhile] = await Promise.all([read(), transaction]);
  assert.deepEqual(await afterwards, meanwhile);
});

test('SQLite flushes through the drive’s cache', { skip: POSTGRES_URL && 'about SQLite' }, async (t) => {
  const { db } = (await companyFor(t)).parts;
  assert.deepEqual((await sql`pragma fullfsync`.execute(db)).rows, [{ fullfsync: 1 }]);
});
