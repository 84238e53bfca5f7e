import { id, nullable, object, pageOf, pageQuery, string } from '../http/schema.js';
import { listAudit } from './listAudit.js';

const values = nullable({ type: 'object', additionalProperties: true });

const entry = object({
  id: string,
  actorId: nullable(string),
  actorName: nullable(string),
  entity: string,
  entityId: string,
  action: string,
  before: values,
  after: values,
  names: {
    type: 'object',
    additionalProperties: string,
    description: 'By id, of the supervisors and locations in `before` and `after`',
  },
  reason: nullable(string),
  at: string,
});

export function auditRoutes(api, parts) {
  api.get(
    '/audit',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'Edits and decisions, newest first',
        querystring: pageQuery({
          entityId: id,
          facesOf: { ...id, description: 'An employee, for all their enrolments’ entries' },
        }),
        response: { 200: pageOf(entry) },
      },
    },
    ({ query }) => listAudit(parts, query),
  );
}
