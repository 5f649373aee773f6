// A turn is what the holder of a lease knows: the queue, the records that it touches, and whose classes they are.
import { createHeldRecords } from './heldRecords.js';
import { importOfficeEdits } from './import.js';
import { readGrades } from './queue.js';

const distinct = (changes, field) => [...new Set(changes.map((change) => change[field]))];

export const startTurn = (parts, { lease, queue }, { references = [], log }) => ({
  parts,
  lease,
  log,
  /** The undecided changes of the leased classes, in arrival order. */
  queue,
  held: createHeldRecords(queue.flatMap(({ record }) => record ?? [])),
  /** By teacher. */
  references: new Map(references.map((reference) => [reference.teacherId, reference])),
  /** By teacher, then by class. */
  classrooms: new Map(),
  /** Teachers whose reference this turn has tried to refresh. */
  asked: new Set(),
  /** By class: whether this turn's import succeeded. Absent if it has not tried. */
  imports: new Map(),
});

/** Loads what the changes that were never sent are judged by. */
export async function loadEvidence(turn) {
  const unsent = turn.queue.filter(({ expectedVersion }) => expectedVersion === null);

  // A lesson is judged by itself, so a roll call never reads the class's history.
  const classIds = distinct(
    unsent.filter(({ kind }) => kind !== 'lesson'),
    'classId',
  );
  (await readGrades(turn.parts.db, classIds)).forEach(turn.held.put);

  await Promise.all(distinct(unsent, 'teacherId').map((teacherId) => loadClassrooms(turn, teacherId)));
}

async function loadClassrooms({ parts, log, queue, references, classrooms }, teacherId) {
  if (!references.has(teacherId)) references.set(teacherId, await parts.references.load(teacherId, log));
  classrooms.set(teacherId, await references.get(teacherId).classrooms(distinct(queue, 'classId')));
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
