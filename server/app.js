import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { clearPendingFace } from './attendance/clearFlags.js';
import { attendanceRoutes } from './attendance/routes.js';
import { describeShifts } from './attendance/shifts.js';
import { auditRoutes } from './audit/routes.js';
import { requireSignIn } from './auth/requireSignIn.js';
import { iso } from './db/values.js';
import { deskRoutes } from './desk/routes.js';
import { profileRoutes } from './employees/profileRoutes.js';
import { employeeRoutes } from './employees/routes.js';
import { faceRoutes } from './faces/routes.js';
import { hostRoutes } from './host/routes.js';
import { answerError } from './http/errors.js';
import { publishOpenApi } from './http/openApi.js';
import { limitRates, RATE_LIMITS } from './http/rateLimits.js';
import { notFound } from './http/refusal.js';
import { CONTENT_SECURITY_POLICY, serveWebApp } from './http/webApp.js';
import { inboxRoutes } from './inbox/routes.js';
import { mediaRoutes } from './media/routes.js';
import { locationRoutes } from './places/locationRoutes.js';
import { siteRoutes } from './places/siteRoutes.js';
import { cancelRequestsOfLeavers } from './requests/leavers.js';
import { requestRoutes } from './requests/routes.js';
import { rolloutRoutes } from './rollout/routes.js';
import { sheetRoutes } from './sheets/routes.js';
import { signInRoutes } from './sign-in/routes.js';
import { senderOf } from './sign-in/sources.js';
import { slipRoutes } from './slips/routes.js';
import { findSlipFile } from './slips/slipFile.js';

const LARGEST_JSON_BYTES = 256 * 1024;
const SLOWEST_REQUEST_MS = 120_000;

const ROUTES = [
  hostRoutes,
  signInRoutes,
  profileRoutes,
  employeeRoutes,
  locationRoutes,
  siteRoutes,
  (api, parts) => mediaRoutes(api, parts, { findSlipFile }),
  faceRoutes,
  attendanceRoutes,
  deskRoutes,
  requestRoutes,
  slipRoutes,
  sheetRoutes,
  auditRoutes,
  inboxRoutes,
  rolloutRoutes,
];

/**
 * What the server is made of. A function takes the whole, or names the parts that it needs.
 * @typedef {object} Parts
 * @property {import('kysely').Kysely} db Out of bounds inside a transaction
 * @property {object} files The media store: media/fileStore.js
 * @property {object} faceCheck faces/faceCheck.js
 * @property {object} gallery Keeps the face check's approved faces up to date: faces/gallerySync.js
 * @property {{send: (message: object) => Promise<boolean>} | null} mailer Null when mail is not set up
 * @property {object} tokens Signs and reads tokens: auth/tokens.js
 * @property {{now: () => number}} clock The only source of the time
 * @property {import('pino').Logger} log
 * @property {string} dataDir
 * @property {() => number | null} certificateEndsAt Of the certificate being served
 * @property {boolean} allowBrowserClocking
 * @property {Function} onLeaving Ends what a deactivated employee had pending. Added by `buildApp`
 * @property {Function} onFaceApproved Lifts the flags that waited on a face's approval. Added by `buildApp`
 * @property {Function} describeShifts Attendance's reader, for requests. Added by `buildApp`
 */

/**
 * The whole server, not yet listening.
 * @param {Parts} parts
 */
export async function buildApp(parts, { https, webDir, rateLimits = RATE_LIMITS, trustProxy = false } = {}) {
  // Calls that go against the direction of the imports are joined here.
  Object.assign(parts, {
    onLeaving: cancelRequestsOfLeavers,
    onFaceApproved: clearPendingFace,
    describeShifts,
  });
  const app = Fastify({
    https,
    trustProxy,
    loggerInstance: parts.log,
    bodyLimit: LARGEST_JSON_BYTES,
    requestTimeout: SLOWEST_REQUEST_MS,
    // Coercion would turn a null latitude into 0.
    ajv: { customOptions: { coerceTypes: false, allowUnionTypes: true } },
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound('address')));
  await app.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  if (webDir) await serveWebApp(app, webDir);

  await app.register(async (api) => {
    api.decorateRequest('arrivedAt', 0);
    api.addHook('onRequest', async (request) => {
      request.arrivedAt = parts.clock.now();
    });
    api.addHook('onSend', async (request, reply) => {
      reply.headers({ 'cache-control': 'no-store', 'x-server-time': iso(parts.clock.now()) });
    });
    requireSignIn(api, parts);
    await limitRates(api, rateLimits, (request) => senderOf(parts, request));
    await api.register(multipart, { limits: { files: 1, fields: 20, fieldSize: 64 * 1024 } });
    await publishOpenApi(api);
    for (const addRoutes of ROUTES) addRoutes(api, parts);
  });
  return app;
}
