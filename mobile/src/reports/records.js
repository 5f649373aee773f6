// What reports are made from: all of a class's records as she sees them, and which of them are not synced.
import { compareText, parseLessonKey } from '@caderneta/core';
import { groupKeyOf } from '../db/identity.js';
import { readAllEntries } from '../db/records.js';
import { isInSpan } from './span.js';

const LISTS = {
  lesson: 'lessons',
  assessment: 'assessments',
  result: 'results',
  periodResult: 'periodResults',
};

/** `{ lessons, assessments, results, periodResults }` hold data; `unsent` holds entries, deletions included. */
export function recordsOf(entries) {
  const records = { lessons: [], assessments: [], results: [], periodResults: [] };
  for (const { kind, data } of entries) if (data) records[LISTS[kind]].push(data);
  // By key, slot 10 would come before slot 2.
  records.lessons.sort((a, b) => compareText(a.date, b.date) || a.slot - b.slot);
  return { ...records, unsent: entries.filter(({ syncState }) => syncState !== 'synced') };
}

export const readRecords = async (store, classId) => recordsOf(await readAllEntries(store, classId));

export const lessonsIn = ({ lessons }, span) => lessons.filter(({ date }) => isInSpan(span, date));

export const hasUnsentLessons = ({ unsent }, span) =>
  unsent.some(({ kind, key }) => kind === 'lesson' && isInSpan(span, parseLessonKey(key).date));

/** A deleted assessment no longer says which period it was in, so it counts for all. */
export function hasUnsentGrades({ unsent, assessments }, periods) {
  const isCovered = (periodId) => periodId === undefined || periods.some(({ id }) => id === periodId);
  return unsent.some((entry) => {
    if (entry.kind === 'lesson') return false;
    const owner = groupKeyOf(entry);
    return isCovered(
      entry.kind === 'periodResult' ? owner : assessments.find(({ id }) => id === owner)?.periodId,
    );
  });
}
