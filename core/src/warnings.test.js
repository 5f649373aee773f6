// Each warning at its boundaries.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  aClassroom,
  aLesson,
  anAssessment,
  aPeriodResult,
  aResult,
  aStudent,
  leftOn,
  TODAY,
} from '../test/builders.js';
import { attendanceOf } from './attendance.js';
import { eachDate, weekdayOf } from './dates.js';
import { standingsOf } from './standing.js';
import { needingAttention, warningsOf } from './warnings.js';

const MARKS = { P: 'present', F: 'absent', J: 'justified' };

/** A word for each weekday from `from` on, and a letter for each slot. A dash is a lesson without his mark. */
function lessonsOf(pattern, from = '2026-03-02', studentId = 's1') {
  const dates = eachDate(from, '2026-12-18').filter((date) => weekdayOf(date) % 6 !== 0);
  return pattern
    .trim()
    .split(' ')
    .flatMap((word, day) =>
      [...word].map((letter, i) =>
        aLesson(dates[day], MARKS[letter] && { [studentId]: MARKS[letter] }, { slot: i + 1 }),
      ),
    );
}

function warning(kind, lessons, { period = 0, today = TODAY, grades = [], periodResults, ...options } = {}) {
  const classroom = aClassroom(options);
  const context = { classroom, period: classroom.periods[period], lessons, today };
  const [standing] = standingsOf({
    ...context,
    assessments: grades.map((_, i) => anAssessment(`a${i}`)),
    results: grades.map((grade, i) =>
      grade === 'exempt' ? aResult(`a${i}`, null, { exempt: true }) : aResult(`a${i}`, grade),
    ),
    periodResults,
  });
  return warningsOf({ ...context, student: classroom.students[0], standing }).find(
    (each) => each.kind === kind,
  );
}

const attendance = (pattern, options) => warning('lowAttendance', lessonsOf(pattern), options)?.percent;
const run = (pattern, options) => warning('absenceRun', lessonsOf(pattern), options)?.days;
const months = (pattern, from, options) =>
  warning('monthAbsences', lessonsOf(pattern, from), options)?.months;
const STRICT = { rule: { justifiedCountsAsPresent: false } };

test('attendance warns under 75%, and not at it', () => {
  assert.equal(attendance(`F F F ${'P '.repeat(9)}`), undefined);
  assert.equal(attendance(`F F F ${'P '.repeat(8)}`), 72.7);
  assert.equal(attendance('- - -'), undefined);
});

test('a percentage is judged as it is shown', () => {
  const classroom = aClassroom();
  const missing = (absent, all) => `F F ${'F'.repeat(absent - 2)} ${'P'.repeat(all - absent)}`;
  // 74.95% and 19.95%, to two places.
  assert.equal(attendanceOf(classroom.rule, classroom.students[0], lessonsOf(missing(126, 503))).percent, 75);
  assert.equal(attendance(missing(126, 503)), undefined);
  assert.equal(attendance(missing(125, 499)), 74.9);
  assert.deepEqual(months(missing(80, 401)), [{ month: '2026-03', percent: 20 }]);
  assert.equal(months(missing(79, 396)), undefined);
});

test('percentages count lessons, and wait for absences on three different days', () => {
  assert.equal(attendance('FF FF PP'), undefined);
  assert.equal(months('FF FF PP'), undefined);
  assert.equal(attendance('FF FF FP'), 16.7);
  assert.deepEqual(months('FF FF FP'), [{ month: '2026-03', percent: 83.3 }]);
});

test('a justified absence lowers attendance only where the rule says so, and is never truancy', () => {
  assert.equal(attendance('F F J'), undefined);
  assert.equal(attendance('F F J P', STRICT), 25);
  assert.equal(months('F F J P', undefined, STRICT), undefined);
  assert.equal(run('J J J J J', STRICT), undefined);
});

test('a new period does not hide a year under the minimum, nor does a later one flag an earlier', () => {
  const early = [...lessonsOf('F F F P'), ...lessonsOf('P P', '2026-06-08')];
  assert.deepEqual(warning('lowAttendance', early, { period: 1 }), {
    kind: 'lowAttendance',
    scope: 'year',
    percent: 50,
  });
  assert.deepEqual(warning('lowAttendance', early), { kind: 'lowAttendance', scope: 'period', percent: 25 });
  const late = [...lessonsOf('P'), ...lessonsOf('F F F F F', '2026-06-08')];
  for (const kind of ['lowAttendance', 'absenceRun', 'monthAbsences'])
    assert.equal(warning(kind, late), undefined);
});

test('a run counts days, on which every lesson was missed without justification', () => {
  assert.equal(run('FF FF FF FF'), undefined);
  assert.equal(run('FF F FF F F'), 5);
  assert.equal(run('FF FF FP FF FF FF'), undefined);
  assert.equal(run('FF FF FJ FF FF FF'), undefined);
});

test('a day without his mark neither counts in a run nor breaks it', () => {
  assert.equal(run('F F - F F'), undefined);
  assert.equal(run('F F - F F F'), 5);
});

test('the latest run is the one told, in whatever order the lessons come', () => {
  assert.deepEqual(warning('absenceRun', lessonsOf('F F F F F F P F F F F F P').reverse()), {
    kind: 'absenceRun',
    days: 5,
    from: '2026-03-11',
    to: '2026-03-17',
  });
});

test('a run carries into the next period until the student is back', () => {
  const inJune = (may, june) =>
    warning('absenceRun', [...lessonsOf(may, '2026-05-25'), ...lessonsOf(june, '2026-06-08')], { period: 1 })
      ?.days;
  assert.equal(inJune('P P F F F', 'F F P'), 5);
  assert.equal(inJune('F F F F F', '-'), 5);
  assert.equal(inJune('F F F F F', 'P'), undefined);
});

test('a month warns at 20%, and each calendar month stands alone', () => {
  assert.deepEqual(months(`F F F ${'P '.repeat(12)}`), [{ month: '2026-03', percent: 20 }]);
  assert.equal(months(`F F F ${'P '.repeat(13)}`), undefined);
  assert.equal(months('F F F F', '2026-03-30'), undefined);
});

test('a month counts whole where the period begins in the middle of it', () => {
  assert.deepEqual(months('F F P P P F', '2026-06-01', { period: 1 }), [{ month: '2026-06', percent: 50 }]);
  assert.equal(months('F F F', '2026-05-04', { period: 1 }), undefined);
});

test('marks outside the active dates raise nothing', () => {
  const students = [aStudent(1, { activeFrom: '2026-03-05' })];
  assert.equal(run('F F F F F', { students }), undefined);
  assert.equal(attendance('F F F F F', { students }), undefined);
});

test('the pass mark is held against the result that counts', () => {
  const below = (grades, options) => warning('belowPass', [], { grades, ...options });
  assert.equal(below([5.8, 6.1]), undefined);
  assert.deepEqual(below([5.8, 6]), { kind: 'belowPass', value: 5.9, partial: true });
  assert.equal(below([]), undefined);
  assert.equal(below([0]).value, 0);
  assert.equal(below([2], { rule: { passMark: null } }), undefined);
  assert.equal(
    below([2], { rule: { recovery: true }, periodResults: [aPeriodResult({ recovery: 6 })] }),
    undefined,
  );
  assert.equal(below([9], { periodResults: [aPeriodResult({ override: 5 })] }).value, 5);
});

test('a sum warns only once it has stopped growing', () => {
  const below = (options) =>
    warning('belowPass', [], { grades: [3], rule: { formula: 'sum' }, ...options })?.value;
  assert.equal(below({ today: '2026-05-22' }), undefined);
  assert.equal(below({ today: '2026-05-23' }), 3, 'the last week, in time for the council');
  assert.equal(below({ today: '2026-05-30', grades: [3, null] }), undefined);
  assert.equal(below({ today: '2026-05-31', grades: [3, null] }), 3);
  assert.equal(below({ today: '2026-05-31', grades: [3, 'exempt'] }), undefined, 'an exemption is no zero');
  assert.equal(below({ periodResults: [aPeriodResult({ computed: 3, state: 'complete' })] }), 3);
});

test('the list puts the most urgent first, and leaves out who is fine or has left', () => {
  const classroom = aClassroom({
    students: [aStudent(1), aStudent(2), aStudent(3), aStudent(4, leftOn('2026-04-10'))],
  });
  const lessons = ['s3', 's4'].flatMap((id) => lessonsOf('F F F F F', '2026-03-02', id));
  const context = { classroom, period: classroom.periods[0], lessons, today: TODAY };
  const standings = standingsOf({ ...context, assessments: [anAssessment('a')], results: [aResult('a', 4)] });
  assert.deepEqual(
    needingAttention({ ...context, standings }).map(({ student, warnings }) => [
      student.id,
      ...warnings.map(({ kind }) => kind),
    ]),
    [
      ['s3', 'absenceRun', 'lowAttendance', 'monthAbsences'],
      ['s1', 'belowPass'],
    ],
  );
});

test('among equal warnings the lowest result comes first, then roll order', () => {
  const classroom = aClassroom({ students: [aStudent(1), aStudent(2), aStudent(3)] });
  const context = { classroom, period: classroom.periods[0], lessons: [], today: TODAY };
  const results = [5.9, 5.9, 1].map((grade, i) => aResult('a', grade, { studentId: `s${i + 1}` }));
  const standings = standingsOf({ ...context, assessments: [anAssessment('a')], results });
  assert.deepEqual(
    needingAttention({ ...context, standings }).map(({ student }) => student.id),
    ['s3', 's1', 's2'],
  );
});

test("a class with no periods gets the year's attendance warnings", () => {
  const classroom = {
    ...aClassroom({ students: [aStudent(1), aStudent(2), aStudent(3, leftOn('2026-04-10'))] }),
    periods: [],
  };
  const lessons = ['s2', 's3'].flatMap((id) => lessonsOf('P F F F F F P P', '2026-03-02', id));
  assert.deepEqual(needingAttention({ classroom, period: null, lessons, today: TODAY }), [
    {
      student: classroom.students[1],
      warnings: [
        { kind: 'absenceRun', days: 5, from: '2026-03-03', to: '2026-03-09' },
        { kind: 'lowAttendance', scope: 'year', percent: 37.5 },
        { kind: 'monthAbsences', months: [{ month: '2026-03', percent: 62.5 }] },
      ],
    },
  ]);
});
