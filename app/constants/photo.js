/** Exposure is still settling when the camera says that it is ready. */
export const CAMERA_WARM_UP_MS = 400;

export const JPEG_QUALITY = 0.75;

/** Tried in turn until a picture is small enough. Only a very busy or noisy one gets past the first. */
export const JPEG_QUALITIES = [JPEG_QUALITY, 0.55, 0.35, 0.2];

// With the frames of the longest burst, a punch uploads under 400 KB.
export const FIRST_FRAME = { longSide: 640, mostBytes: 60_000 };
export const BURST_FRAME = { longSide: 400, mostBytes: 25_000 };
