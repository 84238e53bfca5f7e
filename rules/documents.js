export const LARGEST_FILE_BYTES = 5 * 1024 * 1024;
export const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg'];

// Pickers also give these for files that may well do. The server tells the type from the content.
const UNCERTAIN_TYPES = ['application/octet-stream', 'image/jpg'];

/** Why a chosen file cannot be attached, as far as its label tells, or null. */
export function documentProblem({ type, size }) {
  if (![...DOCUMENT_TYPES, ...UNCERTAIN_TYPES].includes(type)) return 'Use a JPG picture or a PDF.';
  if (size === 0) return 'This file is empty. Choose another.';
  if (size > LARGEST_FILE_BYTES) return `A file can be at most ${LARGEST_FILE_BYTES / 1024 / 1024} MB.`;
  return null;
}
