// Rows and cells for the reports' tables on screen.
import { displayName, MINIMUM_ATTENDANCE } from '@caderneta/core';
import { openStudent } from '../students/openStudent.js';
import { WARNING_LOOKS } from '../students/wording.js';
import { shortConcept } from './concepts.js';
import { enrolmentNote, gradeText, isProvisional, resultText } from './wording.js';

const [LETTER_WIDTH, TITLE_LETTER_WIDTH] = [10, 8];

const spoken = (...parts) => parts.filter(Boolean).join(', ');

export const studentRow = (texts, student, report, cells) => ({
  key: student.id,
  number: student.rollNumber,
  name: displayName(student),
  caption: enrolmentNote(texts, student, report),
  onPress: () => openStudent(student),
  cells,
});

export const isLow = (percent) => percent !== null && percent < MINIMUM_ATTENDANCE;

export function percentCell({ t, format }, percent) {
  const cell = { text: format.percent(percent), strong: true };
  if (!isLow(percent)) return cell;
  return {
    ...cell,
    ...WARNING_LOOKS.lowAttendance,
    label: spoken(cell.text, t('reports.attendance.low')),
  };
}

export function gradeCell(texts, rule, grade) {
  const text = gradeText(texts, rule, grade);
  if (grade.exempt) return { text, label: texts.t('common.exempt') };
  return {
    text: shortConcept(rule, text),
    label: grade.value === null ? texts.t('reports.results.none') : text,
  };
}

/** `standing` is undefined in a period that the student had no part in. */
export function standingCell(texts, rule, standing = { value: null }) {
  const { t } = texts;
  const { belowPass } = standing;
  return {
    text: shortConcept(rule, resultText(texts, rule, standing)),
    strong: true,
    ...(belowPass && WARNING_LOOKS.belowPass),
    label: spoken(
      gradeCell(texts, rule, standing).label,
      isProvisional(standing) &&
        t(standing.incomplete ? 'reports.results.incomplete' : 'periods.flag.needsOverride'),
      belowPass && t('reports.results.belowPass'),
    ),
  };
}

/** A concept may be a word, and must not be cut. */
export const gradeWidth = (rule) =>
  Math.max(76, ...rule.concepts.map((concept) => shortConcept(rule, concept).length * LETTER_WIDTH));

export const fittedColumn = (title) => ({ title, width: title.length * TITLE_LETTER_WIDTH });

export const attendanceColumns = ({ t }) => [
  { title: t('reports.attendance.percent'), width: 78 },
  { title: t('reports.attendance.absent'), width: 52 },
  { title: t('reports.attendance.justifiedShort'), label: t('reports.attendance.justified'), width: 52 },
];
