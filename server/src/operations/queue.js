// What operators see of the queue: ids, counts and ages, never content.
import { query } from '../database.js';

const WAITING = `(
  select * from changes where status = 'queued' union all select * from changes where status = 'unconfirmed'
) waiting`;

const TOTALS = `
  select count(*) as length, coalesce(extract(epoch from now() - min(received_at)), 0)::int as "oldestSeconds"
  from ${WAITING}`;

const OLDEST = `
  select id as "changeId", teacher_id as "teacherId", class_id as "classId", kind,
    expected_version is not null as sent, failures, extract(epoch from now() - received_at)::int as seconds
  from ${WAITING} order by arrival, place limit 20`;

export const measureQueue = async (db) => (await query(db, TOTALS))[0];

export const listOldestChanges = (db) => query(db, OLDEST);
