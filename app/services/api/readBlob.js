/**
 * A Blob's contents, through FileReader's `method`, such as 'readAsText'.
 * That is the only way on a phone: React Native's Blob has no `text()` or `arrayBuffer()`.
 */
export function readBlob(blob, method) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader[method](blob);
  });
}
