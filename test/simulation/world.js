// The simulated school: so few records that everybody keeps writing the same ones.
import {
  assessmentId,
  assessmentRecord,
  lessonRecord,
  marksFor,
  periodResultRecord,
  resultRecord,
  smallWorld,
} from '../../dev/sample/index.js';

const date = '2027-04-20';
const STUDENTS = ['s1', 's2'];
const ASSESSMENTS = [assessmentId(1), assessmentId(2)];

export const START = Date.parse(`${date}T15:00:00Z`);

/** Ana has both classes and two phones. Bruno shares c1. */
export const PHONES = [
  { name: 'ana1', username: 'ana', teacherId: 't1', classIds: ['c1', 'c2'] },
  { name: 'ana2', username: 'ana', teacherId: 't1', classIds: ['c1', 'c2'] },
  { name: 'bruno', username: 'bruno', teacherId: 't2', classIds: ['c1'] },
];

/** A form is the records that one screen loads and saves together. */
export const FORMS = [
  [lessonRecord({ classId: 'c2', date, marks: marksFor(2) })],
  ...[1, 2].map((slot) => [lessonRecord({ date, slot, marks: marksFor(2) })]),
  ...ASSESSMENTS.map((id) => [assessmentRecord({ id, date })]),
  ...ASSESSMENTS.map((id) => STUDENTS.map((studentId) => resultRecord({ assessmentId: id, studentId }))),
  STUDENTS.map((studentId) => periodResultRecord({ studentId })),
];

export const WORLD = smallWorld({
  today: date,
  classes: 2,
  students: STUDENTS.length,
  periods: [{ startDate: date, endDate: date }],
  records: [assessmentRecord({ date, stamp: 'office#0' })],
});

export const nameOf = ({ classId, kind, key }) => `${classId} ${kind} ${key.replace(/^0{8}-[-\d]{26}/, 'a')}`;

export const DELETED = 'deleted';

/** Every content carries a stamp of its own, by which it is followed without trusting any id or rev. */
export const stampOf = (data) => (data === null ? DELETED : data.stamp);

export function contentFor({ kind, data }, stamp, random) {
  if (kind === 'result') return { ...data, stamp, numeric: random.below(11) };
  if (kind === 'periodResult')
    return { ...data, stamp, state: random.pick(['draft', 'complete', 'submitted']) };
  return { ...data, stamp };
}
