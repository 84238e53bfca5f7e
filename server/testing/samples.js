import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const OFFICE = { name: 'Head Office', latitude: -6.2, longitude: 106.8, radiusM: 100 };

const GREY = await sharp({ create: { width: 48, height: 64, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

/** The same picture in bytes never seen before: decoders ignore what follows a JPEG's end. */
export const freshPicture = (jpeg = GREY) => Buffer.concat([jpeg, randomBytes(12)]);

export const samplePdf = () => Buffer.from(`%PDF-1.4\n% ${randomUUID()}\n%%EOF\n`);

/** What an honest phone at the office sends for a punch made at `time`, without its pictures. */
export function honestPunch(time, { sentAfterMs = 0, ...fields } = {}) {
  const at = (elapsedMs) => ({ bootId: '41', elapsedMs });
  return {
    id: randomUUID(),
    kind: 'in',
    timestamp: new Date(time).toISOString(),
    lat: OFFICE.latitude,
    lng: OFFICE.longitude,
    accuracyM: 12,
    mocked: false,
    platform: 'android',
    offlineQueued: false,
    clock: {
      scanned: at(4_990_000),
      captured: at(5_000_000),
      sent: at(5_000_000 + sentAfterMs),
      synced: null,
    },
    ...fields,
  };
}

/** Uploads the front picture and one for each prompt, and returns them as a punch's fields. */
export async function uploadCapture(
  client,
  pictures = [GREY, GREY, GREY, GREY],
  steps = ['left', 'front', 'right'],
) {
  const keys = [];
  for (const picture of pictures) keys.push(await client.upload(freshPicture(picture)));
  return { photoKey: keys[0], liveness: { steps, frameKeys: keys.slice(1) } };
}
