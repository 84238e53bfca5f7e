import * as s from '../http/schema.js';
import { describeRollout, STAGES } from './progress.js';

const stage = s.oneOf(...STAGES);

const person = s.object({
  id: s.string,
  fullName: s.string,
  employeeNo: s.string,
  department: s.string,
  locationName: s.nullable(s.string),
  stage,
});

export function rolloutRoutes(api, parts) {
  api.get(
    '/rollout',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'Who has not yet signed in, enrolled a face or been approved',
        querystring: s.pageQuery({ stage, locationId: s.id }),
        response: {
          200: s.object({
            counts: s.object(Object.fromEntries(STAGES.map((name) => [name, s.integer]))),
            ...s.pageOf(person).properties,
          }),
        },
      },
    },
    ({ query }) => describeRollout(parts, query),
  );
}
