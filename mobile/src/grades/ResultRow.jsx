// One student in results entry. A cell is the same object until it is typed in, so a keystroke redraws one line.
import { isEnrolledOn } from '@caderneta/core';
import { memo, use } from 'react';
import { NotEnrolledLine, StudentLine } from '../classes/StudentLine.jsx';
import { enrolmentText } from '../classes/wording.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { EntryLine } from './EntryLine.jsx';
import { cellOf, isEmpty, shownText } from './resultsForm.js';
import { ResultsContext } from './useResults.js';
import { cellText, warningText } from './wording.js';

export function ResultRow(props) {
  const { sheet, draft, lock, chain, type } = use(ResultsContext);
  const cell = cellOf(sheet, draft.form, props.student.id);
  return <Line {...props} sheet={sheet} cell={cell} readOnly={Boolean(lock)} chain={chain} onType={type} />;
}

const Line = memo(function Line({ sheet, student, cell, entry, readOnly, chain, onType, onOpen }) {
  const texts = useTexts();
  const { t } = texts;
  const { date } = sheet.assessment;
  const warning = warningText(texts, sheet, { studentId: student.id, cell, entry, locked: readOnly });
  const line = { student, hint: t('grades.openStudent'), onPress: () => onOpen(student) };

  if (!isEnrolledOn(student, date)) {
    if (isEmpty(cell)) return <NotEnrolledLine student={student} date={date} />;
    const caption = dotted(cellText(texts, cell), warning ?? enrolmentText(texts, student, date));
    return <StudentLine {...line} greyed caption={caption} captionColor={warning ? 'bad' : 'quiet'} />;
  }
  return (
    <EntryLine
      {...line}
      rule={sheet.classroom.rule}
      text={shownText(cell)}
      caption={cell.exempt && t('common.exempt')}
      captionColor={cell.exempt ? 'navy' : 'quiet'}
      warning={warning}
      readOnly={readOnly}
      chain={chain}
      onChange={onType}
    />
  );
});
