// Reads what the school set: classes, with their students, periods, calendar and rule.
import { classroomsOf } from '@caderneta/core';

const shared = (table, field) =>
  `(SELECT data FROM ${table} WHERE teacher_id = $teacher AND id = class.data ->> '${field}')`;

/** As a JSON array, a table's rows for the row of `classes` that the query calls `class`. */
export const rowsOfClass = (table, condition = 'true') =>
  `json((SELECT '[' || coalesce(group_concat(data), '') || ']' FROM ${table}
    WHERE teacher_id = $teacher AND class_id = class.id AND ${condition}))`;

export const ROLL_AND_PERIODS = `'$.students', ${rowsOfClass('students')}, '$.periods', ${rowsOfClass('periods')}`;

const HAS_ALL_RECORDS = '(SELECT NOT more FROM cursors WHERE teacher_id = $teacher AND class_id = class.id)';

export const CLASS = `json_set(class.data,
  '$.school', json(${shared('schools', 'schoolId')}),
  '$.component', json(${shared('components', 'componentId')}),
  '$.rule', json(${shared('rules', 'assessmentRuleId')}),
  '$.partial', json(iif(${HAS_ALL_RECORDS}, 'false', 'true')))`;

/** Just enough of a class to name it, for reads that cross all her classes: pairs for json_object. */
export const CLASS_OUTLINE = `'id', class.id, 'name', class.data ->> 'name', 'shift', class.data ->> 'shift',
  'school', json(${shared('schools', 'schoolId')}),
  'component', json_object('name', ${shared('components', 'componentId')} ->> 'name'),
  'partial', json(iif(${HAS_ALL_RECORDS}, 'false', 'true')), 'periods', ${rowsOfClass('periods')}`;

/**
 * The assigned classes, each with its `school`, `component` and `rule`. `partial` is true while only some
 * of its records have arrived, when totals over them would be wrong.
 */
export const readClasses = (store) =>
  store.list(`SELECT ${CLASS} AS item FROM classes class WHERE teacher_id = $teacher ORDER BY position`);

function classroomOf({ students, periods, calendarDays = [], ...row }) {
  const named = { schools: [row.school], components: [row.component], rules: [row.rule] };
  return classroomsOf({ ...named, classes: [row], students, periods, calendarDays })[0];
}

async function readOne(db, sql, classId) {
  const [found] = await db.list(`${sql} WHERE teacher_id = $teacher AND id = $classId`, { classId });
  return found ? classroomOf(found) : null;
}

const CLASSROOM = `
  SELECT json_set(${CLASS}, ${ROLL_AND_PERIODS}, '$.calendarDays', ${rowsOfClass('calendar_days')}) AS item
  FROM classes class`;

/** One class with all its reference data, or null if it is not assigned. */
export const readClassroom = (store, classId) =>
  store.recall('reference', classId, (db) => readOne(db, CLASSROOM, classId));

/**
 * What is kept of a class that is no longer assigned, to show the work left in it: a classroom with no
 * `days`, and with `assessments` (their data). Null for a class that is assigned or never was.
 */
export const readFormerClassroom = (store, classId) =>
  readOne(store, 'SELECT data AS item FROM former_classes', classId);
