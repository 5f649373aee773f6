// The rules for saving, submitting and deleting a period result.
import { closedProblem } from '../calendar.js';
import { allowsRecovery, isComputed } from '../formulas.js';
import { gradeProblem, lengthProblem } from '../grades.js';
import { problem } from '../problems.js';
import { periodResultKey, resultKey } from '../records.js';
import { assessmentsOf } from '../results.js';
import { standingOf } from '../standing.js';
import { studentById } from '../students.js';
import { isBlank } from '../text.js';
import { periodResultDataSchema } from '../wire/recordData.js';
import { openPeriodProblem } from './shared.js';

function entriesProblem(rule, data, before) {
  // A value that an earlier rule allowed may stay in the record, flagged, but cannot be submitted.
  const stays = (field) => data.state !== 'submitted' && (data[field] ?? null) === (before?.[field] ?? null);
  const toCheck = (field) => (isBlank(data[field]) || stays(field) ? null : data[field]);
  if (toCheck('recovery') !== null && !allowsRecovery(rule)) return problem('recoveryNotAllowed');
  const hadNone = stays('override') && isBlank(before?.overrideNote);
  const lacksNote = isComputed(rule) && !isBlank(data.override) && isBlank(data.overrideNote) && !hadNone;
  return (
    gradeProblem(rule, toCheck('override')) ??
    gradeProblem(rule, toCheck('recovery')) ??
    (lacksNote ? problem('noteRequired') : lengthProblem(data.overrideNote))
  );
}

function submissionProblem(data, student, { classroom, held }) {
  const assessments = assessmentsOf(data.periodId, held.all('assessment'));
  const results = assessments.map(({ id }) => held.get('result', resultKey(id, student.id)));
  const standing = standingOf({ classroom, student, assessments, results, periodResult: data });
  if ((data.computed ?? null) !== standing.recomputed) return problem('resultChanged');
  return standing.needsOverride ? problem('overrideNeeded') : null;
}

export const periodResult = {
  schema: periodResultDataSchema,
  keyOf: ({ periodId, studentId }) => periodResultKey(periodId, studentId),

  saveProblem(data, before, context) {
    const { classroom } = context;
    const student = studentById(classroom, data.studentId);
    return (
      openPeriodProblem(classroom, data.periodId) ??
      (student ? entriesProblem(classroom.rule, data, before) : problem('unknownStudent')) ??
      (data.state === 'submitted' ? submissionProblem(data, student, context) : null)
    );
  },

  // The key is not split, since a period's id may hold a slash, as in "2026/1".
  deletionProblem(key, { classroom }) {
    const periods = classroom.periods.filter(({ id }) => key.startsWith(periodResultKey(id, '')));
    if (periods.length === 0) return problem('unknownPeriod');
    return closedProblem(periods.find(({ closed }) => closed));
  },
};
