// One medical note over a range of dates: which of a student's absences it justifies, and which it cannot.
import { markOf } from './attendance.js';
import { checkChange } from './checks/change.js';
import { lessonKey } from './records.js';
import { compareText } from './text.js';

/** `{ lesson, next, problem }` for each lesson where the student's mark is `before`, in the order they were held. */
export function remarkings({ classroom, student, lessons, today }, before, after) {
  return lessons
    .filter((lesson) => markOf(student, lesson) === before)
    .sort((a, b) => compareText(a.date, b.date) || a.slot - b.slot)
    .map((lesson) => {
      const next = { ...lesson, marks: { ...lesson.marks, [student.id]: after } };
      const change = { kind: 'lesson', key: lessonKey(lesson.date, lesson.slot), data: next };
      return {
        lesson,
        next,
        problem: checkChange(change, { classroom, today, held: { get: () => lesson } }),
      };
    });
}

/** The absences from `from` to `to`, both included: the `changes`, and those `blocked`, as in a closed period. */
export function justificationOf({ lessons, from, to, ...context }) {
  const inRange = lessons.filter(({ date }) => from <= date && date <= to);
  const all = remarkings({ ...context, lessons: inRange }, 'absent', 'justified');
  return { changes: all.filter(({ problem }) => !problem), blocked: all.filter(({ problem }) => problem) };
}

/**
 * The dates that a note most likely covers: the last days in a row with an absence, of those that
 * `attendanceByDay` gives. Null with no absence.
 */
export function latestAbsences(days) {
  let range = null;
  days.forEach(({ date, absent }, index) => {
    if (absent > 0) range = { from: days[index - 1]?.absent > 0 ? range.from : date, to: date };
  });
  return range;
}
