// A change to a class that is not in our copy of its author's classes, received while the school system cannot
// be asked. The class may just have been given to her, or she may be a stranger. So the change waits outside the
// class's queue, where it takes neither its lease nor a place in its turns.
import { problem } from '@caderneta/core';
import pLimit from 'p-limit';
import { query } from '../database.js';
import { rejectionOf } from '../rejection.js';

const TEACHERS_AT_ONCE = 4;

export const NOT_ASSIGNED = rejectionOf(problem('classNotAssigned'));

/**
 * Part of each statement that stores the school system's word on her classes, so that no later change of hers
 * gets into the queue first. Only a call that began after a change arrived can reject it.
 */
export const SETTLE_UNCONFIRMED = `
  update changes set
    status = case when class_id = any(:classIds) then 'queued' else 'rejected' end,
    rejection = case when class_id <> all(:classIds) then cast(:notAssigned as jsonb) end,
    data = case when class_id = any(:classIds) then data end,
    based_on = case when class_id = any(:classIds) then based_on else '[]' end,
    failures = 0, retry_at = now()
  where id = any(array(
    select id from changes
    where teacher_id = :teacherId and status = 'unconfirmed'
      and (class_id = any(:classIds) or received_at < now() - :callMs * interval '1 ms')
    order by id for update
  ))`;

const TAKE_DUE = `
  with due as (
    update changes set
      failures = failures + 1,
      retry_at = now() + least(:backoffMs * 2 ^ least(failures, 20), :maxBackoffMs) * interval '1 ms'
    where id = any(array(
      select id from changes where status = 'unconfirmed' and retry_at <= now() for update skip locked
    ))
    returning teacher_id
  )
  select distinct teacher_id as "teacherId" from due`;

/** Asks the school system for the classes of each teacher who has such a change waiting. */
export async function askAboutUnconfirmed({ db, references, logger, timing: { backoffMs, maxBackoffMs } }) {
  const whenFree = pLimit(TEACHERS_AT_ONCE);
  const ask = async ({ teacherId }) =>
    (await references.load(teacherId, logger.child({ teacherId }))).refresh();
  const due = await query(db, TAKE_DUE, { backoffMs, maxBackoffMs });
  await Promise.all(due.map((teacher) => whenFree(ask, teacher)));
}
