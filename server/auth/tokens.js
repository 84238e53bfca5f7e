import { createHmac } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { DAY_MS } from '../../rules/localTime.js';

const ACCESS_TOKEN_MS = 15 * 60_000;
export const REFRESH_TOKEN_MS = 60 * DAY_MS;

export function createTokens(secret, clock) {
  const sign = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked in `read`, against the server's one clock.
  const verify = createVerifier({ key: secret, algorithms: ['HS256'], ignoreExpiration: true });
  const issue = (claims, lifeMs) => sign({ ...claims, exp: Math.floor((clock.now() + lifeMs) / 1000) });

  return {
    issueFor: ({ id: sid, generation }) => ({
      accessToken: issue({ use: 'access', sid }, ACCESS_TOKEN_MS),
      refreshToken: issue({ use: 'refresh', sid, generation }, REFRESH_TOKEN_MS),
    }),

    /** The claims of a valid token of that use, else null. */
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
