// Pages of the pull, and what a sync costs in calls and statements.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { smallWorld } from '../../dev/sample/index.js';
import { FIRST_IMPORTS_AT_ONCE } from '../../server/src/delivery/import.js';
import { createPageReader, LARGE_PAGES_AT_ONCE, SMALL_PAGE } from '../../server/src/sync/pages.js';
import { changeOf, clientOf, signIn } from './support/client.js';
import { callsTo, NEVER, nthLesson, stage, statusesOf, times, until } from './support/scene.js';

test('what a sync costs, with 14 classes', async (t) => {
  const world = smallWorld({ classes: 14, lessons: 2 });
  const { server, school, database } = await stage(t, {
    world,
    timing: { workerIntervalMs: NEVER, housekeepingIntervalMs: NEVER },
  });
  const ana = await signIn(server);
  await ana.refresh();
  let statements;
  server.db.on('query', () => (statements += 1));

  async function costOf(lessons, fields) {
    statements = school.calls.length = 0;
    const reply = await ana.sync(
      lessons.map((lesson) => changeOf(lesson)),
      fields,
    );
    assert.ok(reply.answers.every(({ status, record }) => status === 'ok' && !('data' in record)));
    assert.deepEqual(reply.pulled, [], 'her own changes do not come back');
    return [statements, school.calls.map(({ call, status }) => `${call} ${status}`)];
  }

  await t.test('nothing to do', async () => {
    assert.deepEqual(await costOf([]), [3, []]);
    assert.deepEqual(await costOf([], { refresh: true }), [5, ['reference 304', 'changes 200']]);
  });

  await t.test('a month of roll calls costs what one does', async () => {
    assert.deepEqual(await costOf([nthLesson(0)]), [6, ['records 200']]);
    const month = times(120, (n) => nthLesson(10 + n, { classId: `c${1 + (n % 14)}` }));
    assert.deepEqual(await costOf(month), [6, ['records 200']]);
  });

  await t.test('a roll call on an expired copy makes three calls', async () => {
    await database.query(
      "update classes set imported_at = 'epoch'; update reference_copies set checked_at = 'epoch'",
    );
    assert.deepEqual(await costOf([nthLesson(1)]), [9, ['reference 304', 'changes 200', 'records 200']]);
  });
});

test('a large history comes gzipped, in pages that leave nothing out', async (t) => {
  const records = times(50, (n) => nthLesson(n, { classId: `c${1 + (n % 3)}`, extra: 'x'.repeat(200_000) }));
  const ana = await signIn((await stage(t, { world: smallWorld({ classes: 3, records }) })).server);
  const pages = [];
  do pages.push(await ana.sync());
  while (pages.at(-1).classes.some(({ more }) => more));
  assert.deepEqual(
    pages.map(({ pulled }) => pulled.length),
    [20, 20, 10],
  );
  assert.equal(new Set(pages.flatMap(({ pulled }) => pulled.map(({ key }) => key))).size, 50);

  const { headers } = await ana.send('/sync/records', { body: {}, headers: { 'Accept-Encoding': 'gzip' } });
  assert.equal(headers.get('Content-Encoding'), 'gzip');
});

test('only a few large pages are in flight at once', async (t) => {
  const records = times(SMALL_PAGE + 50, (n) => nthLesson(n, { classId: `c${1 + (n % 3)}` }));
  const { server, school, database } = await stage(t, { world: smallWorld({ classes: 3, records }) });
  const { token } = await signIn(server);
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };

  await t.test('a reply that has left, or whose phone has gone, frees its place', async () => {
    for (let round = 0; round <= LARGE_PAGES_AT_ONCE; round += 1) {
      assert.equal((await clientOf(server.url, token).sync()).pulled.length, records.length);
      const held = school.hold({ call: 'changes' });
      const cut = request(`${server.url}/sync/records`, { method: 'POST', headers }).end('{"refresh":true}');
      await held.reached;
      await once(cut.destroy(), 'error');
      held.release();
    }
  });

  await t.test('meanwhile others get small pages, each class from its start', async () => {
    const heads = await database.query('select id, position from classes');
    const behind = heads.map((head) => ({ head, since: 0 }));
    const [readPage, replies] = [createPageReader(server.db), []];
    const read = () => readPage(behind, (reply) => replies.push(reply));
    await Promise.all(times(LARGE_PAGES_AT_ONCE, read));
    const small = await read();
    replies[0]();
    const large = await read();
    assert.equal(large.length, records.length);
    assert.deepEqual(small, large.slice(0, SMALL_PAGE));
  });
});

test('an instance that did not fetch her classes judges by the stored ones', async (t) => {
  const stack = await stage(t, { world: smallWorld({ classes: 3 }) });
  stack.school.updateRows('periods', { classId: 'c2' }, { closed: true });
  const { token, refresh } = await signIn(stack.server);
  await refresh();
  const changes = ['c3', 'c2'].map((classId) => changeOf(nthLesson(0, { classId })));
  const reply = await clientOf((await stack.addServer()).url, token).sync(changes);
  assert.deepEqual(statusesOf(reply), ['ok', 'periodClosed']);
});

test('a reset leaves out nothing, not even a record in the answers', async (t) => {
  const ana = await signIn((await stage(t, { world: smallWorld({ lessons: 1 }) })).server);
  const change = changeOf(nthLesson(0));
  assert.equal((await ana.sync([change])).pulled.length, 1);
  for (const c1 of ['', 'x', 7, `${ana.cursors.c1}0`]) {
    const { classes, pulled } = await ana.sync([change], { cursors: { c1 } });
    assert.deepEqual([classes[0].reset, pulled.length], [true, 2]);
  }
});

test('a first pull says more until the import has finished', async (t) => {
  const stack = await stage(t, { world: smallWorld({ lessons: 5 }) });
  const { token, send } = await signIn(stack.server);
  await send('/sync/reference');
  const ana = clientOf((await stack.addServer({ timing: { deadlineMs: 100 } })).url, token);
  stack.school.setPageSize(2);
  const secondPage = stack.school.hold({ call: 'changes', when: ({ cursors }) => cursors.c1 !== null });

  const replies = [await ana.sync()];
  await secondPage.reached;
  replies.push(await ana.sync());
  assert.deepEqual(
    replies.map(({ classes }) => classes[0].more),
    [true, true],
  );
  assert.equal(replies.flatMap(({ pulled }) => pulled).length, 2);

  secondPage.release();
  // An import that ends during a pull gives the last record with "more", and the next reply leaves the class out.
  await until(async () => replies.push(await ana.sync()) && !replies.at(-1).classes[0]?.more);
  assert.equal(replies.flatMap(({ pulled }) => pulled).length, 5);
});

test('first imports wait in line, and go on without their requests', async (t) => {
  const world = smallWorld({ classes: FIRST_IMPORTS_AT_ONCE + 2, lessons: 1 });
  world.teachers = world.classes.map(({ id }) => ({
    ...world.teachers[0],
    id,
    username: id,
    classIds: [id],
  }));
  const stack = await stage(t, { world });
  const clients = await Promise.all(world.teachers.map(({ username }) => signIn(stack.server, username)));
  await Promise.all(clients.map(({ send }) => send('/sync/reference')));
  const { url } = await stack.addServer({ timing: { deadlineMs: 100, callTimeoutMs: NEVER } });
  const classesWhere = async (condition) =>
    (await stack.database.query(`select from classes where ${condition}`)).length;

  const held = stack.school.hold({ call: 'changes', times: Infinity });
  await Promise.all(clients.map(({ token }) => clientOf(url, token).sync()));
  await until(async () => (await classesWhere('lease_holder is null')) === 0);
  await until(() => callsTo(stack, 'changes').length >= FIRST_IMPORTS_AT_ONCE);
  assert.equal(callsTo(stack, 'changes').length, FIRST_IMPORTS_AT_ONCE);

  held.release();
  await until(async () => (await classesWhere('imported_at is null')) === 0);
});

test('with no copy, an outage is an error and never an empty class', async (t) => {
  const { server, school } = await stage(t, { world: smallWorld({ lessons: 5 }) });
  const ana = await signIn(server);
  const statusOf = async (path, body) => (await ana.send(path, { body })).status;
  school.down();
  assert.deepEqual([await statusOf('/sync/reference'), await statusOf('/sync/records', {})], [503, 503]);

  school.up();
  await ana.send('/sync/reference');
  school.down();
  assert.deepEqual([await statusOf('/sync/reference'), await statusOf('/sync/records', {})], [200, 503]);
  const reply = await ana.sync([changeOf(nthLesson(0))]);
  assert.deepEqual([statusesOf(reply), reply.classes[0].more], [['queued'], true]);
});
