/** The company's zone: the `chosen` one if given, else the stored one, else this machine's. */
export async function settleTimeZone(db, chosen) {
  const value = chosen ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  const stored = await db
    .insertInto('settings')
    .values({ key: 'timeZone', value })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => ({ value: chosen ?? row.ref('settings.value') })),
    )
    .returning('value')
    .executeTakeFirst();
  return stored.value;
}
