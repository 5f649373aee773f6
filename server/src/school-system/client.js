// The four calls to the school system. Whatever is not a well-formed reply is a SchoolOutageError.
import {
  changesReplySchema,
  cleanText,
  referenceSchema,
  verifyReplySchema,
  writesReplySchema,
} from '@caderneta/core';
import pLimit from 'p-limit';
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

export function createSchoolSystem({ exchange, clock, timeoutMs, stopSignal }) {
  const whenFree = pLimit(MAX_OPEN_CALLS);

  /** The time-out covers the wait for a free slot too, so that no call outlasts its lease. */
  async function call(path, request) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const cancelTimeOut = clock.after(timeoutMs, abort);
    stopSignal.addEventListener('abort', abort);
    let reply;
    try {
      stopSignal.throwIfAborted();
      reply = await whenFree(exchange, path, request, controller.signal);
    } catch (cause) {
      throw new SchoolOutageError(cause.name === 'AbortError' ? 'timed out' : 'no connection', { cause });
    } finally {
      cancelTimeOut();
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
