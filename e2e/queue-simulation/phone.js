import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createElapsedClock } from '../../app/services/device/createElapsedClock.js';
import { createDisk, launchApp } from './launchApp.js';

const NEVER = new Promise(() => {});
const BOOTING_MS = 30_000;

/**
 * A phone that can be killed, slept and rebooted at any step. `model` is 'android', 'ios' (no boot id) or
 * 'plain' (no native clock, as in a browser). `crystalError` is how fast its clock runs, as a fraction.
 */
export function createPhone({
  world,
  network,
  model = 'android',
  crystalError = 0,
  random,
  tamper,
  tamperClock,
}) {
  const disk = createDisk();
  let boot = { count: 1, at: world.now() - 600_000, slept: 0 };
  let process = null;
  let ambush = null;
  let clockError = 0;

  const counted = (ms) => ms * (1 + crystalError);
  const native = {
    android: {
      read: () => ({ bootId: `${boot.count}`, elapsedMs: counted(world.now() - boot.at), exactBoot: true }),
    },
    ios: { read: () => ({ bootId: 'ios', elapsedMs: counted(world.now() - boot.at), exactBoot: false }) },
    plain: null,
  }[model];

  /** Each disk or network operation passes here before and after it acts. A dead process goes no further. */
  async function checkpoint(own) {
    if (own === process && ambush && ambush.steps-- === 0) {
      const { strike } = ambush;
      ambush = null;
      await world.track(Promise.resolve(strike()).then(() => nextTurn()));
    }
    return own === process ? undefined : NEVER;
  }

  const phone = {
    disk,
    clockError: () => clockError,
    setClock: (errorMs) => void (clockError = errorMs),
    boots: () => boot.count,
    app: () => process?.app,

    /** Starts the app unless it is running. `extra` overrides its parts. */
    async launch(extra) {
      if (process) return;
      const wallTime = () => world.now() + clockError;
      const uptime = () => counted(world.now() - boot.at - boot.slept);
      const own = { clock: createElapsedClock({ native, uptime, wallTime, newId: randomUUID }) };
      const guard =
        (op) =>
        async (...args) => {
          await checkpoint(own);
          try {
            return await op(...args);
          } finally {
            await checkpoint(own);
          }
        };
      own.app = launchApp({
        disk,
        serverAddress: () => 'https://hr.test',
        adapter: guard(network.adapter),
        readElapsed: tamperClock?.(own.clock.read) ?? own.clock.read,
        wallTime,
        platform: model === 'ios' ? 'ios' : 'android',
        setTimer: (callback, ms) => world.setTimer(() => own === process && callback(), ms),
        random,
        guard,
        tamper,
        ...extra,
      });
      process = own;
      own.app.start();
      await world.settle();
    },

    kill() {
      process = null;
    },

    reboot(offForMs = 0) {
      phone.kill();
      world.jump(offForMs);
      boot = { count: boot.count + 1, at: world.now(), slept: 0 };
      world.jump(BOOTING_MS);
    },

    /** With `hidden`, the owner then turns the wall clock back by as much. */
    sleep(ms, hidden = false) {
      process?.clock.interrupt();
      world.jump(ms);
      boot.slept += ms;
      if (hidden) clockError -= ms;
      process?.clock.interrupt();
    },

    /** Calls `strike` in the middle of whatever the app is doing, `steps` checkpoints from now. */
    ambush(steps, strike) {
      ambush = strike && { steps, strike };
    },
  };
  return phone;
}
