// The open roll call: its form, what stops it from being saved, and what she can do to it.
import { sameJson } from '@caderneta/core';
import { useToday } from '../data/useClock.js';
import { useDraft } from '../data/useDraft.js';
import { useLeave } from '../data/useLeave.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { useToast } from '../ui/Toast.jsx';
import {
  deletionPlan,
  editsOf,
  refusalOf,
  savePlan,
  slotsOfForm,
  withAllPresent,
  withMark,
  withNote,
} from './form.js';
import { calendarProblem } from './slots.js';

export function useRollCall(classroom, opening, entries) {
  const texts = useTexts();
  const today = useToday();
  const toast = useToast();
  const leave = useLeave();
  const draft = useDraft(opening.name, opening.saved, opening.restored);
  const { form, change } = draft;

  function mark(studentId, next, slot) {
    // Undoing All present after this would take this mark with it.
    toast(null);
    change((latest) => withMark(latest, studentId, next, slot));
  }

  function markAllPresent() {
    // The form takes no more marks, and this toast would replace the one that says what was saved.
    if (draft.status === 'saving') return;
    const { lessons } = form;
    const already = sameJson(withAllPresent(form, classroom.students), form);
    const onUndo = () => change((latest) => ({ ...latest, lessons }));
    change((latest) => withAllPresent(latest, classroom.students));
    toast(texts.t('attendance.allMarked'), already ? {} : { onUndo });
  }

  const write = (fields) => change((latest) => ({ ...latest, ...fields }));

  async function finish(plan, message) {
    if (!(await draft.save(plan))) return;
    toast(texts.t(message, { count: form.lessons.length }));
    leave();
  }

  function save() {
    const refusal = refusalOf(classroom, form.lessons, editsOf(classroom, form), today);
    if (refusal) toast(problemText(texts, refusal));
    else finish((latest) => savePlan(classroom, latest, entries), 'attendance.saved');
  }

  return {
    draft,
    problem: calendarProblem(classroom, form.date, slotsOfForm(form), today),
    mark,
    markAllPresent,
    note: (studentId, text) => change((latest) => withNote(latest, studentId, text)),
    write,
    save,
    remove: () => finish((latest) => deletionPlan(latest, entries), 'attendance.deleted'),
  };
}
