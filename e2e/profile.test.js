import assert from 'node:assert/strict';
import { test } from 'node:test';
import { companyInBrowser, PASSWORD, skipWithoutBrowser } from './support/index.js';

const SEARCH = 'Search by name or department';

test('the profile and the directory', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);
  const sari = await company.hire({
    fullName: 'Sari Wulandari',
    position: 'Accountant',
    department: 'Finance',
    supervisorId: company.hr.id,
  });
  await company.hire({
    fullName: '=1+1 <b>',
    position: '<i>Driver</i>',
    department: 'Logistics',
    workMode: 'operational',
  });
  for (let number = 10; number < 70; number += 1)
    await company.hire({
      fullName: `Worker ${number}`,
      position: 'Packer',
      department: 'Warehouse',
      workMode: 'operational',
    });
  const phone = await company.phoneOf(sari);

  await t.test('the directory searches by name or department, and loads more as it is scrolled', async () => {
    const pages = [];
    phone.page.on('request', (request) => request.url().includes('/employees') && pages.push(request.url()));
    await phone.press('Directory');
    await phone.see('=1+1 <b>');
    await phone.see('<i>Driver</i> · Logistics');
    await phone.shot('directory');
    assert.equal(pages.length, 1);
    assert.equal(await phone.page.getByRole('button', { name: /Add employee|Worker/ }).count(), 0);

    await phone.page.mouse.move(200, 500);
    const last = phone.page.getByText('Worker 69');
    for (let turns = 0; turns < 500 && !(await last.isVisible()); turns += 1)
      await phone.page.mouse.wheel(0, 600);
    await phone.see('Worker 69');
    assert.equal(pages.length, 2);

    await phone.type(SEARCH, 'financ');
    await phone.seeNo(/^Worker/);
    await phone.see('Accountant · Finance');
    await phone.type(SEARCH, 'nobody at all');
    await phone.see('Nobody found');
    await phone.shot('directory-empty');
    await phone.press('Back');
  });

  await t.test('HR opens an employee from the directory, and sees the change on coming back', async () => {
    const desk = await company.phoneOf(company.hr);
    await desk.press('Directory');
    await desk.see('Worker 10');
    await desk.shot('directory-hr');
    await desk.press(/^=1\+1 <b>/);
    await desk.type('Position (optional)', 'Dispatcher');
    await desk.press(/^Save/);
    await desk.see('Dispatcher · Logistics');
  });

  await t.test('phone and emergency contact can be changed', async () => {
    await phone.openTab('Profile');
    await phone.see('12 days');
    await phone.shot('profile');
    await phone.press('Phone, Not set');
    await phone.type('Phone', 'call me');
    await phone.type('Emergency contact', 'Dewi, 0812 555 0101');
    await phone.press('Save');
    await phone.see('Use digits, spaces and + ( ) - only');
    await phone.shot('contact');
    await phone.type('Phone', '+62 812 555 0100');
    await phone.press('Save');

    await phone.find('button', 'Phone, +62 812 555 0100').waitFor();
    const { body } = await sari.get('/me');
    assert.deepEqual([body.phone, body.emergencyContact], ['+62 812 555 0100', 'Dewi, 0812 555 0101']);
  });

  await t.test('the chosen appearance outlasts a reload', async () => {
    await phone.openTab('Dark');
    await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('dark'));
    await phone.page.reload();
    await phone.openTab('Profile');
    assert.equal(await phone.find('tab', 'Dark').getAttribute('aria-selected'), 'true');
    await phone.openTab('System');
    await phone.shot('profile-foot');
  });

  await t.test('a new password needs the current one, and signs in after a sign-out', async () => {
    await phone.press('Change password');
    await phone.type('Current password', 'a wrong guess');
    await phone.type('New password', 'a much better one');
    await phone.press('Save password');
    await phone.see('This password is not right.');
    await phone.shot('password');
    await phone.type('Current password', PASSWORD);
    await phone.press('Save password');
    await phone.see('Password saved');

    await phone.press('Sign out');
    await phone.see('Sign out?');
    await phone.shot('sign-out');
    await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await phone.type('Company email', sari.email);
    await phone.type('Password', 'a much better one');
    const [answer] = await Promise.all([phone.page.waitForResponse('**/auth/login'), phone.press('Sign in')]);
    assert.equal(answer.status(), 200);
  });
});
