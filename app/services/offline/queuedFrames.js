import { createKeptFiles } from '../device/keptFiles';
import { discardPhoto } from '../device/photo';

const kept = createKeptFiles('queued-frames');

/** The pictures of unsent punches. */
export const queuedFrames = {
  ...kept,
  keep: (name, uri) => kept.keep(name, { uri }),
  async find(name) {
    const source = await kept.find(name);
    return source && { ...source, name, type: 'image/jpeg' };
  },
  discardOriginal: async (uri) => discardPhoto(uri),
};
