import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from '../server/testing/apiClient.js';
import { readPdf } from '../server/testing/readPdf.js';
import { OFFICE } from '../server/testing/samples.js';
import { downloadBy } from './support/steps.js';
import { companyInBrowser, signInWithCode, skipWithoutBrowser } from './support/index.js';

const DESK = { width: 1280, height: 800 };

test('people are told, and a message opens what it is about', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);
  const budi = await company.hire({ fullName: 'Budi Santoso', role: 'supervisor', workMode: 'operational' });
  const sari = await company.hire({ fullName: 'Sari Wulandari', supervisorId: budi.id });
  await company.enrol(sari);
  const leave = { type: 'leave', leaveType: 'annual', startDate: '2027-03-08', endDate: '2027-03-09' };
  expectSuccess(await sari.post('/requests', leave));

  const supervisor = await company.phoneOf(budi);
  await supervisor.press('Inbox, 1 unread');
  await supervisor.press(/^Unread\. Sari Wulandari/);
  await supervisor.press('Reject');
  await supervisor.type('Reason', 'The audit is that week');
  await supervisor.press(/^Reject ./);
  await supervisor.seeNo('Reason');

  const phone = await company.phoneOf(sari);
  await phone.shot('home-unread');
  await phone.press('Inbox, 2 unread');
  await phone.press(/^Unread\. Your face is approved/);
  await phone.see(/^Take new photos only if/);
  await phone.press('Back');
  await phone.see('1 unread');
  await phone.see(/The audit is that week/);
  await phone.shot('inbox');
  await phone.page.setViewportSize(DESK);
  await phone.shot('desk-inbox');
  await phone.press('Mark all as read');
  await phone.see('Nothing unread');
  await phone.press('Back');
  await phone.find('button', 'Inbox').waitFor();
  assert.deepEqual((await sari.get('/inbox/unread')).body, { unread: 0 });
});

test('HR rolls the app out, and keeps each face', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);
  const { hr, hire, enrol } = company;
  const depot = expectSuccess(await hr.post('/locations', { ...OFFICE, name: 'Depot' }));
  const ayu = { fullName: 'Ayu Lestari', employeeNo: 'D1', email: 'ayu@company.example' };
  expectSuccess(await hr.post('/employees', { ...ayu, workMode: 'operational', locationId: depot.id }));
  await enrol(await hire({ fullName: 'Budi Santoso', department: 'Finance' }), { approve: false });
  const sari = await hire({ fullName: 'Sari Wulandari' });
  await enrol(sari);
  const desk = await company.phoneOf(hr, { viewport: DESK });
  async function shots(name) {
    await desk.shot(`desk-${name}`);
    await desk.page.setViewportSize({ width: 390, height: 844 });
    await desk.shot(name);
    await desk.page.setViewportSize(DESK);
  }
  await desk.press('Rollout');

  await t.test('a printed strip signs its owner in', async () => {
    await desk.see('1 of 4 ready to clock in');
    await shots('rollout');
    await desk.press('Location, All locations');
    await desk.press('Depot');
    await desk.see('0 of 1 ready to clock in');
    await desk.press('Print sign-in codes');
    await desk.see(/^Only this computer can reach/);
    await shots('rollout-print');
    await desk.type('Server address for phones', 'hr.company.example');
    const { bytes } = await downloadBy(desk, 'Print');
    const strip = await readPdf(bytes);
    assert.match(strip, /Ayu Lestari[^]*Depot[^]*https:\/\/hr\.company\.example/);

    const phone = await company.newPhone();
    await signInWithCode(phone, { email: ayu.email, code: strip.match(/\w{4}(-\w{4}){3}/)[0] });
    await phone.field('New password').waitFor();
    assert.equal((await hr.get(`/rollout?locationId=${depot.id}`)).body.counts.ready, 1);
  });

  await t.test('an approved face is withdrawn on the record, which says who did what', async () => {
    await hr.patch(`/employees/${sari.id}`, { locationId: depot.id, position: 'Clerk', reason: 'Moved' });
    await desk.press('Back');
    await desk.press('Directory');
    await desk.press(/^Sari Wulandari/);
    await desk.see(`Location: ${OFFICE.name} → Depot`);
    await desk.find('button', 'Withdraw approval').scrollIntoViewIfNeeded();
    await shots('face-record');
    await desk.press('Withdraw approval');
    await desk.type('Reason', 'These photos show Budi');
    await desk.press('Withdraw');
    await desk.see('Hana Rahman withdrew the approval');
    await desk.see('“These photos show Budi”');
    await desk.page.getByText('Hana Rahman added this employee').scrollIntoViewIfNeeded();
    await shots('trail');
    assert.equal((await sari.get('/me')).body.faceStatus, 'rejected');
  });
});
