// The roll call's form as plain data, which is also its draft, and the records that it becomes.
//
//   { date, content, skills, notes, lessons: [{ slot, basedOn, saved, marks }], conflictIds?, movedFrom? }
//
// It has one item in `lessons` for each slot taken together. `saved` is the data that the slot held when the
// form opened, or null.
import { allPresent, cleanText, isEnrolledOn, lessonKey, marksToStore, startingMarks } from '@caderneta/core';

const wordsOf = (lesson) => ({
  content: lesson?.content ?? '',
  skills: lesson?.skills ?? [],
  notes: lesson?.notes ?? {},
});

/** `entries` are the day's, deleted ones included: a deleted lesson is not new, and has a basedOn. */
export function formFor(students, date, slots, entries) {
  const lessons = slots.map((slot) => {
    const entry = entries.find(({ key }) => key === lessonKey(date, slot));
    const saved = entry?.data ?? null;
    return { slot, basedOn: entry?.basedOn ?? [], saved, marks: startingMarks(students, date, saved) };
  });
  return { date, ...wordsOf(lessons[0].saved), lessons };
}

const withMarks = (form, marksOf) => ({
  ...form,
  lessons: form.lessons.map((lesson) => ({ ...lesson, marks: marksOf(lesson) })),
});

/** The form holding another lesson's marks and words: a conflict copy, or a lesson being moved. */
export const filledFrom = (form, lesson) => ({
  ...withMarks(form, ({ saved }) => ({ ...saved?.marks, ...lesson.marks })),
  ...wordsOf(lesson),
});

/** A draft over the slots chosen now. Its own keep their basedOn, and an added one takes its marks. */
export const refitted = (draft, form) => ({
  ...draft,
  lessons: form.lessons.map(
    (lesson) =>
      draft.lessons.find(({ slot }) => slot === lesson.slot) ?? { ...lesson, marks: draft.lessons[0].marks },
  ),
});

/** Marks a student in one slot, or with no `slot` in all. */
export const withMark = (form, studentId, mark, slot) =>
  withMarks(form, (lesson) =>
    slot && slot !== lesson.slot ? lesson.marks : { ...lesson.marks, [studentId]: mark },
  );

export const withAllPresent = (form, students) =>
  withMarks(form, ({ marks }) => allPresent(students, form.date, marks));

export function withNote(form, studentId, note) {
  const { [studentId]: _, ...others } = form.notes;
  return { ...form, notes: note ? { ...others, [studentId]: note } : others };
}

function notesToStore(students, { date, notes }, saved) {
  const canHaveNote = (id) =>
    saved?.notes?.[id] || students.some((each) => each.id === id && isEnrolledOn(each, date));
  return Object.fromEntries(
    Object.entries(notes)
      .map(([id, note]) => [id, note === saved?.notes?.[id] ? note : cleanText(note).trim()])
      .filter(([id, note]) => note && canHaveNote(id)),
  );
}

/** One edit for each slot. Fields that this version does not know are kept. */
export function editsOf({ id: classId, students }, form) {
  const { date } = form;
  return form.lessons.map(({ slot, basedOn, saved, marks }, index) => {
    const { skills: _skills, notes: _notes, ...kept } = saved ?? form.movedFrom?.data ?? {};
    const data = {
      ...kept,
      date,
      slot,
      content: cleanText(form.content).trim(),
      marks: marksToStore(students, date, marks, saved),
    };
    // A note is about the day, so a double lesson does not hold it twice.
    const notes = index === 0 ? notesToStore(students, form, saved) : {};
    if (form.skills.length > 0) data.skills = form.skills;
    if (Object.keys(notes).length > 0) data.notes = notes;
    return { classId, kind: 'lesson', key: lessonKey(date, slot), basedOn, data };
  });
}

/** What Save does, in the shape that useDraft takes. */
export function savePlan(classroom, form) {
  const removal = form.movedFrom ? removalOf(form.movedFrom) : { edits: [], discard: [] };
  return {
    edits: [...editsOf(classroom, form), ...removal.edits],
    discard: removal.discard,
    settleConflicts: form.conflictIds ?? [],
  };
}

/** A record that the school system refused and never held has nothing to delete there: its edit is dropped. */
export function removalOf({ classId, kind, key, basedOn, rejection, remoteId }) {
  return rejection && !remoteId
    ? { edits: [], discard: [{ classId, kind, key }] }
    : { edits: [{ classId, kind, key, basedOn, data: null }], discard: [] };
}
