// What a save has seen. It may replace an unsent edit only if that edit is in its basedOn: an old draft must not
// erase what she has saved since from another screen, just as it could not once that had reached the server.
import { sameJson } from '@caderneta/core';
import { groupsOf } from '../groups.js';
import { groupKeyOf } from './identity.js';
import { appendLog, putConflictCopies } from './log.js';

/** Notes, for each `[id, newId]`, that the same content now goes by the second. */
export const noteResends = (tx, pairs) =>
  tx.run('INSERT OR IGNORE INTO resends SELECT $teacher, value ->> 0, value ->> 1 FROM json_each($pairs)', {
    pairs,
  });

/** A restored server sends again, under new revs, the records that its backup lacked. `known` are stored rows. */
export function noteRenamed(tx, known, records) {
  const arrived = new Map(records.map((record) => [`${record.kind} ${record.key}`, record]));
  const pairs = known.flatMap(({ kind, key, rev, data }) => {
    const now = arrived.get(`${kind} ${key}`);
    return now && now.rev !== rev && sameJson(JSON.parse(data), now.data) ? [[rev, now.rev]] : [];
  });
  return noteResends(tx, pairs);
}

/**
 * Who saw a change has seen what it was sent again as. Without this, a form or draft that was opened before
 * "send again" would make her conflict with herself.
 */
export async function withResends(tx, edits) {
  const resends = await tx.list(
    `WITH RECURSIVE chain (seen, id) AS (
       SELECT value, value FROM json_each($seen)
       UNION SELECT seen, resent_as FROM chain CROSS JOIN resends ON teacher_id = $teacher AND change_id = chain.id)
     SELECT json_array(seen, id) AS item FROM chain WHERE id <> seen`,
    { seen: edits.flatMap(({ basedOn }) => basedOn) },
  );
  return edits.map((edit) => {
    const ids = resends.filter(([seen]) => edit.basedOn.includes(seen)).map(([, id]) => id);
    return { ...edit, basedOn: [...new Set([...edit.basedOn, ...ids])] };
  });
}

/** For each edit, the unsent `{ data, basedOn }` that its record shows and that it has not seen, or null. */
export const readUnseen = (tx, edits) =>
  tx.list(
    `SELECT coalesce((
       SELECT json_object('data', json(data), 'basedOn', json_insert(based_on, '$[#]', change_id)) FROM edits
       WHERE teacher_id = $teacher AND class_id = save.value ->> 0 AND kind = save.value ->> 1
         AND edits.key = save.value ->> 2 AND NOT undone
         AND change_id NOT IN (SELECT value FROM json_each(save.value, '$[3]'))
     ), 'null') AS item
     FROM json_each($saves) save`,
    { saves: edits.map(({ classId, kind, key, basedOn }) => [classId, kind, key, basedOn]) },
  );

/** Keeps as a conflict copy each edit that differs from the one it has not seen. */
export async function setAside(tx, edits, unseen) {
  const copies = edits.flatMap((edit, index) => {
    if (!unseen[index] || sameJson(unseen[index].data, edit.data)) return [];
    return { ...edit, id: tx.newId(), mine: edit.data, theirs: unseen[index].data, local: true };
  });
  await putConflictCopies(tx, copies);

  const partsOf = (copy) => [copy.classId, copy.kind, groupKeyOf(copy)];
  const lines = groupsOf(copies, partsOf).map((group) => {
    const [classId, kind, key] = partsOf(group[0]);
    return { outcome: 'conflict', code: 'conflict', classId, kind, key, count: group.length };
  });
  await appendLog(tx, lines);
}
