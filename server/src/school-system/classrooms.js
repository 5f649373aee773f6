// A reference copy class by class. A roll call is judged by one class, and must not pay for parsing all fourteen.
import { deflateSync, inflateSync } from 'node:zlib';
import { classroomsOf } from '@caderneta/core';
import { LRUCache } from 'lru-cache';
import { query } from '../database.js';

/** Counted in characters of JSON; a class with its year's calendar has about 40,000. */
const CACHE_SIZE = 8_000_000;

const READ = `
  select tag, packed from reference_copies, unnest(class_ids, classrooms) as stored (id, packed)
  where teacher_id = :teacherId and id = any(:classIds)`;

const byId = (classrooms) => new Map(classrooms.map((classroom) => [classroom.id, classroom]));

export function createClassrooms(db) {
  const parsed = new LRUCache({ maxSize: CACHE_SIZE });
  const remember = (tag, classroom, json) => parsed.set(tag + classroom.id, classroom, { size: json.length });

  function unpack({ tag, packed }) {
    const json = inflateSync(packed).toString();
    const classroom = JSON.parse(json);
    remember(tag, classroom, json);
    return classroom;
  }

  return {
    /** What is stored beside the document with this tag, in the order of its classes. */
    pack: (tag, document) =>
      classroomsOf(document).map((classroom) => {
        const json = JSON.stringify(classroom);
        remember(tag, classroom, json);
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
