import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf } from '../testing/apiClient.js';
import { balanceOf, decide, leave, overtime, sick, submit, teamFor } from '../testing/requests.js';
import { freshPicture, samplePdf } from '../testing/samples.js';

const tryTo = async (person, request) => refusalOf(await person.post('/requests', request));
const listOf = async (person, query = '') => (await person.get(`/requests${query}`)).body.items;

test('leave is pending, annual by default, and counted by the server', async (t) => {
  const { report, hr } = await teamFor(t);
  const claimed = { days: 1, status: 'approved', employeeId: hr.id, leaveType: null, startTime: '09:00' };
  const { status, body } = await report.post('/requests', leave(5, 10, claimed));
  assert.equal(status, 201);
  assert.deepEqual(
    [body.days, body.status, body.leaveType, body.employeeId, body.startTime, body.note],
    [4, 'pending', 'annual', report.id, null, ''],
  );
  assert.equal(await balanceOf(report), 12);
});

test('a holiday is not counted, and a weekend alone is refused', async (t) => {
  const { report, hr } = await teamFor(t);
  await hr.post('/holidays', { date: '2027-03-09', name: 'Nyepi' });
  assert.equal(await tryTo(report, leave(6, 7)), '422 no_working_days');
  assert.equal((await submit(report, leave(5, 10))).days, 3);
});

test('leave over the balance is refused beside the end date; all of the balance is allowed', async (t) => {
  const { report } = await teamFor(t, { leaveBalanceDays: 2 });
  const { status, body } = await report.post('/requests', leave(1, 3));
  const message = 'This is 3 working days, but the leave balance is 2 days';
  assert.deepEqual([status, body], [422, { code: 'over_balance', message, fields: { endDate: message } }]);
  assert.equal((await submit(report, leave(1, 2))).days, 2);
});

test('pending leave reserves its days until it is cancelled', async (t) => {
  const { report } = await teamFor(t, { leaveBalanceDays: 3 });
  await submit(report, sick(15));
  const first = await submit(report, leave(1, 2));
  const { body } = await report.get('/requests/balance');
  assert.deepEqual(body, { balanceDays: 3, reservedDays: 2, availableDays: 1 });
  assert.equal(await tryTo(report, leave(8, 9)), '422 over_balance');
  await decide(report, first, 'cancelled');
  await submit(report, leave(8, 9));
});

test('requests sent at once cannot together pass the balance', async (t) => {
  const { report } = await teamFor(t, { leaveBalanceDays: 3 });
  const outcomes = await Promise.all([1, 8, 15, 22].map((day) => tryTo(report, leave(day, day + 1))));
  assert.deepEqual(outcomes.sort(), ['201', ...Array(3).fill('422 over_balance')]);
});

test('a request sent again, even at once, is stored once and told so', async (t) => {
  const { report } = await teamFor(t, { leaveBalanceDays: 2 });
  const replies = await Promise.all([1, 2, 3].map(() => report.post('/requests', leave(1, 2))));
  const stored = await listOf(report);
  assert.equal(stored.length, 1);
  const message = 'You have already sent this request. It is pending.';
  const repeat = { code: 'already_submitted', message, requestId: stored[0].id };
  const repeats = replies.filter(({ status }) => status === 409).map(({ body }) => body);
  assert.deepEqual(repeats, [repeat, repeat]);
});

test('only a pending or approved request of the same type and person is in the way', async (t) => {
  const { report, supervisor } = await teamFor(t);
  await decide(report, await submit(report, leave(12)), 'cancelled');
  await decide(supervisor, await submit(report, leave(12)), 'rejected', 'Stock count');
  const standing = await submit(report, leave(12));
  assert.equal(await tryTo(report, leave(10, 12)), '409 overlap');
  await decide(supervisor, standing, 'approved');
  const { body } = await report.post('/requests', leave(12, 16));
  assert.equal(body.fields.startDate, 'This overlaps your approved leave request for 12 Mar 2027');
  await submit(report, leave(11));
  await submit(report, sick(12));
  await submit(supervisor, leave(12));
});

test('overtime ends on the next day when it crosses midnight, and overlaps by the minute', async (t) => {
  const { report } = await teamFor(t);
  const late = await submit(report, { ...overtime(1, '22:30', '01:00'), endDate: '2027-03-01' });
  assert.deepEqual([late.hours, late.days, late.endDate], [2.5, null, '2027-03-02']);
  assert.equal(await tryTo(report, overtime(2, '00:59', '02:00')), '409 overlap');
  assert.equal(await tryTo(report, overtime(3, '22:00', '04:01')), '422 overtime_too_long');
  await submit(report, overtime(2, '01:00', '02:00'));
  await submit(report, overtime(1, '06:00', '08:00'));
});

test('sickness of more than a day needs a document, which only its readers can open', async (t) => {
  const { report, supervisor, hr, hire } = await teamFor(t);
  assert.equal(await tryTo(report, sick(1, 2, { attachmentKey: '' })), '422 attachment_required');
  const attachmentKey = await report.upload(samplePdf());
  const request = await submit(report, sick(1, 3, { attachmentKey }));
  assert.deepEqual([request.days, request.attachmentType], [3, 'application/pdf']);

  const readers = [report, supervisor, hr, await hire({ role: 'supervisor' })];
  for (const path of [
    `/media/${attachmentKey}`,
    `/requests/${request.id}`,
    `/requests?employeeId=${report.id}`,
  ]) {
    const replies = await Promise.all(readers.map((reader) => reader.get(path)));
    assert.deepEqual(
      replies.map(({ status }) => status),
      [200, 200, 200, 403],
      path,
    );
  }
});

test('a document must be one that the sender uploaded', async (t) => {
  const { report, supervisor } = await teamFor(t);
  const attachmentKey = await supervisor.upload(freshPicture());
  assert.equal(await tryTo(report, sick(1, 3, { attachmentKey })), '403 forbidden');
  assert.equal(await tryTo(report, sick(1, 3, { attachmentKey: 'none' })), '422 unknown_file');
  assert.deepEqual(await listOf(report), []);
});

test('the list is newest first, in pages, and can be narrowed', async (t) => {
  const { report } = await teamFor(t);
  const ids = [];
  for (const request of [leave(1), sick(2), leave(3)]) ids.unshift((await submit(report, request)).id);
  await decide(report, { id: ids[0] }, 'cancelled');
  const idsOf = async (query) => (await listOf(report, query)).map(({ id }) => id);
  const { next } = (await report.get('/requests?limit=2')).body;
  assert.deepEqual(await idsOf(''), ids);
  assert.deepEqual(await idsOf(`?cursor=${next}`), [ids[2]]);
  assert.deepEqual(await idsOf('?type=leave&status=pending'), [ids[2]]);
});

test('the database refuses to delete a request', async (t) => {
  const { report, parts } = await teamFor(t);
  await submit(report, leave(1));
  await assert.rejects(parts.db.deleteFrom('requests').execute(), /delete is not allowed/);
});
