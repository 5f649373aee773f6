// What the assessment's form opens with: the record, a new one, or her conflict copy, and any draft of it.
import { currentPeriod, periodById, sameJson } from '@caderneta/core';
import { readDraft } from '../db/drafts.js';
import { readConflict } from '../db/log.js';
import { readEntry } from '../db/records.js';
import { assessmentDraftName, formFor, newAssessment } from './assessmentForm.js';

async function readNew(store, classroom, { periodId, format, today, newId }) {
  const period = periodById(classroom, periodId) ?? currentPeriod(classroom, today);
  if (!period) return null;
  const name = assessmentDraftName(classroom.id, { periodId: period.id });
  const restored = await readDraft(store, name);
  const blank = newAssessment(classroom, period, { id: restored?.id ?? newId(), today });
  return { name, saved: formFor(format, blank), restored, outdated: false };
}

async function readStored(store, classroom, { assessmentId, conflict, format }) {
  const name = assessmentDraftName(classroom.id, { assessmentId });
  const [entry, draft, copy] = await Promise.all([
    readEntry(store, classroom.id, 'assessment', assessmentId),
    readDraft(store, name),
    conflict && readConflict(store, conflict),
  ]);
  const fromCopy = copy?.key === assessmentId;
  const data = (fromCopy && copy.mine) || entry?.data;
  if (!data) return null;
  const form = formFor(format, data, entry);
  // She has just compared her copy with the version that stood, so what she typed over it may replace that.
  const compared = fromCopy && { basedOn: form.basedOn, saved: form.saved, conflictIds: [copy.id] };
  const restored = draft && { ...draft, ...compared };
  return {
    name,
    saved: { ...form, ...compared },
    restored,
    outdated: Boolean(restored) && !sameJson(restored.saved, form.saved),
  };
}

/** `{ name, saved, restored, outdated }`, or null when there is no such assessment. */
export const readAssessmentOpening = (store, classroom, asked) =>
  (asked.assessmentId ? readStored : readNew)(store, classroom, asked);
