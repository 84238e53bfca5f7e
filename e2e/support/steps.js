import { readFace } from '../../server/testing/faces.js';

// Steps that several tests take through the screens.

export async function signInWithCode(phone, { email, code }) {
  await phone.press('Use a one-time code');
  await phone.type('Company email', email);
  await phone.type('One-time code', code);
  await phone.press('Sign in');
}

export async function signInWithPassword(phone, { email, password }) {
  await phone.type('Company email', email);
  await phone.type('Password', password);
  await phone.press('Sign in');
}

/** Goes past the offers of a password and a face enrolment, whichever are made, to Home. */
export async function skipToHome(phone) {
  const home = phone.find('tab', 'Home');
  const notNow = phone.find('button', 'Not now');
  await home.or(notNow).first().waitFor();
  while (!(await home.isVisible())) {
    const offer = await notNow.elementHandle();
    await offer.click();
    await offer.waitForElementState('hidden');
    await home.or(notNow).first().waitFor();
  }
}

/** One person's three poses from the London set, for `camera.follow`. Enrol `neutral`, clock in `smiling`. */
export const posesOf = (id, expression = 'smiling') =>
  Object.fromEntries(
    ['front', 'left', 'right'].map((pose) => [pose, readFace(`london/${id}/${expression}_${pose}.jpg`)]),
  );

/** From Home through the map and the face check. The camera shows whatever it was last given. */
export async function clockAtHeadOffice(phone, button = 'Clock in') {
  await phone.press(button);
  await phone.press('Continue');
}

/** Presses a button that downloads a file, and gives `{name, bytes}`. */
export async function downloadBy(phone, button) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.press(button)]);
  const chunks = await (await download.createReadStream()).toArray();
  return { name: download.suggestedFilename(), bytes: Buffer.concat(chunks) };
}
