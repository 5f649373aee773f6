// The records that a turn has read or written, and the rev of one that came from the school system.
import { digestJson } from '../digest.js';

export const nameOf = ({ classId, kind, key }) => `${classId}\0${kind}\0${key}`;

/**
 * Derived from the edit, so that importing it again after a restore gives the rev that phones already hold.
 * Short, because revs do not compress and a new phone pulls thousands.
 */
export const officeRev = ({ classId, kind, key, version, data }) =>
  digestJson([classId, kind, key, version, data]).slice(0, 8);

export function createHeldRecords(first) {
  const records = new Map(first.map((record) => [nameOf(record), record]));
  const find = (name) => records.get(nameOf(name));

  return {
    find,
    put: (record) => records.set(nameOf(record), record),

    /** One class's data, as the rules in core read it. */
    of: (classId) => ({
      get: (kind, key) => find({ classId, kind, key })?.data ?? null,
      all: (kind) =>
        [...records.values()]
          .filter((record) => record.kind === kind && record.classId === classId && record.data)
          .map(({ data }) => data),
    }),
  };
}
