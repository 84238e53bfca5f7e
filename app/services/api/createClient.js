import axios, { create, getAdapter, isCancel } from 'axios';
import { toApiError, unanswered } from './ApiError.js';
import { createSession } from './createSession.js';
import { whileMoving } from './whileMoving.js';

export const TIMEOUT_MS = 20_000;
export const SERVER_TIME_HEADER = 'x-server-time';

const isOurs = ({ status, headers, data }) =>
  Boolean(headers[SERVER_TIME_HEADER]) ||
  status === 204 ||
  Object.prototype.toString.call(data) === '[object Object]';

/**
 * The API client, free of React Native so that Node can drive it too.
 * A call may set `asEmployee: id`, and is then sent under that employee's token or not at all.
 */
export function createClient({ serverAddress, tokenStore, timekeeper, toUploadPart, setTimer, adapter }) {
  const api = create({ timeout: TIMEOUT_MS });
  const session = createSession({
    tokenStore,
    requestRefresh: async (refreshToken) => (await api.post('/auth/refresh', { refreshToken })).data,
  });

  const replyListeners = new Set();
  const send = whileMoving(
    (config) => getAdapter(adapter ?? axios.defaults.adapter, config)(config),
    setTimer,
  );

  async function exchange(config) {
    const departure = timekeeper.read();
    function noteReply(reply) {
      const serverTime = reply?.headers?.[SERVER_TIME_HEADER];
      if (!serverTime) return;
      timekeeper.noteContact(departure, serverTime);
      replyListeners.forEach((listener) => listener());
    }
    try {
      const reply = await send(config);
      noteReply(reply);
      return reply;
    } catch (error) {
      noteReply(error.response);
      throw error;
    }
  }

  /** Runs at the moment of sending, so that no sign-in can come between the check and the call. */
  api.defaults.adapter = async (config) => {
    config.baseURL = serverAddress();
    if (config.baseURL == null) throw unanswered('no_server');
    if (config.url.startsWith('/auth/')) return exchange(config);

    const tokens = session.current()?.tokens;
    if (config.asEmployee && config.asEmployee !== tokens?.employeeId) throw unanswered('signed_out');
    if (!tokens) return exchange(config);
    config.headers.set('Authorization', `Bearer ${tokens.accessToken}`);
    const sentWith = { session: session.current(), tokens };
    return exchange(config).catch((error) => Promise.reject(Object.assign(error, { sentWith })));
  };

  api.interceptors.response.use(
    (reply) => (isOurs(reply) ? reply : Promise.reject(unanswered('unexpected_reply'))),
    async (failure) => {
      if (isCancel(failure)) throw failure;
      const error = await toApiError(failure);
      const { sentWith, config } = failure;
      if (error.code === 'account_inactive') await session.end(sentWith?.session, error);
      if (error.code !== 'invalid_token' || !sentWith || config.isRepeat) throw error;
      await session.refresh(sentWith.session, sentWith.tokens.accessToken);
      return api.request({ ...config, isRepeat: true, asEmployee: sentWith.tokens.employeeId });
    },
  );

  /** Posts `{ uri, name, type }` as the multipart field `file`, after any text `fields`. */
  async function postFile(url, file, { fields = {}, ...config } = {}) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', await toUploadPart(file), file.name);
    return (await api.post(url, form, config)).data;
  }

  async function uploadFile(file, config) {
    const { key } = await postFile('/media', file, config);
    if (typeof key !== 'string') throw unanswered('unexpected_reply');
    return key;
  }

  /** A burst in one call, which spares the link its round trips and the server most of its work. */
  async function uploadFrames(files, config) {
    const form = new FormData();
    for (const file of files) form.append('file', await toUploadPart(file), file.name);
    const { keys } = (await api.post('/media/frames', form, config)).data;
    if (keys?.length !== files.length) throw unanswered('unexpected_reply');
    return keys;
  }

  /** Works offline: the tokens are forgotten at once, and the server is told if it can be. */
  async function signOut() {
    const tokens = await session.forget();
    if (tokens) api.post('/auth/logout', { refreshToken: tokens.refreshToken }).catch(() => {});
  }

  /** Calls back at every reply that is our server's own, whatever its status. Returns the unsubscribe. */
  function onReply(listener) {
    replyListeners.add(listener);
    return () => replyListeners.delete(listener);
  }

  return { api, session, postFile, uploadFile, uploadFrames, signOut, onReply };
}
