import axios, { AxiosError } from 'axios';
import { network } from './network';

/** A reply with a status, such as `reply(422, {code, message, fields})`. */
export const reply = (status, body, headers) => ({ isReply: true, status, body, headers });

/** A download whose bytes are `text`. */
export const fileReply = (text, type = 'application/pdf') =>
  reply(200, Uint8Array.from(Buffer.from(text)).buffer, { 'content-type': type });

/**
 * Scripted answers, for drawing screens. What the real server answers is tested in e2e/.
 * `server.on('GET /me', body)` or `server.on('POST /x', ({body, params}) => …)`; `server.calls('POST /x')`.
 */
export const server = {
  routes: new Map(),
  log: [],
  on: (route, answer) => void server.routes.set(route, answer),
  calls: (route) => server.log.filter((call) => call.route === route),
  reset() {
    server.routes.clear();
    server.log = [];
  },
};

axios.defaults.adapter = async (config) => {
  if (!network.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const route = `${config.method.toUpperCase()} ${config.url}`;
  const call = {
    route,
    params: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
  server.log.push(call);

  const scripted =
    server.routes.get(route) ?? reply(404, { code: 'not_found', message: `Not scripted: ${route}` });
  const answer = typeof scripted === 'function' ? await scripted(call) : scripted;
  const { status, body, headers } = answer?.isReply ? answer : reply(200, answer);
  const response = {
    status,
    data: body,
    config,
    headers: { ...headers, 'x-server-time': new Date().toISOString() },
  };
  if (status >= 400) throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
  return response;
};
