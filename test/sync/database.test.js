// The phone's database on its own: transactions, migrations, views, counts and query plans.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { classroomsOf } from '@caderneta/core';
import {
  assessmentId,
  assessmentRecord,
  lessonRecord,
  marksFor,
  periodResultRecord,
  resultRecord,
} from '../../dev/sample/index.js';
import { MIGRATIONS, prepareDatabase } from '../../mobile/src/db/database.js';
import { readDraft, writeDraft } from '../../mobile/src/db/drafts.js';
import { discardEdits, readSendable, saveEdits } from '../../mobile/src/db/edits.js';
import { putCursors, readCursors } from '../../mobile/src/db/held.js';
import { readLog } from '../../mobile/src/db/log.js';
import { readEntries, readEntry } from '../../mobile/src/db/records.js';
import { readClassroom, readFormerClassroom } from '../../mobile/src/db/reference.js';
import { replaceReference } from '../../mobile/src/db/replaceReference.js';
import { markCaughtUp } from '../../mobile/src/db/teachers.js';
import { readSignOutCounts, readUnsentCounts, readUnsentGroups } from '../../mobile/src/db/unsent.js';
import { applyPages, openPages } from '../../mobile/src/sync/pull.js';
import { draft, openStore, referenceFor } from './store.js';

test('a write that fails leaves nothing behind, and spares the one beside it', async () => {
  const { store, save, reported } = await openStore();
  await writeDraft(store, draft, 'typed');
  const heard = [];
  store.subscribe(() => assert.fail('a faulty listener'));
  store.subscribe((change) => heard.push(change));
  const tooLarge = { ...lessonRecord({ slot: 2, content: 'x'.repeat(300_000) }), basedOn: [] };

  const [failed, saved] = await Promise.allSettled([
    saveEdits(store, [tooLarge], { dropDrafts: [draft] }),
    save(lessonRecord()),
  ]);
  assert.deepEqual([failed.reason.code, saved.status, reported.length], ['tooLarge', 'fulfilled', 1]);
  assert.equal(await readDraft(store, draft), 'typed');
  assert.deepEqual(heard, [{ topics: ['lesson', 'saved'], classIds: ['c1'] }]);
});

test('a migration that fails leaves the earlier format whole', async () => {
  const { sqlite, store, save } = await openStore();
  await save(lessonRecord());
  await assert.rejects(
    prepareDatabase(sqlite, [...MIGRATIONS, 'DELETE FROM edits; DROP TABLE missing']),
    /missing/,
  );
  assert.equal(sqlite.raw.get('PRAGMA user_version').user_version, MIGRATIONS.length);
  assert.equal((await readSendable(store)).length, 1);
});

test('text and numbers come back exactly as saved', async () => {
  const { store, save, answer } = await openStore();
  const content = `'); DROP TABLE edits; -- "$teacher" \\n\n\0 ção 🍕 \ud83c`;
  const record = lessonRecord({ content, unknown: [0.1, 6.1, 1e21, '007', 'null', '{"a":1}', null, true] });
  await save(record);
  assert.deepEqual((await readEntry(store, 'c1', 'lesson', record.key)).data, record.data);
  await answer(() => 'ok');
  assert.deepEqual((await readEntry(store, 'c1', 'lesson', record.key)).data, record.data);
});

test('a range of dates includes both ends, and a key is not a prefix', async () => {
  const { store, save, answer } = await openStore();
  await save(...['2026-05-19', '2026-05-21', '2026-05-22'].map((date) => lessonRecord({ date })));
  await answer(() => 'ok');
  await save(lessonRecord({ date: '2026-05-21' }), lessonRecord({ date: '2026-05-20', slot: 10 }));
  const keys = async (range) => (await readEntries(store, 'c1', 'lesson', range)).map(({ key }) => key);

  assert.deepEqual(await keys({ from: '2026-05-20', to: '2026-05-21' }), ['2026-05-20/10', '2026-05-21/1']);
  assert.deepEqual(await keys({ from: '2026-05-22' }), ['2026-05-22/1']);
  assert.deepEqual(await keys({ prefix: '2026-05-19/' }), ['2026-05-19/1']);
  assert.equal(await readEntry(store, 'c1', 'lesson', '2026-05-20/1'), null);
});

test('a classroom reads back whole, and is partial until its records are in', async () => {
  const { store } = await openStore();
  const [, classroom] = classroomsOf(referenceFor('t1'));
  assert.deepEqual(await readClassroom(store, 'c2'), { ...classroom, partial: true });
  await markCaughtUp(store);
  assert.equal((await readClassroom(store, 'c2')).partial, false);
});

test('the views give each entity with its sync state', async () => {
  const { sqlite, save, answer } = await openStore();
  const submitted = (studentId) => periodResultRecord({ studentId, computed: 7.5, state: 'submitted' });
  const lesson = lessonRecord({ date: '2026-05-20', marks: marksFor(2, { s2: 'absent' }) });
  await save(
    lesson,
    assessmentRecord(),
    resultRecord({ numeric: 7.5 }),
    ...['s1', 's2', 's3'].map(submitted),
  );
  await answer(({ key }) => ({ 'p1/s2': 'rejected', 'p1/s3': 'queued' })[key] ?? 'ok');
  const rows = (sql) => sqlite.raw.all(sql).map((row) => Object.values(row).join(' ').trim());

  assert.deepEqual(rows('SELECT id, date, slot, sync_state, remote_id FROM lessons'), [
    '4eaf066c-33ad-56a5-a9d1-c5c2ac4c8ad4 2026-05-20 1 synced R1',
  ]);
  assert.deepEqual(rows('SELECT student_id, mark FROM attendance_marks'), ['s1 present', 's2 absent']);
  assert.deepEqual(rows('SELECT title, period_id FROM assessments'), ['Prova 1 p1']);
  assert.deepEqual(rows('SELECT student_id, numeric FROM results'), ['s1 7.5']);
  assert.deepEqual(rows('SELECT state, reject_reason FROM period_results ORDER BY key'), [
    'accepted',
    'rejected period closed',
    'submitted',
  ]);
  await save({ ...lesson, data: null });
  assert.deepEqual(rows('SELECT id FROM lessons UNION ALL SELECT mark FROM attendance_marks'), []);
});

test("a lesson, an assessment's results and a period's results count as one record each", async () => {
  const { store, save, answer } = await openStore();
  const forAll = (build, fields) => ['s1', 's2', 's3'].map((studentId) => build({ studentId, ...fields }));
  await save(...forAll(resultRecord, { assessmentId: assessmentId(2) }), lessonRecord({ slot: 2 }));
  await answer(({ kind }) => (kind === 'result' ? 'conflict' : 'rejected'));
  await save(lessonRecord(), lessonRecord({ classId: 'c2' }), ...forAll(resultRecord));
  for (const periodId of ['2026/1', '2026/2']) await save(...forAll(periodResultRecord, { periodId }));
  await writeDraft(store, draft, {});
  await replaceReference(store, referenceFor('t2'), 'without c2');

  assert.deepEqual((await readUnsentCounts(store)).c1, { pending: 4, rejected: 1, conflicts: 1 });
  assert.deepEqual(await readSignOutCounts(store), {
    pending: 4,
    rejected: 1,
    unassigned: 1,
    conflicts: 1,
    drafts: 1,
    total: 8,
  });
  const groups = await readUnsentGroups(store);
  assert.deepEqual(
    groups.slice(-2).map(({ key, entries }) => `${key} ${entries.length}`),
    ['2026/1 3', '2026/2 3'],
  );
});

test('a record edited again has been waiting since its first save', async () => {
  const { store, save } = await openStore();
  await save(lessonRecord());
  const [{ since }] = await readUnsentGroups(store);
  await save(lessonRecord({ content: 'Depois' }));
  const [group] = await readUnsentGroups(store);
  assert.equal(group.since, since);
  assert.ok(group.entries[0].updatedAt > since);
});

test('one rejection among a hundred accepted lessons heads the log', async () => {
  const { store, save, answer } = await openStore();
  await save(...Array.from({ length: 101 }, (_, n) => lessonRecord({ slot: n + 1 })));
  await answer(({ data }) => (data.slot === 1 ? 'rejected' : 'ok'));
  const log = await readLog(store);
  assert.deepEqual([log.length, log[0].outcome, log[0].reason], [50, 'rejected', 'period closed']);
});

test("students' names stay only for a former class with work left in it", async () => {
  const { store, save, answer } = await openStore();
  const [assessment, grade] = [assessmentRecord({ classId: 'c2' }), resultRecord({ classId: 'c2' })];
  await save(assessment);
  await answer(() => 'ok');
  await save(grade);
  await replaceReference(store, referenceFor('t2'), 'only c1');

  const [withWork, without] = await Promise.all(['c2', 'c3'].map((id) => readFormerClassroom(store, id)));
  assert.deepEqual(withWork.students, classroomsOf(referenceFor('t1'))[1].students);
  assert.deepEqual(withWork.assessments, [assessment.data]);
  assert.deepEqual([without.name, without.students], ['Turma 103', []]);

  await discardEdits(store, [grade]);
  await replaceReference(store, referenceFor('t2'), 'next');
  assert.deepEqual((await readFormerClassroom(store, 'c2')).students, []);
});

test('a page is dropped if its class lost its records while the request was out', async () => {
  const { store } = await openStore();
  await store.write((tx) => putCursors(tx, [{ classId: 'c2', cursor: 'first page', more: true }]));
  const asked = await readCursors(store);
  await replaceReference(store, referenceFor('t2'), 'without c2');

  const pages = [{ classId: 'c2', records: [], cursor: 'last page', more: false }];
  await store.write(async (tx) => applyPages(tx, await openPages(tx, pages, asked), asked));
  assert.deepEqual(await readCursors(store), new Map());
});

test('reading and saving in one class touch no row of another', async (t) => {
  const { sqlite, store, save } = await openStore();
  const executed = t.mock.method(sqlite, 'execute');
  await readClassroom(store, 'c1');
  await readEntries(store, 'c1', 'lesson');
  await readDraft(store, draft);
  await save(lessonRecord());
  await discardEdits(store, [lessonRecord()]);

  const steps = executed.mock.calls.flatMap(({ arguments: [sql, params] }) =>
    sqlite.raw.all(`EXPLAIN QUERY PLAN ${sql}`, params).map(({ detail }) => detail),
  );
  const narrow =
    /\(teacher_id=\? AND (class_id|id|change_id)=\?|SCAN (\(subquery|json_each|entries|chain|save)/;
  assert.ok(steps.some((step) => step.includes('class_id=? AND kind=?')));
  assert.deepEqual(
    steps.filter((step) => /^(SCAN|SEARCH)/.test(step) && !narrow.test(step)),
    [],
  );
});
