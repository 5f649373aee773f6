// Who is in a class, judged on the date of the lesson or assessment and never on today's.

export const displayName = (student) => student.socialName?.trim() || student.name;

export const studentById = (classroom, id) => classroom.students.find((student) => student.id === id) ?? null;

const datesOverlap = ({ activeFrom, activeTo }, from, to) =>
  (activeFrom == null || activeFrom <= to) && (activeTo == null || from <= activeTo);

/** Whether a mark already made on this date counts. */
export const isWithinActiveDates = (student, date) => datesOverlap(student, date, date);

/** One who left on an unknown date is enrolled on none. */
export const isEnrolledDuring = (student, from, to) =>
  (student.status === 'active' || student.activeTo != null) && datesOverlap(student, from, to);

/** Whether the student can be marked or graded on this date. */
export const isEnrolledOn = (student, date) => isEnrolledDuring(student, date, date);

/**
 * Who belongs in a range's lists and reports: all who were enrolled in it, and anyone else who has a
 * counted mark, a result or a period result among the range's data.
 */
export function studentsInRange(students, { from, to, lessons = [], results = [], periodResults = [] }) {
  const withResults = new Set([...results, ...periodResults].map((data) => data.studentId));
  return students.filter(
    (student) =>
      isEnrolledDuring(student, from, to) ||
      withResults.has(student.id) ||
      lessons.some((lesson) => lesson.marks?.[student.id] && isWithinActiveDates(student, lesson.date)),
  );
}
