// No one where they don't belong: every route, and every kind of record.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assessmentId,
  assessmentRecord,
  lessonRecord,
  periodResultRecord,
  resultRecord,
  smallWorld,
} from '../../dev/sample/index.js';
import { changeOf, clientOf, signIn } from './support/client.js';
import { callsTo, stage, statusesOf, untilQueueIsEmpty } from './support/scene.js';

const SECRET = 'só da Ana';

/** Class c2 is Ana's alone. It has a student, a period and an assessment that the shared c1 lacks. */
function twoClasses() {
  const world = smallWorld({ classes: [{}, { students: ['A', 'B', 'C', SECRET], assessments: [{}, {}] }] });
  world.periods.push({ ...world.periods.at(-1), id: 'p2', order: 2 });
  return world;
}

const oneOfEachKind = (classId, note = SECRET) => [
  lessonRecord({ classId, content: note }),
  assessmentRecord({ classId, id: assessmentId(9), title: note }),
  resultRecord({ classId, assessmentId: assessmentId(9), numeric: 7, note }),
  periodResultRecord({ classId, override: 8, overrideNote: note }),
];
const changesOf = (records) => records.map((record) => changeOf(record));
const deletionsOf = (records) => records.map((record) => changeOf({ ...record, data: null }));

function assertRevealsNothing(reply) {
  assert.doesNotMatch(JSON.stringify(reply), new RegExp(`${SECRET}|"c2"`));
  assert.ok(reply.answers.every((answer) => !answer.record));
}

async function afterAnaWrites(t) {
  const stack = await stage(t, { world: twoClasses() });
  const [ana, bruno] = [await signIn(stack.server), await signIn(stack.server, 'bruno')];
  const hers = changesOf(oneOfEachKind('c2'));
  assert.deepEqual(statusesOf(await ana.sync(hers)), Array(4).fill('ok'));
  await bruno.refresh();
  stack.school.calls.length = 0;
  return { stack, ana, bruno, hers };
}

test("another teacher's class cannot be written, deleted from or probed with a conflict", async (t) => {
  const { stack, bruno, hers } = await afterAnaWrites(t);
  const records = oneOfEachKind('c2', 'do Bruno');
  const informed = records.map((record, index) => changeOf(record, [hers[index].changeId]));
  const reply = await bruno.sync([...changesOf(records), ...informed, ...deletionsOf(records)]);
  assert.deepEqual(statusesOf(reply), Array(12).fill('classNotAssigned'));
  assertRevealsNothing(reply);
  assert.deepEqual(callsTo(stack, 'records'), []);
});

test("in an outage a change to another's class waits, and is then rejected undelivered", async (t) => {
  const { stack, ana, bruno, hers } = await afterAnaWrites(t);
  stack.school.down({ call: 'reference' });
  const his = changesOf(oneOfEachKind('c2', 'do Bruno'));
  const waiting = await bruno.sync(his);
  assert.deepEqual(statusesOf(waiting), Array(4).fill('queued'));
  assertRevealsNothing(waiting);

  const edit = changeOf(lessonRecord({ classId: 'c2' }), [hers[0].changeId]);
  assert.equal((await ana.push(edit)).status, 'ok', 'it does not hold back the same record for her');

  stack.school.up();
  await untilQueueIsEmpty(stack);
  assert.deepEqual(statusesOf(await bruno.sync(his)), Array(4).fill('classNotAssigned'));
  assert.equal(callsTo(stack, 'records').length, 1);
});

test('a student, period or assessment of another class is rejected, even for one who teaches both', async (t) => {
  const { stack, ana } = await afterAnaWrites(t);
  await ana.push(changeOf(assessmentRecord()));
  const strays = [
    [lessonRecord({ marks: { s4: 'absent' } }), 'unknownStudent'],
    [assessmentRecord({ id: assessmentId(7), periodId: 'p2' }), 'unknownPeriod'],
    [resultRecord({ studentId: 's4', numeric: 5 }), 'unknownStudent'],
    [resultRecord({ assessmentId: assessmentId(2), numeric: 5 }), 'assessmentMissing'],
    [periodResultRecord({ studentId: 's4' }), 'unknownStudent'],
    [periodResultRecord({ periodId: 'p2' }), 'unknownPeriod'],
  ];
  const inC2 = resultRecord({ classId: 'c2', assessmentId: assessmentId(2), numeric: 5 });
  const reply = await ana.sync(changesOf([inC2, ...strays.map(([record]) => record)]));
  assert.deepEqual(statusesOf(reply), ['ok', ...strays.map(([, code]) => code)]);
  assert.equal(stack.school.records('c1').length, 1);
});

test("another's changeId gives neither her verdict nor her record, and does not disturb them", async (t) => {
  const { ana, bruno, hers } = await afterAnaWrites(t);
  const inHisClass = oneOfEachKind('c1', 'x').map((record, index) => ({ ...hers[index], ...record }));
  const reply = await bruno.sync([...hers, ...inHisClass]);
  assert.deepEqual(statusesOf(reply), Array(8).fill('changeIdReused'));
  assertRevealsNothing(reply);
  assert.deepEqual(statusesOf(await ana.sync(hers)), Array(4).fill('ok'));
});

test("another's cursor or reference tag opens nothing", async (t) => {
  const { ana, bruno } = await afterAnaWrites(t);
  const reply = await bruno.sync([], { cursors: { c1: ana.cursors.c2, c2: ana.cursors.c2 }, refresh: true });
  assertRevealsNothing(reply);
  assert.equal(reply.classes[0].reset, true);
  assertRevealsNothing(await bruno.sync([], { cursors: { c2: null } }));

  const headers = { 'If-None-Match': (await ana.sync()).referenceTag };
  assert.equal((await ana.send('/sync/reference', { headers })).status, 304);
  const { status, body } = await bruno.send('/sync/reference', { headers });
  assert.equal(status, 200);
  assertRevealsNothing({ ...body, answers: [] });
});

test('an old change sent again after the class was taken away keeps its verdict, without the record', async (t) => {
  const { stack, ana, hers } = await afterAnaWrites(t);
  const conflicting = changesOf(oneOfEachKind('c2', 'outro'));
  assert.ok((await ana.sync(conflicting)).answers.every(({ record }) => record.data));
  stack.school.unassign('t1', 'c2');

  const fresh = changesOf(oneOfEachKind('c2', 'novo'));
  const reply = await ana.sync([...hers, ...conflicting, ...fresh], { cursors: {}, refresh: true });
  const expected = ['ok', 'conflict', 'classNotAssigned'].flatMap((status) => Array(4).fill(status));
  assert.deepEqual(statusesOf(reply), expected);
  assertRevealsNothing(reply);
});

test('a write carries the id of the teacher who is signed in, whatever the item says', async (t) => {
  const { stack, bruno } = await afterAnaWrites(t);
  await bruno.push({ ...changeOf(lessonRecord()), teacherId: 't1', expectedVersion: 5, status: 'ok' });
  const [{ teacherId, expectedVersion }] = callsTo(stack, 'records')[0].body.writes;
  assert.deepEqual([teacherId, expectedVersion], ['t2', 0]);
});

test('a missing, made-up, stored, revoked or expired token opens no route', async (t) => {
  let ahead = 0;
  const stack = await stage(t, { now: () => new Date(Date.now() + ahead), timing: { sessionMs: 3_600_000 } });
  const expired = await signIn(stack.server);
  ahead = 3_600_001;
  const [revoked, live] = [await signIn(stack.server), await signIn(stack.server)];
  assert.equal((await revoked.send('/auth/logout', { method: 'POST' })).status, 204);
  const stored = (await stack.database.query('table sessions')).map((row) => row.token_hash);

  const body = { changes: changesOf(oneOfEachKind('c1')) };
  for (const token of [undefined, 'made-up', ...stored, revoked.token, expired.token]) {
    for (const [path, options] of [
      ['/sync/reference'],
      ['/sync/records', { body }],
      ['/auth/logout', { body }],
    ]) {
      const reply = await clientOf(stack.server.url, token).send(path, options);
      assert.deepEqual([reply.status, reply.body.error.code], [401, 'unauthorized']);
    }
  }
  assert.deepEqual(await stack.database.query('table changes'), []);
  assert.equal((await live.send('/sync/reference')).status, 200, 'her other phone stays signed in');
});

test('replies are for no other origin and no cache', async (t) => {
  const ana = await signIn((await stage(t)).server);
  const { headers } = await ana.send('/sync/reference', { headers: { Origin: 'https://example.test' } });
  assert.equal(headers.get('Access-Control-Allow-Origin'), null);
  assert.equal(headers.get('Cache-Control'), 'no-store');
});
