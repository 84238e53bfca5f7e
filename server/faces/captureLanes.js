// The app's frames are smaller. A larger one can take ten times as long to decode.
const LARGE_PICTURE_BYTES = 64 * 1024;

/**
 * The engine works through pictures in the order given, so a capture that gave it 17 at once would make everyone
 * else wait for them all. A lane gives it only as many as it can start on, so captures take turns. A large picture
 * has the lane to itself, which always leaves the engine room for another capture's.
 */
export function createCaptureLanes(engine) {
  const { threads = 1 } = engine;
  const width = 2 * threads;
  let heldBack = 0;

  /** The engine, for one capture. */
  function open() {
    const waiting = [];
    let free = width;
    function startThoseThatFit() {
      while (waiting[0]?.room <= free) {
        const { room, start } = waiting.shift();
        free -= room;
        heldBack -= 1;
        start();
      }
    }
    const inLane = (method) => async (picture, options) => {
      const room = picture.length > LARGE_PICTURE_BYTES ? width : 1;
      await new Promise((start) => {
        waiting.push({ room, start });
        heldBack += 1;
        startThoseThatFit();
      });
      try {
        return await engine[method](picture, options);
      } finally {
        free += room;
        startThoseThatFit();
      }
    };
    return { glance: inLane('glance'), measure: inLane('measure') };
  }

  return { open, waitingPerThread: () => engine.waitingPerThread() + heldBack / threads };
}
