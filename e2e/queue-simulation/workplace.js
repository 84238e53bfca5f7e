import { companyFor } from '../../server/testing/testCompany.js';
import { createNetwork } from './network.js';
import { createPhone } from './phone.js';
import { capture, recordsOf, signInReply, trustPhoneFor } from './staff.js';
import { createWorld } from './world.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** One enrolled employee, signed in on one phone at 08:00 on Monday 1 March 2027, for the test `t`. */
export async function workplaceFor(t, hardware) {
  const company = await companyFor(t);
  company.clock.set('2027-03-01T01:00:00Z');
  const world = createWorld(company.clock);
  const network = createNetwork({ world, inject: (request) => company.app.inject(request) });
  const phone = createPhone({ world, network, random: () => 0.5, ...hardware });
  const queue = () => phone.app().queue;

  async function hire() {
    const person = await company.hire();
    await company.enrol(person);
    await trustPhoneFor(company, person, phone.disk);
    return person;
  }

  async function signIn(person) {
    await phone.app().signIn(await signInReply(company, person));
    await world.settle();
  }

  const person = await hire();
  await phone.launch();
  await signIn(person);
  await phone.app().client.api.get('/attendance/today');

  return {
    company,
    world,
    network,
    phone,
    person,
    queue,
    hire,
    signIn,
    entries: () => queue().getState().entries,
    requests: (url) => network.log.filter((request) => request.url === url),
    records: (whose = person) => recordsOf(company.hr, whose, ['2027-03']),

    /** Saves a punch and gives the sender time for its three retries. Gives the pictures taken. */
    async punch(kind = 'in') {
      const { draft, bytes } = capture(phone.disk, { kind });
      await queue().save(draft);
      await world.pass(4000);
      return bytes;
    },

    async reconnect() {
      network.online = true;
      await phone.launch();
      queue().catchUp();
      await world.pass(4000);
    },
  };
}
