import { PDF } from '../../rules/documents.js';
import * as s from '../http/schema.js';
import { printCodeStrips } from './codeStrips.js';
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

  api.post(
    '/employees/sign-in-codes',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'New codes to print, by location, for everyone who has never signed in',
        querystring: s.object({
          locationId: s.id,
          address: {
            ...s.text,
            description: 'The server’s address for phones. Default: the one that was called',
          },
        }),
        response: { 200: s.fileOf(PDF) },
      },
    },
    async ({ caller, query, host }, reply) =>
      reply.type(PDF).send(await printCodeStrips(parts, caller, { address: host, ...query })),
  );
}
