/** Keeps a punch's four frames under 250 KB against a busy background too. */
export const JPEG_QUALITY = 0.75;
