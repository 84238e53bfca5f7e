import { createHmac } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { DAY_MS } from '../../rules/localTime.js';

export const TOKEN_LIFE_MS = { access: 15 * 60_000, refresh: 60 * DAY_MS, device: 365 * DAY_MS };

const SERVERS_DISAGREE_MS = 60_000;

/** No token that this server issued ends later than `latest`. One that does was made with a stolen key. */
export const endsBy = (claims, latest) => claims.exp * 1000 <= latest + SERVERS_DISAGREE_MS;

export function createTokens(secret, clock) {
  const sign = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked in `read`, against the server's one clock.
  const verify = createVerifier({ key: secret, algorithms: ['HS256'], ignoreExpiration: true });
  const issue = (use, claims) =>
    sign({ use, ...claims, exp: Math.floor((clock.now() + TOKEN_LIFE_MS[use]) / 1000) });

  return {
    issueFor: ({ id: sid, generation }) => ({
      accessToken: issue('access', { sid }),
      refreshToken: issue('refresh', { sid, generation }),
    }),

    /** Shows that a device has signed in as this caller. It opens nothing. */
    issueDeviceMark: ({ id, sessionId }) => issue('device', { sub: id, sid: sessionId }),

    /** The claims of an unexpired token of that use, else null. */
    read(token, use) {
      try {
        const claims = verify(token);
        return claims.use === use && claims.exp * 1000 > clock.now() ? claims : null;
      } catch {
        return null;
      }
    },

    /** Keyed, because six digits could be guessed from a plain hash. */
    hashCode: (code) => createHmac('sha256', secret).update(`code:${code}`).digest('hex'),
  };
}
