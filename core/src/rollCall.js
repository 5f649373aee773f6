// The marks of a roll call, from opening the form to saving it. Marks are { [studentId]: mark }.
import { MARKS } from './attendance.js';
import { isEnrolledOn } from './students.js';

const enrolledIds = (students, date) =>
  students.filter((student) => isEnrolledOn(student, date)).map((student) => student.id);

/** Present for all who are enrolled on the date. Anyone else's mark stays as it is. */
export const allPresent = (students, date, marks = {}) => ({
  ...marks,
  ...Object.fromEntries(enrolledIds(students, date).map((id) => [id, 'present'])),
});

/** Only a new lesson starts as Present: in a saved one, a student enrolled since then is not marked. */
export const startingMarks = (students, date, lesson = null) =>
  lesson ? { ...lesson.marks } : allPresent(students, date);

/**
 * The form's marks for those enrolled on the date. For anyone else, even one missing from today's list,
 * the mark in `lesson`, the data already saved for this date and slot.
 */
export function marksToStore(students, date, marks, lesson = null) {
  const enrolled = new Set(enrolledIds(students, date));
  return Object.fromEntries([
    ...Object.entries(lesson?.marks ?? {}).filter(([id]) => !enrolled.has(id)),
    ...Object.entries(marks).filter(([id, mark]) => enrolled.has(id) && MARKS.includes(mark)),
  ]);
}
