import { LARGEST_PAGE_SIZE } from '../../rules/paging.js';
import { REASON_MESSAGES } from '../../rules/reasons.js';
import { record } from '../attendance/schemas.js';
import * as s from '../http/schema.js';
import { decideMany } from './decideMany.js';
import { countReasons, countReview, listReview, TYPES_THAT_ARE_REASONS } from './reviewList.js';

const config = { access: 'hr' };

const reason = s.oneOf(...new Set([...Object.keys(REASON_MESSAGES), ...TYPES_THAT_ARE_REASONS]));
const filters = { locationId: s.id, employeeId: s.id, from: s.date, to: s.date };

const entry = s.object({
  id: s.string,
  type: s.oneOf('flagged', 'rejected', ...TYPES_THAT_ARE_REASONS),
  date: s.string,
  employee: s.object({ id: s.string, fullName: s.string, employeeNo: s.string }),
  record,
  mayDecide: s.boolean,
});

const decisions = s.object(
  {
    ids: s.arrayOf(s.id, { minItems: 1, maxItems: LARGEST_PAGE_SIZE }),
    status: s.oneOf('accepted', 'rejected'),
    reason: s.text,
    revisions: {
      type: 'object',
      additionalProperties: s.integer,
      description: 'The revision that was seen, by punch id. A stale one gives 409 changed_meanwhile',
    },
    keepStanding: { ...s.boolean, description: 'Refuse with 409 rather than replace a punch that stands' },
  },
  ['ids', 'status'],
);

export function reviewRoutes(api, parts) {
  api.get(
    '/attendance/review',
    {
      config,
      schema: {
        summary: 'What awaits a decision, newest day first, with the total that the filters match',
        querystring: s.pageQuery({ reason, ...filters }),
        response: { 200: s.object({ ...s.pageOf(entry).properties, total: s.integer }) },
      },
    },
    ({ caller, query }) => listReview(parts, caller, query),
  );

  api.get(
    '/attendance/review/reasons',
    {
      config,
      schema: {
        summary: 'How many entries await a decision for each reason',
        querystring: s.object(filters),
        response: { 200: s.object({ items: s.arrayOf(s.object({ reason: s.string, count: s.integer })) }) },
      },
    },
    ({ query }) => countReasons(parts, query),
  );

  api.get(
    '/attendance/review/counts',
    {
      config,
      schema: {
        summary: 'How much awaits a decision. `corrections` is left out when there are none',
        response: {
          200: s.object({
            review: s.integer,
            blocked: s.integer,
            faceApprovals: s.integer,
            corrections: s.integer,
          }),
        },
      },
    },
    () => countReview(parts),
  );

  api.post(
    '/attendance/review/decisions',
    {
      config,
      schema: {
        summary: 'Accept or reject several punches with one reason: all of them, or none',
        body: decisions,
        response: { 200: s.object({ items: s.arrayOf(record) }) },
      },
    },
    ({ caller, body }) => decideMany(parts, caller, body),
  );
}
