// A receipt is a punch's row, sealed so that the phone which keeps it can neither read nor change it.
import { createCipheriv, createDecipheriv, createHmac } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

// The key is made by a migration and never changes.
const keys = new WeakMap();

async function readKey(db) {
  if (keys.has(db)) return keys.get(db);
  const { value } = await db
    .selectFrom('settings')
    .select('value')
    .where('key', '=', 'receiptKey')
    .executeTakeFirstOrThrow();
  return keys.set(db, Buffer.from(value, 'base64')).get(db);
}

/** Ties a receipt to its punch and its owner. */
const labelOf = ({ employeeId, id }) => Buffer.from(`${employeeId}:${id}`);

/** @param {import('./records.js').Punch} punch */
export async function sealReceipt(db, { locationName, siteName, photoKey, liveness, ...punch }) {
  const key = await readKey(db);
  const text = JSON.stringify(punch, (_, value) => value ?? undefined);
  // The nonce comes from the text, so that a punch sent again gets the very same reply.
  const nonceKey = createHmac('sha256', key).update('nonce').digest();
  const nonce = createHmac('sha256', nonceKey).update(text).digest().subarray(0, NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(labelOf(punch));
  const sealed = Buffer.concat([cipher.update(text), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString('base64url');
}

/** The row in `seal`, without its pictures. Null unless this server sealed it for this `{employeeId, id}`. */
export async function openReceipt(db, seal, punch) {
  const key = await readKey(db);
  const bytes = Buffer.from(seal ?? '', 'base64url');
  try {
    const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES), {
      authTagLength: TAG_BYTES,
    })
      .setAAD(labelOf(punch))
      .setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
    return JSON.parse(
      Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES)), decipher.final()]),
    );
  } catch {
    return null;
  }
}
