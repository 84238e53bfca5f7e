import * as s from '../http/schema.js';
import { decidePunch, enterPunch, inDecision, unblockEmployee } from './decisions.js';
import { kind, record } from './schemas.js';

const config = { access: 'hr' };

/** A time is a `timestamp`, or a `date` and `time` on the location's wall clock. */
const timedDecision = (fields, required) => ({
  ...s.object({ ...fields, timestamp: s.instant, date: s.date, time: s.time, reason: s.text }, required),
  dependencies: { date: ['time'], time: ['date'] },
});

export function decisionRoutes(api, parts) {
  api.patch(
    '/attendance/:id',
    {
      config,
      schema: {
        summary: 'Accept, reject or correct a punch, with a reason',
        params: s.idParams,
        body: timedDecision({
          status: s.oneOf('accepted', 'rejected'),
          revision: s.integer,
          trustPhone: s.boolean,
        }),
        response: { 200: record },
      },
    },
    ({ caller, params, body }) =>
      inDecision(parts, caller, body, (trx, change) => decidePunch(trx, change, params.id, body)),
  );

  api.post(
    '/attendance/manual',
    {
      config,
      schema: {
        summary: 'Enter a punch, with a reason',
        body: timedDecision({ employeeId: s.id, kind }, ['employeeId', 'kind']),
        response: { 201: record },
      },
    },
    async ({ caller, body }, reply) =>
      reply
        .code(201)
        .send(await inDecision(parts, caller, body, (trx, change) => enterPunch(trx, change, body))),
  );

  api.post(
    '/employees/:id/unblock',
    {
      config,
      schema: {
        summary: 'Clear an employee’s unrecognised faces, with a reason',
        params: s.idParams,
        body: s.object({ reason: s.text }),
        response: { 200: s.object({ blocked: s.boolean }) },
      },
    },
    ({ caller, params, body }) =>
      inDecision(parts, caller, body, (trx, change) => unblockEmployee(trx, change, params.id)),
  );
}
