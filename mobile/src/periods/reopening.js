// A save that changes grades also takes back the period results that stood on them, in the same transaction.
import { periodById, periodResultKey, reopenedBy } from '@caderneta/core';
import { readEntries } from '../db/records.js';
import { dataOf } from './sheet.js';

/** Gives `reopen(edits)`: the further edits to save with these edits of results or assessments. */
export async function loadReopening(store, classroom) {
  const classId = classroom.id;
  const settled = (await readEntries(store, classId, 'periodResult')).filter(
    ({ data }) => data && data.state !== 'draft' && !periodById(classroom, data.periodId)?.closed,
  );
  if (settled.length === 0) return () => [];
  const assessments = await readEntries(store, classId, 'assessment');
  const results = await readEntries(store, classId, 'result');

  const gradesWith = (edits) => ({
    assessments: dataOf([...assessments, ...edits.filter(({ kind }) => kind === 'assessment')]),
    results: dataOf([...results, ...edits.filter(({ kind }) => kind === 'result')]),
  });
  const held = { classroom, periodResults: dataOf(settled), before: gradesWith([]) };
  return (edits) =>
    reopenedBy({ ...held, after: gradesWith(edits) }).map((data) => {
      const key = periodResultKey(data.periodId, data.studentId);
      const { basedOn } = settled.find((entry) => entry.key === key);
      return { classId, kind: 'periodResult', key, data, basedOn };
    });
}
