import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { buildApp } from '../app.js';
import { openSession } from '../auth/sessions.js';
import { createTokens } from '../auth/tokens.js';
import { settleTimeZone } from '../calendar/company.js';
import { openDatabase } from '../db/database.js';
import { noteFirstSignIn } from '../employees/profile.js';
import { saveEmployee } from '../employees/saveEmployee.js';
import { openGallery } from '../faces/gallerySync.js';
import { authorityFile, loadCertificate } from '../host/certificates.js';
import { createLog } from '../host/log.js';
import { createFileStore } from '../media/fileStore.js';
import { createApiClient, injectInto } from './apiClient.js';
import { createScriptedFaceCheck, createTestClock } from './doubles.js';
import { openOffice } from './staffing.js';
import { createTestDatabase } from './testDatabase.js';

/** 08:02 on Monday 1 March 2027 in Jakarta. */
export const MONDAY_MORNING = '2027-03-01T01:02:00.000Z';

export const NO_RATE_LIMITS = { general: 1e9, upload: 1e9, faceCheck: 1e9 };

const HR = {
  employeeNo: 'HR1',
  fullName: 'Hana Rahman',
  email: 'hr@company.example',
  workMode: 'head_office',
};

/**
 * The real app on an empty database, in Jakarta, with an administrator (`hr`) and an `office`.
 * By default the clock stands still and the face check is scripted. With `listen` it also serves over TLS,
 * at `url`. The clients' tokens never expire, so a test can move the clock freely.
 */
export async function startTestCompany({
  clock = createTestClock(MONDAY_MORNING),
  faceCheck = createScriptedFaceCheck(),
  mailer = null,
  allowBrowserClocking = false,
  log = createLog(),
  listen = false,
  ...appOptions
} = {}) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'hris-test-'));
  await fs.mkdir(path.join(dataDir, 'media'));
  const database = await createTestDatabase();
  const db = await openDatabase({ url: database.url, file: ':memory:' });
  await settleTimeZone(db, 'Asia/Jakarta');
  const stored = { db, faceCheck, files: createFileStore(path.join(dataDir, 'media')) };
  const parts = {
    ...stored,
    dataDir,
    certificateEndsAt: () => null,
    clock,
    log,
    mailer,
    allowBrowserClocking,
    tokens: createTokens('a secret for tests only', clock),
    gallery: await openGallery(stored),
  };
  const host = '127.0.0.1';
  const https = listen ? await loadCertificate({ dataDir, host }) : undefined;
  const app = await buildApp(parts, { ...appOptions, https });
  const send = injectInto(app);

  async function signIn(employee) {
    await noteFirstSignIn(db, employee.id, clock.now());
    const { sid } = await openSession(db, employee, { now: clock.now() });
    return createApiClient(send, () => parts.tokens.issueFor({ id: sid }).accessToken);
  }
  const administrator = await saveEmployee(parts, null, null, { ...HR, role: 'hr_admin' });
  const hr = { ...administrator, ...(await signIn(administrator)) };

  return {
    app,
    parts,
    clock,
    faceCheck,
    hr,
    nobody: createApiClient(send),
    ...(await openOffice(hr, signIn)),
    ...(listen && {
      url: await app.listen({ host, port: 0 }),
      ca: await fs.readFile(authorityFile(dataDir)),
    }),
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await db.destroy();
      await database.drop();
      await fs.rm(dataDir, { recursive: true });
    },
  };
}

/** A company that lasts as long as the test `t`. */
export async function companyFor(t, options) {
  const company = await startTestCompany(options);
  t.after(company.stop);
  return company;
}
