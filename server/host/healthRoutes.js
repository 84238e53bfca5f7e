import { noContent } from '../http/schema.js';

export function healthRoutes(api, { db }) {
  api.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: { summary: 'Whether a punch can be judged', response: { 204: noContent } },
    },
    async (request, reply) => {
      await db.selectFrom('settings').select('key').limit(1).execute();
      return reply.code(204).send();
    },
  );
}
