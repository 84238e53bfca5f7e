import { Piscina } from 'piscina';
import { verifyModels } from './modelFiles.js';

/** Change this with any change to weights, alignment, quantisation or the template: stored templates are then recomputed. */
export const MODEL_VERSION = 'dlib-faceres-int8-3';

/** Pictures in, measurements out. A model run blocks its thread, so the work is done in worker threads. */
export async function startFaceEngine(threads) {
  // A worker that fails while a model is loading aborts the whole process, with no message.
  verifyModels();
  // The runtime reads this from the process, which a worker's copy of the environment does not reach.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const pool = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    name: 'measure',
    minThreads: threads,
    maxThreads: threads,
    // While one picture is being decoded, off the thread, the models work on another.
    concurrentTasksPerWorker: 2,
    execArgv: [],
  });

  const engine = {
    /**
     * The detector alone, at under half the cost: a rough `yaw`, null with no face, and the faces' `squares`.
     * Given a shared `canvas`, it leaves the picture's pixels there, and gives their `size`.
     */
    glance: (bytes, canvas) => pool.run({ bytes, canvas }, { name: 'glance' }),

    /**
     * `{ found, brightness }` for any bytes, and with a face: `sharpness`, `pixelsAcross`, `shareOfPicture`,
     * `secondFace` (its prominence over the first's), `yaw`, `breadth`, `points`, `shading`,
     * `mirroredShading` and `descriptor`.
     * Options: `deep` for the full descriptor, `poseOnly` for just `yaw` and `breadth`, and a glance's
     * `squares` and `decoded` canvas, which save finding the face and decoding again.
     */
    measure: (bytes, options) => pool.run({ bytes: options?.decoded ? null : bytes, ...options }),

    /** The full descriptor of a face that was measured without its deep part. */
    async deepen(bytes, { points, descriptor }) {
      return { ...descriptor, deep: await pool.run({ bytes, points }, { name: 'deepen' }) };
    },

    surveySelfie: (bytes) => pool.run({ bytes }, { name: 'surveySelfie' }),
    threads,
    waitingPerThread: () => pool.queueSize / threads,
    close: () => pool.close(),
  };

  try {
    await Promise.all(Array.from({ length: threads }, () => engine.measure(new Uint8Array())));
  } catch (error) {
    await pool.destroy();
    throw error;
  }
  return engine;
}
