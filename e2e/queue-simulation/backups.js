import { DAY_MS } from '../../rules/localTime.js';
import { backUpRowsOf } from '../../server/testing/rollBack.js';

/** What phones promise to keep. */
const WEEK_MS = 7 * DAY_MS;

/** The server's latest backup of `people`. `lost` maps each punch that a restore has dropped to its status. */
export function createBackups({ company, people, network }) {
  const { db } = company.parts;
  const ids = people.map(({ id }) => id);
  const lost = new Map();
  let latest;

  const readPunches = () =>
    db.selectFrom('attendance').select(['id', 'status']).where('employeeId', 'in', ids).execute();

  async function take() {
    latest = { at: company.clock.now(), putBack: await backUpRowsOf(company, people) };
  }

  async function restore({ endsSessions } = {}) {
    if (company.clock.now() - latest.at > WEEK_MS) return;
    const before = await readPunches();
    await latest.putBack();
    if (endsSessions) await db.deleteFrom('sessions').where('employeeId', 'in', ids).execute();
    const kept = (await readPunches()).map(({ id }) => id);
    for (const { id, status } of before) if (!kept.includes(id)) lost.set(id, status);
    network.stored = network.stored.filter((id) => kept.includes(id));
  }

  return {
    lost,
    take: () => network.whileServerStopped(take),
    restore: (how) => network.whileServerStopped(() => restore(how)),
  };
}
