// The lease that gives one holder at a time, on any instance, the right to write to a class.
import { randomUUID } from 'node:crypto';
import { query } from '../database.js';
import { waitAtMost } from '../deadline.js';

const MIN_POLL_MS = 15;
const MAX_POLL_MS = 500;

/** A class needs its row before it can be leased. */
export const REGISTER_CLASSES = `
  insert into classes (id) select unnest(cast(:classIds as text[])) order by 1 on conflict do nothing`;

// Times are PostgreSQL's, so that the instances' clocks need not agree.
const TAKE = `
  with due as (
    select id, outdated, queued from classes,
      lateral (select coalesce(imported_at < now() - :maxAgeMs * interval '1 ms', true) as outdated) copy,
      lateral (
        select count(*) > 0 as queued,
          bool_or(changes.id = any(:changeIds) and (failures = 0 or retry_at <= now())) as awaited
        from changes where class_id = classes.id and status = 'queued'
      ) queue
    where id = any(:classIds) and (outdated or awaited)
  ), taken as (
    update classes set lease_holder = :holder, lease_until = now() + :leaseMs * interval '1 ms'
    where id = any(array(
      select id from classes where id = any(array(select id from due)) and lease_until < now()
      for update skip locked
    ))
    returning id, import_cursor, imported_at
  )
  select due.*, taken.id is not null as taken, import_cursor as "importCursor",
    imported_at is not null as complete, now() as "takenAt"
  from due left join taken using (id)`;

const RELEASE = `
  update classes set lease_holder = null, lease_until = default
  where id = any(:classIds) and lease_holder = :holder`;

/** Leases the classes that need a turn. `busy` names those that need one and are someone else's for now. */
export async function takeLease({ db, timing }, { classIds, changeIds, refresh, deadline }) {
  const holder = randomUUID();
  const maxAgeMs = deadline.elapsedMs() + (refresh ? 0 : timing.cacheAgeMs);
  const due = await query(db, TAKE, { classIds, changeIds, maxAgeMs, holder, leaseMs: timing.leaseMs });
  return {
    lease: { holder, classes: due.filter(({ taken }) => taken), released: false },
    busy: due.filter(({ taken }) => !taken).map(({ id }) => id),
  };
}

export async function releaseLease({ parts: { db, releases }, lease }) {
  const classIds = lease.classes.map(({ id }) => id);
  if (!lease.released) await query(db, RELEASE, { classIds, holder: lease.holder });
  for (const id of classIds) releases.emit(`class ${id}`);
}

/** A release on this instance ends the wait at once. One on another is found by polling, ever more slowly. */
export function watchReleases({ releases }, classIds) {
  let wake;
  const released = new Promise((resolve) => (wake = resolve));
  for (const id of classIds) releases.on(`class ${id}`, wake);
  return {
    wait: (deadline) => waitAtMost(Math.min(MIN_POLL_MS + deadline.elapsedMs() / 4, MAX_POLL_MS), released),
    stop: () => classIds.forEach((id) => releases.off(`class ${id}`, wake)),
  };
}
