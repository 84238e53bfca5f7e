import { busy } from '../http/refusal.js';

/** The face check, up to date with other servers' approvals. Past its backlog, the phone sends again later. */
export async function readyFaceCheck({ faceCheck, gallery }) {
  await gallery.catchUp();
  if (faceCheck.isBusy()) throw busy();
  return faceCheck;
}
