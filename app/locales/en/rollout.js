export default {
  title: 'Rollout',
  ready: '{{ready}} of {{total}} ready to clock in',
  location: 'Location',
  everywhere: 'All locations',
  stages: {
    notSignedIn: 'Not signed in',
    notEnrolled: 'No face enrolled',
    awaitingApproval: 'Awaiting approval',
    ready: 'Ready',
  },
  everyoneReady: 'Everyone is ready',
  everyoneReadyWhy:
    'People appear here until they have signed in and, at the head office, have an approved face.',
  nobodyAtStage: 'Nobody at this step',
  nobodyAtStageWhy: 'Tap the number again to see everyone who is not ready.',
  codes: {
    print: 'Print sign-in codes',
    file: 'Sign-in codes',
    about:
      'A strip to cut out for each person who has never signed in: {{where}}. A code works once, for seven days.',
    address: 'Server address for phones',
    addressHint: 'Printed on each strip, as text and as a QR code.',
    loopback: 'Only this computer can reach this address. Enter the one that phones use.',
    confirm: 'Print',
  },
};
