import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REASON_MESSAGES } from '../rules/reasons.js';
import { expectSuccess } from '../server/testing/apiClient.js';
import { readPdf } from '../server/testing/readPdf.js';
import { downloadBy } from './support/steps.js';
import { companyInBrowser, punchesOf, skipWithoutBrowser } from './support/index.js';
import { printOf, takeSiteSelfie } from './support/sites.js';

const CLOCKED_IN = /^Clocked in \d\d:\d\d$/;

test('clocking at a site', { skip: skipWithoutBrowser }, async (t) => {
  const company = await companyInBrowser(t);
  const { hr } = company;

  async function openSite(name) {
    const { id } = expectSuccess(await hr.post('/sites', { name, locationId: company.office.id }));
    return expectSuccess(await hr.get(`/sites/${id}/qr`));
  }
  const rotate = async (site) => expectSuccess(await hr.post(`/sites/${site.id}/rotate`));

  async function worker(phoneOptions) {
    const person = await company.hire({ workMode: 'operational' });
    return { person, phone: await company.phoneOf(person, phoneOptions) };
  }

  await t.test('acceptance check 4: Rotated QR code', async () => {
    const site = await openSite('East Yard');
    await rotate(site);
    const { person, phone } = await worker();
    await phone.press('Clock in');
    await phone.see('Fit the QR code inside the square');
    await phone.shot('site-scan');
    await phone.camera.show(await printOf(site.payload));

    await phone.see(REASON_MESSAGES.qr_outdated);
    await phone.shot('site-outdated');
    await phone.seeNo('Take selfie');
    assert.deepEqual(await punchesOf(person), []);
    await phone.press('Back');
  });

  await t.test('acceptance check 5: Operational clock-in', async () => {
    const site = await openSite('North Gate');
    const { person, phone } = await worker();
    await phone.camera.show(await printOf(site.payload));
    await phone.press('Clock in');
    await takeSiteSelfie(phone);
    await phone.see('North Gate');
    await phone.shot('site-confirm');
    await phone.press('Submit');
    await phone.see(CLOCKED_IN);
    await phone.shot('site-accepted');

    const [record, ...others] = await punchesOf(person);
    assert.deepEqual([record.status, record.siteId, record.lens, others], ['accepted', site.id, 'front', []]);
    const photo = await person.get(`/media/${record.photoKey}`);
    assert.deepEqual([photo.status, photo.headers['content-type']], [200, 'image/jpeg']);
    assert.equal(await phone.camera.isOn(), false);
    await phone.press('Done');
    await phone.see(`Clocked in at ${record.localTime}`);
  });

  await t.test('with location denied the punch is flagged, and has no coordinates', async () => {
    const site = await openSite('South Pier');
    const { person, phone } = await worker({ position: null });
    await phone.camera.show(await printOf(site.payload));
    await phone.press('Clock in');
    await takeSiteSelfie(phone);
    await phone.see('Location permission is off');
    await phone.shot('site-no-location');
    await phone.press('Submit');
    await phone.see(REASON_MESSAGES.location_unavailable);

    const [{ status, lat, lng }] = await punchesOf(person);
    assert.deepEqual({ status, lat, lng }, { status: 'flagged', lat: null, lng: null });
  });

  await t.test(
    'offline, a print newer than the phone’s list is taken, queued and later accepted',
    async () => {
      const site = await openSite('Far Quarry');
      const { person, phone } = await worker();
      await phone.page.waitForFunction(
        () =>
          localStorage.getItem('known-sites') &&
          performance.getEntriesByType('resource').some(({ name }) => name.endsWith('.wasm')),
      );
      await phone.setOffline(true);
      await phone.camera.show(await printOf((await rotate(site)).payload));
      await phone.press('Clock in');
      await takeSiteSelfie(phone);
      await phone.see('Far Quarry');
      await phone.press('Submit');
      await phone.see('Will send when online');
      assert.deepEqual(await punchesOf(person), []);

      await phone.setOffline(false);
      await phone.see(CLOCKED_IN);
      const [{ status, qrVersion, offlineQueued }] = await punchesOf(person);
      assert.deepEqual(
        { status, qrVersion, offlineQueued },
        { status: 'accepted', qrVersion: 2, offlineQueued: true },
      );
    },
  );

  await t.test('a code reader that did not load says so, and is fetched again', async () => {
    const site = await openSite('West Dock');
    const { phone } = await worker();
    await phone.page.route('**/*.wasm', (route) => route.abort());
    await phone.page.reload();
    await phone.press('Clock in');
    await phone.see(/^The code reader did not load/);
    await phone.press('Back');

    await phone.page.unroute('**/*.wasm');
    await phone.camera.show(await printOf(site.payload));
    await phone.press('Clock in');
    await phone.see('West Dock');
  });

  await t.test('HR adds a site, prints its sheet, rotates its code and closes it', async () => {
    const desk = await company.phoneOf(hr);
    const { phone } = await worker();
    const codeOnScreen = () => desk.find('img', 'QR code of =1+1 <b>').screenshot();
    async function scan(picture, words) {
      await phone.camera.show(picture);
      await phone.press('Clock in');
      await phone.see(words);
      await phone.camera.show(null);
    }

    await desk.press('Sites');
    await desk.press('Add site');
    await desk.press('Save');
    await desk.see('Choose a location');
    await desk.shot('site-form');
    await desk.type('Site name', '=1+1 <b>');
    await desk.press(/^Location,/);
    await desk.press(company.office.name);
    await desk.press('Save');
    await desk.see('Code version 1');
    await desk.seeNo('Site saved');
    await desk.shot('site-detail');
    const firstCode = await codeOnScreen();

    const sheet = await downloadBy(desk, 'Download the sheet to print');
    assert.equal(sheet.name, 'Site code v1 1 1 b.pdf');
    assert.match(await readPdf(sheet.bytes), /=1\+1 <b>/);

    await desk.press('Rotate the code');
    await desk.shot('site-rotate');
    await desk.press('Rotate now');
    await desk.see('Code version 2');
    await scan(firstCode, REASON_MESSAGES.qr_outdated);
    const secondCode = await codeOnScreen();
    await phone.camera.show(secondCode);
    await phone.see('=1+1 <b>');
    await phone.camera.show(null);
    await phone.press('Back');
    await phone.press('Back');

    await desk.press('Edit site');
    await desk.press('Active', 'switch');
    await desk.press('Save');
    await desk.see(/^Nobody can clock here/);
    await scan(secondCode, /^This site is not active/);
    await desk.press('Back');
    await desk.find('button', /^=1\+1 <b>, .*version 2, Inactive$/).waitFor();
    await desk.shot('sites');
  });
});
