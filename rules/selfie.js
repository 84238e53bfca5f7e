import { DARKEST_USABLE } from './faceQuality.js';

// Between the lightest and darkest part of a picture, out of 255.
const LEAST_CONTRAST = 12;

function selfieProblem({ found, brightness, contrast }) {
  if (brightness !== null && brightness < DARKEST_USABLE) return 'too_dark';
  return !found && contrast < LEAST_CONTRAST ? 'blank' : null;
}

/**
 * A surveyed site selfie's `reason`, if any, and the `problem` that the person can put right. A picture that
 * shows something but no face is left to HR: a helmet and mask can hide an honest one.
 */
export function judgeSelfie(survey) {
  const problem = selfieProblem(survey);
  if (problem) return { reason: 'no_face', problem };
  return { reason: survey.found ? null : 'selfie_without_face', problem };
}
