// A world is all that a school system knows: teachers, reference rows and records.

/** The password of every invented teacher. */
export const PASSWORD = 'caderneta';

const distinct = (rows) => [...new Map(rows.map((row) => [row.id, row])).values()];

/** Joins built classes, each `{ row, school, component, rule, students, periods, calendarDays, records }`. */
export function worldOf(staff, classes) {
  const teachers = staff.map((teacher, index) => ({
    id: `t${index + 1}`,
    networkId: String(3841201 + index * 7319),
    password: PASSWORD,
    ...teacher,
    classIds: [...teacher.classIds],
  }));
  return {
    teachers,
    schools: distinct(classes.map((built) => built.school)),
    components: distinct(classes.map((built) => built.component)),
    rules: distinct(classes.map((built) => built.rule)),
    classes: classes.map(({ row }) => ({
      ...row,
      teacherId: (teachers.find(({ classIds }) => classIds.includes(row.id)) ?? teachers[0]).id,
    })),
    students: classes.flatMap((built) => built.students),
    periods: classes.flatMap((built) => built.periods),
    calendarDays: classes.flatMap((built) => built.calendarDays),
    records: classes.flatMap((built) => built.records),
  };
}

/** The reference document of one teacher. */
export function referenceOf(world, teacherId) {
  const assigned = new Set(world.teachers.find(({ id }) => id === teacherId).classIds);
  const classes = world.classes.filter(({ id }) => assigned.has(id)).map((row) => ({ ...row, teacherId }));
  const usedAs = (field) => (row) => classes.some((classRow) => classRow[field] === row.id);
  const hers = (row) => assigned.has(row.classId);
  return {
    schools: world.schools.filter(usedAs('schoolId')),
    components: world.components.filter(usedAs('componentId')),
    rules: world.rules.filter(usedAs('assessmentRuleId')),
    classes,
    students: world.students.filter(hers),
    periods: world.periods.filter(hers),
    calendarDays: world.calendarDays.filter(hers),
  };
}

/** The teacher with these credentials, as the contracts show her, or null. */
export function verifyTeacher(world, { username, password }) {
  const found = world.teachers.find(
    (teacher) => teacher.username === username && teacher.password === password,
  );
  return found ? { id: found.id, networkId: found.networkId, name: found.name } : null;
}

/** Whether `row` has each field of `match`, or passes it if it is a function. */
export const matches = (match, row) =>
  typeof match === 'function'
    ? match(row)
    : Object.entries(match).every(([name, value]) => row[name] === value);

/** As `matches`, by a record's names alone, so that a whole record can stand for itself. */
export const matchesRecord = (match, record) =>
  typeof match === 'function'
    ? match(record)
    : ['classId', 'kind', 'key'].every((name) => match[name] === undefined || match[name] === record[name]);
