import { object } from '../http/schema.js';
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
}
