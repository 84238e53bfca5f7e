import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { verdictOf } from '../../server/testing/punching.js';
import { freshPicture } from '../../server/testing/samples.js';
import { holdsPictures, recordsOf } from './staff.js';
import { workplaceFor } from './workplace.js';

// Phones hold entries like these when they update. Never edit the file: add one for each new version.
const [VERSION_1, VERSION_2] = [1, 2].map((version) =>
  readFileSync(new URL(`storedFormat.v${version}.json`, import.meta.url), 'utf8'),
);

async function updatedPhone(t, stored) {
  const workplace = await workplaceFor(t);
  const { phone, person, reconnect } = workplace;
  phone.kill();
  for (const [key, entry] of Object.entries(JSON.parse(stored.replaceAll('EMPLOYEE', person.id)))) {
    phone.disk.values.set(key, JSON.stringify(entry));
    for (const { name } of entry.frames) phone.disk.frames.set(name, freshPicture());
  }
  const pictures = [...phone.disk.frames.values()];
  await reconnect();
  return { ...workplace, pictures };
}

test('a version 1 queue is shown and sent', async (t) => {
  const { company, phone, entries, records, requests, pictures } = await updatedPhone(t, VERSION_1);
  assert.deepEqual(
    entries().map(({ localTime, record, message }) => [localTime, record?.status ?? message]),
    [
      ['17:00', 'rejected'],
      ['17:01', 'A different punch already has this id.'],
      ['07:30', 'accepted'],
    ],
  );
  const [record] = await records();
  assert.deepEqual(
    [record.status, JSON.parse(requests('/attendance').at(-1).data).deviceId],
    ['accepted', phone.disk.deviceId],
  );
  assert.equal(record.timestamp, '2027-03-01T00:30:00.000Z');
  assert.ok(await holdsPictures(company.hr, record, pictures.slice(-4)));
});

test('a version 2 queue is sent, after the punch before it, which this server never sealed', async (t) => {
  const { company, person } = await updatedPhone(t, VERSION_2);
  const records = await recordsOf(company.hr, person, ['2027-02']);
  assert.deepEqual(
    records.map((record) => [record.localTime, verdictOf(record), record.note]),
    [
      ['08:00', 'flagged: sent_again_unproven', null],
      ['17:00', 'flagged: accuracy_too_low', 'On floor 18'],
    ],
  );
});

test('entries of a later release are left untouched, with their frames', async (t) => {
  const { phone, entries, records, pictures } = await updatedPhone(
    t,
    VERSION_1.replace(/"version": ?1/g, '"version":99'),
  );
  assert.deepEqual(
    entries().map(({ state }) => state),
    Array(3).fill('unreadable'),
  );
  assert.deepEqual([await records(), phone.disk.frames.size], [[], pictures.length]);
});
