// One student's result, closer up: the editor for a descriptive text, and otherwise exempting and clearing.
import { displayName, formOf, isEnrolledOn } from '@caderneta/core';
import { use } from 'react';
import { StorageNotice } from '../data/DraftNotices.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { RowCard } from '../ui/Card.jsx';
import { Dialog } from '../ui/Dialog.jsx';
import { ChoiceRow, Row } from '../ui/Row.jsx';
import { LockNotice } from './FormNotices.jsx';
import { cellOf, isEmpty, shownText } from './resultsForm.js';
import { TextEditor } from './TextEditor.jsx';
import { ResultsContext } from './useResults.js';

export function StudentResult({ student, onStudent }) {
  const { t } = useTexts();
  const { sheet, students, draft, lock, type, setExempt, clear } = use(ResultsContext);
  const { classroom, assessment } = sheet;
  const cell = cellOf(sheet, draft.form, student.id);
  const descriptive = formOf(classroom.rule) === 'descriptive';
  const enrolled = isEnrolledOn(student, assessment.date);
  const close = () => onStudent(null);

  const exemptRow = enrolled && (
    <ChoiceRow
      title={t('grades.exempt')}
      detail={t('grades.exemptHint')}
      checked={cell.exempt}
      onPress={() => {
        setExempt(student.id, !cell.exempt);
        if (!descriptive) close();
      }}
    />
  );
  const clearRow = !isEmpty(cell) && (
    <Row
      icon="eraser"
      title={t('grades.clear')}
      chevron={false}
      onPress={() => {
        close();
        clear([student]);
      }}
    />
  );

  if (!descriptive) {
    return (
      <Dialog flush={!lock} title={displayName(student)} onClose={close}>
        <LockNotice lock={lock} />
        {!lock && exemptRow}
        {!lock && clearRow}
      </Dialog>
    );
  }
  return (
    <TextEditor
      classroom={classroom}
      subject={assessment}
      students={students.filter((each) => each.id === student.id || isEnrolledOn(each, assessment.date))}
      student={student}
      text={shownText(cell)}
      placeholder={cell.exempt ? t('common.exempt') : undefined}
      readOnly={Boolean(lock) || !enrolled || cell.exempt}
      notice={<StorageNotice draft={draft} />}
      onChange={(text) => type(student.id, text)}
      onStudent={onStudent}
      onClose={close}
    >
      {!lock && (
        <RowCard>
          {exemptRow}
          {clearRow}
        </RowCard>
      )}
    </TextEditor>
  );
}
