import axios, { AxiosError, CanceledError } from 'axios';
import { Blob } from './blobs';
import { files } from './files';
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

/** As React Native's XMLHttpRequest, which gives the native reason as the text of a reply, if it was to be text. */
function failure(reason, config) {
  const request = {
    responseType: config.responseType ?? '',
    get responseText() {
      if (request.responseType) throw new Error("'responseText' is only available if 'responseType' is text");
      return reason;
    },
  };
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, request);
}

/** Moves a file second by second. As on Android, `timeout` covers the whole call, however well it is going. */
async function upload(config) {
  const total = files.get(config.data.getParts().find(({ uri }) => uri).uri).length;
  for (let loaded = 0, spentMs = 1000; loaded < total; spentMs += 1000) {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    if (config.signal?.aborted) throw new CanceledError(null, config);
    if (config.timeout && spentMs >= config.timeout)
      throw new AxiosError('Timed out', 'ECONNABORTED', config);
    loaded += network.bytesPerSecond;
    if (network.bytesPerSecond > 0) config.onUploadProgress?.({ loaded, total });
  }
}

const asBlob = (body, headers) =>
  new Blob([body.byteLength ? body : JSON.stringify(body)], { type: headers?.['content-type'] });

axios.defaults.adapter = async (config) => {
  if (!network.online || network.fault) throw failure(network.fault ?? 'The network is unreachable', config);
  if (network.bytesPerSecond !== null && config.data instanceof FormData) await upload(config);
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
    data: config.responseType === 'blob' ? asBlob(body, headers) : body,
    config,
    headers: { ...headers, 'x-server-time': new Date().toISOString() },
  };
  if (status >= 400) throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
  return response;
};
