import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from '../server/testing/apiClient.js';
import { skipWithoutFaces } from '../server/testing/faces.js';
import { freshPicture } from '../server/testing/samples.js';
import { AT_A_DESK } from './support/desk.js';
import {
  clockAtHeadOffice,
  companyInBrowser,
  PASSWORD,
  posesOf,
  punchesOf,
  signInWithPassword,
  skipToHome,
  skipWithoutBrowser,
} from './support/index.js';

test(
  'with the real face engine, a colleague’s phone is flagged and a new one can be trusted',
  { skip: skipWithoutBrowser || skipWithoutFaces },
  async (t) => {
    const company = await companyInBrowser(t, { realFaces: true });
    const { hr } = company;

    async function enrolled(fullName, faceId, deviceId) {
      const person = await company.hire({ fullName });
      const pictures = Object.values(posesOf(faceId, 'neutral'));
      const photoKeys = await Promise.all(
        pictures.map(async (picture) => person.upload(freshPicture(await picture))),
      );
      const { id } = expectSuccess(
        await person.post('/face-references', { photoKeys, consent: true, deviceId }),
      );
      expectSuccess(await hr.patch(`/face-references/${id}`, { status: 'approved' }));
      expectSuccess(await person.put('/me/password', { password: PASSWORD }));
      return person;
    }
    async function clock(phone, faceId, kind = 'in') {
      await phone.camera.follow(posesOf(faceId));
      await clockAtHeadOffice(phone, `Clock ${kind}`);
      await phone.see(new RegExp(`^Clocked ${kind} \\d\\d:\\d\\d$`));
    }
    const verdictsOf = async (person) =>
      (await punchesOf(person)).map(({ status, reasons }) => [status, ...reasons]);

    const friend = await enrolled('Budi', '002');
    const absentee = await enrolled('Ani', '001', 'her own phone');
    const buyer = await enrolled('Citra', '005', 'her old phone');
    const desk = await company.phoneOf(hr, AT_A_DESK);

    await t.test('a colleague signs in as the employee and shows three photos of them', async () => {
      const phone = await company.phoneOf(friend);
      await clock(phone, '002');
      await phone.press('Done');
      await phone.openTab('Profile');
      await phone.press('Sign out');
      await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
      await signInWithPassword(phone, { email: absentee.email, password: PASSWORD });
      await skipToHome(phone);
      await clock(phone, '001');
      assert.deepEqual(await verdictsOf(absentee), [['flagged', 'other_phone']]);

      await desk.press(/^Flag review/);
      await desk.press(/^Ani, Flagged/);
      await desk.see('This phone belongs to Budi');
      await desk.press('Reject');
      await desk.press('Not a live picture');
      await desk.see('Nothing to review');
      await desk.press('Back');
    });

    await t.test('HR trusts a new phone, whose punches are then not flagged for it', async () => {
      const phone = await company.phoneOf(buyer);
      await clock(phone, '005');
      await phone.see(/^Made on a phone that is not the one on record/);
      await phone.press('Done');

      await desk.press(/^Flag review/);
      await desk.press(/^Citra, Flagged/);
      await desk.press('Accept');
      await desk.press('Trust this phone', 'switch');
      await desk.press('The pictures show this person');
      await desk.see('Nothing to review');

      await clock(phone, '005', 'out');
      // The photo set has one capture of her, so the second is rightly known as a copy.
      const [clockIn, clockOut] = await verdictsOf(buyer);
      assert.deepEqual(clockIn, ['accepted', 'other_phone']);
      assert.ok(!clockOut.includes('other_phone'), String(clockOut));
    });
  },
);
