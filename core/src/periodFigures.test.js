// A period's figures, where the calendar and the lessons disagree.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aClassroom, aLesson } from '../test/builders.js';
import { periodFiguresOf } from './periodFigures.js';

function figures(today, lessons, options) {
  const classroom = aClassroom(options);
  return periodFiguresOf({ classroom, period: classroom.periods[1], lessons, today });
}

const HALF = { s1: 'present', s2: 'absent' };

test("today's lessons are due; tomorrow's and another period's are not", () => {
  assert.deepEqual(figures('2026-06-07', []), { percent: null, recorded: 0, due: 0 });
  const lessons = [aLesson('2026-05-29', { s1: 'absent' }), aLesson('2026-06-08', HALF)];
  assert.deepEqual(figures('2026-06-09', lessons), { percent: 50, recorded: 1, due: 4 });
});

test('a lesson without marks is still due', () => {
  assert.deepEqual(figures('2026-06-08', [aLesson('2026-06-08')]), { percent: null, recorded: 0, due: 2 });
});

test('a lesson on a day that became a holiday hides no missing one', () => {
  const days = { '2026-06-08': { isSchoolDay: false } };
  assert.deepEqual(figures('2026-06-09', [aLesson('2026-06-08', HALF)], { days }), {
    percent: 50,
    recorded: 1,
    due: 3,
  });
});
