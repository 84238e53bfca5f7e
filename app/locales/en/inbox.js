export default {
  title: 'Inbox',
  withUnread: 'Inbox, {{count}} unread',
  unread: 'Unread',
  unreadCount: '{{count}} unread',
  allRead: 'Nothing unread',
  markAll: 'Mark all as read',
  today: 'Today',
  yesterday: 'Yesterday',
  empty: 'No messages yet',
  emptyWhy: 'Decisions on your punches, face and requests appear here, and so does each new slip.',
};
