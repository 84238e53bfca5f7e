import { LARGEST_PAGE_SIZE } from '../../rules/paging.js';
import * as s from '../http/schema.js';
import { startMailRounds } from './mailRounds.js';
import { unreadTotal, listMessages, markRead } from './messages.js';

const message = s.object({
  id: s.string,
  about: s.string,
  aboutId: s.nullable(s.string),
  tone: s.oneOf('info', 'success', 'warning', 'error'),
  title: s.string,
  text: s.string,
  createdAt: s.string,
  readAt: s.nullable(s.string),
});

const unread = s.object({ unread: s.integer });

export function inboxRoutes(api, parts) {
  if (parts.mailer) api.addHook('onClose', startMailRounds(parts));

  api.get(
    '/inbox',
    {
      schema: {
        summary: 'One’s own messages, newest first',
        querystring: s.pageQuery(),
        response: { 200: s.pageOf(message) },
      },
    },
    ({ caller, query }) => listMessages(parts.db, caller, query),
  );

  api.get(
    '/inbox/unread',
    { schema: { summary: 'How many of one’s own messages are unread', response: { 200: unread } } },
    ({ caller }) => unreadTotal(parts.db, caller),
  );

  api.post(
    '/inbox/read',
    {
      schema: {
        summary: 'Mark one’s own messages as read: those of `ids`, or all',
        body: s.object({ ids: s.arrayOf(s.id, { minItems: 1, maxItems: LARGEST_PAGE_SIZE }) }),
        response: { 200: unread },
      },
    },
    ({ caller, body }) => markRead(parts, caller, body),
  );
}
