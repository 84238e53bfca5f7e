// Measures the pictures of one capture, and of a burst only those that its verdict rests on.
import { isBurst, planBurst } from '../../rules/burst.js';
import { faceProblem } from '../../rules/faceQuality.js';
import { facesCamera } from '../../rules/liveness.js';

/** The first of `fronts` that is usable and faces the camera; failing that the first usable, or the first. */
async function measureFront(fronts, measure) {
  const tried = [];
  for (const index of fronts) {
    const face = await measure(index, { deep: true });
    if (!faceProblem(face) && facesCamera(face)) return face;
    tried.push(face);
  }
  return tried.find((face) => !faceProblem(face)) ?? tried[0];
}

/**
 * `pictures` are the first frame and all that follow. Gives `{ front, candidates, strayed }` as `planBurst`
 * describes them, but as measured faces, each with its `index` in `pictures`. `describe(face)` makes sure of
 * a candidate's descriptor.
 */
export async function measureCapture(engine, steps, pictures) {
  const glances = isBurst(steps, pictures.slice(1))
    ? await Promise.all(pictures.map((picture) => engine.glance(picture)))
    : null;
  const plan = glances
    ? planBurst(
        steps,
        glances.map(({ yaw }) => yaw),
      )
    : { fronts: [0], candidates: steps.map((_, step) => [step + 1]), strayed: false };

  const measure = async (index, options) => ({
    ...(await engine.measure(pictures[index], { squares: glances?.[index].squares, ...options })),
    index,
  });
  const [front, ...candidates] = await Promise.all([
    measureFront(plan.fronts, measure),
    ...plan.candidates.map((indexes) =>
      Promise.all(indexes.map((index, place) => measure(index, { poseOnly: place > 0 }))),
    ),
  ]);
  // A second candidate seldom answers its step, so it is described only if it does.
  const describe = (face) => (face.descriptor ? face : measure(face.index));
  return { front, candidates, strayed: plan.strayed, describe };
}
