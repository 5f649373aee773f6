// The roll call's form as plain data, which is also its draft, and the records that it becomes.
//
//   { date, content, skills, notes, lessons: [{ slot, basedOn, saved, marks }], conflictIds?, movedFrom? }
//
// It has one item in `lessons` for each slot taken together. `saved` is the data that the slot held when the
// form opened, or null.
import {
  allPresent,
  checkChange,
  cleanText,
  isEnrolledOn,
  lessonKey,
  marksToStore,
  sameJson,
  startingMarks,
} from '@caderneta/core';
import { goesAgain, removalOf } from '../db/records.js';

export const wordsOf = (lesson) => ({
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
  return { date, ...wordsOf(lessons[0]?.saved), lessons };
}

export const slotsOfForm = (form) => form.lessons.map(({ slot }) => slot);

/**
 * Whether a form's lesson has been changed elsewhere since; `now` is its record's `{ saved, basedOn }`. One that
 * only went back to an earlier version, as when a rejected edit is discarded, is saved without a conflict.
 */
export const isOutdated = (lesson, now) =>
  !sameJson(lesson.saved, now.saved) && now.basedOn.slice(-1).some((id) => !lesson.basedOn.includes(id));

const withMarks = (form, marksOf) => ({
  ...form,
  lessons: form.lessons.map((lesson) => ({ ...lesson, marks: marksOf(lesson) })),
});

/** The form holding another lesson's marks and words: a conflict copy, or a lesson being moved. */
export const filledFrom = (form, lesson) => ({
  ...withMarks(form, ({ saved }) => ({ ...saved?.marks, ...lesson.marks })),
  ...wordsOf(lesson),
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

/** The first reason why `edits`, one for each of a form's `lessons`, cannot be saved. */
export const refusalOf = (classroom, lessons, edits, today) =>
  edits
    .map((edit, index) => checkChange(edit, { classroom, today, held: { get: () => lessons[index].saved } }))
    .find(Boolean);

const planOf = (form, parts) => ({
  edits: parts.flatMap(({ edits }) => edits),
  discard: parts.flatMap(({ discard = [] }) => discard),
  settleConflicts: form.conflictIds ?? [],
});

/** What Save does, in the shape that useDraft takes. An unchanged lesson goes again only if its entry was rejected. */
export function savePlan(classroom, form, entries) {
  const edits = editsOf(classroom, form).filter(
    ({ key, data }, index) =>
      !sameJson(data, form.lessons[index].saved) ||
      entries.some((entry) => entry.key === key && goesAgain(entry)),
  );
  return planOf(form, form.movedFrom ? [{ edits }, removalOf(form.movedFrom)] : [{ edits }]);
}

/** Deletes the form's lessons as she saw them, so that a version pulled since is not deleted unseen. */
export const deletionPlan = (form, entries) =>
  planOf(
    form,
    form.lessons.flatMap(({ slot, basedOn }) =>
      entries
        .filter(({ key, data }) => data && key === lessonKey(form.date, slot))
        .map((entry) => removalOf({ ...entry, basedOn })),
    ),
  );
