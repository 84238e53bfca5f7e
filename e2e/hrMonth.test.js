import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { DEFAULT_WORK_WEEK, listWorkingDays } from '../rules/workingDays.js';
import { expectSuccess } from '../server/testing/apiClient.js';
import { AT_A_DESK, staffOf } from './support/desk.js';
import { downloadBy } from './support/steps.js';
import { companyInBrowser, skipWithoutBrowser } from './support/index.js';

// Payroll runs from 21 February to 20 March. Everyone joins on Monday 1 March, which leaves 15 working days. The office
// starts at 08:00 with 10 minutes' grace, and an ordinary day is 08:00 to 16:00.
const COLUMNS = ['Days Worked', 'Days Absent', 'Hours', 'Late Minutes', 'Leave Days', 'Sick Days'];
const EXPECTED = {
  // In at 07:55 on the 1st, and out at 17:30 on the 10th: 8 h 05 + 9 h 30 + 13 × 8 h.
  Ani: ['15', '0', '121.58', '0', '0', '0'],
  // In at 08:25 on the 1st, and within the grace at 08:10 on the 12th: 7 h 35 + 7 h 50 + 13 × 8 h.
  Budi: ['15', '0', '119.42', '25', '0', '0'],
  // On leave on the 1st and 2nd: 13 × 8 h.
  Citra: ['13', '0', '104.00', '0', '2', '0'],
  // Sick on the 1st, and absent on the 17th: 13 × 8 h.
  Dewi: ['13', '1', '104.00', '0', '0', '1'],
  // Never came.
  Eko: ['0', '15', '0.00', '0', '0', '0'],
};
/** The days that are not ordinary, by person and day of the month. Null is no punch. */
const UNUSUAL = {
  'Ani 01': { in: null },
  'Ani 10': { out: null },
  'Budi 01': { in: null },
  'Budi 12': { in: '08:10', faceScore: 0.7 },
  'Citra 01': { in: null, out: null },
  'Citra 02': { in: null, out: null },
  'Dewi 01': { in: null, out: null },
  'Dewi 17': { in: null, out: null },
};

test('HR’s morning, and the month’s end', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);
  const { hr, office } = company;
  const { at, hire, punch } = staffOf(company);
  expectSuccess(await hr.patch(`/locations/${office.id}`, { startsAt: '08:00', graceMinutes: 10 }));
  const ani = await hire('Ani', { department: 'Finance', role: 'supervisor' });
  const budi = await hire('Budi', { department: 'Finance', supervisorId: ani.id });
  const [citra, dewi] = [
    await hire('Citra', { department: 'Sales' }),
    await hire('Dewi', { department: 'Sales' }),
  ];
  await hire('Eko', { department: 'Sales' });

  async function approve(person, request) {
    const { id } = expectSuccess(await person.post('/requests', { startDate: '2027-03-01', ...request }));
    expectSuccess(await hr.patch(`/requests/${id}`, { status: 'approved' }));
  }
  await approve(citra, { type: 'leave', endDate: '2027-03-02' });
  await approve(dewi, { type: 'sick', endDate: '2027-03-01' });
  at('01', '07:55');
  await punch(ani);
  at('01', '08:25');
  await punch(budi);

  await t.test('Home leads with who is in, and each count opens its people', async () => {
    const desk = await company.phoneOf(hr, AT_A_DESK);
    for (const count of ['Present, 2', 'Not in yet, 2', 'On leave, 1', 'Sick, 1'])
      await desk.find('button', count).waitFor();
    await desk.press('Late, 1');
    await desk.press('Budi, In 08:25, 25 min late');
    await desk.see('March 2027');

    await desk.press('Not in yet, 2');
    await desk.press(/^Sales, .*0 of 3 present/);
    await desk.find('button', 'Eko, Not in yet').waitFor();
    await desk.find('button', 'Not in yet, 1').waitFor();
    await desk.press('Back');

    await desk.press('Spot checks');
    await desk.find('img', 'Enrolled photo of Ani').waitFor();
    await desk.press('Budi, Clock in 08:25');
    await desk.find('button', 'Reject').waitFor();
  });

  await t.test('a supervisor sees the same for their reports', async () => {
    const phone = await company.phoneOf(ani);
    await phone.see('Your team today');
    await phone.press('Present, 1');
    await phone.find('button', 'Budi, In 08:25, 25 min late').waitFor();
  });

  for (const date of listWorkingDays('2027-03-01', '2027-03-20', { workWeek: DEFAULT_WORK_WEEK })) {
    for (const [kind, usual] of Object.entries({ in: '08:00', out: '16:00' })) {
      for (const person of [ani, citra, dewi, budi]) {
        const { [kind]: time = usual, faceScore } = UNUSUAL[`${person.fullName} ${date.slice(8)}`] ?? {};
        if (!time) continue;
        at(date.slice(8), time);
        await punch(person, { kind, faceScore });
      }
    }
  }
  at('22', '07:00');
  const forgotten = { kind: 'out', date: '2027-03-10', time: '17:30', reason: 'Flat battery' };
  expectSuccess(await ani.post('/attendance/corrections', forgotten));
  const desk = await company.phoneOf(hr, AT_A_DESK);

  await t.test('the export says what still awaits review, and leads there', async () => {
    await desk.press('Export hours');
    await desk.press('Any dates', 'tab');
    await desk.type('From', '2027-02-21');
    await desk.type('To', '2027-03-20');
    await desk.press(/^2 days still await review/);
    await desk.press('Select 2');
    await desk.press('Accept 2');
    await desk.press('The pictures show this person');
    await desk.see('1 to review');
    await desk.press('Corrections · 1', 'tab');
    await desk.see('Wed 10 Mar · Clock out 17:30');
    await desk.press('Approve the correction of Ani');
    await desk.see('No corrections to decide');
    await desk.press('Back');
    await desk.see('No day awaits review');
  });

  await t.test('each person’s totals are those worked out by hand', async () => {
    await desk.press('Totals', 'tab');
    const { name, bytes } = await downloadBy(desk, 'Export CSV');
    assert.equal(name, 'Attendance totals 2027-02-21 to 2027-03-20.csv');
    const rows = Papa.parse(bytes.toString(), { header: true }).data.filter(
      (row) => row['Full Name'] in EXPECTED,
    );
    const totals = rows.map((row) => [row['Full Name'], COLUMNS.map((column) => row[column])]);
    assert.deepEqual(Object.fromEntries(totals), EXPECTED);
    await desk.press('Back');
  });

  await t.test('a past day lists its absentees, and changing it warns that payroll has it', async () => {
    await desk.press('See everyone');
    await desk.type('Date', '2027-03-17');
    await desk.press('Absent, 3');
    await desk.find('button', 'Dewi, Absent').waitFor();
    await desk.press('Back');

    await desk.press(/^Flag review/);
    await desk.press('Enter a punch');
    await desk.press(/^Dewi/);
    await desk.press(/^Punch,/);
    await desk.press('Clock-in');
    await desk.type('Date', '2027-03-17');
    await desk.see('This day was already exported');
    await desk.type('Time', '08:00');
    await desk.press('The phone did not work');
    await desk.press('Save');
    await desk.see('1 to review');
    await desk.press('Back');

    await desk.press('Export hours');
    await desk.see('1 day has changed since it was exported');
    await desk.see(/Wed 17 Mar · Dewi/);
    await desk.shot('export-changed');
  });
});
