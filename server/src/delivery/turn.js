// A turn is what the holder of a lease knows: the queue, the records that it touches, and whose classes they are.
import { query } from '../database.js';
import { createHeldRecords } from './heldRecords.js';
import { importOfficeEdits } from './import.js';

/** Bounds a turn's memory. What is left over gets the next turn. */
const TURN_CHANGES = 2_000;
const TURN_SIZE = 8_000_000;

const HELD = `jsonb_build_object('classId', class_id, 'kind', kind, 'key', key, 'rev', rev, 'version', version,
  'data', data, 'remoteId', remote_id) as record`;

const QUEUE = `
  select queue.*,
    (select ${HELD} from records where (class_id, kind, key) = ("classId", queue.kind, queue.key))
  from (
    select id, teacher_id as "teacherId", class_id as "classId", kind, key, based_on as "basedOn", data, size,
      expected_version as "expectedVersion", failures, failures > 0 and retry_at > now() as "backingOff",
      sum(size) over (order by arrival, place) - size as before
    from changes where class_id = any(:classIds) and status = 'queued'
    order by arrival, place limit ${TURN_CHANGES}
  ) queue
  where before < ${TURN_SIZE}`;

const GRADES = `select ${HELD} from records where class_id = any(:classIds) and kind in ('assessment', 'result')`;

const distinct = (changes, field) => [...new Set(changes.map((change) => change[field]))];

export const startTurn = (parts, lease, { references = [], log }) => ({
  parts,
  lease,
  log,
  /** The undecided changes of the leased classes, in arrival order. */
  queue: [],
  held: createHeldRecords(),
  /** By teacher. */
  references: new Map(references.map((reference) => [reference.teacherId, reference])),
  /** By teacher, then by class. */
  classrooms: new Map(),
  /** Teachers whose reference this turn has tried to refresh. */
  asked: new Set(),
  /** By class: whether this turn's import succeeded. Absent if it has not tried. */
  imports: new Map(),
});

export async function loadQueue(turn) {
  const { db } = turn.parts;
  turn.queue = await query(db, QUEUE, { classIds: turn.lease.classes.map(({ id }) => id) });
  const unsent = turn.queue.filter(({ expectedVersion }) => expectedVersion === null);

  // A lesson is judged by itself, so a roll call never reads the class's history.
  const classIds = distinct(
    unsent.filter(({ kind }) => kind !== 'lesson'),
    'classId',
  );
  const grades = classIds.length > 0 ? await query(db, GRADES, { classIds }) : [];
  for (const { record } of [...turn.queue, ...grades]) if (record) turn.held.put(record);

  await Promise.all(distinct(unsent, 'teacherId').map((teacherId) => loadClassrooms(turn, teacherId)));
}

async function loadClassrooms({ parts, log, references, classrooms }, teacherId) {
  if (!references.has(teacherId)) references.set(teacherId, await parts.references.load(teacherId, log));
  classrooms.set(teacherId, await references.get(teacherId).classrooms());
}

/** Asks the school system for all that these changes are judged by, unless this turn already has. */
export async function refreshCopies(turn, changes) {
  const teacherIds = distinct(changes, 'teacherId');
  const classIds = distinct(changes, 'classId').filter((id) => !turn.imports.has(id));
  await Promise.all([
    importOfficeEdits(
      turn,
      turn.lease.classes.filter(({ id }) => classIds.includes(id)),
    ),
    ...teacherIds.map((teacherId) => turn.references.get(teacherId).refresh()),
  ]);
  for (const teacherId of teacherIds) turn.asked.add(teacherId);
  await Promise.all(teacherIds.map((teacherId) => loadClassrooms(turn, teacherId)));
}
