import { randomUUID } from 'node:crypto';
import { hashDeviceId, trustPhone } from '../../server/phones/phones.js';
import { expectSuccess } from '../../server/testing/apiClient.js';
import { freshPicture, OFFICE } from '../../server/testing/samples.js';

const STEPS = ['left', 'front', 'right'];

/** A real sign-in reply for `person`, with tokens that expire. */
export async function signInReply({ hr, nobody }, { id, email }) {
  const { code } = expectSuccess(await hr.post(`/employees/${id}/sign-in-code`));
  return expectSuccess(await nobody.post('/auth/otp/verify', { email, code }));
}

/** As when `person` enrols on the phone with this disk. */
export const trustPhoneFor = ({ parts, clock }, person, { deviceId }) =>
  trustPhone(parts.db, { actor: null, now: clock.now() }, person.id, hashDeviceId(deviceId));

/** The person reads their verdicts on a Home that holds them, after which only the receipts are kept. */
export async function readHome(queue) {
  const answered = queue.getState().entries.filter(({ record }) => record);
  for (const entry of answered) await queue.markSeen(entry);
  await queue.forgetAnswered(answered.map(({ id }) => id));
}

/** Takes a head office punch's four pictures onto `disk`. Gives its draft, and the pictures' bytes. */
export function capture(disk, { kind = 'in', accuracyM = 12, pictures = Array.from({ length: 4 }) } = {}) {
  const bytes = pictures.map((picture) => freshPicture(picture));
  const [photoUri, ...frameUris] = bytes.map((picture) => {
    const uri = `camera://${randomUUID()}`;
    disk.camera.set(uri, picture);
    return uri;
  });
  const position = { lat: OFFICE.latitude, lng: OFFICE.longitude, accuracyM, mocked: false };
  return {
    bytes,
    draft: { kind, position, photoUri, liveness: { steps: STEPS, frameUris }, utcOffsetMinutes: 420 },
  };
}

/** Whether the server holds exactly these pictures for the record, in order. */
export async function holdsPictures(hr, { photoKey, liveness }, bytes) {
  const held = await Promise.all([photoKey, ...liveness.frameKeys].map((key) => hr.get(`/media/${key}`)));
  return held.length === bytes.length && held.every((reply, index) => reply.bytes.equals(bytes[index]));
}

/** A person's records in these months (`YYYY-MM`), oldest first. */
export async function recordsOf(hr, { id }, months) {
  const pages = await Promise.all(
    months.map((month) => hr.get(`/attendance?month=${month}&employeeId=${id}`)),
  );
  const records = pages.flatMap((page) => expectSuccess(page).items.flatMap((day) => day.records));
  return records.sort((a, b) => a.timestamp.localeCompare(b.timestamp));
}
