import rateLimit from '@fastify/rate-limit';
import { tooFast } from './refusal.js';

/** Requests a minute, from one sender. */
export const RATE_LIMITS = { general: 6000, upload: 1200, faceCheck: 300 };

/** A route with `config.rate` gets that limit of its own; the others share the general one. */
export async function limitRates(api, limits, senderOf) {
  api.addHook('onRoute', ({ config }) => {
    if (config?.rate) config.rateLimit = { max: limits[config.rate] };
  });
  await api.register(rateLimit, {
    max: limits.general,
    timeWindow: 60_000,
    cache: 20_000,
    keyGenerator: senderOf,
    errorResponseBuilder: (request, { ttl }) =>
      tooFast('Too many requests. Try again in a minute.', Math.ceil(ttl / 1000)),
  });
}
