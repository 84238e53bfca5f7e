import https from 'node:https';
import { getAdapter } from 'axios';

/** An axios adapter over real TLS that trusts only `ca`. */
export function tlsAdapter(ca, httpsAgent = new https.Agent({ ca, keepAlive: true })) {
  return (config) => getAdapter('http')({ ...config, httpsAgent, proxy: false });
}

/** Resolves when nothing in the queue is waiting any more. */
export function drained(queue) {
  return new Promise((resolve) => {
    const stop = queue.subscribe(check);
    function check() {
      if (queue.getState().entries.some(({ state }) => state === 'waiting')) return;
      stop();
      resolve();
    }
    check();
  });
}
