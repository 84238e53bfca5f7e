import path from 'node:path';
import { openDatabase } from '../db/database.js';
import { DATA_FILES } from '../host/dataFolder.js';

/** Runs `work(db)` on the database of the installation with the settings `env`, served or not. */
export async function inDatabaseOf(env, work) {
  const file = path.join(env.HRIS_DATA_DIR, DATA_FILES.database);
  const db = await openDatabase({ url: env.HRIS_DATABASE_URL, file });
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
