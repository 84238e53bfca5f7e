import assert from 'node:assert/strict';
import { test } from 'node:test';
import { honestPunch, uploadCapture } from '../server/testing/samples.js';
import { companyInBrowser, skipWithoutBrowser } from './support/index.js';

test('HR settles every kind of doubt in Flag review', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);
  const { hr, clock, faceCheck } = company;

  async function hire(fullName) {
    const person = await company.hire({ fullName });
    await company.enrol(person);
    return person;
  }
  async function punch(person, faceScore, fields) {
    faceCheck.answer({ faceScore });
    const pictures = await uploadCapture(person);
    return (await person.post('/attendance', honestPunch(clock.now(), { ...pictures, ...fields }))).body;
  }
  const recordOf = async ({ id }) => (await hr.get(`/attendance/${id}`)).body;
  const daysOf = async (person) => (await person.get('/attendance?month=2027-03')).body.items;

  const forgetful = await hire('Budi Santoso');
  await punch(forgetful, 0.93);
  clock.set('2027-03-02T01:00:00Z');
  const uncertain = await punch(await hire('Sari Wulandari'), 0.71);
  const mocked = await punch(await hire('Agus Prasetyo'), 0.93, { mocked: true });
  const blocked = await hire('Dewi Kusumawardhani Lestari');
  for (let strike = 0; strike < 3; strike += 1) await punch(blocked, 0.3);
  const absent = await hire('Rina Hartono');

  const phone = await company.phoneOf(hr);
  await phone.press(/^Flag review/);
  await phone.see('The face match is uncertain');
  await phone.seeNo('Rejected');
  await phone.shot('review-list');

  await t.test('accepting needs a reason, and is audited', async () => {
    await phone.press(/^Sari Wulandari, Flagged/);
    await phone.find('button', 'Enrolled 1').waitFor();
    await phone.see(/Uncertain · /);
    await phone.shot('review-detail');
    await phone.press('Accept');
    await phone.press('Accept punch');
    await phone.see('Give a reason');
    await phone.shot('review-reason');
    await phone.type('Reason', 'New glasses');
    await phone.press('Accept punch');
    await phone.seeNo('Sari Wulandari');

    const { status, originalStatus } = await recordOf(uncertain);
    assert.deepEqual([status, originalStatus], ['accepted', 'flagged']);
    const { items } = (await hr.get(`/audit?entityId=${uncertain.id}`)).body;
    assert.deepEqual(
      items.map(({ reason }) => reason),
      ['New glasses'],
    );
  });

  await t.test('HR sees why a mocked position was flagged, and rejects it', async () => {
    await phone.press(/^Agus Prasetyo, Flagged.*mock location/);
    await phone.press('Reject');
    await phone.type('Reason', 'Not at the office');
    await phone.press('Reject punch');
    await phone.seeNo('Agus Prasetyo');
    assert.equal((await recordOf(mocked)).status, 'rejected');
  });

  await t.test('a missing clock-out is entered', async () => {
    await phone.press(/^Budi Santoso, No clock-out/);
    await phone.press('Enter the clock-out');
    await phone.type('Time', '17:02');
    await phone.type('Reason', 'Left with the team');
    await phone.shot('review-entry');
    await phone.press('Save');
    await phone.seeNo('Budi Santoso');
    const [{ out, status }] = await daysOf(forgetful);
    assert.deepEqual([out, status], ['17:02', 'completed']);
  });

  await t.test('a blocked person is unblocked', async () => {
    await phone.press(/^Dewi .*, Blocked/);
    await phone.find('button', 'Unblock').waitFor();
    await phone.shot('review-blocked');
    await phone.press('Unblock');
    await phone.type('Reason', 'Seen at the front desk');
    await phone.press('Unblock now');
    await phone.seeNo('Blocked');
    assert.equal((await blocked.get('/attendance/today')).body.blocked, false);
  });

  await t.test(
    'a time in the future is refused beside its field; a corrected one keeps the original',
    async () => {
      await phone.press(/^Dewi .*, Rejected/);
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

  await t.test('a punch is entered for someone who could not clock', async () => {
    await phone.press('Enter a punch');
    await phone.press(/^Rina Hartono/);
    await phone.press(/^Punch,/);
    await phone.press('Clock-in');
    await phone.type('Time', '07:30');
    await phone.type('Reason', 'Broken phone');
    await phone.press('Save');
    await phone.see('Punch entered');
    await phone.see('Nothing to review');
    assert.equal((await daysOf(absent))[0].in, '07:30');
  });
});
