// A period as an Excel 97-2003 (BIFF8) file: the results, and the plan and rule to calculate them with.
import {
  assessmentsOf,
  attendanceOf,
  cleanText,
  daysBetween,
  decimalsToShow,
  displayName,
  standingsOf,
} from '@caderneta/core';
import { classTitle, ruleFacts } from '../classes/wording.js';
import { shownWeight } from './achievement.js';
import { fileName } from './fileName.js';
import { hasUnsentGrades, hasUnsentLessons, lessonsIn } from './records.js';
import { periodSpan } from './span.js';
import { leavingNote } from './wording.js';

// In UTF-16 units: 2,000 emoji, the most that she can type. A little over it, the writer hangs.
const LONGEST_CELL = 4000;
const SPREADSHEET_EPOCH = '1899-12-30';

export function exportReport(classroom, records, period) {
  const span = periodSpan(period);
  const lessons = lessonsIn(records, span);
  const assessments = assessmentsOf(period.id, records.assessments);
  return {
    classroom,
    span,
    assessments,
    rows: standingsOf({ classroom, period, ...records }).map(({ student, grades }) => ({
      student,
      grades,
      percent: attendanceOf(classroom.rule, student, lessons).percent,
    })),
    unsent: hasUnsentLessons(records, span) || hasUnsentGrades(records, [period]),
    empty: assessments.length === 0,
  };
}

const numberCell = (v, decimals) => ({ t: 'n', v, z: decimals > 0 ? `0.${'0'.repeat(decimals)}` : '0' });

// As a serial number: the library would turn a Date into one through the phone's time zone.
const dateCell = (date) => ({ t: 'n', v: daysBetween(SPREADSHEET_EPOCH, date), z: 'dd/mm/yyyy' });

/** Equal titles are numbered, so that a lookup by title finds each assessment. Lookups ignore case. */
function columnTitles(assessments) {
  const taken = new Set();
  return assessments.map(({ title }) => {
    let unique = title;
    for (let copy = 2; taken.has(unique.toLowerCase()); copy += 1) unique = `${title} (${copy})`;
    taken.add(unique.toLowerCase());
    return unique;
  });
}

function resultRows(texts, { classroom: { rule }, span, assessments, rows }) {
  const { t } = texts;
  function gradeCell({ value, exempt }) {
    if (exempt) return t('common.exempt');
    return typeof value === 'number' ? numberCell(value, decimalsToShow(rule, value)) : value;
  }
  function nameCell(student) {
    const left = leavingNote(texts, student, span);
    return left ? `${displayName(student)} (${left})` : displayName(student);
  }
  return [
    [t('reports.export.name'), ...columnTitles(assessments), t('reports.export.attendance')],
    ...rows.map(({ student, grades, percent }) => [
      nameCell(student),
      ...grades.map(gradeCell),
      percent === null ? null : numberCell(percent, 1),
    ]),
  ];
}

function planRows(texts, { classroom, span, assessments }) {
  const { t } = texts;
  const { rule } = classroom;
  const titles = columnTitles(assessments);
  const asNumber = ([label, text]) => [
    label,
    label === t('classes.facts.passMark')
      ? numberCell(rule.passMark, decimalsToShow(rule, rule.passMark))
      : text,
  ];
  return [
    [
      t('reports.results.assessment'),
      t('common.date'),
      t('reports.results.instrument'),
      t('reports.results.weight'),
    ],
    ...assessments.map((assessment, index) => [
      titles[index],
      dateCell(assessment.date),
      assessment.instrument || null,
      shownWeight(rule, assessment),
    ]),
    [],
    [t('common.class'), classTitle(classroom)],
    [t('common.period'), span.name],
    ...ruleFacts(texts, rule).map(asNumber),
  ];
}

/** A longer text, which only the school system can hold, goes on in rows added to `overflow`. */
function fitTexts(rows, overflow) {
  function fit(cell) {
    if (typeof cell !== 'string' || cell.length <= LONGEST_CELL) return cell;
    const start = cleanText(cell.slice(0, LONGEST_CELL));
    const row = [`[…${overflow.length + 1}]`];
    overflow.push(row);
    row.push(fit(cell.slice(start.length)));
    return start + row[0];
  }
  return rows.map((cells) => cells.map(fit));
}

export const spreadsheetName = ({ classroom, span }, today) =>
  fileName([classroom.name, span.name], today, 'xls');

/** Gives what `files.share` takes. */
export async function spreadsheetFile(texts, report, today) {
  // On demand: the library is large, and most days she exports nothing. This build of it leaves out the old
  // code pages, which only reading needs.
  const { utils, write } = await import('xlsx/xlsx.mjs');
  const { t } = texts;
  const book = utils.book_new();
  const addSheet = (name, rows, widths) =>
    utils.book_append_sheet(
      book,
      { ...utils.aoa_to_sheet(rows), '!cols': widths.map((wch) => ({ wch })) },
      t(name),
    );

  const overflow = [];
  const [results, plan] = [resultRows, planRows].map((rowsOf) => fitTexts(rowsOf(texts, report), overflow));
  const least = report.classroom.rule.form === 'descriptive' ? 60 : 12;
  const widths = columnTitles(report.assessments).map((title) =>
    Math.max(least, Math.min(title.length + 2, 40)),
  );
  addSheet('reports.export.resultsSheet', results, [44, ...widths, 14]);
  addSheet('reports.export.planSheet', [...plan, ...overflow], [36, 22, 22, 8]);
  return {
    name: spreadsheetName(report, today),
    // Without the shared string table, the library silently cuts each text at 255 characters.
    bytes: new Uint8Array(write(book, { bookType: 'biff8', bookSST: true, type: 'array' })),
    mimeType: 'application/vnd.ms-excel',
    uti: 'com.microsoft.excel.xls',
    title: t('reports.export.title'),
  };
}
