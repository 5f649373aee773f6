// The teacher's saves. Each is one transaction and gets a fresh changeId; a record has at most one edit.
import { describeProblem, LIMITS, problem, sameJson } from '@caderneta/core';
import { deleteDrafts } from './drafts.js';
import { groupKeyOf, lessonIdOf, nthChangeId } from './identity.js';
import { deleteConflictCopies } from './log.js';
import { noteResends, readUnseen, setAside, withResends } from './seen.js';

const CHANGE = `json_object('changeId', change_id, 'classId', class_id, 'kind', kind, 'key', key,
  'basedOn', json(based_on), 'data', json(data))`;

const NAMED = `(class_id, kind, key) IN (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each($names))`;
const namesOf = (refs) => ({ names: refs.map(({ classId, kind, key }) => [classId, kind, key]) });

class TooLargeError extends Error {
  name = 'TooLargeError';
  code = 'tooLarge';
  message = describeProblem(problem('tooLarge', { max: LIMITS.dataBytes }));
}

/** The edits that meet an SQL condition, as they go on the wire, oldest save first. */
const readChanges = (db, condition, params) =>
  db.list(
    `SELECT ${CHANGE} AS item FROM edits WHERE teacher_id = $teacher AND ${condition} ORDER BY position`,
    params,
  );

/** Pending edits, but for those of a class that is no longer assigned. */
export const readSendable = (store) =>
  readChanges(
    store,
    'rejection IS NULL AND class_id IN (SELECT id FROM classes WHERE teacher_id = $teacher)',
  );

async function putEdits(tx, edits) {
  const firstId = tx.newId();
  const rows = edits.map((edit, place) => {
    const { classId, kind, key, data, basedOn } = edit;
    // No request could carry it, and every later save would wait behind it.
    if (JSON.stringify(data).length > LIMITS.dataBytes) throw new TooLargeError();
    tx.touch(kind, classId);
    const derived = { lessonId: lessonIdOf(edit), groupKey: groupKeyOf(edit) };
    return { changeId: nthChangeId(firstId, place), classId, kind, key, basedOn, ...derived, data };
  });
  await tx.run(
    `INSERT INTO edits
       (teacher_id, class_id, kind, key, lesson_id, group_key, change_id, based_on, data, waiting_since, updated_at)
     SELECT $teacher, value ->> 'classId', value ->> 'kind', value ->> 'key', value ->> 'lessonId',
       value ->> 'groupKey', value ->> 'changeId', value -> 'basedOn', value -> 'data', $at, $at
     FROM json_each($rows) WHERE true
     ON CONFLICT (teacher_id, class_id, kind, key) DO UPDATE SET
       change_id = excluded.change_id, based_on = excluded.based_on, data = excluded.data,
       waiting_since = iif(rejection IS NULL, waiting_since, $at), updated_at = $at,
       queued = 0, rejection = NULL`,
    { rows, at: tx.at },
  );
  return rows.map(({ basedOn, changeId }) => [...basedOn, changeId]);
}

export async function deleteEdits(tx, refs) {
  if (refs.length === 0) return;
  const deleted = await tx.run(`DELETE FROM edits WHERE teacher_id = $teacher AND ${NAMED}`, namesOf(refs));
  if (deleted > 0) for (const { kind, classId } of refs) tx.touch(kind, classId);
}

/** Which of these changes are still the teacher's latest: `[{ changeId, queued }]`. */
export const readUnanswered = (tx, changeIds) =>
  tx.list(
    `SELECT json_object('changeId', change_id, 'queued', queued) AS item FROM edits
     WHERE teacher_id = $teacher AND change_id IN (SELECT value FROM json_each($changeIds))`,
    { changeIds },
  );

/** Notes on each of `[{ change, rejection }]` that it was rejected or, with no `rejection`, queued. */
export async function markEdits(tx, marks) {
  if (marks.length === 0) return;
  await tx.run(
    `UPDATE edits SET rejection = mark.value ->> 1, queued = mark.value ->> 1 IS NULL
     FROM json_each($marks) mark WHERE teacher_id = $teacher AND change_id = mark.value ->> 0`,
    { marks: marks.map(({ change, rejection }) => [change.changeId, rejection]) },
  );
  for (const { change } of marks) tx.touch(change.kind, change.classId);
}

/** A verdict is final for its changeId, so a change goes again as a new save. */
export async function resave(tx, changes) {
  if (changes.length === 0) return;
  const edits = changes.map((change) => ({ ...change, basedOn: [...change.basedOn, change.changeId] }));
  const pairs = (await putEdits(tx, edits)).map((basedOn) => basedOn.slice(-2));
  await noteResends(tx, pairs);
}

export const resaveRejected = async (tx, condition, params) =>
  resave(tx, await readChanges(tx, `rejection IS NOT NULL AND ${condition}`, params));

/** Saves `[{ classId, kind, key, data, basedOn }]`, and resolves to each one's `basedOn` for its next save. */
export const saveEdits = (store, given, { dropDrafts = [], discard = [], settleConflicts = [] } = {}) =>
  store.write(async (tx) => {
    await deleteEdits(tx, discard);
    await deleteDrafts(tx, dropDrafts);
    await deleteConflictCopies(tx, settleConflicts);

    const edits = await withResends(tx, given);
    const unseen = await readUnseen(tx, edits);
    await setAside(tx, edits, unseen);
    const saved = await putEdits(
      tx,
      edits.filter((_, index) => !unseen[index]),
    );
    if (saved.length > 0) tx.touch('saved');

    return given.map(({ data, basedOn }, index) => {
      if (!unseen[index]) return saved.shift();
      return sameJson(unseen[index].data, data) ? unseen[index].basedOn : basedOn;
    });
  });

/** Whether saveEdits, which gave `basedOns`, made a conflict copy of any of these edits instead of saving it. */
export const anySetAside = (edits, basedOns) =>
  edits.some(({ basedOn }, index) => basedOns[index] === basedOn);

/** Drops the edits of `[{ classId, kind, key }]`; what the school system holds shows again. */
export const discardEdits = (store, refs) => store.write((tx) => deleteEdits(tx, refs));

/** Sends again those of `[{ classId, kind, key }]` that were rejected. */
export const resendEdits = (store, refs) =>
  store.write(async (tx) => {
    await resaveRejected(tx, NAMED, namesOf(refs));
    tx.touch('saved');
  });
