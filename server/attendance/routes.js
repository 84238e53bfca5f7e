import * as s from '../http/schema.js';
import { location } from '../places/schemas.js';
import { correctionRoutes } from './correctionRoutes.js';
import { decisionRoutes } from './decisionRoutes.js';
import { exportRoutes } from './export/routes.js';
import { describeToday, listMonth, viewPunch } from './history.js';
import { assertNothingLost } from './lostPunches.js';
import { lostPunchRoutes } from './lostPunchRoutes.js';
import { sealReceipt } from './receipts.js';
import { correction, day, daySummary, punch, record, shift, standing } from './schemas.js';
import { readServerClockError } from './serverClock.js';
import { takePunch } from './takePunch.js';
import { listTeamToday } from './teamToday.js';

const verdict = s.object({ ...record.properties, blocked: s.boolean, seal: s.string });

const month = s.object({
  ...s.pageOf(day).properties,
  absences: s.arrayOf(s.object({ date: s.string, status: s.oneOf('absent', 'leave', 'sick') })),
  corrections: s.arrayOf(correction),
});

const today = s.object({
  ...standing,
  timeZone: s.string,
  utcOffsetMinutes: s.integer,
  day: s.nullable(day),
  shifts: s.arrayOf(shift),
  corrections: s.arrayOf(correction),
  blocked: s.boolean,
  location: s.nullable(location),
});

const teamMember = s.object({
  ...standing,
  employee: s.object({ id: s.string, fullName: s.string, position: s.string }),
  day: s.nullable(daySummary),
  absence: s.nullable(
    s.object({ id: s.string, type: s.string, status: s.string, startDate: s.string, endDate: s.string }),
  ),
});

const detail = s.object({
  ...record.properties,
  employeeName: s.string,
  location: s.nullable(location),
  referencePhotoKeys: s.arrayOf(s.string),
  replaces: s.nullable(record),
  mayTrustPhone: s.boolean,
  phoneOwnerName: s.nullable(s.string),
  joinedOn: s.string,
  leftOn: s.nullable(s.string),
});

export function attendanceRoutes(api, parts) {
  for (const addRoutes of [correctionRoutes, decisionRoutes, exportRoutes, lostPunchRoutes])
    addRoutes(api, parts);

  api.post(
    '/attendance',
    {
      config: { rate: 'faceCheck' },
      schema: {
        summary: 'Clock in or out. 201 whatever the verdict; 200 when the same punch is sent again',
        body: punch,
        response: { 200: verdict, 201: verdict },
      },
    },
    async ({ caller, body, arrivedAt }, reply) => {
      await assertNothingLost(parts.db, body);
      const taken = await takePunch(parts, caller, body, arrivedAt);
      const seal = await sealReceipt(parts.db, taken.row);
      return reply.code(taken.created ? 201 : 200).send({ ...taken.record, seal });
    },
  );

  api.get(
    '/attendance',
    {
      schema: {
        summary: 'A month’s days, newest first: one’s own, a report’s, or anyone’s for HR',
        querystring: s.object({ month: s.month, employeeId: s.id }),
        response: { 200: month },
      },
    },
    ({ caller, query }) => listMonth(parts, caller, query),
  );

  api.get(
    '/attendance/today',
    { schema: { summary: 'Today’s state and the work location', response: { 200: today } } },
    ({ caller }) => describeToday(parts, caller),
  );

  api.get(
    '/team/today',
    {
      schema: {
        summary: 'Today’s attendance and absences in the caller’s team, by name',
        querystring: s.pageQuery(),
        response: { 200: s.pageOf(teamMember) },
      },
    },
    ({ caller, query }) => listTeamToday(parts, caller, query),
  );

  api.get(
    '/attendance/server-clock',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'How far several phones are ahead of the server’s clock; null while they agree with it',
        response: { 200: s.object({ phonesAheadMinutes: s.nullable(s.integer) }) },
      },
    },
    async () => ({ phonesAheadMinutes: await readServerClockError(parts.db) }),
  );

  api.get(
    '/attendance/:id',
    { schema: { summary: 'One punch with its proof', params: s.idParams, response: { 200: detail } } },
    ({ caller, params }) => viewPunch(parts, caller, params.id),
  );
}
