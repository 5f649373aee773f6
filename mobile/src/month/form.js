// The month's columns, the grid's form, which is also its draft, and the records that it becomes.
//
//   { lessons: { [lessonKey]: { date, slot, basedOn, saved, marks } } }
//
// The form holds only the lessons that she touched. `saved` and `basedOn` are those of the record that she was
// looking at when she first touched it, so a later pull can neither reset her marks nor be overwritten unseen.
import { allPresent, hasRollCall, isEnrolledOn, lessonKey, marksToStore, sameJson } from '@caderneta/core';
import { isOutdated, refusalOf } from '../attendance/form.js';
import { calendarProblem, slotsOfDay } from '../attendance/slots.js';

export const MONTH = 'month';
export const UNTOUCHED = { lessons: {} };

/**
 * `[{ key, date, slot, basedOn, saved, recorded, rejection, problem }]`: the calendar's lessons, and any saved on
 * a day that it has lost. `entries` are the month's, deleted ones included. A column with a `problem` is locked.
 */
export function columnsOf(classroom, month, entries, today) {
  const byKey = new Map(entries.map((entry) => [entry.key, entry]));
  const dates = [...Object.keys(classroom.days), ...entries.flatMap(({ data }) => data?.date ?? [])];
  return [...new Set(dates.filter((date) => date.startsWith(month)))].sort().flatMap((date) =>
    slotsOfDay(classroom, date, entries).map(({ slot }) => {
      const key = lessonKey(date, slot);
      const { basedOn = [], data: saved = null, rejection = null } = byKey.get(key) ?? {};
      const recorded = saved !== null && hasRollCall(classroom.students, saved);
      return {
        key,
        date,
        slot,
        basedOn,
        saved,
        recorded,
        rejection,
        problem: calendarProblem(classroom, date, [slot], today),
      };
    }),
  );
}

/** The marks that a column shows; undefined while it is blank. */
export const marksIn = (form, column) => (form.lessons[column.key] ?? column.saved)?.marks;

/** Where the grid opens: at her draft, else at the first lesson to catch up on, else at the latest recorded. */
export function firstToShow(columns, form) {
  const places = [
    columns.findIndex(({ key }) => form.lessons[key]),
    columns.findIndex(({ recorded, problem }) => !recorded && !problem),
    columns.map(({ recorded }) => recorded).lastIndexOf(true) - 2,
  ];
  return places.find((place) => place >= 0) ?? 0;
}

export const without = (form, keys) => ({
  lessons: Object.fromEntries(Object.entries(form.lessons).filter(([key]) => !keys.includes(key))),
});

/** A lesson that is back to what was saved leaves the form, so that Save does not write it. */
function withMarks(form, students, { key, date, slot, basedOn, saved, recorded }, marksOf) {
  const lesson = form.lessons[key] ?? {
    date,
    slot,
    basedOn,
    saved,
    marks: recorded ? saved.marks : allPresent(students, date),
  };
  const marks = marksOf(lesson);
  if (lesson.saved && sameJson(marks, lesson.saved.marks)) return without(form, [key]);
  return { lessons: { ...form.lessons, [key]: { ...lesson, marks } } };
}

export const withAllPresent = (form, students, column) =>
  withMarks(form, students, column, ({ marks }) => allPresent(students, column.date, marks));

/** The day's latest lesson before `column` that has an absence to repeat in it, if any. */
export const lessonToRepeat = (columns, form, { date, slot }) =>
  columns
    .filter((each) => each.date === date && each.slot < slot)
    .filter((each) => Object.values(marksIn(form, each) ?? {}).some((mark) => mark !== 'present'))
    .at(-1);

export const withMarksOf = (form, students, column, source) =>
  withMarks(form, students, column, ({ marks }) => ({ ...marks, ...marksIn(form, source) }));

const AFTER = { present: 'absent', absent: 'justified', justified: 'present' };

/**
 * One tap on a cell. The first gives an absence, and in a blank column makes the others present. A student
 * with no mark in a recorded lesson comes round to having none again.
 */
export function withNextMark(form, students, column, student) {
  if (column.problem || !isEnrolledOn(student, column.date)) return form;
  const shown = marksIn(form, column)?.[student.id];
  return withMarks(form, students, column, ({ saved, marks: { [student.id]: _, ...others } }) =>
    shown === 'present' && column.recorded && saved && !saved.marks[student.id]
      ? others
      : { ...others, [student.id]: AFTER[shown] ?? 'absent' },
  );
}

/**
 * `edits` for the touched lessons, which keep their content and every other field, and `stuck`, the
 * `{ key, date, problem }` of those that the calendar has locked since she touched them.
 */
export function planOf(classroom, form, today) {
  const plan = { edits: [], stuck: [] };
  for (const key of Object.keys(form.lessons).sort()) {
    const { date, slot, basedOn, saved, marks } = form.lessons[key];
    const data = {
      ...(saved ?? { date, slot, content: '' }),
      marks: marksToStore(classroom.students, date, marks, saved),
    };
    const edit = { classId: classroom.id, kind: 'lesson', key, basedOn, data };
    const problem = refusalOf(classroom, [{ saved }], [edit], today);
    if (problem) plan.stuck.push({ key, date, problem });
    else plan.edits.push(edit);
  }
  return plan;
}

/** The keys of the touched lessons whose column is locked or gone. It is cheap enough to ask at every tap. */
export const lockedKeys = (columns, form) =>
  Object.keys(form.lessons)
    .filter((key) => !columns.some((column) => column.key === key && !column.problem))
    .sort();

/** The touched columns whose record has been changed elsewhere since. */
export const outdatedColumns = (columns, form) =>
  columns.filter((column) => form.lessons[column.key] && isOutdated(form.lessons[column.key], column));
