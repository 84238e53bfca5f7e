import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { expectSuccess } from '../testing/apiClient.js';
import { readPdf, readPdfPages } from '../testing/readPdf.js';
import { freshPicture, samplePdf } from '../testing/samples.js';
import { startTestCompany } from '../testing/testCompany.js';

const LINES = [
  { label: 'Salary', amount: 1200.1, kind: 'earning' },
  { label: 'Transport', amount: 300.2, kind: 'earning' },
  { label: 'Tax', amount: 99.95, kind: 'deduction' },
];

let company, hr;
before(async () => {
  company = await startTestCompany();
  hr = company.hr;
});
after(() => company.stop());

const offer = (person, fields) =>
  hr.post('/slips', {
    employeeId: person.id,
    type: 'pay',
    period: '2027-03',
    currency: 'USD',
    lines: LINES,
    ...fields,
  });
const publish = async (person, fields) => expectSuccess(await offer(person, fields));
const withdraw = (slip) => hr.patch(`/slips/${slip.id}`, { withdrawn: true, reason: 'Wrong tax' });
const idsIn = async (client, url) => expectSuccess(await client.get(url)).items.map(({ id }) => id);
const fileOf = (client, slip) => client.get(`/media/${slip.fileKey}`);

test('1200.10 + 300.20 - 99.95 is 1400.35 in the API and in the PDF', async () => {
  const ana = await company.hire();
  const { body: slip } = await ana.get(`/slips/${(await publish(ana)).id}`);
  assert.deepEqual([slip.totalEarnings, slip.totalDeductions, slip.net], [1500.3, 99.95, 1400.35]);
  assert.deepEqual(slip.lines, LINES);

  const file = await fileOf(ana, slip);
  assert.equal(file.headers['content-type'], 'application/pdf');
  assert.equal(file.headers['cache-control'], 'no-store');
  assert.match(
    await readPdf(file.bytes),
    /March 2027[^]*Salary 1,200\.10[^]*Tax 99\.95[^]*Net USD 1,400\.35/,
  );
});

test('acceptance check 10: Another employee’s slip', async () => {
  const supervisor = await company.hire({ role: 'supervisor' });
  const [ana, colleague] = [await company.hire({ supervisorId: supervisor.id }), await company.hire()];
  const slip = await publish(ana);
  for (const url of [
    `/slips/${slip.id}`,
    `/media/${slip.fileKey}`,
    `/slips?employeeId=${ana.id}`,
    '/slips?all=true',
  ]) {
    for (const other of [colleague, supervisor]) {
      const { status, body } = await other.get(url);
      assert.deepEqual([status, body.message], [403, 'Access denied'], url);
    }
    assert.equal((await hr.get(url)).status, 200);
  }
  assert.equal((await ana.patch(`/slips/${slip.id}`, { withdrawn: true, reason: 'Mine' })).status, 403);
});

test('a slip withdrawn and published again: one current slip, and the old one stays for HR', async () => {
  const ana = await company.hire();
  const wrong = await publish(ana);
  assert.equal((await offer(ana)).body.code, 'already_published');
  assert.equal((await hr.patch(`/slips/${wrong.id}`, { withdrawn: true })).status, 422);
  assert.equal((await withdraw(wrong)).body.withdrawalReason, 'Wrong tax');
  assert.equal((await withdraw(wrong)).status, 409);
  const right = await publish(ana);

  assert.deepEqual(await idsIn(ana, '/slips?type=pay'), [right.id]);
  assert.deepEqual(await idsIn(ana, `/slips?employeeId=${ana.id}`), [right.id]);
  assert.deepEqual(await idsIn(hr, `/slips?employeeId=${ana.id}`), [right.id, wrong.id]);
  assert.equal((await ana.get(`/slips/${wrong.id}`)).body.code, 'slip_withdrawn');
  assert.equal((await fileOf(ana, wrong)).status, 404);
  assert.equal((await fileOf(hr, wrong)).status, 200);

  const { body: audit } = await hr.get(`/audit?entityId=${wrong.id}`);
  assert.deepEqual(
    audit.items.map(({ action, reason }) => [action, reason]),
    [
      ['withdrawn', 'Wrong tax'],
      ['published', null],
    ],
  );
  assert.doesNotMatch(JSON.stringify(audit.items.map((entry) => entry.after)), /lines|net|amount/);
});

test('a correction withdraws the old slip in the same step, or not at all', async () => {
  const [ana, colleague] = [await company.hire(), await company.hire()];
  const wrong = await publish(ana);
  assert.equal((await offer(colleague, { replaces: wrong.id })).body.code, 'other_employee');
  assert.equal((await offer(ana, { replaces: wrong.id, fileKey: 'missing' })).status, 422);
  assert.deepEqual(await idsIn(ana, '/slips'), [wrong.id]);
  const right = await publish(ana, { replaces: wrong.id, lines: LINES.slice(1) });
  assert.deepEqual(await idsIn(ana, '/slips'), [right.id]);
});

test('a period is withdrawn at once, and its PDFs then say so', async () => {
  const [ana, budi] = [await company.hire(), await company.hire()];
  const period = '2026-05';
  const slips = [
    await publish(ana, { period }),
    await publish(budi, { period, fileKey: await hr.upload(samplePdf()) }),
  ];
  const kept = await publish(ana);
  assert.doesNotMatch(await readPdf((await fileOf(hr, slips[0])).bytes), /Withdrawn/);

  const withdrawAll = (reason) => hr.post('/slips/withdrawals', { type: 'pay', period, reason });
  assert.equal((await withdrawAll(' ')).status, 422);
  assert.deepEqual((await withdrawAll('Last month’s sheet')).body, { withdrawn: 2 });
  assert.deepEqual([await idsIn(ana, '/slips'), await idsIn(budi, '/slips')], [[kept.id], []]);
  for (const slip of slips) {
    const { bytes } = await fileOf(hr, slip);
    assert.match(await readPdf(bytes), /^Withdrawn 1 Mar 2027: not valid\sLast month’s sheet/);
    assert.ok(bytes.includes('as-published.pdf'));
  }
});

test('a slip keeps the company, name and position that it was published with', async () => {
  expectSuccess(await hr.patch('/company', { name: 'PT Contoh' }));
  const ana = await company.hire({ fullName: 'Ana Lestari', position: 'Clerk' });
  const slip = await publish(ana);
  await hr.patch('/company', { name: 'PT Baru' });
  await hr.patch(`/employees/${ana.id}`, { fullName: 'Ana Wijaya', position: 'Manager' });
  assert.equal((await ana.get(`/slips/${slip.id}`)).body.employeeName, 'Ana Lestari');
  assert.match(await readPdf((await fileOf(ana, slip)).bytes), /^PT Contoh[^]*Ana Lestari[^]*Clerk/);
});

test('the employee is told of a slip, and of no amount', async () => {
  const ana = await company.hire();
  await publish(ana);
  const { items } = expectSuccess(await ana.get('/inbox'));
  assert.deepEqual(
    items.map(({ title }) => title),
    ['Your pay slip for March 2027 is ready'],
  );
  assert.doesNotMatch(JSON.stringify(items), /400\.35/);
});

test('two publications at once give one slip', async () => {
  const ana = await company.hire();
  const replies = await Promise.all([offer(ana), offer(ana)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
});

test('lists go by type, latest period first, without amounts', async () => {
  const ana = await company.hire();
  const latest = async () => (await ana.get('/slips/latest')).body.slip;
  assert.equal(await latest(), null);
  const [march, february] = [await publish(ana), await publish(ana, { period: '2027-02' })];
  assert.deepEqual(await latest(), { id: march.id, type: 'pay', period: '2027-03' });
  const bonus = await publish(ana, { type: 'holiday_bonus', period: '2027' });
  assert.equal((await latest()).id, bonus.id);
  await withdraw(bonus);
  assert.equal((await latest()).id, march.id);

  const { body: first } = await ana.get('/slips?type=pay&limit=1');
  assert.deepEqual(
    [first.items[0].id, first.items[0].net, first.items[0].lines],
    [march.id, undefined, undefined],
  );
  assert.deepEqual(await idsIn(ana, `/slips?type=pay&cursor=${first.next}`), [february.id]);
});

test('a slip that breaks a rule is refused beside its field', async () => {
  const ana = await company.hire();
  const lines = (amount) => [{ ...LINES[0], amount }];
  for (const [fields, field] of [
    [{ period: '2027' }, 'period'],
    [{ type: 'holiday_bonus' }, 'period'],
    [{ currency: 'DOLLARS' }, 'currency'],
    [{ lines: [] }, 'lines'],
    [{ lines: lines(-1) }, 'lines[0].amount'],
    [{ lines: lines(1.005) }, 'lines[0].amount'],
    [{ lines: lines(1e20) }, 'lines[0].amount'],
    [{ lines: lines(1.5), currency: 'jpy' }, 'lines[0].amount'],
    [{ fileKey: await hr.upload(freshPicture()) }, 'fileKey'],
  ]) {
    const { status, body } = await offer(ana, fields);
    assert.deepEqual([status, Object.keys(body.fields)], [422, [field]]);
  }
  assert.equal((await offer({ id: 'nobody' })).status, 404);
});

test('HR’s own PDF is served as it is, and to one employee only', async () => {
  const [ana, colleague] = [await company.hire(), await company.hire()];
  const pdf = samplePdf();
  const fileKey = await hr.upload(pdf);
  const slip = await publish(ana, { fileKey });
  assert.deepEqual((await fileOf(ana, slip)).bytes, pdf);
  assert.equal((await fileOf(colleague, slip)).status, 403);
  assert.equal((await offer(colleague, { fileKey })).body.code, 'file_in_use');
  await withdraw(slip);
  assert.equal((await fileOf(ana, slip)).status, 404);
  await publish(ana, { fileKey });
  assert.equal((await fileOf(ana, slip)).status, 200);
});

test('our PDF is made once, even when asked for twice at once', async () => {
  const ana = await company.hire();
  const slip = await publish(ana);
  const [first, second] = await Promise.all([fileOf(ana, slip), fileOf(hr, slip)]);
  await hr.patch(`/employees/${ana.id}`, { fullName: 'Renamed' });
  assert.deepEqual(second.bytes, first.bytes);
  assert.deepEqual((await fileOf(ana, slip)).bytes, first.bytes);
});

for (const fullName of [
  '=1+1 <b>',
  'Nguyễn Thị Hồng',
  'Łukasz Żółć',
  'Дарья Щукина',
  'Ελένη Παππά',
  '陳大文',
  'สมชาย ใจดี',
  '김민준',
]) {
  test(`the PDF prints the name ${fullName}`, async () => {
    const person = await company.hire({ fullName });
    assert.ok((await readPdf((await fileOf(person, await publish(person))).bytes)).includes(fullName));
  });
}

test('a hundred lines run on over pages, and none is lost', async () => {
  const ana = await company.hire();
  const lines = Array.from({ length: 100 }, (_, n) => ({ label: `Line ${n}`, amount: n, kind: 'earning' }));
  const pages = await readPdfPages((await fileOf(ana, await publish(ana, { lines }))).bytes);
  assert.ok(pages.length > 1);
  for (const { label, amount } of lines) assert.ok(pages.join('\n').includes(`${label} ${amount}.00`));
});

test('the database refuses to delete a slip', async () => {
  await publish(await company.hire());
  await assert.rejects(company.parts.db.deleteFrom('slips').execute(), /delete is not allowed/);
});
