import { randomUUID } from 'node:crypto';
import { createClient } from '../../app/services/api/createClient.js';
import { createLocks } from '../../app/services/device/createLocks.js';
import { createPunchQueue } from '../../app/services/offline/createPunchQueue.js';
import { createTimekeeper } from '../../app/services/offline/createTimekeeper.js';

/** What a phone keeps across restarts. `camera` maps a picture's uri to its bytes. */
export function createDisk(deviceId = randomUUID()) {
  return { values: new Map(), frames: new Map(), camera: new Map(), tokens: null, deviceId, isFull: false };
}

function driversFor(disk, guard) {
  const guardAll = (driver) =>
    Object.fromEntries(Object.entries(driver).map(([name, op]) => [name, guard(op)]));
  function write(map, key, value) {
    if (disk.isFull) throw new Error('No space left on device');
    map.set(key, value);
  }
  return {
    storage: guardAll({
      getAllKeys: () => [...disk.values.keys()].sort(),
      getItem: (key) => disk.values.get(key) ?? null,
      setItem: (key, value) => write(disk.values, key, value),
      removeItem: (key) => disk.values.delete(key),
    }),
    frames: guardAll({
      keep: (name, uri) => write(disk.frames, name, disk.camera.get(uri)),
      find: (name) =>
        disk.frames.has(name) ? { name, type: 'image/jpeg', bytes: disk.frames.get(name) } : null,
      list: () => [...disk.frames.keys()],
      remove: (name) => disk.frames.delete(name),
      discardOriginal: (uri) => disk.camera.delete(uri),
    }),
    tokenStore: guardAll({
      load: () => disk.tokens,
      save: (tokens) => (disk.tokens = tokens),
      clear: () => (disk.tokens = null),
    }),
  };
}

/**
 * The app's real client, timekeeper and queue on a disk in memory, put together as the app does it.
 * `guard` wraps each disk operation; `tamper` may swap the queue's parts.
 */
export function launchApp({
  disk,
  serverAddress,
  adapter,
  readElapsed = () => ({ bootId: '1', elapsedMs: Math.round(performance.now()) }),
  wallTime = Date.now,
  platform = 'android',
  setTimer,
  random = Math.random,
  withLock = createLocks(),
  guard = (op) =>
    async (...args) =>
      op(...args),
  tamper = (parts) => parts,
}) {
  const { storage, frames, tokenStore } = driversFor(disk, guard);
  const timekeeper = createTimekeeper({ readElapsed, wallTime, storage });
  const toUploadPart = ({ bytes, type }) => new Blob([bytes], { type });
  const client = createClient({ serverAddress, tokenStore, timekeeper, toUploadPart, setTimer, adapter });
  const readDeviceId = async () => disk.deviceId;
  const queue = createPunchQueue(
    tamper({
      client,
      timekeeper,
      storage,
      frames,
      withLock,
      readDeviceId,
      newId: randomUUID,
      platform,
      setTimer,
      random,
    }),
  );
  client.session.onEnded(() => queue.open(null));

  return {
    client,
    queue,
    async start() {
      await timekeeper.restore();
      await queue.open(await client.session.restore());
    },
    async signIn(reply) {
      await client.session.start(reply);
      await queue.open(reply.employee.id, reply.employee);
    },
    async signOut() {
      await client.signOut();
      await queue.open(null);
    },
  };
}
