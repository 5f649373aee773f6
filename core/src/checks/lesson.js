// The rules for saving and deleting a lesson.
import { closedProblem, lessonDateProblem, periodOn, slotsOn } from '../calendar.js';
import { lengthProblem } from '../grades.js';
import { LIMITS } from '../limits.js';
import { problem } from '../problems.js';
import { lessonKey, parseLessonKey } from '../records.js';
import { lessonDataSchema } from '../wire/recordData.js';
import { enrolmentProblem, firstProblem } from './shared.js';

export const lesson = {
  schema: lessonDataSchema,
  keyOf: ({ date, slot }) => lessonKey(date, slot),

  saveProblem({ date, slot, content, marks, notes }, before, { classroom, today }) {
    // What was recorded for someone who has left since must not block the rest of the lesson.
    const changedFor = (field) => (studentId, value) =>
      before?.[field]?.[studentId] === value ? null : enrolmentProblem(classroom, studentId, date);
    return (
      lessonDateProblem(classroom, date, today) ??
      (slotsOn(classroom, date).includes(slot) ? null : problem('slotOutOfRange', { slot })) ??
      lengthProblem(content) ??
      firstProblem(marks, changedFor('marks')) ??
      firstProblem(notes, changedFor('notes')) ??
      firstProblem(notes, (_, note) => lengthProblem(note, LIMITS.noteLength))
    );
  },

  // The day may have become a holiday, which is a reason to delete its lesson.
  deletionProblem(key, { classroom }) {
    const parts = parseLessonKey(key);
    return parts ? closedProblem(periodOn(classroom, parts.date)) : problem('invalid', { field: 'key' });
  },
};
