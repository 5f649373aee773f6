// Valid records for the test class, under keys where it holds nothing.
import { randomUUID } from 'node:crypto';
import {
  isEnrolledOn,
  lessonDateProblem,
  lessonKey,
  LIMITS,
  localDate,
  periodOn,
  periodResultKey,
  resultData,
  resultKey,
  slotsOn,
  startingMarks,
} from '@caderneta/core';
import { nameOf, Skipped } from './probe.js';

// What systems tend to alter: spaces at the ends, accents, an emoji, quotes, markup, a line break, the full length.
const TEXT = ` Ação, "aspas", d'água, <b>&</b> 📚\n`.padEnd(LIMITS.textLength - 1, 'é') + ' ';
const UNKNOWN_FIELD = { addedLater: { list: [0.1, null, false] } };

function needed(found, what) {
  if (found) return found;
  throw new Skipped(`The test class has no ${what}.`);
}

/** A deleted record's key is free, but its version goes on counting. */
function ifFree({ before }, kind, key, data) {
  const held = before.records.get(nameOf({ kind, key }));
  return held?.data
    ? []
    : { kind, key, data: { ...data, ...UNKNOWN_FIELD }, expectedVersion: held?.version ?? 0 };
}

export function newAssessment(run, { closed = false } = {}) {
  const { classroom } = run;
  const { rule } = classroom;
  const { date } = needed(
    Object.values(classroom.days).find(
      (day) => day.isSchoolDay && periodOn(classroom, day.date)?.closed === closed,
    ),
    `school day in ${closed ? 'a closed' : 'an open'} period`,
  );
  const id = randomUUID();
  return ifFree(run, 'assessment', id, {
    id,
    periodId: periodOn(classroom, date).id,
    title: 'Verificação do Caderneta',
    date,
    instrument: rule.instruments[0] ?? null,
    weight: rule.weighted ? 0.5 : null,
    description: TEXT,
  });
}

export function newLesson(run) {
  const { classroom } = run;
  const [free] = Object.keys(classroom.days)
    .filter((date) => !lessonDateProblem(classroom, date, localDate()))
    .flatMap((date) => {
      const marks = startingMarks(classroom.students, date);
      return slotsOn(classroom, date).flatMap((slot) =>
        ifFree(run, 'lesson', lessonKey(date, slot), { date, slot, content: TEXT, marks }),
      );
    });
  return needed(free, 'unrecorded lesson, up to today, in an open period');
}

export function newResult(run, { id: assessmentId, date }) {
  const { rule, students } = run.classroom;
  const student = needed(
    students.find((each) => isEnrolledOn(each, date)),
    `student enrolled on ${date}`,
  );
  const value = { numeric: rule.min, concept: rule.concepts[0], descriptive: TEXT }[rule.form];
  const data = resultData(rule, { assessmentId, studentId: student.id, value });
  return ifFree(run, 'result', resultKey(assessmentId, student.id), data);
}

export function newPeriodResult(run) {
  const { periodId, date } = newAssessment(run).data;
  const blank = { periodId, computed: null, override: null, overrideNote: null, state: 'draft' };
  const [free] = run.classroom.students
    .filter((student) => isEnrolledOn(student, date))
    .flatMap(({ id }) =>
      ifFree(run, 'periodResult', periodResultKey(periodId, id), { ...blank, studentId: id }),
    );
  return needed(free, 'student without a result for its first open period');
}
