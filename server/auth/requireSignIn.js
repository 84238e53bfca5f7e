import { isHr } from '../../rules/access.js';
import { forbidden } from '../http/refusal.js';
import { findCaller } from './sessions.js';

/**
 * Every route needs a signed-in, active employee, as `request.caller`, unless its `config.access` is
 * 'public'. With 'hr' it needs an administrator.
 */
export function requireSignIn(api, parts) {
  api.decorateRequest('caller', null);
  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = await findCaller(parts, token);
    if (access === 'hr' && !isHr(request.caller)) throw forbidden();
  });
}
