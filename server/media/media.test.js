import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { tidyUp } from '../host/housekeeping.js';
import { formWithFile, refusalOf } from '../testing/apiClient.js';
import { headOfficeFor } from '../testing/punching.js';
import { freshPicture, samplePdf } from '../testing/samples.js';
import { companyFor } from '../testing/testCompany.js';

const FIVE_MB = 5 * 1024 * 1024;
const noise = sharp(randomBytes(480 * 640 * 3), { raw: { width: 480, height: 640, channels: 3 } });
const pdfOf = (size) => Buffer.concat([samplePdf()], size);

test('a file comes back byte for byte, typed by its content and never cached', async (t) => {
  const { hr } = await companyFor(t);
  const progressive = await noise.clone().jpeg({ progressive: true }).toBuffer();
  for (const [bytes, type] of [
    [progressive, 'image/jpeg'],
    [pdfOf(FIVE_MB), 'application/pdf'],
  ]) {
    const { body } = await hr.post('/media', formWithFile(bytes, { filename: '../../page.html' }));
    const reply = await hr.get(`/media/${body.key}`);
    assert.ok(reply.bytes.equals(bytes));
    assert.deepEqual([reply.headers['content-type'], reply.headers['cache-control']], [type, 'no-store']);
  }
});

test('a bad file gets its own refusal and leaves nothing on disk', async (t) => {
  const { hr, parts } = await companyFor(t);
  const photo = await noise.clone().jpeg().toBuffer();
  const huge = await sharp({ create: { width: 6000, height: 5000, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
  const cases = [
    [Buffer.from('<svg onload="alert(1)"/>'), '415 wrong_file_type'],
    [Buffer.alloc(0), '415 wrong_file_type'],
    [photo.subarray(0, 100), '422 damaged_file'],
    [photo.subarray(0, photo.length / 2), '422 damaged_file'],
    [photo.subarray(0, -500), '422 damaged_file'],
    [samplePdf().subarray(0, 20), '422 damaged_file'],
    [pdfOf(FIVE_MB + 1), '413 too_large'],
    [pdfOf(2 * FIVE_MB), '413 too_large'],
    [huge, '413 too_large'],
  ];
  for (const [bytes, refusal] of cases) {
    assert.equal(
      refusalOf(await hr.post('/media', formWithFile(bytes, { filename: 'photo.jpg' }))),
      refusal,
      `${bytes.length} bytes`,
    );
  }
  const left = await fs.readdir(parts.files.root, { recursive: true, withFileTypes: true });
  assert.deepEqual(
    left.filter((entry) => entry.isFile()),
    [],
  );
});

test('a request with no file is told so', async (t) => {
  const { hr } = await companyFor(t);
  const noFile = new FormData();
  noFile.append('name', 'photo');
  assert.equal((await hr.post('/media', noFile)).body.message, 'Choose a file.');
  assert.equal(refusalOf(await hr.post('/media', { file: 'photo' })), '415 wrong_type');
});

test('uploads are turned away while the face check or earlier uploads are behind', async (t) => {
  const { hr, parts, faceCheck } = await companyFor(t);
  const send = async () => refusalOf(await hr.post('/media', formWithFile(freshPicture())));
  faceCheck.isBusy = () => true;
  assert.equal(await send(), '503 busy');
  faceCheck.isBusy = () => false;

  const { read } = parts.files;
  const held = [];
  const sent = [];
  while (held.length < 48) {
    await new Promise((arrived) => {
      parts.files.read = (key) => new Promise((release) => arrived(held.push(() => release(read(key)))));
      sent.push(send());
    });
  }
  parts.files.read = read;
  assert.equal(await send(), '503 busy');
  held.forEach((release) => release());
  assert.deepEqual([...(await Promise.all(sent)), await send()], Array(49).fill('201'));
});

test('unused uploads have a daily quota, for each account', async (t) => {
  const { hr, hire, clock, parts } = await companyFor(t);
  await hr.upload(freshPicture());
  await parts.db
    .updateTable('media')
    .set({ size: 200 * 1024 * 1024 })
    .execute();
  const statusFor = async (person) => (await person.post('/media', formWithFile(freshPicture()))).status;
  assert.deepEqual([await statusFor(hr), await statusFor(await hire())], [429, 201]);
  clock.advance(86_400_000);
  assert.equal(await statusFor(hr), 201);
});

test('after 60 days an unused upload is removed, and a punch’s pictures are not', async (t) => {
  const { worker, punch, clock, parts } = await headOfficeFor(t);
  const keys = [await worker.upload(freshPicture()), (await punch({ lat: 1 })).photoKey];
  clock.advance(59 * 86_400_000);
  await parts.db.updateTable('sessions').set({ expiresAt: '2030' }).execute();
  const statuses = async () => {
    await tidyUp(parts);
    return Promise.all(keys.map(async (key) => (await worker.get(`/media/${key}`)).status));
  };
  assert.deepEqual(await statuses(), [200, 200]);
  clock.advance(2 * 86_400_000);
  assert.deepEqual([await statuses(), await parts.files.read(keys[0])], [[404, 200], null]);
});
