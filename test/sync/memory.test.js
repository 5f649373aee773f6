// What the store remembers of a class is never older than the database.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lessonRecord } from '../../dev/sample/index.js';
import { readDraft, writeDraft } from '../../mobile/src/db/drafts.js';
import { discardEdits, saveEdits } from '../../mobile/src/db/edits.js';
import { putRecords } from '../../mobile/src/db/held.js';
import { readEntries } from '../../mobile/src/db/records.js';
import { readClassroom } from '../../mobile/src/db/reference.js';
import { replaceReference } from '../../mobile/src/db/replaceReference.js';
import { draft, openStore, referenceFor } from './store.js';

const contentsIn = async (store, range) =>
  (await readEntries(store, 'c1', 'lesson', range)).map(({ data }) => data.content);

const pull = (store, record) =>
  store.write((tx) =>
    putRecords(tx, 'c1', [{ ...record, rev: record.data.content, remoteId: null, updatedAt: null }]),
  );

test('a class is read from the database once, and again only where it has changed', async (t) => {
  const { sqlite, store, save } = await openStore();
  const queries = t.mock.method(sqlite, 'execute');
  async function queriesToOpen() {
    queries.mock.resetCalls();
    await Promise.all([readClassroom(store, 'c1'), contentsIn(store), readDraft(store, draft)]);
    return queries.mock.callCount();
  }
  assert.deepEqual([await queriesToOpen(), await queriesToOpen()], [3, 0]);
  await save(lessonRecord({ classId: 'c2' }));
  assert.equal(await queriesToOpen(), 0);
  await save(lessonRecord());
  assert.equal(await queriesToOpen(), 1);
});

test('a read waits for a write that was asked for before it', async () => {
  const { store } = await openStore();
  assert.equal(await readDraft(store, draft), null);
  const [, read] = await Promise.all([writeDraft(store, draft, 'typed'), readDraft(store, draft)]);
  assert.equal(read, 'typed');
});

test('a pull, a save, a failed save, a discard and the loss of the class each show at once', async () => {
  const { store, save } = await openStore();
  assert.deepEqual(await contentsIn(store), []);
  await pull(store, lessonRecord({ content: 'Secretaria' }));
  assert.deepEqual(await contentsIn(store), ['Secretaria']);
  await save(lessonRecord({ content: 'Minha' }));
  assert.deepEqual(await contentsIn(store), ['Minha']);

  const tooLarge = { ...lessonRecord({ slot: 2, content: 'x'.repeat(300_000) }), basedOn: [] };
  await assert.rejects(saveEdits(store, [tooLarge], { discard: [lessonRecord()] }));
  assert.deepEqual(await contentsIn(store), ['Minha']);
  await discardEdits(store, [lessonRecord()]);
  assert.deepEqual(await contentsIn(store), ['Secretaria']);

  assert.equal((await readClassroom(store, 'c1')).id, 'c1');
  await replaceReference(store, { ...referenceFor(store.teacherId), classes: [] }, 'without classes');
  assert.deepEqual([await readClassroom(store, 'c1'), await contentsIn(store)], [null, []]);
});

test('a range of dates holds every lesson of both its ends, and no other', async () => {
  const { store, save } = await openStore();
  for (const [day, slot] of [
    [12, 1],
    [13, 1],
    [14, 2],
    [14, 10],
    [15, 1],
  ]) {
    await save(lessonRecord({ date: `2027-04-${day}`, slot, content: `${day}/${slot}` }));
  }
  assert.deepEqual(await contentsIn(store, { from: '2027-04-13', to: '2027-04-14' }), [
    '13/1',
    '14/10',
    '14/2',
  ]);
  assert.deepEqual(await contentsIn(store, { prefix: '2027-04-15' }), ['15/1']);
});
