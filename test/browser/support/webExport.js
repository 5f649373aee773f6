// Builds the preview's production web export, and serves it in front of a server.
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import express from 'express';
import { createApiProxy } from '../../../dev/preview/apiProxy.cjs';
import { PREVIEW, runExpo } from '../../bundles/expo.js';

const EXPORT = `${PREVIEW}dist`;

export async function buildWebExport() {
  // Left to itself, Metro uses one core of two.
  await runExpo(PREVIEW, ['export', '--platform', 'web', '--max-workers', String(availableParallelism())]);
}

/** `setReachable(false)` drops every call to the server, while the app itself still loads. */
export async function serveWebExport(serverUrl) {
  let reachable = true;
  const listener = express()
    .use('/api', (request, _response, next) => (reachable ? next() : request.socket.destroy()))
    .use(createApiProxy(serverUrl))
    .use(express.static(EXPORT))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT }))
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    setReachable(value) {
      reachable = value;
    },
    async close() {
      listener.close().closeAllConnections();
      await once(listener, 'close');
    },
  };
}
