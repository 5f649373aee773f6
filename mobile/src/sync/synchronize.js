// One sync, phase by phase. On an ordinary day it is a single request.
import { ApiError } from '../api.js';
import { markCaughtUp, readSyncMarks } from '../db/teachers.js';
import { exchangeRecords } from './exchange.js';
import { updateReference } from './reference.js';

/** Resolves to `{ waiting }`, true if a change is still queued for the school system. */
export async function synchronize(context, { refresh }) {
  const { ready, behind, referenceTag } = await readSyncMarks(context.store);

  // A new phone is sure to need reference data, so it does not spend a round trip on being told.
  const phases = [exchangeRecords(context, { refresh }), referenceTag === null && updateReference(context)];
  // Both end before a failure of either is raised, so that nothing of this sync runs into the next.
  await Promise.allSettled(phases);
  let [outcome] = await Promise.all(phases);

  const gainedClasses = await updateReference(context, outcome.referenceTag);
  // A class that came back may have edits that were held while it was gone.
  if (gainedClasses.length > 0) outcome = await exchangeRecords(context, { refresh: false });

  if (outcome.stalled) throw new ApiError('server');
  if (!ready || behind || gainedClasses.length > 0) await markCaughtUp(context.store);
  return { waiting: outcome.waiting };
}
