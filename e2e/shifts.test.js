import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from '../server/testing/apiClient.js';
import { exportOf, inJakarta, openSite } from '../server/testing/punching.js';
import { honestPunch, uploadCapture } from '../server/testing/samples.js';
import { clockAtHeadOffice, companyInBrowser, skipWithoutBrowser } from './support/index.js';
import { printOf, takeSiteSelfie } from './support/sites.js';

const HR_REASON = 'Not you in the picture';

test('shifts on Home, History and Team', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);
  const { hr, clock } = company;
  const setClock = (when) => clock.set(inJakarta(`2027-03-${when}`));

  async function punchAt(person, when, kind) {
    setClock(when);
    const body = honestPunch(clock.now(), { kind, ...(await uploadCapture(person)) });
    return expectSuccess(await person.post('/attendance', body));
  }
  async function clockedIn(fullName, when) {
    const person = await company.hire({ fullName, joinedOn: `2027-03-${when.slice(0, 2)}` });
    await company.enrol(person);
    return { ...person, clockIn: await punchAt(person, when, 'in') };
  }
  const offers = (phone, name) => phone.find('button', name).isVisible();

  await t.test(
    'in at 08:00 stays clocked in as midnight passes, and the clock-out waits in that shift',
    async () => {
      const dewi = await clockedIn('Dewi Lestari', '01 08:00');
      setClock('01 23:59');
      const phone = await company.phoneOf(dewi);
      // The last seconds of the day start once the app is open, however long that took.
      setClock('01 23:59:50');
      await phone.page.reload();
      await phone.see('Clocked in at 08:00');
      await phone.see('Since Mon 1 Mar');
      await phone.see('Tue 2 Mar');
      assert.deepEqual([await offers(phone, 'Clock out'), await offers(phone, 'Clock in')], [true, false]);
      await phone.shot('home-past-midnight');

      await phone.setOffline(true);
      await clockAtHeadOffice(phone, 'Clock out');
      await phone.see('Will send when online');
      await phone.press('Done');
      await phone.see(/^Time now\. Your clock-out at 00:0\d is waiting to send\.$/);
      await phone.setOffline(false);
      await phone.see(/^Time now\. Your last shift ran from 08:00 to 00:0\d\.$/);
      await phone.openTab('Attendance');
      await phone.find('button', /^Clock out, Tue 2 Mar, 00:0\d, Flagged$/).waitFor();
      await phone.see(/^16h 0\dm awaiting review$/);
      await phone.shot('history-past-midnight');
    },
  );

  await t.test(
    'in at 22:00, at 02:00 Clock out is the main button, and offline History keeps it in that day',
    async () => {
      const eko = await clockedIn('Eko Pratama', '02 22:00');
      setClock('03 02:00');
      const phone = await company.phoneOf(eko);
      await phone.see('Clocked in at 22:00');
      await phone.openTab('Attendance');
      await phone.see('Tue 2 Mar');
      await phone.openTab('Home');
      await phone.setOffline(true);
      await clockAtHeadOffice(phone, 'Clock out');
      await phone.press('Done');
      await phone.openTab('Attendance');
      await phone.see('Wed 3 Mar');
      assert.deepEqual(await phone.page.getByRole('heading', { name: /^\w{3} \d Mar$/ }).allInnerTexts(), [
        'Tue 2 Mar',
      ]);
      await phone.shot('history-waiting-past-midnight');
    },
  );

  await t.test(
    'a forgotten clock-out is named next morning, and the proposed time becomes hours',
    async () => {
      const fitri = await clockedIn('Fitri Utami', '03 17:00');
      setClock('04 08:00');
      const phone = await company.phoneOf(fitri);
      await phone.see('You clocked in at 17:00 on Wed 3 Mar and did not clock out');
      assert.deepEqual(
        [await offers(phone, 'Clock in'), await offers(phone, /Clock out|End that shift/)],
        [true, false],
      );
      await phone.shot('home-forgotten');

      await phone.press(/Propose the time$/);
      await phone.type('Time', '01:00');
      await phone.type('Reason', 'Flat battery');
      await phone.press('Send to HR');
      await phone.see(/choose the next day’s date/);
      await phone.shot('propose-time');
      await phone.type('Time', '23:00');
      await phone.press('Send to HR');
      await phone.see('You proposed 23:00. It awaits HR.');
      await clockAtHeadOffice(phone);
      await phone.see(/^Clocked in 08:0\d$/);
      await phone.press('Done');

      const [{ id }] = expectSuccess(await hr.get('/attendance/corrections?status=pending')).items;
      expectSuccess(await hr.patch(`/attendance/corrections/${id}`, { status: 'approved' }));
      await phone.openTab('Attendance');
      await phone.see('6h 00m worked');
    },
  );

  await t.test('Home says why HR rejected a clock-in, and shows a clock-out that stands alone', async () => {
    const gita = await clockedIn('Gita Halim', '05 08:00');
    const reject = ({ id }) => hr.patch(`/attendance/${id}`, { status: 'rejected', reason: HR_REASON });
    await reject(gita.clockIn);
    const phone = await company.phoneOf(gita);
    await phone.see('HR rejected your clock-in at 08:00');
    await phone.see(new RegExp(`${HR_REASON}.*Clock in again`));
    await phone.shot('home-rejected');

    const second = await punchAt(gita, '05 08:30', 'in');
    await punchAt(gita, '05 17:00', 'out');
    await reject(second);
    await phone.page.reload();
    await phone.see('Clocked out at 17:00');
    await phone.see('Your clock-out at 17:00 has no clock-in (Fri 5 Mar)');
    await phone.shot('home-lone-clock-out');

    await punchAt(gita, '05 17:05', 'in');
    await phone.page.reload();
    await phone.see('Clocked in at 17:05');
    await phone.see('Your clock-out at 17:00 has no clock-in (Fri 5 Mar)');
  });

  await t.test('History shows lateness and absence', async () => {
    await hr.patch(`/locations/${company.office.id}`, { startsAt: '08:00', graceMinutes: 10 });
    const hadi = await clockedIn('Hadi Lubis', '08 08:25');
    await punchAt(hadi, '08 17:00', 'out');
    await punchAt(hadi, '10 07:55', 'in');
    setClock('11 07:00');
    const phone = await company.phoneOf(hadi);
    await phone.openTab('Attendance');
    await phone.see('8h 35m worked · 25 min late');
    await phone.find('button', 'Propose a time for Tue 9 Mar').waitFor();
    await phone.see('Absent');
    await phone.shot('history-late-and-absent');
  });

  await t.test(
    'a worker with no location, at a site in another zone, sees one time and day everywhere',
    async () => {
      expectSuccess(await hr.patch('/company', { timeZone: 'UTC' }));
      expectSuccess(await hr.patch(`/locations/${company.office.id}`, { timeZone: 'Asia/Makassar' }));
      const supervisor = await company.hire({ role: 'supervisor', workMode: 'operational' });
      const worker = await company.hire({
        workMode: 'operational',
        locationId: null,
        supervisorId: supervisor.id,
      });
      const { payload } = await openSite(company);
      setClock('16 05:30');
      const phone = await company.phoneOf(worker);
      await phone.camera.show(await printOf(payload));
      await phone.press('Clock in');
      await takeSiteSelfie(phone);
      await phone.see(/^06:3\d$/);
      await phone.press('Submit');
      const time = (await phone.see(/^Clocked in 06:3\d$/)).slice(-5);
      await phone.press('Done');
      await phone.see(`Clocked in at ${time}`);
      await phone.see('Tue 16 Mar');

      const theirs = await company.phoneOf(supervisor);
      await theirs.press('Team');
      await theirs.press('Today', 'tab');
      await theirs.see(`Clocked in at ${time}`);
      const row = (await exportOf(hr, 'month=2027-03')).findLast(
        (each) => each['Employee No'] === worker.employeeNo,
      );
      assert.deepEqual([row.Date, row.In], ['2027-03-16', time]);
    },
  );
});
