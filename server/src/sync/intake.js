// Reads a request's items one by one, and puts the well-formed ones on disk before anything is delivered.
import { changeSchema, problem, shapeProblem } from '@caderneta/core';
import { query } from '../database.js';
import { REGISTER_CLASSES } from '../delivery/lease.js';
import { digestJson } from '../digest.js';
import { rejectionOf } from '../rejection.js';

// Inserted in order of id, so that two requests with the same changes cannot deadlock. The head start
// leaves a new change to its own request, which needs fewer calls to the school system than the worker.
const STORE = `
  insert into changes (id, arrival, place, teacher_id, class_id, kind, key, based_on, data, size,
    fingerprint, status, rejection, retry_at)
  select "changeId", (select nextval('arrivals')), place, :teacherId, "classId", kind, key, "basedOn", data, size,
    fingerprint, status, rejection, now() + :headStartMs * interval '1 ms'
  from jsonb_to_recordset(:rows) as given ("changeId" text, place int, "classId" text, kind text, key text,
    "basedOn" jsonb, data jsonb, size int, fingerprint text, status text, rejection jsonb)
  order by "changeId", place
  on conflict do nothing`;

/** The change with its fingerprint, or `{ changeId, problem }` for one that no class could ever take. */
export function readItem(item, teacherId) {
  const { data: change, error } = changeSchema.safeParse(item);
  const found = error
    ? problem('invalid', { field: error.issues[0].path[0] ?? 'change' })
    : shapeProblem(change);
  if (found) return { changeId: typeof item?.changeId === 'string' ? item.changeId : null, problem: found };
  const { classId, kind, key, data } = change;
  return { ...change, fingerprint: digestJson([teacherId, classId, kind, key, data]) };
}

export async function storeChanges({ db, timing }, { teacherId, copy, fresh }, changes) {
  if (changes.length === 0) return;
  const foreign = new Set(changes.map(({ classId }) => classId).filter((id) => !copy.classIds.includes(id)));
  // An outage is not unassignment: unless the school system has just said so, the worker asks it later.
  if (!fresh && foreign.size > 0) await query(db, REGISTER_CLASSES, { classIds: [...foreign] });

  const rows = changes.map((change, place) => {
    const row = { ...change, place, size: JSON.stringify(change).length, status: 'queued' };
    if (!fresh || !foreign.has(change.classId)) return row;
    return { ...row, data: null, status: 'rejected', rejection: rejectionOf(problem('classNotAssigned')) };
  });
  await query(db, STORE, { teacherId, rows: JSON.stringify(rows), headStartMs: timing.deadlineMs / 4 });
}
