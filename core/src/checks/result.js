// The rules for saving and clearing one student's result in an assessment.
import { gradeProblem } from '../grades.js';
import { problem } from '../problems.js';
import { parseResultKey, resultKey } from '../records.js';
import { foreignField, hasResult, resultField, resultValue } from '../results.js';
import { isBlank } from '../text.js';
import { resultDataSchema } from '../wire/recordData.js';
import { lockedProblem } from './assessment.js';
import { enrolmentProblem, openPeriodProblem } from './shared.js';

const sameResult = (rule, a, b) =>
  resultValue(rule, a) === resultValue(rule, b) && Boolean(a.exempt) === Boolean(b.exempt);

export const result = {
  schema: resultDataSchema,
  keyOf: ({ assessmentId, studentId }) => resultKey(assessmentId, studentId),

  saveProblem(data, before, { classroom, held }) {
    const { rule } = classroom;
    const assessment = held.get('assessment', data.assessmentId);
    if (!assessment) return problem('assessmentMissing');
    if (data.exempt && !isBlank(data[resultField(rule)])) return problem('invalid', { field: 'exempt' });
    const nothingNew = before && (!hasResult(data) || sameResult(rule, before, data));
    return (
      openPeriodProblem(classroom, assessment.periodId) ??
      (nothingNew ? null : enrolmentProblem(classroom, data.studentId, assessment.date)) ??
      (foreignField(rule, data) ? problem('wrongForm') : gradeProblem(rule, resultValue(rule, data)))
    );
  },

  // Allowed for one who has left the class, or the assessment could never be deleted.
  deletionProblem(key, { classroom, held }) {
    const parts = parseResultKey(key);
    if (!parts) return problem('invalid', { field: 'key' });
    return lockedProblem(classroom, held.get('assessment', parts.assessmentId));
  },
};
