export default {
  leaveBalance: 'Leave balance',
  email: 'Email',
  notSet: 'Not set',
  employment: 'Employment',
  keptByHr: 'Ask HR to change these',
  security: 'Security',
  facts: {
    employeeNo: 'Employee number',
    workMode: 'Work mode',
    location: 'Location',
    supervisor: 'Supervisor',
    role: 'Role',
  },
  contact: {
    title: 'Contact details',
    phone: 'Phone',
    emergency: 'Emergency contact',
    emergencyHint: 'A name and a phone number',
    saved: 'Contact details saved',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    forgotten: 'Forgotten it? Sign in again with a one-time code.',
    effect: 'Saving signs you out on your other devices.',
  },
  face: {
    title: 'Face enrolment',
    status: { none: 'Not enrolled', pending: 'Pending approval', approved: 'Approved', rejected: 'Rejected' },
    advice: {
      none: 'Enrol your face to clock in',
      pending: 'HR has your photos',
      approved: 'Take new photos if your look has changed',
      rejected: 'Take new photos',
    },
    newerPending: 'Your new photos are pending approval',
    rejectedBecause: 'HR rejected your last photos: {{reason}}',
  },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  signOut: {
    action: 'Sign out',
    anyway: 'Sign out anyway',
    title: 'Sign out?',
    message: 'You will need your password or a one-time code to sign in again.',
    noPassword: 'You have no password yet, so you will need a new one-time code to sign in again.',
    unsent_one:
      '1 punch has not been sent. It stays on this device, and is sent only when you sign in here again.',
    unsent_other:
      '{{count}} punches have not been sent. They stay on this device, and are sent only when you sign in here again.',
  },
};
