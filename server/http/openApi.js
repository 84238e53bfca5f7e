import swagger from '@fastify/swagger';
import { VERSION } from '../system/version.js';
import { object, string } from './schema.js';

const errorReply = {
  ...object({ code: string, message: string, fields: { type: 'object', additionalProperties: string } }),
  description: 'A refusal. `message` is a sentence fit to show',
};

function describeRoute({ schema, url, route }) {
  const access = route.config?.access;
  return {
    url,
    schema: {
      ...schema,
      ...(route.config?.multipart && { consumes: ['multipart/form-data'], body: route.config.multipart }),
      tags: [url.split('/')[1]],
      security: access === 'public' ? [] : [{ bearer: [] }],
      description: access === 'hr' ? 'HR only.' : undefined,
      response: { ...schema?.response, default: errorReply },
    },
  };
}

/** Publishes the routes registered after it at /openapi.json. */
export async function publishOpenApi(api) {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Company HR API', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  api.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This description' } }, () =>
    api.swagger(),
  );
}
