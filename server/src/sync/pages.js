// Reads one page of a pull, as large as the instance has room for.
import { query } from '../database.js';
import { RECORD_COLUMNS } from './wireRecord.js';

/** A teacher's whole year fits in a large page: on a slow link, round trips cost more than bytes. */
const LARGE_PAGE = 10_000;
export const SMALL_PAGE = 1_000;
const PAGE_SIZE = 4_000_000;

/** More would let a staff room of new phones fill the memory, and take every connection from roll calls. */
export const LARGE_PAGES_AT_ONCE = 2;

const PAGE = `
  select * from (
    select id as "classId", turn, record.*, sum(size) over (order by turn, position) - size as before
    from unnest(cast(:classIds as text[]), cast(:positions as int[])) with ordinality as behind (id, since, turn),
      lateral (
        select ${RECORD_COLUMNS}, data, size from records
        where class_id = id and position > since order by position limit :limit
      ) record
    order by turn, position limit :limit
  ) page
  where before < ${PAGE_SIZE} order by turn, position`;

/** A record that was written twice counts twice, so this is the most that these classes can have to give. */
const mostIn = (behind) => behind.reduce((sum, { head, since }) => sum + head.position - since, 0);

export function createPageReader(db) {
  let largePages = 0;

  /** `behind` lists `{ head, since }`. A large page keeps its place until its reply has left, or been cut. */
  return function readPage(behind, onReplied) {
    if (behind.length === 0) return [];
    const large = mostIn(behind) > SMALL_PAGE && largePages < LARGE_PAGES_AT_ONCE;
    if (large) {
      largePages += 1;
      onReplied(() => (largePages -= 1));
    }
    const read = large ? behind : behind.filter((_, turn) => mostIn(behind.slice(0, turn)) < SMALL_PAGE);
    return query(db, PAGE, {
      classIds: read.map(({ head }) => head.id),
      positions: read.map(({ since }) => since),
      limit: large ? LARGE_PAGE : SMALL_PAGE,
    });
  };
}
