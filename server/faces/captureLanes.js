/**
 * The engine works through pictures in the order given, so a capture that gave it 17 large ones at once would
 * make everyone else wait for them all. A lane gives it only as many as it can start on, so captures take turns.
 */
export function createCaptureLanes(engine) {
  const { threads = 1 } = engine;
  let heldBack = 0;

  /** The engine, for one capture. */
  function open() {
    const waiting = [];
    let free = 2 * threads;
    const inLane =
      (method) =>
      async (...given) => {
        if (free) free -= 1;
        else {
          heldBack += 1;
          await new Promise((start) => waiting.push(start));
          heldBack -= 1;
        }
        try {
          return await engine[method](...given);
        } finally {
          if (waiting.length) waiting.shift()();
          else free += 1;
        }
      };
    return { glance: inLane('glance'), measure: inLane('measure') };
  }

  return { open, waitingPerThread: () => engine.waitingPerThread() + heldBack / threads };
}
