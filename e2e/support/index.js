import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { startFaceCheck } from '../../server/faces/faceCheck.js';
import { expectSuccess } from '../../server/testing/apiClient.js';
import { MONDAY_MORNING, NO_RATE_LIMITS, startTestCompany } from '../../server/testing/testCompany.js';
import { chromiumPath, launchChromium } from './chromium.js';
import { openPhone } from './phone.js';
import { signInWithPassword, skipToHome } from './steps.js';

export { clockAtHeadOffice, posesOf, signInWithCode, signInWithPassword, skipToHome } from './steps.js';

export const PASSWORD = 'a password for tests';

const root = fileURLToPath(new URL('../..', import.meta.url));
export const webDir = path.resolve(root, process.env.HRIS_TEST_WEB_DIR || 'web');

/** For node:test's `skip` option. */
export const skipWithoutBrowser = chromiumPath
  ? false
  : 'no Chromium found; set HRIS_TEST_CHROMIUM to its path';

/** Runs on from `start`, so that no test depends on the hour or the day at which it is run. */
function createRunningClock(start) {
  let offset = Date.parse(start) - Date.now();
  return {
    now: () => Date.now() + offset,
    set: (instant) => void (offset = Date.parse(instant) - Date.now()),
    advance: (ms) => void (offset += ms),
  };
}

/** Chromium for the length of the test `t`. Gives a function that opens a phone on a server's address. */
export async function browserFor(t) {
  if (!existsSync(path.join(webDir, 'index.html')))
    throw new Error(`No web build in ${webDir}. Run: npm run build:web -w app`);
  const browser = await launchChromium();
  const phones = [];
  t.after(() => Promise.all(phones.map((phone) => phone.close())).finally(() => browser.close()));

  return async (url, options) => {
    phones.push(await openPhone(browser, url, options));
    return phones.at(-1);
  };
}

/**
 * A test company (see startTestCompany) that serves the web build over TLS, with Chromium, for the length of
 * the test `t`. Its clock runs from Monday 1 March 2027, 08:02 in Jakarta, and each phone's clock starts level
 * with it. `realFaces` uses the real face engine in place of the scripted one.
 */
export async function companyInBrowser(
  t,
  { realFaces, clock = createRunningClock(MONDAY_MORNING), ...options } = {},
) {
  const faceCheck = realFaces ? await startFaceCheck() : undefined;
  const company = await startTestCompany({
    clock,
    faceCheck,
    listen: true,
    webDir,
    allowBrowserClocking: true,
    rateLimits: NO_RATE_LIMITS,
    ...options,
  });
  t.after(async () => {
    await company.stop();
    await faceCheck?.close();
  });
  const open = await browserFor(t);

  /** A phone at Sign-in. See openPhone for the options. */
  const newPhone = (phoneOptions) =>
    open(company.url, { clockOffsetMs: clock.now() - Date.now(), ...phoneOptions });

  return {
    ...company,
    newPhone,
    /**
     * A phone on which `person` has signed in and reached Home. It gives them a password, unless they have
     * `password` already, because signing in by HR's code would end the session of their API client.
     */
    async phoneOf(person, { password = PASSWORD, ...phoneOptions } = {}) {
      const { hasPassword } = expectSuccess(await person.get('/me'));
      if (!hasPassword) expectSuccess(await person.put('/me/password', { password }));
      const phone = await newPhone(phoneOptions);
      await signInWithPassword(phone, { email: person.email, password });
      await skipToHome(phone);
      return phone;
    },
  };
}

/** A person's punches in the month in which the test company's clock starts. */
export const punchesOf = async (person) =>
  (await person.get('/attendance?month=2027-03')).body.items.flatMap((day) => day.records);
