// A store in memory with three classes and no server, for tests of the database alone.
import { randomUUID } from 'node:crypto';
import { referenceSchema } from '@caderneta/core';
import { referenceOf, smallWorld } from '../../dev/sample/index.js';
import { prepareDatabase } from '../../mobile/src/db/database.js';
import { readSendable, saveEdits } from '../../mobile/src/db/edits.js';
import { readEntry } from '../../mobile/src/db/records.js';
import { replaceReference } from '../../mobile/src/db/replaceReference.js';
import { createStore } from '../../mobile/src/db/store.js';
import { admitTeacher } from '../../mobile/src/db/teachers.js';
import { applyAnswers } from '../../mobile/src/sync/answers.js';
import { openSqlite } from '../support/sqlite.js';

const world = smallWorld({ classes: 3, students: 12 });
export const referenceFor = (teacherId) => referenceSchema.parse(referenceOf(world, teacherId));
export const draft = { classId: 'c1', form: 'rollCall', key: 'today' };

export async function openStore() {
  const sqlite = openSqlite();
  const database = await prepareDatabase(sqlite);
  await admitTeacher(database, { ...world.teachers[0], sessionExpiresAt: '' });
  const reported = [];
  let minute = 0;
  const now = () => new Date((minute += 1) * 60_000);
  const store = createStore(database, 't1', {
    newId: randomUUID,
    now,
    report: (error) => reported.push(error),
  });
  await replaceReference(store, referenceFor('t1'), 'tag');

  async function asShown(record) {
    const entry = await readEntry(store, record.classId, record.kind, record.key);
    return { ...record, basedOn: entry?.basedOn ?? [] };
  }
  const save = async (...records) => saveEdits(store, await Promise.all(records.map(asShown)));

  /** Answers each pending change with `statusOf(change)`. */
  async function answer(statusOf) {
    const changes = await readSendable(store);
    const answers = changes.map((change) => {
      const { changeId, kind, key } = change;
      const records = {
        ok: { kind, key, rev: changeId, remoteId: 'R1' },
        conflict: { kind, key, rev: 'x', data: null },
      };
      return {
        changeId,
        status: statusOf(change),
        reason: 'period closed',
        record: records[statusOf(change)],
      };
    });
    await store.write((tx) => applyAnswers(tx, changes, { answers, classes: [] }));
  }
  return { sqlite, store, save, answer, reported };
}
