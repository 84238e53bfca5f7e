export const ACCEPT_SCORE = 0.8;
export const DOUBT_SCORE = 0.6;

// No single similarity is a safe cut: people of one background are all closer to each other than people
// at large. So the cut rises with the face's "crowd", its similarity to the ten most alike colleagues.
const CROWD_SIZE = 10;
const BASE_CUT = 0.479;
const CROWD_WEIGHT = 0.5;
const DOUBT_BAND = 0.038;

// Few colleagues say little about who else looks like this, so a small company is taken to be all look-alikes.
const SMALL_COMPANY = { colleagues: CROWD_SIZE, crowd: 0.898 };
const LARGE_COMPANY = { colleagues: 200, crowd: 0.848 };

// The employee must match at least as well as every colleague, and clearly better unless the match is strong.
export const LEAD_OVER_COLLEAGUES = 0.015;
const STRONG_MATCH = 0.94;

/** How many colleagues the crowd is drawn from. More would raise the cut with the company's size alone. */
export const CROWD_SAMPLE = LARGE_COMPANY.colleagues;

/** Two employees whose templates are more similar than this may be one person. */
export const LOOK_ALIKE_SIMILARITY = STRONG_MATCH;

const clamp = (value) => Math.min(1, Math.max(0, value));

function crowdOf(similarities) {
  const nearest = [...similarities].sort((a, b) => b - a).slice(0, CROWD_SIZE);
  const measured = nearest.reduce((sum, similarity) => sum + similarity, 0) / CROWD_SIZE;
  const growth =
    Math.log(similarities.length / SMALL_COMPANY.colleagues) /
    Math.log(LARGE_COMPANY.colleagues / SMALL_COMPANY.colleagues);
  const assumed = SMALL_COMPANY.crowd + (LARGE_COMPANY.crowd - SMALL_COMPANY.crowd) * clamp(growth);
  return Math.max(measured, assumed);
}

/**
 * The face score, from 0 to 1, out of a face's similarities: to the employee's template, to a sample of
 * `colleagues`, and to the closest of all colleagues, if one comes within the lead.
 */
export function scoreFace({ similarity, colleagues, closestColleague = 0 }) {
  const cut = Math.max(
    BASE_CUT + CROWD_WEIGHT * crowdOf(colleagues),
    closestColleague,
    Math.min(closestColleague + LEAD_OVER_COLLEAGUES, STRONG_MATCH),
  );
  const lead = similarity - cut;
  const slope = lead > 0 ? (1 - ACCEPT_SCORE) / (1 - cut) : (ACCEPT_SCORE - DOUBT_SCORE) / DOUBT_BAND;
  return clamp(ACCEPT_SCORE + slope * lead);
}

/** The verdict's reasons that come from a face check's result. None means that it passed. */
export function faceReasons({ problem, faceScore, livenessPassed, turnedFaceInDoubt }) {
  if (problem) return ['no_face'];
  // Negated, so that a score that is not a number is refused too.
  if (!(faceScore >= DOUBT_SCORE)) return ['face_not_recognised'];
  const reasons = [];
  if (faceScore < ACCEPT_SCORE || turnedFaceInDoubt) reasons.push('face_uncertain');
  if (livenessPassed === false) reasons.push('liveness_failed');
  return reasons;
}
