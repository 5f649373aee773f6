// What Save makes of the results form. A bad grade stays in the draft, and does not hold back the others.
import { checkChange, resultData, resultKey } from '@caderneta/core';
import { goesAgain, removalOf } from '../db/records.js';
import { cellOf, matches, readCell, studentIdOf, typedAs, withCells } from './resultsForm.js';

function checked({ classroom, assessment }, studentId, { basedOn, saved }, data) {
  const edit = {
    classId: classroom.id,
    kind: 'result',
    key: resultKey(assessment.id, studentId),
    basedOn,
    data,
  };
  const held = { get: (kind) => (kind === 'assessment' ? assessment : saved) };
  const problem = checkChange(edit, { classroom, held });
  return problem ? { problem } : { edit };
}

/** `{ edit }`, `{ problem }`, or neither when the cell says what is saved already. */
export function outcomeOf(sheet, studentId, cell) {
  if (matches(sheet, cell, cell.saved)) return {};
  const { rule } = sheet.classroom;
  const { value, error } = readCell(rule, cell);
  if (error) return { problem: error };
  const result = { assessmentId: sheet.assessment.id, studentId, value, exempt: cell.exempt };
  return checked(sheet, studentId, cell, resultData(rule, result, cell.saved));
}

/**
 * The plan that useDraft takes, with the `count` of results saved and the ids of the students still `toFix`.
 * `entries` are the results as they stand now. To her they are one record, so saving it after a rejection
 * sends all the rejected ones again, and not only those that she changed.
 */
export function savePlan(sheet, form, entries) {
  const rejected = Object.fromEntries(entries.filter(goesAgain).map((entry) => [studentIdOf(entry), entry]));
  const plan = { edits: [], discard: [], toFix: [] };
  for (const id of Object.keys({ ...rejected, ...form.cells })) {
    const { edit, problem } = outcomeOf(sheet, id, cellOf(sheet, form, id));
    const next = edit ?? (rejected[id] && checked(sheet, id, rejected[id], rejected[id].data).edit);
    if (problem) plan.toFix.push(id);
    else if (next?.data) plan.edits.push(next);
    else if (next) {
      const removal = removalOf({ ...rejected[id], ...next });
      plan.edits.push(...removal.edits);
      plan.discard.push(...removal.discard);
    }
  }
  const ending =
    plan.toFix.length > 0 ? stayingOpen(sheet, form, plan) : { settleConflicts: form.conflictIds };
  return { ...plan, ...ending, count: plan.edits.length + plan.discard.length };
}

function stayingOpen(sheet, form, { edits, discard, toFix }) {
  return {
    savedForm: withCells(sheet, form, toFix, (id) => typedAs(sheet, form.cells[id].saved)),
    rebase(latest, basedOns) {
      const bases = Object.fromEntries([
        ...edits.map((edit, index) => [studentIdOf(edit), { saved: edit.data, basedOn: basedOns[index] }]),
        ...discard.map((name) => [studentIdOf(name), { saved: null }]),
      ]);
      return withCells(sheet, latest, Object.keys(bases), (id) => bases[id]);
    },
  };
}
