import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { listDates } from '../../rules/workingDays.js';
import { expectSuccess, refusalOf } from '../testing/apiClient.js';
import { openSite } from '../testing/punching.js';
import { honestPunch, OFFICE, uploadCapture } from '../testing/samples.js';
import { companyFor } from '../testing/testCompany.js';

const reason = 'Checked';
const ok = async (reply) => expectSuccess(await reply);

/** A test company whose clock `at` sets by Jakarta's wall, in March 2027. */
async function deskFor(t) {
  const company = await companyFor(t);
  const { hr, clock, faceCheck } = company;
  return {
    ...company,
    at: (day, time) => clock.set(`2027-03-${day}T${time}:00+07:00`),
    read: (url, caller = hr) => ok(caller.get(`/attendance${url}`)),
    async worker(fullName, fields) {
      const person = await company.hire({ fullName, ...fields });
      const { photoKeys } = await company.enrol(person);
      return { ...person, photoKeys };
    },
    async punch(person, { faceScore = 0.93, ...fields } = {}) {
      faceCheck.answer({ faceScore });
      return ok(
        person.post(
          '/attendance',
          honestPunch(clock.now() - (fields.sentAfterMs ?? 0), {
            ...(await uploadCapture(person)),
            ...fields,
          }),
        ),
      );
    },
    enter: ({ id }, kind, date, time) =>
      ok(hr.post('/attendance/manual', { employeeId: id, kind, date, time, reason })),
    async approve(person, type, startDate, endDate = startDate) {
      const { id } = await ok(person.post('/requests', { type, startDate, endDate }));
      await ok(hr.patch(`/requests/${id}`, { status: 'approved' }));
    },
    decide: (records, status, fields) =>
      hr.post('/attendance/review/decisions', {
        ids: records.map(({ id }) => id),
        status,
        reason,
        ...fields,
      }),
  };
}

const namesIn = ({ items }) => items.map(({ employee }) => employee.fullName).sort();

test('the review list is filtered by reason, location, person and date, and totalled across pages', async (t) => {
  const { hr, at, read, worker, punch } = await deskFor(t);
  const annex = await ok(hr.post('/locations', { ...OFFICE, name: 'Annex' }));
  const [ani, budi, citra] = [
    await worker('Ani'),
    await worker('Budi'),
    await worker('Citra', { locationId: annex.id }),
  ];
  await punch(ani, { faceScore: 0.7 });
  at('02', '08:00');
  await punch(budi, { faceScore: 0.7, mocked: true });
  await punch(citra, { mocked: true });

  const { total, items } = await read('/review?limit=1');
  assert.deepEqual([total, items.length], [4, 1]);
  for (const [filter, names] of Object.entries({
    'reason=face_uncertain': ['Ani', 'Budi'],
    'reason=missing_clock_out': ['Ani'],
    [`locationId=${annex.id}`]: ['Citra'],
    [`employeeId=${ani.id}`]: ['Ani', 'Ani'],
    'from=2027-03-02': ['Budi', 'Citra'],
    'to=2027-03-01&reason=mock_location': [],
  })) {
    const page = await read(`/review?${filter}`);
    assert.deepEqual([namesIn(page), page.total], [names, names.length], filter);
  }
  assert.deepEqual((await read('/review/reasons')).items, [
    { reason: 'face_uncertain', count: 2 },
    { reason: 'mock_location', count: 2 },
    { reason: 'missing_clock_out', count: 1 },
  ]);
});

test('several punches are decided with one reason, each audited, or none is', async (t) => {
  const { hr, hire, read, worker, punch, decide } = await deskFor(t);
  const [ani, budi] = [await worker('Ani'), await worker('Budi')];
  const flagged = [await punch(ani, { faceScore: 0.7 }), await punch(budi, { faceScore: 0.7 })];
  await hire({ role: 'hr_admin' });
  await ok(hr.patch(`/employees/${hr.id}`, { workMode: 'operational' }));
  const own = await punch(hr);

  const stale = await decide(flagged, 'accepted', {
    revisions: { [flagged[1].id]: flagged[1].revision - 1 },
  });
  assert.equal(refusalOf(stale), '409 changed_meanwhile');
  assert.match(stale.body.message, /^Nothing was decided\. Budi, clock-in at 08:02 on 1 Mar 2027/);
  assert.equal(refusalOf(await decide([...flagged, { id: 'unknown' }], 'accepted')), '404 not_found');
  assert.equal(refusalOf(await decide([...flagged, own], 'accepted')), '403 own_case');
  assert.match(refusalOf(await decide(flagged, 'accepted', { reason: ' ' })), /^422/);
  const listed = (await read('/review')).items;
  assert.deepEqual(listed.map(({ mayDecide }) => mayDecide).sort(), [false, true, true]);

  const { items } = await ok(decide([...flagged, flagged[0]], 'accepted'));
  assert.deepEqual(
    items.map(({ status }) => status),
    ['accepted', 'accepted'],
  );
  for (const { id } of flagged) {
    const entries = (await ok(hr.get(`/audit?entityId=${id}`))).items;
    assert.deepEqual(
      entries.map((entry) => [entry.action, entry.reason]),
      [['accepted', reason]],
    );
  }
  assert.deepEqual(namesIn(await read('/review')), [hr.fullName]);
});

test('with keepStanding, a batch replaces no punch, and what it had decided is undone', async (t) => {
  const { at, read, worker, punch, decide } = await deskFor(t);
  const ani = await worker('Ani');
  const clockIn = await punch(ani, { faceScore: 0.7 });
  at('01', '09:32');
  const mistake = await punch(ani, { kind: 'out' });
  at('01', '17:05');
  const real = await punch(ani, { kind: 'out' });
  const statuses = () =>
    Promise.all([clockIn, mistake, real].map(async ({ id }) => (await read(`/${id}`)).status));

  assert.equal(
    refusalOf(await decide([real, clockIn], 'accepted', { keepStanding: true })),
    '409 already_clocked_out',
  );
  assert.deepEqual(await statuses(), ['flagged', 'accepted', 'rejected']);
  await ok(decide([real, clockIn], 'accepted'));
  assert.deepEqual(await statuses(), ['accepted', 'rejected', 'accepted']);
});

test('a batch that holds two rival punches is refused, since one would undo the other', async (t) => {
  const { at, read, worker, punch, decide } = await deskFor(t);
  const ani = await worker('Ani');
  at('01', '11:00');
  const later = await punch(ani, { faceScore: 0.7 });
  const earlier = await punch(ani, { offlineQueued: true, sentAfterMs: 3 * 3_600_000 });

  assert.equal(refusalOf(await decide([earlier, later], 'accepted')), '409 already_clocked_in');
  assert.deepEqual(
    [(await read(`/${earlier.id}`)).status, (await read(`/${later.id}`)).status],
    ['rejected', 'flagged'],
  );
});

test('a roaming night worker is still in after midnight, and stays where they clocked that day', async (t) => {
  const { hr, hire, clock, at, read } = await deskFor(t);
  const roamer = await hire({ workMode: 'operational', locationId: null });
  async function clockInAt(name) {
    const { id: locationId } = await ok(hr.post('/locations', { ...OFFICE, name, overnight: true }));
    const site = await ok(hr.post('/sites', { name, locationId }));
    const { payload: qrPayload } = await ok(hr.get(`/sites/${site.id}/qr`));
    const { photoKey } = await uploadCapture(roamer);
    await ok(roamer.post('/attendance', honestPunch(clock.now(), { qrPayload, photoKey })));
  }
  async function seenOn(date) {
    const { items, counts } = await read(`/overview?date=${date}`);
    const { state, locationName } = items.find(({ employee }) => employee.id === roamer.id);
    return [state, locationName, counts.stillIn];
  }
  at('01', '22:00');
  await clockInAt('Quarry');
  assert.deepEqual(await seenOn('2027-03-02'), ['notInYet', 'Quarry', 0]);
  at('02', '02:00');
  assert.deepEqual(await seenOn('2027-03-02'), ['stillIn', 'Quarry', 1]);
  at('02', '21:00');
  assert.deepEqual(await seenOn('2027-03-02'), ['notInYet', 'Quarry', 0]);
  await clockInAt('Harbour');
  assert.deepEqual(await seenOn('2027-03-01'), ['present', 'Quarry', 0]);
  assert.deepEqual(await seenOn('2027-03-02'), ['present', 'Harbour', 0]);
});

test('the overview counts a day by location, department and team', async (t) => {
  const { hr, office, hire, at, read, enter, approve } = await deskFor(t);
  await ok(hr.patch(`/locations/${office.id}`, { startsAt: '08:00', graceMinutes: 10 }));
  const lead = await hire({ fullName: 'Lead', role: 'supervisor', department: 'Sales' });
  const report = (fullName) => hire({ fullName, supervisorId: lead.id, department: 'Finance' });
  const [punctual, late, away, ill] = [
    await report('Ani'),
    await report('Budi'),
    await report('Citra'),
    await report('Dewi'),
  ];
  await hire({ fullName: 'Eko', joinedOn: '2027-03-02' });
  at('01', '10:00');
  await enter(punctual, 'in', '2027-03-01', '08:10');
  await enter(late, 'in', '2027-03-01', '08:11');
  await approve(away, 'leave', '2027-03-01');
  await approve(ill, 'sick', '2027-03-01');

  const shared = { present: 2, late: 1, leave: 1, sick: 1, off: 0, stillIn: 0 };
  assert.deepEqual((await read('/overview')).counts, { ...shared, absent: 0, notInYet: 2, total: 6 });
  assert.deepEqual((await read('/overview', lead)).counts, { ...shared, absent: 0, notInYet: 0, total: 4 });
  assert.deepEqual(namesIn(await read('/overview?state=present')), ['Ani', 'Budi']);
  const [{ day }] = (await read('/overview?state=late')).items;
  assert.deepEqual([day.in, day.lateMinutes], ['08:11', 11]);
  const first = await read('/overview?limit=4');
  assert.deepEqual(namesIn(await read(`/overview?cursor=${first.next}`)), [hr.fullName, 'Lead']);

  at('02', '00:00');
  const monday = '?date=2027-03-01';
  assert.deepEqual((await read(`/overview${monday}`)).counts, {
    ...shared,
    absent: 2,
    notInYet: 0,
    total: 6,
  });
  assert.deepEqual(namesIn(await read(`/overview${monday}&state=absent&locationId=${office.id}`)), ['Lead']);
  assert.equal((await read(`/overview${monday}&department=Sales`)).counts.total, 1);
  assert.equal((await read('/overview?date=2027-03-06')).counts.off, 7);
  const groups = async (by, caller) =>
    (await read(`/overview/groups${monday}&by=${by}`, caller)).items.map(({ name, counts }) => [
      name,
      counts.present,
      counts.total,
    ]);
  assert.deepEqual(await groups('location'), [
    ['Head Office', 2, 5],
    [null, 0, 1],
  ]);
  assert.deepEqual(await groups('department'), [
    ['Finance', 2, 4],
    ['Sales', 0, 1],
    [null, 0, 1],
  ]);
  assert.deepEqual(await groups('department', lead), [['Finance', 2, 4]]);
});

test('the overview agrees with the export and History on every day, in every zone', async (t) => {
  const company = await deskFor(t);
  const { hr, hire, clock, at, read, enter, approve } = company;
  const place = (name, timeZone) =>
    ok(hr.post('/locations', { ...OFFICE, name, timeZone, startsAt: '08:00' }));
  const [east, west] = [await place('East', 'Pacific/Auckland'), await place('West', 'America/Los_Angeles')];
  const people = [
    await hire({ locationId: east.id }),
    await hire({ locationId: west.id }),
    await hire({ joinedOn: '2027-03-03' }),
    await hire({ joinedOn: '2027-02-01', leftOn: '2027-03-04' }),
    await hire({ workMode: 'operational', locationId: null }),
  ];
  const roamer = people[4];
  const { uploadProof } = await openSite({ hr, office: west });
  await ok(roamer.post('/attendance', honestPunch(clock.now(), await uploadProof(roamer))));
  await ok(hr.post('/holidays', { date: '2027-03-02', name: 'Holiday' }));
  await approve(people[0], 'leave', '2027-03-04', '2027-03-08');
  await approve(people[0], 'sick', '2027-03-05');
  await approve(people[1], 'sick', '2027-03-06');
  await ok(hr.patch(`/employees/${people[2].id}`, { active: false, leftOn: '2027-03-03' }));
  at('08', '12:00');
  await ok(hr.patch(`/employees/${people[2].id}`, { active: true }));
  at('09', '06:00');
  await enter(people[0], 'in', '2027-03-04', '08:30');
  await enter(people[2], 'in', '2027-03-01', '07:00');
  await enter(people[1], 'in', '2027-03-07', '09:00');

  // First it is still yesterday in the west, then already tomorrow in the east.
  for (const time of ['06:00', '20:00']) {
    at('09', time);
    const csv = (await hr.get('/attendance/export?month=2027-03')).bytes.toString();
    const rows = Papa.parse(csv, { header: true }).data;
    for (const date of listDates('2027-03-01', '2027-03-10')) {
      const { items } = await read(`/overview?date=${date}`);
      for (const { id, employeeNo } of people) {
        const row = rows.find((each) => each['Employee No'] === employeeNo && each.Date === date);
        const exported = row?.In ? (row['Late Minutes'] ? 'late' : 'present') : row?.Status;
        const { state } = items.find(({ employee }) => employee.id === id) ?? {};
        assert.equal(
          ['off', 'notInYet', 'stillIn'].includes(state) ? undefined : state,
          exported,
          `${employeeNo} ${date} ${time}`,
        );
        const { absences } = await read(`?month=2027-03&employeeId=${id}`);
        assert.equal(absences.find((day) => day.date === date)?.status, row?.In ? undefined : exported);
      }
    }
  }
});

test('spot checks page through a day’s accepted pictures, each with its enrolled photo', async (t) => {
  const { at, read, worker, punch, enter } = await deskFor(t);
  const [ani, budi] = [await worker('Ani'), await worker('Budi')];
  const accepted = [await punch(ani)];
  await punch(budi, { faceScore: 0.7 });
  at('01', '17:00');
  accepted.push(await punch(ani, { kind: 'out' }));
  await enter(budi, 'out', '2027-03-01', '16:00');

  const first = await read('/spot-checks?limit=1');
  const second = await read(`/spot-checks?cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id, photoKey, referencePhotoKey }) => [
      id,
      photoKey,
      referencePhotoKey,
    ]),
    accepted.map(({ id, photoKey }) => [id, photoKey, ani.photoKeys[0]]),
  );
  assert.deepEqual((await read('/spot-checks?date=2027-03-02')).items, []);
  assert.deepEqual((await read('/spot-checks?locationId=elsewhere')).items, []);
});

test('before an export, HR learns what awaits review and what has changed since the last one', async (t) => {
  const { hr, at, read, worker, punch, enter, approve, decide } = await deskFor(t);
  const [ani, budi] = [await worker('Ani'), await worker('Budi')];
  const flagged = await punch(ani, { faceScore: 0.7 });
  at('03', '12:00');
  for (const person of [ani, budi])
    await ok(
      person.post('/attendance/corrections', { kind: 'in', date: '2027-03-01', time: '07:00', reason }),
    );
  const range = '?from=2027-02-21&to=2027-03-20';
  const readiness = () => read(`/export/readiness${range}`);
  // Ani's flag, missing clock-out and correction are one day.
  assert.equal((await readiness()).daysAwaitingReview, 2);
  assert.equal((await read('/review/counts')).corrections, 2);
  assert.equal((await read('/export/readiness?from=2027-03-02&to=2027-03-20')).daysAwaitingReview, 0);

  await hr.get(`/attendance/export${range}`);
  const exportsOn = async (date) => (await read(`/exports?from=${date}&to=${date}`)).items;
  assert.deepEqual(
    (await exportsOn('2027-03-01')).map(({ to, exportedByName }) => [to, exportedByName]),
    [['2027-03-03', hr.fullName]],
  );
  assert.deepEqual(await exportsOn('2027-03-04'), []);

  at('04', '12:00');
  await ok(decide([flagged], 'accepted'));
  await enter(ani, 'out', '2027-03-01', '17:00');
  await enter(ani, 'in', '2027-03-04', '08:00');
  await approve(budi, 'sick', '2027-03-02');
  await ok(hr.post('/holidays', { date: '2027-03-03', name: 'Holiday' }));
  assert.deepEqual((await readiness()).changedSinceExport, {
    count: 3,
    items: [
      { date: '2027-03-01', employeeName: 'Ani' },
      { date: '2027-03-02', employeeName: 'Budi' },
      { date: '2027-03-03', employeeName: null },
    ],
  });
  await hr.get(`/attendance/export${range}`);
  assert.equal((await readiness()).changedSinceExport.count, 0);
});
