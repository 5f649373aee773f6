// The rules of delivery, as the school system sees them: which calls it gets, and what is in each.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assessmentRecord, periodResultRecord, resultRecord, smallWorld } from '../../dev/sample/index.js';
import { changeOf, clientOf, signIn } from './support/client.js';
import { callsTo, NEVER, nthLesson, stage, statusesOf, untilQueueIsEmpty } from './support/scene.js';

async function synced(t, options) {
  const stack = await stage(t, options);
  const ana = await signIn(stack.server);
  const { pulled } = await ana.refresh();
  return { stack, ana, pulled, school: stack.school };
}

const writesOf = (stack, describe) => callsTo(stack, 'records').map(({ body }) => body.writes.map(describe));

test('a call ends before a change that depends on one in it, and no version is guessed', async (t) => {
  const { stack, ana } = await synced(t);
  const first = changeOf(nthLesson(0));
  const reply = await ana.sync([
    changeOf(assessmentRecord()),
    first,
    changeOf(resultRecord({ numeric: 7 })),
    changeOf(resultRecord({ studentId: 's2', numeric: 5 })),
    changeOf(nthLesson(0, { content: 'Corrigida' }), [first.changeId]),
    changeOf(periodResultRecord({ computed: 7, state: 'submitted' })),
  ]);
  assert.deepEqual(statusesOf(reply), Array(6).fill('ok'));
  assert.deepEqual(
    writesOf(stack, ({ kind, expectedVersion }) => `${kind} ${expectedVersion}`),
    [['assessment 0', 'lesson 0'], ['result 0', 'result 0', 'lesson 1'], ['periodResult 0']],
  );
});

test('the same id twice in one request is delivered once, and rejected on other content', async (t) => {
  const { ana, school } = await synced(t);
  const change = changeOf(nthLesson(0));
  const reordered = { ...change, data: Object.fromEntries(Object.entries(change.data).reverse()) };
  const reply = await ana.sync([change, { ...change, ...nthLesson(1) }, reordered]);
  assert.deepEqual(statusesOf(reply), ['ok', 'changeIdReused', 'ok']);
  assert.equal(school.applied.length, 1);
});

test('nothing is rejected on an old copy, and a rejection stands when its cause is gone', async (t) => {
  const { stack, ana, school } = await synced(t);
  school.closePeriod('c1', 'p1');
  const tooLate = changeOf(nthLesson(0));
  assert.deepEqual(statusesOf(await ana.sync([tooLate], { refresh: true })), ['periodClosed']);

  school.reopenPeriod('c1', 'p1');
  school.officeEdit(assessmentRecord());
  school.down();
  const inTime = [changeOf(nthLesson(1)), changeOf(resultRecord({ numeric: 7 }))];
  assert.deepEqual(statusesOf(await ana.sync(inTime)), ['queued', 'queued']);
  school.up();
  await untilQueueIsEmpty(stack);
  assert.deepEqual(statusesOf(await ana.sync([tooLate, ...inTime])), ['periodClosed', 'ok', 'ok']);
});

test('a class just assigned can be written at once', async (t) => {
  const { stack, school } = await synced(t);
  const carla = await signIn(stack.server, 'carla');
  assert.deepEqual((await carla.sync()).classes, []);
  school.assign('t3', 'c1');
  assert.equal((await carla.push(changeOf(nthLesson(0)))).status, 'ok');
});

test('a submitted result is computed again, with a grade that the office has just changed', async (t) => {
  const { ana, school } = await synced(t, {
    world: smallWorld({ assessments: [{ grades: [5.8] }, { grades: [6.1] }] }),
  });
  school.officeEdit(resultRecord({ numeric: 4.8 }));
  const submit = (computed) => ana.push(changeOf(periodResultRecord({ computed, state: 'submitted' })));
  assert.equal((await submit(6)).code, 'resultChanged');
  assert.equal((await submit(5.5)).status, 'ok');
});

test('requests respect the back-off, and later changes to the class wait their turn', async (t) => {
  const timing = { backoffMs: NEVER, maxBackoffMs: NEVER };
  const { stack, ana, school } = await synced(t, { timing, world: smallWorld({ classes: 2 }) });
  school.down({ call: 'records', times: 1 });
  const changes = [changeOf(nthLesson(0)), changeOf(nthLesson(1)), changeOf(nthLesson(2, { classId: 'c2' }))];
  await ana.push(changes[0]);
  assert.deepEqual(statusesOf(await ana.sync(changes, { refresh: true })), ['queued', 'queued', 'ok']);

  await stack.database.query('update changes set retry_at = now()');
  await untilQueueIsEmpty(stack);
  assert.deepEqual(
    writesOf(stack, ({ data }) => data.content),
    [['Aula 0'], ['Aula 2'], ['Aula 0', 'Aula 1']],
  );
});

test('an import that always fails does not stop delivery, and no office edit is overwritten', async (t) => {
  const { ana, school } = await synced(t);
  school.officeEdit(nthLesson(0, { content: 'Secretaria' }));
  school.down({ call: 'changes' });
  const reply = await ana.sync([changeOf(nthLesson(0)), changeOf(nthLesson(1))], { refresh: true });
  assert.deepEqual(statusesOf(reply), ['conflict', 'ok']);
  assert.equal(reply.answers[0].record.data.content, 'Secretaria');
});

test('the import passes over a sent, undecided record and keeps its cursor until the verdict', async (t) => {
  const { stack, ana, school } = await synced(t, { timing: { backoffMs: NEVER, maxBackoffMs: NEVER } });
  const importCursor = async () => (await stack.database.query('table classes'))[0].import_cursor;
  const before = await importCursor();
  const change = changeOf(nthLesson(0));
  school.loseReply();
  await ana.push(change);
  school.setPageSize(1);
  for (const n of [1, 2]) school.officeEdit(nthLesson(n));

  assert.deepEqual(
    (await ana.refresh()).pulled.map(({ data }) => data.content),
    ['Aula 1', 'Aula 2'],
  );
  assert.equal(await importCursor(), before);

  await stack.database.query('update changes set retry_at = now()');
  await untilQueueIsEmpty(stack);
  assert.deepEqual(
    (await ana.refresh()).pulled.map(({ rev }) => rev),
    [change.changeId],
  );
  assert.notEqual(await importCursor(), before);
});

test('a holder that has lost its lease writes nothing', async (t) => {
  const { stack, ana, school } = await synced(t, {
    timing: { workerIntervalMs: NEVER, callTimeoutMs: NEVER },
  });
  const elsewhere = clientOf((await stack.addServer()).url, ana.token);
  const first = changeOf(nthLesson(0));
  const call = school.hold({ applied: true });
  const slow = ana.push(first);
  await call.reached;

  await stack.database.query('update classes set lease_until = now()');
  const second = changeOf(nthLesson(0, { content: 'Corrigida' }), [first.changeId]);
  assert.equal((await elsewhere.push(second)).status, 'ok');
  call.release();
  const { status, record } = await slow;
  assert.deepEqual([status, record.rev, record.data], ['ok', second.changeId, second.data]);
  assert.equal(school.applied.length, 2);
});

test('a lesson is in the future only while its date has begun nowhere', async (t) => {
  const world = smallWorld({ today: '2027-05-20' });
  // 13:00 in Porto Alegre, and 01:00 on the 21st in Tokyo.
  const { ana } = await synced(t, { world, now: () => new Date('2027-05-20T16:00:00Z') });
  const lessons = ['2027-05-21', '2027-05-22'].map((date) => changeOf(nthLesson(0, { date })));
  assert.deepEqual(statusesOf(await ana.sync(lessons)), ['ok', 'futureDate']);
});
