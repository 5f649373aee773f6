// Single grades and weights: reading what was typed, and holding a value to the class's rule.
import { placesOf, readDecimal, scale, unscale } from './decimals.js';
import { LIMITS } from './limits.js';
import { problem } from './problems.js';
import { isBlank, textLength } from './text.js';

export const formOf = (rule) => rule.form ?? 'numeric';

export const isNumeric = (rule) => formOf(rule) === 'numeric';

/** The decimal places with which the rule's grades are shown: 7 is "7.0" at step 0.1 or 0.5. */
export const gradeDecimals = (rule) => (isNumeric(rule) ? placesOf(rule.step, rule.min, rule.max) : 0);

/** As gradeDecimals, but more for a grade that no longer fits, which must not be shown rounded. */
export const decimalsToShow = (rule, value) => Math.max(gradeDecimals(rule), placesOf(value));

function numberProblem({ min, max, step }, decimal) {
  const places = placesOf(decimal, min, max, step);
  const [grade, lowest, highest, stride] = [decimal, min, max, step].map((each) => scale(each, places));
  if (grade < lowest || grade > highest) return problem('gradeOutOfRange', { min, max });
  const over = (grade - lowest) % stride;
  if (over === 0n) return null;
  // Where max itself is off the step, both of the nearest grades may lie below.
  const lower = grade - over + stride > highest ? grade - over - stride : grade - over;
  return problem('gradeOffStep', {
    step,
    lower: unscale(lower, places),
    upper: unscale(lower + stride, places),
  });
}

export const lengthProblem = (text, max = LIMITS.textLength) =>
  textLength(text ?? '') > max ? problem('textTooLong', { max }) : null;

/** Why a stored number, concept or text does not fit the rule. A blank always fits. */
export function gradeProblem(rule, value) {
  if (value == null) return null;
  if (isNumeric(rule)) return Number.isFinite(value) ? numberProblem(rule, value) : problem('wrongForm');
  if (typeof value !== 'string') return problem('wrongForm');
  if (rule.form === 'concept') return rule.concepts.includes(value) ? null : problem('unknownConcept');
  return lengthProblem(value);
}

export const gradeFits = (rule, value) => gradeProblem(rule, value) === null;

export const isBelowPass = (rule, value) =>
  isNumeric(rule) && rule.passMark != null && typeof value === 'number' && value < rule.passMark;

// The typed digits are judged before they become a Number, which would round a long text into a valid one.
function parseNumber(text, problemOf) {
  const decimal = readDecimal(text);
  const error = decimal === null ? problem('notANumber') : problemOf(decimal);
  return error ? { error } : { value: Number(decimal) || 0 };
}

/** `{ value }`, which is null for a blank and never 0, or `{ error }`. */
export function parseGrade(rule, text) {
  if (isBlank(text)) return { value: null };
  if (isNumeric(rule)) return parseNumber(text, (decimal) => numberProblem(rule, decimal));
  const error = gradeProblem(rule, text);
  return error ? { error } : { value: text };
}

/** Whether more digits could make this a valid grade, as "7,2" does at step 0.25. Until not, it is no error. */
export function beginsGrade({ min, max, step }, text) {
  const [, whole, fraction] = /^(\d*)(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if (whole === undefined) return min < 0 && text.trim().startsWith('-');
  const typed = `${whole || 0}.${fraction ?? ''}`;
  const places = placesOf(typed, min, max, step);
  const [start, lowest, highest, stride] = [typed, min, max, step].map((each) => scale(each, places));
  const lastDigit = 10n ** BigInt(places - placesOf(typed));
  // Before the decimal mark, each further digit moves what she has typed one place up.
  for (let shift = 1n; ; shift *= 10n) {
    const from = start * shift;
    const nearest = from <= lowest ? lowest : lowest + ((from - lowest + stride - 1n) / stride) * stride;
    if (nearest > highest) return false;
    if (nearest < from + lastDigit * shift) return true;
    if (fraction !== undefined) return false;
  }
}

function typedWeightProblem(decimal) {
  const { weight: max, weightDecimals: decimals } = LIMITS;
  if (Number(decimal) <= 0) return problem('weightNotPositive');
  const fits = Number(decimal) <= max && placesOf(decimal) <= decimals;
  return fits ? null : problem('weightOutOfRange', { max, decimals });
}

/** `{ value }` or `{ error }`. A blank is an error: a weight is asked for only where it counts. */
export const parseWeight = (text) =>
  isBlank(text) ? { error: problem('weightRequired') } : parseNumber(text, typedWeightProblem);
