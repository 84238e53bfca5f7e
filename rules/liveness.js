// Yaw is in degrees, and positive toward the person's own left.
export const DIRECTIONS = { left: 1, right: -1 };
const MAX_FRONT_YAW = 18;
const MAX_FRONT_DRIFT = 14;
const MIN_TURN = 17;
const MIN_TURNED_YAW = 10;

// A tilted print narrows far faster than a head that turns by as much, which keeps a ratio near 1.
const MIN_WIDTH_RATIO = 0.95;
const MIN_ENROLLED_WIDTH_RATIO = 0.93;

// A close lens or a raised chin can make the frontal frames read too wide, which the enrolled face shows up.
const BASELINE = { leastShare: 0.96, overEnrolled: 1.04 };

// A bent print can be rocked across straight, so a turn that ends near straight is held to more.
const SHALLOW_TURN = { yaw: 20, maxStartYaw: 10, fromStraight: 0.96, fromAside: 1 };

// Similarities of a prompted frame to the employee. A turn hides part of the face, so the cut for both
// recognisers is lower than a small company's cut for the first frame. dlib alone reads higher.
const SURE_BY_QUICK_MATCH = 0.955;
const SAME_PERSON = 0.914;
const OTHER_PERSON = 0.88;
// A far turn can be less like the template than like the front frame, which shares its light and hair.
const FAR_TURN = { yaw: 42, sameAsFront: 0.888 };

export const facesCamera = ({ yaw }) => Math.abs(yaw) <= MAX_FRONT_YAW;

/** How wide a measured face would be if it faced the camera. */
export const straightWidth = ({ breadth, yaw }) => breadth / Math.cos((yaw * Math.PI) / 180);

const meanWidth = (faces) => faces.reduce((sum, face) => sum + straightWidth(face), 0) / faces.length;

const isBackToFront = (front, face) => facesCamera(face) && Math.abs(face.yaw - front.yaw) <= MAX_FRONT_DRIFT;

const isTurned = (front, face, direction) =>
  face.yaw * direction >= MIN_TURNED_YAW && (face.yaw - front.yaw) * direction >= MIN_TURN;

/** What a turn's width is held against: that of the frontal frames, or a little less if the enrolled face's is. */
function baselineWidth(frontalFaces, enrolledWidth) {
  const width = meanWidth(frontalFaces);
  return Math.min(width, Math.max(width * BASELINE.leastShare, enrolledWidth * BASELINE.overEnrolled));
}

/**
 * The face that answers each of `steps`, if they show a real head doing them from `front`; otherwise null.
 * `candidates[i]` holds the measured faces that may answer step i. A turn is judged on all of its faces
 * together, so that one lucky frame decides nothing.
 */
export function answerPrompts({ front, steps, candidates, enrolledWidth }) {
  if (!facesCamera(front) || steps.every((step) => step === 'front')) return null;
  const posed = (step, shows) => candidates[step].filter((face) => face.found && shows(face));
  const backToFront = steps.map((pose, step) =>
    pose === 'front' ? posed(step, (face) => isBackToFront(front, face)) : [],
  );
  const frontal = [front, ...backToFront.flat()];
  const leastWidth = MIN_WIDTH_RATIO * baselineWidth(frontal, enrolledWidth);

  const answers = steps.map((pose, step) => {
    if (pose === 'front') return backToFront[step][0];
    // A hand-held phone drifts, so any frontal frame may show where the turn began.
    const turned = posed(step, (face) => frontal.some((from) => isTurned(from, face, DIRECTIONS[pose])));
    // The answer is the face to be recognised, so a print cannot lean on a real head in the next frame.
    return meanWidth(turned) >= leastWidth && turned.find((face) => straightWidth(face) >= leastWidth);
  });
  return answers.every(Boolean) ? answers : null;
}

/**
 * A print that is tilted from the first frame on does not narrow much further, but is narrower than the
 * enrolled face. Another lens or distance can do a little of that too, so it is a doubt and not a failure.
 */
export function mayBeTiltedPrint(enrolledWidth, front, steps, faces) {
  const turns = faces.filter((_, index) => steps[index] !== 'front');
  return turns.some((face) => {
    const ratio = straightWidth(face) / enrolledWidth;
    if (Math.abs(face.yaw) >= SHALLOW_TURN.yaw) return ratio < MIN_ENROLLED_WIDTH_RATIO;
    const startedAside = Math.abs(front.yaw) > SHALLOW_TURN.maxStartYaw;
    return ratio < (startedAside ? SHALLOW_TURN.fromAside : SHALLOW_TURN.fromStraight);
  });
}

/** Whether the quick recogniser alone leaves no doubt about who is in a prompted frame. */
export const isSurelySamePerson = ({ similarity, colleagueIsCloser }) =>
  similarity >= SURE_BY_QUICK_MATCH && !colleagueIsCloser;

/** Who is in a prompted frame, by both recognisers: 'same', 'doubt' or 'other'. */
export function personInFrame({ similarity, colleagueIsCloser, yaw, toFront }) {
  const matchesFront = Math.abs(yaw) >= FAR_TURN.yaw && toFront >= FAR_TURN.sameAsFront;
  if ((similarity >= SAME_PERSON || matchesFront) && !colleagueIsCloser) return 'same';
  return similarity >= OTHER_PERSON ? 'doubt' : 'other';
}
