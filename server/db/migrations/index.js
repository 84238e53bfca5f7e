import { createPeople } from './001-people.js';
import { createAttendance } from './002-attendance.js';
import { createRequests } from './003-requests.js';
import { createSlips } from './004-slips.js';
import { indexTeams } from './005-team-indexes.js';

/** Applied in order. A released migration never changes: add the next one. */
export const MIGRATIONS = {
  '001-people': createPeople,
  '002-attendance': createAttendance,
  '003-requests': createRequests,
  '004-slips': createSlips,
  '005-team-indexes': indexTeams,
};
