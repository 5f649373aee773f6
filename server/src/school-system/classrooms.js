// A reference copy class by class. A roll call is judged by one class, and must not pay for parsing all fourteen.
import { deflateSync, inflateSync } from 'node:zlib';
import { classroomsOf } from '@caderneta/core';
import { LRUCache } from 'lru-cache';
import { query } from '../database.js';

/** Counted in characters of JSON; a class has about 10,000. */
const CACHE_SIZE = 4_000_000;

const READ = `
  select tag, packed from reference_copies, unnest(class_ids, classrooms) as stored (id, packed)
  where teacher_id = :teacherId and id = any(:classIds)`;

const byId = (classrooms) => new Map(classrooms.map((classroom) => [classroom.id, classroom]));

// A year's calendar is most of a class, and the rules ask it only how many slots a school day has.
function toJson({ days, ...classroom }) {
  const datesBySlots = {};
  for (const { date, isSchoolDay, slots } of Object.values(days)) {
    if (isSchoolDay) (datesBySlots[slots] ??= []).push(date);
  }
  return JSON.stringify({ ...classroom, datesBySlots });
}

function fromJson(json) {
  const { datesBySlots, ...classroom } = JSON.parse(json);
  const days = {};
  for (const [slots, dates] of Object.entries(datesBySlots)) {
    const day = { isSchoolDay: true, slots: Number(slots) };
    for (const date of dates) days[date] = day;
  }
  return { ...classroom, days };
}

export function createClassrooms(db) {
  const parsed = new LRUCache({ maxSize: CACHE_SIZE });

  function remember(tag, json) {
    const classroom = fromJson(json);
    parsed.set(tag + classroom.id, classroom, { size: json.length });
    return classroom;
  }

  const unpack = ({ tag, packed }) => remember(tag, inflateSync(packed).toString());

  return {
    /** What is stored beside the document with this tag, in the order of its classes. */
    pack: (tag, document) =>
      classroomsOf(document).map((classroom) => {
        const json = toJson(classroom);
        remember(tag, json);
        return deflateSync(json);
      }),

    async read({ teacherId, copy }, wanted) {
      const classIds = wanted.filter((id) => copy?.classIds.includes(id));
      const cached = classIds.map((id) => parsed.get(copy.tag + id));
      if (cached.every(Boolean)) return byId(cached);
      return byId((await query(db, READ, { teacherId, classIds })).map(unpack));
    },
  };
}
