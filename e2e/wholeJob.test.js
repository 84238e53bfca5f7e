import assert from 'node:assert/strict';
import { test } from 'node:test';
import { skipWithoutFaces } from '../server/testing/faces.js';
import { installationFor } from '../server/testing/serverProcess.js';
import {
  browserFor,
  clockAtHeadOffice,
  posesOf,
  signInWithCode,
  signInWithPassword,
  skipToHome,
  skipWithoutBrowser,
} from './support/index.js';

const skip = skipWithoutBrowser || skipWithoutFaces;
const EMAIL = 'sari@company.example';

async function addOffice(hr) {
  await hr.press('Locations');
  await hr.see('No locations yet');
  await hr.shot('locations-empty');
  await hr.press('Add location');
  await hr.type('Name', 'Menara Sudirman');
  await hr.press('Use my position');
  await hr.see('Position taken, accurate to ±12 m.');
  await hr.shot('location-form');
  await hr.press('Save');
  await hr.see('100 m radius · Asia/Jakarta');
  await hr.shot('locations');
  await hr.press('Back');
}

/** Gives the new employee's one-time code. */
async function addEmployee(hr) {
  await hr.press('Add employee');
  await hr.type('Full name', 'Sari Wulandari');
  await hr.type('Employee number', '00417');
  await hr.type('Company email', EMAIL);
  await hr.type('Position (optional)', 'Accountant');
  await hr.press('Location, None');
  await hr.find('button', 'Menara Sudirman').waitFor();
  await hr.shot('employee-form-choice');
  await hr.press('Menara Sudirman');
  await hr.press('Save');
  await hr.press('Get a sign-in code');
  const code = await hr.page.getByTestId('sign-in-code').innerText();
  await hr.shot('employee-added');
  await hr.press('Done');
  return code;
}

async function enrolFace(phone) {
  await phone.see('Clock in with your face');
  await phone.shot('enrol-consent');
  await phone.camera.follow(posesOf('001', 'neutral'));
  await phone.press('I agree, take photos');
  for (const number of [1, 2, 3]) {
    await phone.see(`Photo ${number} of 3`);
    // The camera needs a few frames to show the turn.
    await phone.page.waitForTimeout(600);
    if (number === 2) await phone.shot('enrol-camera');
    await phone.press('Take photo');
  }
  await phone.see('Check your photos');
  await phone.shot('enrol-review');
  await phone.press('Send for approval');
  await phone.see('Pending approval');
  await phone.shot('enrol-sent');
  await phone.press('Done');
}

test('from a new installation to an accepted clock-in, all through the screens', { skip }, async (t) => {
  const server = await (await installationFor(t, { HRIS_ALLOW_BROWSER_CLOCKING: 'true' })).start();
  const open = await browserFor(t);

  const hr = await open(server.url);
  await hr.see('Company HR');
  await hr.shot('sign-in');
  const [, email, code] = /Email: (\S+)\s+Code:\s+(\S+)/.exec(server.output());
  await signInWithCode(hr, { email, code });
  await skipToHome(hr);
  await addOffice(hr);
  const handedOut = await addEmployee(hr);

  const sari = await open(server.url);
  await signInWithCode(sari, { email: EMAIL, code: handedOut });
  await sari.type('New password', 'a long enough password');
  await sari.shot('set-password');
  await sari.press('Save password');
  await enrolFace(sari);
  await sari.see('Not clocked in');
  await sari.see('Pending approval');
  await sari.shot('home-pending');

  await hr.page.reload();
  await hr.find('button', 'Face approval, 1 waiting').waitFor();
  await hr.shot('home-hr');
  await hr.press('Face approval, 1 waiting');
  await hr.find('img', 'Photo 3').waitFor();
  await hr.shot('face-approval');
  await hr.press('Approve');
  await hr.see('No faces to approve');

  await sari.page.reload();
  await sari.see('Not clocked in');
  await sari.seeNo('Pending approval');
  await sari.camera.follow(posesOf('001'));
  await clockAtHeadOffice(sari);
  const time = (await sari.see(/^Clocked in \d\d:\d\d$/)).slice(-5);
  await sari.press('Done');
  await sari.see(`Clocked in at ${time}`);
  assert.equal(await sari.camera.isOn(), false);

  await sari.openTab('Attendance');
  await sari.press(`Clock in, ${time}, Accepted`);
  await sari.see(/^Match · /);
  await sari.see('Passed');
  await sari.shot('punch-detail');
});

test(
  'in the demo, one person enrols and clocks in from where they stand, as it tells them to',
  { skip },
  async (t) => {
    const server = await (await installationFor(t)).start({}, { command: 'demo' });
    const open = await browserFor(t);
    const hana = await open(server.url, { position: { latitude: 51.5, longitude: -0.12, accuracy: 40 } });
    await signInWithPassword(hana, {
      email: 'hana@demo.example',
      password: /password (\S+)/.exec(server.output())[1],
    });
    await enrolFace(hana);

    await hana.press('Face approval, 2 waiting');
    await hana.see('Hana Rahman');
    // Hers is the newer of the two.
    await hana.press('Approve');
    await hana.seeNo('Hana Rahman');
    await hana.press('Back');

    await hana.press('Locations');
    await hana.press(/^Head Office/);
    await hana.press('Use my position');
    await hana.see('Position taken, accurate to ±40 m.');
    await hana.press('Save');
    await hana.see('Saved Head Office');
    await hana.press('Back');

    await hana.camera.follow(posesOf('001'));
    await clockAtHeadOffice(hana);
    const time = (await hana.see(/^Clocked in \d\d:\d\d$/)).slice(-5);
    await hana.press('Done');
    await hana.openTab('Attendance');
    await hana.find('button', `Clock in, ${time}, Accepted`).waitFor();
  },
);
