// What the forms and the staff import both ask of the company's records. A rule is applied only to what a save
// changes, so that records which already break it can still be opened and edited.

/** Employee numbers, and names of locations or sites, that have one key would be taken for each other. */
export const identityKey = (text) => text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

export const SUPERVISOR_LOOP = 'This supervisor already reports to them, directly or through others.';

/** The ids of those who would be their own superior. `supervisorOf` maps an id to the supervisor's. */
export function findSupervisorLoops(supervisorOf) {
  const reachedFrom = new Map();
  const looped = new Set();
  for (const start of supervisorOf.keys()) {
    let id = start;
    for (; id && !reachedFrom.has(id); id = supervisorOf.get(id)) reachedFrom.set(id, start);
    if (reachedFrom.get(id) !== start) continue;
    for (; !looped.has(id); id = supervisorOf.get(id)) looped.add(id);
  }
  return looped;
}

const reportsOf = (count) => (count === 1 ? '1 person reports' : `${count} people report`);

const WARNINGS = {
  locationId: ({ after, changed }) =>
    after.active &&
    after.workMode === 'head_office' &&
    !after.locationId &&
    changed('workMode', 'locationId', 'active') &&
    'With no location, every head office punch goes to HR for review.',

  active: ({ before, after, reportCount }) =>
    before?.active &&
    !after.active &&
    [
      'They are signed out at once and cannot clock in, and their pending requests are cancelled.',
      reportCount > 0 &&
        `${reportsOf(reportCount)} to them. HR decides those requests until you choose another supervisor.`,
    ]
      .filter(Boolean)
      .join(' '),

  role: ({ before, after, changed, reportCount }) =>
    before &&
    after.active &&
    after.role === 'employee' &&
    changed('role') &&
    reportCount > 0 &&
    `${reportsOf(reportCount)} to them. They go on deciding those requests and seeing that attendance until you choose another supervisor.`,
};

/**
 * What HR should know before a record goes from `before` (null for a newcomer) to `after`, as sentences by field.
 * `reportCount` is the number of active people whom they supervise.
 */
export function employeeWarnings(before, after, reportCount = 0) {
  const changed = (...fields) => !before || fields.some((field) => before[field] !== after[field]);
  const warnings = Object.entries(WARNINGS).map(([field, warning]) => [
    field,
    warning({ before, after, changed, reportCount }),
  ]);
  return Object.fromEntries(warnings.filter(([, sentence]) => sentence));
}
