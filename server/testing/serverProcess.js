import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { authorityFile } from '../host/certificates.js';
import { connectTo, createApiClient, expectSuccess } from './apiClient.js';
import { openOffice } from './staffing.js';
import { createTestDatabase } from './testDatabase.js';

const HRIS = [process.execPath, fileURLToPath(new URL('../cli/hris.js', import.meta.url))];

/** Settings for a new, empty installation: `{env, remove}`. */
export async function createInstallation(settings, postgresUrl) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'hris-test-'));
  const database = await createTestDatabase(postgresUrl);
  return {
    folder,
    env: {
      HRIS_DATA_DIR: path.join(folder, 'data'),
      HRIS_DATABASE_URL: database.url ?? '',
      HRIS_PORT: '0',
      HRIS_TIME_ZONE: 'Asia/Jakarta',
      ...settings,
    },
    async remove() {
      await database.drop();
      await fs.rm(folder, { recursive: true });
    },
  };
}

/** Runs a command to its end. Rejects, with `stderr`, when it fails. */
export const runHris = (env, ...words) =>
  promisify(execFile)(HRIS[0], [HRIS[1], ...words], { env: { ...process.env, ...env }, timeout: 120_000 });

/** Starts `hris serve` as a process of its own. `wrapper` is a command to run it under, such as taskset. */
export async function startHris(env, { wrapper = [], program = HRIS, command = 'serve' } = {}) {
  const [executable, ...words] = [...wrapper, ...program, command];
  const child = spawn(executable, words, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const [, address] = /running at (https:\S+)\n/.exec(output) ?? [];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });
  const ca = await fs.readFile(authorityFile(/Data folder: (.+)/.exec(output)[1]));
  const send = connectTo(url, ca);

  return {
    url,
    ca,
    send,
    pid: child.pid,
    output: () => output,
    clientFor: (accessToken) => createApiClient(send, () => accessToken),
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** Signs in to a running server: the session's tokens and a client. */
export async function signInWithCode(server, email, code) {
  const session = expectSuccess(await server.clientFor().post('/auth/otp/verify', { email, code }));
  return { ...session.employee, ...session, ...server.clientFor(session.accessToken) };
}

/** Signs in as an administrator made by `hris admin`. */
export async function signInAsAdministrator(server, env, email = 'hr@company.example') {
  const { stdout } = await runHris(env, 'admin', email);
  return signInWithCode(server, email, stdout.trim().split('\n').at(-1));
}

/** Signs an employee in with a code from `hr`. */
export async function signInEmployee(server, hr, { id, email }) {
  return signInWithCode(server, email, expectSuccess(await hr.post(`/employees/${id}/sign-in-code`)).code);
}

/** Signs in as a new server's first administrator and sets up an office: `{hr, office, hire, enrol}`. */
export async function setUpCompany(server) {
  const [, email, code] = /Email: (\S+)\s+Code:\s+(\S+)/.exec(server.output());
  const hr = await signInWithCode(server, email, code);
  const signIn = (employee) => signInEmployee(server, hr, employee);
  return { hr, ...(await openOffice(hr, signIn)) };
}

/** A new installation that lasts, with the servers started on it, as long as the test `t`. */
export async function installationFor(t, settings) {
  const installation = await createInstallation(settings);
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await installation.remove();
  });
  /** A server, on this installation unless `changed` settings say otherwise. */
  async function start(changed, options) {
    servers.push(await startHris({ ...installation.env, ...changed }, options));
    return servers.at(-1);
  }
  let spares = 0;
  /** Settings for another, empty data folder and database. */
  async function spare() {
    const { url = '', drop } = await createTestDatabase();
    t.after(drop);
    spares += 1;
    return {
      ...installation.env,
      HRIS_DATA_DIR: path.join(installation.folder, `spare${spares}`),
      HRIS_DATABASE_URL: url,
    };
  }
  return { ...installation, start, spare };
}

export async function serverFor(t, settings) {
  const installation = await installationFor(t, settings);
  return { ...installation, server: await installation.start() };
}
