import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verdictOf } from '../server/testing/punching.js';
import { freshPicture, honestPunch, uploadCapture } from '../server/testing/samples.js';
import { clockAtHeadOffice, companyInBrowser, punchesOf, skipWithoutBrowser } from './support/index.js';

test('an honest person always has a way on', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);

  async function atWork(fullName, phoneOptions) {
    const person = await company.hire({ fullName });
    await company.enrol(person);
    const phone = await company.phoneOf(person, phoneOptions);
    await phone.camera.show(freshPicture());
    await phone.see('Not clocked in');
    return { person, phone, verdicts: async () => (await punchesOf(person)).map(verdictOf) };
  }

  async function tryTwice(person) {
    for (let tries = 0; tries < 2; tries += 1)
      await person.post('/attendance', honestPunch(company.clock.now(), await uploadCapture(person)));
  }

  await t.test('a weak position reaches HR, with its note', async () => {
    const position = { latitude: -6.2002, longitude: 106.8002, accuracy: 140 };
    const { phone, verdicts } = await atWork('Sari Wulandari', { position });
    await phone.press('Clock in');
    await phone.see('Too weak');
    assert.ok(await phone.find('button', 'Continue').isDisabled());
    await phone.shot('weak-position');
    await phone.press('Can’t clock here?');
    await phone.type('Note for HR', 'On floor 18 all day');
    await phone.shot('weak-position-note');
    await phone.press('Take the face check');
    await phone.see('Your note has gone to HR with the punch.');
    await phone.shot('weak-position-result');
    assert.deepEqual(await verdicts(), ['flagged: accuracy_too_low']);

    const desk = await company.phoneOf(company.hr);
    await desk.press(/^Flag review/);
    await desk.press(/Sari Wulandari/);
    await desk.see(/On floor 18 all day/);
    await desk.shot('weak-position-review');
  });

  await t.test('a passing retry replaces the third failed head turn', async (t) => {
    const { person, phone, verdicts } = await atWork('Budi Santoso');
    company.faceCheck.answer({ livenessPassed: false });
    t.after(() => company.faceCheck.answer());
    await tryTwice(person);
    await clockAtHeadOffice(phone);
    await phone.see(/kept for HR/);
    await phone.shot('kept-for-hr');

    company.faceCheck.answer();
    await phone.press('Retry');
    await phone.see('Head Office');
    assert.deepEqual((await verdicts()).slice(2), ['rejected: liveness_failed', 'accepted']);
  });

  await t.test('the third unrecognised face says that the day is blocked, and offers no retry', async (t) => {
    const { person, phone } = await atWork('Dewi Lestari');
    company.faceCheck.answer({ faceScore: 0.2 });
    t.after(() => company.faceCheck.answer());
    await tryTwice(person);
    await clockAtHeadOffice(phone);
    await phone.see(/HR knows/);
    await phone.seeNo('Retry');
    await phone.shot('blocked');
  });

  await t.test('clocking in works when the day never loaded and the network went', async () => {
    const { phone, verdicts } = await atWork('Agus Salim');
    await phone.context.route(/\/attendance\/today/, (route) => route.abort());
    await phone.page.evaluate(() => localStorage.removeItem('today'));
    await phone.page.reload();
    await phone.see('Agus Salim');
    await phone.setOffline(true);
    await phone.press('Clock in');
    await phone.see('Your office could not be loaded');
    await phone.shot('office-unknown');
    await phone.press('Continue');
    await phone.see('Will send when online');
    await phone.setOffline(false);
    await phone.see('Head Office');
    assert.deepEqual(await verdicts(), ['accepted']);
  });
});
