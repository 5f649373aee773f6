// Reads what the school set: classes, with their students, periods, calendar and rule.
import { classroomsOf } from '@caderneta/core';

const shared = (table, field) =>
  `(SELECT data FROM ${table} WHERE teacher_id = $teacher AND id = class.data ->> '${field}')`;

/** As a JSON array, a table's rows for the row of `classes` that the query calls `class`. */
export const rowsOfClass = (table, condition = 'true') =>
  `json((SELECT '[' || coalesce(group_concat(data), '') || ']' FROM ${table}
    WHERE teacher_id = $teacher AND class_id = class.id AND ${condition}))`;

export const CLASS = `json_set(class.data,
  '$.school', json(${shared('schools', 'schoolId')}),
  '$.component', json(${shared('components', 'componentId')}),
  '$.rule', json(${shared('rules', 'assessmentRuleId')}),
  '$.partial', json(iif((SELECT more FROM cursors WHERE teacher_id = $teacher AND class_id = class.id), 'true', 'false')))`;

/**
 * The assigned classes, each with its `school`, `component` and `rule`. `partial` is true while only some
 * of its records have arrived, when totals over them would be wrong.
 */
export const readClasses = (store) =>
  store.list(`SELECT ${CLASS} AS item FROM classes class WHERE teacher_id = $teacher ORDER BY position`);

/** One class with all its reference data, or null if it is not assigned. */
export async function readClassroom(store, classId) {
  const [found] = await store.list(
    `SELECT json_object('row', ${CLASS}, 'students', ${rowsOfClass('students')},
       'periods', ${rowsOfClass('periods')}, 'calendarDays', ${rowsOfClass('calendar_days')}) AS item
     FROM classes class WHERE teacher_id = $teacher AND id = $classId`,
    { classId },
  );
  if (!found) return null;
  const { row, ...lists } = found;
  const { school, component, rule } = row;
  return classroomsOf({
    ...lists,
    classes: [row],
    schools: [school],
    components: [component],
    rules: [rule],
  })[0];
}

/**
 * What is kept of a class that is no longer assigned, to show the work left in it: a classroom with no
 * calendar, and with `assessments` (their data). Null for a class that is assigned or never was.
 */
export async function readFormerClassroom(store, classId) {
  const [classroom = null] = await store.list(
    'SELECT data AS item FROM former_classes WHERE teacher_id = $teacher AND id = $classId',
    { classId },
  );
  return classroom;
}
