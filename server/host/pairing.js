// A database and its data folder know each other. With the wrong one of either, a company would seem to be new, or
// to have lost every file.
import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { readCompanySettings, writeCompanySettings } from '../calendar/settings.js';
import { holdsTables, withDatabase } from '../db/database.js';
import { lockCompany } from '../db/locks.js';
import { iso } from '../db/values.js';
import { createFileStore } from '../media/fileStore.js';
import { makePrivateFolder, readJson, replaceDurably } from '../system/durableFiles.js';
import { StartError } from '../system/startError.js';
import { DATA_FILES, databaseAddress, dataFile } from './dataFiles.js';
import { recordRestore } from './restores.js';

/**
 * A folder's company.json. Folders of release 0.1.0 have none.
 * @typedef {object} Label
 * @property {string} [companyId]
 * @property {string} [folderId] In a folder that is served; the database holds the same
 * @property {{takenAt: string | null}} [backup] In a copy that has not been served yet
 */

const FILES_SAMPLED = 20;

/** @returns {Promise<Label>} */
export const readLabel = async (folder) => (await readJson(dataFile(folder, 'label'))) ?? {};

export const writeLabel = (folder, label) => replaceDurably(dataFile(folder, 'label'), JSON.stringify(label));

const holds = (folder, ...names) => names.some((name) => existsSync(dataFile(folder, name)));

const notItsFolder = (dataDir) =>
  new StartError(`${dataDir} is not this database’s data folder. Check HRIS_DATA_DIR and HRIS_DATABASE_URL.`);

function assertEngineFits({ dataDir, databaseUrl }, hasCompany) {
  if (holds(dataDir, 'unfinished'))
    throw new StartError(`${dataDir} is an unfinished backup or restore. Make it again.`);
  if (databaseUrl && holds(dataDir, 'database')) {
    throw new StartError(
      'This company is in SQLite. Run “hris move-to-postgres”, or unset HRIS_DATABASE_URL.',
    );
  }
  // Opening an empty file would make SQLite discard the log beside it.
  const isEmpty = !statSync(dataFile(dataDir, 'database'), { throwIfNoEntry: false })?.size;
  if (!databaseUrl && hasCompany && isEmpty) {
    throw new StartError(
      `${dataDir} has a company’s files but no database. Set HRIS_DATABASE_URL if it uses PostgreSQL; otherwise restore a backup.`,
    );
  }
}

async function assertHoldsItsFiles(db, dataDir, label) {
  const attached = db.selectFrom('media').select('key').where('purpose', 'is not', null);
  const sample = await attached.limit(FILES_SAMPLED).execute();
  if (!sample.length) return;
  const media = dataFile(dataDir, 'media');
  if (label.companyId) {
    if (existsSync(media)) return;
    throw new StartError(
      `${media} is gone. Put it back, or make an empty folder there to go on without the files.`,
    );
  }
  const files = createFileStore(media);
  if (!(await Promise.all(sample.map(({ key }) => files.read(key)))).some(Boolean))
    throw notItsFolder(dataDir);
}

/** Changes nothing, so that a database that is refused is still fit for a restore. */
export async function assertBelongTogether(settings) {
  const { dataDir, databaseUrl } = settings;
  const label = await readLabel(dataDir);
  const hasCompany = holds(dataDir, 'label', 'secrets') || (!databaseUrl && holds(dataDir, 'media'));
  assertEngineFits(settings, hasCompany);
  if (!databaseUrl && !holds(dataDir, 'database')) return;

  await withDatabase(databaseAddress(settings), async (db) => {
    if (!(await holdsTables(db))) {
      if (!hasCompany) return;
      const advice = holds(dataDir, 'postgresDump')
        ? `Load ${DATA_FILES.postgresDump} with pg_restore first, or use “hris restore”.`
        : 'Check HRIS_DATABASE_URL, or restore a backup.';
      throw new StartError(`${dataDir} belongs to a company, but the database is empty. ${advice}`);
    }
    const { companyId } = await readCompanySettings(db, ['companyId']);
    if (label.companyId && label.companyId !== companyId) throw notItsFolder(dataDir);
    const hasPeople = await db.selectFrom('employees').select('id').limit(1).executeTakeFirst();
    // The folder is looked at afresh: another server may have just started this company.
    if (hasPeople && !holds(dataDir, 'label', 'secrets', 'database')) throw notItsFolder(dataDir);
    await assertHoldsItsFiles(db, dataDir, label);
  });
}

/** Ties a database that has no folder yet to this one. If it once had one, it has come out of a backup. */
export function pairWithFolder({ db, clock }, dataDir) {
  return db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    const label = await readLabel(dataDir);
    const paired = await trx.selectFrom('dataFolder').select('id').executeTakeFirst();
    if (paired && paired.id === label.folderId) return;
    if (paired && label.backup) {
      throw new StartError(
        `${dataDir} is a backup, but the database is not its copy. Use “hris restore” with an empty one.`,
      );
    }
    // A SQLite database that lies in the folder, with its files, needs no label to prove it.
    if (paired && (label.folderId || !holds(dataDir, 'database'))) throw notItsFolder(dataDir);

    const { companyId, pairedAt } = await readCompanySettings(trx, ['companyId', 'pairedAt']);
    const folderId = paired?.id ?? randomUUID();
    if (!paired) {
      if (pairedAt || label.backup) await recordRestore(trx, clock.now(), label.backup?.takenAt);
      await trx.insertInto('dataFolder').values({ id: folderId }).execute();
      await writeCompanySettings(trx, { pairedAt: iso(clock.now()) });
    }
    await writeLabel(dataDir, { companyId, folderId });
    await makePrivateFolder(dataFile(dataDir, 'media'));
  });
}
