import { issueCodeFor } from '../auth/signInCodes.js';
import { idParams, integer, object, pageOf, pageQuery, string, text } from '../http/schema.js';
import { searchDirectory, viewEmployee } from './directory.js';
import { saveEmployee } from './saveEmployee.js';
import { employee, employeeFields } from './schemas.js';

export function employeeRoutes(api, parts) {
  api.get(
    '/employees',
    {
      schema: {
        summary: 'Search by name or department. Only HR gets full records',
        querystring: pageQuery({ q: { ...text, maxLength: 254 } }),
        response: { 200: pageOf(employee) },
      },
    },
    ({ caller, query }) => searchDirectory(parts, caller, query),
  );

  api.get(
    '/employees/:id',
    {
      schema: {
        summary: 'One employee',
        params: idParams,
        response: { 200: object({ ...employee.properties, reportCount: integer }) },
      },
    },
    ({ caller, params }) => viewEmployee(parts, caller, params.id),
  );

  api.post(
    '/employees',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'Add an employee',
        body: object(employeeFields, ['employeeNo', 'fullName', 'email', 'workMode']),
        response: { 201: employee },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await saveEmployee(parts, caller, null, body)),
  );

  api.patch(
    '/employees/:id',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'Change or deactivate an employee',
        params: idParams,
        body: object({ ...employeeFields, reason: text }),
        response: { 200: employee },
      },
    },
    ({ caller, params, body }) => saveEmployee(parts, caller, params.id, body),
  );

  api.post(
    '/employees/:id/sign-in-code',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'A one-time code to hand out',
        params: idParams,
        response: { 201: object({ code: string }) },
      },
    },
    async ({ caller, params }, reply) => reply.code(201).send(await issueCodeFor(parts, caller, params.id)),
  );
}
