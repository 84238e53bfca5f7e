// What tests of running the server do to a real process, its clock and its network.
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout } from 'node:timers/promises';
import tls from 'node:tls';
import { createApiClient, expectSuccess } from './apiClient.js';
import { openSite } from './punching.js';
import { honestPunch } from './samples.js';
import { setUpCompany } from './serverProcess.js';

/** Settings under which a process finds the machine's clock moved by `ms`. */
export const withClockMovedBy = (ms) => ({
  NODE_OPTIONS: `--import="data:text/javascript,const real = Date.now; Date.now = () => real() + ${ms}"`,
});

/** Repeats `attempt` until it gives something, and returns that. */
export async function eventually(attempt) {
  for (const deadline = Date.now() + 40_000; Date.now() < deadline; await setTimeout(100)) {
    const result = await attempt();
    if (result) return result;
  }
  throw new Error(`It never came true: ${attempt}`);
}

/** A client that adds `headers` to each call, and keeps its cookie as a phone or browser does. */
export function deviceFor(send, headers) {
  let cookie;
  return createApiClient(async (request) => {
    const reply = await send({
      ...request,
      headers: { ...request.headers, ...headers, ...(cookie && { cookie }) },
    });
    cookie = [reply.headers['set-cookie']].flat()[0]?.split(';')[0] ?? cookie;
    return reply;
  });
}

/** A company on a running server, with a site worker. `draft()` uploads a punch's selfie; `punch()` also sends it. */
export async function companyWithSite(server) {
  const company = await setUpCompany(server);
  const site = await openSite(company);
  const worker = await company.hire({ workMode: 'operational' });
  const draft = async () => honestPunch(Date.now(), await site.uploadProof(worker));
  const punch = async () => expectSuccess(await worker.post('/attendance', await draft()));
  return { ...company, ...site, worker, draft, punch };
}

/**
 * Stands between a server and the PostgreSQL at `url`, at a `url` of its own. With a `certificate` it accepts only TLS.
 * After `silence()` the connections that are open stay open and carry nothing, as when a firewall has forgotten them.
 */
export async function relayFor(t, url, certificate) {
  const { hostname, port } = new URL(url);
  const links = [];
  const relay = net.createServer({ allowHalfOpen: true }, async (socket) => {
    let near = socket.on('error', () => {});
    if (certificate) {
      // A client asks for TLS in a message of eight bytes, and "S" agrees.
      const [request] = await once(socket, 'data');
      if (request.length !== 8) return socket.destroy();
      socket.write('S');
      near = new tls.TLSSocket(socket, { isServer: true, ...certificate }).on('error', () => {});
    }
    const far = net.connect(port, hostname).on('error', () => {});
    near.pipe(far).pipe(near);
    links.push(near, far);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    relay.close();
    for (const link of links) link.destroy();
  });
  return {
    url: Object.assign(new URL(url), { host: `127.0.0.1:${relay.address().port}` }).href,
    silence: () => links.forEach((link) => link.unpipe()),
  };
}
