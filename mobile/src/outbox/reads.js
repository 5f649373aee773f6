// What is on the phone and not in the school system, with the names needed to show it.
import { useRead } from '../data/reads.js';
import { groupsOf } from '../db/identity.js';
import { readConflicts, readLog } from '../db/log.js';
import { readEntries } from '../db/records.js';
import { readClassroom, readFormerClassroom } from '../db/reference.js';
import { readUnsentCounts, readUnsentGroups } from '../db/unsent.js';
import { KINDS } from '@caderneta/core';

const UNSENT = { topics: [...KINDS, 'log'] };

/** A classroom with its `assessments`, whether or not it is still assigned. */
async function readNames(store, classId) {
  const classroom = await readClassroom(store, classId);
  if (!classroom) return readFormerClassroom(store, classId);
  const assessments = await readEntries(store, classId, 'assessment');
  return { ...classroom, assigned: true, assessments: assessments.flatMap(({ data }) => data ?? []) };
}

async function withClassrooms(store, items, needsNames = () => true) {
  const classrooms = new Map();
  for (const { classId } of items.filter(needsNames)) {
    if (!classrooms.has(classId)) classrooms.set(classId, await readNames(store, classId));
  }
  return items.map((item) => ({ ...item, classroom: classrooms.get(item.classId) ?? null }));
}

/** Conflict copies as she saved them, so one assessment's results are one group: `{ ...first copy, copies }`. */
export async function readConflictGroups(store, classId) {
  const copies = await readConflicts(store, { classId });
  return groupsOf(copies, (copy) => [copy.classId, copy.kind, copy.groupKey, copy.at]).map((group) => ({
    ...group[0],
    key: group[0].groupKey,
    copies: group,
  }));
}

/** The copies that a form's `conflict` param stands for; none if it is absent or they have been settled. */
export const readConflictCopies = async (store, classId, id) =>
  id ? ((await readConflictGroups(store, classId)).find((group) => group.id === id)?.copies ?? []) : [];

export const useUnsentCounts = () => useRead(['unsent counts'], UNSENT, readUnsentCounts);

/** One read for both: with two, a copy on its way back to being an edit would for a moment be in neither. */
export const useUnsent = () =>
  useRead(['unsent'], UNSENT, async (store) => {
    const [groups, conflicts] = await Promise.all([readUnsentGroups(store), readConflictGroups(store)]);
    const named = await withClassrooms(store, [...groups, ...conflicts]);
    return { groups: named.slice(0, groups.length), conflicts: named.slice(groups.length) };
  }) ?? {};

export const useConflictGroups = () =>
  useRead(['conflicts'], UNSENT, async (store) => withClassrooms(store, await readConflictGroups(store)));

export const useLog = () =>
  useRead(['log'], { topics: ['log'] }, async (store) =>
    withClassrooms(store, await readLog(store), ({ kind }) => kind && kind !== 'lesson'),
  );
