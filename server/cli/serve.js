import { welcomeFirstAdministrator } from '../employees/administrators.js';
import { authorityFile } from '../host/certificates.js';
import { startServer } from '../host/startServer.js';

const ALL_ADDRESSES = ['0.0.0.0', '::'];

function addressOf(host, port) {
  if (ALL_ADDRESSES.includes(host)) return `https://localhost:${port}`;
  return `https://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** Serves until a signal. `welcome(parts)` prepares the data and returns lines on how to sign in. */
export async function serveUntilStopped(settings, welcome) {
  const server = await startServer(settings, welcome);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.stop());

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
