import { welcomeFirstAdministrator } from '../employees/administrators.js';
import { authorityFile } from '../host/certificates.js';
import { startServer } from '../host/startServer.js';

const ALL_ADDRESSES = ['0.0.0.0', '::'];
// Just under the 30 s after which service managers commonly kill.
const EXIT_DEADLINE_MS = 28_000;

function stopOnSignal(server) {
  let stopping;
  function stop() {
    setTimeout(() => {
      console.error('The server did not stop in time, and ends now. Nothing that it acknowledged is lost.');
      process.exit(1);
    }, EXIT_DEADLINE_MS).unref();
    return server.stop();
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => (stopping ??= stop()));
}

function addressOf(host, port) {
  if (ALL_ADDRESSES.includes(host)) return `https://localhost:${port}`;
  return `https://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** Serves until a signal. `welcome(parts)` prepares the data and returns lines on how to sign in. */
export async function serveUntilStopped(settings, welcome) {
  const server = await startServer(settings, welcome);
  stopOnSignal(server);

  const lines = [
    `Company HR is running at ${addressOf(settings.host, server.port)}`,
    `Data folder: ${settings.dataDir}`,
    !settings.tlsCert &&
      `A browser warns about the certificate until you trust ${authorityFile(settings.dataDir)}`,
    !server.hasWebApp && 'The web app is not built, so only the API is served. Build it with: npm run build',
    ...server.prepared,
  ];
  console.log(lines.filter((line) => line !== false).join('\n'));
}

export function serve(settings) {
  return serveUntilStopped(settings, async (parts) => {
    const first = await welcomeFirstAdministrator(parts);
    if (!first) return [];
    return ['', 'Sign in with a one-time code:', `  Email: ${first.email}`, `  Code:  ${first.code}`];
  });
}
