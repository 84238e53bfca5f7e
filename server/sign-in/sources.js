// A device that has signed in carries a cookie, so that strangers' wrong tries never count against it. Browsers and
// both phone systems keep and send it by themselves.
import rateLimit from '@fastify/rate-limit';
import { TOKEN_LIFE_MS } from '../auth/tokens.js';

const COOKIE = '__Secure-device';
const COOKIE_VALUE = new RegExp(`(?:^|;\\s*)${COOKIE}=([\\w.-]+)`);
const ATTRIBUTES = `Max-Age=${TOKEN_LIFE_MS.device / 1000}; Path=/auth; Secure; HttpOnly; SameSite=Strict`;

/** One subscriber holds a whole IPv6 network, so that counts as one address. */
const addressOf = (request) => rateLimit.normalizeIP(request.ip ?? '');

const markOf = (tokens, request) =>
  tokens.read(COOKIE_VALUE.exec(request.headers.cookie ?? '')?.[1], 'device');

/** Whose requests a minute this one counts among. A flood from the office's own address spares the known devices. */
export function senderOf({ tokens }, request) {
  if (request.caller) return request.caller.id;
  const mark = markOf(tokens, request);
  return mark ? `devices of ${mark.sub}` : addressOf(request);
}

/** Named after its session, so that renewing the tokens does not buy more tries. */
export const knownDevice = (sessionId) => ({ id: `device ${sessionId}`, isKnown: true });

export const markDevice = ({ tokens }, reply, caller) =>
  reply.header('set-cookie', `${COOKIE}=${tokens.issueDeviceMark(caller)}; ${ATTRIBUTES}`);

/** Gives `sourceFor(employee)`: the request's Source as that employee's account counts it. */
export function sourceOf({ tokens }, request) {
  const mark = markOf(tokens, request);
  return (employee) =>
    mark?.sub === employee.id ? knownDevice(mark.sid) : { id: addressOf(request), isKnown: false };
}
