// How slots and marks are put in words.
import { countMarks, hasRollCall } from '@caderneta/core';
import { DASH, dotted } from '../i18n/format.js';

/** Aula 1, or Aulas 1 e 2. */
export const slotsText = ({ t, format }, slots) =>
  t('attendance.slots', { count: slots.length, slots: format.list(slots) });

/** 29 de 31 presentes; or Sem chamada, for a lesson that the office entered without marks. */
export const lessonSummary = ({ t }, students, lesson) =>
  hasRollCall(students, lesson)
    ? t('attendance.presentOf', countMarks(students, lesson))
    : t('attendance.noRollCall');

/** 1 falta · 1 justificada */
export const absencesText = ({ t }, { absent, justified }) =>
  dotted(
    (absent > 0 || justified === 0) && t('attendance.absent', { count: absent }),
    justified > 0 && t('attendance.justified', { count: justified }),
  );

/** A student's one `mark` over the slots taken together, or, where they differ, `split`: Aula 1: F · Aula 2: P. */
export function marksAcross(texts, lessons, studentId) {
  const mark = lessons[0].marks[studentId];
  if (lessons.every(({ marks }) => marks[studentId] === mark)) return { mark };
  const letter = (each) => (each ? texts.t(`attendance.letter.${each}`) : DASH);
  return {
    split: dotted(
      ...lessons.map(({ slot, marks }) => `${slotsText(texts, [slot])}: ${letter(marks[studentId])}`),
    ),
  };
}
