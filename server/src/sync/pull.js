// What is new in each of the caller's classes since her cursors, as one page.
import { query } from '../database.js';
import { cursorAt, readCursor, RESET_AGAIN } from './cursor.js';
import { RECORD_COLUMNS, wireRecord } from './wireRecord.js';

/** A teacher's whole year fits in one page: on a slow link, round trips cost more than bytes. */
const PAGE_RECORDS = 10_000;
const PAGE_SIZE = 4_000_000;

const PAGE = `
  select * from (
    select id as "classId", record.*, sum(size) over (order by id, position) - size as before
    from unnest(cast(:classIds as text[]), cast(:positions as int[])) as behind (id, since), lateral (
      select ${RECORD_COLUMNS}, data, size from records
      where class_id = id and position > since order by position limit ${PAGE_RECORDS}
    ) record
    order by id, position limit ${PAGE_RECORDS}
  ) page
  where before < ${PAGE_SIZE} order by "classId", position`;

/** `stalled`: a class's copy is still incomplete, and this page brings the phone no further. */
export async function pull(db, { heads, cursors, answered }) {
  const starts = heads.map((head) => startOf(head, cursors[head.id], answered));
  const behind = starts.filter(
    ({ head, since, known, early }) => !early && head.position - since > known.size,
  );
  const rows = await readPage(db, behind);

  const pages = starts.map((start) => {
    const { head, since, reset, known, early } = start;
    if (early) return { classId: head.id, reset, records: [], cursor: RESET_AGAIN, more: true };
    const read = rows.filter(({ classId }) => classId === head.id);
    const reached = behind.includes(start) ? (read.at(-1)?.position ?? since) : head.position;
    return {
      classId: head.id,
      reset,
      records: read.filter(({ position }) => !known.has(position)).map(wireRecord),
      cursor: cursorAt(head, reached),
      // An unfinished import must not look like a class with no history.
      more: reached < head.position || !head.complete,
    };
  });
  return {
    classes: pages.filter(({ classId, cursor, more }) => more || cursor !== cursors[classId]),
    stalled: rows.length === 0 && heads.some(({ complete }) => !complete),
  };
}

/**
 * `known` holds the positions that this request's answers carry. A reset leaves nothing out. It is `early` while
 * a restored copy has not caught up: its records would put the backup's older ones over the phone's.
 */
function startOf(head, cursor, answered) {
  const { since, reset } = readCursor(cursor, head);
  const carried = reset
    ? []
    : answered.filter(({ classId, position }) => classId === head.id && position > since);
  return {
    head,
    since,
    reset,
    early: reset && !head.complete,
    known: new Set(carried.map(({ position }) => position)),
  };
}

function readPage(db, behind) {
  if (behind.length === 0) return [];
  return query(db, PAGE, {
    classIds: behind.map(({ head }) => head.id),
    positions: behind.map(({ since }) => since),
  });
}
