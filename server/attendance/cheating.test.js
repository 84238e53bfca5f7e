import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../rules/localTime.js';
import { expectSuccess } from '../testing/apiClient.js';
import { headOfficeFor, inJakarta, siteFor, verdictOf } from '../testing/punching.js';
import { freshPicture, honestPunch, uploadCapture } from '../testing/samples.js';

const [MINE, THEIRS, NEW] = ['my phone', 'their phone', 'a new phone'].map((deviceId) => ({ deviceId }));
const reason = 'Asked in person';

async function addColleague({ hire, enrol, clock }, fields) {
  const person = await hire(fields);
  await enrol(person);
  const punch = async (more) =>
    expectSuccess(
      await person.post(
        '/attendance',
        honestPunch(clock.now(), { ...(await uploadCapture(person)), ...more }),
      ),
    );
  return { ...person, punch };
}

test('the first accepted punch sets the phone; any other, or none, is flagged', async (t) => {
  const { punchAt } = await headOfficeFor(t);
  const verdicts = [];
  for (const [day, fields] of [{}, { ...NEW, mocked: true }, MINE, NEW, {}, MINE].entries())
    verdicts.push(verdictOf(await punchAt(`2027-03-0${day + 1} 08:00`, 'in', fields)));
  assert.deepEqual(verdicts, [
    'accepted',
    'flagged: mock_location',
    'accepted',
    'flagged: other_phone',
    'flagged: other_phone',
    'accepted',
  ]);
});

test('a colleague’s phone never becomes one’s own by itself, and only HR learns whose it is', async (t) => {
  const company = await headOfficeFor(t);
  const { punch, hr, worker } = company;
  await (await addColleague(company, { fullName: 'Budi Santoso' })).punch(THEIRS);
  const record = await punch(THEIRS);
  assert.equal(verdictOf(record), 'flagged: other_phone');
  const [forHr, forWorker] = [
    await hr.get(`/attendance/${record.id}`),
    await worker.get(`/attendance/${record.id}`),
  ];
  assert.deepEqual([forHr.body.phoneOwnerName, forWorker.body.phoneOwnerName], ['Budi Santoso', undefined]);
  assert.doesNotMatch(forHr.bytes.toString(), /their phone|[0-9a-f]{64}/);

  await hr.patch(`/attendance/${record.id}`, { status: 'accepted', reason });
  assert.equal(verdictOf(await punch({ kind: 'out', ...THEIRS })), 'flagged: other_phone');
});

test('trusting a new phone clears its other waiting punches, and ends the old one', async (t) => {
  const { punchAt, hr, review } = await headOfficeFor(t);
  await punchAt('2027-03-01 08:00', 'in', MINE);
  const { id } = await punchAt('2027-03-01 17:00', 'out', NEW);
  await punchAt('2027-03-02 08:00', 'in', NEW);
  await punchAt('2027-03-02 17:00', 'out', { ...NEW, mocked: true });
  await punchAt('2027-03-03 08:00', 'in', THEIRS);
  await hr.patch(`/attendance/${id}`, { status: 'accepted', reason, trustPhone: true });
  assert.deepEqual(
    (await review()).map(({ record }) => verdictOf(record)),
    ['flagged: other_phone', 'flagged: mock_location'],
  );
  assert.equal(verdictOf(await punchAt('2027-03-03 17:00', 'out', NEW)), 'accepted');
  assert.equal(verdictOf(await punchAt('2027-03-04 08:00', 'in', MINE)), 'flagged: other_phone');
});

test('the phone of the approved enrolment is the person’s, also for punches made while it waited', async (t) => {
  const { punchAt, hr, worker, month } = await headOfficeFor(t, { enrolment: null });
  const photoKeys = await Promise.all([1, 2, 3].map(() => worker.upload(freshPicture())));
  const { id } = expectSuccess(await worker.post('/face-references', { photoKeys, consent: true, ...MINE }));
  await punchAt('2027-03-01 08:00', 'in', THEIRS);
  await punchAt('2027-03-01 17:00', 'out', MINE);
  await hr.patch(`/face-references/${id}`, { status: 'approved' });
  assert.deepEqual((await month())[0].records.map(verdictOf), ['flagged: other_phone', 'accepted']);
});

test('at a site, a crew may share one phone', async (t) => {
  const { punch } = await siteFor(t);
  await punch(MINE);
  assert.equal(verdictOf(await punch({ kind: 'out', ...THEIRS })), 'accepted');
});

test('a punch dated before one that the same phone has sent is flagged', async (t) => {
  const { punchAt } = await headOfficeFor(t);
  const queued = (hours) => ({ ...MINE, offlineQueued: true, sentAfterMs: hours * HOUR_MS });
  assert.equal(verdictOf(await punchAt('2027-03-01 08:00', 'in', queued(48))), 'accepted');
  await punchAt('2027-03-03 08:00', 'in', MINE);
  assert.equal(verdictOf(await punchAt('2027-03-01 21:00', 'out', queued(36))), 'flagged: out_of_order');
});

test('a time that could not be verified puts no later punch out of order', async (t) => {
  const { punch, punchAt, clock } = await headOfficeFor(t);
  clock.set(inJakarta('2027-03-02 18:00'));
  await punch({ ...MINE, clock: null, timestamp: inJakarta('2027-03-05 08:00:00') });
  const honest = await punchAt('2027-03-01 08:00', 'in', {
    ...MINE,
    offlineQueued: true,
    sentAfterMs: 34 * HOUR_MS,
  });
  assert.equal(verdictOf(honest), 'accepted');
});

test('when three phones disagree with the server alike, all three punches are flagged and HR is warned', async (t) => {
  const company = await headOfficeFor(t);
  const { hr, clock, review } = company;
  const people = [];
  for (let count = 0; count < 6; count += 1) people.push(await addColleague(company));
  const phoneAhead = (hours) => ({ timestamp: new Date(clock.now() + hours * HOUR_MS).toISOString() });
  const warning = async () => (await hr.get('/attendance/server-clock')).body.phonesAheadMinutes;

  const verdicts = [];
  for (const [index, hours] of [-1, 3, -1, -1, -1].entries())
    verdicts.push(verdictOf(await people[index].punch(phoneAhead(hours))));
  assert.deepEqual(verdicts, [
    'accepted',
    'accepted',
    'accepted',
    'flagged: server_clock',
    'flagged: server_clock',
  ]);
  assert.deepEqual(
    (await review()).map(({ record }) => verdictOf(record)),
    Array(4).fill('flagged: server_clock'),
  );
  const warnings = (await hr.get('/inbox')).body.items.filter(({ title }) => /clock seems/.test(title));
  assert.deepEqual([await warning(), warnings.length], [-60, 1]);

  assert.deepEqual([verdictOf(await people[5].punch()), await warning()], ['accepted', null]);
});

test('a few phones set wrong among right ones do not put the server in doubt', async (t) => {
  const company = await headOfficeFor(t);
  const timestamp = new Date(company.clock.now() + HOUR_MS).toISOString();
  for (const fields of [{ timestamp }, { timestamp }, {}, { timestamp }, { timestamp }])
    await (await addColleague(company)).punch(fields);
  assert.deepEqual(await company.review(), []);
});
