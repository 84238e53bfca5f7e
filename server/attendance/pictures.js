import { JPEG } from '../../rules/documents.js';
import { findMedia } from '../media/attachments.js';

const PROOF_PURPOSES = ['attendance', 'face'];

/**
 * The punch's pictures, as media rows: `{photo, frames, all}`. One that is unknown, someone else's or not a
 * picture is null, so that the punch is still kept.
 */
export async function findPictures(db, employee, { photoKey, liveness }) {
  const frameKeys = liveness?.frameKeys ?? [];
  const all = (await findMedia(db, [photoKey, ...frameKeys].filter(Boolean))).filter(
    ({ uploaderId, contentType, purpose }) =>
      uploaderId === employee.id && contentType === JPEG && (!purpose || PROOF_PURPOSES.includes(purpose)),
  );
  const byKey = (key) => all.find((picture) => picture.key === key) ?? null;
  return { photo: byKey(photoKey), frames: frameKeys.map(byKey), all };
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
