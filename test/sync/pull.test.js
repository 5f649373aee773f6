// What a phone pulls: nothing may fall behind a cursor, whatever happens to the server or to her classes.
import assert from 'node:assert/strict';
import { addDays, KINDS, localDate } from '@caderneta/core';
import pg from 'pg';
import { marksFor } from '../../dev/sample/index.js';
import { readClasses, readClassroom, readFormerClassroom } from '../../mobile/src/db/reference.js';
import { takeBackup } from './backup.js';
import {
  assertConflicts,
  assertShown,
  changesSent,
  IMPATIENT,
  lesson,
  saveAndQueue,
  scenario,
  settle,
  syncUntilShown,
  until,
} from './scene.js';

const one = lesson('Primeira aula');
const two = lesson('Segunda aula', { slot: 2 });

async function assertHasAll(phone, school, classId) {
  const byKey = (records) => new Map(records.map(({ key, data, remoteId }) => [key, { data, remoteId }]));
  for (const kind of KINDS) {
    assert.deepEqual(byKey(await phone.entries(classId, kind)), byKey(school.records(classId, kind)));
  }
}

// Holds the commit of the first slot's lesson for as long as this connection lasts.
const STALL_COMMIT = `
  create function stall() returns trigger language plpgsql as
    'begin perform pg_advisory_xact_lock(7); return null; end';
  create constraint trigger stall after insert on records deferrable initially deferred
    for each row when (new.key like '%/1') execute function stall();
  select pg_advisory_lock(7)`;
const STALLED = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';

scenario('commits out of order', { timing: IMPATIENT }, async ({ phone, stack, newPhone, assertSynced }) => {
  const [bruno, watcher] = [await newPhone('bruno'), await newPhone()];
  await phone.save(one);
  await bruno.save(two);
  const stall = new pg.Client(stack.databaseUrl);
  await stall.connect();
  try {
    await stall.query(STALL_COMMIT);
    phone.sync('save');
    await until(async () => (await stall.query(STALLED)).rowCount > 0);
    await bruno.sync('save');
    assert.equal((await watcher.sync('save')).problem, null);
    assert.equal(await watcher.entry(one), null);
  } finally {
    await stall.end();
  }

  await settle(phone);
  await settle(bruno);
  await watcher.sync('save');
  await assertSynced(watcher, one, two);
});

const bulky = (_, n) => lesson('Aula', { date: addDays(localDate(), -n), attachment: 'x'.repeat(200_000) });
const crowded = { world: { records: Array.from({ length: 25 }, bulky) } };

scenario('killed between pages', crowded, async ({ school, newPhone }) => {
  const phone = await newPhone(null);
  const secondPage = phone.network.holdAnswer({ skip: 1 });
  phone.signIn();
  const asked = await secondPage.reached;
  const { ready, progress } = phone.engine.getState();
  assert.deepEqual({ ready, progress }, { ready: false, progress: { done: 0, total: 1 } });
  await until(async () => (await readClasses(phone.store))[0]?.partial);

  await phone.restart(() => (phone.network.requests.length = 0));
  assert.ok(asked.cursors.c1);
  assert.deepEqual(phone.network.requests[0].body.cursors, asked.cursors);
  assert.equal(phone.engine.getState().ready, true);
  assert.equal((await readClasses(phone.store))[0].partial, false);
  await assertHasAll(phone, school, 'c1');
});

scenario('screens hear when a class arrives in one page', { world: { lessons: 2 } }, async (scene) => {
  const phone = await scene.newPhone(null);
  const [reference, records] = ['/sync/reference', '/sync/records'].map((path) =>
    phone.network.holdAnswer({ path }),
  );
  const signingIn = phone.signIn();
  await Promise.all([reference.reached, records.reached]);
  const reads = [];
  phone.store.subscribe(({ topics }) => topics.includes('reference') && reads.push(readClasses(phone.store)));
  reference.release();
  await until(() => reads.length > 0);
  records.release();
  await signingIn;
  assert.equal((await reads.at(-1))[0].partial, false);
});

const year = { world: { classes: 14, students: 35, lessons: 93, assessments: 9 } };

scenario('new phone gets the year', year, async ({ phone: old, school, newPhone }) => {
  await old.save(lesson('Do telefone antigo', { marks: marksFor(35) }));
  await old.sync('save');

  const phone = await newPhone();
  const classes = await readClasses(phone.store);
  assert.equal(classes.length, 14);
  assert.equal((await phone.entries('c1', 'lesson')).length, 94);
  for (const { id } of classes) await assertHasAll(phone, school, id);
});

scenario('class taken away, then given back', { world: { classes: 2, lessons: 3 } }, async (scene) => {
  const { phone, school, assertSynced } = scene;
  const { students } = await readClassroom(phone.store, 'c1');
  const openForm = await phone.openForm(two);
  await phone.save(one);
  school.unassign('t1', 'c1');
  await phone.sync();
  await openForm.save(two);

  phone.network.requests.length = 0;
  await phone.sync();
  assert.deepEqual(changesSent(phone), []);
  assert.deepEqual(Object.keys(phone.network.requests[0].body.cursors), ['c2']);
  assert.equal(await readClassroom(phone.store, 'c1'), null);
  assert.deepEqual((await readFormerClassroom(phone.store, 'c1')).students, students);
  assert.equal((await phone.entries('c1', 'lesson')).length, 2);
  assert.deepEqual(
    (await phone.unsent()).map(({ key, className, unassigned }) => [key, className, unassigned]),
    [one, two].map(({ key }) => [key, 'Turma 101', true]),
  );
  assert.deepEqual(school.applied, []);

  school.assign('t1', 'c1');
  await phone.sync();
  await assertSynced(phone, one, two);
  await assertHasAll(phone, school, 'c1');
  assert.equal(await readFormerClassroom(phone.store, 'c1'), null);
});

scenario(
  'a class pulled before the phone knows of it keeps its records',
  { world: { classes: 2, lessons: 3 } },
  async (scene) => {
    const { school, newPhone } = scene;
    const bruno = await newPhone('bruno');
    school.assign('t2', 'c2');
    bruno.network.loseAnswer({ path: '/sync/reference' });
    assert.equal((await bruno.sync()).problem, 'unreachable');
    assert.equal(await readClassroom(bruno.store, 'c2'), null);

    await bruno.restart();
    assert.equal((await readClassroom(bruno.store, 'c2')).name, 'Turma 102');
    await assertHasAll(bruno, school, 'c2');
  },
);

const absent = lesson('Com falta', { marks: marksFor(3, { s2: 'absent' }) });

scenario('student missing from one pull', { world: { records: [absent] } }, async (scene) => {
  const { phone, school, assertSynced } = scene;
  const roll = async () => (await readClassroom(phone.store, 'c1')).students.map(({ id }) => id);
  const edited = lesson('Com falta, corrigida', { marks: absent.data.marks });
  await phone.save(edited);
  const putBack = school.removeRows('students', { id: 's2' });
  await phone.sync();
  assert.deepEqual(await roll(), ['s1', 's3']);
  await assertSynced(phone, edited);

  putBack();
  await phone.sync();
  assert.deepEqual(await roll(), ['s1', 's2', 's3']);
  await assertSynced(phone, edited);
});

scenario('backup restored with a change queued', { timing: IMPATIENT }, async (scene) => {
  const { phone, school, stack, assertSynced, writesTo } = scene;
  const later = lesson('Primeira aula, revista');
  // The backup holds one change that has been delivered and replaced since, and lacks one that is queued now.
  school.down();
  await saveAndQueue(phone, one);
  const restore = await takeBackup(stack);
  school.up();
  await settle(phone);
  await phone.save(later);
  await settle(phone);
  school.down();
  await saveAndQueue(phone, two);

  await restore();
  school.up();
  await phone.signIn();
  await settle(phone);
  await syncUntilShown(phone, later);
  await assertSynced(phone, later, two);
  await assertConflicts(phone);
  assert.deepEqual([writesTo(one), writesTo(two)], [[one.data, later.data], [two.data]]);
});

scenario('backup restored and the counter overtakes the cursor', { world: { lessons: 4 } }, async (scene) => {
  const { phone, school, stack, newPhone, assertSynced } = scene;
  const restore = await takeBackup(stack);
  for (const content of ['Um', 'Dois', 'Três']) {
    await phone.save(lesson(content));
    await phone.sync('save');
  }

  await restore();
  const bruno = await newPhone('bruno');
  for (const entry of await bruno.entries('c1', 'lesson')) {
    await bruno.save({ ...entry, data: { ...entry.data, content: 'Depois do backup' } });
    await bruno.sync('save');
  }

  await phone.save(two);
  await phone.signIn();
  await assertSynced(phone, two);
  await assertShown(phone, lesson('Depois do backup'), { syncState: 'synced' });
  await assertHasAll(phone, school, 'c1');
});
