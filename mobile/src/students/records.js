// One student's part of a class's records. Nothing of a classmate's is in it, so nothing of theirs can reach
// the student's file.
import { readAllEntries } from '../db/records.js';
import { recordsOf } from '../reports/records.js';

const only = (studentId, byStudent) =>
  Object.hasOwn(byStudent ?? {}, studentId) ? { [studentId]: byStudent[studentId] } : {};

function ownPart(entry, studentId) {
  const { kind, key, data } = entry;
  if (kind === 'assessment') return entry;
  if (kind === 'lesson') {
    if (!data) return entry;
    const { date, slot, marks, notes } = data;
    return { ...entry, data: { date, slot, marks: only(studentId, marks), notes: only(studentId, notes) } };
  }
  // A deletion has only its key to say whose it was.
  return (data ? data.studentId === studentId : key.endsWith(`/${studentId}`)) ? entry : [];
}

export const readStudentRecords = async (store, classId, studentId) =>
  recordsOf((await readAllEntries(store, classId)).flatMap((entry) => ownPart(entry, studentId)));
