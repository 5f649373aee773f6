// What operators see of the queue: ids, counts and ages, never content.
import { query } from '../database.js';

const TOTALS = `
  select count(*) as length, coalesce(extract(epoch from now() - min(received_at)), 0)::int as "oldestSeconds"
  from changes where status = 'queued'`;

const OLDEST = `
  select id as "changeId", teacher_id as "teacherId", class_id as "classId", kind,
    expected_version is not null as sent, failures, extract(epoch from now() - received_at)::int as seconds
  from changes where status = 'queued' order by arrival, place limit 20`;

export const measureQueue = async (db) => (await query(db, TOTALS))[0];

export const listOldestChanges = (db) => query(db, OLDEST);
