import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf } from '../testing/apiClient.js';
import { balanceOf, decide, leave, overtime, sick, submit, teamFor } from '../testing/requests.js';

const tryTo = async (...decision) => refusalOf(await decide(...decision));
const statusOf = async (person, { id }) => (await person.get(`/requests/${id}`)).body.status;
const auditOf = async (hr, { id }) => (await hr.get(`/audit?entityId=${id}`)).body.items;

test('approving leave deducts its days, and both are audited', async (t) => {
  const { report, supervisor, hr } = await teamFor(t, { leaveBalanceDays: 2.3 });
  const request = await submit(report, leave(1, 2));
  const { body } = await decide(supervisor, request, 'approved');
  assert.deepEqual(
    [body.status, body.approverId, body.approverName, body.decidedAt],
    ['approved', supervisor.id, 'Budi Santoso', '2027-03-01T01:02:00.000Z'],
  );
  assert.equal(await balanceOf(report), 0.3);

  const [decision] = await auditOf(hr, request);
  assert.deepEqual(
    [decision.actorId, decision.before.status, decision.after.status],
    [supervisor.id, 'pending', 'approved'],
  );
  const [{ before, after }] = await auditOf(hr, report);
  assert.deepEqual([before, after], [{ leaveBalanceDays: 2.3 }, { leaveBalanceDays: 0.3 }]);
});

test('sickness and overtime leave the balance alone, approved or cancelled', async (t) => {
  const { report, supervisor, hr } = await teamFor(t);
  for (const fields of [sick(1), overtime(2, '18:00', '20:00')]) {
    const request = await submit(report, fields);
    assert.equal((await decide(supervisor, request, 'approved')).status, 200);
    assert.equal(await balanceOf(report), 12);
    assert.equal((await decide(hr, request, 'cancelled', 'Wrong day')).status, 200);
    assert.equal(await balanceOf(report), 12);
  }
});

test('approving twice, even at once, deducts once', async (t) => {
  const { report, supervisor, hr } = await teamFor(t, { leaveBalanceDays: 9 });
  const request = await submit(report, leave(1, 2));
  const replies = await Promise.all(
    [supervisor, hr, supervisor, hr].map((one) => decide(one, request, 'approved')),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409, 409]);
  assert.equal(await tryTo(supervisor, request, 'approved'), '409 already_decided');
  assert.equal(await balanceOf(report), 7);
});

test('different requests approved at once are all deducted', async (t) => {
  const { report, supervisor } = await teamFor(t);
  const requests = await Promise.all([1, 8, 15, 22].map((day) => submit(report, leave(day, day + 1))));
  await Promise.all(requests.map((request) => decide(supervisor, request, 'approved')));
  assert.equal(await balanceOf(report), 4);
});

test('of an approval and a cancellation at once, one wins and the balance agrees with it', async (t) => {
  const { report, supervisor } = await teamFor(t);
  const request = await submit(report, leave(1, 2));
  const replies = await Promise.all([
    decide(supervisor, request, 'approved'),
    decide(report, request, 'cancelled'),
  ]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  assert.equal(await balanceOf(report), (await statusOf(report, request)) === 'approved' ? 10 : 12);
});

test('an approval that cannot be audited changes nothing', async (t) => {
  const { report, supervisor, parts } = await teamFor(t);
  const request = await submit(report, leave(1, 2));
  await parts.db.schema.alterTable('auditEntries').renameTo('elsewhere').execute();
  parts.log.level = 'silent';
  assert.equal((await decide(supervisor, request, 'approved')).status, 500);
  assert.deepEqual([await statusOf(report, request), await balanceOf(report)], ['pending', 12]);
});

test('approval checks the balance again', async (t) => {
  const { report, supervisor, hr } = await teamFor(t);
  const request = await submit(report, leave(1, 2));
  await hr.patch(`/employees/${report.id}`, { leaveBalanceDays: 1 });
  assert.equal(await tryTo(supervisor, request, 'approved'), '422 over_balance');
  assert.deepEqual([await statusOf(report, request), await balanceOf(report)], ['pending', 1]);
  assert.equal((await report.get('/requests/balance')).body.availableDays, 0);
});

test('a holiday added while leave is pending is not deducted', async (t) => {
  const { report, supervisor, hr } = await teamFor(t);
  const [longer, single] = [await submit(report, leave(5, 10)), await submit(report, leave(12))];
  for (const date of ['2027-03-09', '2027-03-12']) await hr.post('/holidays', { date, name: 'Holiday' });
  assert.equal((await decide(supervisor, longer, 'approved')).body.days, 3);
  assert.equal(await tryTo(supervisor, single, 'approved'), '422 no_working_days');
  assert.equal(await balanceOf(report), 9);
});

test('a rejection needs a reason, which the employee sees', async (t) => {
  const { report, supervisor } = await teamFor(t);
  const request = await submit(report, leave(1, 2));
  for (const reason of [undefined, null, '  ']) {
    const { status, body } = await decide(supervisor, request, 'rejected', reason);
    assert.deepEqual([status, body.fields], [422, { reason: 'Give a reason' }]);
  }
  await decide(supervisor, request, 'rejected', ' Stock count ');
  const { body } = await report.get(`/requests/${request.id}`);
  assert.deepEqual(
    [body.status, body.decisionReason, await balanceOf(report)],
    ['rejected', 'Stock count', 12],
  );
});

test('an employee, a supervisor or one of two administrators cannot decide their own request', async (t) => {
  const { report, supervisor, hire } = await teamFor(t);
  for (const person of [report, supervisor, await hire({ role: 'hr_admin' })]) {
    const request = await submit(person, leave(1, 2));
    assert.equal(request.mayDecide, false);
    assert.equal(await tryTo(person, request, 'approved'), '403 own_case');
    assert.equal(await tryTo(person, request, 'rejected', 'No'), '403 own_case');
    assert.deepEqual([await statusOf(person, request), await balanceOf(person)], ['pending', 12]);
  }
});

test('the only administrator decides their own request, unless they have a supervisor', async (t) => {
  const { hr, supervisor } = await teamFor(t);
  assert.equal((await decide(hr, await submit(hr, sick(1)), 'approved')).status, 200);
  await hr.patch(`/employees/${hr.id}`, { supervisorId: supervisor.id });
  assert.equal(await tryTo(hr, await submit(hr, sick(2)), 'approved'), '403 own_case');
});

test('the right to decide follows supervisorId, not the role', async (t) => {
  const { report, supervisor, hr, hire } = await teamFor(t);
  const request = await submit(report, leave(1));
  const successor = await hire();
  assert.equal(await tryTo(successor, request, 'approved'), '403 forbidden');
  await hr.patch(`/employees/${report.id}`, { supervisorId: successor.id });
  assert.equal(await tryTo(supervisor, request, 'approved'), '403 forbidden');
  assert.equal((await decide(successor, request, 'approved')).status, 200);
});

test('a pending request is cancelled by its owner alone, and stays on record', async (t) => {
  const { report, supervisor, hr } = await teamFor(t);
  const request = await submit(report, leave(1));
  for (const other of [supervisor, hr]) {
    assert.equal(await tryTo(other, request, 'cancelled', 'No'), '403 forbidden');
  }
  const { body } = await decide(report, request, 'cancelled');
  assert.deepEqual([body.status, body.approverId, body.mayCancel], ['cancelled', null, false]);
  assert.equal(await tryTo(supervisor, request, 'approved'), '409 already_decided');
});

test('only HR cancels approved leave, with a reason, which restores the balance once', async (t) => {
  const { report, supervisor, hr } = await teamFor(t);
  const request = await submit(report, leave(1, 2));
  await decide(supervisor, request, 'approved');
  const { body } = await decide(report, request, 'cancelled');
  assert.equal(body.message, 'This request is already approved. Ask HR to cancel it.');
  assert.equal(await tryTo(supervisor, request, 'cancelled', 'Needed'), '403 forbidden');
  assert.equal(await tryTo(hr, request, 'cancelled'), '422 invalid_field');

  const replies = await Promise.all([1, 2].map(() => decide(hr, request, 'cancelled', 'Came to work')));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  assert.equal(await balanceOf(report), 12);
  const [{ reason, before }] = await auditOf(hr, request);
  assert.deepEqual([reason, before.approverId], ['Came to work', supervisor.id]);
});

test('one of two administrators cannot take back their own approved leave', async (t) => {
  const { hr, hire } = await teamFor(t);
  const second = await hire({ role: 'hr_admin' });
  const request = await submit(second, leave(1, 2));
  await decide(hr, request, 'approved');
  assert.equal(await tryTo(second, request, 'cancelled', 'Mine'), '403 own_case');
  assert.equal(await balanceOf(second), 10);
});
