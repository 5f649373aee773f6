// The lifelike world of `npm run dev` and the benchmarks. It is all invented, and the same for the same day.
import { addDays, localDate } from '@caderneta/core';
import { buildCalendar, buildPeriods, weekOf, yearWithSlots } from './lifelike/calendar.js';
import { buildGrades } from './lifelike/grades.js';
import { buildLessons } from './lifelike/lessons.js';
import {
  ANA_SCHOOLS,
  classIdOf,
  DENISE_SCHOOLS,
  TEACHER_YEAR_LESSONS,
  TEACHERS,
} from './lifelike/network.js';
import { buildPupils } from './lifelike/students.js';
import { subjectNamed } from './lifelike/subjects.js';
import { createRandom } from './random.js';
import { worldOf } from './world.js';

function buildClass(school, spec, firstDay, today) {
  const classId = classIdOf(spec.number);
  const { rule } = spec;
  const random = createRandom(classId);
  const subject = subjectNamed(spec.subject);
  const periods = buildPeriods(school, spec, firstDay, today);
  const calendarDays = buildCalendar(school, spec, firstDay, today);
  const pupils = buildPupils(classId, spec, { firstDay, today, random });
  const context = { classId, spec, rule, subject, periods, calendarDays, pupils, today, random };
  return {
    row: {
      id: classId,
      schoolId: school.id,
      name: `Turma ${spec.number}`,
      grade: subject.grade,
      shift: weekOf(school, spec.number).shift,
      componentId: subject.component.id,
      schoolYear: Number(today.slice(0, 4)),
      assessmentRuleId: rule.id,
    },
    school: { id: school.id, name: school.name },
    component: subject.component,
    rule: { ...rule },
    students: pupils.map(({ student }) => student),
    periods,
    calendarDays,
    records: [...buildLessons(context), ...buildGrades(context)],
  };
}

const classesIn = (schools) => schools.flatMap((school) => school.classes.map((spec) => ({ school, spec })));

/** The year starts just early enough, and the few slots to spare are the ones left unrecorded. */
function teacherYear(today) {
  const { firstDay, slots } = yearWithSlots(DENISE_SCHOOLS, TEACHER_YEAR_LESSONS + 2, today);
  const spare = slots - TEACHER_YEAR_LESSONS;
  return classesIn(DENISE_SCHOOLS).map(({ school, spec }, index) =>
    buildClass(school, { ...spec, unrecorded: Math.min(2, spare - 2 * index) }, firstDay, today),
  );
}

export function sampleWorld(today = localDate()) {
  const everyday = classesIn(ANA_SCHOOLS).map(({ school, spec }) =>
    buildClass(school, spec, addDays(today, school.ends[0] - 90), today),
  );
  return worldOf(TEACHERS, [...everyday, ...teacherYear(today)]);
}
