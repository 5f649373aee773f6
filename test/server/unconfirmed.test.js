// Changes to a class that is not known to be their author's, sent while her classes cannot be read.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assessmentRecord, resultRecord, smallWorld } from '../../dev/sample/index.js';
import { changeOf, signIn } from './support/client.js';
import { NEVER, nthLesson, stage, statusesOf, times, untilQueueIsEmpty } from './support/scene.js';

/** Class c2 is Ana's alone. */
async function inAnOutage(t, timing) {
  const stack = await stage(t, { world: smallWorld({ classes: 2 }), timing });
  const [ana, bruno] = [await signIn(stack.server), await signIn(stack.server, 'bruno')];
  await ana.refresh();
  await bruno.refresh();
  stack.school.down({ call: 'reference' });
  return { stack, ana, bruno, school: stack.school };
}

const lessonsIn = (classId, count, fields) =>
  times(count, () => changeOf(nthLesson(0, { classId, ...fields })));
const countOf = async ({ database }, table) => (await database.query(`select from ${table}`)).length;

test("a stranger's thousands of changes do not hold back the class", async (t) => {
  const { ana, bruno } = await inAnOutage(t, { workerIntervalMs: NEVER });
  for (let round = 0; round < 3; round += 1) await bruno.sync(lessonsIn('c2', 1_000));
  assert.deepEqual(statusesOf(await ana.sync(lessonsIn('c2', 1))), ['ok']);
});

test('a class that exists and one that does not get the same answers', async (t) => {
  const { stack, bruno, school } = await inAnOutage(t);
  const probes = [...lessonsIn('c2', 1), ...lessonsIn('nowhere', 1)];
  assert.deepEqual(statusesOf(await bruno.sync(probes)), ['queued', 'queued']);
  school.up();
  await untilQueueIsEmpty(stack);
  assert.deepEqual(statusesOf(await bruno.sync(probes)), ['classNotAssigned', 'classNotAssigned']);
  assert.equal(await countOf(stack, 'classes'), 2);
});

test("a stranger's room on disk is bounded, and what finds none is not answered queued", async (t) => {
  const { stack, bruno, school } = await inAnOutage(t);
  const large = () => lessonsIn('c2', 15, { padding: 'x'.repeat(200_000) });
  const queued = [];
  for (let round = 0; round < 3; round += 1) queued.push((await bruno.sync(large())).answers.length);
  assert.deepEqual(queued, [15, 4, 0]);
  assert.equal(await countOf(stack, 'changes'), 19);

  school.up();
  await untilQueueIsEmpty(stack);
  for (let round = 0; round < 5; round += 1) {
    const statuses = statusesOf(await bruno.sync(lessonsIn('c2', 1_000)));
    assert.deepEqual(statuses, Array(1_000).fill('classNotAssigned'));
  }
  assert.equal(await countOf(stack, 'changes'), 4_000);
  assert.deepEqual(statusesOf(await bruno.sync(lessonsIn('c1', 1))), ['ok']);
});

test('if the class turns out to be hers, they are delivered with no further request', async (t) => {
  const { stack, bruno, school } = await inAnOutage(t);
  school.assign('t2', 'c2');
  assert.deepEqual(statusesOf(await bruno.sync(lessonsIn('c2', 1))), ['queued']);
  school.up();
  await untilQueueIsEmpty(stack);
  assert.equal(school.applied.length, 1);
});

test('a later change of hers does not overtake them', async (t) => {
  const { bruno, school } = await inAnOutage(t, { workerIntervalMs: NEVER });
  school.assign('t2', 'c2');
  assert.equal((await bruno.push(changeOf(assessmentRecord({ classId: 'c2' })))).status, 'queued');
  school.up();
  assert.equal((await bruno.push(changeOf(resultRecord({ classId: 'c2', numeric: 7 })))).status, 'ok');
});
