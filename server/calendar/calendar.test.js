import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf } from '../testing/apiClient.js';
import { leave, submit, teamFor } from '../testing/requests.js';

const NYEPI = { date: '2027-03-09', name: 'Nyepi' };

test('the week is Monday to Friday until HR changes it', async (t) => {
  const { report, hr } = await teamFor(t);
  assert.deepEqual((await report.get('/calendar')).body.workWeek, [1, 2, 3, 4, 5]);
  assert.equal((await report.patch('/calendar', { workWeek: [1] })).status, 403);
  for (const workWeek of [[], [0], [8]])
    assert.equal((await hr.patch('/calendar', { workWeek })).status, 422);

  assert.deepEqual((await hr.patch('/calendar', { workWeek: [7, 1, 2, 2] })).body.workWeek, [1, 2, 7]);
  assert.equal((await submit(report, leave(6, 7))).days, 1);
  const [entry] = (await hr.get('/audit?entityId=workWeek')).body.items;
  assert.deepEqual(
    [entry.before.workWeek, entry.after.workWeek],
    [
      [1, 2, 3, 4, 5],
      [1, 2, 7],
    ],
  );
});

test('a date is a holiday once, even when added twice at once, and is listed in its year', async (t) => {
  const { report, hr } = await teamFor(t);
  const replies = await Promise.all([1, 2].map(() => hr.post('/holidays', NYEPI)));
  assert.deepEqual(replies.map(refusalOf).sort(), ['201', '409 already_holiday']);
  await hr.post('/holidays', { date: '2028-01-01', name: 'New Year' });
  const { items } = (await report.get('/holidays?year=2027')).body;
  assert.deepEqual(
    items.map(({ date, name }) => ({ date, name })),
    [NYEPI],
  );
});

test('a withdrawn holiday is a working day again, stays on record and can be added anew', async (t) => {
  const { report, hr } = await teamFor(t);
  const { id } = (await hr.post('/holidays', NYEPI)).body;
  const withdraw = () => hr.patch(`/holidays/${id}`, { withdrawn: true });
  assert.deepEqual([(await withdraw()).status, (await withdraw()).status], [200, 200]);
  assert.deepEqual((await report.get('/holidays')).body.items, []);
  assert.equal((await submit(report, leave(9))).days, 1);
  const { items } = (await hr.get(`/audit?entityId=${id}`)).body;
  assert.deepEqual(
    items.map(({ action }) => action),
    ['withdrawn', 'created'],
  );
  assert.equal((await hr.post('/holidays', NYEPI)).status, 201);
});
