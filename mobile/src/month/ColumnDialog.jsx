// One lesson of the grid, closer up: its count and content, and what can be done to the whole column.
import { countMarks } from '@caderneta/core';
import { absencesText } from '../attendance/wording.js';
import { capitalised, dotted } from '../i18n/format.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { rejectionTitle } from '../outbox/wording.js';
import { openClass } from '../links.js';
import { Dialog } from '../ui/Dialog.jsx';
import { Row } from '../ui/Row.jsx';
import { marksIn } from './form.js';
import { lessonText } from './wording.js';

/** `earlier` is a lesson of the same day whose marks it can take. */
export function ColumnDialog({
  classroom,
  column,
  form,
  earlier,
  onRepeat,
  onAllPresent,
  onRevert,
  onClose,
}) {
  const texts = useTexts();
  const { t } = texts;
  const { key, date, slot, saved, problem, rejection } = column;
  const marks = marksIn(form, column);
  const count = countMarks(classroom.students, { date, marks });
  const touched = key in form.lessons;
  const action = (icon, title, act) => (
    <Row
      icon={icon}
      title={title}
      chevron={false}
      onPress={() => {
        onClose();
        act();
      }}
    />
  );
  return (
    <Dialog
      flush
      title={capitalised(lessonText(texts, column))}
      text={problem && problemText(texts, problem)}
      onClose={onClose}
    >
      {marks && (
        <Row
          title={dotted(t('attendance.presentOf', count), absencesText(texts, count))}
          detail={saved?.content || t('attendance.noContent')}
        />
      )}
      {rejection && (
        <Row
          icon="alert-circle-outline"
          iconColor="bad"
          title={rejectionTitle(texts, rejection)}
          detail={problemText(texts, rejection)}
        />
      )}
      {!problem &&
        earlier &&
        action('content-copy', t('month.repeat', { slot: earlier.slot }), () => onRepeat(column, earlier))}
      {!problem && action('check-all', t('attendance.allPresent'), () => onAllPresent(column))}
      {touched && action('undo', t(saved ? 'month.revert' : 'month.leaveBlank'), () => onRevert([key]))}
      {/* A lesson open in two forms would be saved twice, and conflict with itself. */}
      {saved &&
        !touched &&
        action('account-check-outline', t('month.openRollCall'), () =>
          openClass(classroom.id, 'roll-call', { date, slots: String(slot) }),
        )}
    </Dialog>
  );
}
