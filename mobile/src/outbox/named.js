// Unsent work, conflict copies and log lines, with what is needed to show them.
import { readConflicts } from '../db/log.js';
import { readEntries, readEntry } from '../db/records.js';
import { readClassroom, readFormerClassroom } from '../db/reference.js';
import { groupsOf } from '../groups.js';

// An assessment that she has deleted keeps its title only in what the school system holds.
const HELD_ASSESSMENTS = `SELECT data AS item FROM records
  WHERE teacher_id = $teacher AND class_id = $classId AND kind = 'assessment'`;

/** A classroom with its `assessments`, her own versions first, whether or not it is still assigned. */
async function readNames(store, classId) {
  const classroom = await readClassroom(store, classId);
  if (!classroom) return readFormerClassroom(store, classId);
  const [entries, held] = await Promise.all([
    readEntries(store, classId, 'assessment'),
    store.list(HELD_ASSESSMENTS, { classId }),
  ]);
  const assessments = [...entries.map(({ data }) => data), ...held].filter(Boolean);
  return { ...classroom, assigned: true, assessments };
}

export async function withClassrooms(store, items, needsNames = () => true) {
  const classrooms = new Map();
  for (const { classId } of items.filter(needsNames)) {
    if (!classrooms.has(classId)) classrooms.set(classId, await readNames(store, classId));
  }
  return items.map((item) => ({ ...item, classroom: classrooms.get(item.classId) ?? null }));
}

/** Conflict copies as she saved them, so one assessment's results are one group: `{ ...first copy, copies }`. */
export async function readConflictGroups(store, classId) {
  const copies = await readConflicts(store, { classId });
  return groupsOf(copies, (copy) => [copy.classId, copy.kind, copy.groupKey, copy.at, copy.local]).map(
    (group) => ({
      ...group[0],
      key: group[0].groupKey,
      copies: group,
    }),
  );
}

/** The copies that a form's `conflict` param stands for; none if it is absent or they have been settled. */
export const readConflictCopies = async (store, classId, id) =>
  id ? ((await readConflictGroups(store, classId)).find((group) => group.id === id)?.copies ?? []) : [];

/**
 * The conflict `id`, alone in a list, with `theirs` as it stands now. The record may have changed again since
 * the conflict, and saving her copy replaces that version.
 */
export async function readComparison(store, id) {
  const groups = (await readConflictGroups(store)).filter((group) => group.id === id);
  for (const copy of groups[0]?.copies ?? []) {
    const entry = await readEntry(store, copy.classId, copy.kind, copy.key);
    if (entry) copy.theirs = entry.data;
  }
  return withClassrooms(store, groups);
}
