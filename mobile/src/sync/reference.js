// Fetches and replaces reference data when the server's tag is not the one that the phone holds.
import { replaceReference } from '../db/replaceReference.js';
import { readSyncMarks } from '../db/teachers.js';

// A proxy that zips a reply marks its ETag as weak; that must not look like new data on every sync.
const bare = (tag) => tag.replace(/^W\/|"/g, '');

/** Resolves to the ids of the classes gained. With no `announcedTag` it always fetches. */
export async function updateReference({ store, api, call, onProgress }, announcedTag = '') {
  const { referenceTag } = await readSyncMarks(store);
  if (announcedTag && bare(announcedTag) === referenceTag) return [];

  const fetched = await api.getReference(call);
  const tag = bare(fetched.tag ?? announcedTag);
  if (tag && tag === referenceTag) return [];

  const gained = await replaceReference(store, fetched.reference, tag);
  await onProgress();
  return gained;
}
