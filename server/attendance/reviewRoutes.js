import * as s from '../http/schema.js';
import { countReview, listReview } from './reviewList.js';
import { record } from './schemas.js';

const config = { access: 'hr' };

const item = s.object({
  id: s.string,
  type: s.oneOf('flagged', 'rejected', 'missing_clock_out', 'blocked'),
  date: s.string,
  employee: s.object({ id: s.string, fullName: s.string, employeeNo: s.string }),
  record,
});

export function reviewRoutes(api, parts) {
  api.get(
    '/attendance/review',
    {
      config,
      schema: {
        summary: 'What awaits a decision, newest day first',
        querystring: s.pageQuery(),
        response: { 200: s.pageOf(item) },
      },
    },
    ({ query }) => listReview(parts, query),
  );

  api.get(
    '/attendance/review/counts',
    {
      config,
      schema: {
        summary: 'How much awaits a decision',
        response: { 200: s.object({ review: s.integer, blocked: s.integer, faceApprovals: s.integer }) },
      },
    },
    () => countReview(parts),
  );
}
