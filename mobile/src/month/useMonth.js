// The open month: its form, what she can do to it, and the way back through her taps.
import { isEnrolledOn, sameJson } from '@caderneta/core';
import { useState } from 'react';
import { enrolmentText } from '../classes/wording.js';
import { useDraft } from '../data/useDraft.js';
import { useLeave } from '../data/useLeave.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { useToast } from '../ui/Toast.jsx';
import { MONTH, planOf, UNTOUCHED, withAllPresent, withMarksOf, withNextMark, without } from './form.js';

export function useMonth({ classroom, month, restored, today }) {
  const texts = useTexts();
  const toast = useToast();
  const leave = useLeave();
  const draft = useDraft({ classId: classroom.id, form: MONTH, key: month }, UNTOUCHED, restored);
  const [earlier, setEarlier] = useState([]);
  const { students } = classroom;

  const step = (update) =>
    draft.change((latest) => {
      const next = update(latest);
      if (!sameJson(next, latest)) setEarlier((forms) => [...forms, latest]);
      return next;
    });

  function tap(column, student) {
    if (column.problem) toast(problemText(texts, column.problem));
    else if (!isEnrolledOn(student, column.date)) toast(enrolmentText(texts, student, column.date));
    else step((latest) => withNextMark(latest, students, column, student));
  }

  function undo() {
    draft.change(() => earlier.at(-1));
    setEarlier(earlier.slice(0, -1));
  }

  async function save() {
    const { edits, stuck } = planOf(classroom, draft.form, today);
    const keysOf = (items) => items.map(({ key }) => key);
    // A lesson that can no longer be saved holds back none of the others, and stays in the draft.
    const partly = stuck.length > 0 && {
      savedForm: without(draft.form, keysOf(stuck)),
      rebase: (form) => without(form, keysOf(edits)),
    };
    if (!(await draft.save(() => ({ edits, ...partly })))) return;
    const saved = texts.t('month.saved', { count: edits.length });
    toast(
      partly ? `${saved} ${texts.format.day(stuck[0].date)}: ${problemText(texts, stuck[0].problem)}` : saved,
    );
    if (partly) setEarlier([]);
    else leave();
  }

  return {
    draft,
    tap,
    markAllPresent: (column) => step((latest) => withAllPresent(latest, students, column)),
    repeat: (column, source) => step((latest) => withMarksOf(latest, students, column, source)),
    revert: (keys) => step((latest) => without(latest, keys)),
    undo: earlier.length > 0 ? undo : null,
    save,
  };
}
