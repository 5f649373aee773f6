// Reads no more of a class's records than a screen needs: a year's contents and texts are most of its bytes.
import { recordsOf } from '../reports/records.js';

const entriesOf = (kind, { data = 'json(data)', where = 'true' } = {}) => `
  SELECT json_object('kind', kind, 'syncState', sync_state, 'data', iif(data = 'null', NULL, ${data})) AS item
  FROM entries WHERE teacher_id = $teacher AND class_id = $classId AND kind = '${kind}' AND ${where}`;

const lessonWith = (fields) => `json_object('date', data ->> 'date', 'slot', data ->> 'slot', ${fields})`;

const read = async (store, selects, params) =>
  recordsOf(await store.list(selects.join(' UNION ALL '), params));

const IN_PERIOD = { where: `data ->> 'periodId' = $periodId` };

const OVERVIEW = [
  entriesOf('lesson', { data: lessonWith(`'marks', data -> 'marks'`) }),
  entriesOf('assessment', IN_PERIOD),
  entriesOf('periodResult', IN_PERIOD),
  entriesOf('result', {
    where: `data ->> 'assessmentId' IN
      (SELECT id FROM assessments WHERE teacher_id = $teacher AND class_id = $classId AND period_id = $periodId)`,
  }),
];

/** The whole year's marks, and one period's grades. */
export const readOverviewRecords = (store, classId, periodId) => read(store, OVERVIEW, { classId, periodId });

// Not by a JSON path, which an id with a dot or a quote would break.
const ownPartOf = (field) => `'${field}', json((SELECT json_group_object(part.key, part.value)
  FROM json_each(data, '$.${field}') part WHERE part.key = $studentId))`;

// A deletion has only its key to say whose it was.
const OWN = {
  where: `coalesce(data ->> 'studentId' = $studentId, substr(key, -length($studentId) - 1) = '/' || $studentId)`,
};

const ONE_STUDENT = [
  entriesOf('lesson', { data: lessonWith(`${ownPartOf('marks')}, ${ownPartOf('notes')}`) }),
  entriesOf('assessment'),
  entriesOf('result', OWN),
  entriesOf('periodResult', OWN),
];

/** One student's year. Nothing of a classmate's is read, so nothing of theirs can reach the student's file. */
export const readStudentRecords = (store, classId, studentId) =>
  read(store, ONE_STUDENT, { classId, studentId });
