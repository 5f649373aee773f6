// Reads entries: what the school system holds, with the teacher's unsent edit shown over it. A rejected deletion
// is `undone`: it hides nothing.
import { KINDS } from '@caderneta/core';

/** A row of the `entries` view as JSON. */
export const ENTRY = `json_object(
  'classId', class_id, 'kind', kind, 'key', key, 'data', json(data), 'basedOn', json(based_on),
  'syncState', sync_state, 'queued', json(iif(queued, 'true', 'false')), 'rejection', json(rejection),
  'remoteId', remote_id, 'updatedAt', updated_at)`;

/** Whether an entry's data is the school system's own, back in sight because her deletion was rejected. */
export const isUndeleted = (entry) => Boolean(entry?.data && entry.rejection?.deletion);

/** Whether Save sends an entry again although she has not changed it. */
export const goesAgain = (entry) => Boolean(entry?.rejection) && !isUndeleted(entry);

/** A record that the school system refused and never held has nothing to delete there: its edit is dropped. */
export function removalOf({ classId, kind, key, basedOn, rejection }) {
  return rejection && !rejection.held
    ? { edits: [], discard: [{ classId, kind, key }] }
    : { edits: [{ classId, kind, key, basedOn, data: null }], discard: [] };
}

/**
 * A subquery of `columns` for the entries that meet a condition on class, kind and key. Use it where
 * the condition names an outer query's columns: given those, the `entries` view reads every record of hers.
 */
export const entriesWhere = (condition, columns = 'key, data') => `(
  SELECT ${columns} FROM edits WHERE teacher_id = $teacher AND NOT undone AND ${condition}
  UNION ALL
  SELECT ${columns} FROM records record WHERE teacher_id = $teacher AND ${condition}
    AND NOT EXISTS (SELECT 1 FROM edits WHERE teacher_id = $teacher AND NOT undone
      AND class_id = record.class_id AND kind = record.kind AND key = record.key))`;

/** As a JSON array, the data of those among them that are not deleted. */
export const dataWhere = (condition) =>
  `json((SELECT '[' || coalesce(group_concat(data), '') || ']' FROM ${entriesWhere(condition)} WHERE data <> 'null'))`;

const OF_KIND = `SELECT ${ENTRY} AS item FROM entries
  WHERE teacher_id = $teacher AND class_id = $classId AND kind = $kind ORDER BY key`;

const readKind = (store, classId, kind) =>
  store.recall(kind, classId, (db) => db.list(OF_KIND, { classId, kind }));

/**
 * A class's entries of one kind in key order, deleted ones (`data: null`) included. `from` and `to` are
 * keys or their beginnings, and both are included: two dates give every lesson of those days and between.
 */
export const readEntries = async (store, classId, kind, { prefix = '', from = prefix, to = prefix } = {}) =>
  (await readKind(store, classId, kind)).filter(({ key }) => key >= from && (key < to || key.startsWith(to)));

export const readEntry = async (store, classId, kind, key) =>
  (await readKind(store, classId, kind)).find((entry) => entry.key === key) ?? null;

export const readAllEntries = async (store, classId) =>
  (await Promise.all(KINDS.map((kind) => readKind(store, classId, kind)))).flat();
