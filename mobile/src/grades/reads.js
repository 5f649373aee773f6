// Live reads of a class's assessments.
import { useRead } from '../data/reads.js';
import { readDrafts } from '../db/drafts.js';
import { readEntries, readEntry } from '../db/records.js';
import { readResults } from './resultsOpening.js';

/** The entries of all its `assessments` and `results`, deleted ones too, and its `drafts`. */
export const usePlan = (classId) =>
  useRead(
    ['assessment plan', classId],
    { topics: ['assessment', 'result', 'drafts'], classId },
    async (store) => {
      const [assessments, results, drafts] = await Promise.all([
        readEntries(store, classId, 'assessment'),
        readEntries(store, classId, 'result'),
        readDrafts(store, { classId }),
      ]);
      return { assessments, results, drafts };
    },
  );

/** One assessment's entry; null when there is none, or with no `assessmentId`. */
export const useAssessmentEntry = (classId, assessmentId = '') =>
  useRead(['assessment', classId, assessmentId], { topics: ['assessment'], classId }, (store) =>
    readEntry(store, classId, 'assessment', assessmentId),
  );

export const useResultEntries = (classId, assessmentId) =>
  useRead(['results of', classId, assessmentId], { topics: ['result'], classId }, (store) =>
    readResults(store, classId, assessmentId),
  );
