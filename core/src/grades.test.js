// Grades and weights as they are typed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  beginsGrade,
  decimalsToShow,
  gradeDecimals,
  gradeFits,
  isBelowPass,
  parseGrade,
  parseWeight,
} from './grades.js';
import { describeProblem } from './problems.js';

const tenths = { min: 0, max: 10, step: 0.1 };
const halves = { ...tenths, step: 0.5 };

test('at step 0.1 every tenth is accepted, 6.1, 8.8, 0.3 and 1.1 among them', () => {
  for (let units = 0; units <= 100; units += 1) {
    assert.deepEqual(parseGrade(tenths, (units / 10).toFixed(1)), { value: units / 10 });
  }
});

test('comma or point, stray spaces and a missing side all read as meant', () => {
  const values = ['7,5', '7.5', ' 7,50 ', ',5', '9.', '007', '0', '10,00'].map(
    (text) => parseGrade(halves, text).value,
  );
  assert.deepEqual(values, [7.5, 7.5, 7.5, 0.5, 9, 7, 0, 10]);
});

test('what is not a plain number is refused', () => {
  for (const text of ['1e1', '7,5,1', 'sete', ',', '-', '7 5', '0x5', 'Infinity', '7,5a']) {
    assert.equal(parseGrade(tenths, text).error.code, 'notANumber', text);
  }
});

test('a grade outside the scale is refused with its limits', () => {
  for (const text of ['-1', '10.5', '75', '10.000000000000000000001', '9'.repeat(400)]) {
    assert.equal(describeProblem(parseGrade(halves, text).error), 'The grade must be between 0 and 10.');
  }
});

test('a grade off the step names the step and the two nearest grades', () => {
  assert.deepEqual(parseGrade(halves, '7,3').error, {
    code: 'gradeOffStep',
    params: { step: 0.5, lower: 7, upper: 7.5 },
  });
  assert.equal(parseGrade(halves, '7.50000000000000000001').error.code, 'gradeOffStep');
  assert.deepEqual(parseGrade({ ...tenths, step: 3 }, '9,5').error.params, { step: 3, lower: 6, upper: 9 });
});

test('steps count from min', () => {
  const odd = { min: 1, max: 9, step: 2 };
  assert.deepEqual(
    [3, 4].map((value) => gradeFits(odd, value)),
    [true, false],
  );
});

test('typing nothing is no result, never 0', () => {
  for (const text of ['', '  ', null, undefined]) assert.deepEqual(parseGrade(tenths, text), { value: null });
});

test('a concept must be of the rule, and a text at most 2,000 characters', () => {
  const concepts = { form: 'concept', concepts: ['A', 'B'] };
  assert.deepEqual(parseGrade(concepts, 'A'), { value: 'A' });
  assert.equal(parseGrade(concepts, 'Z').error.code, 'unknownConcept');
  assert.equal(parseGrade({ form: 'descriptive' }, '😀'.repeat(2000)).error, undefined);
  assert.equal(parseGrade({ form: 'descriptive' }, 'a'.repeat(2001)).error.code, 'textTooLong');
});

test('7 shows one decimal at step 0.1 or 0.5, and a grade that no longer fits shows all its own', () => {
  assert.deepEqual(
    [0.1, 0.5, 0.25, 1, 5].map((step) => gradeDecimals({ ...tenths, step })),
    [1, 1, 2, 0, 0],
  );
  assert.equal(gradeDecimals({ form: 'concept', min: null, max: null, step: null }), 0);
  assert.deepEqual(
    [7, 7.25].map((value) => decimalsToShow(halves, value)),
    [1, 2],
  );
});

test('weight 0,5 is accepted and weight 0 is refused', () => {
  assert.deepEqual(parseWeight(' 0,5'), { value: 0.5 });
  assert.deepEqual(
    ['0', '-2', '', 'dois', '1001', '0,00001'].map((text) => parseWeight(text).error.code),
    [
      'weightNotPositive',
      'weightNotPositive',
      'weightRequired',
      'notANumber',
      'weightOutOfRange',
      'weightOutOfRange',
    ],
  );
});

test('the pass mark itself passes, and a blank is not below it', () => {
  const rule = { ...tenths, passMark: 6 };
  assert.deepEqual(
    [0, 5.9, 6, null].map((value) => isBelowPass(rule, value)),
    [true, true, false, false],
  );
  assert.equal(isBelowPass(tenths, 0), false);
});

test('every beginning of a valid grade may still become one', () => {
  const scales = [
    halves,
    { ...tenths, step: 0.25 },
    { min: 0, max: 100, step: 5 },
    { min: 20, max: 100, step: 1 },
    { min: -2, max: 2, step: 0.5 },
  ];
  for (const rule of scales) {
    for (let grade = rule.min; grade <= rule.max; grade += rule.step) {
      const text = grade.toFixed(2).replace('.', ',');
      for (let end = 0; end <= text.length; end += 1) assert.ok(beginsGrade(rule, text.slice(0, end)), text);
    }
  }
  assert.ok(beginsGrade(halves, ','));
});

test('what no further digit can mend is an error at once', () => {
  for (const text of ['7,3', '7,51', '10,5', '11', '75', '7,,', '-', '1e', 'sete']) {
    assert.equal(beginsGrade(halves, text), false, text);
  }
  assert.equal(beginsGrade({ min: 0, max: 100, step: 5 }, '73'), false);
  assert.equal(beginsGrade({ min: 1, max: 5, step: 1 }, '0,'), false);
});
