// What is on the phone and not in the school system, as screens read it.
import { KINDS } from '@caderneta/core';
import { useRead } from '../data/reads.js';
import { readLog } from '../db/log.js';
import { readUnsentCounts, readUnsentGroups } from '../db/unsent.js';
import { readComparison, readConflictGroups, withClassrooms } from './named.js';

const UNSENT = { topics: [...KINDS, 'log'] };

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

export const useComparison = (id) => useRead(['conflict', id], UNSENT, (store) => readComparison(store, id));

export const useLog = () =>
  useRead(['log'], { topics: ['log'] }, async (store) =>
    withClassrooms(store, await readLog(store), ({ kind }) => kind && kind !== 'lesson'),
  );
