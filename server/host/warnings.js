// Trouble that is still ahead, or that only people can mend. HR sees it on Home.
import { DAY_MS } from '../../rules/localTime.js';
import { readCompanySettings } from '../calendar/settings.js';
import { iso } from '../db/values.js';
import { readJson } from '../system/durableFiles.js';
import { dataFile } from './dataFiles.js';
import { freeBytes } from './health.js';
import { gapToCheck } from './restores.js';

// About a month of pictures.
const SPARE_BYTES = { atLeast: 1e9, forEachEmployee: 10e6 };
// Automatic renewals are due 30 days ahead, so one that is this late has failed.
const CERTIFICATE_NOTICE_MS = 21 * DAY_MS;
// Phones can send a week's punches again, which leaves time to act.
const OLD_BACKUP_MS = 3 * DAY_MS;

async function restoreWarning(parts, { caller }) {
  const gap = await gapToCheck(parts, caller);
  return gap && { code: 'restored', at: gap.backupAt };
}

async function diskWarning({ db, dataDir }) {
  const { staff } = await db
    .selectFrom('employees')
    .select(({ fn }) => fn.countAll().as('staff'))
    .where('active', '=', 1)
    .executeTakeFirst();
  const free = await freeBytes(dataDir).catch(() => 0);
  return (
    free < SPARE_BYTES.atLeast + staff * SPARE_BYTES.forEachEmployee && {
      code: 'disk_filling',
      freeBytes: free,
    }
  );
}

function certificateWarning({ certificateEndsAt, clock }) {
  const endsAt = certificateEndsAt();
  if (endsAt == null || endsAt - clock.now() > CERTIFICATE_NOTICE_MS) return null;
  return { code: endsAt > clock.now() ? 'certificate_expiring' : 'certificate_expired', at: iso(endsAt) };
}

async function backupWarning({ db, dataDir, clock }) {
  const isOld = (at) => clock.now() - Date.parse(at) > OLD_BACKUP_MS;
  // A damaged note must not hide the other warnings.
  const last = await readJson(dataFile(dataDir, 'lastBackup')).catch(() => null);
  if (!last) return isOld((await readCompanySettings(db, ['pairedAt'])).pairedAt) && { code: 'no_backup' };
  if (isOld(last.at)) return { code: 'backup_old', at: last.at };
  return last.badFiles > 0 && { code: 'files_damaged', at: last.at, count: last.badFiles };
}

const proxyWarning = (parts, { headers, ips = [] }) =>
  'x-forwarded-for' in headers && ips.length < 2 && { code: 'proxy_not_trusted' };

const CHECKS = [restoreWarning, diskWarning, certificateWarning, backupWarning, proxyWarning];

/** For the administrator who makes `request`, the most urgent first. */
export const listWarnings = async (parts, request) =>
  (await Promise.all(CHECKS.map((check) => check(parts, request)))).filter(Boolean);
