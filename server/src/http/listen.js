// The HTTP listener, and a stop that lets requests in flight finish.
import { once } from 'node:events';
import { createServer } from 'node:http';

const GRACE_MS = 20_000;

export async function listen(app, port) {
  // Longer than the minute after which proxies drop an idle connection, so that they never reuse a closed one.
  const server = createServer({ keepAliveTimeout: 75_000 }, app).listen(port);
  await once(server, 'listening');

  async function close() {
    // A kept-alive connection would otherwise hold the server open for as long as its client likes.
    server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const giveUp = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(giveUp);
  }

  return { port: server.address().port, close };
}
