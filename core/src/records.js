// The four kinds of record: their keys, the order in which they are sent, and which waits for which.
import { isDate } from './dates.js';

export const KINDS = Object.freeze(['lesson', 'assessment', 'result', 'periodResult']);

export const lessonKey = (date, slot) => `${date}/${slot}`;
export const resultKey = (assessmentId, studentId) => `${assessmentId}/${studentId}`;
export const periodResultKey = (periodId, studentId) => `${periodId}/${studentId}`;

/** Null unless it is the one spelling of that slot: "…/01" would be a second lesson in slot 1. */
export function parseLessonKey(key) {
  const [, date, slot] = /^(.{10})\/([1-9]\d{0,2})$/.exec(key) ?? [];
  return isDate(date) ? { date, slot: Number(slot) } : null;
}

/** An assessment's id has no slash; a student's may. */
export function parseResultKey(key) {
  const [, assessmentId, studentId] = /^([^/]+)\/(.+)$/.exec(key) ?? [];
  return assessmentId ? { assessmentId, studentId } : null;
}

const keysOf = (object) => Object.keys(object).filter((key) => object[key] !== undefined);

/**
 * Equal as JSON values, whatever the order of the keys. Deep-equal libraries also compare `constructor`
 * and undefined fields, and so would call our own write, echoed back, a conflict.
 */
export function sameJson(a, b) {
  if (a === null || b === null || typeof a !== 'object' || typeof b !== 'object') return a === b;
  const keys = keysOf(a);
  return (
    Array.isArray(a) === Array.isArray(b) &&
    keys.length === keysOf(b).length &&
    keys.every((key) => Object.hasOwn(b, key) && sameJson(a[key], b[key]))
  );
}

/** Lower goes first: assessments; lessons and results; period results; deletions of assessments. */
export function sendRank({ kind, data }) {
  if (kind === 'assessment') return data === null ? 3 : 0;
  return kind === 'periodResult' ? 2 : 1;
}

const isResultOf = (change, assessment) =>
  change.kind === 'result' && assessment.kind === 'assessment' && change.key.startsWith(`${assessment.key}/`);

/** Whether `later` can be judged only once `earlier`, a change to the same class, has its verdict. */
export function dependsOn(later, earlier) {
  if (later.kind === earlier.kind) return later.key === earlier.key;
  if (later.kind !== 'periodResult') {
    return isResultOf(later, earlier) || (later.data === null && isResultOf(earlier, later));
  }
  if (later.data === null) return false;
  // Any assessment: the change does not tell which period it was moved out of, or deleted from.
  if (earlier.kind === 'assessment') return true;
  return earlier.kind === 'result' && later.key.endsWith(`/${parseResultKey(earlier.key)?.studentId}`);
}
