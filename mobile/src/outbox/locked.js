// Whether unsent work or a conflict copy can still become a new save.
import { parseLessonKey, periodById, periodOn } from '@caderneta/core';

function periodOf({ classroom, kind, key }) {
  if (kind === 'lesson') return periodOn(classroom, parseLessonKey(key).date);
  const periodId =
    kind === 'periodResult' ? key : classroom.assessments.find(({ id }) => id === key)?.periodId;
  return periodById(classroom, periodId);
}

export const isLocked = (group) => !group.classroom?.assigned || periodOf(group)?.closed === true;
