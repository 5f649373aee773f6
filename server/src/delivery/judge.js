// Decides, from the server's copy, whether a change that was never sent may go to the school system.
import { checkChange, problem, sameJson } from '@caderneta/core';
import { logFailure } from '../logger.js';
import { rejectionOf } from '../rejection.js';
import { officeRev } from './heldRecords.js';

/** "Today" is the phone's, so a date is in the future only while it has begun in no time zone. */
const EASTERNMOST_MS = 14 * 3_600_000;

/**
 * A verdict, or one of these statuses: `send`; `doubted`, when the copy must be refreshed first; and
 * `undecidable`, when that was tried and failed.
 */
export function judge(turn, change) {
  const { teacherId, classId } = change;
  const classroom = turn.classrooms.get(teacherId).get(classId);
  if (!classroom) return referenceDoubt(turn, change) ?? rejected(problem('classNotAssigned'));

  const record = turn.held.find(change);
  if (record && !wasSeen(record, change)) {
    // Just after a restore, the copy may be older than what she saw.
    const { complete } = turn.lease.classes.find(({ id }) => id === classId);
    return (complete ? null : recordsDoubt(turn, change)) ?? judgeUnseen(record, change);
  }

  const found = ruleProblem(turn, change, classroom);
  if (!found && !restsOnGrades(change)) return { status: 'send' };
  return (
    referenceDoubt(turn, change) ??
    recordsDoubt(turn, change) ??
    (found ? rejected(found) : { status: 'send' })
  );
}

const rejected = (found) => ({ status: 'rejected', rejection: rejectionOf(found) });

const doubt = (fresh, tried) => (fresh ? null : { status: tried ? 'undecidable' : 'doubted' });

const referenceDoubt = ({ references, asked }, { teacherId }) =>
  doubt(references.get(teacherId).fresh, asked.has(teacherId));

const recordsDoubt = ({ imports }, { classId }) => doubt(imports.get(classId), imports.has(classId));

/** No version protects these from a grade that the office has just changed, so they too need a fresh copy. */
const restsOnGrades = ({ kind, data }) =>
  kind === 'assessment' ? data === null : kind === 'periodResult' && data?.state === 'submitted';

/** A record that judgeUnseen has renamed is still known to other phones by its office rev. */
const wasSeen = (record, { basedOn }) => basedOn.includes(record.rev) || basedOn.includes(officeRev(record));

/** After a restore, her own delivered change comes back as an import. It must not conflict with itself. */
function judgeUnseen(record, change) {
  const isHers = record.rev === officeRev(record) && sameJson(record.data, change.data);
  return isHers ? { status: 'ok', record: { ...record, rev: change.id } } : { status: 'conflict' };
}

function ruleProblem({ parts, held, log }, change, classroom) {
  const today = new Date(parts.now().getTime() + EASTERNMOST_MS).toISOString().slice(0, 10);
  try {
    return checkChange(change, { classroom, today, held: held.of(change.classId) });
  } catch (error) {
    // An office record in a shape that the rules cannot read must cost one change, not block the class.
    logFailure(log, error);
    return problem('invalid', { field: 'data' });
  }
}
