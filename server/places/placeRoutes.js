import { idParams, object, pageOf, pageQuery, text } from '../http/schema.js';

/** Locations and sites are kept alike: everyone reads them, and HR adds and changes them. */
export function addPlaceRoutes(api, parts, { name, fields, required, record, list, get, save }) {
  api.get(
    `/${name}s`,
    {
      schema: {
        summary: `All ${name}s, by name`,
        querystring: pageQuery(),
        response: { 200: pageOf(record) },
      },
    },
    ({ query }) => list(parts, query),
  );

  api.get(
    `/${name}s/:id`,
    { schema: { summary: `One ${name}`, params: idParams, response: { 200: record } } },
    ({ params }) => get(parts.db, params.id),
  );

  api.post(
    `/${name}s`,
    {
      config: { access: 'hr' },
      schema: { summary: `Add a ${name}`, body: object(fields, required), response: { 201: record } },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await save(parts, caller, null, body)),
  );

  api.patch(
    `/${name}s/:id`,
    {
      config: { access: 'hr' },
      schema: {
        summary: `Change or deactivate a ${name}`,
        params: idParams,
        body: object({ ...fields, reason: text }),
        response: { 200: record },
      },
    },
    ({ caller, params, body }) => save(parts, caller, params.id, body),
  );
}
