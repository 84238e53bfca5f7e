import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../rules/localTime.js';
import { sequence, SIGNED_IN } from '../sampleKit.js';
import { addPunch } from './attendance.js';

const pastInstant = sequence((count) =>
  new Date(Date.parse('2015-01-01T01:00Z') - count * DAY_MS).toISOString(),
);

export const SAMPLES = {
  'POST /attendance/settled': [
    SIGNED_IN,
    async (world) => {
      const lost = Array.from({ length: 13 }, () => ({ id: randomUUID(), revision: 1 }));
      return { body: { punches: [{ id: (await addPunch(world)).id, revision: null }, ...lost] } };
    },
  ],
  'POST /attendance/sent-again': [
    SIGNED_IN,
    () => ({
      body: {
        id: randomUUID(),
        kind: 'in',
        seal: 'x',
        status: 'flagged',
        reasons: ['browser'],
        timestamp: pastInstant(),
      },
    }),
  ],
};
