// Attendance counts and percentages. Each slot is one lesson, and only marked lessons count.
import { isWithinActiveDates } from './students.js';

export const MARKS = Object.freeze(['present', 'absent', 'justified']);

/** The student's mark as it counts: null when not marked, or outside the active dates. */
export function markOf(student, lesson) {
  const mark = lesson.marks?.[student.id];
  return MARKS.includes(mark) && isWithinActiveDates(student, lesson.date) ? mark : null;
}

/** One decimal place, ties up, in whole numbers: floating point makes 63.7 of 51 in 80. */
export const percentOf = (part, whole) =>
  whole === 0 ? null : Math.floor((2000 * part + whole) / (2 * whole)) / 10;

function tally(students, lessons) {
  const counts = { present: 0, absent: 0, justified: 0 };
  for (const lesson of lessons) {
    for (const student of students) {
      const mark = markOf(student, lesson);
      if (mark) counts[mark] += 1;
    }
  }
  return { ...counts, marked: counts.present + counts.absent + counts.justified };
}

export const countMarks = (students, lesson) => tally(students, [lesson]);

export const attendancePercent = (rule, { present, justified, marked }) =>
  percentOf(present + (rule.justifiedCountsAsPresent === false ? 0 : justified), marked);

/** Over all the marks together, so that a late joiner does not weigh as much as a whole year. */
export function classAttendanceOf(rule, students, lessons) {
  const counts = tally(students, lessons);
  return { ...counts, percent: attendancePercent(rule, counts) };
}

export const attendanceOf = (rule, student, lessons) => classAttendanceOf(rule, [student], lessons);
