// A bare HTTP client for the server's tests, so that they hold the contract and not the phone's use of it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { syncReplySchema } from '@caderneta/core';
import { PASSWORD } from '../../../dev/sample/index.js';

export const changeOf = (record, basedOn = []) => ({ changeId: randomUUID(), basedOn, ...record });

/** `body` is sent as JSON; `raw` is sent as it is. */
export async function send(url, path, { body, raw = JSON.stringify(body), token, headers, method } = {}) {
  const response = await fetch(url + path, {
    method: method ?? (raw === undefined ? 'GET' : 'POST'),
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: raw,
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, text, body: text ? JSON.parse(text) : null };
}

export const logIn = (url, username, password = PASSWORD, headers) =>
  send(url, '/auth/login', { body: { username, password }, headers });

export function clientOf(url, token) {
  const client = {
    token,
    cursors: {},
    send: (path, options) => send(url, path, { token, ...options }),

    /** A sync that must succeed. It keeps the cursors, and adds `pulled`: the records of every class. */
    async sync(changes = [], fields) {
      const body = { changes, cursors: client.cursors, ...fields };
      const { status, text, body: reply } = await client.send('/sync/records', { body });
      assert.equal(status, 200, text);
      syncReplySchema.parse(reply);
      for (const { classId, cursor } of reply.classes) client.cursors[classId] = cursor;
      return { ...reply, pulled: reply.classes.flatMap(({ records }) => records) };
    },

    refresh: () => client.sync([], { refresh: true }),
    push: async (change) => (await client.sync([change])).answers[0],
  };
  return client;
}

export async function signIn({ url }, username = 'ana') {
  const { status, text, body } = await logIn(url, username);
  assert.equal(status, 200, text);
  return clientOf(url, body.token);
}
