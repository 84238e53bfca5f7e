import { endSession, findSignedIn, refreshSession } from '../auth/sessions.js';
import { describeSelf } from '../employees/profile.js';
import { self } from '../employees/schemas.js';
import { boolean, noContent, nullable, object, string, text } from '../http/schema.js';
import { mailCode, signInWithCode } from './codes.js';
import { changePassword, confirmPassword, signInWithPassword } from './passwords.js';
import { markDevice, sourceOf } from './sources.js';

const session = { 200: object({ accessToken: string, refreshToken: string, employee: self }) };

function publicRoute(summary, fields, response) {
  const body = object(Object.fromEntries(fields.map((field) => [field, text])), fields);
  return { config: { access: 'public' }, schema: { summary, body, response } };
}

export function signInRoutes(api, parts) {
  async function describeSession(reply, caller) {
    markDevice(parts, reply, caller);
    return {
      ...parts.tokens.issueFor({ id: caller.sessionId, generation: caller.generation }),
      employee: await describeSelf(parts, caller),
    };
  }
  const signingIn = (signIn) => async (request, reply) => {
    const claims = await signIn(parts, request.body, sourceOf(parts, request));
    return describeSession(reply, await findSignedIn(parts, claims));
  };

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
    async (request, reply) =>
      reply.code(204).send(await mailCode(parts, request.body, sourceOf(parts, request))),
  );

  api.post(
    '/auth/otp/verify',
    publicRoute('Sign in with a one-time code', ['email', 'code'], session),
    signingIn(signInWithCode),
  );

  api.post(
    '/auth/refresh',
    publicRoute('Renew the tokens', ['refreshToken'], session),
    async ({ body }, reply) => describeSession(reply, await refreshSession(parts, body.refreshToken)),
  );

  api.post(
    '/auth/logout',
    publicRoute('End a session', ['refreshToken'], { 204: noContent }),
    async ({ body }, reply) => reply.code(204).send(await endSession(parts, body.refreshToken)),
  );

  api.put(
    '/me/password',
    {
      schema: {
        summary: 'Set the password, and end other sessions',
        body: object({ password: text, currentPassword: nullable(text) }, ['password']),
        response: { 200: self },
      },
    },
    async ({ caller, body }) => describeSelf(parts, await changePassword(parts, caller, body)),
  );

  api.post(
    '/me/password/confirm',
    {
      schema: {
        summary: 'Check the password, as a browser does before it shows a slip',
        body: object({ password: text }, ['password']),
        response: { 204: noContent },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(204).send(await confirmPassword(parts, caller, body.password)),
  );
}
