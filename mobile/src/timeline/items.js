// A class's lessons and assessments as one list, newest first.
import { compareText, isInPeriod, parseLessonKey } from '@caderneta/core';

// On one day, assessments come above the lessons, and the later lesson above the earlier.
const rank = ({ slot }) => slot ?? Number.MAX_SAFE_INTEGER;
const newestFirst = (a, b) => compareText(b.date, a.date) || rank(b) - rank(a) || compareText(a.key, b.key);

/**
 * Takes entries, deleted ones included, and gives them with their `date`; a lesson's also has its `slot`, and an
 * assessment's the entries of its `results`. With no period, the whole year.
 */
export function timelineOf({ lessons, assessments, results }, period) {
  return [
    ...lessons
      .filter(({ data }) => data)
      .map((entry) => ({ ...entry, ...parseLessonKey(entry.key) }))
      .filter(({ date }) => !period || isInPeriod(period, date)),
    ...assessments
      .filter(({ data }) => data && (!period || data.periodId === period.id))
      .map((entry) => ({
        ...entry,
        date: entry.data.date,
        // By key, since a cleared result has no data, and may not have been sent.
        results: results.filter(({ key }) => key.startsWith(`${entry.key}/`)),
      })),
  ].sort(newestFirst);
}
