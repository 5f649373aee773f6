// The lease that gives one holder at a time, on any instance, the right to write to a class.
import { randomUUID } from 'node:crypto';
import { query } from '../database.js';
import { queueOf } from './queue.js';

const FIRST_POLL_MS = 10;
const MAX_POLL_MS = 500;

/** A class needs its row before it can be leased. */
export const REGISTER_CLASSES = `
  insert into classes (id) select unnest(cast(:classIds as text[])) order by 1 on conflict do nothing`;

// Times are PostgreSQL's, so that the instances' clocks need not agree. The queue is read as it was when the
// statement began, so a class is taken only if its lease_until, which every commit moves, is still the same.
const TAKE = `
  with due as (
    select id, lease_until, outdated from classes,
      lateral (select coalesce(imported_at < now() - :maxAgeMs * interval '1 ms', true) as outdated) copy
    where id = any(:classIds) and (outdated or id = any(array(
      select case when status = 'queued' and (failures = 0 or retry_at <= now()) then class_id end
      from changes where changes.id = any(:changeIds)
    )))
  ), taken as (
    update classes set lease_holder = :holder, lease_until = now() + :leaseMs * interval '1 ms'
    where id = any(array(
      select id from classes
      where id = any(array(select id from due where lease_until < now()))
        and lease_until = (select lease_until from due where due.id = classes.id)
      for update skip locked
    ))
    returning id, import_cursor as "importCursor", imported_at is not null as complete, now() as "takenAt"
  )
  select
    (select coalesce(json_agg(leased), '[]') from (select taken.*, outdated from taken join due using (id)) leased)
      as classes,
    to_json(array(select id from due except select id from taken)) as busy,
    (${queueOf('array(select id from taken)')}) as queue`;

const RELEASE = `
  update classes set lease_holder = null, lease_until = now()
  where id = any(:classIds) and lease_holder = :holder`;

/** Leases the classes that need a turn. `busy` names those that need one and are someone else's for now. */
export async function takeLease({ db, timing, ownLeases }, { classIds, changeIds, refresh, deadline }) {
  const holder = randomUUID();
  const maxAgeMs = deadline.elapsedMs() + (refresh ? 0 : timing.cacheAgeMs);
  const wanted = { classIds, changeIds, maxAgeMs, holder, leaseMs: timing.leaseMs };
  const [{ classes, queue, busy }] = await query(db, TAKE, wanted);
  const lease = { holder, classes, released: false };
  lease.ended = new Promise((resolve) => (lease.end = resolve));
  for (const { id } of classes) ownLeases.set(id, lease);
  return { lease, queue, busy };
}

export async function releaseLease({ parts: { db, ownLeases }, lease }) {
  const classIds = lease.classes.map(({ id }) => id);
  try {
    if (!lease.released) await query(db, RELEASE, { classIds, holder: lease.holder });
  } finally {
    for (const id of classIds) if (ownLeases.get(id) === lease) ownLeases.delete(id);
    lease.end();
  }
}

/** A lease held on this instance tells when it ends. One held on another is polled for, ever more slowly. */
export function waitForLease({ ownLeases }, classIds, { deadline, tries }) {
  const ends = classIds.map((id) => ownLeases.get(id)?.ended).filter(Boolean);
  const pollMs = ends.length < classIds.length ? Math.min(FIRST_POLL_MS * 2 ** tries, MAX_POLL_MS) : Infinity;
  return deadline.waitFor(Promise.race(ends), pollMs);
}
