import * as s from '../http/schema.js';
import { compareSettled, takeLostPunch } from './lostPunches.js';
import { kind, punch, record } from './schemas.js';

const MOST_PUNCHES_ASKED = 100;

const { id } = punch.properties;
const { status } = record.properties;
const sealed = s.object({ ...record.properties, seal: s.string });

const question = s.object(
  {
    punches: s.arrayOf(s.object({ id, revision: s.nullable(s.integer) }, ['id']), {
      minItems: 1,
      maxItems: MOST_PUNCHES_ASKED,
    }),
  },
  ['punches'],
);

const receipt = s.object(
  {
    id,
    kind,
    seal: s.nullable({ ...s.string, maxLength: 50_000 }),
    status,
    reasons: s.arrayOf(s.id, { maxItems: 40 }),
    timestamp: s.instant,
  },
  ['id', 'kind', 'status', 'timestamp'],
);

export function lostPunchRoutes(api, parts) {
  api.post(
    '/attendance/settled',
    {
      schema: {
        summary: 'Of the caller’s answered punches: which the server has lost, and which have changed',
        body: question,
        response: { 200: s.object({ lostIds: s.arrayOf(s.string), changed: s.arrayOf(sealed) }) },
      },
    },
    ({ caller, body }) => compareSettled(parts.db, caller, body.punches),
  );

  api.post(
    '/attendance/sent-again',
    {
      schema: {
        summary: 'Hand back a lost punch with the `seal` of its verdict. It is never accepted without HR',
        body: receipt,
        response: { 200: sealed, 201: sealed },
      },
    },
    async ({ caller, body }, reply) => {
      const taken = await takeLostPunch(parts, caller, body);
      return reply.code(taken.created ? 201 : 200).send(taken.record);
    },
  );
}
