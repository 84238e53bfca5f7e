export const LARGEST_FILE_BYTES = 5 * 1024 * 1024;
export const MOST_MEGAPIXELS = 26;
/** For a picture that the face check reads. The app's largest, a site selfie, has 1.6. */
export const MOST_FRAME_MEGAPIXELS = 3;

export const JPEG = 'image/jpeg';
export const PDF = 'application/pdf';
export const DOCUMENT_TYPES = [PDF, JPEG];

// Pickers also give these for files that may well do. The server tells the type from the content.
const UNCERTAIN_TYPES = ['application/octet-stream', 'image/jpg'];

export const WRONG_FILE_TYPE = 'Use a JPG picture or a PDF.';
export const fileTooLarge = (largestBytes) => `A file can be at most ${largestBytes / 1024 / 1024} MB.`;

/** Why a chosen file cannot be attached, as far as its label tells, or null. */
export function documentProblem({ type, size }) {
  if (![...DOCUMENT_TYPES, ...UNCERTAIN_TYPES].includes(type)) return WRONG_FILE_TYPE;
  if (size === 0) return 'This file is empty. Choose another.';
  if (size > LARGEST_FILE_BYTES) return fileTooLarge(LARGEST_FILE_BYTES);
  return null;
}
