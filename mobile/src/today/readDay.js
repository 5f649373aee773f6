// One day across all her classes, in one query whose cost does not grow with the year.
import { agendaOf, isSchoolDay, parseLessonKey } from '@caderneta/core';
import { ROLL_CALL } from '../attendance/opening.js';
import { dataWhere } from '../db/records.js';
import { CLASS_OUTLINE, rowsOfClass } from '../db/reference.js';
import { groupsOf } from '../groups.js';
import { shortClassName } from './shortClassName.js';

const OF_CLASS = 'teacher_id = $teacher AND class_id = class.id';
const LESSON_OF_DAY = `kind = 'lesson' AND key BETWEEN $date AND $date || '/~'`;

const lessonsIn = (table) => `SELECT key FROM ${table} WHERE ${OF_CLASS} AND ${LESSON_OF_DAY}`;

const DAY = `
  SELECT json_object(${CLASS_OUTLINE},
    'days', json_object($date, json((SELECT data FROM calendar_days WHERE ${OF_CLASS} AND date = $date))),
    'lessons', ${dataWhere(`class_id = class.id AND ${LESSON_OF_DAY}`)},
    'students', json(iif(EXISTS (${lessonsIn('edits')}) OR EXISTS (${lessonsIn('records')}),
      ${rowsOfClass('students')}, '[]')),
    'rejectedKey', (${lessonsIn('edits')} AND rejection IS NOT NULL),
    'drafted', EXISTS (
      SELECT 1 FROM drafts WHERE ${OF_CLASS} AND form = '${ROLL_CALL}' AND body ->> 'date' = $date),
    'nextDate', (SELECT date FROM calendar_days
      WHERE ${OF_CLASS} AND date > $date AND slots > 0 ORDER BY date LIMIT 1)
  ) AS item
  FROM classes class WHERE teacher_id = $teacher ORDER BY position`;

const schoolsOf = (classes) => [...new Set(classes.map(({ school }) => school.name))];

/** The day's holidays and events. `schools` is empty where one holds in all of hers. */
function eventsOf(classes, date) {
  const labelOf = ({ days }) => days[date]?.label;
  return groupsOf(classes.filter(labelOf), labelOf).map((group) => ({
    label: labelOf(group[0]),
    schools: schoolsOf(group).length < schoolsOf(classes).length ? schoolsOf(group) : [],
  }));
}

/** What needs her first: a rejected lesson, then the unrecorded ones, then a draft, which knows its own slots. */
function slotsToOpen({ slots, unrecorded }, { rejectedKey, drafted }) {
  if (rejectedKey) return [parseLessonKey(rejectedKey).slot];
  return unrecorded.length > 0 || drafted ? unrecorded : slots.map(({ slot }) => slot);
}

/**
 * `{ date, visits, events, schoolDay, nextDate }`. Each of the agenda's visits also has its class's `name` and
 * `partial`, says whether a lesson of it was `rejected` or is `drafted`, and which slots a tap `opens`.
 */
export async function readDay(store, date) {
  const classes = await store.list(DAY, { date });
  const visits = agendaOf(classes, date).map((visit) => {
    const row = classes.find(({ id }) => id === visit.classId);
    const { partial, rejectedKey, drafted } = row;
    return {
      ...visit,
      name: shortClassName(row, classes),
      partial,
      rejected: rejectedKey !== null,
      drafted: drafted === 1,
      opens: slotsToOpen(visit, row),
    };
  });
  return {
    date,
    visits,
    events: eventsOf(classes, date),
    schoolDay: classes.some((row) => isSchoolDay(row, date)),
    nextDate: classes.flatMap(({ nextDate }) => nextDate ?? []).sort()[0] ?? null,
  };
}
