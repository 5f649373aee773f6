// HTTP to an Express app through memory. Over a socket, the timeline could not tell when a request had arrived.
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { duplexPair } from 'node:stream';
import { text } from 'node:stream/consumers';

export function serveInMemory(app) {
  const server = createServer(app);

  return async function send({ path, headers, body }) {
    const [near, far] = duplexPair();
    server.emit('connection', far);
    const method = path.endsWith('/reference') ? 'GET' : 'POST';
    const sent = request({ method, path, headers, createConnection: () => near }).end(body);
    const [response] = await once(sent, 'response');
    const answer = { status: response.statusCode, etag: response.headers.etag, text: await text(response) };
    far.destroy();
    return answer;
  };
}
