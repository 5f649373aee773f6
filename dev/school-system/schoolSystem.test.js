// The stand-in's controls, file and page. test/contract/schoolSystem.test.js holds it to the contract.
import assert from 'node:assert/strict';
import { appendFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import {
  assessmentRecord,
  lessonRecord,
  marksFor,
  periodResultRecord,
  resultRecord,
  smallWorld,
} from '../sample/index.js';
import { startSchoolSystem } from './index.js';

const lesson = lessonRecord({ content: '<b>Frações</b>', marks: marksFor(3, { s2: 'absent' }) });

async function start(t, options) {
  const school = await startSchoolSystem({
    world: smallWorld({ students: ['Lia', 'Rui', 'Téo'] }),
    ...options,
  });
  t.after(school.close);
  const headers = { authorization: `Bearer ${school.key}`, 'content-type': 'application/json' };
  const post = (record, signal) => {
    const body = JSON.stringify({ writes: [{ teacherId: 't1', expectedVersion: 0, ...record }] });
    return fetch(`${school.url}/records`, { method: 'POST', headers, body, signal });
  };
  return {
    school,
    post,
    write: async (record) => (await (await post(record)).json()).outcomes[0],
    reference: (etag = '') =>
      fetch(`${school.url}/teachers/t1/reference`, { headers: { ...headers, 'if-none-match': etag } }),
    flip: async (name, fields) =>
      (
        await fetch(`${school.url}/switches/${name}`, { method: 'POST', body: new URLSearchParams(fields) })
      ).text(),
  };
}

test('a closed period refuses every kind, but a write whose reply was lost is stale', async (t) => {
  const { school, post, write } = await start(t);
  await write(assessmentRecord());
  school.loseReply();
  await assert.rejects(post(lesson));
  school.closePeriod('c1', 'p1');

  assert.equal((await write(lesson)).status, 'stale');
  const deletion = { ...assessmentRecord(), expectedVersion: 1, data: null };
  for (const record of [lessonRecord({ slot: 2 }), deletion, resultRecord(), periodResultRecord()]) {
    assert.deepEqual(await write(record), { status: 'refused', reason: 'period closed' });
  }
  school.reopenPeriod('c1', 'p1');
  assert.equal((await write(deletion)).status, 'ok');
});

test('an outage applies nothing, and ends when told', async (t) => {
  const { school, post, write } = await start(t);
  school.down({ times: 1 });
  assert.equal((await post(lesson)).status, 503);
  const mend = school.garbage();
  assert.match(await (await post(lesson)).text(), /<html>/);
  mend();
  school.breakRecord(lesson);
  assert.equal((await post(lesson)).status, 500);
  assert.equal((await write(assessmentRecord())).status, 'ok');
  assert.equal(school.record(lesson), null);

  school.calm();
  assert.equal((await write(lesson)).status, 'ok');
  assert.deepEqual(
    school.calls.map(({ status }) => status),
    [503, 200, 500, 200, 200],
  );
});

test('a held call is judged when it is released', async (t) => {
  const { school, write } = await start(t);
  const { reached, release } = school.hold();
  const outcome = write(lesson);
  await reached;
  school.officeEdit(lesson);
  release();
  assert.equal((await outcome).status, 'stale');
});

test('the ETag holds until a reference row changes', async (t) => {
  const { school, reference } = await start(t);
  const etag = (await reference()).headers.get('etag');
  assert.equal((await reference(etag)).status, 304);
  const restore = school.removeRows('students', { id: 's3' });
  assert.equal((await (await reference(etag)).json()).students.length, 2);
  restore();
  assert.equal((await reference(etag)).status, 304);
});

test('with a file, all survives a restart on a later day, even after a line cut short', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'caderneta-'));
  t.after(() => rm(folder, { recursive: true }));
  const file = join(folder, 'school.jsonl');
  const first = await start(t, { file, world: smallWorld({ lessons: 3 }) });
  await first.write(lesson);
  first.school.unassign('t2', 'c1');
  await appendFile(file, '{"write":{"at":');

  const second = await start(t, { file, world: smallWorld({ today: '2040-01-01' }) });
  assert.deepEqual(second.school.world, first.school.world);
  assert.deepEqual(second.school.records('c1'), first.school.records('c1'));
  await second.write(assessmentRecord());
  assert.equal((await start(t, { file })).school.applied.length, 2);
});

test('the page shows a roll call with the absent by name, and its text as text', async (t) => {
  const { school, write } = await start(t);
  await write(lesson);
  const page = await (await fetch(`${school.url}/?message=<i>`)).text();
  assert.match(page, /2 present.*Absent: Rui.*&lt;b&gt;Frações/s);
  assert.doesNotMatch(page, /<i>/);
});

test("each of the page's switches does what it says", async (t) => {
  const { school, post, write, flip } = await start(t);
  await flip('connection', { state: 'down' });
  assert.equal((await post(lesson)).status, 503);
  await flip('connection', { state: 'up' });

  assert.match(
    await flip('refuse', { classId: '', reason: 'diário bloqueado' }),
    /Refusing those of every class/,
  );
  assert.equal((await write(lesson)).reason, 'diário bloqueado');
  await flip('period', { classId: 'c1', periodId: 'p1', close: 'yes' });
  assert.equal((await write(lesson)).reason, 'period closed');
  await flip('assignment', { teacherId: 't1', classId: 'c1', take: 'yes' });
  assert.match((await write(lesson)).reason, /not assigned/);

  const edit = { classId: 'c1', date: lesson.data.date, content: 'Da secretaria' };
  assert.match(await flip('lesson', { ...edit, slot: 3 }), /no such lesson/);
  assert.match(await flip('lesson', { ...edit, slot: 1 }), /The office/);
  assert.equal(school.record(lesson).data.content, 'Da secretaria');

  await flip('connection', { state: 'hang' });
  await assert.rejects(post(lesson, AbortSignal.timeout(100)), { name: 'TimeoutError' });
});
