import { availableParallelism } from 'node:os';
import { enrolmentProblem, faceProblem, showOnePerson } from '../../rules/faceQuality.js';
import {
  DOUBT_SCORE,
  LEAD_OVER_COLLEAGUES,
  LOOK_ALIKE_SIMILARITY,
  scoreFace,
} from '../../rules/faceScore.js';
import { answerPrompts, isSurelySamePerson, mayBeTiltedPrint, personInFrame } from '../../rules/liveness.js';
import { blend, similarity } from '../face-engine/descriptor.js';
import { MODEL_VERSION, startFaceEngine } from '../face-engine/faceEngine.js';
import { createCaptureLanes } from './captureLanes.js';
import { fingerprintOf, reflectionOf, repeatsEarlier } from './fingerprint.js';
import { Gallery } from './gallery.js';
import { measureCapture } from './measureCapture.js';
import { readTemplate, writeTemplate } from './template.js';

// About a second of work.
const MAX_WAITING_PICTURES_PER_THREAD = 80;

// The other half of the cores decodes pictures and answers requests. A small machine still gets two threads,
// so that a burst's frames are measured side by side.
function defaultThreads() {
  const cores = availableParallelism();
  return Math.min(8, cores, Math.max(2, Math.ceil(cores / 2)));
}

export async function startFaceCheck({ threads = defaultThreads() } = {}) {
  return createFaceCheck(await startFaceEngine(threads));
}

/**
 * @typedef {object} FaceResult
 * @property {string | null} problem What the person must put right, of FACE_PROBLEM_MESSAGES
 * @property {number | null} faceScore
 * @property {boolean | null} livenessPassed
 * @property {boolean} turnedFaceInDoubt
 * @property {number[]} used The front picture, then one for each step, by place in `[front, ...frames]`
 * @property {{fingerprint: Buffer, reflection: Buffer}} [marks] Of those pictures, when liveness passed
 * @property {boolean} [repeatsEnrolment]
 */

/** Enrols and judges faces with an engine's measurements. It keeps nothing but the approved templates. */
export function createFaceCheck(engine) {
  const gallery = new Gallery();
  const lanes = createCaptureLanes(engine);
  const measureDeeply = (picture) => engine.measure(picture, { deep: true });

  function score(employeeId, enrolled, descriptor) {
    const match = similarity(descriptor, enrolled);
    return scoreFace({
      similarity: match,
      colleagues: gallery.compareWithSample(employeeId, descriptor),
      closestColleague: gallery.closestColleague(employeeId, descriptor, match - LEAD_OVER_COLLEAGUES)
        ?.similarity,
    });
  }

  /** Without this, the employee's photo followed by anyone's head turns would pass. */
  async function identify({ employeeId, references, front }, frame, face) {
    function match(descriptor) {
      const best = Math.max(...references.map((reference) => similarity(descriptor, reference)));
      return {
        similarity: best,
        yaw: face.yaw,
        toFront: similarity(descriptor, front.descriptor),
        colleagueIsCloser: gallery.closestColleague(employeeId, descriptor, best) !== null,
      };
    }
    if (isSurelySamePerson(match(face.descriptor))) return 'same';
    return personInFrame(match(await engine.deepen(frame, face)));
  }

  /**
   * `frames` holds one picture for each of `steps`, or a longer burst. With no steps, liveness is unknown.
   * @returns {Promise<FaceResult>}
   */
  async function judge(lane, { employeeId, template, front: firstFrame, steps, frames }) {
    const enrolled = readTemplate(template);
    const pictures = [firstFrame, ...frames];
    const { front, candidates, strayed, describe } = await measureCapture(lane, steps, pictures);
    const problem = faceProblem(front);
    const faceScore = problem ? null : score(employeeId, enrolled, front.descriptor);
    const result = {
      problem,
      faceScore,
      livenessPassed: null,
      turnedFaceInDoubt: false,
      used: [front, ...candidates.map(([best]) => best)].map(({ index }) => index),
    };
    if (problem || steps.length === 0) return result;
    const posed = !strayed && answerPrompts({ front, steps, candidates, enrolledWidth: enrolled.width });
    if (!posed) return { ...result, livenessPassed: false };
    const answers = await Promise.all(posed.map(describe));

    // The front frame shares the others' light and hair; the template adds other days and angles.
    const references =
      faceScore >= DOUBT_SCORE ? [blend([enrolled, front.descriptor]), enrolled] : [front.descriptor];
    const people = await Promise.all(
      answers.map((answer) => identify({ employeeId, references, front }, pictures[answer.index], answer)),
    );
    if (people.includes('other')) return { ...result, livenessPassed: false };

    const faces = [front, ...answers];
    const marks = { fingerprint: fingerprintOf(faces), reflection: reflectionOf(faces) };
    return {
      ...result,
      livenessPassed: true,
      turnedFaceInDoubt: people.includes('doubt') || mayBeTiltedPrint(enrolled.width, front, steps, answers),
      used: faces.map(({ index }) => index),
      marks,
      repeatsEnrolment: repeatsEarlier(marks, [enrolled.fingerprint]),
    };
  }

  return {
    modelVersion: MODEL_VERSION,

    /** `{ template }`, or `{ problem, photo }` with the index of the photo at fault, if one is. */
    async enrol(photos) {
      const faces = await Promise.all(photos.map(measureDeeply));
      const fault = enrolmentProblem(faces);
      if (fault) return fault;
      const descriptors = faces.map((face) => face.descriptor);
      const agreements = descriptors.map((descriptor, index) =>
        similarity(descriptor, blend(descriptors.toSpliced(index, 1))),
      );
      if (!showOnePerson(agreements)) return { problem: 'not_same_person', photo: null };
      return { template: writeTemplate(faces) };
    },

    /** The template of photos that HR has already approved, or null when none shows a face. */
    async recompute(photos) {
      const faces = (await Promise.all(photos.map(measureDeeply))).filter((face) => face.found);
      return faces.length > 0 ? writeTemplate(faces) : null;
    },

    setTemplate(employeeId, template) {
      gallery.set(employeeId, template && readTemplate(template));
    },

    findLookAlike(employeeId, template) {
      return gallery.closestColleague(employeeId, readTemplate(template), LOOK_ALIKE_SIMILARITY)?.id ?? null;
    },

    judge: (capture) => lanes.run((lane) => judge(lane, capture)),
    surveySelfie: (picture) => engine.surveySelfie(picture),
    isBusy: () => lanes.waitingPerThread() >= MAX_WAITING_PICTURES_PER_THREAD,
    close: () => engine.close(),
  };
}
