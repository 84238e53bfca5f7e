import assert from 'node:assert/strict';
import path from 'node:path';
import { cameraOf, installCamera } from './fakeCamera.js';

const PATIENCE_MS = 45_000;
const AT_THE_OFFICE = { latitude: -6.2002, longitude: 106.8002, accuracy: 12 };
const SHOTS_DIR = process.env.HRIS_TEST_SCREENSHOTS;

/** Records page errors, policy violations and any request that is not for our server, which is also stopped. */
async function watchForFaults(context, origin) {
  const faults = [];
  context.on('weberror', (error) => faults.push(error.error().stack || String(error.error())));
  context.on(
    'console',
    (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()),
  );
  await context.route(
    (url) => url.origin !== origin,
    (route) => {
      faults.push(`Contacted ${route.request().url()}`);
      return route.abort();
    },
  );
  return faults;
}

/** With HRIS_TEST_SCREENSHOTS set to a folder, saves the screen there in light and dark. Otherwise does nothing. */
async function saveShots(page, name) {
  if (!SHOTS_DIR) return;
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(400);
    await page.screenshot({ path: path.join(SHOTS_DIR, `${name}-${colorScheme}.png`) });
  }
}

/** Runs in the page: moves its wall clock, and leaves timers and elapsed time alone. A test may change the offset. */
function shiftWallClock(offsetMs) {
  window.testClockOffsetMs = offsetMs;
  const RealDate = Date;
  const now = () => RealDate.now() + window.testClockOffsetMs;
  window.Date = new Proxy(RealDate, {
    construct: (target, parts, kind) => Reflect.construct(target, parts.length > 0 ? parts : [now()], kind),
    get: (target, name) => (name === 'now' ? now : target[name]),
  });
}

/** What a person does. Names match whole, or by a RegExp; of several matches the topmost screen's is last. */
function handsOn(page) {
  const shown = (locator) => locator.filter({ visible: true }).last();
  const find = (role, name) => shown(page.getByRole(role, { name, exact: true }));
  const text = (words) => page.getByText(words, { exact: true }).filter({ visible: true });
  const field = (label) => shown(page.getByLabel(label, { exact: true }));
  return {
    find,
    field,
    press: (name, role = 'button') => find(role, name).click(),
    openTab: (name) => find('tab', name).click(),
    type: (label, value) => field(label).fill(value),
    /** Waits for the words, and gives the text that matched. */
    see: (words) => text(words).last().innerText(),
    /** Waits until the words are not on the screen. */
    seeNo: (words) => text(words).first().waitFor({ state: 'detached' }),
  };
}

/**
 * The web app in a phone-sized page of its own. `position: null` denies location, `camera: false` denies the
 * camera, and `initScript` runs in the page first. Other options go to Playwright's context.
 */
export async function openPhone(
  browser,
  url,
  { position = AT_THE_OFFICE, camera = true, clockOffsetMs = 0, initScript, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: SHOTS_DIR ? 2 : 1,
    timezoneId: 'Asia/Jakarta',
    locale: 'en-GB',
    reducedMotion: 'reduce',
    // The server's certificate comes from its own local authority.
    ignoreHTTPSErrors: true,
    geolocation: position ?? undefined,
    permissions: position ? ['geolocation'] : [],
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const faults = await watchForFaults(context, new URL(url).origin);
  await context.addInitScript(installCamera, camera);
  await context.addInitScript(shiftWallClock, clockOffsetMs);
  if (initScript) await context.addInitScript(initScript);
  const page = await context.newPage();
  await page.goto(url);

  return {
    page,
    context,
    ...handsOn(page),
    camera: cameraOf(page),
    shot: (name) => saveShots(page, name),
    setOffline: (offline) => context.setOffline(offline),
    async moveTo(fix) {
      await context.grantPermissions(['geolocation']);
      await context.setGeolocation({ ...AT_THE_OFFICE, ...fix });
    },
    /** Fails if the page threw, broke its security policy or tried another host. */
    async close() {
      await context.close();
      assert.deepEqual(faults, []);
    },
  };
}
