// Reads a request's items one by one, and puts the well-formed ones on disk before anything is delivered.
import { changeSchema, problem, shapeProblem } from '@caderneta/core';
import { query } from '../database.js';
import { digestJson } from '../digest.js';
import { NOT_ASSIGNED } from './unconfirmed.js';

const MAX_BASED_ON = 5_000;

/** What one teacher may keep on disk for classes that are not hers, in characters. A change counts as ROW_SIZE at least. */
const FOREIGN_SIZE = 4_000_000;
const ROW_SIZE = 1_000;

// Inserted in order of id, so that two requests with the same changes cannot deadlock. The head start
// leaves a new change to its own request, which needs fewer calls to the school system than the worker.
const STORE = `
  insert into changes (id, arrival, place, teacher_id, class_id, kind, key, based_on, data, size,
    fingerprint, status, rejection, received_at, retry_at)
  select "changeId", (select nextval('arrivals')), place, :teacherId, "classId", kind, key, "basedOn", data, size,
    fingerprint, status, rejection, now(), now() + :headStartMs * interval '1 ms'
  from jsonb_to_recordset(:rows) as given ("changeId" text, place int, "classId" text, kind text, key text,
    "basedOn" jsonb, data jsonb, size int, fingerprint text, status text, rejection jsonb, "foreignSize" int)
  where status = 'queued' or "foreignSize" <= ${FOREIGN_SIZE}
    - (select coalesce(sum(greatest(size, ${ROW_SIZE})), 0) from changes
      where teacher_id = :teacherId and status = 'unconfirmed')
    - (select count(*) * ${ROW_SIZE} from changes
      where teacher_id = :teacherId and rejection ->> 'code' = 'classNotAssigned')
  order by "changeId", place
  on conflict do nothing`;

/** The change with its fingerprint, or `{ changeId, problem }` for one that no class could ever take. */
export function readItem(item, teacherId) {
  const found = envelopeProblem(item) ?? shapeProblem(item);
  if (found) return { changeId: typeof item?.changeId === 'string' ? item.changeId : null, problem: found };
  const { changeId, classId, kind, key, basedOn, data } = item;
  const fingerprint = digestJson([teacherId, classId, kind, key, data]);
  return { changeId, classId, kind, key, basedOn, data, fingerprint };
}

function envelopeProblem(item) {
  // Counted first: the schema would build an error for each of two million bad revs.
  if (item?.basedOn?.length > MAX_BASED_ON) return problem('invalid', { field: 'basedOn' });
  const { error } = changeSchema.safeParse(item);
  return error ? problem('invalid', { field: error.issues[0].path[0] ?? 'change' }) : null;
}

/** Gives each change to a class that is not hers a `foreign` status, since it may find no room on disk. */
export async function storeChanges({ db, timing }, { teacherId, copy, fresh }, changes) {
  if (changes.length === 0) return;
  let foreignSize = 0;
  const rows = changes.map((change, place) => {
    const row = { ...change, place, size: JSON.stringify(change).length, status: 'queued' };
    if (copy.classIds.includes(change.classId)) return row;
    // An outage is not unassignment: unless the school system has just said so, it is asked later.
    change.foreign = fresh ? 'rejected' : 'unconfirmed';
    foreignSize += fresh ? ROW_SIZE : Math.max(row.size, ROW_SIZE);
    const verdict = fresh && { data: null, basedOn: [], rejection: NOT_ASSIGNED };
    return { ...row, ...verdict, status: change.foreign, foreignSize };
  });
  await query(db, STORE, { teacherId, rows: JSON.stringify(rows), headStartMs: timing.deadlineMs / 4 });
}
