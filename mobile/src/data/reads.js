// How screens read the phone's database.
import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useRoute } from 'expo-router';
import { useId } from 'react';
import { useSession } from '../auth.jsx';
import { readEntries } from '../db/records.js';
import { readClasses, readClassroom } from '../db/reference.js';
import { isLeaving } from './readCache.js';

/**
 * A live read: `read(store)` runs again when reference data or one of `topics` changes (in `classId`, if
 * given). It is undefined while loading, and a failure goes to the route's error boundary. A screen that is
 * covered by another lets the one on top read first (see readCache.js).
 */
export function useRead(key, { topics = [], classId }, read) {
  const { store } = useSession();
  const focused = useIsFocused();
  const screen = useRoute().key;
  return useQuery({
    queryKey: ['teacher', store?.teacherId, ...key],
    queryFn: () => read(store),
    meta: { topics: ['reference', ...topics], classId, screen },
    notifyOnChangeProps: () => (isLeaving(screen) ? [] : ['data']),
    enabled: focused && Boolean(store),
    throwOnError: true,
  }).data;
}

/** What a form starts from. It is read once per opening, so that a sync never resets what she is typing. */
export function useReadOnce(key, read) {
  const { store } = useSession();
  return useQuery({
    queryKey: ['teacher', useId(), ...key],
    queryFn: () => read(store),
    enabled: Boolean(store),
    gcTime: 0,
    throwOnError: true,
  }).data;
}

export const useClasses = () => useRead(['classes'], {}, readClasses);

/** Null when the class is no longer hers. */
export const useClassroom = (classId) =>
  useRead(['classroom', classId], { classId }, (store) => readClassroom(store, classId));

/** A class's records of one kind, without the deleted ones. */
export const useEntries = (classId, kind, range) =>
  useRead(['entries', classId, kind, range], { topics: [kind], classId }, async (store) =>
    (await readEntries(store, classId, kind, range)).filter((entry) => entry.data),
  );

/** The same with the deleted ones, which have a basedOn and may be pending or rejected. */
export const useWithDeleted = (classId, kind, range) =>
  useRead(['all entries', classId, kind, range], { topics: [kind], classId }, (store) =>
    readEntries(store, classId, kind, range),
  );
