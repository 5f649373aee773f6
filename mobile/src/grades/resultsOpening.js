// What results entry opens with: the stored results, any draft of them, and any conflict copies asked for.
import { resultKey, sameJson } from '@caderneta/core';
import { readDraft } from '../db/drafts.js';
import { readEntries } from '../db/records.js';
import { cellOf, matches, RESULTS, studentIdOf, typedAs, withCells } from './resultsForm.js';

const UNTOUCHED = { cells: {} };

const resultsDraftName = (classId, assessmentId) => ({ classId, form: RESULTS, key: assessmentId });

/** Cleared ones too. */
export const readResults = (store, classId, assessmentId) =>
  readEntries(store, classId, 'result', { prefix: resultKey(assessmentId, '') });

export async function readOpening(store, classId, assessmentId) {
  const name = resultsDraftName(classId, assessmentId);
  const [entries, draft] = await Promise.all([
    readResults(store, classId, assessmentId),
    readDraft(store, name),
  ]);
  return { name, entries, draft };
}

function filledFrom(sheet, copies) {
  if (copies.length === 0) return UNTOUCHED;
  const mine = Object.fromEntries(copies.map((copy) => [studentIdOf(copy), copy.mine]));
  const form = withCells(sheet, UNTOUCHED, Object.keys(mine), (id) => typedAs(sheet, mine[id]));
  return { ...form, conflictIds: copies.map(({ id }) => id) };
}

/** `{ saved, restored, outdated }`, for useDraft and its notice. */
export function startingForms(sheet, { draft, copies = [] }) {
  const own = copies.filter(({ kind, groupKey }) => kind === 'result' && groupKey === sheet.assessment.id);
  const saved = filledFrom(sheet, own);
  if (!draft) return { saved, restored: null, outdated: false };

  // A draft begun from these same copies has them in it already, but for those that she has put back.
  const copied = sameJson(draft.conflictIds, saved.conflictIds) ? {} : saved.cells;
  const storedOf = (id) => cellOf(sheet, UNTOUCHED, id).saved;
  const unsaved = Object.entries(draft.cells)
    .filter(
      ([id, cell]) => copied[id] || !(matches(sheet, cell, cell.saved) || matches(sheet, cell, storedOf(id))),
    )
    // She has just compared a copy with the version that stood, so what she typed over it may replace that.
    .map(([id, cell]) => [id, { ...cell, ...copied[id], text: cell.text, exempt: cell.exempt }]);
  return {
    saved,
    restored: { ...draft, ...saved, cells: { ...copied, ...Object.fromEntries(unsaved) } },
    outdated: unsaved.some(([id, cell]) => !sameJson(cell.saved, storedOf(id))),
  };
}
