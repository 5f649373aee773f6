// How slots and marks are put in words.
import { DASH, dotted } from '../i18n/format.js';

/** Aula 1, or Aulas 1 e 2. */
export const slotsText = ({ t, format }, slots) =>
  t('attendance.slots', { count: slots.length, slots: format.list(slots) });

/** 29 de 31 presentes; or, where the counts of some lessons differ, 29 e 30 de 31 presentes. */
export function presenceText({ t, format }, counts) {
  if (counts.every(({ marked }) => marked === 0)) return t('attendance.noMarks');
  const figure = (name) => {
    const values = counts.map((count) => count[name]);
    return format.list(new Set(values).size === 1 ? [values[0]] : values);
  };
  return t('attendance.presentOf', { present: figure('present'), marked: figure('marked') });
}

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
  const parts = lessons.map(({ slot, marks }) => `${slotsText(texts, [slot])}: ${letter(marks[studentId])}`);
  // A line that broke inside a part would put a letter beside another lesson's number.
  return { split: dotted(...parts.map((part) => part.replaceAll(' ', '\u00a0'))) };
}
