// What a turn reads: its classes' undecided changes, and the records that they are judged against.
import { query } from '../database.js';

/** Bounds a turn's memory. What is left over gets the next turn. */
const TURN_CHANGES = 2_000;
const TURN_SIZE = 8_000_000;

const HELD_COLUMNS = 'class_id as "classId", kind, key, rev, version, data, remote_id as "remoteId"';

/** The queue of the classes in the SQL array `classIds`, as JSON: in arrival order, each with its record. */
export const queueOf = (classIds) => `
  select coalesce(json_agg(queue order by before), '[]') from (
    select id, teacher_id as "teacherId", class_id as "classId", kind, key, based_on as "basedOn", data, size,
      expected_version as "expectedVersion", failures, failures > 0 and retry_at > now() as "backingOff",
      sum(size) over (order by arrival, place) - size as before,
      (select to_json(held) from (
        select ${HELD_COLUMNS} from records
        where (class_id, kind, key) = (changes.class_id, changes.kind, changes.key)
      ) held) as record
    from changes where class_id = any(${classIds}) and status = 'queued'
    order by arrival, place limit ${TURN_CHANGES}
  ) queue
  where before < ${TURN_SIZE}`;

const GRADES = `
  select ${HELD_COLUMNS} from records where class_id = any(:classIds) and kind in ('assessment', 'result')`;

export const readGrades = (db, classIds) => (classIds.length > 0 ? query(db, GRADES, { classIds }) : []);
