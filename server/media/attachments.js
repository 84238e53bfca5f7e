import { maySeePrivateRecords, maySeeWorkRecords } from '../../rules/access.js';
import { MOST_FRAME_MEGAPIXELS } from '../../rules/documents.js';
import { forbidden, found, refusedField } from '../http/refusal.js';

/** A file may be read by those who may read the record that it is attached to. */
const MAY_READ = {
  attendance: maySeeWorkRecords,
  request: maySeeWorkRecords,
  face: maySeePrivateRecords,
  slip: maySeePrivateRecords,
};

/**
 * @typedef {object} Media A stored file's row. It has no `purpose` or `ownerId` until a record takes it.
 * @property {string} key
 * @property {string} uploaderId
 * @property {string} contentType
 * @property {number} size
 * @property {string} sha256
 * @property {?number} pixels
 * @property {?('attendance' | 'request' | 'face' | 'slip')} purpose
 * @property {?string} ownerId
 * @property {string} createdAt
 */

/** Records a file that is already on disk. */
export const addMedia = (trx, media) => trx.insertInto('media').values(media).execute();

/** A larger picture would hold up everyone's face checks while it is decoded. */
export const isFrameSized = ({ pixels }) => (pixels ?? 0) <= MOST_FRAME_MEGAPIXELS * 1e6;

export const findMedia = (db, keys) =>
  keys.length ? db.selectFrom('media').selectAll().where('key', 'in', keys).execute() : [];

/** Gives files that are still unattached their purpose and owner, which then never change. */
export async function attachMedia(trx, keys, { purpose, ownerId }) {
  if (!keys.length) return;
  await trx
    .updateTable('media')
    .set({ purpose, ownerId })
    .where('key', 'in', keys)
    .where('purpose', 'is', null)
    .execute();
}

/** The upload's row, if `actor` may attach it as asked. `field` names the input that holds the key. */
export async function getAttachable(db, actor, key, { field, purpose, ownerId }) {
  const [file] = await findMedia(db, [key]);
  if (!file) throw refusedField(field, 'unknown_file', 'This file is not on the server. Upload it again.');
  if (file.uploaderId !== actor.id) throw forbidden('A file can be attached only by its uploader.');
  if (file.purpose && (file.purpose !== purpose || file.ownerId !== ownerId)) {
    throw refusedField(field, 'file_in_use', 'This file belongs to another record. Upload it again.');
  }
  return file;
}

/** The file's row, if `viewer` may read it. */
export async function getReadable(db, viewer, key) {
  const row = await db
    .selectFrom('media')
    .leftJoin('employees as owner', 'owner.id', 'media.ownerId')
    .selectAll('media')
    .select('owner.supervisorId')
    .where('key', '=', key)
    .executeTakeFirst();
  const { purpose, ownerId, supervisorId, uploaderId } = found(row, 'file');
  const allowed = purpose
    ? MAY_READ[purpose](viewer, { id: ownerId, supervisorId })
    : uploaderId === viewer.id;
  if (!allowed) throw forbidden();
  return row;
}
