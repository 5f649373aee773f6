// A class's lessons and assessments as one list, newest first.
import { compareText, isInPeriod } from '@caderneta/core';

// On one day, assessments come above the lessons, and the later lesson above the earlier.
const rank = ({ data }) => data.slot ?? Number.MAX_SAFE_INTEGER;
const newestFirst = (a, b) =>
  compareText(b.data.date, a.data.date) || rank(b) - rank(a) || compareText(a.key, b.key);

/** Entries; an assessment's also has the entries of its `results`. With no period, the whole year. */
export function timelineOf({ lessons, assessments, results }, period) {
  return [
    ...lessons.filter(({ data }) => !period || isInPeriod(period, data.date)),
    ...assessments
      .filter(({ data }) => !period || data.periodId === period.id)
      .map((entry) => ({ ...entry, results: results.filter(({ data }) => data.assessmentId === entry.key) })),
  ].sort(newestFirst);
}
