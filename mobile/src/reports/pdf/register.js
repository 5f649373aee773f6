// What the class's printed reports share: their heading, their file name, and their columns of names and figures.
import { displayName } from '@caderneta/core';
import { dotted } from '../../i18n/format.js';
import { enrolmentNote, passMarkText, resultText, spanText } from '../wording.js';
import { pdfDocument } from './document.js';
import { widthFor } from './grid.js';

const WIDEST_COLUMN = 150;

export const stacked = (...lines) => lines.filter(Boolean).join('\n');

/** `issue` is `{ teacher, today }`. */
export function reportDocument(texts, type, { classroom, span, unsent }, issue, content) {
  const { t } = texts;
  const report = t(`reports.types.${type}`);
  const dates = `${span.from}_${span.to}`.replaceAll('-', '');
  return pdfDocument(texts, {
    title: t('reports.pdf.title', { report }),
    // She may teach one class two components, and one file would replace the other.
    names: [report, `${classroom.name} ${classroom.component.name}`, span.name ?? dates],
    period: dotted(span.name, spanText(texts, span)),
    classroom,
    unsent,
    ...issue,
    ...content,
  });
}

export const studentColumns = ({ t }, width) => [
  { title: t('reports.number'), width: 30, align: 'center' },
  { title: t('common.student'), width },
];

/** Only the register itself, which the school files under the civil name, sets `withCivilName`. */
export function studentCells(texts, student, report, { withCivilName }) {
  const name = displayName(student);
  const civil =
    withCivilName && name !== student.name && texts.t('reports.civilName', { name: student.name });
  return [student.rollNumber, stacked(name, civil, enrolmentNote(texts, student, report))];
}

export const registerCells = (texts, student, report) =>
  studentCells(texts, student, report, { withCivilName: true });

/** A column with its cells, wide enough that no title, grade or word of a concept is broken. */
export const figureColumn = (title, cells) => ({
  title,
  align: 'center',
  width: Math.min(
    WIDEST_COLUMN,
    widthFor('compact', [title, '000', ...cells.map((cell) => cell.text ?? cell)]),
  ),
  cells,
});

export const figureRows = (names, columns) =>
  names.map((name, row) => [...name, ...columns.map(({ cells }) => cells[row])]);

/** `standing` is undefined in a period that the student had no part in. */
export const resultCell = (texts, rule, standing = { value: null }) => ({
  text: resultText(texts, rule, standing),
  bold: true,
  shaded: standing.belowPass,
});

export const shadingNote = (texts, rule) => passMarkText(texts, rule) && texts.t('reports.results.shaded');
