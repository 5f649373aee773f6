// A small class for the rules' tests: weekdays are school days with two slots, in two open periods.
import { classroomsOf, eachDate, referenceSchema, weekdayOf } from '../src/index.js';

export const TODAY = '2026-05-20';

export const aStudent = (number, fields) => ({
  id: `s${number}`,
  classId: 'c1',
  rollNumber: number,
  name: `Student ${number}`,
  status: 'active',
  activeFrom: '2026-03-01',
  activeTo: null,
  ...fields,
});

export const leftOn = (activeTo) => ({ status: 'transferred', activeTo });

export const aRule = (fields) => ({
  id: 'r1',
  form: 'numeric',
  min: 0,
  max: 10,
  step: 0.1,
  passMark: 6,
  concepts: ['A', 'B', 'C'],
  instruments: ['Prova', 'Trabalho'],
  weighted: false,
  formula: 'mean',
  ...fields,
});

export function aReference({ rule, students = [aStudent(1), aStudent(2)], closed = [], days = {} } = {}) {
  const period = (order, startDate, endDate) => {
    const id = `p${order}`;
    return {
      id,
      classId: 'c1',
      name: `Period ${order}`,
      startDate,
      endDate,
      order,
      closed: closed.includes(id),
    };
  };
  const links = { schoolId: 'e1', teacherId: 't1', componentId: 'm1', assessmentRuleId: 'r1' };
  return {
    schools: [{ id: 'e1', name: 'Escola' }],
    components: [{ id: 'm1', name: 'Matemática', curriculumBase: 'BNCC' }],
    rules: [aRule(rule)],
    classes: [{ id: 'c1', name: '91', grade: '9º ano', shift: 'morning', schoolYear: 2026, ...links }],
    students,
    periods: [period(2, '2026-06-08', '2026-12-18'), period(1, '2026-03-01', '2026-05-30')],
    calendarDays: eachDate('2026-03-01', '2026-12-18').map((date) => {
      const isSchoolDay = weekdayOf(date) % 6 !== 0;
      return { classId: 'c1', date, isSchoolDay, slots: isSchoolDay ? 2 : 0, ...days[date] };
    }),
  };
}

export const aClassroom = (options) => classroomsOf(referenceSchema.parse(aReference(options)))[0];

export const aLesson = (date, marks = {}, fields) => ({ date, slot: 1, content: '', marks, ...fields });

export const anAssessment = (id, fields) => ({
  id,
  periodId: 'p1',
  title: `Test ${id}`,
  date: '2026-04-07',
  instrument: 'Prova',
  weight: null,
  description: '',
  ...fields,
});

export const aResult = (assessmentId, numeric, fields) => ({
  assessmentId,
  studentId: 's1',
  numeric,
  concept: null,
  text: null,
  ...fields,
});

export const aPeriodResult = (fields) => ({
  periodId: 'p1',
  studentId: 's1',
  computed: null,
  override: null,
  overrideNote: null,
  state: 'draft',
  ...fields,
});
