// The arithmetic as she reads it: it must add up by hand, and agree with the result beside it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEXTS } from '../i18n/index.js';
import { workingLines } from './wording.js';

function lines(values, { weights = [], ...rule } = {}) {
  const whole = { form: 'numeric', formula: 'mean', min: 0, max: 10, step: 0.1, ...rule };
  const grades = values.map((value, index) => ({ value, weight: weights[index] }));
  return workingLines(TEXTS.pt, whole, grades).map((line) => line.replaceAll('\u00a0', ' '));
}

test('a weighted mean shows each weight, and no rounding where there was none', () => {
  assert.deepEqual(lines([8, 5], { formula: 'weightedMean', weights: [2, 1] }), [
    '(8,0 × 2 + 5,0 × 1) ÷ 3 = 7,0',
  ]);
});

test('a tie shows exactly, and then rounds up', () => {
  assert.deepEqual(lines([5.8, 6.1]), ['(5,8 + 6,1) ÷ 2 = 5,95', '5,95 arredonda para 6,0 (de 0,1 em 0,1).']);
  assert.deepEqual(lines([5, 6], { formula: 'weightedMean', step: 0.5, weights: [0.1, 0.3] }), [
    '(5,0 × 0,1 + 6,0 × 0,3) ÷ 0,4 = 5,75',
    '5,75 arredonda para 6,0 (de 0,5 em 0,5).',
  ]);
});

test('a quotient just under a tie is cut, so that it does not read as the tie', () => {
  const [, rounding] = lines([5.9, 6], { formula: 'weightedMean', weights: [501, 500] });
  assert.equal(rounding, '5,949… arredonda para 5,9 (de 0,1 em 0,1).');
});

test('a sum is exact, and says when it was capped', () => {
  assert.deepEqual(lines([3.7, 4.4, 1.9], { formula: 'sum' }), ['3,7 + 4,4 + 1,9 = 10,0']);
  assert.deepEqual(lines([6, 4.5], { formula: 'sum', weights: [2, 3] }), [
    '6,0 + 4,5 = 10,5',
    '10,5 passa da nota máxima: fica 10,0.',
  ]);
});

test('a zero is a term, a blank is not, and blanks alone have no arithmetic', () => {
  assert.deepEqual(lines([8, 0, null]), ['(8,0 + 0,0) ÷ 2 = 4,0']);
  assert.deepEqual(lines([null]), []);
  assert.deepEqual(lines([8], { formula: 'manual' }), []);
});
