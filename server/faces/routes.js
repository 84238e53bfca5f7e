import * as s from '../http/schema.js';
import { decideEnrolment } from './approval.js';
import { enrolFace } from './enrolment.js';
import { listReferences } from './references.js';

const status = s.oneOf('pending', 'approved', 'rejected');

const reference = s.object({
  id: s.string,
  employeeId: s.string,
  employeeName: s.string,
  employeeNo: s.string,
  photoKeys: s.arrayOf(s.string),
  status,
  inForce: s.boolean,
  lookAlike: s.nullable(s.object({ id: s.string, fullName: s.string })),
  newPhone: {
    ...s.boolean,
    description: 'A pending enrolment came from another phone than the one on record',
  },
  phoneOwner: {
    ...s.nullable(s.string),
    description: 'The colleague from whose phone a pending enrolment came',
  },
  reviewedBy: s.nullable(s.string),
  reason: s.nullable(s.string),
  consentAt: s.string,
  createdAt: s.string,
});

export function faceRoutes(api, parts) {
  api.post(
    '/face-references',
    {
      config: { rate: 'faceCheck' },
      schema: {
        summary: 'Enrol three photos of one’s own face',
        body: s.object(
          {
            photoKeys: s.arrayOf(s.id, { minItems: 3, maxItems: 3 }),
            consent: s.boolean,
            deviceId: s.nullable(s.id),
          },
          ['photoKeys', 'consent'],
        ),
        response: { 201: reference },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await enrolFace(parts, caller, body)),
  );

  api.get(
    '/face-references',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'Enrolments, oldest first, with a warning when a pending one matches a colleague',
        querystring: s.pageQuery({ status, employeeId: s.id }),
        response: { 200: s.pageOf(reference) },
      },
    },
    ({ query }) => listReferences(parts, query),
  );

  api.patch(
    '/face-references/:id',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'Approve or reject an enrolment, or withdraw the approval in force by rejecting it',
        params: s.idParams,
        body: s.object({ status: s.oneOf('approved', 'rejected'), reason: s.text }, ['status']),
        response: { 200: reference },
      },
    },
    ({ caller, params, body }) => decideEnrolment(parts, caller, params.id, body),
  );
}
