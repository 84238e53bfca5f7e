import { calendarRoutes } from '../calendar/routes.js';
import * as s from '../http/schema.js';
import { readBalance } from './balance.js';
import { decideRequest } from './decideRequest.js';
import { refitLeave, setLeaveDay } from './leaveDays.js';
import { listRequests } from './queries.js';
import {
  decision,
  leaveDay,
  listedRequest,
  newRequest,
  request,
  requestInSurroundings,
  status,
  type,
} from './schemas.js';
import { submitRequest } from './submitRequest.js';
import { viewWithSurroundings } from './surroundings.js';
import { countPending, listAwaitingDecision } from './team.js';

export function requestRoutes(api, parts) {
  calendarRoutes(api, { ...parts, onCalendarChange: refitLeave });

  api.get(
    '/team/pending',
    {
      schema: {
        summary:
          'Requests that await the caller’s decision, oldest first; for HR, optionally the whole company’s',
        querystring: s.pageQuery({ scope: s.oneOf('team', 'company') }),
        response: { 200: s.pageOf(listedRequest) },
      },
    },
    ({ caller, query }) => listAwaitingDecision(parts, caller, query),
  );

  api.post(
    '/requests',
    {
      schema: {
        summary: 'Submit a sick, leave or overtime request',
        body: newRequest,
        response: { 201: request },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await submitRequest(parts, caller, body)),
  );

  api.get(
    '/requests',
    {
      schema: {
        summary: 'One employee’s requests, newest first; by default the caller’s',
        querystring: s.pageQuery({ employeeId: s.id, status, type }),
        response: { 200: s.pageOf(listedRequest) },
      },
    },
    ({ caller, query }) => listRequests(parts, caller, query),
  );

  api.get(
    '/requests/counts',
    {
      schema: {
        summary: 'The caller’s pending requests, and those that await their decision',
        response: { 200: s.object({ pending: s.integer, awaitingMyDecision: s.integer }) },
      },
    },
    ({ caller }) => countPending(parts, caller),
  );

  api.get(
    '/requests/balance',
    {
      schema: {
        summary: 'The caller’s leave balance, less the days that pending leave reserves',
        response: {
          200: s.object({ balanceDays: s.number, reservedDays: s.number, availableDays: s.number }),
        },
      },
    },
    ({ caller }) => readBalance(parts.db, caller),
  );

  api.get(
    '/requests/:id',
    {
      schema: {
        summary: 'One request, with the shifts and other requests that it meets',
        params: s.idParams,
        response: { 200: requestInSurroundings },
      },
    },
    ({ caller, params }) => viewWithSurroundings(parts, caller, params.id),
  );

  api.patch(
    '/requests/:id',
    {
      schema: {
        summary: 'Approve, reject or cancel a request',
        params: s.idParams,
        body: decision,
        response: { 200: request },
      },
    },
    ({ caller, params, body }) => decideRequest(parts, caller, params.id, body),
  );

  api.patch(
    '/requests/:id/days',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'Give one day of approved leave back, or charge it',
        params: s.idParams,
        body: leaveDay,
        response: { 200: requestInSurroundings },
      },
    },
    async ({ caller, params, body }) => {
      await setLeaveDay(parts, caller, params.id, body);
      return viewWithSurroundings(parts, caller, params.id);
    },
  );
}
