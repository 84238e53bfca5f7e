import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AT_A_DESK, staffOf } from './support/desk.js';
import { companyInBrowser, skipWithoutBrowser } from './support/index.js';

const skip = skipWithoutBrowser;
const UNCERTAIN = { faceScore: 0.71 };

test('on a phone, HR settles every kind of doubt in Flag review', { skip }, async (t) => {
  const company = await companyInBrowser(t);
  const { at, hire, punch, recordOf, daysOf } = staffOf(company);

  const forgetful = await hire('Budi Santoso');
  await punch(forgetful);
  at('02', '08:00');
  const ids = (digit) => ({ id: `${digit}0000000-0000-4000-8000-000000000000` });
  const uncertain = await punch(await hire('Sari Wulandari'), { ...UNCERTAIN, ...ids(2) });
  const mocked = await punch(await hire('Agus Prasetyo'), { mocked: true, ...ids(1) });
  const blocked = await hire('Dewi Kusumawardhani Lestari');
  for (let strike = 0; strike < 3; strike += 1) await punch(blocked, { faceScore: 0.3 });
  const absent = await hire('Rina Hartono');

  const phone = await company.phoneOf(company.hr);
  await phone.press(/^Flag review/);
  await phone.see('4 to review');
  await phone.find('img', 'Picture from the punch of Sari Wulandari').waitFor();

  await t.test('accepting needs a reason, and is audited', async () => {
    await phone.press(/^Sari Wulandari, Flagged/);
    await phone.find('button', 'Enrolled 1').waitFor();
    await phone.see(/Uncertain · /);
    await phone.press('Accept');
    await phone.press('Accept punch');
    await phone.see('Give a reason');
    await phone.type('Reason', 'New glasses');
    await phone.press('Accept punch');
    await phone.see('Punch accepted');

    const { status, originalStatus, decisionReason } = await recordOf(uncertain);
    assert.deepEqual([status, originalStatus, decisionReason], ['accepted', 'flagged', 'New glasses']);
  });

  await t.test('the next entry opens, and a ready-made reason rejects it', async () => {
    await phone.see('Mocked');
    await phone.press('Reject');
    await phone.press('Not at the workplace');
    await phone.see('Punch rejected');
    assert.equal((await recordOf(mocked)).message, 'Rejected by HR: Not at the workplace');
  });

  await t.test('a missing clock-out is entered', async () => {
    await phone.press('Enter the clock-out');
    await phone.type('Time', '17:02');
    await phone.press('Forgot to clock');
    await phone.shot('review-entry');
    await phone.press('Save');
    await phone.see('Punch entered');
    const [{ out, status }] = await daysOf(forgetful);
    assert.deepEqual([out, status], ['17:02', 'completed']);
  });

  await t.test('unblocking leaves one entry for the three tries', async () => {
    await phone.press('Unblock');
    await phone.press('Seen in person');
    await phone.see('Unblocked');
    await phone.seeNo('Unblock');
    assert.equal((await blocked.get('/attendance/today')).body.blocked, false);
    assert.equal((await company.hr.get('/attendance/review')).body.total, 1);
  });

  await t.test(
    'a time in the future is refused beside its field; a corrected one keeps the original',
    async () => {
      await phone.press('Correct');
      await phone.type('Time', '23:00');
      await phone.type('Reason', 'Arrived earlier');
      await phone.press('Save and accept');
      await phone.see('This time is still in the future.');
      await phone.type('Time', '07:45');
      await phone.press('Save and accept');
      await phone.see('Nothing to review');

      const [day] = await daysOf(blocked);
      assert.deepEqual([day.in, day.records.length], ['07:45', 3]);
      assert.match(day.records[0].originalTimestamp, /^2027-03-02T01:0/);
    },
  );

  await t.test(
    'an entry in 2017 for someone added today is confirmed first, and shown with its year',
    async () => {
      await phone.press('Enter a punch');
      await phone.press(/^Rina Hartono/);
      await phone.press(/^Punch,/);
      await phone.press('Clock-in');
      await phone.type('Date', '2017-03-02');
      await phone.type('Time', '07:30');
      await phone.type('Reason', 'Broken phone');
      await phone.press('Save');
      await phone.see('A punch on 2 Mar 2017?');
      await phone.see('Rina Hartono joined only on 2 Mar 2027.');
      await phone.shot('review-unlikely');
      await phone.press('Change the date');
      await phone.see('Not saved. Check the date.');
      assert.deepEqual(await daysOf(absent, '2017-03'), []);

      await phone.press('Save');
      await phone.press('Save with this date');
      await phone.see('Thu 2 Mar 2017 · Clock in 07:30');
    },
  );
});

test('at a desk, forty ordinary entries take a handful of clicks and no typing', { skip }, async (t) => {
  const company = await companyInBrowser(t);
  const { at, hire, punch } = staffOf(company);
  const people = [];
  for (let count = 1; count <= 20; count += 1) people.push(await hire(`Clerk ${count}`));
  for (const person of people) await punch(person, UNCERTAIN);
  const suspect = await hire('Agus Prasetyo');
  await punch(suspect, { mocked: true });
  at('01', '17:00');
  for (const person of people) await punch(person, { ...UNCERTAIN, kind: 'out' });

  const desk = await company.phoneOf(company.hr, AT_A_DESK);
  const clicks = [
    /^Flag review/,
    'Reason, Any reason',
    'The face match is uncertain, 40 entries',
    'Select all',
    'Accept 40',
  ];
  for (const click of clicks) await desk.press(click);
  await desk.see('40 × The face match is uncertain');
  await desk.shot('review-batch');
  await desk.press('The pictures show this person');
  await desk.see('40 punches accepted');
  await desk.see('Nothing matches');
  const { items } = (await company.hr.get('/attendance/review')).body;
  assert.deepEqual(
    items.map(({ employee }) => employee.id),
    [suspect.id],
  );

  await desk.press(/^Reason, The face/);
  await desk.press('Any reason');
  await desk.press('Person, Everyone');
  await desk.page.getByRole('searchbox').fill('clerk 7');
  await desk.press('Clerk 7');
  await desk.see('Nothing matches');
});

test('HR decides on what is really there', { skip }, async (t) => {
  const company = await companyInBrowser(t);
  const { hr, office } = company;
  const { at, hire, punch, recordOf, daysOf } = staffOf(company);
  const [ani, budi, citra] = [await hire('Ani'), await hire('Budi'), await hire('Citra')];
  const otherHr = await company.hire({
    fullName: 'Other Administrator',
    role: 'hr_admin',
    workMode: 'operational',
  });

  await punch(ani);
  const disputed = await punch(citra, { ...UNCERTAIN, lat: office.latitude + 0.00028, note: 'New glasses' });
  at('01', '09:32');
  const mistake = await punch(ani, { kind: 'out' });
  at('01', '11:00');
  await punch(budi);
  at('01', '11:30');
  await punch(budi, { offlineQueued: true, sentAfterMs: 3.5 * 3_600_000 });
  at('01', '17:05');
  await punch(ani, { kind: 'out' });
  await hr.patch(`/locations/${office.id}`, { latitude: office.latitude + 0.5 });

  const desk = await company.phoneOf(hr, AT_A_DESK);
  await desk.press(/^Flag review/);

  await t.test('accepting all leaves out those that would replace another', async () => {
    await desk.press('Select all');
    await desk.press('Accept 3');
    await desk.see(/^2 are left out, because they would replace other punches/);
    await desk.see('Accept this punch?');
    await desk.press('Close');
    await desk.press('Select none');
  });

  await t.test('after the office moves, an old punch is drawn inside the old circle', async () => {
    await desk.press(/^Citra, Flagged/);
    await desk.see('Note from Citra');
    await desk.see('31 m');
    const circles = desk.page.locator('svg circle');
    await circles.first().waitFor({ state: 'attached' });
    const [fence, ...marks] = await circles.evaluateAll((all) =>
      all.map(({ cx, cy, r }) => ({ x: cx.baseVal.value, y: cy.baseVal.value, r: r.baseVal.value })),
    );
    const farthest = Math.max(...marks.map(({ x, y }) => Math.hypot(x - fence.x, y - fence.y)));
    assert.equal(Math.round((farthest / fence.r) * office.radiusM), 31);
  });

  await t.test('of two administrators, the second is told that the punch changed', async () => {
    const second = await company.phoneOf(otherHr);
    await second.press(/^Flag review/);
    await second.press(/^Citra, Flagged/);
    await second.press('Accept');

    await desk.press('Reject');
    await desk.press('Someone else is in the pictures');
    await desk.see('Punch rejected');
    await second.press('The pictures show this person');
    await second.see('Someone else changed this punch first');
    await second.see(/^It is now rejected/);
    await second.shot('review-overtaken');
    assert.equal((await recordOf(disputed)).status, 'rejected');
  });

  await t.test('the real clock-out is shown beside the mistaken one, and replaces it', async () => {
    await desk.press(/^Ani, Rejected/);
    await desk.see('17:05, this one');
    await desk.see('09:32, which stands');
    await desk.press('Accept');
    await desk.see('The punch at 09:32 will be rejected in its place.');
    await desk.press('Confirmed with the supervisor');
    await desk.see('1 to review');
    assert.equal((await recordOf(mistake)).status, 'rejected');
    assert.equal((await daysOf(ani))[0].out, '17:05');
  });

  await t.test(
    'an offline clock-in that arrived after a later one replaces it, and shows its delay',
    async () => {
      await desk.see('08:00, this one');
      await desk.see('11:00, which stands');
      await desk.see('3h 30m after it was made');
      await desk.press('Accept');
      await desk.press('A known phone or network fault');
      await desk.see('Nothing to review');
      assert.equal((await daysOf(budi))[0].in, '08:00');
    },
  );
});
