import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from '../server/testing/apiClient.js';
import { honestPunch, uploadCapture } from '../server/testing/samples.js';
import { clockAtHeadOffice, companyInBrowser, skipWithoutBrowser } from './support/index.js';

const LONG_NAME = 'Raden Ayu Maria Magdalena Kusumawardhani-Prawirodirdjo =1+1 <b>';
const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

/** A punch sent straight to the server at a March day and time in Jakarta, with the face check's answer. */
async function punchAt(company, person, when, kind, answer) {
  company.clock.set(`2027-03-${when}:00+07:00`);
  company.faceCheck.answer(answer);
  const pictures = await uploadCapture(person);
  expectSuccess(
    await person.post('/attendance', honestPunch(company.clock.now(), { kind, lat: -6.2003, ...pictures })),
  );
  company.faceCheck.answer();
}

/** The words that stick out of the window's sides. */
const overflowing = ({ page }) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter((words) => words.getBoundingClientRect().right > window.innerWidth + 1)
      .map((words) => words.textContent),
  );

test('Home and history', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);
  const sari = await company.hire({
    fullName: 'Sari Wulandari',
    employeeNo: '00417',
    position: 'Accountant',
  });
  await company.enrol(sari);
  await punchAt(company, sari, '01T08:00', 'in');
  await punchAt(company, sari, '02T07:55', 'in', { faceScore: 0.7 });
  await punchAt(company, sari, '02T17:05', 'out');
  await punchAt(company, sari, '03T08:01', 'in', { faceScore: 0.4 });
  await punchAt(company, sari, '03T08:02', 'in');
  await punchAt(company, sari, '03T17:11', 'out');
  await punchAt(company, sari, '04T07:58', 'in');
  company.clock.set('2027-03-04T11:22:00+07:00');

  await t.test('a phone set to London shows the office’s times, and no hours are invented', async () => {
    const phone = await company.phoneOf(sari, { timezoneId: 'Europe/London' });
    await phone.see('Clocked in at 07:58');
    await phone.openTab('Attendance');
    await phone.find('button', 'Clock in, 08:02, Accepted').waitFor();
    await phone.find('button', 'Clock out, 17:11, Accepted').waitFor();
    await phone.see('9h 09m worked');
    await phone.see('9h 10m awaiting review');
    await phone.see('No clock-out');
    await phone.shot('history');

    await phone.press('Clock in, 07:55, Flagged');
    await phone.see('Uncertain · 0.70');
    await phone.shot('punch-flagged');
    await phone.see('-6.20030, 106.80000');
    await phone.find('img', /^Map of/).scrollIntoViewIfNeeded();
    await phone.shot('punch-place');
    await phone.press('Back');
    await phone.press('Previous month');
    await phone.see('No attendance this month');
    await phone.shot('history-empty');

    await phone.setOffline(true);
    await phone.press('Previous month');
    await phone.see('Could not load this');
    await phone.shot('history-failed');
  });

  await t.test(
    'a clock-out made offline shows as waiting on Home and in history, then as accepted',
    async () => {
      const phone = await company.phoneOf(sari);
      await phone.see('Clocked in at 07:58');
      await phone.shot('home');
      await phone.setOffline(true);
      await clockAtHeadOffice(phone, 'Clock out');
      await phone.see('Will send when online');
      await phone.shot('result-saved');
      await phone.press('Done');
      await phone.see('Waiting to send');
      await phone.shot('home-waiting');
      await phone.openTab('Attendance');
      await phone.see('Clock out');
      await phone.shot('history-waiting');

      await phone.setOffline(false);
      await phone.find('button', /^Clock out, 11:\d\d, Accepted$/).waitFor();
    },
  );

  await t.test('three unrecognised faces block the day, and HR’s Home says so', async () => {
    const budi = await company.hire({ fullName: 'Budi Santoso' });
    await company.enrol(budi);
    for (const minute of [30, 31, 32])
      await punchAt(company, budi, `04T12:${minute}`, 'in', { faceScore: 0.3 });
    const phone = await company.phoneOf(budi);
    await phone.see('Clocking is blocked today');
    assert.equal(await phone.find('button', 'Clock in').isEnabled(), false);
    await phone.shot('home-blocked');

    const desk = await company.phoneOf(company.hr, { viewport: { width: 1280, height: 800 } });
    await desk.see('1 person is blocked from clocking');
    await desk.shot('home-desk');
  });

  await t.test('someone with no office can still clock in, for HR to review', async () => {
    const newcomer = await company.hire({ locationId: null });
    await company.enrol(newcomer);
    const phone = await company.phoneOf(newcomer);
    await phone.press('Clock in');
    await phone.see('No office is set for you');
    await phone.shot('clock-no-office');
    await phone.press('Continue');
    await phone.see('Your time is recorded. HR will review it.');
  });

  await t.test(
    'a long name with markup stays text, and nothing sticks out of a 320-point screen',
    async () => {
      const person = await company.hire({
        fullName: LONG_NAME,
        position: 'Deputy Head of Treasury and Investor Relations',
        role: 'hr_admin',
      });
      await company.enrol(person);
      const phone = await company.phoneOf(person, SMALL_PHONE);
      async function fits(name, words) {
        await phone.see(words);
        await phone.shot(`small-${name}`);
        assert.deepEqual(await overflowing(phone), [], name);
      }

      await fits('home', LONG_NAME);
      await phone.find('button', 'Locations').scrollIntoViewIfNeeded();
      await fits('tiles', 'Locations');
      await phone.press('Clock in');
      await fits('clock', 'Inside');
      company.faceCheck.answer({ faceScore: 0.7 });
      await phone.press('Continue');
      await fits('prompt', /^Turn your head/);
      await fits('result', 'The face match is uncertain');
      await phone.press('Done');
      await phone.openTab('Attendance');
      await fits('history', 'March 2027');
      await phone.press(/^Clock in, .*Flagged$/);
      await fits('detail', 'Verification');
    },
  );
});
