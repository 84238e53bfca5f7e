import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { tidyUp } from '../host/housekeeping.js';
import { formWithFile, refusalOf } from '../testing/apiClient.js';
import { headOfficeFor } from '../testing/punching.js';
import { freshPicture, samplePdf } from '../testing/samples.js';
import { companyFor } from '../testing/testCompany.js';
import { awaitingRelease, storedFiles, until } from '../testing/watching.js';
import { findMedia } from './attachments.js';
import { discardUploads } from './uploads.js';

const FIVE_MB = 5 * 1024 * 1024;
const noise = sharp(randomBytes(480 * 640 * 3), { raw: { width: 480, height: 640, channels: 3 } });
const pdfOf = (size) => Buffer.concat([samplePdf()], size);
const send = async (person) => refusalOf(await person.post('/media', formWithFile(freshPicture())));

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
  assert.deepEqual(await storedFiles(parts.files.root), []);
});

test('a request with no file is told so', async (t) => {
  const { hr } = await companyFor(t);
  const noFile = new FormData();
  noFile.append('name', 'photo');
  assert.equal((await hr.post('/media', noFile)).body.message, 'Choose a file.');
  assert.equal(refusalOf(await hr.post('/media', { file: 'photo' })), '415 wrong_type');
});

/** Sends a picture for each of `senders`, and holds every check of a file until `release` is called. */
function holdUploads({ files }, senders) {
  const { read } = files;
  const { promise: released, release } = awaitingRelease();
  const state = { checking: 0 };
  files.read = async (key) => {
    state.checking += 1;
    await released;
    return read(key);
  };
  const replies = Promise.all(senders.map((person) => send(person)));
  return { state, replies, release, holdNoMore: () => void (files.read = read) };
}

test('uploads are turned away while the face check or many accounts’ uploads are behind', async (t) => {
  const { hr, hire, parts, faceCheck } = await companyFor(t);
  faceCheck.isBusy = () => true;
  assert.equal(await send(hr), '503 busy');
  faceCheck.isBusy = () => false;

  const staff = [];
  while (staff.length < 48) staff.push(await hire());
  const { state, replies, release } = holdUploads(parts, staff);
  await until(() => state.checking === 48);
  assert.equal(await send(hr), '503 busy');
  release();
  assert.deepEqual([...(await replies), await send(hr)], Array(49).fill('201'));
});

test('one account’s uploads are checked one at a time, and never get a colleague’s refused', async (t) => {
  const { hr, hire, parts } = await companyFor(t);
  const hasty = await hire();
  const { state, replies, release, holdNoMore } = holdUploads(parts, Array(48).fill(hasty));
  await until(async () => state.checking && (await storedFiles(parts.files.root)).length === 48);
  holdNoMore();
  assert.deepEqual([await send(hasty), await send(hr), state.checking], ['429 too_fast', '201', 1]);
  release();
  assert.deepEqual(await replies, Array(48).fill('201'));
});

test('discarding removes an upload, but not a file that a record holds', async (t) => {
  const { worker, punch, parts } = await headOfficeFor(t);
  const keys = [await worker.upload(freshPicture()), (await punch()).photoKey];
  await discardUploads(parts, await findMedia(parts.db, keys));
  const statuses = await Promise.all(keys.map(async (key) => (await worker.get(`/media/${key}`)).status));
  assert.deepEqual([statuses, await parts.files.read(keys[0])], [[404, 200], null]);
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

test('a burst’s frames are stored together and in order, or not at all', async (t) => {
  const { hr, parts } = await companyFor(t);
  const frames = Array.from({ length: 17 }, () => freshPicture());
  const refusals = [];
  for (const bad of [
    [...frames, freshPicture()],
    [frames[0], samplePdf()],
    [frames[0], frames[1].subarray(0, 20)],
    [Buffer.concat([frames[0]], 1024 * 1024 + 1)],
    [],
  ])
    refusals.push((await hr.postFrames(bad)).status);
  assert.deepEqual(
    [refusals, await parts.db.selectFrom('media').selectAll().execute()],
    [[413, 415, 422, 413, 400], []],
  );

  const { keys } = (await hr.postFrames(frames)).body;
  const replies = await Promise.all(keys.map((key) => hr.get(`/media/${key}`)));
  assert.deepEqual(
    replies.map(({ bytes }) => bytes),
    frames,
  );
});
