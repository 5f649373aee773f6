// How grading is put in words.
import { isNumeric } from '@caderneta/core';
import { problemText } from '../i18n/problemText.js';
import { matches, misfitOf, readCell, typedAs } from './resultsForm.js';
import { outcomeOf } from './resultsSaving.js';

const QUOTE_LENGTH = 24;

/** An assessment's status, from its `gradingProgress` and whether its date is still to come. */
export function gradingText({ t }, { graded, gradable }, upcoming) {
  if (graded === 0) return t(upcoming ? 'grades.planned' : 'grades.notGraded');
  return t('grades.gradedOf', { graded, count: gradable });
}

/** 01/03 a 30/05 */
export const spanText = ({ t, format }, { startDate, endDate }) =>
  t('common.range', { from: format.day(startDate), to: format.day(endDate) });

/** peso 2, where the rule uses weights. */
export const weightText = ({ t, format }, rule, { weight }) =>
  rule.weighted && weight != null && t('common.weight', { weight: format.number(weight) });

/** A cell's `{ text, exempt }`, in few words. */
export function cellText({ t }, { text, exempt }) {
  if (exempt) return t('common.exempt');
  const letters = [...text];
  return letters.length > QUOTE_LENGTH ? `${letters.slice(0, QUOTE_LENGTH).join('')}…` : text;
}

/** What is wrong with a student's cell, apart from a mistyped grade. `entry` is the result as it stands now. */
export function warningText(texts, sheet, { studentId, cell, entry, locked }) {
  const { t } = texts;
  const { rule } = sheet.classroom;
  const now = typedAs(sheet, entry?.data);
  const naming = (key) => t(key, { value: cellText(texts, now) || t('grades.blank') });
  if (!matches(sheet, now, cell.saved) && !matches(sheet, cell, entry?.data)) {
    return naming('grades.changedElsewhere');
  }
  const misfit = misfitOf(sheet, cell);
  if (misfit)
    return t('grades.misfit', { value: cellText(texts, cell), why: problemText(texts, misfit, rule) });
  if (locked && !matches(sheet, cell, entry?.data)) return naming('grades.neverSaved');
  if (isNumeric(rule) && readCell(rule, cell).error) return null;
  const { edit, problem } = outcomeOf(sheet, studentId, cell);
  if (problem) return problemText(texts, problem, rule);
  if (!entry?.rejection || edit) return null;
  return t(entry.rejection.deletion ? 'outbox.deletionRejected' : 'grades.rejected');
}
