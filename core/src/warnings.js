// Which students need attention. The school's own limits count all subjects and a teacher sees only hers,
// so these are warnings to pass on. Percentages are compared as they are shown, so the two never disagree.
import { attendancePercent, markOf, percentOf } from './attendance.js';
import { isInPeriod } from './calendar.js';
import { isEnrolledOn } from './students.js';
import { compareText } from './text.js';
import { isPeriodDue } from './toDo.js';
import { isUnderWay } from './year.js';

/** The national minimum, in percent. */
export const MINIMUM_ATTENDANCE = 75;
/** The state's thresholds for its truancy notice (FICAI). */
const ABSENCE_RUN_DAYS = 5;
const MONTH_ABSENCE_PERCENT = 20;
/** Or one missed double lesson would flag a student in the first week of every month. */
const DAYS_BEFORE_WARNING = 3;

/** What stands for the period in a class that has none. */
const ANY_TIME = { startDate: '0000-01-01', endDate: '9999-12-31' };

const monthOf = (date) => date.slice(0, 7);

/** The days on which a student has a mark, oldest first: `{ date, present, absent, justified, marked }`. */
export function attendanceByDay(student, lessons) {
  const days = new Map();
  for (const lesson of lessons) {
    const { date } = lesson;
    const mark = markOf(student, lesson);
    if (!mark) continue;
    const day = days.get(date) ?? { date, present: 0, absent: 0, justified: 0, marked: 0 };
    day[mark] += 1;
    day.marked += 1;
    days.set(date, day);
  }
  return [...days.values()].sort((a, b) => compareText(a.date, b.date));
}

function totalOf(days) {
  const total = { present: 0, absent: 0, justified: 0, marked: 0 };
  for (const day of days) {
    total.present += day.present;
    total.absent += day.absent;
    total.justified += day.justified;
    total.marked += day.marked;
  }
  return total;
}

/** The latest run that reaches the period. A day with no mark says nothing: it neither counts nor breaks one. */
function absenceRun(days, period) {
  const runs = [[]];
  for (const { date, absent, marked } of days) {
    if (absent === marked) runs[0].push(date);
    else if (runs[0].length > 0) runs.unshift([]);
  }
  const [unbroken] = runs;
  const dates = runs
    .filter((run) => run.length >= ABSENCE_RUN_DAYS && run[0] <= period.endDate)
    .find((run) => run === unbroken || run.at(-1) >= period.startDate);
  return dates && { kind: 'absenceRun', days: dates.length, from: dates[0], to: dates.at(-1) };
}

function lowAttendance(rule, days, scope) {
  const percent = attendancePercent(rule, totalOf(days));
  if (percent >= MINIMUM_ATTENDANCE) return null;
  const missed = days.filter((day) => attendancePercent(rule, day) < 100);
  return missed.length < DAYS_BEFORE_WARNING ? null : { kind: 'lowAttendance', scope, percent };
}

/** A month counts whole, also where the period begins or ends in the middle of it. */
function monthAbsences(days, { startDate, endDate }) {
  const wholeMonths = { startDate: `${monthOf(startDate)}-01`, endDate: `${monthOf(endDate)}-31` };
  const near = days.filter(({ date }) => isInPeriod(wholeMonths, date));
  const missed = near.filter(({ absent }) => absent > 0).map(({ date }) => monthOf(date));
  const months = [...new Set(missed)]
    .filter((month) => missed.filter((each) => each === month).length >= DAYS_BEFORE_WARNING)
    .map((month) => {
      const { absent, marked } = totalOf(near.filter(({ date }) => date.startsWith(month)));
      return { month, percent: percentOf(absent, marked) };
    })
    .filter(({ percent }) => percent >= MONTH_ABSENCE_PERCENT);
  return months.length > 0 && { kind: 'monthAbsences', months };
}

function belowPass(rule, period, standing, today) {
  // Until it is overridden, a sum with an exemption is low through no fault of the student's.
  if (!standing?.belowPass || standing.needsOverride) return null;
  const partial = isUnderWay(period, standing, today) && standing.source === 'computed';
  // Half way through a period, everybody's sum is under the pass mark.
  const gradesToCome = today <= period.endDate && (standing.incomplete || !isPeriodDue(period, today));
  const stillAdding = partial && rule.formula === 'sum' && gradesToCome;
  return stillAdding ? null : { kind: 'belowPass', value: standing.value, partial };
}

/**
 * A student's warnings for a period, the most urgent first. `lessons` is the data of the whole year's, since a
 * run or a month may begin before the period does; `standing` is the student's in it, or null. With no
 * `period`, they are the whole year's attendance warnings.
 * - `{ kind: 'absenceRun', days, from, to }`
 * - `{ kind: 'lowAttendance', scope, percent }`, of the `period` or, failing that, of the `year` up to its end
 * - `{ kind: 'monthAbsences', months: [{ month, percent }] }`
 * - `{ kind: 'belowPass', value, partial }`
 */
export function warningsOf({ classroom: { rule }, student, period, lessons, standing, today }) {
  const days = attendanceByDay(student, lessons);
  const span = period ?? ANY_TIME;
  const inPeriod = days.filter(({ date }) => period && isInPeriod(period, date));
  const inYear = days.filter(({ date }) => date <= span.endDate);
  return [
    absenceRun(days, span),
    lowAttendance(rule, inPeriod, 'period') ?? lowAttendance(rule, inYear, 'year'),
    monthAbsences(days, span),
    belowPass(rule, period, standing, today),
  ].filter(Boolean);
}

// The kinds, the most urgent first, and how grave one of each is.
const GRAVITY = {
  absenceRun: ({ days }) => days,
  lowAttendance: ({ percent }) => -percent,
  monthAbsences: ({ months }) => months.at(-1).percent,
  belowPass: ({ value }) => -value,
};
const URGENCY = Object.keys(GRAVITY);

const byUrgency = ({ warnings: [a] }, { warnings: [b] }) =>
  URGENCY.indexOf(a.kind) - URGENCY.indexOf(b.kind) || GRAVITY[b.kind](b) - GRAVITY[a.kind](a);

/**
 * `[{ student, warnings }]` from a period's `standings`, or with no period from the whole roll: the most urgent
 * first, and nobody who has left.
 */
export function needingAttention({ standings, ...context }) {
  const { classroom, period, today } = context;
  const listed = period
    ? standings.map((standing) => ({ student: standing.student, standing }))
    : classroom.students.map((student) => ({ student, standing: null }));
  return listed
    .filter(({ student }) => isEnrolledOn(student, [today, (period ?? ANY_TIME).endDate].sort()[0]))
    .map(({ student, standing }) => ({ student, warnings: warningsOf({ ...context, student, standing }) }))
    .filter(({ warnings }) => warnings.length > 0)
    .sort((a, b) => byUrgency(a, b) || a.student.rollNumber - b.student.rollNumber);
}
