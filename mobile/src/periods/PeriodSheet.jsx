// One period's results for the whole class, from her own entries to the school system's verdict.
import { isComputed } from '@caderneta/core';
import { StorageNotice } from '../data/DraftNotices.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { RollList } from '../ui/RollList.jsx';
import { Text } from '../ui/Text.jsx';
import { UNTOUCHED } from './form.js';
import { NoStudents } from './NoStudents.jsx';
import { OpenStudent } from './OpenStudent.jsx';
import { ComputedLine, EnteredLine } from './ResultLine.jsx';
import { ReviewDialog } from './ReviewDialog.jsx';
import { SheetFooter } from './SheetFooter.jsx';
import { SheetHeader } from './SheetHeader.jsx';
import { useSheet } from './useSheet.js';
import { useSheetSteps } from './useSheetSteps.js';

/** `asked` is what the route opens at once: `{ studentId, step }`. */
export function PeriodSheet({ classroom, period, records, opening, asked, onPeriod }) {
  const { t } = useTexts();
  const { sheet, draft, chain, typing, entering, inBoxes, open, step, type, openStudent, ...act } =
    useSheetSteps(useSheet(classroom, period, records, opening), asked);
  const computed = isComputed(classroom.rule);
  const Line = computed ? ComputedLine : EnteredLine;
  // A closed period shows what was saved, and never a draft that can no longer be.
  const { typed } = period.closed ? UNTOUCHED : draft.form;

  const student = open && (
    <OpenStudent
      sheet={sheet}
      row={open}
      typed={typed[open.key]}
      draft={draft}
      onType={(fields) => type(open, fields)}
      onKeep={act.keepOpen}
      onUndo={() => act.undoTyping(open)}
      onSave={act.saveOpen}
      onOpen={act.setOpenId}
    />
  );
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
            onOpen={openStudent}
          />
        )}
        header={<SheetHeader sheet={sheet} draft={draft} onPeriod={onPeriod} />}
        footer={
          computed &&
          sheet.rows.length > 0 &&
          !period.closed && <Text kind="small">{t('periods.tapStudent')}</Text>
        }
        empty={<NoStudents title={t('periods.noStudents')} />}
      />
      {!period.closed && !open && !step && (
        <SheetFooter
          sheet={sheet}
          draft={draft}
          typing={typing}
          entering={entering}
          chain={inBoxes && chain}
          onSave={act.saveAll}
          onStep={act.ask}
        />
      )}
      {step ? (
        <ReviewDialog
          sheet={sheet}
          assessments={records.assessments}
          step={step}
          student={student}
          onSave={typing && act.saveAll}
          onConfirm={act.takeStep}
          onOpen={openStudent}
          onClose={() => act.ask(null)}
        >
          <StorageNotice draft={draft} />
        </ReviewDialog>
      ) : (
        student
      )}
    </>
  );
}
