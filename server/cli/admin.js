import { grantAdministrator } from '../employees/administrators.js';
import { openDataFolder } from '../host/dataFolder.js';

export async function admin(settings, email) {
  const parts = await openDataFolder(settings);
  try {
    const granted = await grantAdministrator(parts, email);
    console.log(`${granted.email} is an HR administrator in ${settings.dataDir}.`);
    console.log(`This one-time code works for seven days:\n${granted.code}`);
  } finally {
    await parts.db.destroy();
  }
}
