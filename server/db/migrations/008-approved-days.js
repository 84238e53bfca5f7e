import { v7 as newId } from 'uuid';

const DAY_MS = 86_400_000;
const ROWS_AT_A_TIME = 500;

const datesOf = ({ startDate, endDate }) =>
  Array.from({ length: (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1 }, (_, offset) =>
    new Date(Date.parse(startDate) + offset * DAY_MS).toISOString().slice(0, 10),
  );

/** Replays the audit trail, to find the calendar by which each approval counted its days. */
async function calendarsAtApproval(db) {
  const entries = await db
    .selectFrom('auditEntries')
    .select(['entity', 'entityId', 'action', 'before', 'after'])
    .where((eb) =>
      eb.or([eb('entity', 'in', ['calendar', 'holiday']), eb.and({ entity: 'request', action: 'approved' })]),
    )
    .orderBy('id')
    .execute();
  const byRequest = new Map();
  let calendar = { workWeek: [1, 2, 3, 4, 5], holidays: [] };
  for (const { entity, entityId, action, before, after } of entries) {
    const { workWeek, date } = JSON.parse(after ?? before);
    if (entity === 'request') byRequest.set(entityId, calendar);
    else if (entity === 'calendar') calendar = { ...calendar, workWeek };
    else if (action === 'created') calendar = { ...calendar, holidays: [...calendar.holidays, date] };
    else calendar = { ...calendar, holidays: calendar.holidays.filter((other) => other !== date) };
  }
  return (requestId) => byRequest.get(requestId) ?? calendar;
}

/** As many dates as were deducted, the working days first. */
function chargedDates(leave, { workWeek, holidays }) {
  const isOff = (date) => !workWeek.includes(new Date(date).getUTCDay() || 7) || holidays.includes(date);
  return datesOf(leave)
    .sort((one, other) => isOff(one) - isOff(other))
    .slice(0, leave.days);
}

async function cancelRequestsOfLeavers(db) {
  const reason = 'Cancelled because the employee left';
  const at = new Date().toISOString();
  const decision = { status: 'cancelled', decisionReason: reason, decidedAt: at };
  const cancelled = await db
    .updateTable('requests')
    .set(decision)
    .where('status', '=', 'pending')
    .where('employeeId', 'in', db.selectFrom('employees').select('id').where('active', '=', 0))
    .returning('id')
    .execute();
  const [before, after] = [{ status: 'pending' }, decision].map((values) => JSON.stringify(values));
  for (const { id } of cancelled) {
    const entry = {
      id: newId(),
      entity: 'request',
      entityId: id,
      action: 'cancelled',
      before,
      after,
      reason,
      at,
    };
    await db.insertInto('auditEntries').values(entry).execute();
  }
}

export async function storeApprovedDays({ db, createTable, createIndex, refuse }) {
  await createTable('approvedDays', {
    requestId: 'text not null references requests (id)',
    date: 'text not null',
    employeeId: 'text not null references employees (id)',
    type: 'text not null',
    leaveType: 'text',
    hours: 'real',
    // Null while the day counts. Else why it does not: 'day_off', 'given_back' or 'cancelled'.
    releasedAs: 'text',
  });

  const calendarOf = await calendarsAtApproval(db);
  const datesBy = {
    leave: (leave) => chargedDates(leave, calendarOf(leave.id)),
    sick: datesOf,
    overtime: ({ startDate }) => [startDate],
  };
  const approved = await db.selectFrom('requests').selectAll().where('status', '=', 'approved').execute();
  const rows = approved.flatMap((request) => {
    const { id: requestId, employeeId, type, leaveType, hours } = request;
    return datesBy[type](request).map((date) => ({ requestId, date, employeeId, type, leaveType, hours }));
  });
  for (let start = 0; start < rows.length; start += ROWS_AT_A_TIME) {
    await db
      .insertInto('approvedDays')
      .values(rows.slice(start, start + ROWS_AT_A_TIME))
      .execute();
  }

  await createIndex('approvedDays', ['requestId', 'date'], { unique: true });
  await createIndex('approvedDays', ['employeeId', 'date']);
  await createIndex('approvedDays', ['date']);
  await createIndex('requests', ['status', 'endDate']);
  await refuse('delete', 'approvedDays');
  await cancelRequestsOfLeavers(db);
}
