import path from 'node:path';
import { backUp } from '../host/backup.js';
import { DATA_FILES } from '../host/dataFolder.js';

export async function backup(settings, folder) {
  const target = path.resolve(folder);
  await backUp(settings, target);
  console.log(`Backed up to ${target}`);
  if (settings.databaseUrl) console.log(`To use it, load ${DATA_FILES.postgresDump} with pg_restore.`);
}
