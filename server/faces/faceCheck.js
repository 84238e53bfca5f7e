import { availableParallelism } from 'node:os';
import { scoreMatch } from '../../rules/faceScore.js';
import { followsPrompts } from '../../rules/liveness.js';
import { blend, similarity } from '../face-engine/descriptor.js';
import { MODEL_VERSION, startFaceEngine } from '../face-engine/faceEngine.js';

const toTemplate = (faces) => Buffer.from(blend(faces.map((face) => face.descriptor)).buffer);
const fromTemplate = (template) => new Float32Array(new Uint8Array(template).buffer);

export async function startFaceCheck({ threads = Math.min(4, availableParallelism()) } = {}) {
  const engine = await startFaceEngine(threads);
  const gallery = new Map();
  const measureAll = (pictures) => Promise.all(pictures.map(engine.measure));

  return {
    modelVersion: MODEL_VERSION,
    async enrol(photos) {
      const faces = await measureAll(photos);
      if (faces.includes(null)) return { problem: 'no_face', photo: faces.indexOf(null) };
      if (faces.some((face) => similarity(face.descriptor, faces[0].descriptor) < 0.85))
        return { problem: 'not_same_person', photo: null };
      return { template: toTemplate(faces) };
    },
    async recompute(photos) {
      const faces = (await measureAll(photos)).filter(Boolean);
      return faces.length ? toTemplate(faces) : null;
    },
    setTemplate(employeeId, template) {
      if (template) gallery.set(employeeId, fromTemplate(template));
      else gallery.delete(employeeId);
    },
    findLookAlike(employeeId, template) {
      const own = fromTemplate(template);
      return (
        [...gallery].find(([id, other]) => id !== employeeId && similarity(own, other) >= 0.93)?.[0] ?? null
      );
    },
    async judge({ template, front, steps, frames }) {
      const [face, ...turned] = await measureAll([front, ...frames]);
      if (!face)
        return { problem: 'no_face', faceScore: null, livenessPassed: null, turnedFaceInDoubt: false };
      const samePerson = () =>
        turned.every(({ descriptor }) => similarity(descriptor, face.descriptor) >= 0.87);
      return {
        problem: null,
        faceScore: scoreMatch(similarity(face.descriptor, fromTemplate(template))),
        livenessPassed: steps.length ? followsPrompts(face, steps, turned) && samePerson() : null,
        turnedFaceInDoubt: false,
      };
    },
    isBusy: () => engine.backlog() > 64 * threads,
    close: engine.close,
  };
}
