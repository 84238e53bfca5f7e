import { isBurst } from '../../rules/burst.js';
import { JPEG } from '../../rules/documents.js';
import { findMedia, isFrameSized } from '../media/attachments.js';

const PROOF_PURPOSES = ['attendance', 'face'];

/**
 * The punch's pictures, as media rows: `{photo, frames, all}`. One that is unknown, someone else's, too large
 * or not a picture is null, so that the punch is still kept.
 */
export async function findPictures(db, employee, { photoKey, liveness }) {
  const frameKeys = liveness?.frameKeys ?? [];
  const all = (await findMedia(db, [photoKey, ...frameKeys].filter(Boolean))).filter(
    (file) =>
      file.uploaderId === employee.id &&
      file.contentType === JPEG &&
      isFrameSized(file) &&
      (!file.purpose || PROOF_PURPOSES.includes(file.purpose)),
  );
  const byKey = (key) => all.find((picture) => picture.key === key) ?? null;
  return { photo: byKey(photoKey), frames: frameKeys.map(byKey), all };
}

/** The frame that ends each step's share of a burst, by when the person has most likely done the step. */
function spreadOver(steps, frames) {
  const present = frames.filter(Boolean);
  return steps.map((_, step) => present[Math.ceil(((step + 1) * present.length) / steps.length) - 1] ?? null);
}

/**
 * `{kept: {photo, frames}, discarded}` for a burst, with one frame kept a step; nothing for other captures.
 * `used` is the face check's choice, when it judged the burst.
 */
export function thinBurst({ photo, frames, all }, steps, used) {
  if (!isBurst(steps, frames)) return {};
  const sent = [photo, ...frames];
  const kept = used?.map((index) => sent[index]) ?? [photo, ...spreadOver(steps, frames)];
  return {
    kept: { photo: kept[0], frames: kept.slice(1) },
    discarded: all.filter((picture) => !kept.includes(picture)),
  };
}

/** Whether any picture's exact bytes already served in a punch or an enrolment, anyone's. */
export async function wereUsedBefore(db, pictures) {
  if (!pictures.length) return false;
  const digests = pictures.map(({ sha256 }) => sha256);
  const used = await db
    .selectFrom('media')
    .select('key')
    .where('sha256', 'in', digests)
    .where('purpose', 'in', PROOF_PURPOSES)
    .limit(1)
    .executeTakeFirst();
  return Boolean(used);
}
