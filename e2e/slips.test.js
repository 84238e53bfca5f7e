import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from '../server/testing/apiClient.js';
import { readPdf } from '../server/testing/readPdf.js';
import { samplePdf } from '../server/testing/samples.js';
import { companyInBrowser, PASSWORD, skipWithoutBrowser } from './support/index.js';
import { downloadBy } from './support/steps.js';

const NET = 'USD 1,400.35';
const LINES = [
  { label: 'Base salary', amount: 1200.1, kind: 'earning' },
  { label: 'Overtime', amount: 300.2, kind: 'earning' },
  { label: 'Income tax', amount: 99.95, kind: 'deduction' },
];

async function unlock(phone, password = PASSWORD) {
  await phone.type('Password', password);
  await phone.press('Unlock');
}

test('slips', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);
  const publish = async (person, fields) =>
    expectSuccess(
      await company.hr.post('/slips', {
        employeeId: person.id,
        type: 'pay',
        period: '2027-02',
        currency: 'USD',
        lines: LINES,
        ...fields,
      }),
    );

  await t.test('acceptance check 10: Another employee’s slip', async () => {
    const [person, colleague] = [await company.hire(), await company.hire()];
    const own = await publish(person);
    const theirs = await publish(colleague);
    const phone = await company.phoneOf(person);
    // No screen offers another's slip, so the id is changed on its way to the server.
    await phone.page.route(`**/slips/${own.id}`, (route) =>
      route.continue({ url: route.request().url().replace(own.id, theirs.id) }),
    );

    await phone.openTab('Slips');
    await phone.press(/^February 2027/);
    const [answer] = await Promise.all([phone.page.waitForResponse(/\/slips\/[\da-f-]{36}$/), unlock(phone)]);
    assert.equal(answer.status(), 403);
    await phone.see('Access denied');
    await phone.seeNo(NET);
    await phone.shot('slip-denied');
  });

  await t.test('acceptance check 11: Slip sharing', async () => {
    const person = await company.hire({ fullName: '=1+1 <b>', employeeNo: '00417' });
    await publish(person, { period: '2027-01' });
    await publish(person);
    await publish(person, { type: 'holiday_bonus', period: '2026', lines: LINES.slice(0, 1) });
    const phone = await company.phoneOf(person);
    await phone.openTab('Slips');
    await phone.see('January 2027');
    await phone.shot('slips');
    await phone.press(/^February 2027/);

    await unlock(phone, 'not my password');
    await phone.see('This password is not right.');
    await phone.seeNo(NET);
    await phone.shot('slip-locked');
    await unlock(phone);
    await phone.see(NET);
    await phone.see(/^=1\+1 <b> · 00417/);
    await phone.shot('slip');

    const pdf = await downloadBy(phone, 'Save PDF');
    assert.equal(pdf.name, 'Pay slip 2027-02 00417.pdf');
    assert.match(await readPdf(pdf.bytes), /=1\+1 <b>[^]*1,400\.35/);
    const stored = await phone.page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
    assert.doesNotMatch(stored, /Base salary|1400\.35/);

    await phone.press('Back');
    await phone.press(/^February 2027/);
    await phone.see('This slip is locked');
    await phone.press('Back');
    await phone.openTab('Holiday bonus');
    await phone.press(/^2026/);
    await unlock(phone);
    await phone.see('USD 1,200.10');
  });

  await t.test('acceptance check 12: New employee', async () => {
    const phone = await company.phoneOf(await company.hire());
    const failures = [];
    phone.page.on('response', (answer) => answer.status() >= 400 && failures.push(answer.url()));

    await phone.openTab('Requests');
    await phone.see('No requests yet, tap New request');
    await phone.openTab('Slips');
    await phone.see('No slips published yet');
    await phone.shot('slips-empty');
    await phone.openTab('Holiday bonus');
    await phone.see(/^Your holiday bonus slips appear here/);
    await phone.see('No slips published yet');
    assert.deepEqual([failures, await phone.page.getByRole('alert').count()], [[], 0]);
  });

  await t.test(
    'HR withdraws a wrong slip, publishes another with their own PDF, and corrects that',
    async () => {
      const person = await company.hire({ fullName: 'Budi Santoso' });
      await publish(person, { period: '2027-03', lines: LINES.slice(0, 1) });
      const ownPdf = await samplePdf();
      const desk = await company.phoneOf(company.hr);
      await desk.press('Publish slips');
      await desk.press(/^One employee/);
      await desk.type('Search by name or department', 'budi');
      await desk.press(/^Budi Santoso/);

      await desk.press(/^March 2027/);
      await unlock(desk);
      await desk.press('Withdraw this slip');
      await desk.type('Reason', 'Overtime was left out');
      await desk.shot('slip-withdraw');
      await desk.press('Withdraw');
      await desk.see('Withdrawn 1 Mar 2027');
      await desk.press('Back');
      await desk.see('Withdrawn');

      await desk.press('Publish a slip');
      await desk.shot('slip-form-new');
      await desk.press('Add an earning');
      await desk.press('Add a deduction');
      await desk.press('Publish');
      await desk.see('Name this line');
      await desk.shot('slip-form-errors');
      for (const [index, name] of ['Earning 1', 'Earning 2', 'Deduction 1'].entries()) {
        await desk.type(name, LINES[index].label);
        await desk.type(`${name} amount`, String(LINES[index].amount));
      }
      await desk.see(NET);
      const [chooser] = await Promise.all([
        desk.page.waitForEvent('filechooser'),
        desk.press(/^Attach your own PDF/),
      ]);
      await chooser.setFiles({ name: 'march.pdf', mimeType: 'application/pdf', buffer: ownPdf });
      await desk.see('march.pdf');
      await desk.shot('slip-form-filled');
      await desk.press('Publish');
      await desk.find('button', 'March 2027, Published 1 Mar 2027').waitFor();
      await desk.see('Withdrawn');
      await desk.shot('employee-slips');

      const [current, ...others] = (await person.get('/slips?type=pay')).body.items;
      assert.deepEqual([(await person.get(`/slips/${current.id}`)).body.net, others], [1400.35, []]);
      assert.deepEqual((await person.get(`/media/${current.fileKey}`)).bytes, ownPdf);

      await desk.press('March 2027, Published 1 Mar 2027');
      await unlock(desk);
      await desk.press('Correct this slip');
      await desk.type('Earning 2 amount', '$1,300');
      await desk.see('USD 1,300.00');
      await desk.shot('slip-correction');
      await desk.press('Publish');
      await desk.find('button', 'Publish a slip').waitFor();
      const [corrected] = (await person.get('/slips?type=pay')).body.items;
      assert.equal((await person.get(`/slips/${corrected.id}`)).body.net, 2400.15);
    },
  );
});
