// The three formulas: cases that floating point gets wrong, and a property held against exact fractions.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { COMPUTED_FORMULAS, computePeriodResult } from './formulas.js';

const compute = (rule, values, weights = []) =>
  computePeriodResult(
    { min: 0, max: 10, step: 0.1, formula: 'mean', ...rule },
    values.map((value, index) => ({ value, weight: weights[index] })),
  );
const whole = (value) => ({ value, incomplete: false, capped: false });
const weighted = { formula: 'weightedMean', step: 0.5 };
const sum = { formula: 'sum' };

test('the mean of 5.8 and 6.1 is 6.0', () => assert.deepEqual(compute({}, [5.8, 6.1]), whole(6)));

test('8 at weight 2 and 5 at weight 1 give 7.0', () =>
  assert.equal(compute(weighted, [8, 5], [2, 1]).value, 7));

test('5 at weight 0.1 and 6 at weight 0.3 give 6.0 at step 0.5', () => {
  assert.equal(compute(weighted, [5, 6], [0.1, 0.3]).value, 6);
});

test('the sum of 1.9, 2.3 and 1.8 is 6.0', () => assert.deepEqual(compute(sum, [1.9, 2.3, 1.8]), whole(6)));

test('the sum of 3.7, 4.4 and 1.9 is 10.0, not capped', () => {
  assert.deepEqual(compute(sum, [3.7, 4.4, 1.9]), whole(10));
});

test('a sum over max is capped, and says so', () => {
  assert.deepEqual(compute(sum, [6, 4.1]), { ...whole(10), capped: true });
});

test('a zero counts: the mean of 8 and 0 is 4.0', () => assert.deepEqual(compute({}, [8, 0]), whole(4)));

test('a blank is left out with its weight, and makes the result incomplete', () => {
  assert.deepEqual(compute({}, [8, null]), { ...whole(8), incomplete: true });
  assert.equal(compute(weighted, [8, null], [1, 9]).value, 8);
});

test('no results give a blank under any formula', () => {
  for (const formula of COMPUTED_FORMULAS) {
    assert.deepEqual(compute({ formula }, []), whole(null));
    assert.deepEqual(compute({ formula }, [null]), { ...whole(null), incomplete: true });
  }
});

test('an assessment with no weight counts once', () => {
  assert.equal(compute(weighted, [8, 5], [2, null]).value, 7);
});

test('the manual formula, concepts and texts compute nothing', () => {
  for (const rule of [{ formula: 'manual' }, { form: 'concept' }, { form: 'descriptive' }]) {
    assert.equal(compute(rule, [8]).value, null);
  }
});

// In thousandths. The oracle never divides: it walks the steps for the one nearest to the exact fraction.
function nearestStep({ min, step }, numerator, denominator) {
  const distance = (candidate) => Math.abs(candidate * denominator - numerator);
  let nearest = min;
  while (distance(nearest - step) < distance(nearest)) nearest -= step;
  while (distance(nearest + step) <= distance(nearest)) nearest += step;
  return nearest;
}

const scales = fc.record({
  min: fc.constantFrom(0, 0, 1000, 500, 50, -2000),
  step: fc.constantFrom(10, 50, 100, 125, 200, 250, 300, 500, 1000, 5000),
  steps: fc.constantFrom(4, 10, 20, 100, 1000),
});
const entries = fc.array(
  fc.record({
    position: fc.option(fc.nat(1000)),
    weight: fc.oneof(fc.constantFrom(100, 300, 500, 1000, 2000), fc.integer({ min: 1, max: 10_000 })),
  }),
  { minLength: 1, maxLength: 8 },
);

for (const formula of COMPUTED_FORMULAS) {
  test(`${formula} equals the exact fraction, rounded once, over many scales and weights`, () => {
    const property = fc.property(scales, entries, ({ min, step, steps }, drawn) => {
      const max = min + steps * step;
      const values = drawn.map(({ position }) =>
        position === null ? null : min + (position % (steps + 1)) * step,
      );
      let numerator = 0;
      let denominator = 0;
      values.forEach((value, index) => {
        const weight = value === null ? 0 : formula === 'weightedMean' ? drawn[index].weight : 1;
        numerator += value * weight;
        denominator += weight;
      });
      fc.pre(denominator > 0);
      const exact = nearestStep({ min, step }, numerator, formula === 'sum' ? 1 : denominator);

      const actual = compute(
        { formula, min: min / 1000, max: max / 1000, step: step / 1000 },
        values.map((value) => (value === null ? null : value / 1000)),
        drawn.map(({ weight }) => weight / 1000),
      );
      assert.deepEqual(actual, {
        value: Math.min(exact, max) / 1000,
        incomplete: values.includes(null),
        capped: exact > max,
      });
    });
    fc.assert(property, { seed: 20260520, numRuns: 5000 });
  });
}
