import fc from 'fast-check';
import { BAD_ANSWERS } from './network.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

// Spans just past the 30 s promise, and just under the 300 s drift limit, are where wrong times would hide.
const span = fc.constantFrom(3000, 45_000, 2 * MINUTE, 4 * MINUTE, 20 * MINUTE, 3 * HOUR, 14 * HOUR);
const step = (type, fields) => fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true });

const fault = fc.constantFrom(
  'none',
  'dropped',
  'timeout',
  'replyLost',
  'slowThere',
  'slowBack',
  'heldUp',
  ...BAD_ANSWERS,
);
const url = fc.constantFrom('/attendance', '/attendance', '/attendance', '/attendance/sent-again');
const aimedFault = fc.record({ name: fault, url }, { noNullPrototype: true });
const faults = fc.array(fc.oneof(fault, aimedFault), { maxLength: 6 });

const mishap = fc.oneof(
  { arbitrary: step('kill'), weight: 3 },
  step('reboot', { ms: span }),
  step('sleep', { ms: span, hidden: fc.boolean() }),
  step('setClock', {
    errorMs: fc.constantFrom(0, 0, 2 * MINUTE, -4 * MINUTE, -45 * MINUTE, 2 * HOUR, -24 * HOUR),
  }),
  step('signOut'),
  // A restore ends every session. Losing the write-ahead log leaves those that were there before.
  { arbitrary: step('restore', { endsSessions: fc.boolean() }), weight: 2 },
  { arbitrary: step('signIn', { who: fc.nat(1) }), weight: 2 },
);

// A punch passes about 80 checkpoints between its first frame and its verdict.
const trouble = {
  faults,
  ambush: fc.option(fc.record({ after: fc.nat(90), mishap }, { noNullPrototype: true }), { freq: 3 }),
};

const anyStep = fc.oneof(
  { arbitrary: step('punch', trouble), weight: 5 },
  { arbitrary: step('reconnect', trouble), weight: 2 },
  { arbitrary: step('goOffline'), weight: 2 },
  { arbitrary: step('wait', { ms: span }), weight: 2 },
  step('backUp'),
  step('readHome'),
  { arbitrary: mishap, weight: 5 },
);

export const schedules = fc.record(
  {
    model: fc.constantFrom('android', 'ios', 'plain'),
    crystalError: fc.constantFrom(0, 40e-6, -40e-6),
    steps: fc.array(anyStep, { minLength: 3, maxLength: 14, size: 'max' }),
  },
  { noNullPrototype: true },
);
