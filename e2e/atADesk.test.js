import assert from 'node:assert/strict';
import { test } from 'node:test';
import { companyInBrowser, skipWithoutBrowser } from './support/index.js';

const DESK = { width: 1280, height: 800 };

test(
  'the browser’s Back button goes back a screen, and asks before typed text is lost',
  { skip: skipWithoutBrowser },
  async (t) => {
    const company = await companyInBrowser(t);
    await company.hire();
    const desk = await company.phoneOf(company.hr, { viewport: DESK });
    const goBack = () => desk.page.evaluate(() => history.back());
    await desk.shot('desk-home');
    await desk.press('Directory');
    await desk.press(/Employee 1/);
    await desk.type('Position (optional)', 'Head of People');
    await desk.shot('desk-employee');

    await goBack();
    await desk.press('Keep editing');
    await desk.seeNo('Discard your changes?');
    assert.equal(await desk.field('Position (optional)').inputValue(), 'Head of People');

    await goBack();
    await desk.press('Discard');
    await desk.see('HR tools');
    assert.equal(desk.page.url(), `${company.url}/`);
  },
);

test('the directory opens a record beside the list', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);
  const budi = await company.hire({ fullName: 'Budi Santoso' });
  await company.hire({ fullName: 'Sari Wulandari' });
  const desk = await company.phoneOf(company.hr, { viewport: DESK });
  const position = desk.field('Position (optional)');
  await desk.press('Directory');
  await desk.see('Choose a person');
  await desk.shot('desk-directory');
  await desk.press(/^Budi Santoso/);
  await position.fill('Treasurer');

  await desk.press(/^Sari Wulandari/);
  await desk.press('Keep editing');
  await desk.seeNo('Discard your changes?');
  await desk.page.setViewportSize({ width: 700, height: 800 });
  await desk.seeNo('Sari Wulandari');
  assert.equal(await position.inputValue(), 'Treasurer');
  await desk.page.setViewportSize(DESK);

  await desk.press('Save');
  await desk.find('button', /^Budi Santoso, Treasurer/).waitFor();
  assert.equal((await company.hr.get(`/employees/${budi.id}`)).body.position, 'Treasurer');
  await desk.press(/^Sari Wulandari/);
  assert.equal(await desk.field('Full name').inputValue(), 'Sari Wulandari');
  await desk.page.setViewportSize({ width: 700, height: 800 });
  await desk.seeNo('Budi Santoso');
  await desk.press('Back');
  await desk.see('Budi Santoso');
});

test('a double click on Approve approves one person', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);
  for (const fullName of ['Ayu', 'Budi', 'Citra', 'Dewi'])
    await company.enrol(await company.hire({ fullName }), { approve: false });
  const { page, press, see, seeNo, shot } = await company.phoneOf(company.hr, { viewport: DESK });
  const waiting = async () =>
    (await company.hr.get('/face-references?status=pending')).body.items.map((face) => face.employeeName);
  await press(/^Face approval/);
  await see('Ayu');
  await shot('desk-face-approval');

  // The second click comes once the next card has taken the place: counted by the browser as such, or not.
  for (const [name, clickCount] of [
    ['Ayu', 2],
    ['Budi', 1],
  ]) {
    await page.getByRole('button', { name: 'Approve', exact: true }).first().click();
    await page.waitForFunction((gone) => !document.body.innerText.split('\n').includes(gone), name);
    if (clickCount === 2) await page.waitForTimeout(700);
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
  }
  await page.getByRole('button', { name: 'Reject', exact: true }).first().click();
  await see(/^Citra will see your reason/);
  await seeNo('Approved Citra');
  assert.deepEqual(await waiting(), ['Citra', 'Dewi']);
});

test('the app follows the system into dark and back', { skip: skipWithoutBrowser }, async (t) => {
  const { page, field } = await (await companyInBrowser(t)).newPhone();
  const email = field('Company email');
  await email.waitFor();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const colour = colorScheme === 'dark' ? 'rgb(245, 245, 247)' : 'rgb(17, 14, 17)';
    await page.waitForFunction(
      (wanted) => getComputedStyle(document.querySelector('input')).color === wanted,
      colour,
    );
    assert.equal(
      await page.getByText('Company HR').evaluate((title) => getComputedStyle(title).color),
      colour,
    );
  }
});
