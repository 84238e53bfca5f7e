import { TZDate, tzOffset } from '@date-fns/tz';
import { v7 as newId } from 'uuid';

const ROWS_A_STATEMENT = 500;

const iso = (instant) => new Date(instant).toISOString();

function rememberingMidnights() {
  const known = new Map();
  return (date, timeZone) => {
    const [year, month, day] = date.split('-').map(Number);
    const key = date + timeZone;
    if (!known.has(key)) known.set(key, iso(new TZDate(year, month - 1, day + 1, 0, 0, timeZone).getTime()));
    return known.get(key);
  };
}

async function readWorkingDays(db) {
  const week = await db
    .selectFrom('settings')
    .select('value')
    .where('key', '=', 'workWeek')
    .executeTakeFirst();
  const holidays = await db.selectFrom('holidays').select('date').where('withdrawn', '=', 0).execute();
  const [weekdays, daysOff] = [
    JSON.parse(week?.value ?? '[1,2,3,4,5]'),
    new Set(holidays.map(({ date }) => date)),
  ];
  return (date) => weekdays.includes(new Date(date).getUTCDay() || 7) && !daysOff.has(date);
}

/** A date's two punches make a shift, unless they are the wrong way round or another punch lies between them. */
function pair(punches) {
  const pairs = [];
  for (const punch of punches) {
    const last = pairs.at(-1);
    if (punch.kind === 'out' && last?.in?.date === punch.date && !last.out) last.out = punch;
    else pairs.push({ [punch.kind]: punch });
  }
  return pairs;
}

const askHr = (db, { id, employeeId, date }, type = 'flagged', idSuffix = '') =>
  db
    .insertInto('reviewItems')
    .values({ id: id + idSuffix, type, employeeId, date, recordId: id })
    .onConflict((taken) => taken.column('id').doNothing())
    .execute();

/** HR's entries were read on the company's clock when a person had no location. Shows one in the other end's zone. */
async function doubtZones(db, ends) {
  const [trusted, doubted] =
    ends.in.enteredBy && !ends.out.enteredBy ? [ends.out, ends.in] : [ends.in, ends.out];
  const before = { status: doubted.status, timeZone: doubted.timeZone };
  const values = {
    status: 'flagged',
    reasons: JSON.stringify([...JSON.parse(doubted.reasons), 'zones_differ']),
    originalStatus: doubted.originalStatus ?? doubted.status,
    timeZone: trusted.timeZone,
    utcOffsetMinutes: Math.round(tzOffset(trusted.timeZone, new Date(doubted.timestamp))),
  };
  Object.assign(doubted, values);
  await db.updateTable('attendance').set(values).where('id', '=', doubted.id).execute();
  await askHr(db, doubted);
  await db
    .insertInto('auditEntries')
    .values({
      id: newId(),
      entity: 'attendance',
      entityId: doubted.id,
      action: 'flagged',
      before: JSON.stringify(before),
      after: JSON.stringify({ status: values.status, timeZone: values.timeZone }),
      reason: 'The ends of this shift were in different time zones',
      at: iso(Date.now()),
    })
    .execute();
}

async function putDoubtsBeforeHr(db, ends, punches) {
  if (ends.in && ends.out) {
    const differ = (field) => ends.in[field] !== ends.out[field];
    if (differ('timeZone') && differ('utcOffsetMinutes')) await doubtZones(db, ends);
  } else if (ends.out) await askHr(db, ends.out);
  else if (punches.some(({ kind, date }) => kind === 'out' && date === ends.in.date))
    await askHr(db, ends.in, 'missing_clock_out', ':open');
}

async function storeOldShifts(db) {
  const isWorkingDay = await readWorkingDays(db);
  const midnightAfter = rememberingMidnights();
  for (const { id: employeeId } of await db.selectFrom('employees').select('id').execute()) {
    const punches = await db
      .selectFrom('attendance')
      .select(['id', 'employeeId', 'date', 'kind', 'timestamp', 'timeZone', 'utcOffsetMinutes', 'locationId'])
      .select(['status', 'reasons', 'originalStatus', 'enteredBy'])
      .where('employeeId', '=', employeeId)
      .where('status', '<>', 'rejected')
      .orderBy('timestamp')
      .orderBy('date')
      .orderBy('kind')
      .execute();
    const rows = [];
    for (const ends of pair(punches)) {
      await putDoubtsBeforeHr(db, ends, punches);
      const { id, date, timeZone } = ends.in ?? ends.out;
      const columnsOf = (kind) => ({
        [`${kind}Id`]: ends[kind]?.id ?? null,
        [`${kind}At`]: ends[kind]?.timestamp ?? null,
        [`${kind}Offset`]: ends[kind]?.utcOffsetMinutes ?? null,
        [`${kind}Status`]: ends[kind]?.status ?? null,
      });
      rows.push({
        id,
        employeeId,
        date,
        timeZone,
        dayEndsAt: midnightAfter(date, timeZone),
        locationId: ends.in?.locationId ?? ends.out?.locationId ?? null,
        workingDay: Number(isWorkingDay(date)),
        ...columnsOf('in'),
        ...columnsOf('out'),
      });
    }
    while (rows.length) await db.insertInto('shifts').values(rows.splice(0, ROWS_A_STATEMENT)).execute();
  }
}

/** Each punch gets its location's circle, then the audit trail's earlier one for each move made since. */
async function storeOldCircles(db) {
  const ofLocation = (column) => (row) =>
    row.selectFrom('locations').select(column).whereRef('locations.id', '=', 'attendance.locationId');
  const columns = { circleLat: 'latitude', circleLng: 'longitude', circleRadiusM: 'radiusM' };
  const current = Object.entries(columns).map(([column, field]) => [column, ofLocation(field)]);
  await db
    .updateTable('attendance')
    .set(Object.fromEntries(current))
    .where('locationId', 'is not', null)
    .execute();

  const edits = await db
    .selectFrom('auditEntries')
    .select(['entityId', 'before', 'at'])
    .where('entity', '=', 'location')
    .where('action', '=', 'updated')
    .orderBy('id', 'desc')
    .execute();
  for (const { entityId, before, at } of edits) {
    const earlier = Object.entries(columns)
      .map(([column, field]) => [column, JSON.parse(before)[field]])
      .filter(([, value]) => value != null);
    if (!earlier.length) continue;
    await db
      .updateTable('attendance')
      .set(Object.fromEntries(earlier))
      .where('locationId', '=', entityId)
      .where('receivedAt', '<', at)
      .execute();
  }
}

export async function createShifts({ db, createTable, addColumns, createIndex, dropIndex, refuse }) {
  await addColumns('attendance', {
    revision: 'int not null default 1',
    note: 'text',
    deviceHash: 'text',
    circleLat: 'real',
    circleLng: 'real',
    circleRadiusM: 'int',
  });
  // A date may now hold two shifts.
  await dropIndex('attendance', ['date', 'employeeId', 'kind']);
  await createIndex('attendance', ['employeeId', 'date', 'kind'], { where: "status = 'rejected'" });

  await createTable('shifts', {
    id: 'text primary key',
    employeeId: 'text not null references employees (id)',
    date: 'text not null',
    timeZone: 'text not null',
    dayEndsAt: 'text not null',
    locationId: 'text references locations (id)',
    workingDay: 'int not null',
    overnight: 'int not null default 0',
    startsAt: 'text',
    graceMinutes: 'int not null default 0',
    lateMinutes: 'int not null default 0',
    inId: 'text',
    inAt: 'text',
    inOffset: 'int',
    inStatus: 'text',
    outId: 'text',
    outAt: 'text',
    outOffset: 'int',
    outStatus: 'text',
  });
  await storeOldShifts(db);
  await storeOldCircles(db);
  // Copied from the punch, so that filtering the list reads nothing else.
  await addColumns('reviewItems', { reasons: 'text', locationId: 'text' });
  const ofPunch = (column) => (item) =>
    item.selectFrom('attendance').select(column).whereRef('attendance.id', '=', 'reviewItems.recordId');
  await db
    .updateTable('reviewItems')
    .set({ reasons: ofPunch('reasons'), locationId: ofPunch('locationId') })
    .execute();
  await createIndex('shifts', ['employeeId', 'date']);
  await createIndex('shifts', ['date', 'employeeId', 'lateMinutes']);

  await createTable('corrections', {
    id: 'text primary key',
    employeeId: 'text not null references employees (id)',
    kind: 'text not null',
    date: 'text not null',
    time: 'text not null',
    reason: 'text not null',
    replacesTime: 'text',
    status: 'text not null',
    decidedBy: 'text references employees (id)',
    decisionReason: 'text',
    punchId: 'text references attendance (id)',
    createdAt: 'text not null',
  });
  await createIndex('corrections', ['employeeId', 'date']);
  await createIndex('corrections', ['status', 'id']);
  await refuse('delete', 'corrections');

  await createTable('phones', {
    employeeId: 'text primary key references employees (id)',
    deviceHash: 'text not null',
  });
  await createIndex('phones', ['deviceHash']);

  await createTable('clockDoubts', {
    punchId: 'text primary key',
    employeeId: 'text not null references employees (id)',
    phoneAheadMs: 'real not null',
    flagged: 'int not null',
  });
}
