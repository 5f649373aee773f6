// What lies between a test's phone and the server: a `fetch` that records each request and can be made to fail.
import { gunzipSync } from 'node:zlib';

const noSignal = () => new TypeError('Network request failed');

function jsonOf({ body, headers }) {
  if (body === undefined) return undefined;
  return JSON.parse(headers['Content-Encoding'] === 'gzip' ? gunzipSync(body) : body);
}

function gate() {
  let arrive, release;
  const reached = new Promise((resolve) => (arrive = resolve));
  const released = new Promise((resolve) => (release = resolve));
  return { reached, release, pass: (value) => (arrive(value), released) };
}

export function createNetwork(realFetch) {
  const listeners = new Set();
  const interceptors = new Set();
  let online = true;

  const network = {
    /** `{ path, body, init }`, oldest first, of every request made with a signal. */
    requests: [],

    async fetch(url, init) {
      if (!online) throw noSignal();
      const request = { path: new URL(url).pathname, body: jsonOf(init), init };
      network.requests.push(request);
      const interceptor = [...interceptors].find(({ path }) => path === '*' || path === request.path);
      if (!interceptor || interceptor.skip-- > 0) return realFetch(url, init);
      if (--interceptor.times === 0) interceptors.delete(interceptor);
      // Without the signal: a request that has left the phone arrives even if the phone gives up on it.
      const send = async () => {
        const response = await realFetch(url, { ...init, signal: undefined });
        return new Response((await response.text()) || null, response);
      };
      return interceptor.answer({ ...request, send });
    },

    subscribe(listener) {
      listeners.add(listener);
      listener(online);
      return () => void listeners.delete(listener);
    },

    setOnline(value) {
      online = value;
      for (const listener of listeners) listener(online);
    },

    /** Lets `answer({ path, body, send })` deal with requests to `path` (or `*`). Returns its undoing. */
    intercept(answer, { path = '/sync/records', times = 1, skip = 0 } = {}) {
      const interceptor = { answer, path, times, skip };
      interceptors.add(interceptor);
      return () => void interceptors.delete(interceptor);
    },

    loseRequest: (scope) => network.intercept(() => Promise.reject(noSignal()), scope),

    /** The server does its work, and the phone never hears of it. */
    loseAnswer: (scope) =>
      network.intercept(({ send }) => send().then(() => Promise.reject(noSignal())), scope),

    /** The phone sees a failure, and the request reaches the server only on `deliver()`. */
    delayRequest(scope) {
      const delayed = {};
      network.intercept(({ send }) => {
        delayed.deliver = async () => (await send()).json();
        throw noSignal();
      }, scope);
      return delayed;
    },

    /** `reached` resolves once the server has answered; the phone gets the answer on `release()`. */
    holdAnswer(scope) {
      const { reached, release, pass } = gate();
      network.intercept(async ({ body, send }) => {
        const response = await send();
        await pass(body);
        return response;
      }, scope);
      return { reached, release };
    },
  };
  return network;
}
