import { insertAll } from '../db/batches.js';
import { iso, newId } from '../db/values.js';

/**
 * @typedef {object} Message
 * @property {string} to The employee who reads it
 * @property {string} about What the app opens: attendance, correction, review, faceReference, request or slip
 * @property {string} [aboutId] That record's id
 * @property {'info'|'success'|'warning'|'error'} [tone]
 * @property {string} title One line, which is also the mail's subject
 * @property {string} [text]
 */

/**
 * Stores messages in the transaction of the change that they tell of. Their mail goes out after it commits.
 * @param {...(Message|Message[])} messages
 */
export function tell(trx, now, ...messages) {
  const createdAt = iso(now);
  const rows = messages.flat().map(({ to, about, aboutId = null, tone = 'info', title, text }) => ({
    id: newId(),
    employeeId: to,
    about,
    aboutId,
    tone,
    title,
    text: text ?? '',
    createdAt,
    mailDueAt: createdAt,
  }));
  return insertAll(trx, 'messages', rows);
}
