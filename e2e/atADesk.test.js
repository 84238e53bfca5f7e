import assert from 'node:assert/strict';
import { test } from 'node:test';
import { companyInBrowser, skipWithoutBrowser } from './support/index.js';

test(
  'the browser’s Back button goes back a screen, and asks before typed text is lost',
  { skip: skipWithoutBrowser },
  async (t) => {
    const company = await companyInBrowser(t);
    await company.hire();
    const desk = await company.phoneOf(company.hr, { viewport: { width: 1280, height: 800 } });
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
    await desk.find('button', /Employee 1/).waitFor();
    await goBack();
    await desk.see('HR tools');
    assert.equal(desk.page.url(), `${company.url}/`);
  },
);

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
