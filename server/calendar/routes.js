import * as s from '../http/schema.js';
import { addHoliday, listHolidays, saveWorkWeek, viewCalendar, withdrawHoliday } from './calendar.js';
import { readCompany, saveCompany } from './company.js';

const config = { access: 'hr' };

const workWeek = s.arrayOf(s.integer, { maxItems: 7 });
const calendar = s.object({
  workWeek,
  workWeeks: s.arrayOf(s.object({ startsOn: s.string, workWeek })),
  holidays: s.arrayOf(s.string),
});
const holiday = s.object({ id: s.string, date: s.string, name: s.string, withdrawn: s.boolean });
/** The reply to a change says what became of the approved leave that it touched. */
const changed = ({ properties }) =>
  s.object({
    ...properties,
    approvedLeave: s.object({ daysRefunded: s.integer, daysCharged: s.integer, requestsToCheck: s.integer }),
  });
const company = s.object({ name: s.string, timeZone: s.string, needsTimeZone: s.boolean });

export function calendarRoutes(api, parts) {
  api.get(
    '/company',
    { schema: { summary: 'The company’s name and time zone', response: { 200: company } } },
    () => readCompany(parts.db),
  );

  api.patch(
    '/company',
    {
      config,
      schema: {
        summary: 'Set the company’s name or time zone',
        body: s.object({ name: s.text, timeZone: s.text }),
        response: { 200: company },
      },
    },
    ({ caller, body }) => saveCompany(parts, caller, body),
  );

  api.get(
    '/calendar',
    {
      schema: {
        summary:
          'Today’s working weekdays (Monday is 1), each week that was set, and the dates of all holidays',
        response: { 200: calendar },
      },
    },
    () => viewCalendar(parts.db, parts.clock.now()),
  );

  api.patch(
    '/calendar',
    {
      config,
      schema: {
        summary: 'Set the working weekdays, from today or a later date',
        body: s.object({ workWeek, startsOn: s.date }, ['workWeek']),
        response: { 200: changed(calendar) },
      },
    },
    async ({ caller, body }) => saveWorkWeek(parts, caller, body),
  );

  api.get(
    '/holidays',
    {
      schema: {
        summary: 'Holidays, by date',
        querystring: s.pageQuery({ year: { ...s.string, pattern: '^\\d{4}$' } }),
        response: { 200: s.pageOf(holiday) },
      },
    },
    ({ query }) => listHolidays(parts, query),
  );

  api.post(
    '/holidays',
    {
      config,
      schema: {
        summary: 'Add a holiday',
        body: s.object({ date: s.date, name: s.text }),
        response: { 201: changed(holiday) },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await addHoliday(parts, caller, body)),
  );

  api.patch(
    '/holidays/:id',
    {
      config,
      schema: {
        summary: 'Withdraw a holiday that was added by mistake',
        params: s.idParams,
        body: s.object({ withdrawn: { ...s.boolean, enum: [true] }, reason: s.text }, ['withdrawn']),
        response: { 200: changed(holiday) },
      },
    },
    ({ caller, params, body }) => withdrawHoliday(parts, caller, params.id, body),
  );
}
