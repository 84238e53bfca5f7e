import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../rules/localTime.js';
import { recordRestore } from '../server/host/restores.js';
import {
  companyInBrowser,
  PASSWORD,
  signInWithPassword,
  skipToHome,
  skipWithoutBrowser,
} from './support/index.js';

test('what HR sees of the server', { skip: skipWithoutBrowser }, async (t) => {
  const { parts, clock, hr, hire, nobody, phoneOf } = await companyInBrowser(t);
  const dismissed = await hire({ fullName: 'Dewi Lestari', role: 'hr_admin' });
  await recordRestore(parts.db, clock.now(), '2027-02-26T15:00:00.000Z');
  parts.certificateEndsAt = () => clock.now() + 9 * DAY_MS;
  const phone = await phoneOf(hr);

  await t.test('Home warns, and a restore is checked, administrators first', async () => {
    await phone.see('The server’s certificate expires on 10 Mar 2027');
    await phone.shot('server-warnings');
    await phone.press(/^The server was restored/);
    await phone.see(/^Missing: 26 Feb 2027, 22:00 to 1 Mar 2027/);
    await phone.shot('restore-check');
    await phone.press(/^Dewi Lestari/);
    await phone.see('Edit employee');
    await hr.patch(`/employees/${dismissed.id}`, { active: false });
    await phone.press('Back');
    await phone.seeNo('Dewi Lestari');

    await phone.press('I have checked these');
    await phone.press('Finish');
    await phone.press('Back to Home');
    await phone.see(/certificate expires/);
    await phone.seeNo('The server was restored from a backup');
  });

  await t.test('the browser still signs in after a stranger at its address was blocked', async () => {
    const guess = () => nobody.post('/auth/login', { email: hr.email, password: 'a guess' });
    for (let count = 0; count < 10; count += 1) await guess();
    assert.equal((await guess()).status, 429);
    await phone.page.evaluate(() => sessionStorage.clear());
    await phone.page.reload();
    await signInWithPassword(phone, { email: hr.email, password: PASSWORD });
    await skipToHome(phone);
    await phone.see(/certificate expires/);
  });
});
