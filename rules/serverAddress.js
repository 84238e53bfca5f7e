import { object, string } from 'yup';

const HTTPS_ADDRESS = /^https:\/\/([a-z0-9]([a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w.~-]+)*$/i;
const LONGEST_ADDRESS = 200;

/** An address as people type it, such as `hr.example.com/`, in its full form. */
export function tidyAddress(text) {
  const address = text.trim().replace(/\/+$/, '');
  return address.includes('://') ? address.replace(/^https/i, 'https') : `https://${address}`;
}

/** Why a tidy address cannot be the server's, or null. */
export function addressProblem(address) {
  if (/^http:/i.test(address)) return 'The address must start with https://, so that your data is encrypted.';
  const fits = address.length <= LONGEST_ADDRESS && HTTPS_ADDRESS.test(address);
  return fits ? null : 'Enter an address such as hr.example.com.';
}

/** On a phone, such an address means the phone itself. */
export const isLoopback = (address) => /^https:\/\/(localhost|127\.[\d.]+|\[::1\])(:|\/|$)/i.test(address);

export const addressForm = object({
  address: string()
    .default('')
    .transform((text) => tidyAddress(text))
    .test((address, { createError }) => {
      const message = addressProblem(address);
      return !message || createError({ message });
    }),
});
