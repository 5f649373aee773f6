// Brings into memory what a class's roll call opens with, while she is still looking at the way to it.
import { useEffect } from 'react';
import { useSession } from '../auth.jsx';
import { readDrafts } from '../db/drafts.js';
import { readEntries } from '../db/records.js';
import { readClassroom } from '../db/reference.js';

// A failure reaches her when the screen makes the same read.
const readAhead = (store, classId) =>
  Promise.allSettled([
    readClassroom(store, classId),
    readEntries(store, classId, 'lesson'),
    readDrafts(store, { classId }),
  ]);

export function useReadAhead(classId) {
  const { store } = useSession();
  useEffect(() => {
    if (!store || !classId) return undefined;
    const idle = requestIdleCallback(() => readAhead(store, classId));
    return () => cancelIdleCallback(idle);
  }, [store, classId]);
}
