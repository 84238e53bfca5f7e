import { files } from './files';

/** What reached the share sheet or the printer: `{uri, contents, mimeType?}`, read at that moment. */
export const handedOver = { reset: () => Object.assign(handedOver, { shared: [], printed: [] }) };

const read = (uri) => ({ uri, contents: Buffer.from(files.get(uri)).toString() });

export const expoSharing = {
  shareAsync: async (uri, { mimeType }) => void handedOver.shared.push({ ...read(uri), mimeType }),
};

export const expoPrint = { printAsync: async ({ uri }) => void handedOver.printed.push(read(uri)) };
