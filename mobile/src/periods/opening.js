// What the period results screen opens with: any conflict copy asked for, and her draft of that period over it.
import { readDraft } from '../db/drafts.js';
import { readConflictCopies } from '../outbox/named.js';
import { draftName, UNTOUCHED, withCopies } from './form.js';
import { readPeriod, sheetOf } from './sheet.js';

export async function readOpening(store, classroom, period, conflict, format) {
  const name = draftName(classroom.id, period.id);
  const draft = await readDraft(store, name);
  const copies = await readConflictCopies(store, classroom.id, conflict);
  if (copies.length === 0) return { name, saved: UNTOUCHED, restored: draft };
  const sheet = sheetOf(classroom, period, await readPeriod(store, classroom.id, period.id));
  const filled = (form) => withCopies(form, sheet, copies, format);
  return { name, saved: filled(UNTOUCHED), restored: draft && filled(draft) };
}
