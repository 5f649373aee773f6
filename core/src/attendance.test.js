// Who can be marked, what a roll call stores, and the percentages that follow.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aLesson, aRule, aStudent, leftOn } from '../test/builders.js';
import { attendanceOf, classAttendanceOf, countMarks, percentOf } from './attendance.js';
import { addDays } from './dates.js';
import { allPresent, marksToStore, startingMarks } from './rollCall.js';
import { displayName, isEnrolledOn, studentsInRange } from './students.js';

const rule = aRule();
const LETTERS = { P: 'present', A: 'absent', J: 'justified' };
const lessonsOf = (letters) =>
  [...letters].map((letter, day) =>
    aLesson(addDays('2026-04-01', day), letter === '-' ? {} : { s1: LETTERS[letter] }),
  );
const percent = (letters, student = aStudent(1)) => attendanceOf(rule, student, lessonsOf(letters)).percent;
const withLeaver = [aStudent(1), aStudent(2, leftOn('2026-04-10'))];

test('one who left on 10/04 gets no mark on 14/04, even from All present', () => {
  assert.deepEqual(startingMarks(withLeaver, '2026-04-14'), { s1: 'present' });
  assert.deepEqual(allPresent(withLeaver, '2026-04-14', { s1: 'absent' }), { s1: 'present' });
  assert.deepEqual(marksToStore(withLeaver, '2026-04-14', { s1: 'absent', s2: 'present' }), { s1: 'absent' });
});

test('one who left on 10/04 can be marked in the lesson of 07/04', () => {
  const saved = aLesson('2026-04-07', { s2: 'present' });
  assert.deepEqual(marksToStore(withLeaver, saved.date, { s2: 'absent' }, saved), { s2: 'absent' });
});

test('enrolment includes its first and last day', () => {
  const student = aStudent(1, { activeFrom: '2026-04-02', ...leftOn('2026-04-10') });
  const dates = ['2026-04-01', '2026-04-02', '2026-04-10', '2026-04-11'];
  assert.deepEqual(
    dates.map((date) => isEnrolledOn(student, date)),
    [false, true, true, false],
  );
});

test('one who is inactive with no last day cannot be marked, and keeps the marks already made', () => {
  const students = [aStudent(1, { status: 'inactive' })];
  const saved = aLesson('2026-04-07', { s1: 'absent' });
  assert.deepEqual(startingMarks(students, saved.date), {});
  assert.deepEqual(allPresent(students, saved.date, saved.marks), saved.marks);
  assert.deepEqual(marksToStore(students, saved.date, { s1: 'present' }, saved), saved.marks);
  assert.equal(percent('PA', students[0]), 50);
});

test('the mark of a student missing from the list survives a save', () => {
  const saved = aLesson('2026-04-07', { s1: 'present', gone: 'absent' });
  const stored = marksToStore([aStudent(1)], saved.date, { s1: 'justified' }, saved);
  assert.deepEqual(stored, { s1: 'justified', gone: 'absent' });
});

test('a back-dated student is not marked in an old lesson, never silently Present', () => {
  const students = [aStudent(1), aStudent(2)];
  const saved = aLesson('2026-04-07', { s1: 'absent' });
  const shown = startingMarks(students, saved.date, saved);
  assert.deepEqual(marksToStore(students, saved.date, shown, saved), { s1: 'absent' });
});

test('25 listed, 2 inactive and 2 absent is 21 of 23', () => {
  const students = Array.from({ length: 25 }, (_, i) => aStudent(i + 1, i > 22 && { status: 'inactive' }));
  const marks = { ...startingMarks(students, '2026-04-07'), s1: 'absent', s2: 'absent' };
  const counts = countMarks(students, aLesson('2026-04-07', marks));
  assert.deepEqual(counts, { present: 21, absent: 2, justified: 0, marked: 23 });
});

test('joining for the last 4 of 10 lessons and missing 1 is 75.0%', () => {
  const joiner = aStudent(1, { activeFrom: '2026-04-07' });
  assert.equal(percent('------PAPP', joiner), 75);
  assert.equal(percent('AAAAAAPAPP', joiner), 75);
});

test('51 of 80 is 63.8%', () => assert.equal(percent('P'.repeat(51) + 'A'.repeat(29)), 63.8));

test('no marked lesson is no percentage, never 0, 100 or NaN', () => {
  assert.deepEqual([percent(''), percent('--')], [null, null]);
});

test('present at the 4 lessons held is 100.0%, however many are planned', () => {
  assert.equal(percent('PPPP'), 100);
});

test('each slot of a double lesson counts', () => {
  const lessons = [
    aLesson('2026-04-07', { s1: 'absent' }),
    aLesson('2026-04-07', { s1: 'present' }, { slot: 2 }),
  ];
  assert.equal(attendanceOf(rule, aStudent(1), lessons).percent, 50);
});

test('justified counts as present unless the rule says otherwise', () => {
  assert.equal(percent('PPJA'), 75);
  assert.equal(attendanceOf({ justifiedCountsAsPresent: false }, aStudent(1), lessonsOf('PPJA')).percent, 50);
});

test("the class's figure is over all marks, not a mean of percentages", () => {
  const lessons = [...lessonsOf('PPP'), aLesson('2026-04-07', { s2: 'absent' })];
  assert.equal(classAttendanceOf(rule, [aStudent(1), aStudent(2)], lessons).percent, 75);
});

test('every percentage up to 400 lessons is the nearest tenth, ties up', () => {
  for (let whole = 1; whole <= 400; whole += 1) {
    for (let part = 0; part <= whole; part += 1) {
      const twiceTheError = 2 * (Math.round(percentOf(part, whole) * 10) * whole - 1000 * part);
      assert.ok(-whole < twiceTheError && twiceTheError <= whole, `${part} of ${whole}`);
    }
  }
});

test('a range lists those enrolled in it, and an inactive student only with marks', () => {
  const inactive = { status: 'inactive' };
  const students = [
    ...withLeaver,
    aStudent(3, inactive),
    aStudent(4, inactive),
    aStudent(5, { activeFrom: '2026-06-01' }),
  ];
  const ids = (range) => studentsInRange(students, range).map(({ id }) => id);
  const lessons = [aLesson('2026-04-14', { s3: 'absent' })];
  assert.deepEqual(ids({ from: '2026-04-10', to: '2026-04-30', lessons }), ['s1', 's2', 's3']);
  assert.deepEqual(ids({ from: '2026-04-11', to: '2026-06-01' }), ['s1', 's5']);
});

test('a social name is the name, unless it is blank', () => {
  assert.equal(displayName({ name: 'João', socialName: 'Joana' }), 'Joana');
  assert.equal(displayName({ name: 'João', socialName: ' ' }), 'João');
  assert.equal(displayName({ name: 'João' }), 'João');
});
