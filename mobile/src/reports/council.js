// The figures of the class council's sheet: one period's attendance and warnings, beside the results up to it.
import {
  attendanceOf,
  currentPeriod,
  isNumeric,
  needingAttention,
  standingsOf,
  yearOf,
} from '@caderneta/core';
import { hasPartialResults } from './achievement.js';
import { lessonsReport } from './attendance.js';
import { hasUnsentGrades, hasUnsentLessons, lessonsIn } from './records.js';
import { periodSpan, yearSpan } from './span.js';

/** A council meets over a period, so any other span gives the current one. */
export function councilReport(classroom, records, chosen, today) {
  const { rule } = classroom;
  const period = chosen.period ?? currentPeriod(classroom, today);
  const report = lessonsReport(classroom, records, periodSpan(period));
  const yearSoFar = { ...yearSpan(classroom), to: period.endDate };
  const yearsLessons = lessonsIn(records, yearSoFar);
  const periods = classroom.periods.slice(0, classroom.periods.indexOf(period) + 1);
  const lists = periods.map((each) => standingsOf({ classroom, period: each, ...records }));
  const flagged = needingAttention({
    classroom,
    period,
    lessons: records.lessons,
    standings: lists.at(-1),
    today,
  });
  const entryOf = (list, { id }) => list.find(({ student }) => student.id === id);
  function rowOf({ student }) {
    const standings = lists.map((list) => entryOf(list, student));
    const { average, belowPass } = yearOf({ classroom, student, standings, today });
    return {
      student,
      ...attendanceOf(rule, student, report.lessons),
      yearPercent: attendanceOf(rule, student, yearsLessons).percent,
      standings,
      average: { value: average, belowPass },
      warnings: entryOf(flagged, student)?.warnings ?? [],
    };
  }
  return {
    ...report,
    periods,
    withAverage: isNumeric(rule) && periods.length > 1,
    underWay: hasPartialResults({ period, standings: lists.at(-1) }, today) ? period : undefined,
    flagged,
    rows: lists.at(-1).map(rowOf),
    unsent: hasUnsentLessons(records, yearSoFar) || hasUnsentGrades(records, periods),
    empty: report.empty && lists.at(-1).every(({ value }) => value === null),
  };
}
