// Writes the phone's copy of what the school system holds, and each class's cursor. It never touches an edit.
import { lessonIdOf } from './identity.js';
import { noteRenamed } from './seen.js';

const OF_CLASS = 'teacher_id = $teacher AND class_id = $classId';
const UNCONFIRMED = `records INDEXED BY records_unconfirmed WHERE ${OF_CLASS} AND unconfirmed = 1`;

// A replaced edit may have been accepted without her hearing so, and a restored server no longer knows its id.
const KNOWN_BEFORE_RESET = `SELECT kind, key, rev, data FROM ${UNCONFIRMED}
  UNION ALL SELECT kind, key, change_id, data FROM replaced_edits WHERE ${OF_CLASS} AND before_reset = 1`;

export async function putRecords(tx, classId, records) {
  if (records.length === 0) return;
  const beforeReset = await tx.all(KNOWN_BEFORE_RESET, { classId });
  if (beforeReset.length > 0) await noteRenamed(tx, beforeReset, records);

  const rows = records.map(({ kind, key, rev, remoteId, updatedAt, data }) => {
    return [kind, key, lessonIdOf({ classId, kind, key }), rev, remoteId, updatedAt, data];
  });
  const changed = await tx.run(
    `INSERT INTO records (teacher_id, class_id, kind, key, lesson_id, rev, remote_id, updated_at, data)
     SELECT $teacher, $classId, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value -> 6
     FROM json_each($rows) WHERE true
     ON CONFLICT DO UPDATE SET rev = excluded.rev, remote_id = excluded.remote_id,
       updated_at = excluded.updated_at, data = excluded.data, unconfirmed = 0
     WHERE rev <> excluded.rev OR unconfirmed = 1`,
    { classId, rows },
  );
  if (changed > 0) for (const { kind } of records) tx.touch(kind, classId);
}

/** Marks a class's records as unconfirmed, until `putRecords` stores each again. */
export async function doubtRecords(tx, classId) {
  await tx.run(`UPDATE records SET unconfirmed = 1 WHERE ${OF_CLASS}`, { classId });
  await tx.run(`UPDATE replaced_edits SET before_reset = 1 WHERE ${OF_CLASS}`, { classId });
}

export async function dropUnconfirmed(tx, classId) {
  const kinds = await tx.all(`SELECT DISTINCT kind FROM ${UNCONFIRMED}`, { classId });
  for (const { kind } of kinds) tx.touch(kind, classId);
  if (kinds.length > 0) await tx.run(`DELETE FROM ${UNCONFIRMED}`, { classId });
}

/** A Map from class id to `{ cursor, more }`. The cursor is null for a class that the server left out as empty. */
export async function readCursors(db) {
  const rows = await db.all('SELECT class_id, cursor, more FROM cursors WHERE teacher_id = $teacher');
  return new Map(rows.map((row) => [row.class_id, { cursor: row.cursor, more: row.more === 1 }]));
}

export async function putCursors(tx, pages) {
  if (pages.length === 0) return;
  await tx.run(
    `INSERT OR REPLACE INTO cursors (teacher_id, class_id, cursor, more)
     SELECT $teacher, value ->> 0, value ->> 1, value ->> 2 FROM json_each($rows)`,
    { rows: pages.map(({ classId, cursor, more }) => [classId, cursor, Boolean(more)]) },
  );
}

/** How many classes have all their records, as `{ done, total }`; null while no class is known. */
export async function readProgress(store) {
  const [progress] = await store.all(
    `SELECT (SELECT count(*) FROM cursors WHERE teacher_id = $teacher AND more = 0) AS done, count(*) AS total
     FROM (SELECT id FROM classes WHERE teacher_id = $teacher
           UNION SELECT class_id FROM cursors WHERE teacher_id = $teacher)`,
  );
  return progress.total > 0 ? progress : null;
}
