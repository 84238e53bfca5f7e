import { unanswered } from './ApiError.js';

const carriesFile = ({ data, responseType }) =>
  data instanceof FormData || ['blob', 'arraybuffer'].includes(responseType);

/**
 * Wraps an axios adapter so that a call with a file times out only when no byte has moved for its `timeout`.
 * Android and browsers count the whole call, which a large file on a slow link could never finish.
 */
export const whileMoving = (send, setTimer) => async (config) => {
  if (!carriesFile(config)) return send(config);
  const call = new AbortController();
  const cancel = () => call.abort();
  let isOver = false;
  let stalled = false;
  let stopTimer = () => {};

  function moved() {
    stopTimer();
    if (isOver) return;
    stopTimer = setTimer(() => {
      stalled = true;
      cancel();
    }, config.timeout);
  }

  config.signal?.addEventListener('abort', cancel);
  moved();
  try {
    const watching = { timeout: 0, signal: call.signal, onUploadProgress: moved, onDownloadProgress: moved };
    return await send({ ...config, ...watching });
  } catch (error) {
    // A repeat after a token refresh starts from the error's `config`.
    throw stalled ? unanswered('timeout') : Object.assign(error, { config });
  } finally {
    isOver = true;
    stopTimer();
    config.signal?.removeEventListener('abort', cancel);
  }
};
