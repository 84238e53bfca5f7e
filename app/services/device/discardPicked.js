import { File } from 'expo-file-system';

/** Removes a picker's temporary copy, which may hold medical or pay details. */
export function discardPicked({ uri }) {
  try {
    new File(uri).delete();
  } catch {
    // The system has purged its cache already.
  }
}
