import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);

export const APP_DIR = fileURLToPath(new URL('..', import.meta.url));

/** Runs one of Expo's commands in the app's folder, with no network and no telemetry. */
export const runExpo = (args, { bin = 'cli', ...options } = {}) =>
  execFileSync(process.execPath, [require.resolve(`expo/bin/${bin}`), ...args], {
    cwd: APP_DIR,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    ...options,
  });
