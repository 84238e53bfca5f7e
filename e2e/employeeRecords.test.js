import assert from 'node:assert/strict';
import { test } from 'node:test';
import { companyInBrowser, signInWithCode, signInWithPassword, skipWithoutBrowser } from './support/index.js';

test('HR keeps employee records', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);
  const budi = await company.hire({ fullName: 'Budi Santoso', position: 'Finance Manager' });
  const sari = await company.hire({ fullName: 'Sari Wulandari' });
  // With motion on, so that sheets open and close as most people see them.
  const desk = await company.phoneOf(company.hr, { reducedMotion: 'no-preference' });
  const stored = async () => (await company.hr.get(`/employees/${sari.id}`)).body;
  await desk.press('Directory');

  await t.test('a refusal shows beside its field, typed text is kept, and leaving asks first', async () => {
    await desk.press(/^Sari Wulandari/);
    await desk.field('Full name').waitFor();
    await desk.shot('employee-edit');
    await desk.type('Company email', budi.email);
    await desk.press('Save');
    await desk.see('Budi Santoso already has this email address.');
    await desk.shot('employee-refused');

    await desk.press('Back');
    await desk.see('Discard your changes?');
    await desk.shot('employee-discard');
    await desk.press('Keep editing');
    assert.equal(await desk.field('Company email').inputValue(), budi.email);
    await desk.type('Company email', sari.email);
  });

  await t.test('a save sets the supervisor and leaves alone a balance that changed meanwhile', async () => {
    await company.hr.patch(`/employees/${sari.id}`, { leaveBalanceDays: 10 });
    await desk.press('Supervisor, None');
    await desk.type('Search by name or department', 'budi');
    await desk.seeNo('HR decides their requests');
    await desk.shot('employee-supervisor');
    await desk.press(/^Budi Santoso, E0001/);
    await desk.press('Save');
    await desk.see('Saved Sari Wulandari');
    const underBackChip = await desk.page.evaluate(
      () => document.elementFromPoint(34, 28).closest('[role=button]')?.ariaLabel,
    );
    assert.equal(underBackChip, 'Back');
    const { supervisorId, leaveBalanceDays } = await stored();
    assert.deepEqual({ supervisorId, leaveBalanceDays }, { supervisorId: budi.id, leaveBalanceDays: 10 });
  });

  await t.test('a code signs the employee in, and deactivation signs them out with the reason', async () => {
    await desk.press(/^Sari Wulandari/);
    await desk.press(/^Get a sign-in code/);
    const code = await desk.page.getByTestId('sign-in-code').innerText();
    await desk.shot('employee-code');
    await desk.press('Done');

    const phone = await company.newPhone();
    await signInWithCode(phone, { email: sari.email, code });
    await phone.type('New password', 'a long enough password');

    await desk.press('Active', 'switch');
    await desk.press('Save');
    await desk.press('Deactivate');
    await desk.seeNo('Edit employee');
    assert.equal((await stored()).active, false);

    await phone.press('Save password');
    await phone.see('Account not active, contact HR');
    await phone.shot('sign-in-ended');
  });

  await t.test(
    'HR is warned of a look-alike, and the reason for rejecting reaches the employee',
    async () => {
      await company.enrol(budi, { approve: false });
      company.faceCheck.findLookAlike = () => sari.id;
      await desk.press('Back');
      await desk.press(/^Face approval/);
      await desk.see('Looks like Sari Wulandari');
      await desk.shot('face-look-alike');
      await desk.press('Reject');
      await desk.press('Reject photos');
      await desk.see('Give a reason');
      await desk.type('Reason', 'These photos show Sari');
      await desk.shot('face-reject');
      await desk.press('Reject photos');
      await desk.see('No faces to approve');

      const phone = await company.phoneOf(budi);
      await phone.see('These photos show Sari');
      await phone.shot('home-face-rejected');
    },
  );

  await t.test('an unknown account is told to contact HR', async () => {
    const phone = await company.newPhone({ viewport: { width: 320, height: 568 } });
    await signInWithPassword(phone, { email: 'nobody@company.example', password: 'anything at all' });
    await phone.see('Account not active, contact HR');
    await phone.shot('small-sign-in');
    await phone.press('Use a one-time code');
    await phone.seeNo('Account not active, contact HR');
    assert.equal(await phone.field('Company email').inputValue(), 'nobody@company.example');
    await phone.shot('small-sign-in-code');
  });
});
