// The arithmetic behind a computed result, step by step, so that she can check it as she would on paper.
import { placesOf, scale, unscale } from './decimals.js';
import { computePeriodResult, countedWeight } from './formulas.js';
import { gradeDecimals } from './grades.js';

/**
 * For `[{ value, weight }]`, or null where nothing is computed: the `terms` that count, their `divisor` (null in a
 * sum), the `quotient`, then that `rounded` to the step, and the `value` after the cap. A long quotient is `cut`,
 * never rounded: 5.9496 shown as 5.95 would seem to call for 6.0.
 */
export function workingOf(rule, grades) {
  const { value, capped } = computePeriodResult(rule, grades);
  if (value === null) return null;
  const terms = grades
    .filter((grade) => Number.isFinite(grade.value))
    .map((grade) => ({ value: grade.value, weight: countedWeight(rule, grade.weight) }));

  const places = Math.max(gradeDecimals(rule) + 2, placesOf(...terms.flatMap(Object.values)));
  const units = (number) => scale(number, places);
  const total = terms.reduce((sum, term) => sum + units(term.value) * units(term.weight), 0n);
  const isSum = rule.formula === 'sum';
  const divisor = isSum ? units(1) : terms.reduce((sum, term) => sum + units(term.weight), 0n);
  return {
    terms,
    divisor: isSum ? null : unscale(divisor, places),
    quotient: unscale(total / divisor, places),
    cut: total % divisor !== 0n,
    rounded: computePeriodResult({ ...rule, max: Number.MAX_SAFE_INTEGER }, grades).value,
    capped,
    value,
  };
}
