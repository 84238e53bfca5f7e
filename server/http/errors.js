import { busy, malformed, Refusal } from './refusal.js';

const DISK_FULL_CODES = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100']);
// The last is PostgreSQL's statement timeout.
const DATABASE_WAIT_CODES = new Set(['SQLITE_BUSY', 'DATABASE_SILENT', '57014']);

/** Our own sentences for what Fastify and its plugins refuse. */
const FRAMEWORK_REFUSALS = {
  406: [415, 'wrong_type', 'Send the file as multipart form data.'],
  413: [413, 'too_large', 'This request is too large.'],
  415: [415, 'wrong_type', 'Send the request as JSON.'],
};

function describeShape([{ instancePath, keyword, params, message }]) {
  const field = [...instancePath.split('/'), params.missingProperty].filter(Boolean).join('.');
  const problem =
    {
      required: 'is required',
      pattern: 'is not in the expected form',
      enum: `must be one of ${params.allowedValues?.join(', ')}`,
    }[keyword] ?? message;
  const sentence = `${field || 'The request'} ${problem}.`;
  return malformed(sentence, field ? { fields: { [field]: sentence } } : {});
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return describeShape(error.validation);
  if (error.statusCode in FRAMEWORK_REFUSALS) return new Refusal(...FRAMEWORK_REFUSALS[error.statusCode]);
  if (error.statusCode >= 400 && error.statusCode < 500) return malformed('The request could not be read.');
  if (DISK_FULL_CODES.has(error.code)) {
    return new Refusal(507, 'disk_full', 'The server’s disk is full, so nothing was saved. Tell HR.');
  }
  if (DATABASE_WAIT_CODES.has(error.code)) return busy();
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again shortly.');
}

export function answerError(error, request, reply) {
  const { status, code, message, details, retryAfterS } = asRefusal(error);
  if (status >= 500 && !(error instanceof Refusal))
    request.log.error({ err: error, route: request.routeOptions?.url }, code);
  if (retryAfterS) reply.header('retry-after', retryAfterS);
  return reply
    .code(status)
    .type('application/json')
    .send({ code, message, ...details });
}
