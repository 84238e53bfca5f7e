import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS } from '../../rules/localTime.js';
import { iso } from '../db/values.js';

const LOOK_EVERY_MS = 1000;
const MAILS_AT_ONCE = 4;
const SHORTEST_RETRY_MS = 60_000;

/** Takes the mail that is due, by putting it off until its next try: a crash or a second server is then harmless. */
async function takeDue(db, now) {
  const due = await db
    .selectFrom('messages')
    .innerJoin('employees', 'employees.id', 'messages.employeeId')
    .select(['messages.id', 'messages.createdAt', 'mailDueAt', 'title', 'text', 'email', 'active'])
    .where('mailDueAt', '<=', iso(now))
    // Older news is stale, and a company that sets up mail later is not sent all that went before.
    .where('mailDueAt', '>', iso(now - DAY_MS))
    .orderBy('mailDueAt')
    .limit(MAILS_AT_ONCE)
    .execute();

  const taken = [];
  for (const message of due) {
    // Each wait is as long as the message is old, so the waits double.
    const age = now - Date.parse(message.createdAt);
    const isLastTry = 2 * age > DAY_MS;
    const { numUpdatedRows } = await db
      .updateTable('messages')
      .set({ mailDueAt: isLastTry ? null : iso(now + Math.max(age, SHORTEST_RETRY_MS)) })
      .where('id', '=', message.id)
      .where('mailDueAt', '=', message.mailDueAt)
      .executeTakeFirst();
    if (numUpdatedRows) taken.push(message);
  }
  return taken;
}

/** Whether the message needs no further try. */
async function post(mailer, { active, email, title, text }) {
  const body = [title, text, 'Open Company HR to see it.'].filter(Boolean).join('\n\n');
  return !active || mailer.send({ to: email, subject: title, text: body });
}

/** Mails what is due, until nothing is, the mail server takes nothing, or `signal` stops it. */
export async function mailWhatIsDue({ db, clock, mailer }, signal) {
  while (!signal?.aborted) {
    const taken = await takeDue(db, clock.now());
    const posted = await Promise.all(taken.map((message) => post(mailer, message)));
    const ids = taken.filter((_, index) => posted[index]).map(({ id }) => id);
    if (!ids.length) return;
    await db.updateTable('messages').set({ mailDueAt: null }).where('id', 'in', ids).execute();
  }
}

/** Mails stored messages in the background, so that no request waits for a mail server. Returns how to stop. */
export function startMailRounds(parts) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const rounds = (async () => {
    while (!signal.aborted) {
      await mailWhatIsDue(parts, signal).catch((error) => {
        if (!signal.aborted) parts.log.error({ err: error }, 'Messages could not be mailed');
      });
      await pause(LOOK_EVERY_MS, null, { signal, ref: false }).catch(() => {});
    }
  })();

  return async () => {
    stopping.abort();
    // Mail under way gets a moment to be noted as sent. A hung one is tried again after the next start.
    await Promise.race([rounds, pause(LOOK_EVERY_MS)]);
  };
}
