/** Gives `withLock(name, work)`, which runs the works of one name one at a time, in order. */
export function createLocks() {
  const tails = new Map();
  return (name, work) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(work);
    tails.set(name, Promise.allSettled([result]));
    return result;
  };
}
