import { changePassword, confirmPassword } from '../auth/passwords.js';
import { noContent, nullable, object, text } from '../http/schema.js';
import { describeSelf } from './profile.js';
import { saveEmployee } from './saveEmployee.js';
import { contactFields, self } from './schemas.js';

export function profileRoutes(api, parts) {
  api.get('/me', { schema: { summary: 'The signed-in employee', response: { 200: self } } }, ({ caller }) =>
    describeSelf(parts, caller),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change contact details', body: object(contactFields), response: { 200: self } } },
    async ({ caller, body }) => {
      await saveEmployee(parts, caller, caller.id, body);
      return describeSelf(parts, caller);
    },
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
