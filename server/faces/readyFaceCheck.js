import { Refusal } from '../http/refusal.js';

const RETRY_AFTER_S = 3;

/** The face check, up to date with other servers' approvals. Past its backlog, the phone sends again later. */
export async function readyFaceCheck({ faceCheck, gallery }) {
  await gallery.catchUp();
  if (faceCheck.isBusy()) {
    throw new Refusal(503, 'busy', 'The server is busy. Try again in a moment.', {
      retryAfterS: RETRY_AFTER_S,
    });
  }
  return faceCheck;
}
