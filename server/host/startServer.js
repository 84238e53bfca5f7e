import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { buildApp } from '../app.js';
import { startFaceCheck } from '../faces/faceCheck.js';
import { openGallery } from '../faces/gallerySync.js';
import { expiryOf, loadCertificate } from './certificates.js';
import { watchConnections } from './connections.js';
import { openDataFolder } from './dataFolder.js';
import { HOUSEKEEPING_EVERY_MS, keepHouse } from './housekeeping.js';
import { createLog } from './log.js';
import { createMailer } from './mailer.js';

const WEB_DIR = fileURLToPath(new URL('../../web', import.meta.url));

/** The product as it runs: real parts, listening over TLS. `prepare(parts)` runs before the first request. */
export async function startServer(settings, prepare) {
  const log = createLog();
  const stored = await openDataFolder(settings, { timeLimits: true });
  let https = await loadCertificate(settings);
  const faceCheck = await startFaceCheck();
  const parts = {
    ...stored,
    log,
    faceCheck,
    gallery: await openGallery({ ...stored, faceCheck, log }),
    mailer: createMailer(settings, log),
    certificateEndsAt: () => expiryOf(https),
    allowBrowserClocking: settings.allowBrowserClocking,
  };
  const prepared = await prepare(parts);

  const hasWebApp = existsSync(WEB_DIR);
  const app = await buildApp(parts, {
    https,
    webDir: hasWebApp ? WEB_DIR : null,
    trustProxy: settings.trustProxy,
  });
  const hangUp = watchConnections(app.server);
  await app.listen({ host: settings.host, port: settings.port });

  async function renewCertificate() {
    const current = await loadCertificate(settings);
    if (String(current.cert) === String(https.cert)) return;
    app.server.setSecureContext(current);
    https = current;
  }
  const attempt = (chore) => chore(parts).catch((error) => log.error({ err: error }, 'Housekeeping failed'));
  let round = attempt(keepHouse);
  const housekeeping = setInterval(() => {
    round = Promise.all([renewCertificate, keepHouse].map(attempt));
  }, HOUSEKEEPING_EVERY_MS);

  return {
    prepared,
    hasWebApp,
    port: app.server.address().port,
    /** Finishes the requests in flight first. */
    async stop() {
      clearInterval(housekeeping);
      await Promise.all([app.close(), hangUp(), round]);
      await parts.gallery.close();
      await faceCheck.close();
      await parts.db.destroy();
    },
  };
}
