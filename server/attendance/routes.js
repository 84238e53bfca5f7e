import * as s from '../http/schema.js';
import { location } from '../places/schemas.js';
import { decisionRoutes } from './decisionRoutes.js';
import { describeToday, listMonth, viewPunch } from './history.js';
import { day, punch, record } from './schemas.js';
import { takePunch } from './takePunch.js';

const today = s.object({
  date: s.string,
  timeZone: s.string,
  utcOffsetMinutes: s.integer,
  day: s.nullable(day),
  openYesterday: s.nullable(s.object({ date: s.string, in: s.string, timestamp: s.string })),
  blocked: s.boolean,
  location: s.nullable(location),
});

const detail = s.object({
  ...record.properties,
  employeeName: s.string,
  location: s.nullable(location),
  referencePhotoKeys: s.arrayOf(s.string),
});

export function attendanceRoutes(api, parts) {
  decisionRoutes(api, parts);

  api.post(
    '/attendance',
    {
      config: { rate: 'faceCheck' },
      schema: {
        summary: 'Clock in or out. 201 whatever the verdict; 200 when the same punch is sent again',
        body: punch,
        response: { 200: record, 201: record },
      },
    },
    async ({ caller, body, arrivedAt }, reply) => {
      const taken = await takePunch(parts, caller, body, arrivedAt);
      return reply.code(taken.created ? 201 : 200).send(taken.record);
    },
  );

  api.get(
    '/attendance',
    {
      schema: {
        summary: 'A month’s days, newest first: one’s own, a report’s, or anyone’s for HR',
        querystring: s.object({ month: s.month, employeeId: s.id }),
        response: { 200: s.pageOf(day) },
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
    '/attendance/:id',
    { schema: { summary: 'One punch with its proof', params: s.idParams, response: { 200: detail } } },
    ({ caller, params }) => viewPunch(parts, caller, params.id),
  );
}
