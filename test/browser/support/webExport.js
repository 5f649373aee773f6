// Builds the preview's production web export, and serves it in front of a server.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import express from 'express';
import { createApiProxy } from '../../../dev/preview/apiProxy.cjs';

const PROJECT = fileURLToPath(new URL('../../../dev/', import.meta.url));
const EXPORT = `${PROJECT}dist`;

/** Runs Expo's command line in a project's folder, with no need of the internet. */
export const runExpo = (cwd, args, env = {}) =>
  promisify(execFile)('npx', ['--no', '--', 'expo', ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    maxBuffer: Infinity,
  });

export async function buildWebExport() {
  await runExpo(PROJECT, ['export', '--platform', 'web']);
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
