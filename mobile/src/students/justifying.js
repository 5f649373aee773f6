// Saves a justification, and takes it back. `context` is `{ classroom, student, today }`.
import { justificationOf, remarkings } from '@caderneta/core';
import { anySetAside, saveEdits } from '../db/edits.js';
import { readEntries } from '../db/records.js';

export const justifyDraftName = ({ classroom, student }) => ({
  classId: classroom.id,
  form: 'justify',
  key: student.id,
});

const dataOf = (entries) => entries.map(({ data }) => data);

/** Each is based on the entry that it was made from, so that it cannot overwrite what she has not seen. */
const editsFor = (entries, changes) =>
  changes.map(({ lesson, next }) => {
    const { classId, kind, key, basedOn } = entries.find(({ data }) => data === lesson);
    return { classId, kind, key, basedOn, data: next };
  });

/** Core's `changes` and `blocked` for these lesson entries, with the `edits` that make those changes. */
export function planJustification(context, entries, range) {
  const plan = justificationOf({ ...context, ...range, lessons: dataOf(entries) });
  return { ...plan, edits: editsFor(entries, plan.changes) };
}

/** One transaction. Gives the edits that were saved: one that a later save overtook is a conflict copy instead. */
export async function saveMarks(store, edits, also) {
  const basedOns = await saveEdits(store, edits, also);
  return edits.filter((edit, index) => !anySetAside([edit], [basedOns[index]]));
}

/** Works on the lessons as they are now, so that whatever else has changed in them since stays. */
export async function undoJustification(store, context, saved) {
  const entries = (await readEntries(store, context.classroom.id, 'lesson')).filter(
    ({ key, data }) => data && saved.some((edit) => edit.key === key),
  );
  const changes = remarkings({ ...context, lessons: dataOf(entries) }, 'justified', 'absent');
  return saveMarks(
    store,
    editsFor(
      entries,
      changes.filter(({ problem }) => !problem),
    ),
  );
}
