// A student's year: each period's result, their weighted average, and the grade still needed to pass.
// It is a forecast. The school system has the last word.
import { floorDivide, placesOf, scale, unscale } from './decimals.js';
import { computePeriodResult, isComputed } from './formulas.js';
import { isBelowPass, isNumeric } from './grades.js';
import { standingsOf } from './standing.js';
import { isEnrolledDuring } from './students.js';

const ceilDivide = (dividend, divisor) => -floorDivide(-dividend, divisor);
const sum = (units) => units.reduce((total, each) => total + each, 0n);

/** The year is a weighted mean on the class's scale, whatever the formula of its periods. */
export const yearRule = (rule) => ({ ...rule, formula: 'weightedMean' });

/** Of `[{ value, weight }]` with weights above zero, rounded once as a period result is. Null with no numbers. */
export const yearAverage = (rule, results) => computePeriodResult(yearRule(rule), results).value;

/**
 * What `results` (`[{ value, weight }]`) ask of the periods left, given by their weights: `{ status, needed }`.
 * With periods left it is safe, outOfReach or needs, and then `needed` is the lowest grade that passes if earned
 * in each of them. With none left it is reached or below. Null where the rule has no pass mark.
 */
export function outlookOf(rule, results, weightsLeft) {
  if (!isNumeric(rule) || rule.passMark == null) return null;
  if (weightsLeft.length === 0) {
    const average = yearAverage(rule, results);
    if (average === null) return null;
    return { status: isBelowPass(rule, average) ? 'below' : 'reached', needed: null };
  }

  const limits = [rule.min, rule.max, rule.step, rule.passMark];
  const places = placesOf(...limits, ...weightsLeft, ...results.flatMap((each) => [each.value, each.weight]));
  const units = (number) => scale(number, places);
  const [min, max, step, passMark] = limits.map(units);
  const weightLeft = sum(weightsLeft.map(units));
  const weightInAll = weightLeft + sum(results.map(({ weight }) => units(weight)));
  const earned = sum(results.map(({ value, weight }) => (units(value) - min) * units(weight)));

  // Ties round up, so half a step under the first passing grade is enough. Both sides are doubled for that half.
  const enough = (2n * ceilDivide(passMark - min, step) - 1n) * step * weightInAll;
  const needed = min + step * ceilDivide(enough - 2n * earned, 2n * step * weightLeft);
  if (needed <= min) return { status: 'safe', needed: null };
  if (needed > max) return { status: 'outOfReach', needed: null };
  return { status: 'needs', needed: unscale(needed, places) };
}

/** Whether a result is still partial. The last tests are often graded after the period's end. */
export const isUnderWay = (period, { state, incomplete, source }, today) =>
  !period.closed && state === 'draft' && (today <= period.endDate || (incomplete && source !== 'override'));

function phaseOf(student, period, standing, today) {
  if (standing?.value != null) return isUnderWay(period, standing, today) ? 'underWay' : 'finished';
  const canCome = !period.closed && isEnrolledDuring(student, period.startDate, period.endDate);
  return canCome ? 'toCome' : 'without';
}

function partOf(rule, student, period, standing, today) {
  const value = standing?.value ?? null;
  const phase = phaseOf(student, period, standing, today);
  // Half a period's points are no forecast of its sum, as half its grades are of its mean.
  const stillAdding =
    phase === 'underWay' && isComputed(rule) && rule.formula === 'sum' && standing.source === 'computed';
  return {
    period,
    standing,
    value,
    phase,
    counted: Number.isFinite(value) && period.weight > 0 && !stillAdding,
  };
}

/**
 * `standings` has the student's standing, or null, for each of the class's periods. Each of `periods` gets a phase:
 * finished; underWay, with a partial result; toCome, with none yet; or without, where none will come.
 * `average` takes in partial results, and is then `provisional`. `outlook` never does, so that nobody is called safe
 * or out of reach on one early grade; `ifKept` is the outlook should they end as they stand. Both name the periods `left`.
 */
export function yearOf({ classroom, student, standings, today }) {
  const { rule } = classroom;
  const periods = classroom.periods.map((period, i) => partOf(rule, student, period, standings[i], today));
  const weighed = (parts) => parts.map(({ value, period }) => ({ value, weight: period.weight }));
  const counted = periods.filter((part) => part.counted);
  const open = periods.filter(
    ({ phase, period }) => period.weight > 0 && ['underWay', 'toCome'].includes(phase),
  );
  const provisional = open.some((part) => part.counted);
  const average = yearAverage(rule, weighed(counted));

  const lastDay = classroom.periods.at(-1)?.endDate;
  const stays = isEnrolledDuring(student, today < lastDay ? today : lastDay, lastDay);
  function outlookWith(left) {
    const results = weighed(counted.filter((part) => !left.includes(part)));
    const weights = left.map(({ period }) => period.weight);
    const outlook = stays ? outlookOf(rule, results, weights) : null;
    return outlook && { ...outlook, left: left.map(({ period }) => period) };
  }

  return {
    student,
    periods,
    average,
    provisional,
    belowPass: isBelowPass(rule, average),
    outlook: outlookWith(open),
    ifKept: provisional ? outlookWith(open.filter((part) => !part.counted)) : null,
  };
}

/** The year of everyone who is in any period's list, in roll order. Takes the class's data as `standingsOf` does. */
export function yearsOf({ classroom, today, ...data }) {
  const lists = classroom.periods.map(
    (period) => new Map(standingsOf({ classroom, period, ...data }).map((each) => [each.student.id, each])),
  );
  return classroom.students.flatMap((student) => {
    const standings = lists.map((list) => list.get(student.id) ?? null);
    return standings.some(Boolean) ? yearOf({ classroom, student, standings, today }) : [];
  });
}
