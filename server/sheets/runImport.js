import { recordAudit } from '../audit/audit.js';
import { lockCompany } from '../db/locks.js';
import { newId } from '../db/values.js';
import { assertNoErrors } from './findings.js';
import { tidy } from './reader/cells.js';

/**
 * A preview and an import make the same `plan(db)` and `describe(entries)` it the same way.
 * An import does so under the company lock, then writes every entry that changes something, or none.
 */
export async function runImport(
  { db, clock },
  actor,
  { dryRun, filename },
  { subject, plan, describe, write },
) {
  if (dryRun) return describe(await plan(db));
  return db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    const entries = await plan(trx);
    const report = describe(entries);
    assertNoErrors(report);

    const changing = entries.filter(({ action }) => action !== 'unchanged');
    if (!changing.length) return report;
    const change = { actor, now: clock.now(), reason: `Imported from ${tidy(filename).slice(0, 200)}` };
    await write(trx, change, changing);
    const { created, updated, unchanged } = report;
    const after = { subject, created, updated, unchanged };
    await recordAudit(trx, change, { entity: 'import', entityId: newId(), action: 'applied', after });
    return report;
  });
}
