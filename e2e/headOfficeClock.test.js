import assert from 'node:assert/strict';
import { test } from 'node:test';
import { skipWithoutFaces } from '../server/testing/faces.js';
import {
  clockAtHeadOffice,
  companyInBrowser,
  posesOf,
  punchesOf,
  skipWithoutBrowser,
} from './support/index.js';

test(
  'head office clocking with the real face engine',
  { skip: skipWithoutBrowser || skipWithoutFaces },
  async (t) => {
    const company = await companyInBrowser(t, { realFaces: true });

    async function enrolled(faceId) {
      const person = await company.hire();
      await company.enrol(person, { pictures: Object.values(posesOf(faceId, 'neutral')) });
      return { person, phone: await company.phoneOf(person) };
    }

    await t.test('acceptance check 1: Head office clock-in accepted', async () => {
      const { person, phone } = await enrolled('001');
      await phone.camera.follow(posesOf('001'));
      await clockAtHeadOffice(phone);
      await phone.see(/^Clocked in \d\d:\d\d$/);
      await phone.shot('result-accepted');
      await phone.press('Done');

      const [record, ...others] = await punchesOf(person);
      assert.deepEqual([record.status, record.livenessPassed, others], ['accepted', true, []]);
      await phone.see(`Clocked in at ${record.localTime}`);
    });

    await t.test('a slow person clocks in, guided by the lights, and four frames are kept', async () => {
      const { person, phone } = await enrolled('010');
      await phone.camera.follow(posesOf('010'), { reactionMs: 1700 });
      await clockAtHeadOffice(phone);
      await phone.page.getByTestId(/^light-(left|right)$/).waitFor();
      await phone.page.getByTestId('light-front').waitFor();
      await phone.see(/^Clocked in \d\d:\d\d$/);
      const [{ status, liveness }] = await punchesOf(person);
      assert.deepEqual([status, liveness.frameKeys.length], ['accepted', 3]);
    });

    await t.test('acceptance check 3: Different person’s face', async () => {
      const { person, phone } = await enrolled('002');
      await phone.camera.follow(posesOf('004'));
      await clockAtHeadOffice(phone);
      await phone.see('Face not recognised');
      await phone.shot('result-rejected');
      await phone.press('Close');
      await phone.see('Not clocked in');
      assert.deepEqual(
        (await punchesOf(person)).map(({ status }) => status),
        ['rejected'],
      );
    });

    await t.test('a still photo of the right person fails liveness', async () => {
      const { person, phone } = await enrolled('005');
      await phone.camera.show(posesOf('005').front);
      await clockAtHeadOffice(phone);
      await phone.see(/head turns could not be confirmed/);
      const [{ status, reasons }] = await punchesOf(person);
      assert.deepEqual({ status, reasons }, { status: 'rejected', reasons: ['liveness_failed'] });
    });

    await t.test('after a dark capture, Retry takes new frames from a live preview', async () => {
      const { person, phone } = await enrolled('008');
      await clockAtHeadOffice(phone);
      await phone.see(/too dark|No face was found/);
      assert.equal(await phone.camera.isOn(), false);

      await phone.camera.follow(posesOf('008'));
      await phone.press('Retry');
      await phone.see(/^Clocked in \d\d:\d\d$/);

      const records = await punchesOf(person);
      assert.deepEqual(
        records.map(({ status }) => status),
        ['rejected', 'accepted'],
      );
      assert.equal(
        new Set(records.flatMap(({ photoKey, liveness }) => [photoKey, ...liveness.frameKeys])).size,
        8,
      );
    });

    await t.test('enrolment names the photo that is unusable, and only that one is taken again', async () => {
      const phone = await company.phoneOf(await company.hire());
      const poses = posesOf('007', 'neutral');
      const shoot = async (number, picture) => {
        await phone.see(`Photo ${number} of 3`);
        await phone.camera.show(picture);
        await phone.page.waitForTimeout(600);
        await phone.press('Take photo');
      };
      await phone.press('Enrol your face');
      await phone.press('I agree, take photos');
      await shoot(1, poses.front);
      await shoot(2, null);
      await shoot(3, poses.right);
      await phone.press('Send for approval');
      await phone.find('button', 'Retake photo 2').waitFor();
      await phone.shot('enrol-refused');
      await phone.press('Retake photo 2');
      await shoot(2, poses.left);
      await phone.press('Send for approval');
      await phone.see('Pending approval');
    });
  },
);

test('where the person is, and what they have allowed', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);
  const person = await company.hire();
  await company.enrol(person);
  const canContinue = (phone) => phone.find('button', 'Continue').isEnabled();

  async function atTheMap(options) {
    const phone = await company.phoneOf(person, options);
    await phone.press('Clock in');
    return phone;
  }

  await t.test('acceptance check 2: Outside the geofence', async () => {
    const phone = await atTheMap({ position: { latitude: -6.203593, longitude: 106.8, accuracy: 10 } });
    await phone.see('400 m');
    await phone.see('You are 400 m from Head Office. Move inside the circle to continue.');
    assert.equal(await canContinue(phone), false);
    await phone.shot('clock-outside');

    await phone.moveTo({ latitude: -6.2, longitude: 106.8, accuracy: 101 });
    await phone.see(/not accurate enough/);
    assert.equal(await canContinue(phone), false);
    await phone.shot('clock-weak');

    await phone.moveTo({ latitude: -6.2013, longitude: 106.8, accuracy: 80 });
    await phone.see('Inside');
    assert.equal(await canContinue(phone), true);

    await phone.moveTo({ latitude: -6.2014, longitude: 106.8, accuracy: 80 });
    await phone.see('Outside');
    assert.equal(await canContinue(phone), false);
  });

  await t.test('a position that never comes ends in a message and Retry', async () => {
    const phone = await atTheMap({
      initScript: () => {
        navigator.geolocation.watchPosition = () => 0;
      },
    });
    await phone.see('Finding your position…');
    await phone.shot('clock-waiting');
    await phone.see('Could not find your position');
    assert.equal(await canContinue(phone), false);
    await phone.shot('clock-timeout');

    await phone.page.evaluate(() => delete navigator.geolocation.watchPosition);
    await phone.press('Retry');
    await phone.see('Inside');
  });

  await t.test('denied location blocks clocking until it is allowed', async () => {
    const phone = await atTheMap({ position: null });
    await phone.see('Location permission is off');
    assert.equal(await canContinue(phone), false);
    await phone.shot('clock-denied');

    await phone.moveTo({});
    await phone.press('Retry');
    await phone.see('Inside');
    await phone.shot('clock-inside');
  });

  await t.test('a denied camera blocks clocking until it is allowed', async () => {
    const phone = await atTheMap({ camera: false });
    await phone.press('Continue');
    await phone.see('Camera permission is off');
    await phone.shot('camera-denied');
    assert.deepEqual(await punchesOf(person), []);

    await phone.camera.allow();
    await phone.press('Retry');
    await phone.see('Keep the phone still, at eye level');
    await phone.shot('face-check');
  });
});
