import * as s from '../http/schema.js';
import { decideCorrection, listCorrections, proposeCorrection } from './corrections.js';
import { correction, kind } from './schemas.js';

export function correctionRoutes(api, parts) {
  api.post(
    '/attendance/corrections',
    {
      schema: {
        summary: 'Propose a time for one’s own forgotten or wrong punch, on the workplace’s clock',
        body: s.object({ kind, date: s.date, time: s.time, reason: s.text }, ['kind', 'date', 'time']),
        response: { 201: correction },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await proposeCorrection(parts, caller, body)),
  );

  api.get(
    '/attendance/corrections',
    {
      schema: {
        summary: 'Proposed times, oldest first: one’s own, or everyone’s for HR',
        querystring: s.pageQuery({ status: correction.properties.status }),
        response: { 200: s.pageOf(correction) },
      },
    },
    ({ caller, query }) => listCorrections(parts, caller, query),
  );

  api.patch(
    '/attendance/corrections/:id',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'Approve a proposed time, which enters or moves the punch, or reject it',
        params: s.idParams,
        body: s.object({ status: s.oneOf('approved', 'rejected'), reason: s.nullable(s.text) }, ['status']),
        response: { 200: correction },
      },
    },
    ({ caller, params, body }) => decideCorrection(parts, caller, params.id, body),
  );
}
