import { createStore, del, get, keys, set } from 'idb-keyval';
import { toUploadPart } from './uploadPart';

export function createKeptFiles(folderName) {
  const database = createStore(folderName, 'files');
  return {
    // Bytes rather than a Blob, which Safari cannot store in a private window.
    keep: async (name, source) => set(name, await (await toUploadPart(source)).arrayBuffer(), database),
    async find(name) {
      const file = await get(name, database);
      return file ? { file } : null;
    },
    list: () => keys(database),
    remove: (name) => del(name, database),
  };
}
