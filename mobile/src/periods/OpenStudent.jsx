// The student whom she opened from the sheet: a dialog, or the whole screen for a descriptive text.
import { formOf } from '@caderneta/core';
import { StorageNotice } from '../data/DraftNotices.jsx';
import { TextEditor } from '../grades/TextEditor.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { fieldsOf } from './form.js';
import { StandingDialog } from './StandingDialog.jsx';
import { StandingNotices } from './StandingNotices.jsx';

export function OpenStudent({ onOpen, ...props }) {
  const { format } = useTexts();
  const { sheet, row, typed, draft, onType, onKeep } = props;
  const { classroom, period, rows } = sheet;
  const close = () => onOpen(null);
  if (formOf(classroom.rule) !== 'descriptive')
    return <StandingDialog key={row.key} {...props} onClose={close} />;

  return (
    <TextEditor
      classroom={classroom}
      subject={{ id: period.id, title: period.name, date: period.endDate }}
      students={rows.map(({ standing }) => standing.student)}
      student={row.standing.student}
      text={typed?.override ?? fieldsOf(format, classroom.rule, row.standing).override}
      readOnly={period.closed}
      notice={<StorageNotice draft={draft} />}
      onChange={(override) => onType({ override })}
      onStudent={({ id }) => onOpen(id)}
      onClose={close}
    >
      <StandingNotices sheet={sheet} row={row} typed={typed} onKeep={onKeep} />
    </TextEditor>
  );
}
