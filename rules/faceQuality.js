export const FACE_PROBLEM_MESSAGES = {
  no_face: 'No face was found. Hold the phone at eye level, with your face in the oval.',
  too_dark: 'The picture is too dark. Face a window or a light.',
  too_far: 'Your face is too small in the picture. Bring the phone closer.',
  blurred: 'The picture is blurred. Wipe the lens and hold the phone still.',
  two_faces: 'There are two faces in the picture. Make sure that only you are close to the camera.',
  not_facing_camera: 'Your head is turned too far. Look straight at the camera.',
  not_same_person: 'The photos do not seem to show the same person. Take all three again.',
};
