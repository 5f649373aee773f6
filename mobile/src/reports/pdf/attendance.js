// The attendance register: students by lessons, on its side, as in the paper book.
import { isEnrolledOn, markOf, MARKS } from '@caderneta/core';
import { groupsOf } from '../../groups.js';
import { capitalised } from '../../i18n/format.js';
import { monthOf } from '../attendance.js';
import { justifiedText, lessonCountText } from '../wording.js';
import { registerCells, reportDocument, studentColumns } from './register.js';

const LESSONS_A_PAGE = 40;
const LESSONS_UNDER_A_MONTH_NAME = 4;
const NOT_ENROLLED = '–';

// A dot for present, as on paper, lets the absences stand out.
const signOf = ({ t }, mark) => (mark === 'present' ? '•' : t(`attendance.letter.${mark}`));

const inGroups = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, n) => items.slice(n * size, (n + 1) * size));

/** As much of a month's name as fits over its lessons. */
function monthCell({ format }, { length, 0: { date } }) {
  const name = capitalised(format.monthName(date));
  if (length >= LESSONS_UNDER_A_MONTH_NAME) return { text: name, span: length };
  return { text: length > 1 ? name.slice(0, 3) : date.slice(5, 7), span: length };
}

function lessonsSection(texts, report, lessons) {
  const { t, format } = texts;
  const marks = Object.fromEntries(
    MARKS.map((mark) => [mark, { text: signOf(texts, mark), bold: mark !== 'present' }]),
  );
  const markCell = (student, lesson) =>
    marks[markOf(student, lesson)] ??
    (isEnrolledOn(student, lesson.date) ? '' : { text: NOT_ENROLLED, shaded: true });
  const centred = (title, width) => ({ title, width, align: 'center' });
  const unused = Array(LESSONS_A_PAGE - lessons.length).fill('');
  const rest = unused.length > 0 ? [{ text: '', span: unused.length }] : [];
  return {
    type: 'dense',
    newPage: true,
    above: [
      [
        { text: t('reports.attendance.monthAndDay'), span: 2, align: 'right' },
        ...groupsOf(lessons, monthOf).map((month) => monthCell(texts, month)),
        ...rest,
        { text: t('reports.attendance.totals'), span: 4 },
      ],
    ],
    columns: [
      ...studentColumns(texts),
      ...[...lessons.map(({ date }) => date.slice(8)), ...unused].map((day) => centred(day, 16)),
      centred(t('reports.attendance.marked'), 48),
      centred(marks.absent.text, 24),
      centred(marks.justified.text, 24),
      centred(t('reports.attendance.percentShort'), 46),
    ],
    rows: report.rows.map(({ student, marked, absent, justified, percent }) => [
      ...registerCells(texts, student, report),
      ...lessons.map((lesson) => markCell(student, lesson)),
      ...rest,
      marked,
      absent,
      justified,
      { text: format.percent(percent), bold: true },
    ]),
  };
}

export function attendancePdf(texts, report, issue) {
  const { t } = texts;
  return reportDocument(texts, 'attendance', report, issue, {
    landscape: true,
    summary: lessonCountText(texts, report),
    sections: inGroups(report.lessons, LESSONS_A_PAGE).map((lessons) =>
      lessonsSection(texts, report, lessons),
    ),
    legend: [
      [
        ...MARKS.map((mark) => `(${signOf(texts, mark)}) ${t(`attendance.mark.${mark}`)}`),
        `(${NOT_ENROLLED}) ${t('reports.attendance.notEnrolled')}`,
        t('reports.attendance.blank'),
        justifiedText(texts, report.classroom.rule),
      ].join('. '),
    ],
  });
}
