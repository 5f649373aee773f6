// Names that are derived and not drawn: a lesson's id, a record's group, and the change ids of one save.
import { v5 as uuidV5 } from 'uuid';

const LESSON_NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-2e7b5d90a4c1';

/** The same on every phone; null for other kinds. */
export const lessonIdOf = ({ classId, kind, key }) =>
  kind === 'lesson' ? uuidV5(`${classId}/${key}`, LESSON_NAMESPACE) : null;

/**
 * A save's change ids count up from one random uuid. Each becomes a rev, and random ones do not compress: one for
 * every grade would be a third of what a new phone downloads.
 */
export function nthChangeId(firstId, place) {
  const ending = (parseInt(firstId.slice(-8), 16) + place) % 2 ** 32;
  return firstId.slice(0, -8) + ending.toString(16).padStart(8, '0');
}

/** To the teacher, one assessment's results are one record, and so are one period's. */
export function groupKeyOf({ kind, key, data }) {
  if (kind === 'result') return key.split('/')[0];
  // A period's id may hold a slash, as in "2026/1".
  if (kind === 'periodResult') return data?.periodId ?? key.slice(0, key.lastIndexOf('/'));
  return key;
}
