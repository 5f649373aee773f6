// Contents that a lesson can take over: this class's last one, and those that parallel classes had around its date.
import { areParallel, carriedSkills, daysBetween, lessonKey } from '@caderneta/core';
import { groupsOf } from '../db/identity.js';
import { entriesWhere } from '../db/records.js';
import { readClasses } from '../db/reference.js';

const MAX_SUGGESTIONS = 6;
// Two double lessons: a parallel class may be a lesson ahead.
const LOOK_BACK = 4;

const WRITTEN = `class_id = $classId AND kind = 'lesson' AND trim(data ->> 'content') <> ''`;
const BEFORE = `${entriesWhere(`${WRITTEN} AND key < $key`)} ORDER BY key DESC`;
const FROM = `${entriesWhere(`${WRITTEN} AND key >= $key`)} ORDER BY key`;

// Through the `entries` view, SQLite would read and sort the class's whole year to find the last few.
const readWritten = (store, range, params) =>
  store.list(
    `SELECT json_remove(data, '$.marks', '$.notes') AS item FROM (SELECT key, data FROM ${range} LIMIT $limit)`,
    params,
  );

async function readAround(store, classroom, source, date) {
  const where = { classId: source.id, key: date };
  const lessons = await Promise.all([
    readWritten(store, BEFORE, { ...where, limit: LOOK_BACK }),
    readWritten(store, FROM, { ...where, limit: 2 }),
  ]);
  return lessons.flat().map((lesson) => suggestionOf(classroom, source, lesson));
}

const suggestionOf = (classroom, source, { date, content, skills }) => ({
  own: source.id === classroom.id,
  className: source.name,
  date,
  content,
  skills: carriedSkills(source, classroom, skills),
});

/** `[{ own, className, date, content, skills }]`: her own class's first, then the nearest in date, each once. */
export async function readSuggestions(store, classroom, { date, slot }) {
  const parallel = (await readClasses(store)).filter((other) => areParallel(classroom, other));
  const [last, ...around] = await Promise.all([
    readWritten(store, BEFORE, { classId: classroom.id, key: lessonKey(date, slot), limit: 1 }),
    ...parallel.map((source) => readAround(store, classroom, source, date)),
  ]);
  const distance = (suggestion) => Math.abs(daysBetween(date, suggestion.date));
  const all = [
    ...last.map((lesson) => suggestionOf(classroom, classroom, lesson)),
    ...around.flat().sort((a, b) => distance(a) - distance(b)),
  ];
  return groupsOf(all, ({ content }) => content)
    .map(([first]) => first)
    .slice(0, MAX_SUGGESTIONS);
}
