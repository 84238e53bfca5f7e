import { wallClockAt } from '../../services/offline/wallClock';
import { reply, server } from './fakes/server';

export const OFFICE = { id: 'office-1', name: 'Head Office', latitude: -6.2, longitude: 106.8, radiusM: 100 };
const JAKARTA = 420;

export const todayInJakarta = () => wallClockAt(Date.now(), JAKARTA).date;

/** Scripts GET /attendance/today. `records` are today's punches. */
export function scriptToday({ records, ...fields } = {}) {
  server.on('GET /attendance/today', {
    date: todayInJakarta(),
    timeZone: 'Asia/Jakarta',
    utcOffsetMinutes: JAKARTA,
    day: records ? { date: todayInJakarta(), records } : null,
    openYesterday: null,
    blocked: false,
    location: OFFICE,
    ...fields,
  });
}

export const punchRecord = (fields) => ({
  id: 'punch-1',
  employeeId: 'employee-1',
  kind: 'in',
  mode: 'head_office',
  date: todayInJakarta(),
  localTime: '08:02',
  timestamp: new Date().toISOString(),
  utcOffsetMinutes: JAKARTA,
  status: 'accepted',
  reasons: [],
  ...fields,
});

/** A burst's frames get keys in turn. */
export const scriptFrames = () =>
  server.on('POST /media/frames', ({ body }) =>
    reply(201, { keys: body.getParts().map((_, index) => `key-${index + 1}`) }),
  );

/** Scripts uploads, and the verdict on each punch. */
export function scriptVerdict(verdict) {
  scriptFrames();
  server.on('POST /media', () => reply(201, { key: `key-${server.calls('POST /media').length}` }));
  server.on('POST /attendance', ({ body: { id, kind } }) =>
    reply(201, punchRecord({ id, kind, ...verdict })),
  );
}
