import { wallClock } from '../../rules/localTime.js';
import { createBackups } from './backups.js';
import { createNetwork } from './network.js';
import { createPhone } from './phone.js';
import { capture, readHome, signInReply, trustPhoneFor } from './staff.js';
import { createWorld, seededRandom } from './world.js';

const DAY_MS = 86_400_000;
const JAKARTA = 420;

/**
 * Plays one schedule on one phone shared by `people`, then lets each of them sign in on a good network.
 * Gives what truly happened, for `audit`.
 */
export async function playSchedule(company, people, { steps, ...hardware }, sabotage) {
  const world = createWorld(company.clock);
  const network = createNetwork({ world, inject: (request) => company.app.inject(request) });
  const phone = createPhone({ world, network, random: seededRandom(steps.length), ...hardware, ...sabotage });
  const backups = createBackups({ company, people, network });
  const punches = [];
  const signedIn = () =>
    people.find(({ id }) => id === phone.app()?.client.session.current()?.tokens.employeeId);

  function prepare({ faults, ambush }) {
    network.faults = [...faults];
    phone.ambush(ambush?.after, ambush && (() => actions[ambush.mishap.type](ambush.mishap)));
  }

  function nextKind(person) {
    const dateOf = (ms) => wallClock(ms, JAKARTA).date;
    const today = punches.filter(
      (punch) => punch.person === person && dateOf(punch.at) === dateOf(world.now()),
    );
    if (today.length === 2) phone.sleep(DAY_MS);
    return today.length === 1 ? 'out' : 'in';
  }

  const actions = {
    kill: () => phone.kill(),
    reboot: ({ ms }) => phone.reboot(ms),
    sleep: ({ ms, hidden }) => phone.sleep(ms, hidden),
    setClock: ({ errorMs }) => phone.setClock(errorMs),
    goOffline: () => void (network.online = false),
    backUp: backups.take,
    restore: backups.restore,
    readHome: () => void (phone.app() && readHome(phone.app().queue)),
    signOut: () => void phone.app()?.signOut(),

    async signIn({ who }) {
      if (!network.online) return;
      const reply = await world.track(signInReply(company, people[who]));
      phone.app()?.signIn(reply);
    },

    // Timers run for the first minutes only, as they do before a phone's screen goes dark.
    async wait({ ms }) {
      await world.pass(Math.min(ms, 240_000));
      world.jump(ms - 240_000);
    },

    async reconnect(trouble) {
      prepare(trouble);
      network.online = true;
      await phone.launch();
      phone.app()?.queue.catchUp();
    },

    async punch(trouble) {
      await phone.launch();
      if (!signedIn()) await actions.signIn({ who: 0 }).then(world.settle);
      const person = signedIn();
      if (!person) return;
      const kind = nextKind(person);
      // The accuracy tells punches apart on the server, whatever becomes of their ids.
      const mark = 1 + punches.length;
      const { draft, bytes } = capture(phone.disk, { kind, accuracyM: mark });
      const punch = {
        mark,
        person,
        bytes,
        at: world.now(),
        clockError: phone.clockError(),
        boots: phone.boots(),
      };
      punches.push(punch);
      prepare(trouble);
      const { queue } = phone.app();
      queue.save(draft).then(() => (punch.saved = true));
    },
  };

  async function calmDown(who) {
    await actions.reconnect({ faults: [] });
    await actions.signIn({ who });
    await world.pass(5000);
    // As Home does on opening.
    await phone.app().client.api.get('/attendance/today');
  }

  for (const person of people) await trustPhoneFor(company, person, phone.disk);
  await calmDown(0);
  await backups.take();
  for (const step of steps) {
    await actions[step.type](step);
    await world.pass(5000);
    phone.ambush();
  }
  await world.pass(200_000);
  for (const who of people.keys()) await calmDown(who);
  phone.kill();

  const neverRebootedSince = (punch) => hardware.model === 'android' && punch.boots === phone.boots();
  return {
    punches: punches.map((punch) => ({ ...punch, provable: neverRebootedSince(punch) })),
    arrivals: network.stored,
    lostByServer: backups.lost,
    framesLeft: phone.disk.frames.size,
  };
}
