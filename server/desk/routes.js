import { rangeOf } from '../attendance/export/routes.js';
import { day, kind } from '../attendance/schemas.js';
import { listExports } from '../exportLog/exportLog.js';
import * as s from '../http/schema.js';
import { describeReadiness } from './exportReadiness.js';
import { describeGroups, describeOverview, STATES } from './overview.js';
import { reviewRoutes } from './reviewRoutes.js';
import { listSpotChecks } from './spotChecks.js';

const config = { access: 'hr' };
const optionalText = s.nullable(s.string);
const textsNamed = (...names) => Object.fromEntries(names.map((name) => [name, s.string]));

const state = s.oneOf(...STATES);
const counts = s.object(Object.fromEntries([...STATES, 'total'].map((name) => [name, s.integer])));
const whoAndWhen = { date: s.date, locationId: s.id, department: s.text };

const { in: clockIn, out, hours, status, lateMinutes, missingClockOut } = day.properties;
const person = s.object({
  employee: s.object(textsNamed('id', 'fullName', 'employeeNo', 'department', 'position')),
  state,
  locationName: optionalText,
  day: s.nullable(s.object({ in: clockIn, out, hours, status, lateMinutes, missingClockOut })),
});

function overviewRoutes(api, parts) {
  api.get(
    '/attendance/overview',
    {
      schema: {
        summary:
          'Who is present, late or away on a date: the company for HR, and their reports for a supervisor',
        querystring: s.pageQuery({ ...whoAndWhen, state }),
        response: {
          200: s.object({
            ...textsNamed('date', 'today'),
            isWorkingDay: s.boolean,
            counts,
            ...s.pageOf(person).properties,
          }),
        },
      },
    },
    ({ caller, query }) => describeOverview(parts, caller, query),
  );

  api.get(
    '/attendance/overview/groups',
    {
      schema: {
        summary: 'The overview’s counts for each location or department',
        querystring: s.object({ ...whoAndWhen, by: s.oneOf('location', 'department') }, ['by']),
        response: {
          200: s.object({ items: s.arrayOf(s.object({ value: optionalText, name: optionalText, counts })) }),
        },
      },
    },
    ({ caller, query }) => describeGroups(parts, caller, query),
  );
}

function exportLogRoutes(api, parts) {
  const range = { from: s.date, to: s.date };
  const exported = s.object(textsNamed('id', 'from', 'to', 'exportedAt', 'exportedByName'));
  const changedDay = s.object({ date: s.string, employeeName: optionalText });

  api.get(
    '/attendance/exports',
    {
      config,
      schema: {
        summary: 'The exports that held any of these dates, newest first',
        querystring: { ...s.pageQuery(range), required: ['from', 'to'] },
        response: { 200: s.pageOf(exported) },
      },
    },
    ({ query }) => listExports(parts.db, query),
  );

  api.get(
    '/attendance/export/readiness',
    {
      config,
      schema: {
        summary: 'How many days of a range await review, and which have changed since they were exported',
        querystring: s.object(range, ['from', 'to']),
        response: {
          200: s.object({
            daysAwaitingReview: s.integer,
            changedSinceExport: s.object({ count: s.integer, items: s.arrayOf(changedDay) }),
          }),
        },
      },
    },
    ({ query }) => describeReadiness(parts, rangeOf(query)),
  );
}

const spotCheck = s.object({
  ...textsNamed('id', 'employeeId', 'employeeName', 'localTime', 'photoKey'),
  kind,
  referencePhotoKey: optionalText,
});

export function deskRoutes(api, parts) {
  reviewRoutes(api, parts);
  overviewRoutes(api, parts);
  exportLogRoutes(api, parts);

  api.get(
    '/attendance/spot-checks',
    {
      config,
      schema: {
        summary: 'A date’s accepted punches, each with its first frame and the enrolled photo',
        querystring: s.pageQuery({ date: s.date, locationId: s.id }),
        response: { 200: s.object({ date: s.string, ...s.pageOf(spotCheck).properties }) },
      },
    },
    ({ query }) => listSpotChecks(parts, query),
  );
}
