import { createStore, del, get, keys, set } from 'idb-keyval';
import { toUploadPart } from './uploadPart';

const TYPE = 'image/jpeg';
const database = createStore('queued-frames', 'frames');

export const queuedFrames = {
  // Bytes rather than a Blob, which Safari cannot store in a private window.
  async keep(name, uri) {
    const picture = await toUploadPart({ uri, type: TYPE });
    await set(name, await picture.arrayBuffer(), database);
  },
  async find(name) {
    const file = await get(name, database);
    return file ? { file, name, type: TYPE } : null;
  },
  list: () => keys(database),
  remove: (name) => del(name, database),
  discardOriginal: async () => {},
};
