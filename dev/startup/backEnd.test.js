// What `npm run dev` keeps between starts, and when it starts afresh.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { createTestDatabase } from '../../test/support/database.js';
import { lessonRecord, PASSWORD, smallWorld } from '../sample/index.js';
import { startSchoolSystem } from '../school-system/index.js';
import { startBackEnd } from './backEnd.js';

const lesson = lessonRecord({ classId: 'turma-82', content: 'Frações' });
let database, folder;

beforeEach(async () => {
  database = await createTestDatabase();
  folder = await mkdtemp(join(tmpdir(), 'caderneta-'));
});
afterEach(() => Promise.all([database.drop(), rm(folder, { recursive: true })]));

async function during({ file = 'school.jsonl', fresh, ...environment }, work = () => {}) {
  const settings = {
    DATABASE_URL: database.url,
    PORT: '0',
    STAND_IN_PORT: '0',
    LOG_LEVEL: 'silent',
    ...environment,
  };
  const backEnd = await startBackEnd(settings, { file: join(folder, file), fresh });
  try {
    return await work(backEnd);
  } finally {
    await backEnd.close();
  }
}

/** Signs in, syncs, and tells whether the server and the school system each hold the lesson. */
const syncing =
  (...changes) =>
  async ({ server, school }) => {
    const post = async (path, json, token) => {
      const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
      return (await fetch(server.url + path, { method: 'POST', headers, body: JSON.stringify(json) })).json();
    };
    const { token } = await post('/auth/login', { username: 'bruno', password: PASSWORD });
    const isQueued = ({ answers }) => answers.some(({ status }) => status === 'queued');
    while (isQueued(await post('/sync/records', { changes, refresh: true }, token)));
    const rows = await server.db('records').where({ key: lesson.key });
    return { server: rows.length === 1, school: school.record(lesson) !== null };
  };

const saving = () => syncing({ changeId: randomUUID(), basedOn: [], ...lesson });

test('creates the database, keeps what was entered, and forgets it on request', async () => {
  await database.drop();
  await during({}, saving());
  assert.deepEqual(await during({}, syncing()), { server: true, school: true });
  assert.deepEqual(await during({ fresh: true }, syncing()), { server: false, school: false });
});

test("two clones can take turns on one database, and neither sees or loses the other's records", async () => {
  await database.query('create table unrelated as select 1 as kept');
  await during({}, saving());
  assert.deepEqual(await during({ file: 'other.jsonl' }, syncing()), { server: false, school: false });
  assert.deepEqual(await during({}, syncing()), { server: true, school: true });
  assert.deepEqual(await database.query('select * from unrelated'), [{ kept: 1 }]);
});

test("sample data never reaches an outside school system, and that one's database is not erased unasked", async (t) => {
  const outside = await startSchoolSystem({ world: smallWorld() });
  t.after(outside.close);
  const settings = { SCHOOL_SYSTEM_URL: outside.url, SCHOOL_SYSTEM_KEY: outside.key };
  await during({}, saving());
  assert.equal(await during(settings, ({ school }) => school), null);
  assert.deepEqual(await database.query('select * from changes'), []);
  await assert.rejects(during({}), /was used without the stand-in.*--fresh/s);
});

test('says what to do when PostgreSQL cannot be reached, and shows no password', async () => {
  const error = await during({ DATABASE_URL: `postgres://ana:segredo@localhost/x?host=${folder}` }).catch(
    (thrown) => thrown,
  );
  assert.match(error.message, /Start PostgreSQL.*DATABASE_URL=/s);
  assert.doesNotMatch(error.message, /segredo/);
});
