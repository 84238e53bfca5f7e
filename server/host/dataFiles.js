import path from 'node:path';

/** What a data folder or a backup holds. */
export const DATA_FILES = {
  database: 'hris.sqlite',
  postgresDump: 'postgres.dump',
  media: 'media',
  secrets: 'secrets.json',
  tls: 'tls',
  label: 'company.json',
  lastBackup: 'last-backup.json',
  unfinished: 'unfinished',
};

export const dataFile = (folder, name) => path.join(folder, DATA_FILES[name]);

/** Where the settings' database is, for db/database.js. */
export const databaseAddress = ({ dataDir, databaseUrl }) => ({
  url: databaseUrl,
  file: dataFile(dataDir, 'database'),
});
