// The rules for saving and deleting an assessment, field by field for its form.
import { assessmentDateProblem, closedProblem, periodById } from '../calendar.js';
import { lengthProblem } from '../grades.js';
import { LIMITS } from '../limits.js';
import { problem } from '../problems.js';
import { hasResult } from '../results.js';
import { isBlank, textLength } from '../text.js';
import { assessmentDataSchema } from '../wire/recordData.js';
import { openPeriodProblem } from './shared.js';

function titleProblem(title) {
  const max = LIMITS.titleLength;
  if (isBlank(title)) return problem('titleRequired');
  return textLength(title) > max ? problem('titleTooLong', { max }) : null;
}

// A rule that lists no instruments must not make planning impossible.
const instrumentProblem = ({ instruments }, instrument) =>
  instruments.length === 0 || instruments.includes(instrument) ? null : problem('unknownInstrument');

function weightProblem(rule, weight) {
  if (weight == null) return rule.weighted ? problem('weightRequired') : null;
  return weight > 0 ? null : problem('weightNotPositive');
}

/** `{ [field]: problem }` for each wrong field of an assessment's data; empty when it can be saved. */
export function assessmentProblems(classroom, data) {
  const period = periodById(classroom, data.periodId);
  const fields = {
    periodId: openPeriodProblem(classroom, data.periodId),
    title: titleProblem(data.title),
    date: period && assessmentDateProblem(classroom, period, data.date),
    instrument: instrumentProblem(classroom.rule, data.instrument),
    weight: weightProblem(classroom.rule, data.weight),
    description: lengthProblem(data.description),
  };
  return Object.fromEntries(Object.entries(fields).filter(([, found]) => found));
}

/** An assessment held in a closed period locks itself and its results. */
export const lockedProblem = (classroom, data) => closedProblem(periodById(classroom, data?.periodId));

export const assessment = {
  schema: assessmentDataSchema,
  keyOf: ({ id }) => id,

  saveProblem: (data, before, { classroom }) =>
    lockedProblem(classroom, before) ?? Object.values(assessmentProblems(classroom, data))[0] ?? null,

  deletionProblem(key, { classroom, held }) {
    if (!assessmentDataSchema.shape.id.safeParse(key).success) return problem('invalid', { field: 'key' });
    const graded = held.all('result').some((result) => result.assessmentId === key && hasResult(result));
    return (
      lockedProblem(classroom, held.get('assessment', key)) ??
      (graded ? problem('assessmentHasResults') : null)
    );
  },
};
