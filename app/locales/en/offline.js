export default {
  couldNotSave: 'Could not save this on your phone. Free some storage space and try again.',
  acknowledge: 'Got it',
  nameUnknown: 'A deactivated account',
  kind: { in: 'Clock-in', out: 'Clock-out', unknown: 'A saved punch' },
  outcome: {
    waiting: 'Will send when online',
    accepted: 'Accepted',
    flagged: 'HR will review it',
    duplicate: 'Already recorded',
    rejected: 'Rejected',
    refused: 'Not sent',
    unreadable: 'Cannot be read',
  },
  advice: {
    rejected: 'If you were at work, tell HR, who can put it right.',
    refused: 'Show this to HR, who can enter the time for you.',
    duplicate: 'If that time is wrong, propose another from that day in Attendance.',
    signedOut: 'HR can enter the time, and remove this by signing in on this phone.',
    forHr:
      'It is sent if the account is active again and signs in here. Otherwise enter the time, then remove it.',
    unreadable:
      'It is damaged, or was saved by a newer version of the app. Check your history, and tell HR if a time is missing.',
  },
  banner: {
    attention: {
      title_one: '1 punch was not recorded',
      title_other: '{{count}} punches were not recorded',
      message: 'See why, and what to do.',
    },
    sending: {
      title_one: 'Sending 1 punch',
      title_other: 'Sending {{count}} punches',
      message: 'Keep the app open for a moment.',
    },
    waiting: {
      title_one: '1 punch saved on this phone',
      title_other: '{{count}} punches saved on this phone',
      message: 'Will send when online',
    },
    flagged: {
      title_one: 'HR will review 1 punch',
      title_other: 'HR will review {{count}} punches',
      message: 'See why.',
    },
    duplicate: {
      title_one: '1 punch was already recorded',
      title_other: '{{count}} punches were already recorded',
      message: 'The time already recorded stands.',
    },
    sent: {
      title_one: '1 punch sent',
      title_other: '{{count}} punches sent',
      message: 'Accepted at the time you clocked.',
    },
    offline: { title: 'You are offline', message: 'You can still clock in and out.' },
  },
  sheet: {
    title: 'Saved punches',
    waiting_one: 'It keeps the time you clocked, and is sent when the app is open and online.',
    waiting_other: 'They keep the times you clocked, and are sent in order when the app is open and online.',
    sendNow: 'Send now',
  },
  remove: {
    action: 'Remove from this phone',
    title: 'Remove this punch?',
    message: 'The server may have no record of it. Remove it only after HR has entered the time.',
    confirm: 'Remove',
  },
};
