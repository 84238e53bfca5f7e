import { plusDays } from '../../../rules/localTime.js';
import { weekdayOf } from '../../../rules/workingDays.js';
import { HR, reason, SUPERIORS } from '../sampleKit.js';
import { addPunch } from './attendance.js';

const LEADERS = [...SUPERIORS, 'otherSupervisor'];

/** A Wednesday, so that in a seeded company everyone has a shift. */
const fullDay = ({ month }) => plusDays(`${month}-15`, 3 - weekdayOf(`${month}-15`));
const range = ({ month }) => ({ query: { from: `${month}-01`, to: `${month}-28` } });

export const SAMPLES = {
  'GET /attendance/review': [HR, () => ({})],
  'GET /attendance/review/reasons': [HR, () => ({})],
  'GET /attendance/review/counts': [HR, () => ({})],
  'POST /attendance/review/decisions': [
    HR,
    async (world) => ({ body: { ids: [(await addPunch(world)).id], status: 'rejected', reason } }),
  ],
  'GET /attendance/overview': [LEADERS, (world) => ({ query: { date: fullDay(world) } })],
  'GET /attendance/overview/groups': [
    LEADERS,
    (world) => ({ query: { date: fullDay(world), by: 'department' } }),
  ],
  'GET /attendance/spot-checks': [HR, (world) => ({ query: { date: fullDay(world) } })],
  'GET /attendance/export': [HR, ({ month }) => ({ query: { month } })],
  'GET /attendance/export/readiness': [HR, range],
  'GET /attendance/exports': [HR, range],
};
