import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aClassroom, anAssessment } from '../test/builders.js';
import { areParallel, areTwins, carriedSkills, copyOf, copyProblems, nearestLessonDay } from './index.js';

const from = aClassroom();
const weighted = aClassroom({ rule: { weighted: true, formula: 'weightedMean' } });
const copy = (fields, to, changes, source = from) =>
  copyOf(anAssessment('a', fields), source, to, { id: 'b', ...changes });
const codesOf = (to, data) =>
  Object.fromEntries(Object.entries(copyProblems(to, data)).map(([field, { code }]) => [field, code]));

test('parallel classes share subject, grade and year, whatever the school', () => {
  const other = { ...from, id: 'c2', schoolId: 'e2', component: { id: 'm2', name: 'MATEMATICA ' } };
  assert.equal(areParallel(from, other), true);
  for (const fields of [
    { id: 'c1' },
    { grade: '8º ano' },
    { schoolYear: 2025 },
    { component: { name: 'Física' } },
  ])
    assert.equal(areParallel(from, { ...other, ...fields }), false);
});

test('the period is found by the date, never by its id', () => {
  const [first, second] = from.periods;
  const swapped = {
    ...from,
    periods: [
      { ...first, id: 'p2' },
      { ...second, id: 'p1' },
    ],
  };
  assert.deepEqual(copy({}, swapped), anAssessment('b', { title: 'Test a', periodId: 'p2' }));
  assert.equal(copy({}, swapped, { date: '2026-06-10' }).periodId, 'p1');
});

test('a holiday, a break and a closed period are problems of the date', () => {
  const holiday = aClassroom({ days: { '2026-04-07': { isSchoolDay: false, slots: 0 } } });
  const closed = aClassroom({ closed: ['p1'] });
  const noLesson = aClassroom({ days: { '2026-04-07': { slots: 0 } } });
  assert.deepEqual(codesOf(holiday, copy({}, holiday)), { date: 'notSchoolDay' });
  assert.deepEqual(codesOf(closed, copy({}, closed)), { date: 'periodClosed' });
  assert.deepEqual(codesOf(from, copy({ date: '2026-06-02' }, from)), { date: 'dateInNoPeriod' });
  assert.deepEqual(codesOf(noLesson, copy({}, noLesson)), {});
});

test("an instrument takes the class's spelling, and is never swapped for another", () => {
  const to = aClassroom({ rule: { instruments: ['Relatório', 'SEMINARIO'] } });
  assert.equal(copy({ instrument: 'Seminário' }, to).instrument, 'SEMINARIO');
  assert.deepEqual(codesOf(to, copy({}, to)), { instrument: 'unknownInstrument' });
  assert.deepEqual(codesOf(to, copy({}, to, { instrument: 'Relatório' })), {});
});

test('a weight goes only between rules that use weights, and is never invented', () => {
  assert.equal(copy({ weight: 2 }, weighted, {}, weighted).weight, 2);
  assert.equal(copy({ weight: 2 }, from, {}, weighted).weight, null);
  assert.deepEqual(codesOf(weighted, copy({ weight: 2 }, weighted)), { weight: 'weightRequired' });
  assert.equal(copy({}, weighted, { weight: 0.5 }).weight, 0.5);
});

test('another component gets only the skills that it lists', () => {
  const to = { component: { id: 'm2', skills: [{ code: 'B' }] } };
  assert.deepEqual(carriedSkills(from, to, ['A', 'B']), ['B']);
  assert.deepEqual(carriedSkills(from, from, ['A', 'B']), ['A', 'B']);
});

test('a twin has the same title in the same period', () => {
  const data = copy({ title: 'Prova de frações' }, from);
  const twin = anAssessment('x', { title: ' prova  de FRACOES', date: '2026-04-09' });
  assert.equal(areTwins(data, twin), true);
  assert.equal(areTwins(data, { ...twin, periodId: 'p2' }), false);
});

test('the nearest lesson day stays in the period', () => {
  const to = aClassroom({ days: { '2026-04-07': { slots: 0 } } });
  assert.equal(nearestLessonDay(to, '2026-04-07', '2026-12-01'), '2026-04-08');
  assert.equal(nearestLessonDay(to, '2026-05-30', '2026-12-01'), '2026-05-29');
  assert.equal(nearestLessonDay(to, '2026-06-05', '2026-12-01'), '2026-06-08');
  assert.equal(nearestLessonDay(aClassroom({ closed: ['p1'] }), '2026-05-29', '2026-12-01'), null);
});

test('an assessment still to come is never moved into the past', () => {
  const to = aClassroom({ days: { '2026-04-10': { slots: 0 } } });
  assert.equal(nearestLessonDay(to, '2026-04-10', '2026-04-09'), '2026-04-09');
  assert.equal(nearestLessonDay(to, '2026-04-10', '2026-04-10'), '2026-04-13');
});
