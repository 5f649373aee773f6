// What a medical note changes, and what it must leave alone.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aClassroom, aLesson, aStudent, leftOn } from '../test/builders.js';
import { justificationOf, latestAbsences } from './justification.js';

function justify(lessons, from, to, options) {
  const classroom = aClassroom(options);
  return justificationOf({
    classroom,
    student: classroom.students[0],
    lessons,
    from,
    to,
    today: '2026-06-30',
  });
}

const missed = (date, fields) => aLesson(date, { s1: 'absent', s2: 'absent' }, fields);
const keysOf = (items) => items.map(({ lesson }) => `${lesson.date.slice(5)}/${lesson.slot}`);

test('both ends of the range are included, with every slot, in order', () => {
  const lessons = [
    missed('2026-04-09'),
    missed('2026-04-08', { slot: 2 }),
    missed('2026-04-08'),
    missed('2026-04-07'),
    missed('2026-04-06'),
  ];
  assert.deepEqual(keysOf(justify(lessons, '2026-04-07', '2026-04-08').changes), [
    '04-07/1',
    '04-08/1',
    '04-08/2',
  ]);
  assert.deepEqual(justify(lessons, '2026-04-08', '2026-04-07'), { changes: [], blocked: [] });
});

test("only that student's Absent marks change", () => {
  const kept = { content: 'Frações', notes: { s1: 'Febre' }, fromANewerApp: [1] };
  const lessons = [
    missed('2026-04-06', kept),
    aLesson('2026-04-07', { s1: 'present', s2: 'absent' }),
    aLesson('2026-04-08', { s1: 'justified' }),
    aLesson('2026-04-09', { s2: 'absent' }),
  ];
  assert.deepEqual(
    justify(lessons, '2026-04-06', '2026-04-10').changes.map(({ next }) => next),
    [aLesson('2026-04-06', { s1: 'justified', s2: 'absent' }, kept)],
  );
  assert.equal(lessons[0].marks.s1, 'absent');
});

test('a closed period, or a day that became a holiday, blocks its own lessons and no others', () => {
  const lessons = ['2026-05-29', '2026-06-08', '2026-06-09'].map((date) => missed(date));
  const options = { closed: ['p1'], days: { '2026-06-09': { isSchoolDay: false } } };
  const { changes, blocked } = justify(lessons, '2026-05-01', '2026-06-30', options);
  assert.deepEqual(keysOf(changes), ['06-08/1']);
  assert.deepEqual(
    blocked.map(({ problem }) => problem.code),
    ['periodClosed', 'notSchoolDay'],
  );
});

test('one who has left is justified only for the days of enrolment', () => {
  const students = [aStudent(1, leftOn('2026-04-10')), aStudent(2, leftOn(null))];
  const { changes, blocked } = justify(
    [missed('2026-04-10'), missed('2026-04-13')],
    '2026-04-01',
    '2026-04-30',
    { students },
  );
  assert.deepEqual([keysOf(changes), blocked], [['04-10/1'], []]);
});

test('the dates offered first are those of the latest absences in a row', () => {
  const daysOf = (...absences) =>
    absences.map((absent, index) => ({ date: `2026-04-0${index + 1}`, absent }));
  assert.deepEqual(latestAbsences(daysOf(2, 0, 1, 2, 0)), { from: '2026-04-03', to: '2026-04-04' });
  assert.deepEqual(latestAbsences(daysOf(1)), { from: '2026-04-01', to: '2026-04-01' });
  assert.equal(latestAbsences(daysOf(0, 0)), null);
});
