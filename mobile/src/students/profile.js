// All that a student's page and PDF show, worked out once so that the two agree.
import {
  attendanceByDay,
  attendanceOf,
  currentPeriod,
  isBlank,
  isInPeriod,
  needingAttention,
  standingsOf,
  yearOf,
} from '@caderneta/core';
import { groupsOf } from '../groups.js';

/** A note's id holds its text: one that is rewritten after she chose to share it is no longer chosen. */
const noteOf = (place, text, source) => ({ id: JSON.stringify([place, text]), text, ...source });

/** Newest first. A note saved with both halves of a double lesson is one note. */
function lessonNotes(student, lessons) {
  const textOf = ({ notes }) => notes?.[student.id];
  const noted = lessons.filter((lesson) => !isBlank(textOf(lesson)));
  return groupsOf(noted, (lesson) => [lesson.date, textOf(lesson)])
    .map((same) =>
      noteOf(same[0].date, textOf(same[0]), { date: same[0].date, slots: same.map(({ slot }) => slot) }),
    )
    .reverse();
}

/**
 * `year` is core's, and `periods` are its parts, each with its `attendance`; `current` is today's among them, which
 * the `warnings` are for. A note is `{ id, text }` with a lesson's `date` and `slots`, or an override's `period`.
 */
export function profileOf({ classroom, student, records, today }) {
  const { rule } = classroom;
  const { lessons } = records;
  const alone = { ...classroom, students: [student] };
  const standings = classroom.periods.map(
    (period) => standingsOf({ ...records, classroom: alone, period })[0] ?? null,
  );
  const year = yearOf({ classroom, student, standings, today });
  const periods = year.periods.map((part) => {
    const held = lessons.filter(({ date }) => isInPeriod(part.period, date));
    return { ...part, attendance: attendanceOf(rule, student, held) };
  });
  const period = currentPeriod(classroom, today);
  const current = periods.find((part) => part.period === period) ?? null;
  const listed = current?.standing ? [current.standing] : [];
  const [flagged] = needingAttention({ classroom: alone, period, lessons, standings: listed, today });
  const overrideNotes = periods
    .filter(({ standing }) => standing?.overrideNote)
    .map((part) => noteOf(part.period.id, part.standing.overrideNote, { period: part.period }));
  return {
    classroom,
    student,
    today,
    year,
    periods,
    current,
    days: attendanceByDay(student, lessons),
    attendance: attendanceOf(rule, student, lessons),
    warnings: flagged?.warnings ?? [],
    notes: [...lessonNotes(student, lessons), ...overrideNotes],
    unsent: records.unsent.length > 0,
  };
}
