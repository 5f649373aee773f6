// To do as screens read it, and the ways to its screens.
import { KINDS } from '@caderneta/core';
import { useClasses, useRead } from '../data/reads.js';
import { useToday } from '../data/useClock.js';
import { useUnsentCounts } from '../outbox/reads.js';
import { readToDo } from './readToDo.js';

export const toDoLink = (classId) => ({ pathname: '/to-do', params: classId ? { classId } : {} });

/** To a draft that can no longer be saved. */
export const draftLink = ({ classId, form, key }) => ({
  pathname: '/to-do/draft',
  params: { classId, form, draft: key },
});

export function useToDo(classId) {
  const today = useToday();
  return useRead(['to do', today, classId], { topics: [...KINDS, 'drafts'], classId }, (store) =>
    readToDo(store, today, classId),
  );
}

/** Whether some record will not reach the school system unless she acts; undefined while it loads. */
export function useHasSetbacks(classId) {
  const classes = useClasses();
  const counts = useUnsentCounts();
  if (!classes || !counts) return undefined;
  return Object.entries(counts).some(
    ([id, { rejected, conflicts }]) =>
      (!classId || id === classId) && (rejected + conflicts > 0 || !classes.some((row) => row.id === id)),
  );
}
