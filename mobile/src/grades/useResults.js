// The open results of one assessment: their form, the cursor, and what she can do to them.
import { isEnrolledOn, openPeriodProblem } from '@caderneta/core';
import { router } from 'expo-router';
import { createContext, useState } from 'react';
import { useToday } from '../data/useClock.js';
import { useDraft } from '../data/useDraft.js';
import { useLeave } from '../data/useLeave.js';
import { useTexts } from '../i18n/useTexts.js';
import { classLink } from '../links.js';
import { useToast } from '../ui/Toast.jsx';
import { cellOf, isEmpty, sheetOf, studentsOf, tallyOf, undone, withCells } from './resultsForm.js';
import { startingForms } from './resultsOpening.js';
import { outcomeOf, savePlan } from './resultsSaving.js';
import { useFieldChain } from './useFieldChain.js';
import { useGradesSave } from './useGradesSave.js';

/** Holds what useResults gives. The list's parts read it here, so that a keystroke does not redraw the list. */
export const ResultsContext = createContext(null);

// A hook of its own, so that none of this is worked out again at each keystroke.
function useSheet(classroom, assessment, opening) {
  const { format } = useTexts();
  const sheet = sheetOf({ classroom, assessment, format }, opening.entries);
  return { sheet, ...startingForms(sheet, opening) };
}

/** `entry` is the assessment's, and `entries` are its results as they stand now. */
export function useResults({ classroom, entry, opening, entries }) {
  const { t } = useTexts();
  const toast = useToast();
  const leave = useLeave();
  const today = useToday();
  const assessment = entry.data;
  const { sheet, saved, restored, outdated } = useSheet(classroom, assessment, opening);
  const draft = useDraft(opening.name, saved, restored);
  const saveGrades = useGradesSave(classroom, draft);
  const [lastSave, setLastSave] = useState({ news: null, toFix: [] });
  const { form, change } = draft;

  const lock = openPeriodProblem(classroom, assessment.periodId);
  const students = studentsOf(sheet, form, t('outbox.unlistedStudent'));
  const tally = tallyOf(sheet, form);
  // The keypad would push a warning out of sight, and a test still to come is opened to plan it, not to grade it.
  const toRead = outdated || form.conflictIds || [entry, ...entries].some(({ rejection }) => rejection);
  const chain = useFieldChain(
    students,
    (student) => isEnrolledOn(student, assessment.date) && !cellOf(sheet, form, student.id).exempt,
    { firstId: lock || toRead || assessment.date > today ? null : tally.blanks[0] },
  );

  const set = (studentIds, fields) => change((latest) => withCells(sheet, latest, studentIds, () => fields));

  function setUndoably(studentIds, text, message) {
    const fields = { text, exempt: false };
    set(studentIds, fields);
    const onUndo = () => change((latest) => undone(sheet, latest, { before: form, studentIds, fields }));
    toast(t(message, { count: studentIds.length }), { onUndo });
  }

  const saveThen = (goOn) =>
    saveGrades(
      (latest) => savePlan(sheet, latest, entries),
      ({ count, toFix }, reopened) => {
        const news = count > 0 ? (reopened ?? t('grades.saved', { count })) : null;
        if (toFix.length === 0) {
          toast(news);
          goOn();
        } else {
          toast(null);
          setLastSave({ news, toFix });
          chain.focus(students.find(({ id }) => toFix.includes(id)).id);
        }
      },
    );

  const periodLink = classLink(classroom.id, 'period-results', {
    periodId: assessment.periodId,
    complete: '1',
  });
  const leaveForPeriod = useLeave(() => router.replace(periodLink), 0);
  return {
    sheet,
    students,
    entry,
    entries,
    draft,
    outdated,
    lock,
    tally,
    chain,
    news: lastSave.news,
    toFix: lastSave.toFix.filter((id) => outcomeOf(sheet, id, cellOf(sheet, form, id)).problem).length,
    type: (studentId, text) => set([studentId], { text, exempt: false }),
    setExempt: (studentId, exempt) => set([studentId], { exempt }),
    fill: (text) => setUndoably(tally.blanks, text, 'grades.fill.done'),
    clear: (some) =>
      setUndoably(
        some.map(({ id }) => id).filter((id) => !isEmpty(cellOf(sheet, form, id))),
        '',
        'grades.cleared',
      ),
    save: () => saveThen(leave),
    complete: () => saveThen(leaveForPeriod),
  };
}
