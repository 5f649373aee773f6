// The year's average and the grade still needed: the boundaries, and a seeded check against trying every grade.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  aClassroom,
  anAssessment,
  aPeriodResult,
  aResult,
  aRule,
  aStudent,
  leftOn,
} from '../test/builders.js';
import { outlookOf, yearAverage, yearsOf } from './year.js';

const weighed = (values, weights) => values.map((value, index) => ({ value, weight: weights[index] }));

/** The grade needed, or else the status. Weights beyond the values are the periods left. */
function asks(values, weights, rule) {
  const outlook = outlookOf(aRule(rule), weighed(values, weights), weights.slice(values.length));
  return outlook && (outlook.needed ?? outlook.status);
}

const PERIODS = [
  ['2026-03-01', '2026-05-30', 3],
  ['2026-06-01', '2026-08-31', 3],
  ['2026-09-01', '2026-12-18', 4],
].map(([startDate, endDate, weight], i) => ({ id: `p${i + 1}`, startDate, endDate, weight, closed: false }));

/** One grade for each period, or null. `ungraded` are further assessments. */
function year(
  grades,
  today,
  { periodResults, periods = PERIODS, students = [aStudent(1)], rule, ungraded = [] } = {},
) {
  const [found] = yearsOf({
    classroom: { ...aClassroom({ students, rule }), periods },
    assessments: periods
      .map(({ id, startDate }) => anAssessment(id, { periodId: id, date: startDate }))
      .concat(ungraded),
    results: grades.map((grade, index) => aResult(periods[index].id, grade)),
    periodResults,
    today,
  });
  const brief = (each) => each && [each.needed ?? each.status, ...each.left.map(({ id }) => id)].join(' ');
  const phases = found.periods.map(({ phase }) => phase).join(' ');
  return [phases, found.average, brief(found.outlook), brief(found.ifKept)];
}

test('weights 3, 3 and 4 with 5.0 and 5.0 need 7.4, since 5.96 rounds to 6.0', () => {
  assert.equal(asks([5, 5], [3, 3, 4]), 7.4);
  assert.equal(yearAverage(aRule(), weighed([5, 5, 7.4], [3, 3, 4])), 6);
  assert.equal(yearAverage(aRule(), weighed([5, 5, 7.3], [3, 3, 4])), 5.9);
});

test('safe means that the lowest grade passes, and out of reach that the highest does not', () => {
  assert.equal(asks([9, 8.9], [1, 1, 1]), 'safe');
  assert.equal(asks([9, 8.8], [1, 1, 1]), 0.1);
  assert.equal(asks([4, 3.9], [1, 1, 1]), 10);
  assert.equal(asks([4, 3.8], [1, 1, 1]), 'outOfReach');
});

test('with several periods left, the grade is needed in each', () => {
  assert.equal(asks([5], [3, 3, 4]), 6.4);
  assert.equal(asks([], [3, 3, 4]), 6);
});

test('with no period left, the average has reached the pass mark or is below it', () => {
  assert.equal(asks([5.8, 6.1], [1, 1]), 'reached');
  assert.equal(asks([5.8, 6], [1, 1]), 'below');
  assert.equal(asks([], []), null);
});

test('a pass mark off the step is met by the next grade up, and steps count from min', () => {
  assert.equal(asks([6], [1, 1], { step: 0.5, passMark: 6.2 }), 6.5);
  assert.equal(asks([3], [1, 1], { min: 1, max: 9, step: 2, passMark: 5 }), 5);
});

test('with no pass mark there is an average and no outlook, and with concepts neither', () => {
  const phases = 'finished finished toCome';
  assert.deepEqual(year([5, 6], '2026-09-10', { rule: { passMark: null } }), [phases, 5.5, null, null]);
  const periodResults = ['p1', 'p2'].map((periodId) => aPeriodResult({ periodId, override: 'A' }));
  const concepts = year([], '2026-09-10', { rule: { form: 'concept' }, periodResults });
  assert.deepEqual(concepts, [phases, null, null, null]);
});

test('a period under way is in the average, and still among those left', () => {
  assert.deepEqual(year([5, 5], '2026-08-31'), ['finished underWay toCome', 5, '6.4 p2 p3', '7.4 p3']);
  assert.deepEqual(year([5, 5], '2026-09-01'), ['finished finished toCome', 5, '7.4 p3', null]);
  assert.deepEqual(year([5, 5, 10], '2026-09-10'), ['finished finished underWay', 7, '7.4 p3', 'reached']);
});

test('a period that has ended with a test still to grade is partial, until she completes it', () => {
  const ungraded = [anAssessment('final', { periodId: 'p3', date: '2026-12-17' })];
  const partial = ['finished finished underWay', 6.6, '7.4 p3', 'reached'];
  assert.deepEqual(year([5, 5, 9], '2026-12-19', { ungraded }), partial);
  const periodResults = [aPeriodResult({ periodId: 'p3', computed: 9, state: 'complete' })];
  assert.equal(year([5, 5, 9], '2026-12-19', { ungraded, periodResults })[2], 'reached');
});

test('a result marked complete is finished before its period ends', () => {
  const periodResults = [aPeriodResult({ periodId: 'p2', computed: 5, state: 'complete' })];
  assert.equal(year([5, 5], '2026-08-20', { periodResults })[2], '7.4 p3');
});

test('a sum that is still growing stays out of the average', () => {
  const summed = year([8, 2], '2026-06-10', { rule: { formula: 'sum' } });
  assert.deepEqual(summed, ['finished underWay toCome', 8, '5.1 p2 p3', null]);
});

test('recovery and override count in the year as they do in their period', () => {
  const periodResults = [
    aPeriodResult({ recovery: 7 }),
    aPeriodResult({ periodId: 'p2', override: 6, overrideNote: 'Conselho' }),
  ];
  assert.equal(year([5, 5], '2026-09-10', { rule: { recovery: true }, periodResults })[1], 6.5);
});

test('a period that will have no result is left out, never taken as zero', () => {
  const expected = ['without finished toCome', 5, '6.7 p3', null];
  const students = [aStudent(1, { activeFrom: '2026-06-01' })];
  assert.deepEqual(year([null, 5], '2026-09-10', { students }), expected);
  const periods = PERIODS.map((period) => ({ ...period, closed: period.id === 'p1' }));
  assert.deepEqual(year([null, 5], '2026-09-10', { periods }), expected);
});

test('a period of weight 0 neither counts nor is waited for', () => {
  const periods = PERIODS.map((period) => ({ ...period, weight: period.id === 'p2' ? 1 : 0 }));
  assert.deepEqual(year([10, 5], '2026-09-10', { periods }), ['finished finished toCome', 5, 'below', null]);
});

test('one who has left keeps the results and has no outlook', () => {
  const students = [aStudent(1, leftOn('2026-04-10'))];
  assert.deepEqual(year([9], '2026-09-10', { students }), ['finished without without', 9, null, null]);
});

test('the grade needed is the lowest that passes, as found by trying every grade', () => {
  // In hundredths, so that the check shares no arithmetic with the code.
  const scales = [
    [0, 1000, 10],
    [0, 1000, 50],
    [0, 1000, 25],
    [0, 10000, 100],
    [100, 500, 20],
  ];
  const tenths = fc.integer({ min: 1, max: 50 });
  const cases = [
    fc.constantFrom(...scales),
    fc.nat(),
    fc.array(fc.tuple(fc.nat(), tenths), { maxLength: 3 }),
    fc.array(tenths, { minLength: 1, maxLength: 3 }),
  ];
  const seen = new Set();
  const property = fc.property(...cases, ([min, max, step], pick, done, left) => {
    const grades = Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
    const passMark = min + (pick % (max - min + 1));
    const earned = done.map(([index, weight]) => [grades[index % grades.length], weight]);
    const passes = (grade) => {
      const all = [...earned, ...left.map((weight) => [grade, weight])];
      const over = (each) =>
        all.reduce((sum, [value, weight]) => sum + (2 * (value - each) + step) * weight, 0);
      return grades.filter((each) => over(each) >= 0).pop() >= passMark;
    };
    const lowest = grades.find(passes);
    const expected = { [min]: 'safe', undefined: 'outOfReach' }[lowest] ?? lowest / 100;
    seen.add(typeof expected === 'number' ? 'needs' : expected);

    const rule = { min: min / 100, max: max / 100, step: step / 100, passMark: passMark / 100 };
    const values = earned.map(([value]) => value / 100);
    const weights = [...earned.map(([, weight]) => weight), ...left].map((weight) => weight / 10);
    assert.equal(asks(values, weights, rule), expected);
  });
  fc.assert(property, { seed: 7, numRuns: 3000 });
  assert.equal(seen.size, 3);
});
