import { readBlob } from './readBlob.js';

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
  untrusted_server:
    'This phone does not trust the server’s certificate. Check the phone’s date and the server address, and sign in to the Wi-Fi if it has a login page. If it goes on, tell HR.',
  unexpected_reply:
    'The server did not answer properly. If this Wi-Fi has a login page, sign in to it first.',
  proxy_too_large: 'This file is too large for the company’s proxy. Tell HR.',
  server_down: 'The server is not answering. Try again shortly.',
  signed_out: 'Your session has ended. Sign in again.',
  no_server: 'Enter your company’s server address first.',
};

export function unanswered(code) {
  return new ApiError({ code, message: MESSAGES[code] });
}

/** A download that fails still carries its error as JSON, but in bytes. */
async function readBody({ data }, { responseType }) {
  try {
    if (responseType === 'blob') return JSON.parse(await readBlob(data, 'readAsText'));
    const isBytes = data instanceof ArrayBuffer || ArrayBuffer.isView(data);
    return isBytes ? JSON.parse(new TextDecoder().decode(data)) : data;
  } catch {
    return null;
  }
}

// Android's and iOS's words for a certificate that is unknown, expired or for another name.
const CERTIFICATE_FAULT = /certificat|CertPath|chain validation failed|hostname \S+ not verified/i;

/** A phone leaves its own reason in `responseText`, which throws for a download. A browser gives none. */
function whyUnanswered({ code, request }) {
  if (['ECONNABORTED', 'ETIMEDOUT'].includes(code)) return 'timeout';
  const reason = request?.responseType ? '' : (request?.responseText ?? '');
  return CERTIFICATE_FAULT.test(reason) ? 'untrusted_server' : 'no_network';
}

const PROXY_ANSWERS = { 413: 'proxy_too_large', 502: 'server_down', 503: 'server_down', 504: 'server_down' };

/** Only our own error body counts as a refusal. A proxy's or a Wi-Fi login page's status only picks the words. */
export async function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (!error.response) return unanswered(whyUnanswered(error));
  const body = await readBody(error.response, error.config);
  const { status, headers } = error.response;
  if (typeof body?.code !== 'string' || typeof body.message !== 'string')
    return unanswered(PROXY_ANSWERS[status] ?? 'unexpected_reply');
  return new ApiError({ ...body, status, retryAfterMs: 1000 * headers['retry-after'] || 0 });
}
