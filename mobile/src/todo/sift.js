// The queries that find what is missing in some open periods. Only what they find crosses to JavaScript.
import { dataWhere, entriesWhere } from '../db/records.js';
import { CLASS, ROLL_AND_PERIODS } from '../db/reference.js';

// CROSS JOIN fixes the order of the loops, so that each table is entered by its key.
const PERIODS = `period AS MATERIALIZED (
  SELECT value ->> 'classId' AS class_id, value ->> 'id' AS id,
    value ->> 'startDate' AS first, min(value ->> 'endDate', date($today, '-1 day')) AS last
  FROM json_each($periods))`;

/** A column of her edit of a record, or else of the one held; null if there is neither. */
function ofEntry(classId, kind, key, column) {
  const from = (table) => `(SELECT ${column} FROM ${table}
    WHERE teacher_id = $teacher AND class_id = ${classId} AND kind = '${kind}' AND key = ${key})`;
  // Left to itself, SQLite takes the primary key and then reads the whole record.
  return `coalesce(${from('(SELECT * FROM edits WHERE NOT undone)')}, ${from('records INDEXED BY record_outlines')})`;
}

const LESSONS = `
  WITH RECURSIVE ${PERIODS},
  planned (class_id, date, slot) AS (
    SELECT day.class_id, day.date, day.slots FROM period CROSS JOIN calendar_days day
    WHERE day.teacher_id = $teacher AND day.class_id = period.class_id
      AND day.date BETWEEN period.first AND period.last AND day.slots > 0
    UNION
    SELECT class_id, date, slot - 1 FROM planned WHERE slot > 1),
  judged AS MATERIALIZED (
    SELECT *, coalesce(
      ${ofEntry('planned.class_id', 'lesson', `planned.date || '/' || planned.slot`, 'lacks')}, 'record') AS lacks
    FROM planned)
  SELECT json_object('classId', class_id, 'date', date, 'slot', slot, 'lacks', lacks) AS item
  FROM judged WHERE lacks <> 'nothing' ORDER BY date, slot`;

const ITS_ASSESSMENTS = `assessment AS MATERIALIZED (
  SELECT period.class_id, period.id AS period_id, value ->> 'id' AS id, value ->> 'date' AS date,
    value ->> 'title' AS title, value AS body
  FROM period, json_each(${dataWhere(`class_id = period.class_id AND kind = 'assessment'`)})
  WHERE value ->> 'periodId' = period.id)`;

/** Picks the entries of `kind` whose key is the id of `owner`, an assessment or a period, a slash and a student's id. */
const under = (owner, kind) =>
  `class_id = ${owner}.class_id AND kind = '${kind}' AND key > ${owner}.id || '/' AND key < ${owner}.id || '0'`;

/** As a JSON array, the students who have no such entry that passes `test`. */
const studentsWithout = (owner, kind, test) => `json((
  SELECT json_group_array(json(data)) FROM (
    SELECT id FROM students WHERE teacher_id = $teacher AND class_id = ${owner}.class_id
    EXCEPT SELECT substr(key, length(${owner}.id) + 2) FROM ${entriesWhere(under(owner, kind), `key, ${test} AS passes`)} WHERE passes
  ) CROSS JOIN students USING (id) WHERE teacher_id = $teacher AND class_id = ${owner}.class_id))`;

const ASSESSMENTS = `
  WITH ${PERIODS}, ${ITS_ASSESSMENTS}
  SELECT json_object('classId', class_id, 'id', id, 'title', title, 'date', date,
    'ungraded', ${studentsWithout('assessment', 'result', `lacks = 'nothing'`)}) AS item
  FROM assessment WHERE date < $today`;

const SUBMISSIONS = `
  WITH ${PERIODS}
  SELECT json_object('classId', class_id, 'id', id,
    'unsubmitted', ${studentsWithout('period', 'periodResult', `data ->> 'state' = 'submitted'`)}) AS item
  FROM period`;

const GRADEBOOK = `
  WITH ${PERIODS}, ${ITS_ASSESSMENTS}
  SELECT json_object(
    'classroom', json((SELECT json_set(${CLASS}, ${ROLL_AND_PERIODS})
      FROM classes class WHERE teacher_id = $teacher AND id = period.class_id)),
    'assessments', json((SELECT json_group_array(json(body)) FROM assessment)),
    'results', json((SELECT json_group_array(${dataWhere(under('assessment', 'result'))}) FROM assessment)),
    'periodResults', ${dataWhere(under('period', 'periodResult'))}) AS item
  FROM period`;

/** Slots before today, as `{ classId, date, slot, lacks }`, where `lacks` is record, marks or content. */
export const siftLessons = (store, periods, today) => store.list(LESSONS, { periods, today });

/** Assessments dated before today, as `{ classId, id, title, date, ungraded }`, enrolled or not. */
export const siftAssessments = (store, periods, today) => store.list(ASSESSMENTS, { periods, today });

/** The periods as `{ classId, id, unsubmitted }`: those with no record that says submitted, enrolled or not. */
export const siftSubmissions = (store, periods, today) => store.list(SUBMISSIONS, { periods, today });

/** What standingsOf takes, for one period alone. `classroom` is null if the class has just gone. */
export async function readGradebook(store, period, today) {
  const [gradebook] = await store.list(GRADEBOOK, { periods: [period], today });
  return { ...gradebook, period, results: gradebook.results.flat() };
}
