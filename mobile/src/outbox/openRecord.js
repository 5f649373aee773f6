// Where each kind of record is shown and edited. For results `key` is the assessment's id, and for period
// results the period's.
import { parseLessonKey } from '@caderneta/core';
import { router } from 'expo-router';
import { classLink } from '../links.js';

const FORMS = {
  lesson(key) {
    const { date, slot } = parseLessonKey(key);
    return ['roll-call', { date, slots: String(slot) }];
  },
  assessment: (assessmentId) => ['assessments/edit', { assessmentId }],
  result: (assessmentId) => ['assessments/[assessmentId]', { assessmentId }],
  periodResult: (periodId) => ['period-results', { periodId }],
};

function formLink({ classId, kind, key }, extraParams) {
  const [page, params] = FORMS[kind](key);
  return classLink(classId, page, { ...params, ...extraParams });
}

/** Opens a record. An assessment opens on its results. */
export const openRecord = (record) =>
  router.navigate(formLink(record.kind === 'assessment' ? { ...record, kind: 'result' } : record));

/** Opens a record's form in place of this screen. `{ conflict: id }` fills it in from her conflict copy. */
export const editInstead = (record, extraParams) => router.replace(formLink(record, extraParams));
