// Which students need attention. The school's own limits count all subjects and a teacher sees only hers,
// so these are warnings to pass on. Percentages are compared as they are shown, so the two never disagree.
import { attendanceOf, markOf, percentOf } from './attendance.js';
import { isInPeriod } from './calendar.js';
import { isEnrolledOn } from './students.js';
import { compareText } from './text.js';

/** The national minimum, in percent. */
export const MINIMUM_ATTENDANCE = 75;
/** The state's thresholds for its truancy notice (FICAI). */
export const ABSENCE_RUN_DAYS = 5;
export const MONTH_ABSENCE_PERCENT = 20;
/** Or one missed double lesson would flag a student in the first week of every month. */
export const DAYS_BEFORE_WARNING = 3;

const monthOf = (date) => date.slice(0, 7);
const lessonsIn = (days) => days.flatMap(({ lessons }) => lessons);

/** The days on which a student has a mark, oldest first: `{ date, lessons }` with that day's attendance. */
export function attendanceByDay(rule, student, lessons) {
  const byDate = new Map();
  for (const lesson of lessons) {
    if (markOf(student, lesson)) byDate.set(lesson.date, [...(byDate.get(lesson.date) ?? []), lesson]);
  }
  return [...byDate]
    .map(([date, held]) => ({ date, lessons: held, ...attendanceOf(rule, student, held) }))
    .sort((a, b) => compareText(a.date, b.date));
}

/** The latest run that reaches the period. A day with no mark says nothing: it neither counts nor breaks one. */
function absenceRun(days, period) {
  const runs = [{ dates: [], back: null }];
  for (const { date, absent, marked } of days) {
    const run = runs.at(-1);
    if (absent === marked) run.dates.push(date);
    else if (run.dates.length > 0) {
      run.back = date;
      runs.push({ dates: [], back: null });
    }
  }
  const dates = runs
    .filter((run) => run.dates.length >= ABSENCE_RUN_DAYS && run.dates[0] <= period.endDate)
    .filter((run) => run.back === null || run.dates.at(-1) >= period.startDate)
    .pop()?.dates;
  return dates && { kind: 'absenceRun', days: dates.length, from: dates[0], to: dates.at(-1) };
}

function lowAttendance(rule, student, days, scope) {
  if (days.filter(({ percent }) => percent < 100).length < DAYS_BEFORE_WARNING) return null;
  const { percent } = attendanceOf(rule, student, lessonsIn(days));
  return percent < MINIMUM_ATTENDANCE ? { kind: 'lowAttendance', scope, percent } : null;
}

/** A month counts whole, also where the period begins or ends in the middle of it. */
function monthAbsences(rule, student, days, period) {
  const missed = days.filter(({ absent }) => absent > 0).map(({ date }) => monthOf(date));
  const months = [...new Set(missed)]
    .filter((month) => monthOf(period.startDate) <= month && month <= monthOf(period.endDate))
    .filter((month) => missed.filter((each) => each === month).length >= DAYS_BEFORE_WARNING)
    .map((month) => {
      const held = lessonsIn(days.filter(({ date }) => monthOf(date) === month));
      const { absent, marked } = attendanceOf(rule, student, held);
      return { month, percent: percentOf(absent, marked) };
    })
    .filter(({ percent }) => percent >= MONTH_ABSENCE_PERCENT);
  return months.length > 0 && { kind: 'monthAbsences', months };
}

function belowPass(rule, period, standing, today) {
  if (!standing?.belowPass) return null;
  const underWay = !period.closed && today <= period.endDate && standing.state === 'draft';
  const partial = underWay && standing.source === 'computed';
  // Half way through a period, everybody's sum is under the pass mark.
  return partial && rule.formula === 'sum' ? null : { kind: 'belowPass', value: standing.value, partial };
}

/**
 * A student's warnings for a period, the most urgent first. `lessons` is the data of the whole year's, since a
 * run or a month may begin before the period does; `standing` is the student's in it, or null.
 * - `{ kind: 'absenceRun', days, from, to }`
 * - `{ kind: 'lowAttendance', scope, percent }`, of the `period` or, failing that, of the `year` up to its end
 * - `{ kind: 'monthAbsences', months: [{ month, percent }] }`
 * - `{ kind: 'belowPass', value, partial }`
 */
export function warningsOf({ classroom: { rule }, student, period, lessons, standing, today }) {
  const days = attendanceByDay(rule, student, lessons);
  const inPeriod = days.filter(({ date }) => isInPeriod(period, date));
  const inYear = days.filter(({ date }) => date <= period.endDate);
  return [
    absenceRun(days, period),
    lowAttendance(rule, student, inPeriod, 'period') ?? lowAttendance(rule, student, inYear, 'year'),
    monthAbsences(rule, student, days, period),
    belowPass(rule, period, standing, today),
  ].filter(Boolean);
}

const URGENCY = ['absenceRun', 'lowAttendance', 'monthAbsences', 'belowPass'];
const urgencyOf = ({ warnings }) => URGENCY.indexOf(warnings[0].kind);

/** `[{ student, warnings }]` from a period's `standings`: the most urgent first, and nobody who has left. */
export const needingAttention = ({ standings, ...context }) =>
  standings
    .filter(({ student }) => isEnrolledOn(student, [context.today, context.period.endDate].sort()[0]))
    .map((standing) => {
      const { student } = standing;
      return { student, warnings: warningsOf({ ...context, student, standing }) };
    })
    .filter(({ warnings }) => warnings.length > 0)
    .sort((a, b) => urgencyOf(a) - urgencyOf(b) || a.student.rollNumber - b.student.rollNumber);
