import path from 'node:path';
import { backUp, noteBackup, restoreFrom } from '../host/backup.js';
import { openDataFolder } from '../host/dataFolder.js';
import { describeRestore } from '../host/restores.js';

function reportFaults(faults) {
  if (!faults.length) return;
  for (const { key, purpose, fault } of faults)
    console.error(`The file ${key} (${purpose ?? 'unused'}) ${fault}.`);
  console.error('Everything else was copied. An older backup may hold those files, in its media folder.');
  process.exitCode = 1;
}

export async function backup(settings, folder) {
  const target = path.resolve(folder);
  const faults = await backUp(settings, target);
  console.log(`Backed up to ${target}`);
  reportFaults(faults);
  // The copy is good even if the server's own disk is too full for this note.
  await noteBackup(settings, faults).catch(({ message }) =>
    console.error(`HR was not told of this backup: ${message}`),
  );
}

export async function restore(settings, folder) {
  const faults = await restoreFrom(settings, path.resolve(folder));
  const parts = await openDataFolder(settings);
  const { gap, administrators } = await describeRestore(parts, { id: '' }).finally(() => parts.db.destroy());
  const lines = [
    `Restored to ${settings.dataDir}. Whatever happened after ${gap.backupAt} is not in it.`,
    'Everyone must sign in again. These administrators can, even if they were removed since:',
    ...administrators.map(({ fullName, email }) => `  ${fullName} <${email}>`),
    'Have HR follow the list on their Home before the server is opened to others.',
  ];
  console.log(lines.join('\n'));
  reportFaults(faults);
}
