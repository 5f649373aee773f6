// One assessment's results as plain data. The form, which is also the draft, holds only what she touched:
//
//   { cells: { [studentId]: { text, exempt, basedOn, saved } }, conflictIds? }
//
// `text` is as she typed it, and `saved` the data that the result held when it was shown to her. Every other
// cell comes from the sheet, `{ classroom, assessment, format, cells }`: the results as the screen opened on them.
import {
  cleanText,
  formOf,
  gradeProblem,
  hasResult,
  isBlank,
  isEnrolledOn,
  parseGrade,
  parseResultKey,
  resultValue,
  sameJson,
} from '@caderneta/core';

export const RESULTS = 'results';

const BLANK = { text: '', exempt: false, basedOn: [], saved: null };

export const studentIdOf = ({ key }) => parseResultKey(key).studentId;

/** A result's data as `{ text, exempt }`. */
export function typedAs({ classroom: { rule }, format }, data) {
  const value = resultValue(rule, data);
  return { text: value === null ? '' : format.grade(rule, value), exempt: data?.exempt === true };
}

/** `entries` include the cleared results: one that is entered again is not new, and has a basedOn. */
export function sheetOf(about, entries) {
  const cellFor = ({ data, basedOn }) => ({ ...typedAs(about, data), basedOn, saved: data });
  return {
    ...about,
    cells: Object.fromEntries(entries.map((entry) => [studentIdOf(entry), cellFor(entry)])),
  };
}

export const cellOf = (sheet, form, studentId) => form.cells[studentId] ?? sheet.cells[studentId] ?? BLANK;

export function withCells(sheet, form, studentIds, fieldsOf) {
  const cells = { ...form.cells };
  for (const id of studentIds) {
    cells[id] = { ...cellOf(sheet, form, id), ...fieldsOf(id) };
    if (sameJson(cells[id], sheet.cells[id] ?? BLANK)) delete cells[id];
  }
  return { ...form, cells };
}

/** Takes back a change of many cells to `fields`, sparing those that she has typed in since. */
export function undone(sheet, form, { before, studentIds, fields }) {
  const typedIn = (source, id) => {
    const { text, exempt } = cellOf(sheet, source, id);
    return { text, exempt };
  };
  const untouched = studentIds.filter((id) => sameJson(typedIn(form, id), fields));
  return withCells(sheet, form, untouched, (id) => typedIn(before, id));
}

/** An exempt cell keeps its text out of sight, so that a mistaken exemption loses nothing. */
export const shownText = ({ text, exempt }) => (exempt ? '' : text);

export const isEmpty = ({ text, exempt }) => !exempt && isBlank(text);

/** `{ value }` or `{ error }`. */
export const readTyped = (rule, text) =>
  parseGrade(rule, formOf(rule) === 'descriptive' ? cleanText(text).trim() : text);

export const readCell = (rule, cell) => readTyped(rule, shownText(cell));

/** Whether a cell says the same as a result's data, even one that no longer fits the rule. */
export function matches(sheet, cell, data) {
  const { rule } = sheet.classroom;
  const stored = typedAs(sheet, data);
  return (
    cell.exempt === stored.exempt &&
    (shownText(cell) === stored.text || readCell(rule, cell).value === resultValue(rule, data))
  );
}

/** Why the stored result that a cell still shows does not fit today's rule. */
export function misfitOf(sheet, cell) {
  const { rule } = sheet.classroom;
  return matches(sheet, cell, cell.saved) ? gradeProblem(rule, resultValue(rule, cell.saved)) : null;
}

/**
 * The roll, and anyone gone from it who has a result, stored or typed: left unseen, that would bar Save or the
 * assessment's deletion for good. With no one gone it is the same array, so the list is not redrawn.
 */
export function studentsOf({ classroom: { students }, cells }, form, unlistedName) {
  const listed = new Set(students.map(({ id }) => id));
  const unlisted = Object.entries({ ...cells, ...form.cells })
    .filter(([id, cell]) => !listed.has(id) && (hasResult(cell.saved) || !isEmpty(cell)))
    .map(([id]) => ({ id, name: unlistedName, status: 'inactive', activeTo: null }));
  return unlisted.length === 0 ? students : [...students, ...unlisted];
}

/** `{ graded, gradable }` as Save would leave them, and the ids of the `blanks` that can be graded. */
export function tallyOf(sheet, form) {
  const { classroom, assessment } = sheet;
  const tally = { graded: 0, gradable: 0, blanks: [] };
  for (const student of classroom.students) {
    const cell = cellOf(sheet, form, student.id);
    const enrolled = isEnrolledOn(student, assessment.date);
    const graded =
      !isEmpty(cell) &&
      (matches(sheet, cell, cell.saved) || (enrolled && !readCell(classroom.rule, cell).error));
    if (graded) tally.graded += 1;
    if (graded || enrolled) tally.gradable += 1;
    if (enrolled && isEmpty(cell)) tally.blanks.push(student.id);
  }
  return tally;
}
