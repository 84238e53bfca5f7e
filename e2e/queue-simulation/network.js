import { AxiosError, AxiosHeaders } from 'axios';
import { TIMEOUT_MS } from '../../app/services/api/createClient.js';

/** Faults in which something answers, and the request is worth trying again. */
export const BAD_ANSWERS = [
  'http408',
  'http429',
  'http500',
  'badGateway',
  'loginPage',
  'loginPageForbids',
  'loginPageJson',
];

const STORING_ROUTES = ['/attendance', '/attendance/sent-again'];
const LOGIN_PAGE = '<html><body>Sign in to use this Wi-Fi</body></html>';

async function toInjection({ method, url, headers, data }) {
  const request = { method: method.toUpperCase(), url, headers: headers.toJSON(), payload: data };
  if (!(data instanceof FormData)) return request;
  const encoded = new Response(data);
  request.headers['Content-Type'] = encoded.headers.get('content-type');
  return { ...request, payload: Buffer.from(await encoded.arrayBuffer()) };
}

/**
 * An axios adapter that leads into the server app, without a socket. Each request meets the next of
 * `faults`: a name, or `{ name, url }` to wait for one route. `log` holds every request made, and
 * `stored` the ids of punches in the order that the server took them.
 */
export function createNetwork({ world, inject }) {
  const network = { online: true, faults: [], log: [], stored: [], adapter, whileServerStopped };
  const beingServed = new Set();
  let restart = Promise.resolve();

  /** Lets the server finish what it has begun, and holds other requests back until `work` is done. */
  function whileServerStopped(work) {
    restart = Promise.allSettled([restart, ...beingServed]).then(work);
    return world.track(restart);
  }

  async function serve(config) {
    const reply = await inject(await toInjection(config));
    if (STORING_ROUTES.includes(config.url) && reply.statusCode === 201) network.stored.push(reply.json().id);
    return reply;
  }

  async function deliver(config) {
    const served = restart.then(() => serve(config));
    beingServed.add(served);
    const reply = await world.track(served).finally(() => beingServed.delete(served));
    return { status: reply.statusCode, headers: reply.headers, data: reply.body };
  }

  function fail(code, config) {
    if (code === 'ECONNABORTED') world.jump(TIMEOUT_MS);
    throw new AxiosError('The network failed', code, config);
  }

  const refusal = (status) => () => ({
    status,
    data: JSON.stringify({ code: `http_${status}`, message: `Refused with ${status}.` }),
  });

  const outcomes = {
    none: deliver,
    dropped: (config) => fail('ERR_NETWORK', config),
    timeout: (config) => fail('ECONNABORTED', config),
    replyLost: (config) => deliver(config).then(() => fail('ECONNABORTED', config)),
    slowThere(config) {
      world.jump(TIMEOUT_MS - 1000);
      return deliver(config);
    },
    slowBack: (config) => deliver(config).finally(() => world.jump(TIMEOUT_MS - 1000)),
    // The phone gives up and loses its signal, yet the request arrives minutes later.
    heldUp(config) {
      world.setTimer(() => deliver(config), 150_000);
      network.online = false;
      fail('ECONNABORTED', config);
    },
    busy: () => ({ ...refusal(503)(), headers: { 'retry-after': '3' } }),
    overQuota: () => ({ ...refusal(429)(), headers: { 'retry-after': '60' } }),
    badGateway: () => ({ status: 502, data: '<html>Bad gateway</html>' }),
    loginPage: () => ({ status: 200, data: LOGIN_PAGE }),
    loginPageForbids: () => ({ status: 403, data: LOGIN_PAGE }),
    loginPageJson: () => ({ status: 200, data: '{"status":"accepted","login":"required"}' }),
    ...Object.fromEntries([408, 415, 422, 429, 500].map((status) => [`http${status}`, refusal(status)])),
  };

  function nextFault({ url }) {
    if (!network.online) return 'dropped';
    const [fault = 'none'] = network.faults;
    if (fault.url && fault.url !== url) return 'none';
    network.faults.shift();
    return fault.name ?? fault;
  }

  async function adapter(config) {
    const fault = nextFault(config);
    network.log.push({ url: config.url, fault, data: config.data });
    const outcome = await outcomes[fault](config);
    const response = { ...outcome, headers: AxiosHeaders.from({ ...outcome.headers }), config };
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response);
  }

  return network;
}
