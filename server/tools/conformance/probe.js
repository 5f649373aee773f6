// Makes the four calls for the checker. Unlike the server's client, it says exactly what is wrong with a reply.
import { changesReplySchema, writesReplySchema } from '@caderneta/core';
import { z } from 'zod';

const ISSUES_SHOWN = 10;
const MAX_PAGES = 10_000;

/** The school system does not keep the contract. */
export class Mismatch extends Error {}

/** The test class lacks what a check needs. */
export class Skipped extends Error {}

export function expect(holds, message) {
  if (!holds) throw new Mismatch(message);
}

export const nameOf = ({ kind, key }) => `${kind} ${key}`;

export function createProbe({ url, key, classId, timeoutMs }) {
  /** Every record that a write was sent for, so that all can be deleted afterwards. */
  const touched = new Set();

  async function send(path, body, headers) {
    const method = body ? 'POST' : 'GET';
    const call = `${method} ${path}`;
    try {
      const response = await fetch(url.replace(/\/+$/, '') + path, {
        method,
        headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { call, status: response.status, text: await response.text() };
    } catch (error) {
      const why =
        error.name === 'TimeoutError' ? `within ${timeoutMs} ms` : `(${error.cause?.code ?? error.message})`;
      throw new Mismatch(`${call} got no answer ${why}.`);
    }
  }

  async function ask(schema, path, body) {
    const { call, status, text } = await send(path, body);
    expect(status === 200, `${call} answered ${status}, not 200.`);
    let json;
    try {
      json = JSON.parse(text);
    } catch {
      throw new Mismatch(`${call} answered with something that is not JSON.`);
    }
    const { data, error } = schema.safeParse(json);
    if (!error) return data;
    const lines = error.issues.map(
      ({ path, message }) => `${z.core.toDotPath(path) || 'the reply'}: ${message}`,
    );
    const more = lines.length > ISSUES_SHOWN ? [`and ${lines.length - ISSUES_SHOWN} more`] : [];
    throw new Mismatch(
      [`${call} answered in the wrong shape:`, ...lines.slice(0, ISSUES_SHOWN), ...more].join('\n'),
    );
  }

  /** The one place that writes, and it names the test class itself. */
  async function write(writes) {
    for (const each of writes) touched.add(nameOf(each));
    const body = { writes: writes.map((each) => ({ ...each, classId })) };
    const { outcomes } = await ask(writesReplySchema, '/records', body);
    expect(outcomes.length === writes.length, `${writes.length} writes got ${outcomes.length} outcomes.`);
    return outcomes;
  }

  /** Follows the pages from `cursor` to the end. Gives the last cursor, and the records by name. */
  async function pull(cursor) {
    const records = new Map();
    for (let pages = 0; pages < MAX_PAGES; pages += 1) {
      const { classes } = await ask(changesReplySchema, '/changes', { cursors: { [classId]: cursor } });
      expect(
        classes.every((page) => page.classId === classId),
        'POST /changes gave a class that was not asked for.',
      );
      const [page = { records: [], cursor }] = classes;
      for (const record of page.records) records.set(nameOf(record), record);
      if (!page.more) return { records, cursor: page.cursor };
      expect(page.cursor !== cursor, 'POST /changes says "more" but gives the same cursor back.');
      cursor = page.cursor;
    }
    throw new Mismatch(`POST /changes still says "more" after ${MAX_PAGES} pages.`);
  }

  return { touched, send, ask, write, pull };
}
