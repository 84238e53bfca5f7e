import { openDatabase } from '../db/database.js';
import { databaseAddress } from '../host/dataFiles.js';

/** Runs `work(db)` on the database of the installation with the settings `env`, served or not. */
export async function inDatabaseOf(env, work) {
  const db = await openDatabase(
    databaseAddress({ dataDir: env.HRIS_DATA_DIR, databaseUrl: env.HRIS_DATABASE_URL }),
  );
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
