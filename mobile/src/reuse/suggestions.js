// Contents that a lesson can take over: this class's last one, and those that parallel classes had around its date.
import { areParallel, carriedSkills, daysBetween, lessonKey } from '@caderneta/core';
import { entriesWhere } from '../db/records.js';
import { readClasses } from '../db/reference.js';
import { groupsOf } from '../groups.js';

const MAX_SUGGESTIONS = 6;
// Two double lessons: a parallel class may be a lesson ahead.
const LOOK_BACK = 4;

const written = (side) =>
  `class_id = asked.id AND kind = 'lesson' AND key ${side} asked.around AND trim(data ->> 'content') <> ''`;

// Through the `entries` view, SQLite would read and sort each class's whole year to find the last few.
const nearest = (side, order, limit) => `json((
  SELECT json_group_array(json_remove(data, '$.marks', '$.notes'))
  FROM (SELECT key, data FROM ${entriesWhere(written(side))} ORDER BY key ${order} LIMIT ${limit})))`;

const WRITTEN_AROUND = `
  SELECT json_object('id', id,
    'before', ${nearest('<', 'DESC', LOOK_BACK)}, 'after', ${nearest('>=', 'ASC', 2)}) AS item
  FROM (SELECT value ->> 0 AS id, value ->> 1 AS around FROM json_each($asked)) asked`;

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
  const asked = [[classroom.id, lessonKey(date, slot)], ...parallel.map(({ id }) => [id, date])];
  const found = new Map((await store.list(WRITTEN_AROUND, { asked })).map((row) => [row.id, row]));
  const last = found.get(classroom.id).before.slice(0, 1);
  const around = parallel.flatMap((source) => {
    const { before, after } = found.get(source.id);
    return [...before, ...after].map((lesson) => suggestionOf(classroom, source, lesson));
  });
  const distance = (suggestion) => Math.abs(daysBetween(date, suggestion.date));
  const all = [
    ...last.map((lesson) => suggestionOf(classroom, classroom, lesson)),
    ...around.sort((a, b) => distance(a) - distance(b)),
  ];
  return groupsOf(all, ({ content }) => content)
    .map(([first]) => first)
    .slice(0, MAX_SUGGESTIONS);
}
