export const ACCEPT_SCORE = 0.8;
export const DOUBT_SCORE = 0.6;

/** The verdict's reasons that come from a face check's result. None means that it passed. */
export function faceReasons({ problem, faceScore, livenessPassed, turnedFaceInDoubt }) {
  if (problem) return ['no_face'];
  if (faceScore < DOUBT_SCORE) return ['face_not_recognised'];
  return [
    ...(faceScore < ACCEPT_SCORE || turnedFaceInDoubt ? ['face_uncertain'] : []),
    ...(livenessPassed === false ? ['liveness_failed'] : []),
  ];
}

export function scoreMatch(similarity) {
  const slope = (ACCEPT_SCORE - DOUBT_SCORE) / 0.04;
  return Math.min(1, Math.max(0, ACCEPT_SCORE + (similarity - 0.93) * slope));
}
