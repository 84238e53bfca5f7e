import * as s from '../http/schema.js';
import { listedRequest, teamMember } from './schemas.js';
import { listAwaitingDecision } from './team.js';
import { listTeamToday } from './teamToday.js';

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

  api.get(
    '/team/today',
    {
      schema: {
        summary: 'Today’s attendance and absences in the caller’s team, by name',
        querystring: s.pageQuery(),
        response: { 200: s.pageOf(teamMember) },
      },
    },
    ({ caller, query }) => listTeamToday(parts, caller, query),
  );
}
