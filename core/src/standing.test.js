// A student's period: the value that counts, and what a later change does to a stored result.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aClassroom, anAssessment, aPeriodResult, aResult, aStudent, leftOn } from '../test/builders.js';
import { asComplete, asDraft, asSubmitted, shownState, withOverride, withRecovery } from './periodResults.js';
import { gradingProgress, resultData } from './results.js';
import { standingOf, standingsOf } from './standing.js';

const EXEMPT = { exempt: true };

/** A grade is a number, null for a blank, or the fields of a result. */
function stand(grades, periodResult = null, { weights = [], ...options } = {}) {
  const classroom = aClassroom(options);
  return standingOf({
    classroom,
    student: classroom.students[0],
    assessments: grades.map((_, i) => anAssessment(`a${i}`, { weight: weights[i] })),
    results: grades.map((grade, i) =>
      typeof grade === 'number' ? aResult(`a${i}`, grade) : aResult(`a${i}`, null, grade),
    ),
    periodResult: JSON.parse(JSON.stringify(periodResult)),
  });
}

function assertHas(actual, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])), expected);
}

test('8 and a blank give 8.0, incomplete, 1 of 2', () => {
  assertHas(stand([8, null]), { value: 8, source: 'computed', incomplete: true, graded: 1, expected: 2 });
});

test('5.8 and 6.1 pass at pass mark 6, and 5.8 and 6.0 do not', () => {
  assertHas(stand([5.8, 6.1]), { value: 6, belowPass: false });
  assertHas(stand([5.8, 6]), { value: 5.9, belowPass: true });
});

test("one enrolled after an assessment's date is not incomplete for it, but a grade in it counts", () => {
  const students = [aStudent(1, { activeFrom: '2026-04-08' })];
  assertHas(stand([null], null, { students }), { value: null, incomplete: false, expected: 0 });
  assertHas(stand([7], null, { students }), { value: 7, expected: 1 });
});

test('one who has a grade and then transfers stays in that period, and is not in the next', () => {
  const inactive = { status: 'inactive' };
  const classroom = aClassroom({
    students: [aStudent(1, leftOn('2026-04-10')), aStudent(2, inactive), aStudent(3, inactive), aStudent(4)],
  });
  const data = {
    assessments: [anAssessment('a')],
    results: [aResult('a', 7), aResult('a', 5, { studentId: 's2' })],
  };
  const rows = classroom.periods.map((period) =>
    standingsOf({ classroom, period, ...data }).map(({ student, value }) => `${student.id} ${value}`),
  );
  assert.deepEqual(rows, [['s1 7', 's2 5', 's4 null'], ['s4 null']]);
});

test('a stored grade that no longer fits the rule is flagged, never rewritten', () => {
  const standing = stand([7.3, 8], null, { rule: { step: 0.5 } });
  assert.deepEqual(
    standing.grades.map(({ value, misfit }) => `${value} ${misfit}`),
    ['7.3 true', '8 false'],
  );
  assertHas(standing, { misfit: true, value: 7.5 });
  assertHas(stand([{ concept: 'A' }, 8]), { misfit: true, incomplete: true, value: 8 });
});

test('exempt is neither blank nor zero, and under sum it needs an override', () => {
  assertHas(stand([8, EXEMPT]), { value: 8, incomplete: false, needsOverride: false });
  const sum = { rule: { formula: 'sum' } };
  const standing = stand([4, EXEMPT], null, sum);
  assert.equal(standing.needsOverride, true);
  assertHas(stand([4, EXEMPT], withOverride(standing, 'p1', 8, 'Atestado'), sum), {
    needsOverride: false,
    value: 8,
  });
});

test('the higher of computed and recovery counts, and an override beats both', () => {
  const allowed = { rule: { recovery: true } };
  const recovered = (grade) => stand([5], withRecovery(stand([5]), 'p1', grade), allowed);
  assertHas(recovered(7), { computed: 5, recovery: 7, value: 7, source: 'recovery', belowPass: false });
  assertHas(recovered(4), { recovery: 4, value: 5, source: 'computed' });
  assertHas(stand([5], withOverride(recovered(7), 'p1', 0, 'Conselho'), allowed), { recovery: 7, value: 0 });
  assert.equal('recovery' in withRecovery(recovered(7), 'p1', null), false);
});

test('a recovery grade that the rule does not allow is neither counted nor submitted', () => {
  const standing = stand([5], aPeriodResult({ recovery: 7 }));
  assertHas(standing, { value: 5, recovery: null });
  assert.equal('recovery' in asSubmitted(standing, 'p1'), false);
});

test('a result goes from draft to complete and submitted, then shows the verdict', () => {
  assert.equal(shownState(stand([8], asComplete(stand([8]), 'p1')), 'synced'), 'complete');
  const submitted = stand([8], asSubmitted(stand([8]), 'p1'));
  const shown = ['pending', 'synced', 'rejected'].map((syncState) => shownState(submitted, syncState));
  assert.deepEqual(shown, ['submitted', 'accepted', 'rejected']);
  assert.deepEqual(asDraft(submitted, 'p1'), aPeriodResult({ computed: 8, reopened: true }));
});

test('Submit freezes the value against a change of rule, and against one more planned assessment', () => {
  const sent = asSubmitted(stand([7, 7.5]), 'p1');
  assert.equal(sent.computed, 7.3);
  assertHas(stand([7, 7.5], sent, { rule: { step: 0.5 } }), { state: 'submitted', value: 7.3 });
  assertHas(stand([7, 7.5, null], sent), { state: 'submitted', value: 7.3 });
});

test('a later change to a grade puts the student back in draft, even if the mean is the same', () => {
  for (const stored of [asComplete, asSubmitted].map((next) => next(stand([6, 8]), 'p1'))) {
    assertHas(stand([6, 9], stored), { state: 'draft', reopened: true, value: 7.5 });
    for (const grades of [
      [8, 6],
      [6, 8, 7],
      [6, null],
      [6, 8, EXEMPT],
    ]) {
      assert.equal(stand(grades, stored).state, 'draft');
    }
  }
});

test('a change of weight reopens a weighted mean', () => {
  const rule = { formula: 'weightedMean' };
  const sent = asSubmitted(stand([8, 5], null, { rule, weights: [2, 1] }), 'p1');
  assertHas(stand([8, 5], sent, { rule, weights: [1, 2] }), { state: 'draft', value: 6 });
});

test('an override made before a change stays flagged until she confirms or submits it', () => {
  const stored = withOverride(stand([5]), 'p1', 6, ' Conselho ');
  assertHas(stand([5], stored), { value: 6, computed: 5, overrideNote: 'Conselho', overrideStale: false });
  const changed = stand([9], stored);
  assertHas(changed, { value: 6, computed: 9, overrideStale: true });
  const next = [
    asComplete(changed, 'p1'),
    withOverride(changed, 'p1', 6, 'Mantida'),
    asSubmitted(changed, 'p1'),
  ];
  assert.deepEqual(
    next.map((data) => stand([9], data).overrideStale),
    [true, false, false],
  );
  assert.deepEqual(withOverride(changed, 'p1', null, 'Conselho'), aPeriodResult({ computed: 9 }));
});

test('where nothing is computed, her entry is the override, and a changed concept reopens it', () => {
  const concept = (value, stored) => stand([{ concept: value }], stored, { rule: { form: 'concept' } });
  const sent = asSubmitted(concept('A', withOverride(concept('A'), 'p1', 'B')), 'p1');
  assertHas(sent, { computed: null, override: 'B', overrideNote: null });
  assertHas(concept('A', sent), { state: 'submitted', value: 'B' });
  assertHas(concept('C', sent), { state: 'draft', value: 'B', overrideStale: true });
});

test("another program's record, with no fingerprint, is judged by its computed value", () => {
  const theirs = aPeriodResult({ computed: 7, override: 8, overrideNote: 'Conselho', state: 'submitted' });
  assertHas(stand([7], theirs), { state: 'submitted', overrideStale: false });
  assertHas(stand([6], theirs), { state: 'draft', overrideStale: true, computed: 6 });
  assertHas(stand([6], theirs, { closed: ['p1'] }), { state: 'submitted', computed: 7 });
});

test('our fingerprint does not speak for what another program submitted over it', () => {
  const resubmitted = { ...asSubmitted(stand([7]), 'p1'), computed: 9 };
  assertHas(stand([9], resubmitted), { state: 'submitted', value: 9 });
});

test('the stored fingerprint keeps its form, whatever the order of the assessments', () => {
  const classroom = aClassroom();
  const reversed = standingOf({
    classroom,
    student: classroom.students[0],
    assessments: [anAssessment('a1'), anAssessment('a0')],
    results: [aResult('a0', 6), aResult('a1', 8)],
  });
  assert.deepEqual(
    reversed.grades.map(({ value }) => value),
    [8, 6],
  );
  for (const standing of [stand([6, 8]), reversed])
    assert.equal(asSubmitted(standing, 'p1').stateBasis, '07o0qhd1cet4fz:0iwyum21m0rfk5');
});

test('unknown fields survive every new version of a result and a period result', () => {
  assert.equal(asSubmitted(stand([7], aPeriodResult({ council: 'yes' })), 'p1').council, 'yes');
  const { rule } = aClassroom();
  const ids = { assessmentId: 'a', studentId: 's1' };
  const before = aResult('a', null, { exempt: true, seen: 1 });
  assert.deepEqual(resultData(rule, { ...ids, value: 0 }, before), aResult('a', 0, { seen: 1 }));
  assert.deepEqual(resultData(rule, { ...ids, value: 7, exempt: true }, before), before);
  assert.equal(resultData(rule, { ...ids, value: null }, before), null);
});

test("grading progress counts those enrolled on the assessment's date", () => {
  const students = [
    aStudent(1),
    aStudent(2),
    aStudent(3, leftOn('2026-04-10')),
    aStudent(4, leftOn('2026-04-06')),
  ];
  const results = [
    aResult('a', 0),
    aResult('a', null, { studentId: 's2', ...EXEMPT }),
    aResult('b', 5, { studentId: 's3' }),
  ];
  assert.deepEqual(gradingProgress(students, anAssessment('a'), results), {
    graded: 2,
    gradable: 3,
    missing: [students[2]],
  });
});
