// Brings the edits made in the school office into the server's copy, page by page.
import pLimit from 'p-limit';
import { query } from '../database.js';
import { SchoolOutageError } from '../errors.js';
import { logFailure } from '../logger.js';
import { commit, endsTheTurn } from './commit.js';
import { nameOf, officeRev } from './heldRecords.js';

const KNOWN = `
  select * from (
    select "classId", kind, key, false as undecided,
      (select version from records where (class_id, kind, key) = ("classId", given.kind, given.key))
    from jsonb_to_recordset(:names) as given ("classId" text, kind text, key text) offset 0
  ) held where version is not null
  union all
  select class_id, kind, key, true, null from changes
  where class_id = any(:classIds) and status = 'queued' and expected_version is not null`;

/** A class's first import brings its whole history. Fifty teachers' at once would not fit in memory. */
export const FIRST_IMPORTS_AT_ONCE = 3;

export const createImportLine = () => pLimit(FIRST_IMPORTS_AT_ONCE);

const isNew = ({ complete, importCursor }) => !complete && importCursor === null;

function inLine(turn, work) {
  const { importLine } = turn.parts;
  const waits = importLine.activeCount + importLine.pendingCount >= FIRST_IMPORTS_AT_ONCE;
  return importLine(async () => {
    // The wait may have outlasted the lease, and a history must not be fetched only to be thrown away.
    if (waits) await commit(turn, { more: true });
    await work();
  });
}

/**
 * Notes in `turn.imports` how it went. A failure does not stop delivery: the version sent with each write
 * still protects an office edit that we have not seen.
 */
export async function importOfficeEdits(turn, classes) {
  let readers = classes.map(({ id, importCursor, takenAt }) => ({ id, cursor: importCursor, takenAt }));
  async function importPages() {
    while (readers.length > 0) readers = await importPage(turn, readers);
  }
  try {
    await (classes.some(isNew) ? inLine(turn, importPages) : importPages());
  } catch (error) {
    if (endsTheTurn(error)) throw error;
    logFailure(turn.log, error);
    for (const { id } of readers) turn.imports.set(id, false);
    // The call may have used up most of the lease.
    await commit(turn, {});
  }
}

/** One call for all the classes. Returns the readers that have another page. */
async function importPage(turn, readers) {
  const { school, db } = turn.parts;
  const replies = await school.readChanges(Object.fromEntries(readers.map(({ id, cursor }) => [id, cursor])));
  const pages = readers.map((reader) => pageOf(reader, replies));
  const { imported, skipped } = await sift(db, pages);

  // Past a skipped record the cursor is not saved, so that the record is read again after the verdict.
  const next = pages.map(({ records, ...page }) => ({
    ...page,
    skipped: page.skipped || skipped.has(page.id),
  }));
  const progress = next.map(({ id, cursor, more, skipped, takenAt }) => {
    return [id, { importCursor: skipped ? null : cursor, importedAt: more ? null : takenAt }];
  });
  await commit(turn, { imported, progress: new Map(progress), more: next.some(({ more }) => more) });

  for (const { id, more } of next) if (!more) turn.imports.set(id, true);
  return next.filter(({ more }) => more);
}

/** A class that the reply leaves out has nothing new. */
function pageOf(reader, replies) {
  const { records = [], cursor, more = false } = replies.find(({ classId }) => classId === reader.id) ?? {};
  const page = { ...reader, records, more, cursor: cursor ?? reader.cursor };
  if (more && page.cursor === reader.cursor) throw new SchoolOutageError('its cursor does not advance');
  return page;
}

/**
 * Keeps what is newer than our copy. A record with a sent, undecided change is skipped: it may be that very
 * change, which must get its own rev and not an office one.
 */
async function sift(db, pages) {
  const offered = pages.flatMap(({ id, records }) => records.map((record) => ({ ...record, classId: id })));
  const names = JSON.stringify(offered, ['classId', 'kind', 'key']);
  const known =
    offered.length > 0 ? await query(db, KNOWN, { names, classIds: pages.map(({ id }) => id) }) : [];
  const undecided = new Set(known.filter((row) => row.undecided).map(nameOf));
  const versions = new Map(known.map((row) => [nameOf(row), row.version]));

  const newest = new Map();
  const skipped = new Set();
  for (const record of offered) {
    const name = nameOf(record);
    if (undecided.has(name)) {
      skipped.add(record.classId);
    } else if (record.version > (versions.get(name) ?? 0)) {
      versions.set(name, record.version);
      newest.set(name, { ...record, rev: officeRev(record) });
    }
  }
  return { imported: [...newest.values()], skipped };
}
