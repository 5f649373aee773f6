// One student in the roll call. Its props are plain values, so a tap redraws this line and no other.
import { displayName, isEnrolledOn, isWithinActiveDates } from '@caderneta/core';
import { memo } from 'react';
import { NotEnrolledLine, StudentLine } from '../classes/StudentLine.jsx';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { MarkToggle } from './MarkToggle.jsx';

/** `split` words the marks of a student who has different ones in the slots taken together. */
export const MarkLine = memo(function MarkLine({
  student,
  date,
  mark,
  split,
  note,
  readOnly,
  onMark,
  onOpen,
}) {
  const { t } = useTexts();
  if (!isEnrolledOn(student, date)) {
    const kept = mark && isWithinActiveDates(student, date) && t(`attendance.mark.${mark}`);
    return <NotEnrolledLine student={student} date={date} caption={kept} />;
  }
  return (
    <StudentLine
      student={student}
      caption={dotted(split || (!mark && t('attendance.notMarked')), note)}
      captionColor={mark ? 'quiet' : 'waiting'}
      wide
      hint={t('attendance.openStudent')}
      onPress={() => onOpen(student)}
    >
      <MarkToggle
        label={displayName(student)}
        mark={mark}
        disabled={readOnly}
        onMark={(next) => onMark(student.id, next)}
      />
    </StudentLine>
  );
});
