import * as s from '../http/schema.js';
import { listedRequest } from './schemas.js';
import { listAwaitingDecision } from './team.js';

export function teamRoutes(api, parts) {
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
}
