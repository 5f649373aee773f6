// The achievement register: for each period its assessments, the grades and results, remarks, and texts in full.
import { DASH, dotted } from '../../i18n/format.js';
import { shownWeight } from '../achievement.js';
import { gradeText, proseOf, remarksText, resultsLegend, skillsText } from '../wording.js';
import {
  figureColumn,
  figureRows,
  registerCells,
  reportDocument,
  resultCell,
  shadingNote,
  stacked,
  studentColumns,
} from './register.js';

// What the names leave of a sheet.
const [UPRIGHT_ROOM, LANDSCAPE_ROOM] = [490, 820];

function figureColumns(texts, rule, { assessments, standings, workings }) {
  const { t, format } = texts;
  const column = (title, cellOf) => figureColumn(title, standings.map(cellOf));
  return [
    ...assessments.map(({ date }, index) =>
      column(stacked(t('reports.results.code', { number: index + 1 }), format.day(date)), ({ grades }) =>
        gradeText(texts, rule, grades[index]),
      ),
    ),
    ...workings.map((field) =>
      column(t(`periods.value.${field}`), (standing) => gradeText(texts, rule, { value: standing[field] })),
    ),
    column(t('reports.results.result'), (standing) => resultCell(texts, rule, standing)),
  ];
}

/** Splits columns into tables, each at most `room` wide. */
function tablesOf(columns, room) {
  const tables = [];
  let left = 0;
  for (const column of columns) {
    if (column.width > left) {
      tables.push([]);
      left = room;
    }
    tables.at(-1).push(column);
    left -= column.width;
  }
  return tables;
}

function planSection(texts, rule, { assessments }) {
  const { t, format } = texts;
  const weighted = assessments.some((assessment) => shownWeight(rule, assessment) !== null);
  const ifWeighted = (item) => (weighted ? [item] : []);
  return {
    title: t('reports.results.assessments'),
    type: 'compact',
    columns: [
      { title: t('reports.number'), width: 30, align: 'center' },
      { title: t('reports.results.assessment') },
      { title: t('common.date'), width: 70, align: 'center' },
      { title: t('reports.results.instrument'), width: 160 },
      ...ifWeighted({ title: t('reports.results.weight'), width: 56, align: 'center' }),
    ],
    rows: assessments.map((assessment, index) => [
      t('reports.results.code', { number: index + 1 }),
      stacked(assessment.title, skillsText(texts, assessment)),
      format.date(assessment.date),
      assessment.instrument,
      ...ifWeighted(format.number(shownWeight(rule, assessment) ?? DASH)),
    ]),
  };
}

function periodSections(texts, report, part, tables) {
  const { rule } = report.classroom;
  const { t } = texts;
  const { period, standings } = part;
  const named = ({ student }) => registerCells(texts, student, report);
  const withoutText = rule.form === 'descriptive' ? [{ title: '', text: DASH }] : [];
  const sections = [
    planSection(texts, rule, part),
    ...tables.map((columns) => ({
      title: t('reports.results.results'),
      type: 'compact',
      columns: [...studentColumns(texts), ...columns],
      rows: figureRows(standings.map(named), columns),
    })),
    {
      title: t('reports.results.texts'),
      columns: [
        ...studentColumns(texts, 140),
        { title: t('reports.results.assessment'), width: 110 },
        { title: t('reports.results.text') },
      ],
      rows: standings.flatMap((standing) => {
        const prose = proseOf(texts, rule, standing);
        return (prose.length > 0 ? prose : withoutText).map(({ title, text }) => [
          ...named(standing),
          title,
          text,
        ]);
      }),
    },
    {
      title: t('reports.results.remarks'),
      type: 'compact',
      columns: [...studentColumns(texts, 200), { title: t('reports.results.remarks') }],
      rows: standings
        .map((each) => [...named(each), remarksText(texts, rule, each)])
        .filter((row) => row.at(-1)),
    },
  ];
  return sections
    .filter(({ rows }) => rows.length > 0)
    .map((section, index) => ({
      ...section,
      title: dotted(period.name, section.title),
      newPage: index === 0,
    }));
}

export function achievementPdf(texts, report, issue) {
  const { rule } = report.classroom;
  const columns = report.parts.map((part) =>
    rule.form === 'descriptive' ? [] : figureColumns(texts, rule, part),
  );
  const landscape = columns.some((each) => tablesOf(each, UPRIGHT_ROOM).length > 1);
  const room = landscape ? LANDSCAPE_ROOM : UPRIGHT_ROOM;
  return reportDocument(texts, 'achievement', report, issue, {
    landscape,
    sections: report.parts.flatMap((part, n) =>
      periodSections(texts, report, part, tablesOf(columns[n], room)),
    ),
    legend: [...resultsLegend(texts, report), shadingNote(texts, rule)],
  });
}
