import https from 'node:https';

/** Sends requests straight into an app that has no port. */
export const injectInto = (app) => async (request) => {
  const { statusCode, headers, rawPayload } = await app.inject(request);
  return { status: statusCode, headers, bytes: rawPayload };
};

/** Sends requests over TLS, trusting only `ca`. */
export function connectTo(origin, ca, agent = new https.Agent({ keepAlive: true })) {
  return ({ method, url, headers, payload }) =>
    new Promise((resolve, reject) => {
      const request = https.request(origin + url, { method, headers, ca, agent }, (reply) => {
        const answer = (chunks) =>
          resolve({ status: reply.statusCode, headers: reply.headers, bytes: Buffer.concat(chunks) });
        reply.toArray().then(answer, reject);
      });
      request.on('error', reject).end(payload);
    });
}

async function encode(body) {
  if (body === undefined) return {};
  if (!(body instanceof FormData)) return { type: 'application/json', payload: JSON.stringify(body) };
  const encoded = new Response(body);
  return { type: encoded.headers.get('content-type'), payload: Buffer.from(await encoded.arrayBuffer()) };
}

export function formWithFile(bytes, { filename = 'file', ...fields } = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes]), filename);
  return form;
}

/** A reply's body, when anything but success would only hide what a test is about. */
export function expectSuccess({ status, body }) {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Calls the API as one person. Each method gives `{status, headers, body, bytes}`. */
export function createApiClient(send, getToken = () => null) {
  async function call(method, url, body) {
    const { type, payload } = await encode(body);
    const token = getToken();
    const headers = {
      ...(type && { 'content-type': type }),
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const reply = await send({ method, url, headers, payload });
    const isJson = reply.headers['content-type']?.includes('json');
    return { ...reply, body: isJson ? JSON.parse(reply.bytes) : undefined };
  }
  return {
    call,
    get: (url) => call('GET', url),
    post: (url, body) => call('POST', url, body),
    patch: (url, body) => call('PATCH', url, body),
    put: (url, body) => call('PUT', url, body),
    /** As the app sends a burst. Gives the reply. */
    postFrames(frames) {
      const form = new FormData();
      for (const bytes of frames) form.append('file', new Blob([bytes]), 'frame.jpg');
      return call('POST', '/media/frames', form);
    },
    /** Returns the file's key. */
    upload: async (bytes) => expectSuccess(await call('POST', '/media', formWithFile(bytes))).key,
  };
}

/** A refusal in one line, such as '409 already_taken'. For a reply that is none, just its status. */
export const refusalOf = ({ status, body }) => [status, body?.code].filter(Boolean).join(' ');
