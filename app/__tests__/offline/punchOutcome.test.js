import { i18n } from '../../locales';
import { describeOutcome } from '../../utils/punchOutcome';

const outcomeOf = (status, reasons) =>
  describeOutcome(
    { phase: 'answered', record: { kind: 'in', localTime: '08:02', status, reasons } },
    'in',
    i18n.t,
  );

test('a duplicate says that the person is clocked in, and offers no retry', () => {
  expect(outcomeOf('rejected', ['already_clocked_in'])).toMatchObject({
    tone: 'info',
    title: 'Already clocked in',
    canRetry: false,
  });
});

test('failed head turns that no retry can replace do not say "try again"', () => {
  const { notices, canRetry } = outcomeOf('flagged', ['liveness_failed']);
  expect(canRetry).toBe(false);
  expect(JSON.stringify(notices)).not.toMatch(/try again|retry/i);
});

test.each([
  ['other_phone', /your new phone/],
  ['frames_copied', /in person/],
  ['out_of_order', /date and time/],
  ['server_clock', /Nothing is wrong with your phone/],
])('%s tells why, and what to do', (reason, advice) => {
  expect(outcomeOf('flagged', [reason]).notices).toEqual([
    { title: expect.any(String), message: expect.stringMatching(advice) },
  ]);
});
