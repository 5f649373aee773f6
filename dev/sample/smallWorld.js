// A small, exact world for one test. dev/README.md lists the options and their defaults.
import { addDays, eachDate, isEnrolledOn, localDate, resultField } from '@caderneta/core';
import { studentNames } from './names.js';
import { assessmentId, assessmentRecord, lessonRecord, resultRecord } from './records.js';
import { buildRule } from './rules.js';
import { worldOf } from './world.js';

/** A count stands for that many rows with nothing special about them. */
const rowsOf = (given) => (Array.isArray(given) ? given : Array.from({ length: given }, () => ({})));

function buildStudents(classId, given, activeFrom, special) {
  const rows = rowsOf(given);
  const names = studentNames(classId, rows.length);
  return rows.map((row, index) => ({
    id: `s${index + 1}`,
    classId,
    rollNumber: index + 1,
    name: names[index],
    status: 'active',
    activeFrom,
    activeTo: null,
    ...(typeof row === 'string' ? { name: row } : row),
    ...special[`s${index + 1}`],
  }));
}

/** Fills the last `count` slots before today. Each student misses one lesson in eleven. */
function pastLessons({ row, students, calendarDays }, count, today) {
  const slots = calendarDays
    .filter((day) => day.date < today && day.isSchoolDay)
    .flatMap(({ date, slots }) => Array.from({ length: slots }, (_, index) => ({ date, slot: index + 1 })));
  if (slots.length < count) throw new Error(`The calendar has ${slots.length} past slots, not ${count}.`);
  return slots.slice(slots.length - count).map(({ date, slot }, index) => {
    const marks = students
      .filter((student) => isEnrolledOn(student, date))
      .map(({ id, rollNumber }) => [id, (index + rollNumber) % 11 === 0 ? 'absent' : 'present']);
    const content = `Aula ${index + 1}`;
    return lessonRecord({ classId: row.id, date, slot, content, marks: Object.fromEntries(marks) });
  });
}

function someGrade(rule, n) {
  if (rule.form === 'concept') return rule.concepts[n % rule.concepts.length];
  if (rule.form === 'descriptive') return `Parecer ${n}`;
  return rule.max - (n % Math.ceil((rule.max - rule.min) / 2));
}

/** A count gives assessments graded for everyone; rows give `grades` in roll order, null for a blank. */
function gradedAssessments({ row, rule, students, periods }, given, today) {
  const current = periods.findLast((period) => period.startDate <= today) ?? periods[0];
  return rowsOf(given).flatMap(({ grades = [], ...fields }, index) => {
    const period = periods.find(({ id }) => id === fields.periodId) ?? current;
    const assessment = assessmentRecord({
      classId: row.id,
      id: assessmentId(index + 1),
      periodId: period.id,
      title: `Prova ${index + 1}`,
      date: period.startDate <= today && today <= period.endDate ? today : period.endDate,
      instrument: rule.instruments[0],
      weight: rule.weighted ? 1 : null,
      ...fields,
    });
    const results = students.flatMap((student, place) => {
      const grade = Array.isArray(given) ? grades[place] : someGrade(rule, index + place);
      const names = { classId: row.id, assessmentId: assessment.key, studentId: student.id };
      return grade == null ? [] : resultRecord({ ...names, [resultField(rule)]: grade });
    });
    return [assessment, ...results];
  });
}

function smallClass(spec, index, today) {
  const {
    id = `c${index + 1}`,
    school,
    component,
    rule,
    students = 3,
    student = {},
    periods = [{ startDate: addDays(today, -90), endDate: addDays(today, 30) }],
    slots = 2,
    days = {},
    lessons = 0,
    assessments = 0,
    records = [],
    ...fields
  } = spec;
  const firstDay = periods[0].startDate;
  const built = {
    school: { id: 'school1', name: 'E.E.E.M. Coxilha Verde', ...school },
    component: { id: `component-${id}`, name: 'Matemática', curriculumBase: 'Base de exemplo', ...component },
    rule: buildRule({ id: `rule-${id}`, ...rule }),
    students: buildStudents(id, students, firstDay, student),
    periods: periods.map((period, place) => ({
      id: `p${place + 1}`,
      classId: id,
      name: `${place + 1}º trimestre`,
      order: place + 1,
      closed: false,
      ...period,
    })),
    calendarDays: eachDate(firstDay, periods.at(-1).endDate).map((date) => {
      const day = typeof days === 'function' ? days(date) : days[date];
      return { classId: id, date, isSchoolDay: true, slots: day?.isSchoolDay === false ? 0 : slots, ...day };
    }),
  };
  // Classes that say nothing of their component share one, which makes them parallel classes.
  if (!component) built.component.id = 'component1';
  built.row = {
    id,
    schoolId: built.school.id,
    name: `Turma ${101 + index}`,
    grade: '1º ano',
    shift: 'morning',
    componentId: built.component.id,
    schoolYear: Number(firstDay.slice(0, 4)),
    assessmentRuleId: built.rule.id,
    ...fields,
  };
  built.records = [
    ...pastLessons(built, lessons, today),
    ...gradedAssessments(built, assessments, today),
    ...records.map((record) => ({ ...record, classId: id })),
  ];
  return built;
}

/** One class from the options, or one for each of `classes`, which then take the options as their defaults. */
export function smallWorld({
  today = localDate(),
  classes = [{}],
  teachers = [],
  records = [],
  ...shared
} = {}) {
  const built = rowsOf(classes).map((spec, index) => smallClass({ ...shared, ...spec }, index, today));
  const classIds = built.map(({ row }) => row.id);
  const staff = [
    { name: 'Ana Fagundes', username: 'ana', classIds },
    { name: 'Bruno Weber', username: 'bruno', classIds: classIds.slice(0, 1) },
    { name: 'Carla Dornelles', username: 'carla', classIds: [] },
  ].map((teacher, index) => ({ ...teacher, ...teachers[index] }));
  const world = worldOf(staff, built);
  return { ...world, records: [...world.records, ...records] };
}
