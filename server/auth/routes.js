import { describeSelf } from '../employees/profile.js';
import { self } from '../employees/schemas.js';
import { boolean, noContent, object, string, text } from '../http/schema.js';
import { signInWithPassword } from './passwords.js';
import { endSession, findSignedIn, refreshSession } from './sessions.js';
import { mailCode, signInWithCode } from './signInCodes.js';

const session = { 200: object({ accessToken: string, refreshToken: string, employee: self }) };

function publicRoute(summary, fields, response) {
  const body = object(Object.fromEntries(fields.map((field) => [field, text])), fields);
  return { config: { access: 'public' }, schema: { summary, body, response } };
}

export function authRoutes(api, parts) {
  const describeSession = async (caller) => ({
    ...parts.tokens.issueFor({ id: caller.sessionId, generation: caller.generation }),
    employee: await describeSelf(parts, caller),
  });
  const signingIn =
    (signIn) =>
    async ({ body }) =>
      describeSession(await findSignedIn(parts, await signIn(parts, body)));

  api.get(
    '/auth/options',
    {
      config: { access: 'public' },
      schema: { summary: 'Whether codes can be mailed', response: { 200: object({ mailedCodes: boolean }) } },
    },
    async () => ({ mailedCodes: Boolean(parts.mailer) }),
  );

  api.post(
    '/auth/login',
    publicRoute('Sign in with a password', ['email', 'password'], session),
    signingIn(signInWithPassword),
  );

  api.post(
    '/auth/otp/request',
    publicRoute('Mail a one-time code', ['email'], { 204: noContent }),
    async ({ body }, reply) => reply.code(204).send(await mailCode(parts, body.email)),
  );

  api.post(
    '/auth/otp/verify',
    publicRoute('Sign in with a one-time code', ['email', 'code'], session),
    signingIn(signInWithCode),
  );

  api.post('/auth/refresh', publicRoute('Renew the tokens', ['refreshToken'], session), async ({ body }) =>
    describeSession(await refreshSession(parts, body.refreshToken)),
  );

  api.post(
    '/auth/logout',
    publicRoute('End a session', ['refreshToken'], { 204: noContent }),
    async ({ body }, reply) => reply.code(204).send(await endSession(parts, body.refreshToken)),
  );
}
