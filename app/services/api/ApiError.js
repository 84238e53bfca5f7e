/** A failed call. `message` is a sentence fit to show; `status` is 0 when our server gave no answer. */
export class ApiError extends Error {
  constructor({ status = 0, code, message, fields, ...details }) {
    super(message);
    Object.assign(this, details, { name: 'ApiError', status, code, fields });
  }

  /** Whether the same call may well succeed later. */
  get isTemporary() {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

const MESSAGES = {
  no_network: 'Cannot reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  unexpected_reply:
    'The server did not answer properly. If this Wi-Fi has a login page, sign in to it first.',
  signed_out: 'Your session has ended. Sign in again.',
  no_server: 'Enter your company’s server address first.',
};

export function unanswered(code) {
  return new ApiError({ code, message: MESSAGES[code] });
}

/** A download that fails still carries its error as JSON, but in bytes. */
async function readBody(data) {
  try {
    if (data instanceof ArrayBuffer || ArrayBuffer.isView(data)) {
      return JSON.parse(new TextDecoder().decode(data));
    }
    return typeof data?.text === 'function' ? JSON.parse(await data.text()) : data;
  } catch {
    return null;
  }
}

/** Only our own error body counts as a refusal: a proxy's or a Wi-Fi login page's status means nothing. */
export async function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (!error.response) {
    return unanswered(['ECONNABORTED', 'ETIMEDOUT'].includes(error.code) ? 'timeout' : 'no_network');
  }
  const body = await readBody(error.response.data);
  if (typeof body?.code !== 'string' || typeof body.message !== 'string')
    return unanswered('unexpected_reply');
  const { status, headers } = error.response;
  return new ApiError({ ...body, status, retryAfterMs: 1000 * headers['retry-after'] || 0 });
}
