import { expectSuccess } from './apiClient.js';

export const PASSWORD = 'kopi susu pagi';
export const reason = 'Checked with the supervisor';

// Who may make a sample's request, which is about the owner's records.
export const SIGNED_IN = ['owner', 'colleague', 'supervisor', 'otherSupervisor', 'hr'];
export const ANYONE = ['nobody', 'deactivated', ...SIGNED_IN];
export const OWNER_AND_SUPERIORS = ['owner', 'supervisor', 'hr'];
export const OWNER_AND_HR = ['owner', 'hr'];
export const SUPERIORS = ['supervisor', 'hr'];
export const OWNER = ['owner'];
export const HR = ['hr'];

/** Samples never repeat a number, date or period, which the server would refuse. */
export function sequence(valueAt) {
  let count = 0;
  return () => valueAt((count += 1));
}
export const next = sequence((count) => count);

export const made = async (reply) => expectSuccess(await reply);
