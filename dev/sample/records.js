// Builders for the four kinds of record. Each gives `{ classId, kind, key, data }`, with every field
// that it is not told filled in to fit the default small world.
import { lessonKey, localDate, periodResultKey, resultKey } from '@caderneta/core';

/** The uuid of a small world's nth assessment. */
export const assessmentId = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

const FIRST_ASSESSMENT = assessmentId(1);

/** Marks for students `s1` to `s<count>`: all present but for `exceptions`, such as `{ s2: 'absent' }`. */
export const marksFor = (count, exceptions) => ({
  ...Object.fromEntries(Array.from({ length: count }, (_, index) => [`s${index + 1}`, 'present'])),
  ...exceptions,
});

export function lessonRecord({ classId = 'c1', ...fields } = {}) {
  const data = { date: localDate(), slot: 1, content: '', marks: marksFor(3), ...fields };
  return { classId, kind: 'lesson', key: lessonKey(data.date, data.slot), data };
}

export function assessmentRecord({ classId = 'c1', ...fields } = {}) {
  const data = {
    id: FIRST_ASSESSMENT,
    periodId: 'p1',
    title: 'Prova 1',
    date: localDate(),
    instrument: 'Prova',
    weight: null,
    description: '',
    ...fields,
  };
  return { classId, kind: 'assessment', key: data.id, data };
}

export function resultRecord({ classId = 'c1', ...fields } = {}) {
  const blank = { numeric: null, concept: null, text: null };
  const data = { assessmentId: FIRST_ASSESSMENT, studentId: 's1', ...blank, ...fields };
  return { classId, kind: 'result', key: resultKey(data.assessmentId, data.studentId), data };
}

export function periodResultRecord({ classId = 'c1', ...fields } = {}) {
  const blank = { computed: null, override: null, overrideNote: null };
  const data = { periodId: 'p1', studentId: 's1', ...blank, state: 'draft', ...fields };
  return { classId, kind: 'periodResult', key: periodResultKey(data.periodId, data.studentId), data };
}
