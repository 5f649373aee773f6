// Answers each item of a request from its stored verdict, so that a change sent again gets the same one.
import { LIMITS, problem } from '@caderneta/core';
import { query } from '../database.js';
import { rejectionOf } from '../rejection.js';
import { RECORD_COLUMNS, wireRecord } from './pull.js';

// A record goes only to the change's author, and only while its class is hers. She has her own data already.
const VERDICTS = `
  select * from (
    select id, class_id as "classId", fingerprint, status, rejection, record.*,
      sum(record.size) over (rows unbounded preceding) - record.size as before
    from changes left join lateral (
      select ${RECORD_COLUMNS}, case when rev <> id then data end as data, case when rev <> id then size end as size
      from records
      where (class_id, kind, key) = (changes.class_id, changes.kind, changes.key)
        and status in ('ok', 'conflict') and teacher_id = :teacherId and class_id = any(:classIds)
      limit 1
    ) record on true
    where id = any(:changeIds)
  ) verdicts
  where coalesce(before, 0) < :room`;

const rejected = (changeId, found) => ({ changeId, status: 'rejected', ...rejectionOf(found) });

/** `answered` lists the records that the answers carry, as `{ classId, position }`. */
export async function readAnswers(db, { teacherId, copy: { classIds } }, items) {
  const changeIds = items.filter((item) => !item.problem).map(({ changeId }) => changeId);
  let room = LIMITS.bodyBytes;
  const rows =
    changeIds.length > 0 ? await query(db, VERDICTS, { teacherId, classIds, changeIds, room }) : [];
  const stored = new Map(rows.map((row) => [row.id, row]));
  const answered = [];

  const answers = items.map(({ changeId, fingerprint, problem: malformed }) => {
    if (malformed) return rejected(changeId, malformed);
    const row = stored.get(changeId);
    // Many small changes may conflict with large records. Those that do not fit are answered next time.
    if (!row || (row.size && room <= 0)) return { changeId, status: 'queued' };
    if (row.fingerprint !== fingerprint) return rejected(changeId, problem('changeIdReused'));
    if (!row.rev) return { changeId, status: row.status, ...row.rejection };
    room -= row.size;
    answered.push(row);
    const record = wireRecord(row.rev === changeId ? { ...row, data: undefined } : row);
    return { changeId, status: row.status, record };
  });
  return { answers, answered };
}
