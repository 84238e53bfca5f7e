/** The form's fields as a record has them, with `blank`'s value for any that it lacks. */
export const valuesFrom = (record, blank) =>
  Object.fromEntries(Object.entries(blank).map(([name, value]) => [name, record?.[name] ?? value]));

/** Only what was edited is sent, so that a save cannot undo a change made elsewhere meanwhile. */
export const changesBetween = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => value !== (before[name] ?? null)));
