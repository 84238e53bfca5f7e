import assert from 'node:assert/strict';
import { test } from 'node:test';
import { freshPicture } from '../server/testing/samples.js';
import { clockAtHeadOffice, companyInBrowser, punchesOf, skipWithoutBrowser } from './support/index.js';

const API = /\/(attendance|media|health|me|auth|requests|slips)\b/;

const framesKept = (phone) =>
  phone.page.evaluate(async () => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settled(indexedDB.open('queued-frames'));
    return settled(database.transaction('files').objectStore('files').count());
  });

test('clocking with no connection', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);

  async function atWork() {
    const person = await company.hire({ fullName: 'Sari Wulandari' });
    await company.enrol(person);
    const phone = await company.phoneOf(person);
    await phone.camera.show(freshPicture());
    await phone.see('Not clocked in');
    return { person, phone, records: () => punchesOf(person) };
  }

  async function clockOffline(phone, button) {
    await clockAtHeadOffice(phone, button);
    await phone.see('Will send when online');
    const saved = await phone.see(/^Saved \d\d:\d\d$/);
    await phone.press('Done');
    return saved.slice(-5);
  }

  // The page itself must still load, so only the API is cut off.
  async function reloadWithoutApi(phone) {
    await phone.context.route(API, (route) => route.abort());
    await phone.setOffline(false);
    await phone.page.reload();
  }

  await t.test('acceptance check 6: Offline clock-in', async () => {
    const { phone, records } = await atWork();
    await phone.setOffline(true);
    const time = await clockOffline(phone);
    await phone.see('1 punch saved on this phone');

    await reloadWithoutApi(phone);
    await phone.see(`Clocked in at ${time}`);
    await phone.see('1 punch saved on this phone');
    await phone.shot('offline-home');
    await phone.press(/^1 punch saved/);
    await phone.see(`Clock-in ${time} · Mon 1 Mar`);
    await phone.shot('offline-sheet');
    await phone.press('Close');
    assert.deepEqual(await records(), []);
    assert.ok((await framesKept(phone)) >= 4);

    await phone.context.unroute(API);
    await phone.see('1 punch sent');
    await phone.seeNo('1 punch sent');
    await phone.see(`Clocked in at ${time}`);
    const [{ status, offlineQueued, localTime, liveness }, ...others] = await records();
    assert.deepEqual([status, offlineQueued, localTime, others], ['accepted', true, time, []]);
    assert.equal(liveness.frameKeys.filter(Boolean).length, 3);
    assert.equal(await framesKept(phone), 0);
  });

  await t.test('a clock turned back 45 minutes and restored gives the true time, flagged', async () => {
    const { phone, records } = await atWork();
    const shiftClock = (ms) => phone.page.evaluate((by) => (window.testClockOffsetMs += by), ms);
    await phone.setOffline(true);
    await shiftClock(-45 * 60_000);
    const time = await clockOffline(phone);
    await shiftClock(45 * 60_000);
    await phone.setOffline(false);

    await phone.see('HR will review 1 punch');
    const [{ reasons, localTime }] = await records();
    assert.deepEqual([reasons, localTime], [['clock_drift'], time]);
    assert.match(time, /^08:/);
  });

  await t.test('a late rejection stays in sight, across a reload, until it is acknowledged', async (t) => {
    const { phone } = await atWork();
    await phone.setOffline(true);
    await clockOffline(phone);
    company.faceCheck.answer({ faceScore: 0.2 });
    t.after(() => company.faceCheck.answer());
    await phone.setOffline(false);
    await phone.see('1 punch was not recorded');

    await phone.page.reload();
    await phone.see('Not clocked in');
    await phone.press(/^1 punch was not recorded/);
    await phone.see(/^Face not recognised/);
    await phone.shot('offline-rejected');
    await phone.press('Got it');
    await phone.seeNo('1 punch was not recorded');
  });

  await t.test('two tabs share one queue, and send each frame once', async () => {
    const { phone, records } = await atWork();
    const session = await phone.page.evaluate(() => sessionStorage.getItem('session'));
    const second = await phone.context.newPage();
    await second.addInitScript((tokens) => sessionStorage.setItem('session', tokens), session);
    await second.goto(company.url);
    await second.getByText('Not clocked in').waitFor();
    await phone.page.bringToFront();

    await phone.setOffline(true);
    await clockOffline(phone);
    await second.getByText('1 punch saved on this phone').waitFor();
    const uploads = [];
    phone.context.on('response', (reply) => reply.url().includes('/media') && uploads.push(reply.status()));
    await phone.setOffline(false);
    await second.getByText('1 punch saved on this phone').waitFor({ state: 'detached' });
    await phone.seeNo(/Waiting to send|Sending 1 punch/);

    assert.deepEqual(uploads, [201]);
    assert.equal((await records()).length, 1);
  });

  await t.test('someone deactivated meanwhile still has the time to show HR', async () => {
    const { person, phone } = await atWork();
    await phone.setOffline(true);
    const time = await clockOffline(phone);
    await company.hr.patch(`/employees/${person.id}`, { active: false });
    await phone.setOffline(false);

    await phone.find('button', 'Sign in').waitFor();
    await phone.press(/^1 punch was not recorded/);
    await phone.see(`Clock-in ${time} · Mon 1 Mar`);
    await phone.see(/^Account not active, contact HR.*HR can enter the time/);
    await phone.see('Sari Wulandari');
    await phone.seeNo('Remove from this phone');
    await phone.shot('offline-refused');
  });
});
