/** The tone of a punch's or a day's status. Their words are under `attendance.status`. */
export const TONE_OF_STATUS = {
  accepted: 'success',
  completed: 'success',
  open: 'info',
  flagged: 'warning',
  rejected: 'error',
  waiting: 'neutral',
  refused: 'error',
  pending: 'warning',
  absent: 'error',
  leave: 'accent',
  sick: 'accent',
};

export const KIND_LOOKS = {
  in: { icon: 'log-in-outline', tone: 'success' },
  out: { icon: 'log-out-outline', tone: 'info' },
};
