import { randomBytes } from 'node:crypto';

/** Made now and kept in the database, so that every backup from here on can open the receipts given after it. */
export async function createReceiptKey({ db }) {
  const value = randomBytes(32).toString('base64');
  await db.insertInto('settings').values({ key: 'receiptKey', value }).execute();
}
