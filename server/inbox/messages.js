import { readPage } from '../db/paging.js';
import { iso } from '../db/values.js';

export const listMessages = (db, reader, page) =>
  readPage(db.selectFrom('messages').selectAll().where('employeeId', '=', reader.id), page, {
    by: ['id'],
    descending: true,
  });

export const unreadTotal = (db, reader) =>
  db
    .selectFrom('messages')
    .select(({ fn }) => fn.countAll().as('unread'))
    .where('employeeId', '=', reader.id)
    .where('readAt', 'is', null)
    .executeTakeFirst();

/** Marks the reader's own messages: those of `ids`, or all of them. */
export async function markRead({ db, clock }, reader, { ids }) {
  await db
    .updateTable('messages')
    .set({ readAt: iso(clock.now()) })
    .where('employeeId', '=', reader.id)
    .where('readAt', 'is', null)
    .$if(ids != null, (all) => all.where('id', 'in', ids))
    .execute();
  return unreadTotal(db, reader);
}
