import { tokenStore } from '../device/tokenStore';
import { toUploadPart } from '../device/uploadPart';
import { setTimer } from '../offline/setTimer';
import { timekeeper } from '../offline/timekeeper';
import { createClient } from './createClient';
import { getServerAddress, loadServerAddress } from './serverAddress';
import { LARGEST_PAGE_SIZE } from '../../../rules/paging.js';

export { ApiError } from './ApiError';
export { getServerAddress, serverAddressIsFixed, setServerAddress } from './serverAddress';

export const client = createClient({
  serverAddress: getServerAddress,
  tokenStore,
  timekeeper,
  toUploadPart,
  setTimer,
});
export const { api, postFile, uploadFile, signOut } = client;

/** Takes the reply of a sign-in route. */
export const startSession = client.session.start;

/** Calls back with `{ code, message, employeeId }` when the server ends the session. Returns the unsubscribe. */
export const onSessionEnded = client.session.onEnded;

/** Call once at launch, before any request. Needs no network. Gives the signed-in employee's id, or null. */
export async function restoreSession() {
  await Promise.all([loadServerAddress(), timekeeper.restore()]);
  return client.session.restore();
}

/** Every item of a short list, such as the company's locations. */
export async function fetchAllPages(url, cursor) {
  const { items, next } = (await api.get(url, { params: { cursor, limit: LARGEST_PAGE_SIZE } })).data;
  return next ? [...items, ...(await fetchAllPages(url, next))] : items;
}
