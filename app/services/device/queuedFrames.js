import { Directory, File, Paths } from 'expo-file-system';

// Frames are known by name, because iOS moves the documents folder at each app update.
const folder = () => new Directory(Paths.document, 'queued-frames');

function deleteIfThere(file) {
  if (file.exists) file.delete();
}

/** Permanent storage for the pictures of unsent punches. The camera's cache can be purged at any time. */
export const queuedFrames = {
  async keep(name, uri) {
    folder().create({ idempotent: true, intermediates: true });
    await new File(uri).copy(new File(folder(), name));
  },
  async find(name) {
    const file = new File(folder(), name);
    return file.exists ? { uri: file.uri, name, type: 'image/jpeg' } : null;
  },
  list: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
  remove: async (name) => deleteIfThere(new File(folder(), name)),
  discardOriginal: async (uri) => deleteIfThere(new File(uri)),
};
