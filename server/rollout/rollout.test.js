import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractText } from 'unpdf';
import { expectSuccess, refusalOf } from '../testing/apiClient.js';
import { OFFICE } from '../testing/samples.js';
import { companyFor } from '../testing/testCompany.js';

/** Adds someone who has not signed in. */
const add = async (hr, fullName, fields) =>
  expectSuccess(
    await hr.post('/employees', {
      fullName,
      employeeNo: fullName,
      email: `${fullName.toLowerCase()}@company.example`,
      workMode: 'head_office',
      ...fields,
    }),
  );

async function print(hr, query) {
  const { bytes } = await hr.post(`/employees/sign-in-codes?${new URLSearchParams(query)}`);
  return (await extractText(new Uint8Array(bytes))).text;
}
const namesOn = (page) => [...page.matchAll(/(\w+)@company/g)].map(([, name]) => name);

test('everyone active is at one stage, and those who are not ready are listed', async (t) => {
  const { hr, hire, enrol, office } = await companyFor(t);
  await add(hr, 'Ayu', { locationId: office.id });
  await add(hr, 'Left', { active: false });
  await hire({ fullName: 'Budi' });
  await enrol(await hire({ fullName: 'Citra' }), { approve: false });
  const rejected = await enrol(await hire({ fullName: 'Dewi' }), { approve: false });
  await hr.patch(`/face-references/${rejected.id}`, { status: 'rejected' });
  await hire({ fullName: 'At a site', workMode: 'operational' });
  const renewing = await hire({ fullName: 'Approved, with newer photos waiting' });
  await enrol(renewing);
  await enrol(renewing, { approve: false });

  const ask = async (query) => (await hr.get(`/rollout?locationId=${office.id}&${query}`)).body;
  const { counts, items } = await ask('');
  assert.deepEqual(counts, { notSignedIn: 1, notEnrolled: 2, awaitingApproval: 1, ready: 2 });
  assert.deepEqual(
    items.map(({ fullName, stage }) => `${fullName} ${stage}`),
    ['Ayu notSignedIn', 'Budi notEnrolled', 'Citra awaitingApproval', 'Dewi notEnrolled'],
  );
  const { next } = await ask('stage=notEnrolled&limit=1');
  assert.equal((await ask(`stage=notEnrolled&cursor=${next}`)).items[0].fullName, 'Dewi');
  // Hana, the administrator, has no location.
  assert.deepEqual((await hr.get('/rollout')).body.counts, { ...counts, notEnrolled: 3 });
});

test('strips start a page for each location, and carry the steps and the address', async (t) => {
  const { hr, office } = await companyFor(t);
  const depot = expectSuccess(await hr.post('/locations', { ...OFFICE, name: 'depot' }));
  await add(hr, 'Ayu');
  await add(hr, 'Budi', { locationId: office.id });
  for (const name of 'HGFEDC') await add(hr, name, { locationId: depot.id });

  const pages = await print(hr, { address: 'hr.company.example:8443/' });
  assert.deepEqual(pages.map(namesOn), [[...'cdefg'], ['h'], ['budi'], ['ayu']]);
  assert.match(pages[3], /1\. Install[^]*2\. [^]*3\. Tap[^]*\nhttps:\/\/hr\.company\.example:8443$/);

  const [page, ...more] = await print(hr, { locationId: office.id });
  assert.deepEqual([namesOn(page), more], [['budi'], []]);
  assert.match(page, /https:\/\/localhost/);
});

test('an address that the app would refuse is not printed', async (t) => {
  const { hr } = await companyFor(t);
  await add(hr, 'Ayu');
  for (const address of ['http://hr.example.com', 'hr example', ''])
    assert.equal(
      refusalOf(await hr.post(`/employees/sign-in-codes?address=${address}`)),
      '422 invalid_field',
    );
});

test('printed codes sign in, and are only for active staff who never have', async (t) => {
  const { hr, nobody } = await companyFor(t);
  assert.equal(refusalOf(await hr.post('/employees/sign-in-codes')), '409 nobody_waiting');
  await add(hr, 'Admin', { role: 'hr_admin' });
  await add(hr, 'Left', { active: false });
  for (const name of ['Ayu', 'Budi']) await add(hr, name);

  const [page] = await print(hr);
  assert.deepEqual(namesOn(page), ['ayu', 'budi']);
  const [, code, email] = page.match(/(\w{4}(?:-\w{4}){3})\s+(\S+@\S+)/);
  assert.equal((await nobody.post('/auth/otp/verify', { email, code })).status, 200);
  assert.deepEqual((await print(hr)).map(namesOn), [['budi']]);
});
