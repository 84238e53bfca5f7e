import { WORK_MODES } from '../../rules/employeeForm.js';
import * as s from '../http/schema.js';

export const kind = s.oneOf('in', 'out');
const pose = s.oneOf('left', 'right', 'front');
const between = (minimum, maximum) => s.nullable({ ...s.number, minimum, maximum });

const readingFields = {
  bootId: s.id,
  runId: s.id,
  elapsedMs: { ...s.number, minimum: 0, maximum: 1e13 },
  serverTime: s.instant,
};
const reading = s.nullable(s.object(readingFields, ['bootId', 'elapsedMs']));
const synced = s.nullable(s.object(readingFields, ['bootId', 'elapsedMs', 'serverTime']));

const liveness = s.nullable(
  s.object(
    { steps: s.arrayOf(pose, { maxItems: 8 }), frameKeys: s.arrayOf(s.nullable(s.id), { maxItems: 16 }) },
    ['steps', 'frameKeys'],
  ),
);

const evidence = {
  lat: between(-90, 90),
  lng: between(-180, 180),
  accuracyM: s.nullable(s.number),
  mocked: s.nullable(s.boolean),
  offlineQueued: s.boolean,
  photoKey: s.nullable(s.id),
  liveness,
  siteId: s.nullable(s.id),
  qrVersion: s.nullable(s.integer),
  lens: s.nullable(s.id),
  note: s.nullable(s.text),
};

export const punch = s.object(
  {
    id: { ...s.string, format: 'uuid' },
    kind,
    timestamp: s.instant,
    platform: s.oneOf('android', 'ios', 'web'),
    clock: s.nullable(s.object({ captured: reading, sent: reading, scanned: reading, synced })),
    qrPayload: s.nullable(s.text),
    deviceId: s.nullable(s.id),
    previousPunchId: s.nullable(s.id),
    canUploadAgain: s.boolean,
    ...evidence,
  },
  ['id', 'kind', 'timestamp', 'platform'],
);

const optionalText = s.nullable(s.string);

export const record = s.object({
  id: s.string,
  employeeId: s.string,
  kind,
  mode: s.oneOf(...WORK_MODES),
  status: s.oneOf('accepted', 'flagged', 'rejected'),
  reasons: s.arrayOf(s.string),
  flagReason: optionalText,
  message: s.string,
  date: s.string,
  shiftDate: s.string,
  localTime: s.string,
  timestamp: s.string,
  utcOffsetMinutes: s.integer,
  deviceTimestamp: optionalText,
  receivedAt: s.string,
  platform: optionalText,
  ...evidence,
  distanceM: s.nullable(s.number),
  locationName: optionalText,
  siteName: optionalText,
  faceScore: s.nullable(s.number),
  livenessPassed: s.nullable(s.boolean),
  modelVersion: optionalText,
  revision: s.integer,
  mayRetry: s.boolean,
  enteredByHr: s.boolean,
  rejectedByHr: s.boolean,
  decisionReason: optionalText,
  originalStatus: optionalText,
  originalTimestamp: optionalText,
});

const shiftEnd = s.nullable(
  s.object({ id: s.string, timestamp: s.string, utcOffsetMinutes: s.integer, status: s.string }),
);

export const shift = s.object({
  id: s.string,
  date: s.string,
  timeZone: s.string,
  dayEndsAt: s.string,
  overnight: s.boolean,
  workingDay: s.boolean,
  clockIn: shiftEnd,
  clockOut: shiftEnd,
});

export const daySummary = s.object({
  in: optionalText,
  out: optionalText,
  hours: s.nullable(s.number),
  hoursAwaitingReview: s.nullable(s.number),
  minutes: s.nullable(s.integer),
  minutesAwaitingReview: s.nullable(s.integer),
  lateMinutes: s.integer,
  status: s.oneOf('open', 'completed', 'flagged', 'rejected'),
  missingClockOut: s.boolean,
});

export const day = s.object({
  date: s.string,
  ...daySummary.properties,
  shifts: s.arrayOf(shift),
  records: s.arrayOf(record),
});

/** Where a person stands now. `shift` is the one that is running, or today's. */
export const standing = {
  date: s.string,
  state: s.oneOf('not_clocked_in', 'clocked_in', 'completed', 'clocked_out'),
  shift: s.nullable(shift),
  openYesterday: s.nullable(s.object({ date: s.string, in: s.string, timestamp: s.string })),
};

export const correction = s.object({
  id: s.string,
  employeeId: s.string,
  employeeName: s.string,
  kind,
  date: s.string,
  time: s.string,
  reason: s.string,
  replacesTime: optionalText,
  status: s.oneOf('pending', 'approved', 'rejected'),
  decisionReason: optionalText,
  punchId: optionalText,
  createdAt: s.string,
});
