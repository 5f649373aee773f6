// One period's results for the whole class, from her own entries to the school system's verdict.
import { isComputed, isEnrolledOn, isNumeric } from '@caderneta/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useFieldChain } from '../grades/useFieldChain.js';
import { useTexts } from '../i18n/useTexts.js';
import { RollList } from '../ui/RollList.jsx';
import { EmptyState } from '../ui/States.jsx';
import { Text } from '../ui/Text.jsx';
import { useToast } from '../ui/Toast.jsx';
import { OpenStudent } from './OpenStudent.jsx';
import { ComputedLine, EnteredLine } from './ResultLine.jsx';
import { hasAnyResult } from './review.js';
import { ReviewDialog } from './ReviewDialog.jsx';
import { SheetFooter } from './SheetFooter.jsx';
import { SheetHeader } from './SheetHeader.jsx';
import { useSheet } from './useSheet.js';

/** `asked` is what the route opens at once: `{ studentId, step }`. */
export function PeriodSheet({ classroom, period, records, opening, asked, onPeriod }) {
  const { t } = useTexts();
  const toast = useToast();
  const { sheet, draft, type, undoTyping, saveTyping, saveStep } = useSheet(
    classroom,
    period,
    records,
    opening,
  );
  const [openId, setOpenId] = useState(asked.studentId);
  const [step, setStep] = useState(hasAnyResult(sheet) ? asked.step : null);
  const chain = useFieldChain(
    sheet.rows.map(({ standing }) => standing.student),
    (student) => isEnrolledOn(student, period.endDate),
  );

  const computed = isComputed(classroom.rule);
  const inBoxes = !computed && isNumeric(classroom.rule);
  const Line = computed ? ComputedLine : EnteredLine;
  const { typed, conflictIds } = draft.form;
  const typing = Boolean(conflictIds) || sheet.rows.some(({ key }) => key in typed);
  const open = sheet.rows.find(({ key }) => key === openId);

  async function saveAll() {
    const plan = await saveTyping();
    if (!plan) return;
    const [first] = plan.refused;
    toast(
      first
        ? t('grades.toFix', { count: plan.refused.length })
        : t('grades.saved', { count: plan.edits.length }),
    );
    if (!first) Keyboard.dismiss();
    else if (inBoxes && !('recovery' in typed[first])) chain.focus(first);
    else setOpenId(first);
  }

  async function saveOpen() {
    const plan = await saveTyping(openId);
    if (!plan || plan.refused.length > 0) return;
    setOpenId(null);
    toast(t('grades.saved', { count: plan.edits.length }));
  }

  function keepOpen() {
    type(open, { keep: true });
    saveOpen();
  }

  async function takeStep(edits) {
    setStep(null);
    if (await saveStep(edits)) toast(t(`periods.${step}.done`, { count: edits.length }));
  }

  function lookAt(studentId) {
    setStep(null);
    setOpenId(studentId);
  }

  return (
    <>
      <RollList
        {...(inBoxes && chain.listProps)}
        data={sheet.rows}
        firstRows={8}
        renderItem={({ item }) => (
          <Line
            sheet={sheet}
            row={item}
            typed={typed[item.key]}
            chain={chain}
            onType={type}
            onOpen={setOpenId}
          />
        )}
        header={<SheetHeader sheet={sheet} draft={draft} onPeriod={onPeriod} />}
        footer={
          computed &&
          sheet.rows.length > 0 &&
          !period.closed && <Text kind="small">{t('periods.tapStudent')}</Text>
        }
        empty={
          <EmptyState
            icon="account-group-outline"
            title={t('periods.noStudents')}
            text={t('periods.askOffice')}
          />
        }
      />
      {!period.closed && !open && (
        <SheetFooter
          sheet={sheet}
          draft={draft}
          typing={typing}
          chain={inBoxes && chain}
          onSave={saveAll}
          onStep={setStep}
        />
      )}
      {open && (
        <OpenStudent
          sheet={sheet}
          row={open}
          draft={draft}
          onType={(fields) => type(open, fields)}
          onKeep={keepOpen}
          onUndo={() => undoTyping(open)}
          onSave={saveOpen}
          onOpen={setOpenId}
        />
      )}
      {step && !open && !typing && !period.closed && (
        <ReviewDialog
          sheet={sheet}
          assessments={records.assessments}
          step={step}
          onConfirm={takeStep}
          onOpen={lookAt}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}
