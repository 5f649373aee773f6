// Mean, weighted mean and sum in scaled whole numbers: floating point makes 5.9 of the mean of 5.8 and 6.1.
import { floorDivide, placesOf, scale, unscale } from './decimals.js';
import { isNumeric } from './grades.js';

export const COMPUTED_FORMULAS = Object.freeze(['mean', 'weightedMean', 'sum']);

/** Whether the rule computes the period result. Otherwise the teacher enters it. */
export const isComputed = (rule) => isNumeric(rule) && COMPUTED_FORMULAS.includes(rule.formula);

export const allowsRecovery = (rule) => rule.recovery === true && isNumeric(rule);

/** The weight as it counts. An assessment planned before the rule had weights counts once. */
export const countedWeight = (rule, weight) =>
  rule.formula === 'weightedMean' && Number.isFinite(weight) && weight > 0 ? weight : 1;

/** Rounds once, ties up, counting steps from min, and then caps at max. A null value is a missing result. */
export function computePeriodResult(rule, grades) {
  const incomplete = grades.some(({ value }) => value == null);
  const given = grades.filter(({ value }) => Number.isFinite(value));
  if (!isComputed(rule) || given.length === 0) return { value: null, incomplete, capped: false };

  const weights = given.map(({ weight }) => countedWeight(rule, weight));
  const places = placesOf(rule.min, rule.max, rule.step, ...weights, ...given.map(({ value }) => value));
  const [min, max, step] = [rule.min, rule.max, rule.step].map((each) => scale(each, places));

  let total = 0n;
  let totalWeight = 0n;
  given.forEach(({ value }, index) => {
    const weight = scale(weights[index], places);
    total += scale(value, places) * weight;
    totalWeight += weight;
  });
  const divisor = rule.formula === 'sum' ? scale(1, places) : totalWeight;

  const steps = floorDivide(2n * (total - min * divisor) + step * divisor, 2n * step * divisor);
  const rounded = min + steps * step;
  const capped = rounded > max;
  return { value: unscale(capped ? max : rounded, places), incomplete, capped };
}
