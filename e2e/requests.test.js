import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { balanceOf, decide, leave, overtime, sick, submit } from '../server/testing/requests.js';
import { samplePdf } from '../server/testing/samples.js';
import { downloadBy } from './support/steps.js';
import { companyInBrowser, skipWithoutBrowser as skip } from './support/index.js';

const requestsOf = async (person) => (await person.get('/requests')).body.items;

async function teamInBrowser(t, fields) {
  const company = await companyInBrowser(t);
  const supervisor = await company.hire({ fullName: 'Budi Santoso', role: 'supervisor' });
  const hireReport = (more) => company.hire({ supervisorId: supervisor.id, position: 'Accountant', ...more });
  const report = await hireReport({ fullName: 'Sari Wulandari', ...fields });
  return { ...company, supervisor, report, hireReport };
}

async function startRequest(phone, type, fields) {
  await phone.openTab('Requests');
  await phone.press('New request');
  await phone.find('button', /^Sick, Days off/).waitFor();
  await phone.shot('requests-new');
  await phone.press(new RegExp(`^${type}, (Days off|Extra)`));
  for (const [label, value] of Object.entries(fields)) await phone.type(label, value);
}

async function attach(phone, source, file) {
  await phone.press(/^Add a document/);
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.press(source);
  await (await chooser).setFiles(file);
}

const pdf = (name, buffer) => ({ name, mimeType: 'application/pdf', buffer });

test('acceptance check 7: Leave over balance', { skip }, async (t) => {
  const { report, phoneOf } = await teamInBrowser(t, { leaveBalanceDays: 2 });
  const phone = await phoneOf(report);
  await phone.openTab('Requests');
  await phone.see('No requests yet, tap New request');
  await phone.shot('requests-empty');
  await startRequest(phone, 'Leave', { 'Start date': '2027-03-08', 'End date': '2027-03-10' });
  await phone.press('Submit');
  await phone.see('This is 3 working days, but the leave balance is 2 days');
  await phone.shot('leave-over-balance');
  assert.deepEqual(await requestsOf(report), []);

  await phone.type('End date', '2027-03-09');
  await phone.press('Submit');
  await phone.see('After 2 days in pending requests');
  await phone.press('Annual leave, 8 Mar – 9 Mar 2027, 2 working days, Pending');
  await phone.press('Cancel request');
  await phone.press('Yes, cancel it');
  await phone.see('Request cancelled');
  assert.equal((await requestsOf(report))[0].status, 'cancelled');
});

test('acceptance check 8: Long sick request without attachment', { skip }, async (t) => {
  const { report, phoneOf } = await teamInBrowser(t);
  const phone = await phoneOf(report);
  await startRequest(phone, 'Sick', { 'Start date': '2027-03-01', 'End date': '2027-03-03', Note: 'Flu' });
  await phone.press('Submit');
  await phone.see(/^A sick request longer than 1 day needs a medical document/);
  await phone.shot('sick-blocked');

  await attach(phone, 'Choose a file', pdf('renamed.pdf', Buffer.from('Only text')));
  await phone.see('renamed.pdf');
  await phone.press('Submit');
  await phone.see('Use a JPG picture or a PDF.');
  assert.deepEqual(await requestsOf(report), []);

  const png = await sharp({ create: { width: 3000, height: 4000, channels: 3, background: 'beige' } })
    .png()
    .toBuffer();
  await phone.press('Remove file');
  await attach(phone, 'Choose a photo', { name: 'clinic.png', mimeType: 'image/png', buffer: png });
  await phone.see('clinic.jpg');
  await phone.shot('sick-ready');
  await phone.press('Submit');
  await phone.press('Sick, 1 Mar – 3 Mar 2027, 3 days, Pending');
  await phone.see('Open medical document');
  await phone.shot('sick-detail');
  const [{ note, attachmentType }] = await requestsOf(report);
  assert.deepEqual([note, attachmentType], ['Flu', 'image/jpeg']);
});

test('acceptance check 9: Supervisor approves leave', { skip }, async (t) => {
  const { report, supervisor, phoneOf } = await teamInBrowser(t);
  await submit(report, leave(8, 9));
  const phone = await phoneOf(supervisor);
  await phone.press(/^Awaiting your decision/);
  await phone.press('Approve');
  await phone.shot('team-confirm');
  await phone.press('Approve request');
  await phone.see('Nothing to approve');
  await phone.shot('team-empty');
  assert.equal((await requestsOf(report))[0].status, 'approved');
  assert.equal(await balanceOf(report), 10);

  const own = await phoneOf(report);
  await own.openTab('Requests');
  await own.see('Approved');
  await own.see('10 days');
});

test(
  'a draft and its document outlast a restart, and a lost reply makes no second request',
  { skip },
  async (t) => {
    const { report, phoneOf } = await teamInBrowser(t);
    const phone = await phoneOf(report);
    const document = samplePdf();
    await startRequest(phone, 'Sick', { 'End date': '2027-03-02' });
    await attach(phone, 'Choose a file', pdf('clinic.pdf', document));
    await phone.see('clinic.pdf');
    await phone.press('Save draft');
    await phone.see('Draft');

    await phone.page.reload();
    await phone.openTab('Requests');
    await phone.press('Sick, 1 Mar – 2 Mar 2027, Draft');
    const loseReply = (route) => route.fetch().then(() => route.abort());
    await phone.page.route('**/requests', loseReply, { times: 1 });
    await phone.press('Submit');
    await phone.see(/^Cannot reach the server/);
    await phone.shot('draft-failed');
    await phone.press('Submit');
    await phone.see('You have already sent this request. It is pending.');
    await phone.see('Pending');
    await phone.seeNo('Draft');

    const stored = await requestsOf(report);
    assert.equal(stored.length, 1);
    assert.deepEqual((await report.get(`/media/${stored[0].attachmentKey}`)).bytes, document);
  },
);

test('overtime that overlaps is refused beside its field, and the form is kept', { skip }, async (t) => {
  const { report, supervisor, phoneOf } = await teamInBrowser(t);
  await submit(report, overtime(1, '20:00', '23:00'));
  await decide(supervisor, await submit(report, leave(15, 19)), 'rejected', 'The audit falls in that week.');
  const phone = await phoneOf(report, { viewport: { width: 320, height: 640 } });
  await startRequest(phone, 'Overtime', {
    'Start time': '22:30',
    'End time': '01:00',
    Reason: 'Stock count',
  });
  await phone.press('Submit');
  await phone.see('This overlaps your pending overtime request for 1 Mar 2027, 20:00 to 23:00');
  await phone.shot('overtime-overlap');
  await phone.type('Start time', '23:00');
  await phone.press('Submit');
  await phone.see('1 Mar 2027, 23:00–01:00 next day');
  await phone.shot('requests-list');
  assert.equal((await requestsOf(report))[0].note, 'Stock count');
  await phone.press(/^Annual leave/);
  await phone.see('The audit falls in that week.');
  await phone.shot('request-rejected');
});

test('a supervisor reads a sick note, rejects with a reason and sees who is away', { skip }, async (t) => {
  const { report, supervisor, hr, hireReport, phoneOf } = await teamInBrowser(t);
  const document = samplePdf();
  await submit(report, sick(1, 3, { attachmentKey: await report.upload(document), note: 'Flu' }));
  const away = await hireReport({ fullName: 'Ayu Lestari' });
  await decide(supervisor, await submit(away, leave(1, 3)), 'approved');
  const present = await hireReport({ fullName: 'Raden Mas Bagus Wicaksono Hadiningrat =1+1 <b>' });
  await submit(present, overtime(1, '22:30', '01:00'));
  const punch = { employeeId: present.id, kind: 'in', date: '2027-03-01', time: '07:55' };
  await hr.post('/attendance/manual', { ...punch, reason: 'Flat battery' });

  const phone = await phoneOf(supervisor);
  await phone.press(/^Team/);
  assert.deepEqual((await downloadBy(phone, /^Open medical document/)).bytes, document);
  await phone.shot('team-approvals');

  await phone.press(/^Raden Mas/);
  await phone.see('Submitted');
  await phone.shot('request-to-decide');
  await phone.press('Reject');
  await phone.press('Reject request');
  await phone.see('Give a reason');
  await phone.shot('team-reject');
  await phone.type('Reason', 'Not agreed beforehand');
  await phone.press('Reject request');
  await phone.see('Reason from Budi Santoso');
  await phone.press('Back');
  await phone.seeNo(present.fullName);

  await phone.press('Today', 'tab');
  await phone.see('On leave until Wed 3 Mar');
  await phone.see('Sick, pending');
  await phone.shot('team-today');
  await phone.press(/Clocked in at 07:55$/);
  await phone.press('Attendance history');
  await phone.see('07:55');
});

test('HR keeps the calendar and cancels approved leave', { skip }, async (t) => {
  const { report, supervisor, hr, phoneOf } = await teamInBrowser(t);
  const phone = await phoneOf(hr);
  await phone.press('Work calendar');
  await phone.press(/^Working week/);
  await phone.field('Saturday').click();
  await phone.shot('calendar-week');
  await phone.press('Save');
  await phone.see('Mon, Tue, Wed, Thu, Fri, Sat');
  await phone.press('Add holiday');
  await phone.shot('calendar-add');
  await phone.type('Date', '2027-03-09');
  await phone.type('Name', 'Nyepi');
  await phone.press('Save');
  await phone.see('Tuesday 9 March');
  await phone.shot('calendar');

  await decide(supervisor, await submit(report, leave(5, 10)), 'approved');
  assert.equal(await balanceOf(report), 8);
  await phone.press('Back');
  await phone.press(/^Team/);
  await phone.press('Everyone', 'tab');
  await phone.type('Search by name or department', 'sari');
  await phone.seeNo('Budi Santoso');
  await phone.shot('team-everyone');
  await phone.press(/^Sari Wulandari/);
  await phone.press('Requests');
  await phone.press(/^Annual leave/);
  await phone.see('Cancelling returns 4 days to the leave balance.');
  await phone.shot('request-approved');
  await phone.press('Cancel request');
  await phone.type('Reason', 'Came to work');
  await phone.press('Yes, cancel it');
  await phone.see('Reason from Hana Rahman');
  assert.equal(await balanceOf(report), 12);
});
