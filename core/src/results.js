// One student's result in one assessment, and how far an assessment's grading is.
import { formOf } from './grades.js';
import { isEnrolledOn } from './students.js';
import { compareText, isBlank } from './text.js';

const FIELD_BY_FORM = { numeric: 'numeric', concept: 'concept', descriptive: 'text' };
const FIELDS = Object.values(FIELD_BY_FORM);

/** The field of a result's data that this rule's form fills. */
export const resultField = (rule) => FIELD_BY_FORM[formOf(rule)];

/** A field that is filled although it belongs to another form, as after a change of rule. */
export const foreignField = (rule, result) =>
  FIELDS.find((field) => field !== resultField(rule) && !isBlank(result?.[field]));

/** The stored number, concept or text, even when of an earlier rule's form; null for blank or exempt. */
export function resultValue(rule, result) {
  if (!result || result.exempt === true) return null;
  const field = isBlank(result[resultField(rule)]) ? foreignField(rule, result) : resultField(rule);
  return field ? result[field] : null;
}

/** Zero and exempt are results. A record with every field blank is none. */
export const hasResult = (result) =>
  result?.exempt === true || FIELDS.some((field) => !isBlank(result?.[field]));

/** The data to save, keeping `previous`'s unknown fields; null, a deletion, when it is blank. */
export function resultData(rule, { assessmentId, studentId, value, exempt = false }, previous = null) {
  if (!exempt && isBlank(value)) return null;
  const { exempt: _, ...kept } = previous ?? {};
  const blank = { ...kept, assessmentId, studentId, numeric: null, concept: null, text: null };
  return exempt ? { ...blank, exempt } : { ...blank, [resultField(rule)]: value };
}

/** Gradable are those enrolled on the assessment's date, and anyone else who already has a result in it. */
export function gradingProgress(students, assessment, results) {
  const gradedIds = new Set(
    results
      .filter((result) => result.assessmentId === assessment.id && hasResult(result))
      .map((result) => result.studentId),
  );
  const gradable = students.filter((each) => gradedIds.has(each.id) || isEnrolledOn(each, assessment.date));
  const missing = gradable.filter((student) => !gradedIds.has(student.id));
  return { graded: gradable.length - missing.length, gradable: gradable.length, missing };
}

/** A period's assessments in the one order of lists, reports and columns. */
export const assessmentsOf = (periodId, assessments) =>
  assessments
    .filter((assessment) => assessment.periodId === periodId)
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.title, b.title) || compareText(a.id, b.id));
