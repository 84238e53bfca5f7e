import { addressProblem, tidyAddress } from '../../../rules/serverAddress.js';
import { builtInServerAddress } from '../device/builtInServer';
import { keyValueStore } from '../device/keyValueStore';
import { ApiError } from './ApiError';

const STORAGE_KEY = 'server-address';

function refuse(message) {
  return new ApiError({
    status: 422,
    code: 'bad_server_address',
    message,
    fields: { serverAddress: message },
  });
}

const builtIn = builtInServerAddress && tidyAddress(builtInServerAddress);
let typed = null;

/** True on the web, and in a phone build made with an https EXPO_PUBLIC_SERVER_URL. */
export const serverAddressIsFixed = Boolean(builtIn) && !addressProblem(builtIn);

/** Null on a phone until one is typed. */
export const getServerAddress = () => (serverAddressIsFixed ? builtIn : typed);

export async function loadServerAddress() {
  typed = await keyValueStore.getItem(STORAGE_KEY);
}

export async function setServerAddress(text) {
  const address = tidyAddress(text);
  const problem = addressProblem(address);
  if (problem) throw refuse(problem);
  await keyValueStore.setItem(STORAGE_KEY, address);
  typed = address;
}
