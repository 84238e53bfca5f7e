import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess, refusalOf } from '../testing/apiClient.js';
import { decide, leave, march, overtime, sick, submit, teamFor } from '../testing/requests.js';
import { samplePdf } from '../testing/samples.js';

const idsOf = (requests) => requests.map(({ id }) => id);
const titlesFor = async (person) => (await person.get('/inbox')).body.items.map(({ title }) => title);

test('the approver sees the balance, a clash with leave, and sick days that adjoin over a weekend', async (t) => {
  const { report, supervisor } = await teamFor(t);
  const holiday = await submit(report, leave(8, 9));
  const spells = [];
  for (const day of [2, 4, 5, 8]) spells.push(await submit(report, sick(day)));
  const view = async ({ id }) => (await supervisor.get(`/requests/${id}`)).body;

  const monday = await view(spells[3]);
  assert.deepEqual(idsOf(monday.adjoining), idsOf(spells.slice(1, 3)));
  assert.deepEqual(idsOf(monday.clashing), [holiday.id]);
  assert.deepEqual((await view(spells[0])).adjoining, []);
  assert.equal((await view(holiday)).balanceDays, 12);
});

test('the clock times stand beside overtime, and work on a day of leave is a clash', async (t) => {
  const { hr, report, supervisor, clock } = await teamFor(t);
  const away = expectSuccess(await decide(supervisor, await submit(report, leave(1, 2)), 'approved'));
  clock.set('2027-03-03T03:00:00Z');
  for (const [kind, time] of Object.entries({ in: '08:00', out: '19:10' })) {
    const entry = { employeeId: report.id, kind, date: march(2), time, reason: 'Phone lost' };
    expectSuccess(await hr.post('/attendance/manual', entry));
  }
  const claim = await submit(report, overtime(2, '17:00', '21:00'));
  const { shifts, clashing } = (await supervisor.get(`/requests/${claim.id}`)).body;
  assert.deepEqual(
    [shifts.length, shifts[0].in, shifts[0].out, idsOf(clashing)],
    [1, '08:00', '19:10', [away.id]],
  );
  const { leaveDays } = (await hr.get(`/requests/${away.id}`)).body;
  assert.deepEqual(
    leaveDays.map(({ clash }) => clash),
    [null, 'worked'],
  );
});

test('a request sent again with its document uploaded anew is the same request', async (t) => {
  const { report } = await teamFor(t);
  const send = async (pdf) =>
    refusalOf(await report.post('/requests', sick(1, 3, { attachmentKey: await report.upload(pdf) })));
  const note = samplePdf();
  const replies = [await send(note), await send(note), await send(Buffer.concat([note, Buffer.from('\n')]))];
  assert.deepEqual(replies, ['201', '409 already_submitted', '409 overlap']);
});

test('a leaver’s pending requests are cancelled, and their approved ones stay', async (t) => {
  const { hr, report, supervisor } = await teamFor(t);
  await decide(supervisor, await submit(report, leave(1)), 'approved');
  const pending = await submit(report, leave(8));
  await hr.patch(`/employees/${report.id}`, { active: false });
  assert.deepEqual((await supervisor.get('/team/pending')).body.items, []);
  assert.equal(refusalOf(await decide(supervisor, pending, 'approved')), '409 already_decided');
  const { items } = (await hr.get(`/requests?employeeId=${report.id}`)).body;
  assert.deepEqual(
    items.map(({ status }) => status),
    ['cancelled', 'approved'],
  );
  assert.equal(
    (await hr.get(`/audit?entityId=${pending.id}`)).body.items[0].reason,
    'Cancelled because the employee left',
  );
});

test('HR can list every pending request, with who should decide it', async (t) => {
  const { hr, report } = await teamFor(t);
  const { id } = await submit(report, leave(8));
  assert.deepEqual((await hr.get('/team/pending')).body.items, []);
  const [listed] = (await hr.get('/team/pending?scope=company')).body.items;
  assert.deepEqual([listed.id, listed.supervisorName], [id, 'Budi Santoso']);
});

test('whoever must decide is told, without the note, and the owner hears the decision', async (t) => {
  const { hr, report, supervisor } = await teamFor(t);
  const request = await submit(report, sick(1, 1, { note: 'Migraine' }));
  await submit(supervisor, leave(8));
  assert.deepEqual(await titlesFor(hr), ['Budi Santoso asks for leave']);
  assert.deepEqual(await titlesFor(supervisor), ['Sari Wulandari reports sickness']);
  assert.doesNotMatch(JSON.stringify((await supervisor.get('/inbox')).body), /Migraine/);

  await decide(supervisor, request, 'rejected', 'Wrong date');
  await decide(report, await submit(report, leave(9)), 'cancelled');
  const messages = (await report.get('/inbox')).body.items;
  assert.deepEqual(
    messages.map(({ title, text }) => [title, text]),
    [['Your sick request was rejected', '1 Mar 2027. Wrong date']],
  );
});
