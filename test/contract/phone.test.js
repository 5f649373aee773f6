// The app's routes, held to the same cases on the real server and on the in-memory stand-in that Jest uses.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import {
  addDays,
  errorSchema,
  localDate,
  loginReplySchema,
  referenceSchema,
  syncReplySchema,
} from '@caderneta/core';
import { createApiStandIn } from '../../dev/api-stand-in/index.js';
import {
  assessmentRecord,
  lessonRecord,
  PASSWORD,
  referenceOf,
  resultRecord,
  smallWorld,
} from '../../dev/sample/index.js';
import { startStack } from '../support/stack.js';

const today = localDate();
const holiday = addDays(today, -60);
const world = smallWorld({
  today,
  classes: [{}, { lessons: 4 }],
  days: { [holiday]: { isSchoolDay: false } },
});

const TARGETS = {
  async 'the real server'() {
    const { server, school, close } = await startStack({ world, timing: { deadlineMs: 60_000 } });
    return { url: server.url, fetch, reject: school.refuse, officeEdit: school.officeEdit, close };
  },
  'the in-memory stand-in': () => createApiStandIn({ world }),
};

const change = (record, basedOn = []) => ({ changeId: randomUUID(), basedOn, ...record });

// The cases share one server, so each has a day of its own.
const lessonOf = (daysAgo, fields) => lessonRecord({ date: addDays(today, -daysAgo), ...fields });

for (const [name, start] of Object.entries(TARGETS)) {
  describe(name, () => {
    let target, ana;

    async function call(method, path, { token, json, body = JSON.stringify(json), headers } = {}) {
      const response = await target.fetch(target.url + path, {
        method,
        body,
        headers: {
          'Content-Type': 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      const text = await response.text();
      return { status: response.status, etag: response.headers.get('ETag'), json: text && JSON.parse(text) };
    }

    const login = (username, password = PASSWORD) =>
      call('POST', '/auth/login', { json: { username, password } });
    const tokenOf = async (username) => (await login(username)).json.token;
    const sync = async (json, token = ana) =>
      syncReplySchema.parse((await call('POST', '/sync/records', { token, json })).json);
    const push = async (one, token) => (await sync({ changes: [one], refresh: true }, token)).answers[0];
    const failureOf = ({ status, json }) => [status, errorSchema.parse(json).error.code];

    before(async () => {
      target = await start();
      ana = await tokenOf('ana');
    });
    after(() => target.close?.());

    test('is healthy without a token', async () => {
      assert.equal((await call('GET', '/health')).status, 200);
    });

    test('signs in with the right password only', async () => {
      const { teacher, sessionExpiresAt } = loginReplySchema.parse((await login('ana')).json);
      assert.deepEqual([teacher.id, teacher.name], ['t1', 'Ana Fagundes']);
      assert.ok(new Date(sessionExpiresAt) > new Date());
      assert.deepEqual(failureOf(await login('ana', 'errada')), [401, 'wrongPassword']);
    });

    test('wants a token that was not signed out', async () => {
      const ended = await tokenOf('ana');
      assert.equal((await call('POST', '/auth/logout', { token: ended })).status, 204);
      for (const token of [ended, undefined]) {
        assert.deepEqual(failureOf(await call('GET', '/sync/reference', { token })), [401, 'unauthorized']);
        assert.equal((await call('POST', '/sync/records', { token, json: {} })).status, 401);
      }
    });

    test('gives each teacher her own reference document, under the tag that a sync names', async () => {
      for (const { id, username } of world.teachers) {
        const token = await tokenOf(username);
        const { json, etag } = await call('GET', '/sync/reference', { token });
        assert.deepEqual(referenceSchema.parse(json), referenceSchema.parse(referenceOf(world, id)));
        assert.equal((await sync({}, token)).referenceTag, etag);
      }
    });

    test('reads a gzipped body, and answers 400 to a malformed one', async () => {
      const body = gzipSync(JSON.stringify({ changes: [change(lessonOf(1))] }));
      const zipped = await call('POST', '/sync/records', {
        token: ana,
        body,
        headers: { 'Content-Encoding': 'gzip' },
      });
      assert.equal(zipped.json.answers[0].status, 'ok');
      assert.deepEqual(failureOf(await call('POST', '/sync/records', { token: ana, body: '{"changes":' })), [
        400,
        'badRequest',
      ]);
    });

    test('gives a change the same verdict again, and rejects its id on other content', async () => {
      const saved = change(lessonOf(2));
      const first = await push(saved);
      assert.deepEqual([first.status, first.record.rev], ['ok', saved.changeId]);
      assert.deepEqual(await push(saved), first);
      assert.equal(
        (await push({ ...saved, data: { ...saved.data, content: 'Outra' } })).code,
        'changeIdReused',
      );
    });

    test('answers a conflict with the current record, until the change is based on it', async () => {
      target.officeEdit(lessonOf(3, { content: 'Da secretaria' }));
      const { status, record } = await push(change(lessonOf(3)));
      assert.deepEqual([status, record.data.content], ['conflict', 'Da secretaria']);
      assert.equal((await push(change(lessonOf(3), [record.rev]))).status, 'ok');
    });

    test("passes on the school system's reason", async () => {
      target.reject(lessonOf(4), 'period closed');
      const { status, code, reason } = await push(change(lessonOf(4)));
      assert.deepEqual([status, code, reason], ['rejected', 'refused', 'period closed']);
    });

    test("rejects each bad item alone, by core's rules", async () => {
      const changes = [
        assessmentRecord({ date: today }),
        { ...lessonOf(5), kind: 'memo' },
        lessonRecord({ date: holiday }),
        resultRecord({ numeric: 10.5 }),
        resultRecord({ studentId: 's2', numeric: 7.5 }),
      ].map((record) => change(record));
      const { answers } = await sync({ changes });
      const verdicts = changes.map(({ changeId }) => answers.find((answer) => answer.changeId === changeId));
      assert.deepEqual(
        verdicts.map(({ status, code }) => code ?? status),
        ['ok', 'invalid', 'notSchoolDay', 'gradeOutOfRange', 'ok'],
      );
    });

    test("keeps a teacher out of another's class", async () => {
      const theirs = change(lessonOf(1, { classId: 'c2' }));
      const { answers, classes } = await sync(
        { changes: [theirs], cursors: { c2: null } },
        await tokenOf('bruno'),
      );
      assert.deepEqual([answers[0].code, answers[0].record ?? null], ['classNotAssigned', null]);
      assert.ok(classes.every(({ classId }) => classId === 'c1'));
    });

    test('pulls all with no cursor, and then only what is new, deletions too', async () => {
      const saved = change(lessonOf(6));
      await push(saved);
      const { classes } = await sync({ refresh: true });
      assert.equal(classes.find(({ classId }) => classId === 'c2').records.length, 4);

      await push(change({ ...lessonOf(6), data: null }, [saved.changeId]), await tokenOf('bruno'));
      const later = await sync({
        cursors: Object.fromEntries(classes.map((each) => [each.classId, each.cursor])),
      });
      const pulled = later.classes.flatMap(({ records }) => records);
      assert.deepEqual(
        pulled.map(({ key, data }) => [key, data]),
        [[saved.key, null]],
      );
    });

    test('answers an unreadable cursor with a reset that leaves nothing out', async () => {
      const { classes } = await sync({ cursors: { c2: 'rabisco' } });
      const { reset, records } = classes.find(({ classId }) => classId === 'c2');
      assert.deepEqual([reset, records.length], [true, 4]);
    });
  });
}
