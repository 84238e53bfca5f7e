export const ACCEPT_SCORE = 0.8;
export const DOUBT_SCORE = 0.6;

// No single similarity is a safe cut: people of one background are all closer to each other than
// people at large. So the cut rises with the "crowd", the similarity of the ten most alike colleagues.
const CROWD_SIZE = 10;
const BASE_CUT = 0.473;
const CROWD_WEIGHT = 0.5;
const DOUBT_BAND = 0.028;

// Few colleagues say little about who else looks like this, so a small company is taken to be all look-alikes.
const SMALL_COMPANY = { colleagues: CROWD_SIZE, crowd: 0.904 };
const LARGE_COMPANY = { colleagues: 200, crowd: 0.86 };

/** How many colleagues the crowd is drawn from. More would raise the cut with the company's size alone. */
export const CROWD_SAMPLE = LARGE_COMPANY.colleagues;

/** Two employees whose templates are this similar may be one person. */
export const LOOK_ALIKE_SIMILARITY = 0.94;

const clamp = (value) => Math.min(1, Math.max(0, value));

function leastCrowd(colleagues) {
  const growth =
    Math.log(colleagues / SMALL_COMPANY.colleagues) /
    Math.log(LARGE_COMPANY.colleagues / SMALL_COMPANY.colleagues);
  return SMALL_COMPANY.crowd + (LARGE_COMPANY.crowd - SMALL_COMPANY.crowd) * clamp(growth);
}

function crowdOf(similarities) {
  const nearest = [...similarities].sort((a, b) => b - a).slice(0, CROWD_SIZE);
  return nearest.reduce((sum, similarity) => sum + similarity, 0) / CROWD_SIZE;
}

/**
 * The face score, from 0 to 1, of a face whose `similarity` to the employee's template is known.
 * `colleaguesToFace` and `colleaguesToTemplate` are the similarities of a sample of colleagues to each.
 * `closestColleague` is the best match to the face among all of them, and the employee must equal it.
 */
export function scoreFace({ similarity, colleaguesToFace, colleaguesToTemplate, closestColleague }) {
  const measuredCrowd = (crowdOf(colleaguesToFace) + crowdOf(colleaguesToTemplate)) / 2;
  const crowd = Math.max(measuredCrowd, leastCrowd(colleaguesToFace.length));
  const cut = Math.max(BASE_CUT + CROWD_WEIGHT * crowd, closestColleague);
  const lead = similarity - cut;
  if (lead > 0) return clamp(ACCEPT_SCORE + ((1 - ACCEPT_SCORE) * lead) / (Math.max(1, similarity) - cut));
  return clamp(ACCEPT_SCORE + ((ACCEPT_SCORE - DOUBT_SCORE) * lead) / DOUBT_BAND);
}

/** The verdict's reasons that come from a face check's result. None means that it passed. */
export function faceReasons({ problem, faceScore, livenessPassed, turnedFaceInDoubt }) {
  if (problem) return ['no_face'];
  if (!(faceScore >= DOUBT_SCORE)) return ['face_not_recognised'];
  const reasons = [];
  if (faceScore < ACCEPT_SCORE || turnedFaceInDoubt) reasons.push('face_uncertain');
  if (livenessPassed === false) reasons.push('liveness_failed');
  return reasons;
}
