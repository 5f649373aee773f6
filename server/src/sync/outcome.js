// Reads, in one snapshot, the verdicts on a request's changes and how far each of the caller's classes has got.
import { LIMITS } from '@caderneta/core';
import { query } from '../database.js';
import { RECORD_COLUMNS } from './wireRecord.js';

/** Many small changes may conflict with large records, so the data that answers carry is bounded. */
export const ANSWERS_SIZE = LIMITS.bodyBytes;

// A record goes only to the change's author, and only while its class is hers. She has her own data already.
const VERDICTS = `
  select id, class_id as "classId", fingerprint, status, rejection, record.*,
    sum(record.size) over (rows unbounded preceding) - record.size as before
  from changes left join lateral (
    select ${RECORD_COLUMNS},
      case when rev <> id then data end as data, case when rev <> id then size end as size
    from records
    where (class_id, kind, key) = (changes.class_id, changes.kind, changes.key)
      and status in ('ok', 'conflict') and teacher_id = :teacherId and changes.class_id = any(:classIds)
    limit 1
  ) record on true
  where id = any(:changeIds)`;

const HEADS = `
  select id, epoch, position, imported_at is not null as complete from classes where id = any(:classIds)`;

const OUTCOME = `
  select
    (select coalesce(json_agg(verdict), '[]') from (${VERDICTS}) verdict
      where coalesce(before, 0) < ${ANSWERS_SIZE}) as verdicts,
    (select coalesce(json_agg(head), '[]') from (${HEADS}) head) as heads`;

export async function readOutcome(db, { teacherId, copy: { classIds } }, changeIds) {
  const [outcome] = await query(db, OUTCOME, { teacherId, classIds, changeIds });
  return outcome;
}
