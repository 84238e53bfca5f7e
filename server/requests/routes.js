import { calendarRoutes } from '../calendar/routes.js';
import * as s from '../http/schema.js';
import { readBalance } from './balance.js';
import { decideRequest } from './decideRequest.js';
import { listRequests, viewRequest } from './queries.js';
import { decision, listedRequest, newRequest, request, status, type } from './schemas.js';
import { submitRequest } from './submitRequest.js';
import { countPending } from './team.js';
import { teamRoutes } from './teamRoutes.js';

export function requestRoutes(api, parts) {
  calendarRoutes(api, parts);
  teamRoutes(api, parts);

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
    { schema: { summary: 'One request', params: s.idParams, response: { 200: request } } },
    ({ caller, params }) => viewRequest(parts.db, caller, params.id),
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
}
