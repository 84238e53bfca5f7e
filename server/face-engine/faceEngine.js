import { Piscina } from 'piscina';

export const MODEL_VERSION = 'dlib-faceres-0';

export async function startFaceEngine(threads) {
  // The runtime reads this from the process, so it must be set here and not in a worker.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const pool = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: threads,
    maxThreads: threads,
    execArgv: [],
  });
  await Promise.all(Array.from({ length: threads }, () => pool.run(new Uint8Array())));
  return { measure: (bytes) => pool.run(bytes), backlog: () => pool.queueSize, close: () => pool.close() };
}
