import * as s from '../http/schema.js';
import { addHoliday, listHolidays, readCalendar, saveWorkWeek, withdrawHoliday } from './calendar.js';

const config = { access: 'hr' };

const workWeek = s.arrayOf(s.integer, { maxItems: 7 });
const calendar = s.object({ workWeek, holidays: s.arrayOf(s.string) });
const holiday = s.object({ id: s.string, date: s.string, name: s.string, withdrawn: s.boolean });

export function calendarRoutes(api, parts) {
  api.get(
    '/calendar',
    {
      schema: {
        summary: 'The working weekdays (Monday is 1) and the dates of all holidays',
        response: { 200: calendar },
      },
    },
    () => readCalendar(parts.db),
  );

  api.patch(
    '/calendar',
    {
      config,
      schema: {
        summary: 'Set the working weekdays',
        body: s.object({ workWeek }, ['workWeek']),
        response: { 200: calendar },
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
        response: { 201: holiday },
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
        response: { 200: holiday },
      },
    },
    ({ caller, params, body }) => withdrawHoliday(parts, caller, params.id, body),
  );
}
