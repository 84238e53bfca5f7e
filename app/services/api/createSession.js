import { unanswered } from './ApiError.js';

/** Holds one employee's tokens, and renews them once however many calls find them expired. */
export function createSession({ tokenStore, requestRefresh }) {
  const endListeners = new Set();
  let current = null;

  function tokensOf(reply) {
    const { accessToken, refreshToken, employee } = reply ?? {};
    if (!accessToken || !refreshToken || !employee?.id) throw unanswered('unexpected_reply');
    return { accessToken, refreshToken, employeeId: employee.id };
  }

  async function forget() {
    const tokens = current?.tokens;
    current = null;
    await tokenStore.clear();
    return tokens;
  }

  /** The server has ended `session`. A late answer about an earlier one must not end the present one. */
  async function end(session, { code, message }) {
    if (!session || session !== current) return;
    const { employeeId } = session.tokens;
    await forget().catch(() => {});
    endListeners.forEach((listener) => listener({ code, message, employeeId }));
  }

  async function renew(session) {
    try {
      session.tokens = tokensOf(await requestRefresh(session.tokens.refreshToken));
    } catch (error) {
      if (error.status !== 401 && error.status !== 403)
        throw error.isTemporary ? error : unanswered('unexpected_reply');
      const reason = error.code === 'account_inactive' ? error : unanswered('signed_out');
      await end(session, reason);
      throw reason;
    }
    // If the store fails, the tokens in memory still serve this launch.
    if (session === current) await tokenStore.save(session.tokens).catch(() => {});
  }

  return {
    current: () => current,
    forget,
    end,

    async start(reply) {
      const tokens = tokensOf(reply);
      await tokenStore.save(tokens);
      current = { tokens };
    },

    async restore() {
      if (!current) {
        const tokens = await tokenStore.load();
        current ??= tokens && { tokens };
      }
      return current?.tokens.employeeId ?? null;
    },

    async refresh(session, expiredToken) {
      if (session !== current || session.tokens.accessToken !== expiredToken) return;
      session.renewal ??= renew(session).finally(() => {
        session.renewal = null;
      });
      await session.renewal;
    },

    onEnded(listener) {
      endListeners.add(listener);
      return () => endListeners.delete(listener);
    },
  };
}
