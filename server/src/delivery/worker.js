// Delivers what requests left queued, even if the phone never calls again. Every instance runs one.
import pLimit from 'p-limit';
import { query } from '../database.js';
import { startDeadline } from '../deadline.js';
import { askAboutUnconfirmed } from '../sync/unconfirmed.js';
import { deliver } from './deliver.js';

/** Well under the cap on open calls, so that a backlog leaves room for teachers who are syncing now. */
const DELIVERIES_AT_ONCE = 16;

// By teacher, so that her classes share calls and one teacher's trouble does not touch another's.
const DUE = `
  select teacher_id as "teacherId", array_agg(class_id) as "classIds", array_agg(change_id) as "changeIds"
  from (
    select teacher_id, class_id, min(id) as change_id, min(retry_at) as due_at from changes
    where status = 'queued' and retry_at <= now() and teacher_id <> all(:busy)
    group by teacher_id, class_id
  ) due
  where (select lease_until < now() from classes where id = class_id)
  group by teacher_id order by min(due_at) limit 500`;

export function startWorker(parts) {
  const { db, background, logger, timing } = parts;
  const whenFree = pLimit(DELIVERIES_AT_ONCE);
  const busy = new Set();

  async function serve({ teacherId, classIds, changeIds }) {
    if (background.signal.aborted) return;
    await deliver(parts, {
      classIds,
      changeIds,
      deadline: startDeadline(parts.clock, 0),
      log: logger.child({ teacherId }),
    });
  }

  background.repeat(async () => {
    if (whenFree.pendingCount > 0) return;
    for (const due of await query(db, DUE, { busy: [...busy] })) {
      busy.add(due.teacherId);
      background.run(() => whenFree(serve, due)).then(() => busy.delete(due.teacherId));
    }
  }, timing.workerIntervalMs);
  background.repeat(() => askAboutUnconfirmed(parts), timing.workerIntervalMs);
}
