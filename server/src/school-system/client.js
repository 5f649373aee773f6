// The four calls to the school system. Whatever is not a well-formed reply is a SchoolOutageError.
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import {
  changesReplySchema,
  cleanText,
  referenceSchema,
  verifyReplySchema,
  writesReplySchema,
} from '@caderneta/core';
import pLimit from 'p-limit';
import { Agent, request as httpRequest } from 'undici';
import { digestText } from '../digest.js';
import { SchoolOutageError } from '../errors.js';

const MAX_OPEN_CALLS = 50;

/** In JSON text: an escaped backslash, or a run of \u escapes, the only way to write NUL or half an emoji. */
const ESCAPES = /\\\\|(?:\\u[0-9a-f]{4})+/gi;

/** PostgreSQL refuses those two, and one in an office edit would block its class for good. */
const withoutOddText = (json) =>
  json.replace(ESCAPES, (run) => JSON.stringify(cleanText(JSON.parse(`"${run}"`))).slice(1, -1));

function parseReply(schema, text) {
  try {
    return schema.parse(JSON.parse(withoutOddText(text)));
  } catch (cause) {
    throw new SchoolOutageError('malformed reply', { cause });
  }
}

export function createSchoolSystem({ url, key, timeoutMs, stopSignal }) {
  const base = url.replace(/\/+$/, '');
  const whenFree = pLimit(MAX_OPEN_CALLS);

  // It follows no redirect, which would hand passwords to another address.
  const dispatcher = new Agent();

  async function exchange(path, { body, etag }, signal) {
    const response = await httpRequest(base + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        Authorization: `Bearer ${key}`,
        'Accept-Encoding': 'gzip',
        ...(body && { 'Content-Type': 'application/json' }),
        ...(etag && { 'If-None-Match': etag }),
      },
      body: JSON.stringify(body),
      dispatcher,
      signal,
    });
    const { statusCode: status, headers } = response;
    const bytes = await response.body.bytes();
    const zipped = status === 200 && headers['content-encoding'] === 'gzip';
    const text = new TextDecoder().decode(zipped ? await promisify(gunzip)(bytes) : bytes);
    return { status, etag: headers.etag?.toString() ?? null, text };
  }

  /** The time-out covers the wait for a free slot too, so that no call outlasts its lease. */
  async function call(path, request) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    stopSignal.addEventListener('abort', abort);
    let reply;
    try {
      stopSignal.throwIfAborted();
      reply = await whenFree(exchange, path, request, controller.signal);
    } catch (cause) {
      throw new SchoolOutageError(cause.name === 'AbortError' ? 'timed out' : 'no connection', { cause });
    } finally {
      clearTimeout(timer);
      stopSignal.removeEventListener('abort', abort);
    }
    if (reply.status === 200 || (reply.status === 304 && request.etag)) return reply;
    throw new SchoolOutageError(`status ${reply.status}`);
  }

  const post = async (path, body, schema) => parseReply(schema, (await call(path, { body })).text);

  return {
    /** The teacher, or null for a wrong password. */
    verify: async (credentials) =>
      (await post('/credentials/verify', credentials, verifyReplySchema)).teacher,

    /** The reply has no `document` when it is still the one that came with this `etag` or `digest`. */
    async readReference(teacherId, known) {
      const reply = await call(`/teachers/${encodeURIComponent(teacherId)}/reference`, { etag: known.etag });
      if (reply.status === 304) return known;
      const digest = digestText(reply.text);
      const document = digest === known.digest ? undefined : parseReply(referenceSchema, reply.text);
      return { etag: reply.etag, digest, document };
    },

    readChanges: async (cursors) => (await post('/changes', { cursors }, changesReplySchema)).classes,

    async write(writes) {
      const { outcomes } = await post('/records', { writes }, writesReplySchema);
      if (outcomes.length !== writes.length) throw new SchoolOutageError('wrong number of outcomes');
      return outcomes;
    },
  };
}
