// Yaw is in degrees, and positive toward the person's own left.
const DIRECTIONS = { left: 1, right: -1 };
const MAX_FRONT_YAW = 15;
const MAX_FRONT_DRIFT = 14;
const MIN_TURN = 17;
const MIN_TURNED_YAW = 10;

// A tilted print narrows far faster than a head that turns by as much, which keeps a ratio near 1.
const MIN_WIDTH_RATIO = 0.95;
const MIN_ENROLLED_WIDTH_RATIO = 0.93;

// A bent print can be rocked across straight, so a turn that ends near straight is held to more.
const SHALLOW_TURN = { yaw: 20, maxStartYaw: 10, minEnrolledWidthRatio: 0.96 };

// Similarities of a prompted frame to the employee. A turn hides part of the face, so the cut for both
// recognisers is lower than a small company's cut for the first frame. dlib alone reads higher.
const SURE_BY_QUICK_MATCH = 0.955;
const SAME_PERSON = 0.906;
const OTHER_PERSON = 0.88;

const facesCamera = ({ yaw }) => Math.abs(yaw) <= MAX_FRONT_YAW;

/** How wide a measured face would be if it faced the camera. */
export const straightWidth = ({ breadth, yaw }) => breadth / Math.cos((yaw * Math.PI) / 180);

const isBackToFront = (front, face) => facesCamera(face) && Math.abs(face.yaw - front.yaw) <= MAX_FRONT_DRIFT;

function isRealTurn(front, face, direction) {
  return (
    face.yaw * direction >= MIN_TURNED_YAW &&
    (face.yaw - front.yaw) * direction >= MIN_TURN &&
    straightWidth(face) / straightWidth(front) >= MIN_WIDTH_RATIO
  );
}

/** Whether the measured `faces` show a real head doing each of `steps`, starting from `front`. */
export function followsPrompts(front, steps, faces) {
  const answers = (step, face) =>
    step === 'front' ? isBackToFront(front, face) : isRealTurn(front, face, DIRECTIONS[step]);
  return (
    facesCamera(front) &&
    steps.some((step) => step !== 'front') &&
    faces.length === steps.length &&
    faces.every((face, index) => face.found && answers(steps[index], face))
  );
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
    return ratio < SHALLOW_TURN.minEnrolledWidthRatio || Math.abs(front.yaw) > SHALLOW_TURN.maxStartYaw;
  });
}

/** Whether the quick recogniser alone leaves no doubt about who is in a prompted frame. */
export const isSurelySamePerson = ({ similarity, colleagueIsCloser }) =>
  similarity >= SURE_BY_QUICK_MATCH && !colleagueIsCloser;

/** Who is in a prompted frame, by both recognisers: 'same', 'doubt' or 'other'. */
export function personInFrame({ similarity, colleagueIsCloser }) {
  if (similarity >= SAME_PERSON && !colleagueIsCloser) return 'same';
  return similarity >= OTHER_PERSON ? 'doubt' : 'other';
}
