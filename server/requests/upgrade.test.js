import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { openDatabase } from '../db/database.js';
import { newId } from '../db/values.js';
import { breaksOf } from '../employees/employment.js';
import { FIXTURES } from '../testing/releaseFixtures.js';
import { approvedTimeBetween } from './approvedTime.js';

/** Adds to a 0.1.0 database what its fixture lacks: leave that the calendar changed under, and a leaver. */
function addHistory(file) {
  const old = new Database(file);
  const insert = (table, row) => {
    const names = Object.keys(row);
    old.prepare(`insert into ${table} ("${names.join('","')}") values (@${names.join(',@')})`).run(row);
  };
  const audit = (entity, entityId, action, after, at = '2027-02-01T00:00:00.000Z') =>
    insert('auditEntries', { id: newId(), entity, entityId, action, after: JSON.stringify(after), at });
  const { employeeId } = old.prepare("select employeeId from requests where status = 'pending'").get();
  const request = (id, type, startDate, endDate, days) => {
    insert('requests', {
      id,
      employeeId,
      type,
      startDate,
      endDate,
      days,
      note: '',
      status: 'approved',
      createdAt: '',
    });
    audit('request', id, 'approved', { status: 'approved' });
  };
  audit('holiday', 'early', 'created', { date: '2027-03-08' });
  request('weekend', 'leave', '2027-03-05', '2027-03-10', 3);
  request('flu', 'sick', '2027-03-13', '2027-03-14', 2);
  audit('holiday', 'late', 'created', { date: '2027-03-09' });
  audit('calendar', 'workWeek', 'updated', { workWeek: [1, 2, 3, 4, 5, 6] });
  audit('employee', employeeId, 'updated', { active: false }, '2027-01-04T03:00:00.000Z');
  audit('employee', employeeId, 'updated', { active: true }, '2027-02-01T03:00:00.000Z');
  audit('employee', employeeId, 'updated', { active: false }, '2027-03-31T18:00:00.000Z');
  old
    .prepare("update employees set active = 0, fullName = 'O’Brien', department = '' where id = ?")
    .run(employeeId);
  old.close();
  return employeeId;
}

test('0.1.0’s leave keeps the dates that it was charged for, and its leavers are dated and closed', async (t) => {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'hris-test-'));
  const file = path.join(folder, 'hris.sqlite');
  await fs.copyFile(path.join(FIXTURES, '0.1.0/data/hris.sqlite'), file);
  const id = addHistory(file);
  const db = await openDatabase({ file });
  t.after(() => db.destroy().then(() => fs.rm(folder, { recursive: true })));

  const days = await approvedTimeBetween(db, [id], '2027-03-01', '2027-03-31');
  assert.deepEqual(days.map(({ date, type }) => `${date.slice(8)} ${type}`).sort(), [
    '05 leave',
    '09 leave',
    '10 leave',
    '13 sick',
    '14 sick',
  ]);
  assert.deepEqual(
    [...(await breaksOf(db, null))],
    [[id, [{ firstDate: '2027-01-05', lastDate: '2027-01-31' }]]],
  );
  const leaver = await db.selectFrom('employees').selectAll().where('id', '=', id).executeTakeFirst();
  assert.deepEqual(
    [leaver.joinedOn, leaver.leftOn, leaver.searchText],
    ['2026-12-01', '2027-04-01', 'obrien\n'],
  );
  assert.deepEqual(
    await db.selectFrom('requests').select('id').where('status', '=', 'pending').execute(),
    [],
  );
});
