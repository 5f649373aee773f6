// The class council's sheet: one line a student, so that a class fits on one page.
import { warningText } from '../../students/wording.js';
import { councilLegend, lessonCountText } from '../wording.js';
import { sum } from './grid.js';
import {
  figureColumn,
  figureRows,
  reportDocument,
  resultCell,
  shadingNote,
  studentCells,
  studentColumns,
} from './register.js';

// With long concepts, the figures would leave too little of an upright sheet for names and warnings.
const UPRIGHT_ROOM = 400;
const MOST_PERIODS_NAMED = 2;

export function councilPdf(texts, report, issue) {
  const { t, format } = texts;
  const { rule } = report.classroom;
  const column = (title, cellOf) => figureColumn(title, report.rows.map(cellOf));
  const numbered = report.periods.length > MOST_PERIODS_NAMED;
  const results = report.periods.map(({ name }, place) =>
    column(numbered ? t('reports.council.nthPeriod', { place: place + 1 }) : name, ({ standings }) =>
      resultCell(texts, rule, standings[place]),
    ),
  );
  if (report.withAverage) {
    results.push(column(t('reports.council.average'), ({ average }) => resultCell(texts, rule, average)));
  }
  const attendance = [
    column(t('attendance.letter.absent'), (row) => row.absent),
    column(t('attendance.letter.justified'), (row) => row.justified),
    column(t('common.period'), (row) => ({ text: format.percent(row.percent), bold: true })),
    column(t('reports.council.year'), (row) => format.percent(row.yearPercent)),
  ];
  const figures = [...results, ...attendance];
  const warnings = {
    title: t('reports.council.warnings'),
    cells: report.rows.map((row) =>
      row.warnings.map((each) => warningText(texts, rule, each, { short: true })).join('; '),
    ),
  };
  const names = report.rows.map(({ student }) =>
    studentCells(texts, student, report, { withCivilName: false }),
  );
  const groups = [
    { text: t('students.byPeriod'), span: 2 + results.length, align: 'right' },
    { text: t('reports.attendance.percent'), span: attendance.length },
    '',
  ];
  const signs = ['absent', 'justified'].map(
    (mark) => `(${t(`attendance.letter.${mark}`)}) ${t(`attendance.mark.${mark}`)}.`,
  );
  return reportDocument(texts, 'council', report, issue, {
    title: t('reports.types.council'),
    summary: lessonCountText(texts, report),
    landscape: sum(figures.map(({ width }) => width)) > UPRIGHT_ROOM,
    sections: [
      {
        type: 'compact',
        above: [groups],
        columns: [...studentColumns(texts), ...figures, warnings],
        rows: figureRows(names, [...figures, warnings]),
      },
    ],
    // As one paragraph, which leaves more of the page to the students.
    legend: [[...signs, shadingNote(texts, rule), ...councilLegend(texts, report)].join(' ')],
  });
}
