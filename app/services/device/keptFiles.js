import { Directory, File, Paths } from 'expo-file-system';

/**
 * Permanent storage for files that wait to be sent, since the cache can be purged at any time.
 * Files are known by name, because iOS moves the documents folder at each app update.
 */
export function createKeptFiles(folderName) {
  const folder = () => new Directory(Paths.document, folderName);
  return {
    async keep(name, { uri }) {
      folder().create({ idempotent: true, intermediates: true });
      await new File(uri).copy(new File(folder(), name));
    },
    /** Where the contents are, as an upload takes it, or null. */
    async find(name) {
      const file = new File(folder(), name);
      return file.exists ? { uri: file.uri } : null;
    },
    list: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
    async remove(name) {
      const file = new File(folder(), name);
      if (file.exists) file.delete();
    },
  };
}
