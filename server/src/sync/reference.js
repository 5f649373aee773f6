// The caller's reference data, which says which classes are hers.
import { SchoolOutageError } from '../errors.js';

/** Asks the school system when told to, when the copy is old, or when it lacks one of `classIds`. */
export async function openReference({ references }, { session, log, deadline }, { refresh, classIds = [] }) {
  const { teacherId, referenceCopy: copy } = session;
  const reference = references.open(teacherId, copy, log);
  if (!copy) {
    await deadline.waitFor(reference.refresh());
  } else if (refresh || copy.expired || classIds.some((id) => !copy.classIds.includes(id))) {
    // With a copy to fall back on, half the time is kept for delivering her changes.
    await deadline.waitFor(reference.refresh(), deadline.leftMs() / 2);
  }
  // An empty list of classes would make the phone remove hers.
  if (!reference.copy) throw new SchoolOutageError('no copy of these classes yet');
  return reference;
}
