// The server's copy of each teacher's reference document: stored in PostgreSQL, and confirmed when it is old.
import { query } from '../database.js';
import { REGISTER_CLASSES } from '../delivery/lease.js';
import { digestText } from '../digest.js';
import { NOT_ASSIGNED, SETTLE_UNCONFIRMED } from '../sync/unconfirmed.js';
import { createClassrooms } from './classrooms.js';

export const COPY_COLUMNS = `
  teacher_id as "teacherId", tag, class_ids as "classIds", school_etag as etag, school_digest as digest,
  checked_at < now() - :cacheAgeMs * interval '1 ms' as expired`;

const FIND = `select ${COPY_COLUMNS} from reference_copies where teacher_id = :teacherId`;

const READ = 'select tag, document from reference_copies where teacher_id = :teacherId';

// Dated from the start of the call, so that a slow, older reply cannot replace a newer one.
const STORE = `
  with registered as (${REGISTER_CLASSES}), settled as (${SETTLE_UNCONFIRMED})
  insert into reference_copies (teacher_id, tag, class_ids, classrooms, document, school_etag, school_digest,
    checked_at)
  values (:teacherId, :tag, :classIds, :packed, :json, :etag, :digest, now() - :callMs * interval '1 ms')
  on conflict (teacher_id) do update
  set (tag, class_ids, classrooms, document, school_etag, school_digest, checked_at) = (excluded.tag,
    excluded.class_ids, excluded.classrooms, excluded.document, excluded.school_etag, excluded.school_digest,
    excluded.checked_at)
  where reference_copies.checked_at <= excluded.checked_at`;

const CONFIRM = `
  with settled as (${SETTLE_UNCONFIRMED})
  update reference_copies
  set school_etag = :etag, checked_at = greatest(checked_at, now() - :callMs * interval '1 ms')
  where teacher_id = :teacherId and school_digest = :digest`;

const CLEAR_UNUSED = `
  delete from reference_copies copy
  where checked_at < now() - :sessionMs * interval '1 ms'
    and not exists (select from sessions where teacher_id = copy.teacher_id)
    and teacher_id not in (select teacher_id from changes where status = 'queued')`;

/** A copy holds students' names, so it does not stay for a teacher who has stopped using the app. */
export const clearUnusedCopies = (db, { sessionMs }) => query(db, CLEAR_UNUSED, { sessionMs });

export function createReferenceCopies({ db, school, background, timing, clock }) {
  const classrooms = createClassrooms(db);
  const firstFetches = new Map();

  async function fetchCopy(teacherId, held) {
    const startedAt = clock.elapsedMs();
    const known = { etag: held?.etag, digest: held?.digest };
    const { document, etag, digest } = await school.readReference(teacherId, known);
    const callMs = clock.elapsedMs() - startedAt;
    const checked = { teacherId, etag, digest, callMs, notAssigned: JSON.stringify(NOT_ASSIGNED) };
    if (!document) {
      await query(db, CONFIRM, { ...checked, classIds: held.classIds });
      return held;
    }
    const json = JSON.stringify(document);
    const copy = {
      tag: `"${digestText(json).slice(0, 22)}"`,
      classIds: document.classes.map(({ id }) => id),
    };
    const packed = classrooms.pack(copy.tag, document);
    // Not awaited, which would keep the parsed document in memory while the statement waits for a connection.
    return query(db, STORE, { ...checked, ...copy, json, packed }).then(() => copy);
  }

  /** A new phone makes two requests at once, and each would bring the whole document. */
  function fetchFirstCopy(teacherId) {
    if (!firstFetches.has(teacherId)) {
      const fetching = fetchCopy(teacherId, null).finally(() => firstFetches.delete(teacherId));
      firstFetches.set(teacherId, fetching);
    }
    return firstFetches.get(teacherId);
  }

  /** One teacher's reference for the span of a request or a delivery. `copy` is null until there is one. */
  function open(teacherId, copy, log) {
    let refreshing;
    const reference = {
      teacherId,
      copy,
      /** The school system has confirmed it within this span. */
      fresh: false,

      /** Asks the school system, once. In an outage the copy stays as it is. */
      refresh: () =>
        (refreshing ??= background.run(async () => {
          reference.copy = await (copy ? fetchCopy(teacherId, copy) : fetchFirstCopy(teacherId));
          reference.fresh = true;
        }, log)),

      /** `{ tag, document }`, with the document as JSON text. */
      read: async () => (await query(db, READ, { teacherId }))[0],

      /** Those of these classes that are hers, by id. */
      classrooms: (classIds) => classrooms.read(reference, classIds),
    };
    return reference;
  }

  async function load(teacherId, log) {
    const [copy = null] = await query(db, FIND, { teacherId, cacheAgeMs: timing.cacheAgeMs });
    const reference = open(teacherId, copy, log);
    if (!copy || copy.expired) await reference.refresh();
    return reference;
  }

  return { open, load };
}
