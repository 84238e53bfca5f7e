import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Kysely, Migrator } from 'kysely';
import { describeDay } from '../../rules/workDay.js';
import { shiftsBetween } from '../attendance/shifts.js';
import { createTestDatabase } from '../testing/testDatabase.js';
import { MIGRATIONS } from './migrations/index.js';
import { postgresDialect } from './postgres.js';
import { schemaTools } from './schemaTools.js';
import { sqliteDialect } from './sqlite.js';

const EMPLOYEE = {
  id: 'sari',
  employeeNo: '1',
  fullName: 'Sari',
  email: 'sari@company.example',
  phone: '',
  emergencyContact: '',
  department: '',
  position: '',
  workMode: 'operational',
  role: 'employee',
  active: 1,
  leaveBalanceDays: 0,
  searchText: 'sari',
  createdAt: '2027-01-01T00:00:00.000Z',
};
const YARD = {
  id: 'yard',
  name: 'Yard',
  latitude: -7,
  longitude: 106.8,
  radiusM: 200,
  timeZone: 'Asia/Jakarta',
  active: 1,
};
const MOVE = {
  id: 'move',
  entity: 'location',
  entityId: 'yard',
  action: 'updated',
  before: '{"latitude":-6.2}',
  at: '2027-03-02T00:00:00.000Z',
};
const ON_UTC = { timeZone: 'UTC', utcOffsetMinutes: 0, locationId: null, enteredBy: 'sari' };

/** As 0.1.0 stored it: filed under the March day `day`, and made at `when` in Jakarta. */
function oldPunch(day, kind, when, fields) {
  const timestamp = new Date(`2027-03-${when}+07:00`).toISOString();
  return {
    id: `${when} ${kind}`,
    employeeId: 'sari',
    date: `2027-03-${day}`,
    kind,
    timestamp,
    receivedAt: timestamp,
    timeZone: 'Asia/Jakarta',
    utcOffsetMinutes: 420,
    locationId: 'yard',
    mode: 'operational',
    status: 'accepted',
    reasons: '[]',
    enteredBy: null,
    ...fields,
  };
}

const PUNCHES = [
  oldPunch('01', 'in', '01T08:00'),
  oldPunch('01', 'in', '01T08:30', { status: 'rejected' }),
  oldPunch('01', 'out', '01T16:00'),
  oldPunch('02', 'in', '02T08:00'),
  oldPunch('02', 'out', '02T23:00', ON_UTC),
  oldPunch('03', 'out', '03T17:00'),
  oldPunch('03', 'in', '03T17:05'),
  oldPunch('06', 'in', '06T22:00'),
  oldPunch('06', 'out', '07T06:00'),
  oldPunch('08', 'in', '08T22:00'),
  oldPunch('08', 'out', '09T07:00'),
  oldPunch('09', 'in', '09T06:00'),
  oldPunch('09', 'out', '09T15:00'),
];

test('0.1.0’s days become shifts, and those with two zones or an overlap go before HR', async (t) => {
  const { url, drop } = await createTestDatabase();
  const db = new Kysely({ dialect: url ? postgresDialect(url, {}) : sqliteDialect(':memory:') });
  t.after(() => db.destroy().then(drop));
  const migrations = Object.entries(MIGRATIONS).map(([name, up]) => [
    name,
    { up: (trx) => up(schemaTools(trx, url ? 'postgres' : 'sqlite')) },
  ]);
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  });
  await migrator.migrateTo('005-team-indexes');
  const old = {
    settings: { key: 'timeZone', value: 'UTC' },
    locations: YARD,
    employees: EMPLOYEE,
    auditEntries: MOVE,
    attendance: PUNCHES,
  };
  for (const [table, rows] of Object.entries(old)) await db.insertInto(table).values(rows).execute();
  assert.ifError((await migrator.migrateToLatest()).error);

  const shifts = await shiftsBetween(db, 'sari', '2027-03-01', '2027-03-31');
  assert.deepEqual(
    shifts.map((shift) => {
      const day = describeDay([shift], Date.parse('2027-04-01'));
      return [shift.date.slice(8), day.in, day.out, day.hours, day.status, shift.workingDay];
    }),
    [
      ['01', '08:00', '16:00', 8, 'completed', true],
      ['02', '08:00', '23:00', null, 'flagged', true],
      ['03', null, '17:00', null, 'flagged', true],
      ['03', '17:05', null, null, 'flagged', true],
      ['06', '22:00', '06:00', 8, 'completed', false],
      ['08', '22:00', null, null, 'flagged', true],
      ['09', '06:00', null, null, 'flagged', true],
      ['08', null, '07:00', null, 'flagged', true],
      ['09', null, '15:00', null, 'flagged', true],
    ],
  );
  const listed = await db.selectFrom('reviewItems').select('recordId').orderBy('recordId').execute();
  assert.deepEqual(
    listed.map(({ recordId }) => recordId),
    [
      '02T23:00 out',
      '03T17:00 out',
      '03T17:05 in',
      '08T22:00 in',
      '09T06:00 in',
      '09T07:00 out',
      '09T15:00 out',
    ],
  );
  const circles = await db
    .selectFrom('attendance')
    .select('circleLat')
    .where('id', 'in', ['01T08:00 in', '02T08:00 in'])
    .orderBy('id')
    .execute();
  assert.deepEqual(circles, [{ circleLat: -6.2 }, { circleLat: -7 }]);
});
