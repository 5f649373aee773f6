// What is new in each of the caller's classes since her cursors, as one page.
import { cursorAt, readCursor, RESET_AGAIN } from './cursor.js';
import { wireRecord } from './wireRecord.js';

/** `stalled`: a class's copy is still incomplete, and this page brings the phone no further. */
export async function pull(readPage, { heads, cursors, answered, onReplied }) {
  const starts = heads.map((head) => startOf(head, cursors[head.id], answered));
  const behind = starts.filter(
    ({ head, since, known, early }) => !early && head.position - since > known.size,
  );
  const rows = await readPage(behind, onReplied);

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
