// A device that has signed in carries a cookie, so that strangers' wrong tries never count against it. Browsers and
// both phone systems keep and send it by themselves.
import { TOKEN_LIFE_MS } from '../auth/tokens.js';
import { addressOf } from '../http/rateLimits.js';

const COOKIE = '__Secure-device';
const COOKIE_VALUE = new RegExp(`(?:^|;\\s*)${COOKIE}=([\\w.-]+)`);
const ATTRIBUTES = `Max-Age=${TOKEN_LIFE_MS.device / 1000}; Path=/auth; Secure; HttpOnly; SameSite=Strict`;

/** Named after its session, so that renewing the tokens does not buy more tries. */
export const knownDevice = (sessionId) => ({ id: `device ${sessionId}`, isKnown: true });

export const markDevice = ({ tokens }, reply, caller) =>
  reply.header('set-cookie', `${COOKIE}=${tokens.issueDeviceMark(caller)}; ${ATTRIBUTES}`);

/** Gives `sourceFor(employee)`: the request's Source as that employee's account counts it. */
export function sourceOf({ tokens }, request) {
  const mark = tokens.read(COOKIE_VALUE.exec(request.headers.cookie ?? '')?.[1], 'device');
  return (employee) =>
    mark?.sub === employee.id ? knownDevice(mark.sid) : { id: addressOf(request), isKnown: false };
}
