// Her way through the open sheet: the cursor, the student whom she opened, Save, and the question before each step.
import { isComputed, isEnrolledOn, isNumeric } from '@caderneta/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useFieldChain } from '../grades/useFieldChain.js';
import { useTexts } from '../i18n/useTexts.js';
import { useToast } from '../ui/Toast.jsx';
import { canTake } from './review.js';

/** Takes what useSheet gives. `asked` is what the route opens at once: `{ studentId, step }`. */
export function useSheetSteps({ sheet, draft, type, undoTyping, saveTyping, saveStep }, asked) {
  const { t } = useTexts();
  const toast = useToast();
  const { classroom, period, rows } = sheet;
  const { typed, conflictIds } = draft.form;
  const typing = !period.closed && (Boolean(conflictIds) || rows.some(({ key }) => key in typed));
  const inBoxes = !isComputed(classroom.rule) && isNumeric(classroom.rule);
  const [openId, setOpenId] = useState(asked.studentId);
  const [step, setStep] = useState(asked.step && !typing && canTake(sheet, asked.step) ? asked.step : null);
  const [entering, setEntering] = useState(false);
  const chain = useFieldChain(
    rows.map(({ standing }) => standing.student),
    (student) => isEnrolledOn(student, period.endDate),
    { onEnter: () => setEntering(true) },
  );

  function closeKeypad() {
    Keyboard.dismiss();
    setEntering(false);
  }

  function openStudent(studentId) {
    closeKeypad();
    setOpenId(studentId);
  }

  const savedText = ({ edits }) => (edits.length > 0 ? t('grades.saved', { count: edits.length }) : null);

  async function saveAll() {
    const plan = await saveTyping();
    if (!plan) return;
    const [first] = plan.refused;
    toast(first ? t('grades.toFix', { count: plan.refused.length }) : savedText(plan));
    if (!first) closeKeypad();
    else if (inBoxes && !step && !('recovery' in typed[first])) chain.focus(first);
    else openStudent(first);
  }

  async function saveOpen() {
    const plan = await saveTyping(openId);
    if (!plan || plan.refused.length > 0) return;
    setOpenId(null);
    toast(savedText(plan));
  }

  async function takeStep(edits) {
    setStep(null);
    if (await saveStep(edits)) toast(t(`periods.${step}.done`, { count: edits.length }));
  }

  const open = rows.find(({ key }) => key === openId);
  return {
    sheet,
    draft,
    chain,
    typing,
    entering,
    inBoxes,
    open,
    step,
    type,
    undoTyping,
    openStudent,
    setOpenId,
    saveAll,
    saveOpen,
    keepOpen: () => {
      type(open, { keep: true });
      saveOpen();
    },
    ask: setStep,
    takeStep,
  };
}
