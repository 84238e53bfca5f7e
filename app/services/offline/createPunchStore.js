import { buildEntry, entryIdOfFrame, frameUrisOf, parseEntry } from './punchEntry.js';

const PREFIX = 'punch:';
const keyOf = ({ employeeId, id }) => `${PREFIX}${employeeId}:${id}`;

/** Keeps one key per entry, so that a damaged entry harms no other, and the entries' frames beside them. */
export function createPunchStore({ storage, frames, withLock }) {
  // Changes that the disk refused. Sending goes on from these; after a restart it is merely repeated.
  const unwritten = new Map();
  const locked = (work) => withLock('punch-store', work);

  async function keysUnder(prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function read(key) {
    const text = await storage.getItem(key);
    if (text == null) return null;
    const [, employeeId, id] = key.split(':');
    return unwritten.get(key) ?? parseEntry(text) ?? { id, employeeId, state: 'unreadable', sequence: 0 };
  }

  /** In capture order. With no employee, everyone's. */
  async function list(employeeId) {
    const keys = await keysUnder(employeeId ? `${PREFIX}${employeeId}:` : PREFIX);
    const entries = await Promise.all(keys.map(read));
    return entries.filter(Boolean).sort((a, b) => a.sequence - b.sequence);
  }

  /** Removes frames that no entry needs: sent ones, and those of a save that was cut short. */
  async function removeSpareFrames() {
    const needed = new Set((await list()).filter(({ receipt }) => !receipt).map(({ id }) => id));
    const spare = (await frames.list()).filter((name) => !needed.has(entryIdOfFrame(name)));
    await Promise.all(spare.map(frames.remove));
  }

  const quietly = (promise) => promise.catch(() => {});

  async function add(details) {
    const { employeeId, draft } = details;
    // Counted, not timed: the wall clock can be turned back.
    const sequence = ((await list(employeeId)).at(-1)?.sequence ?? 0) + 1;
    const entry = buildEntry({ ...details, sequence });
    const uris = frameUrisOf(draft);
    try {
      for (const [index, { name }] of entry.frames.entries()) await frames.keep(name, uris[index]);
      await storage.setItem(keyOf(entry), JSON.stringify(entry));
    } catch (error) {
      await quietly(removeSpareFrames());
      throw error;
    }
    await quietly(Promise.all(uris.map(frames.discardOriginal)));
    return entry;
  }

  async function update(target, change) {
    const key = keyOf(target);
    const entry = await read(key);
    const changes = entry && entry.state !== 'unreadable' && change(entry);
    if (!changes) return entry;
    const changed = { ...entry, ...changes };
    unwritten.set(key, changed);
    await quietly(storage.setItem(key, JSON.stringify(changed)).then(() => unwritten.delete(key)));
    return changed;
  }

  async function remove(entry) {
    await storage.removeItem(keyOf(entry));
    unwritten.delete(keyOf(entry));
  }

  return {
    list,
    add: (details) => locked(() => add(details)),
    /** `change` gets the entry as now stored, and returns the fields to change or nothing. */
    update: (entry, change) => locked(() => update(entry, change)),
    remove: (entry) => locked(() => remove(entry)),
    sweep: () => quietly(locked(removeSpareFrames)),
  };
}
