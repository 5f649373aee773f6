// The sync log, and the conflict copies that outlive it until the teacher settles them.
import { groupKeyOf } from './identity.js';

const LOG_LENGTH = 50;

/** The name of a row's class, assigned or not. */
export const CLASS_NAME = `coalesce(
  (SELECT c.data ->> 'name' FROM classes c WHERE c.teacher_id = $teacher AND c.id = class_id),
  (SELECT c.data ->> 'name' FROM former_classes c WHERE c.teacher_id = $teacher AND c.id = class_id))`;

const LATEST = 'SELECT max(position) FROM sync_log WHERE teacher_id = $teacher';

/**
 * Newest first: `{ id, at, outcome, classId, className, kind, key, code, params, reason, count }`.
 * For results `key` is the assessment's id, and for period results the period's.
 *
 *   outcome    code                                count
 *   ok         sent, or upToDate with no class     records
 *   rejected   the problem's                       records
 *   conflict   conflict                            records
 *   failed     the sync state's `problem`          tries
 */
export const readLog = (store) =>
  store.list(
    `SELECT json_object('id', id, 'at', at, 'outcome', outcome, 'classId', class_id, 'className', ${CLASS_NAME},
       'kind', kind, 'key', key, 'code', code, 'params', json(params), 'reason', reason, 'count', count) AS item
     FROM sync_log WHERE teacher_id = $teacher ORDER BY position DESC`,
  );

export async function appendLog(tx, lines) {
  if (lines.length === 0) return;
  await tx.run(
    `INSERT INTO sync_log (teacher_id, id, at, outcome, class_id, kind, key, code, params, reason, count)
     SELECT $teacher, value ->> 'id', $at, value ->> 'outcome', value ->> 'classId', value ->> 'kind',
       value ->> 'key', value ->> 'code', value -> 'params', value ->> 'reason', value ->> 'count'
     FROM json_each($rows)`,
    {
      at: tx.at,
      rows: lines.slice(-LOG_LENGTH).map((line) => ({ id: tx.newId(), params: {}, count: 1, ...line })),
    },
  );
  await tx.run(
    `DELETE FROM sync_log WHERE position IN (
       SELECT position FROM sync_log WHERE teacher_id = $teacher
       ORDER BY position DESC LIMIT -1 OFFSET ${LOG_LENGTH})`,
  );
  tx.touch('log');
}

/** A run of failures takes one line per cause, so that a day with no signal pushes nothing out of the log. */
export const logFailure = (store, code) =>
  store.write(async (tx) => {
    const repeat = `teacher_id = $teacher AND outcome = 'failed' AND code = $code
      AND position > coalesce((${LATEST} AND outcome <> 'failed'), 0)`;
    const [tries = 0] = await tx.list(`SELECT count AS item FROM sync_log WHERE ${repeat}`, { code });
    await tx.run(`DELETE FROM sync_log WHERE ${repeat}`, { code });
    await appendLog(tx, [{ outcome: 'failed', code, count: tries + 1 }]);
  });

/** A sync that sent nothing is worth a line only as the first, or as the end of a run of failures. */
export async function logRecovery(store) {
  const [latest] = await store.all(`SELECT outcome FROM sync_log WHERE position = (${LATEST})`);
  if (latest && latest.outcome !== 'failed') return;
  await store.write((tx) => appendLog(tx, [{ outcome: 'ok', code: 'upToDate' }]));
}

/**
 * Newest first: `{ id, at, classId, className, kind, key, groupKey, mine, theirs, local }`, where `mine` is the
 * data that she saved and `theirs` the data that won; either is null for a deletion. `local` says that the
 * winner was another save of hers on this phone.
 */
export const readConflicts = (store, { classId, id } = {}) =>
  store.list(
    `SELECT json_object('id', id, 'at', at, 'classId', class_id, 'className', ${CLASS_NAME}, 'kind', kind,
       'key', key, 'groupKey', group_key, 'mine', json(mine), 'theirs', json(theirs),
       'local', json(iif(local, 'true', 'false'))) AS item
     FROM conflict_copies
     WHERE teacher_id = $teacher AND class_id = coalesce($classId, class_id) AND id = coalesce($id, id)
     ORDER BY position DESC`,
    { classId, id },
  );

export const readConflict = async (store, id) => (await readConflicts(store, { id: id ?? '' }))[0] ?? null;

export async function putConflictCopies(tx, copies) {
  if (copies.length === 0) return;
  await tx.run(
    `INSERT INTO conflict_copies (teacher_id, id, at, class_id, kind, key, group_key, local, mine, theirs)
     SELECT $teacher, value ->> 'id', $at, value ->> 'classId', value ->> 'kind', value ->> 'key',
       value ->> 'groupKey', value ->> 'local' IS 1, value -> 'mine', value -> 'theirs'
     FROM json_each($rows)`,
    {
      at: tx.at,
      rows: copies.map((copy) => ({ ...copy, groupKey: groupKeyOf({ ...copy, data: copy.mine }) })),
    },
  );
  for (const { classId } of copies) tx.touch('log', classId);
}

export async function deleteConflictCopies(tx, ids) {
  if (ids.length === 0) return;
  const named = 'conflict_copies WHERE teacher_id = $teacher AND id IN (SELECT value FROM json_each($ids))';
  for (const row of await tx.all(`SELECT DISTINCT class_id FROM ${named}`, { ids }))
    tx.touch('log', row.class_id);
  await tx.run(`DELETE FROM ${named}`, { ids });
}

export const settleConflicts = (store, ids) => store.write((tx) => deleteConflictCopies(tx, ids));
