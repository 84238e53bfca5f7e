/** An answer that the caller can act on: `message` is a sentence fit to show. */
export class Refusal extends Error {
  constructor(status, code, message, { retryAfterS, ...details } = {}) {
    super(message);
    Object.assign(this, { status, code, retryAfterS, details });
  }
}

export const malformed = (message, details) => new Refusal(400, 'malformed', message, details);

export const forbidden = (message = 'Access denied', code = 'forbidden') => new Refusal(403, code, message);

export const notFound = (thing) => new Refusal(404, 'not_found', `This ${thing} does not exist.`);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const refused = (code, message, details) => new Refusal(422, code, message, details);

/** A rule's refusal that the app shows beside one field. */
export const refusedField = (field, code, message) =>
  refused(code, message, { fields: { [field]: message } });

export const tooFast = (message, retryAfterS) => new Refusal(429, 'too_fast', message, { retryAfterS });

export const busy = () =>
  new Refusal(503, 'busy', 'The server is busy. Try again in a moment.', { retryAfterS: 3 });

/** The row, or a 404 that names what was looked for. */
export function found(row, thing) {
  if (!row) throw notFound(thing);
  return row;
}
