import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { expectSuccess } from '../server/testing/apiClient.js';
import { decide, sick, submit } from '../server/testing/requests.js';
import { workbook } from '../server/testing/sheets.js';
import { downloadBy } from './support/steps.js';
import { companyInBrowser, skipWithoutBrowser } from './support/index.js';

const STAFF = `Staff list 2027
Employee No;Full Name;Email;Work Mode;Department;Supervisor No;Location
00417;Sari Wulandari;sari@company.example;Head Office;Finance;00419;Head Office
00418;=1+1 <b>;odd@company.example;Operational;Logistics;00419;
00419;Nguyễn Thị Hồng;hong@company.example;Head Office;Finance;;Head Office`;

const PAYROLL = workbook({
  March: [
    ['Employee No', 'Name', 'Bank Account', 'Base salary', 'Transport', 'Income tax', 'Canteen', 'Transfer'],
    ['00417', 'Sari Wulandari', 5270123456, 4750000.5, 300000, 120000, 80000, 4850000.5],
    ['00419', 'Nguyen Thi Lan', 5270654321, 9000000, 0, 450000, 50000, 8500000],
    ['Total', '', '', 13750000.5, 300000, 570000, 130000, 13350000.5],
  ],
});

async function pick(phone, slot, name, contents) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.press(slot)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
}

test(
  'HR imports the staff, publishes a month’s slips and exports its hours',
  { skip: skipWithoutBrowser },
  async (t) => {
    const company = await companyInBrowser(t);
    const { hr } = company;
    const existing = await company.hire({
      employeeNo: '00417',
      fullName: 'Sari Wulandari',
      email: 'sari@company.example',
    });
    const phone = await company.phoneOf(hr);

    await phone.press('Import staff');
    assert.match(
      (await downloadBy(phone, 'Get the template')).bytes.toString(),
      /Employee No,Full Name,Email/,
    );
    await phone.shot('staff-start');
    await pick(phone, /^Choose the staff list/, 'staff.csv', STAFF.replace('Operational', 'Field'));
    await phone.see(/^Row 4, “Work Mode” \(D4\): “Field” is not understood/);
    await phone.shot('staff-error');
    await pick(phone, 'staff.csv', 'staff.csv', STAFF);
    await phone.find('button', 'Import 3 employees').waitFor();
    await phone.see('=1+1 <b>');
    await phone.shot('staff-preview');
    await phone.press('Import 3 employees');
    await phone.see('2 new, 1 changed.');
    await phone.shot('staff-done');
    await phone.press('Back');

    await phone.press('Publish slips');
    await phone.type('Currency', 'idr');
    await phone.shot('slips-start');
    await pick(phone, /^Choose the payroll sheet/, 'payroll.xlsx', PAYROLL);
    await phone.see(/No column is known to be the Net/);
    await phone.shot('slips-proposal');
    await phone.press(/^Canteen, Deduction\?/);
    await phone.shot('slips-mark');
    await phone.press(/^Deduction, /);
    await phone.press('These marks are right');
    await phone.find('button', '1 error to mend first').waitFor();
    await phone.see(/but the sheet says “Nguyen Thi Lan”/);
    await phone.find('switch', 'I have checked it, and it is right').click();
    await phone.see('IDR 13,350,000.50');
    await phone.shot('slips-preview');
    await phone.press('Publish 2 slips');
    await phone.see('Publish for March 2027?');
    await phone.press('Publish');
    await phone.see('2 new, 0 replaced.');
    const [slip] = (await existing.get('/slips?type=pay')).body.items;
    assert.equal((await existing.get(`/slips/${slip.id}`)).body.net, 4850000.5);
    await phone.press('Back');

    expectSuccess(await decide(hr, await submit(existing, sick(2)), 'approved'));
    await phone.press('Export hours');
    const { name, bytes } = await downloadBy(phone, 'Export CSV');
    await phone.shot('export');
    assert.equal(name, 'Attendance 2027-03.csv');
    assert.match(bytes.toString(), /"=""00417""",Sari Wulandari,Finance,2027-03-02,,,,,sick/);
  },
);

test(
  'a file that is saved again after it was chosen is asked for again',
  { skip: skipWithoutBrowser },
  async (t) => {
    const company = await companyInBrowser(t);
    const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'hris-sheet-'));
    t.after(() => fs.rm(folder, { recursive: true }));
    const file = path.join(folder, 'staff.csv');
    await fs.writeFile(file, STAFF);
    const phone = await company.phoneOf(company.hr);
    await phone.press('Import staff');
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      phone.press(/^Choose the staff list/),
    ]);
    await chooser.setFiles(file);
    await phone.find('button', 'Import 3 employees').waitFor();

    await fs.writeFile(file, STAFF.replace('Finance', 'Accounts'));
    await fs.utimes(file, 1, 1);
    await phone.press('Import 3 employees');
    await phone.see(/^This file has changed or moved since you chose it/);
  },
);
