// The one client of our server. A reply counts only if it has the contract's shape, so the page of a
// Wi-Fi login or a proxy is a failure and never an answer.
import { errorSchema, loginReplySchema, referenceSchema, syncReplySchema } from '@caderneta/core';
import { gzipSync, strToU8 } from 'fflate';

// Smaller bodies fit one packet, and zipping them would save nothing.
const GZIP_FROM_LENGTH = 1200;

// Short until the reply begins, to notice a dead connection. Long after that, and for a large upload, so that
// a year of records gets through a signal of a few kilobytes a second.
export const TIME_OUTS = { replyMs: 30_000, perUploadedByteMs: 0.5, bodyMs: 240_000 };

const SIGNED_IN_FAILURES = { 401: 'expired' };
const SIGN_IN_FAILURES = {
  400: 'wrongPassword',
  401: 'wrongPassword',
  429: 'throttled',
  503: 'schoolUnreachable',
};
const NETWORK_LOGIN_REQUIRED = 511;

/** `code` is `unreachable`, `server`, or one of the failures above. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(code, options) {
    super(`The call to the server failed: ${code}.`, options);
    this.code = code;
  }
}

function encode(json) {
  if (json === undefined) return { headers: {} };
  const text = JSON.stringify(json);
  const headers = { 'Content-Type': 'application/json' };
  if (text.length < GZIP_FROM_LENGTH) return { headers, body: text };
  // mtime 0, because fflate would otherwise stamp the body with the phone's clock.
  return { headers: { ...headers, 'Content-Encoding': 'gzip' }, body: gzipSync(strToU8(text), { mtime: 0 }) };
}

function decode({ status, text }, schema, failures) {
  let json;
  try {
    json = JSON.parse(text);
  } catch {
    throw new ApiError(status >= 500 && status !== NETWORK_LOGIN_REQUIRED ? 'server' : 'unreachable');
  }
  if (status !== 200)
    throw new ApiError((errorSchema.safeParse(json).success && failures[status]) || 'server');
  const parsed = schema.safeParse(json);
  if (!parsed.success) throw new ApiError('server', { cause: parsed.error });
  return parsed.data;
}

export function createApi({ serverUrl, fetch, clock }) {
  function request(method, path, { token, json, signal }) {
    const { headers, body } = encode(json);
    if (token) headers.Authorization = `Bearer ${token}`;
    const connection = new AbortController();
    const abort = () => connection.abort();
    let cancelTimeOut = clock.after(
      TIME_OUTS.replyMs + (body?.length ?? 0) * TIME_OUTS.perUploadedByteMs,
      abort,
    );
    signal?.addEventListener('abort', abort);

    async function exchange() {
      if (signal?.aborted) return abort();
      const response = await fetch(serverUrl + path, { method, headers, body, signal: connection.signal });
      if (connection.signal.aborted) return undefined;
      cancelTimeOut();
      cancelTimeOut = clock.after(TIME_OUTS.bodyMs, abort);
      return { status: response.status, tag: response.headers.get('ETag'), text: await response.text() };
    }

    // An abort settles the call here and now, without waiting for the native side to give up its socket.
    return new Promise((resolve, reject) => {
      const fail = (cause) => reject(new ApiError('unreachable', { cause }));
      connection.signal.addEventListener('abort', () => fail());
      exchange().then(resolve, fail);
    }).finally(() => {
      cancelTimeOut();
      signal?.removeEventListener('abort', abort);
    });
  }

  return {
    async login(username, password) {
      const reply = await request('POST', '/auth/login', { json: { username, password } });
      return decode(reply, loginReplySchema, SIGN_IN_FAILURES);
    },

    logout: (token) => request('POST', '/auth/logout', { token }),

    async getReference({ token, signal }) {
      const reply = await request('GET', '/sync/reference', { token, signal });
      return { reference: decode(reply, referenceSchema, SIGNED_IN_FAILURES), tag: reply.tag };
    },

    async syncRecords(json, { token, signal }) {
      const reply = await request('POST', '/sync/records', { token, json, signal });
      return decode(reply, syncReplySchema, SIGNED_IN_FAILURES);
    },
  };
}
