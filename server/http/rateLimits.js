import rateLimit from '@fastify/rate-limit';
import { tooFast } from './refusal.js';

/** Requests a minute, for one account, or for one address before sign-in. */
export const RATE_LIMITS = { general: 6000, upload: 1200, faceCheck: 300 };

/** Where a request comes from. One subscriber holds a whole IPv6 network, so that counts as one address. */
export const addressOf = (request) => rateLimit.normalizeIP(request.ip ?? '');

/** A route with `config.rate` gets that limit of its own; the others share the general one. */
export async function limitRates(api, limits) {
  api.addHook('onRoute', ({ config }) => {
    if (config?.rate) config.rateLimit = { max: limits[config.rate] };
  });
  await api.register(rateLimit, {
    max: limits.general,
    timeWindow: 60_000,
    cache: 20_000,
    keyGenerator: (request) => request.caller?.id ?? addressOf(request),
    errorResponseBuilder: (request, { ttl }) =>
      tooFast('Too many requests. Try again in a minute.', Math.ceil(ttl / 1000)),
  });
}
