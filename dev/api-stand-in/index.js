// An in-memory stand-in for Caderneta's own server, as a `fetch` that a test hands to the app.
// Jest runs it, so neither it nor what it imports may use import.meta.
import { gunzipSync, strFromU8 } from 'fflate';
import { smallWorld } from '../sample/smallWorld.js';
import { createRoutes, failure } from './routes.js';
import { createSync } from './sync.js';

function readBody(body, headers) {
  try {
    return JSON.parse(headers['content-encoding'] === 'gzip' ? strFromU8(gunzipSync(body)) : body);
  } catch {
    // A route that needs a body answers 400 to this.
    return undefined;
  }
}

// React Native's Jest presets have no working Response, so this is the part of one that a client reads.
function responseOf({ status = 200, json, headers = {} }) {
  const text = JSON.stringify(json) ?? '';
  return {
    status,
    ok: status < 300,
    headers: { get: (name) => headers[name.toLowerCase()] ?? null },
    text: async () => text,
    json: async () => JSON.parse(text),
  };
}

export function createApiStandIn({
  world: seed = smallWorld(),
  url = 'https://caderneta.test',
  now = () => new Date(),
} = {}) {
  const { records, ...world } = JSON.parse(JSON.stringify(seed));
  const sessions = new Map();
  const sync = createSync({ records, now });
  const routes = createRoutes({ world, sessions, sync, now });
  const outages = new Set();
  const requests = [];

  function answer(address, init) {
    const headers = Object.fromEntries(
      Object.entries(init.headers ?? {}).map(([name, value]) => [name.toLowerCase(), value]),
    );
    const route = `${init.method ?? 'GET'} ${String(address).replace(/^https?:\/\/[^/]+/, '')}`;
    const token = headers.authorization?.replace('Bearer ', '');
    const request = { route, headers, token, body: readBody(init.body, headers) };
    requests.push(request);
    return responseOf(routes[route]?.(request) ?? failure(404, 'notFound', 'There is no such route.'));
  }

  function until(rules, rule) {
    rules.add(rule);
    return () => void rules.delete(rule);
  }

  return {
    url,
    world,
    requests,
    record: sync.ledger.find,
    records: sync.ledger.all,

    async fetch(address, init = {}) {
      const [outage] = outages;
      if (!outage) return answer(address, init);
      if (outage.applied) answer(address, init);
      throw new TypeError(outage.message);
    },

    reject: (match, reason = 'period closed') => until(sync.refusals, { match, reason }),
    queue: (match = {}) => until(sync.waits, { match }),
    timeOut: ({ applied = false } = {}) => until(outages, { applied, message: 'Network request timed out' }),
    down: () => until(outages, { message: 'Network request failed' }),
    calm: () => [outages, sync.refusals, sync.waits].forEach((rules) => rules.clear()),
    officeEdit: (record) => sync.store(record),
    expireSessions: () => sessions.clear(),
  };
}
