// One student's period. Screens, files, what is sent and the server's re-check all read this, so they agree.
import { gradesBehind, gradesFingerprint } from './basis.js';
import { isInPeriod, periodById } from './calendar.js';
import { allowsRecovery, computePeriodResult, isComputed } from './formulas.js';
import { gradeFits, isBelowPass } from './grades.js';
import { assessmentsOf, foreignField, hasResult, resultValue } from './results.js';
import { isEnrolledOn, studentsInRange } from './students.js';
import { isBlank } from './text.js';

const orNull = (value) => (isBlank(value) ? null : value);

function gradeOf(rule, student, assessment, result) {
  const value = resultValue(rule, result);
  const exempt = result?.exempt === true;
  const expected = !exempt && (value !== null || isEnrolledOn(student, assessment.date));
  const usable = isComputed(rule) ? Number.isFinite(value) : value !== null;
  const misfit = value !== null && (!gradeFits(rule, value) || foreignField(rule, result) !== undefined);
  return { assessment, value, exempt, expected, missing: expected && !usable, misfit };
}

/** What has become of a stored period result, given the grades of now. */
function reviewStored(classroom, stored, { fingerprint, recomputed }) {
  if (!stored) return { state: 'draft', reopened: false, overrideStale: false };
  // Without a fingerprint the stored number is the only witness. In a closed period it is final.
  const numberMoved =
    isComputed(classroom.rule) &&
    (stored.computed ?? null) !== recomputed &&
    !periodById(classroom, stored.periodId)?.closed;
  const changedSince = (field) => {
    const before = gradesBehind(field, stored);
    return before === null ? numberMoved : before !== fingerprint;
  };
  const settled = stored.state === 'complete' || stored.state === 'submitted';
  const reopened = settled ? changedSince('stateBasis') : stored.reopened === true;
  return {
    state: settled && !reopened ? stored.state : 'draft',
    reopened,
    overrideStale: !isBlank(stored.override) && changedSince('overrideBasis'),
  };
}

/** The higher of computed and recovery counts, and an override beats both. */
function valueThatCounts({ computed, recovery, override }) {
  if (override !== null) return { value: override, source: 'override' };
  if (Number.isFinite(recovery) && (computed === null || recovery > computed)) {
    return { value: recovery, source: 'recovery' };
  }
  return { value: computed, source: computed === null ? null : 'computed' };
}

const storedValue = ({ computed, recovery, override }) =>
  valueThatCounts({ computed: orNull(computed), recovery, override: orNull(override) }).value;

/**
 * `assessments` is the data of one period's assessments, `results` an array of result data in which this
 * student's are found, and `periodResult` the student's stored data, or null.
 */
export function standingOf({ classroom, student, assessments, results, periodResult = null }) {
  const { rule } = classroom;
  const own = new Map();
  for (const result of results) if (result?.studentId === student.id) own.set(result.assessmentId, result);
  const grades = assessments.map((assessment) => gradeOf(rule, student, assessment, own.get(assessment.id)));
  const expected = grades.filter((grade) => grade.expected);
  const given = expected.filter((grade) => !grade.missing);

  const { value: recomputed, capped } = computePeriodResult(
    rule,
    given.map(({ value, assessment }) => ({ value, weight: assessment.weight })),
  );
  const fingerprint = gradesFingerprint(rule, grades);
  const review = reviewStored(classroom, periodResult, { fingerprint, recomputed });

  // A submitted result stays as it was sent, even if the school changes the rule afterwards.
  const frozen = review.state === 'submitted';
  const computed = frozen ? orNull(periodResult.computed) : recomputed;
  const recovery = frozen || allowsRecovery(rule) ? orNull(periodResult?.recovery) : null;
  const override = orNull(periodResult?.override);
  const { value, source } = valueThatCounts({ computed, recovery, override });
  const sumsAnExemption = isComputed(rule) && rule.formula === 'sum' && grades.some(({ exempt }) => exempt);

  return {
    student,
    periodResult,
    grades,
    graded: given.length,
    expected: expected.length,
    incomplete: given.length < expected.length,
    misfit: grades.some(({ misfit }) => misfit) || !gradeFits(rule, override) || !gradeFits(rule, recovery),
    computed,
    recomputed,
    capped: capped && computed === recomputed,
    recovery,
    override,
    overrideNote: orNull(periodResult?.overrideNote),
    needsOverride: sumsAnExemption && override === null,
    value,
    source,
    // It differs from `value` when someone else has changed a grade since.
    submittedValue: periodResult?.state === 'submitted' ? storedValue(periodResult) : null,
    belowPass: isBelowPass(rule, value),
    fingerprint,
    ...review,
  };
}

/** The standing of everyone who belongs in a period's list, in roll order. Takes any of the class's data. */
export function standingsOf({ classroom, period, assessments, results, periodResults = [], lessons = [] }) {
  const planned = assessmentsOf(period.id, assessments);
  const plannedIds = new Set(planned.map(({ id }) => id));
  const given = results.filter((result) => plannedIds.has(result.assessmentId) && hasResult(result));
  const stored = periodResults.filter(({ periodId }) => periodId === period.id);
  const storedOf = new Map(stored.map((data) => [data.studentId, data]));
  const givenTo = new Map(given.map(({ studentId }) => [studentId, []]));
  for (const result of given) givenTo.get(result.studentId).push(result);
  return studentsInRange(classroom.students, {
    from: period.startDate,
    to: period.endDate,
    lessons: lessons.filter(({ date }) => isInPeriod(period, date)),
    results: given,
    periodResults: stored,
  }).map((student) =>
    standingOf({
      classroom,
      student,
      assessments: planned,
      results: givenTo.get(student.id) ?? [],
      periodResult: storedOf.get(student.id),
    }),
  );
}
