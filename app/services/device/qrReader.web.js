import { prepareZXingModule, purgeZXingModule } from 'barcode-detector';
import readerAddress from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, the reader that expo-camera uses would fetch its WebAssembly from a CDN.
const overrides = { locateFile: () => readerAddress };
prepareZXingModule({ overrides });

/** Loads the reader from our own server, so that it is at hand when the network is not. */
export async function prepareQrReader() {
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would remember the failure for good.
    purgeZXingModule();
    prepareZXingModule({ overrides });
    throw error;
  }
}
