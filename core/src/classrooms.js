// A classroom is one class with all its reference data, which is what every rule takes.
import { compareText } from './text.js';

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** Takes a document that referenceSchema has parsed. */
export function classroomsOf(reference) {
  const [schools, components, rules] = [reference.schools, reference.components, reference.rules].map(byId);
  const classrooms = reference.classes.map((row) => ({
    ...row,
    school: schools.get(row.schoolId),
    component: components.get(row.componentId),
    rule: rules.get(row.assessmentRuleId),
    students: [],
    periods: [],
    days: {},
  }));

  const owners = byId(classrooms);
  for (const student of reference.students) owners.get(student.classId).students.push(student);
  for (const period of reference.periods) owners.get(period.classId).periods.push(period);
  for (const day of reference.calendarDays) owners.get(day.classId).days[day.date] = day;

  for (const { students, periods } of classrooms) {
    students.sort((a, b) => a.rollNumber - b.rollNumber || compareText(a.id, b.id));
    periods.sort((a, b) => a.order - b.order || compareText(a.startDate, b.startDate));
  }
  return classrooms;
}
