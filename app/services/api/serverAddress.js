import { builtInServerAddress } from '../device/builtInServer';
import { keyValueStore } from '../device/keyValueStore';
import { ApiError } from './ApiError';

const STORAGE_KEY = 'server-address';
const HTTPS_ADDRESS = /^https:\/\/([a-z0-9]([a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w.~-]+)*$/i;

function refuse(message) {
  return new ApiError({
    status: 422,
    code: 'bad_server_address',
    message,
    fields: { serverAddress: message },
  });
}

function tidy(text) {
  const address = text.trim().replace(/\/+$/, '');
  return address.includes('://') ? address.replace(/^https/i, 'https') : `https://${address}`;
}

const builtIn = builtInServerAddress && tidy(builtInServerAddress);
let typed = null;

/** True on the web, and in a phone build made with an https EXPO_PUBLIC_SERVER_URL. */
export const serverAddressIsFixed = HTTPS_ADDRESS.test(builtIn ?? '');

/** Null on a phone until one is typed. */
export const getServerAddress = () => (serverAddressIsFixed ? builtIn : typed);

export async function loadServerAddress() {
  typed = await keyValueStore.getItem(STORAGE_KEY);
}

export async function setServerAddress(text) {
  const address = tidy(text);
  if (/^http:/i.test(address))
    throw refuse('The address must start with https://, so that your data is encrypted.');
  if (!HTTPS_ADDRESS.test(address)) throw refuse('Enter an address such as hr.example.com.');
  await keyValueStore.setItem(STORAGE_KEY, address);
  typed = address;
}
