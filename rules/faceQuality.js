export const FACE_PROBLEM_MESSAGES = {
  no_face: 'No face was found. Hold the phone at eye level, with your face in the oval.',
  too_dark: 'The picture is too dark. Face a window or a light.',
  blank: 'The picture shows nothing. Uncover the lens and take it again.',
  too_far: 'Your face is too small in the picture. Bring the phone closer.',
  blurred: 'The picture is blurred. Wipe the lens and hold the phone still.',
  two_faces: 'There are two faces in the picture. Make sure that only you are close to the camera.',
  not_facing_camera: 'Your head is turned too far. Look straight at the camera.',
  not_same_person: 'The photos do not seem to show the same person. Take all three again.',
};

export const DARKEST_USABLE = 28;

// Lenient on purpose: a merely poor picture is still recognised, and a refusal costs an honest person a retry.
const USABLE = {
  brightness: DARKEST_USABLE,
  pixelsAcross: 56,
  shareOfPicture: 0.15,
  sharpness: 0.225,
  secondFace: 0.8,
};

// An enrolment needs one photo that faces the camera. The others may be turned, short of a profile.
const ENROLMENT = { facingYaw: 28, widestYaw: 58, agreement: 0.87 };

/** What the person must put right in a picture that the face engine measured, or null. */
export function faceProblem(face) {
  if (face.brightness !== null && face.brightness < USABLE.brightness) return 'too_dark';
  if (!face.found) return 'no_face';
  if (face.pixelsAcross < USABLE.pixelsAcross || face.shareOfPicture < USABLE.shareOfPicture)
    return 'too_far';
  if (face.secondFace > USABLE.secondFace) return 'two_faces';
  if (face.sharpness < USABLE.sharpness) return 'blurred';
  return null;
}

/** The first fault in an enrolment's measured photos as `{ problem, photo }`, or null. */
export function enrolmentProblem(faces) {
  const problems = faces.map(faceProblem);
  const photo = problems.findIndex(Boolean);
  if (photo >= 0) return { problem: problems[photo], photo };

  const turns = faces.map(({ yaw }) => Math.abs(yaw));
  const widest = Math.max(...turns);
  if (widest > ENROLMENT.widestYaw || Math.min(...turns) > ENROLMENT.facingYaw) {
    return { problem: 'not_facing_camera', photo: turns.indexOf(widest) };
  }
  return null;
}

/** `agreements` holds each enrolment photo's similarity to the others together. */
export const showOnePerson = (agreements) =>
  agreements.every((agreement) => agreement >= ENROLMENT.agreement);
