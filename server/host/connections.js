import { setTimeout } from 'node:timers/promises';

// Longer than the app waits for an answer.
const GRACE_MS = 25_000;
const CHECK_EVERY_MS = 20;

/**
 * Returns `hangUp()`, which waits for the requests in flight and then ends every connection. By itself a
 * closing server waits for ever on a connection that has sent nothing yet, and browsers open those in advance.
 */
export function watchConnections(server) {
  const [sockets, replies] = [new Set(), new Set()];
  const keepUntilClosed = (open, stream) => open.add(stream.once('close', () => open.delete(stream)));
  server.on('connection', (socket) => keepUntilClosed(sockets, socket));
  server.on('request', (request, reply) => keepUntilClosed(replies, reply));

  return async function hangUp() {
    const deadline = Date.now() + GRACE_MS;
    do await setTimeout(CHECK_EVERY_MS);
    while (replies.size && Date.now() < deadline);
    for (const socket of sockets) socket.destroy();
  };
}
