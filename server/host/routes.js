import { arrayOf, integer, noContent, nullable, object, string } from '../http/schema.js';
import { watchHealth } from './health.js';
import { describeRestore, markRestoreChecked } from './restores.js';
import { listWarnings } from './warnings.js';

const warning = object({ code: string, at: string, freeBytes: integer, count: integer });

const restore = object({
  gap: nullable(object({ backupAt: string, restoredAt: string })),
  administrators: arrayOf(object({ id: string, fullName: string, email: string })),
});

const forHr = (summary, response) => ({ config: { access: 'hr' }, schema: { summary, response } });

export function hostRoutes(api, parts) {
  const health = watchHealth(parts);
  api.addHook('onError', async (request, reply, error) => health.noteError(error));

  api.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'Whether a punch can be stored; if not, a 503 says why',
        response: { 204: noContent },
      },
    },
    async (request, reply) => reply.code(204).send(await health.check()),
  );

  api.get(
    '/server/warnings',
    forHr('A restore to check, a filling disk, an expiring certificate, an old backup', {
      200: object({ items: arrayOf(warning) }),
    }),
    async (request) => ({ items: await listWarnings(parts, request) }),
  );

  api.get(
    '/server/restore',
    forHr('The gap of a restore that the caller has not checked, and who is an administrator now', {
      200: restore,
    }),
    ({ caller }) => describeRestore(parts, caller),
  );

  api.post(
    '/server/restore/checked',
    forHr('End the caller’s warning of a restore', { 204: noContent }),
    async ({ caller }, reply) => reply.code(204).send(await markRestoreChecked(parts, caller)),
  );
}
