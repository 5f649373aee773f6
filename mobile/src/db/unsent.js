// Work that is on this phone and not in the school system. It is counted as the teacher sees it: a lesson
// with its marks is one record, and so are one assessment's results and one period's.
import { groupsOf } from '../groups.js';
import { groupKeyOf } from './identity.js';
import { CLASS_NAME } from './log.js';
import { ENTRY } from './records.js';

const ASSIGNED = 'class_id IN (SELECT id FROM classes WHERE teacher_id = $teacher)';

const GROUPS = `
  SELECT class_id, kind, group_key, iif(rejection IS NULL, 'pending', 'rejected') AS state
  FROM edits WHERE teacher_id = $teacher
  UNION
  SELECT class_id, kind, group_key, 'conflicts' FROM conflict_copies WHERE teacher_id = $teacher`;

/** `{ [classId]: { pending, rejected, conflicts } }`. A class with nothing unsent is left out. */
export async function readUnsentCounts(store) {
  const rows = await store.all(
    `SELECT class_id AS classId, sum(state = 'pending') AS pending, sum(state = 'rejected') AS rejected,
       sum(state = 'conflicts') AS conflicts
     FROM (${GROUPS}) GROUP BY class_id`,
  );
  return Object.fromEntries(rows.map(({ classId, ...counts }) => [classId, counts]));
}

/** All that sign-out would lose, each counted once: `{ pending, rejected, unassigned, conflicts, drafts, total }`. */
export async function readSignOutCounts(store) {
  const rows = await store.all(
    `SELECT iif(state = 'conflicts' OR ${ASSIGNED}, state, 'unassigned') AS name, count(*) AS count
     FROM (${GROUPS}) GROUP BY name
     UNION ALL
     SELECT 'drafts', count(*) FROM drafts WHERE teacher_id = $teacher`,
  );
  const counts = { pending: 0, rejected: 0, unassigned: 0, conflicts: 0, drafts: 0, total: 0 };
  for (const { name, count } of rows) {
    counts[name] = count;
    counts.total += count;
  }
  return counts;
}

/**
 * Longest waiting first:
 * `{ id, classId, className, unassigned, kind, key, entries, state, rejection, queued, since }`.
 * For results `key` is the assessment's id, and for period results the period's. Pending and rejected
 * entries are never in one group, so that discarding the rejected ones spares the others.
 */
export async function readUnsentGroups(store) {
  const rows = await store.list(
    `SELECT json_object('entry', ${ENTRY}, 'className', ${CLASS_NAME}, 'assigned', ${ASSIGNED},
       'since', waiting_since) AS item
     FROM unsent_entries WHERE teacher_id = $teacher ORDER BY waiting_since, key`,
  );
  const partsOf = ({ entry }) => [entry.classId, entry.kind, groupKeyOf(entry), entry.syncState];
  return groupsOf(rows, partsOf).map((group) => {
    const [first] = group;
    const [classId, kind, key, state] = partsOf(first);
    const entries = group.map(({ entry }) => entry);
    return {
      id: partsOf(first).join(' '),
      classId,
      className: first.className,
      unassigned: !first.assigned,
      kind,
      key,
      entries,
      state,
      rejection: first.entry.rejection,
      queued: entries.every((entry) => entry.queued),
      since: first.since,
    };
  });
}
