import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, workplaceFor } from './workplace.js';

const ACCEPTED = '08:40 accepted';
const UNVERIFIED = '08:40 flagged time_unverified';
const nothing = () => {};
const reboot = (phone) => phone.reboot();

// Each punch is made offline at 08:40. `plain` has no native clock.
const CASES = [
  {
    name: 'the clock set to 07:55 and restored before sending',
    before: (phone) => phone.setClock(-45 * MINUTE),
    after: (phone) => phone.setClock(0),
    results: {
      android: '08:40 flagged clock_drift',
      ios: '08:40 flagged clock_drift',
      plain: '08:40 flagged clock_drift',
    },
  },
  { name: 'three hours of sleep after', after: (phone) => phone.sleep(3 * HOUR) },
  { name: 'the clock changed after', after: (phone) => phone.setClock(5 * HOUR) },
  { name: 'a reboot before', before: reboot },
  { name: 'a reboot after', after: reboot },
  {
    name: 'a restart of the app on both sides',
    before: (phone) => phone.kill(),
    after: (phone) => phone.kill(),
    results: { plain: UNVERIFIED },
  },
  {
    name: 'a reboot on both sides',
    before: reboot,
    after: reboot,
    results: { android: UNVERIFIED, ios: UNVERIFIED, plain: UNVERIFIED },
  },
  {
    name: 'sleep on both sides',
    before: (phone) => phone.sleep(10 * MINUTE),
    after: (phone) => phone.sleep(2 * MINUTE),
    results: { plain: UNVERIFIED },
  },
];

for (const { name, before = nothing, after = nothing, results = {} } of CASES) {
  for (const model of ['android', 'ios', 'plain']) {
    const expected = results[model] ?? ACCEPTED;
    test(`${model}, ${name}: ${expected}`, async (t) => {
      const { world, network, phone, punch, reconnect, records } = await workplaceFor(t, { model });
      network.online = false;
      before(phone);
      await phone.launch();
      world.jump(Date.parse('2027-03-01T01:40:30Z') - world.now());
      await punch();
      after(phone);
      await reconnect();
      const [{ localTime, status, reasons }] = await records();
      assert.equal([localTime, status, ...reasons].join(' '), expected);
    });
  }
}
