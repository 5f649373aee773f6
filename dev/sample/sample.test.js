// The invented worlds must be ones that the app's own rules could have produced.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  addDays,
  attendanceOf,
  checkChange,
  classroomsOf,
  eachDate,
  gradingProgress,
  lessonDateProblem,
  referenceSchema,
  standingsOf,
} from '@caderneta/core';
import { createLedger } from '../school-system/ledger.js';
import { lessonRecord, referenceOf, sampleWorld, smallWorld } from './index.js';

/** A teacher's classrooms, each with the records that it holds. */
function classroomsFor(world, username) {
  const ledger = createLedger();
  for (const record of world.records)
    assert.equal(ledger.put(record).version, 1, `${record.key} comes twice`);
  const { id } = world.teachers.find((teacher) => teacher.username === username);
  return classroomsOf(referenceSchema.parse(referenceOf(world, id))).map((classroom) => ({
    ...classroom,
    held: ledger.heldIn(classroom.id),
    records: ledger.all(classroom.id),
  }));
}

const problemsIn = (classrooms, today) =>
  classrooms.flatMap(({ records, held, ...classroom }) => {
    const periods = classroom.periods.map((period) => ({ ...period, closed: false }));
    return records.flatMap((record) => {
      // Judged as new: the rules let a record keep what it already held.
      const get = (kind, key) => (kind === record.kind && key === record.key ? null : held.get(kind, key));
      const problem = checkChange(record, {
        classroom: { ...classroom, periods },
        today,
        held: { ...held, get },
      });
      return problem ? `${classroom.id} ${record.kind} ${record.key}: ${problem.code}` : [];
    });
  });

const allOf = (classrooms, kind) => classrooms.flatMap(({ held }) => held.all(kind));

const DAYS = {
  'a Sunday in January': '2027-01-10',
  'a Saturday': '2026-08-15',
  'a Monday that is a holiday': '2027-09-20',
  'a leap day': '2028-02-29',
  "New Year's Eve": '2027-12-31',
};

for (const [name, today] of Object.entries(DAYS)) {
  test(`the sample world of ${name} keeps every rule, and allows a roll call on each day to come`, () => {
    const world = sampleWorld(today);
    const [ana, denise] = ['ana', 'denise'].map((username) => classroomsFor(world, username));

    for (const [classrooms, daysAhead] of [
      [ana, 100],
      [denise, 40],
    ]) {
      assert.deepEqual(problemsIn(classrooms, today), []);
      assert.ok(allOf(classrooms, 'lesson').every(({ date }) => date < today));
      const shut = (date) => classrooms.every((classroom) => lessonDateProblem(classroom, date, date));
      assert.deepEqual(eachDate(today, addDays(today, daysAhead)).filter(shut), []);
    }
    assert.deepEqual(
      denise.map(({ students }) => students.length),
      Array(14).fill(35),
    );
    assert.equal(allOf(denise, 'lesson').length, 1300);
    assert.equal(new Set(allOf(denise, 'result').map((result) => result.assessmentId)).size, 130);
    assert.ok(allOf(ana, 'result').some((result) => result.exempt));
  });
}

describe('the sample world', () => {
  const today = '2027-04-20';
  const world = sampleWorld(today);
  const ana = classroomsFor(world, 'ana');

  test('is the same each time', () => {
    assert.equal(JSON.stringify(sampleWorld(today)), JSON.stringify(world));
  });

  test('covers every form and formula', () => {
    const kinds = new Set(ana.map(({ rule }) => (rule.form === 'numeric' ? rule.formula : rule.form)));
    assert.deepEqual([...kinds].sort(), ['concept', 'descriptive', 'manual', 'mean', 'sum', 'weightedMean']);
  });

  test('leaves a little to catch up on', () => {
    const pastDays = ana.flatMap(({ days }) => Object.values(days)).filter(({ date }) => date < today);
    const lessons = allOf(ana, 'lesson');
    assert.equal(pastDays.reduce((sum, { slots }) => sum + slots, 0) - lessons.length, 3);
    assert.ok(lessons.some(({ content }) => content === ''));
    const partGraded = ana.flatMap(({ students, held }) =>
      held
        .all('assessment')
        .map((assessment) => gradingProgress(students, assessment, held.all('result')))
        .filter(({ graded, gradable }) => graded > 0 && graded < gradable),
    );
    assert.equal(partGraded.length, 1);
  });

  test('shows the optional fields', () => {
    assert.ok(allOf(ana, 'lesson').some(({ skills }) => skills));
    assert.ok(allOf(ana, 'lesson').some(({ notes }) => notes));
    assert.ok(allOf(ana, 'periodResult').some(({ recovery }) => recovery));
    assert.ok(allOf(ana, 'periodResult').some(({ overrideNote }) => overrideNote));
    assert.equal(ana.flatMap(({ students }) => students).filter(({ socialName }) => socialName).length, 1);
  });

  test('has one student who stopped coming, and one whose absences crowd into a month', () => {
    const missed = (classId, studentId, lastDays) => {
      const lessons = ana.find(({ id }) => id === classId).held.all('lesson');
      const days = [...new Map(lessons.map(({ date, marks }) => [date, marks[studentId]]))].slice(-lastDays);
      return days.filter(([date, mark]) => mark === 'absent' && date >= '2027-04-01').length;
    };
    assert.equal(missed('turma-82', 's4', 5), 5);
    assert.equal(missed('turma-71', 's8', 6), 3);
  });

  test('has a few students, and only a few, with low attendance or low grades', () => {
    const standings = ana.flatMap(({ held, ...classroom }) => {
      const grades = { assessments: held.all('assessment'), results: held.all('result') };
      return standingsOf({ classroom, period: classroom.periods[1], ...grades }).map((standing) => ({
        ...standing,
        ...attendanceOf(classroom.rule, standing.student, held.all('lesson')),
      }));
    });
    assert.equal(standings.filter(({ percent }) => percent < 75).length, 2);
    assert.equal(
      standings.filter(({ belowPass, student }) => belowPass && student.status === 'active').length,
      5,
    );
  });
});

describe('a small world', () => {
  const today = '2027-01-10';

  test('fills in lessons and grades that keep the rules, in each form', () => {
    const classes = ['numeric', 'concept', 'descriptive'].map((form) => ({ rule: { form } }));
    const classrooms = classroomsFor(
      smallWorld({ today, students: 45, lessons: 120, assessments: 3, classes }),
      'ana',
    );
    assert.deepEqual(problemsIn(classrooms, today), []);
    assert.deepEqual(
      classrooms.map(({ records }) => records.length),
      Array(3).fill(120 + 3 + 3 * 45),
    );
  });

  test('is exactly what it is told', () => {
    const world = smallWorld({
      today,
      periods: [{ startDate: '2026-12-01', endDate: '2027-01-31' }],
      students: ['Lia', { name: 'Rui', status: 'transferred', activeTo: '2026-12-10' }],
      days: { '2026-12-25': { isSchoolDay: false, label: 'Natal' } },
      assessments: [{ grades: [7.5, null] }],
      records: [lessonRecord({ date: today, marks: { s1: 'absent' } })],
    });
    const [classroom] = classroomsFor(world, 'ana');
    assert.deepEqual(problemsIn([classroom], today), []);
    assert.deepEqual(
      classroom.students.map(({ name }) => name),
      ['Lia', 'Rui'],
    );
    assert.deepEqual(
      classroom.held.all('result').map(({ numeric }) => numeric),
      [7.5],
    );
    assert.equal(lessonDateProblem(classroom, '2026-12-25', today).code, 'notSchoolDay');
    assert.deepEqual(classroomsFor(world, 'carla'), []);
  });
});
