// The open sheet: the period's records as they stand, her typing over them, and what she can do.
import { useState } from 'react';
import { useDraft } from '../data/useDraft.js';
import { useTexts } from '../i18n/useTexts.js';
import { fieldsOf, savePlan, UNTOUCHED, withoutTyped, withTyped } from './form.js';
import { sheetOf } from './sheet.js';

// Until the records are read again, what she has just saved is laid over them. Otherwise the old number would
// come back for a moment, and typing in that moment would be based on it.
const withWritten = (records, written) =>
  written?.over === records
    ? { ...records, periodResults: [...records.periodResults, ...written.entries] }
    : records;

const entriesOf = (edits, basedOns) =>
  edits.map((edit, index) => ({ ...edit, basedOn: basedOns[index], syncState: 'pending' }));

export function useSheet(classroom, period, records, opening) {
  const { format } = useTexts();
  const [written, setWritten] = useState(null);
  const sheet = sheetOf(classroom, period, withWritten(records, written));
  const draft = useDraft(opening.name, opening.saved, opening.restored);
  const { change, save } = draft;

  /** Resolves to the plan, or to null if it was not saved. */
  async function write(planFor) {
    const plans = [];
    const saved = await save((form) => {
      const plan = planFor(form);
      plans.push(plan);
      const rebase = (latest, basedOns) => {
        setWritten({ over: records, entries: entriesOf(plan.edits, basedOns) });
        return plan.rebase(latest, basedOns);
      };
      return { ...plan, rebase };
    });
    return saved ? plans[0] : null;
  }

  return {
    sheet,
    draft,
    type: (row, fields) =>
      change((form) => withTyped(form, row, fieldsOf(format, classroom.rule, row.standing), fields)),
    undoTyping: (row) => change((form) => withoutTyped(form, row.key)),
    saveTyping: (only) => write((form) => savePlan(sheet, form, only)),
    saveStep: (edits) => write(() => ({ edits, savedForm: UNTOUCHED, rebase: (form) => form })),
  };
}
