// The achievement report on screen: the spread of results, then each student's result and grades.
import { isBelowPass, isNumeric } from '@caderneta/core';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { CardList } from '../ui/Card.jsx';
import { Table } from '../ui/Table.jsx';
import { spreadOf } from './achievement.js';
import { gradeCell, gradeWidth, standingCell, studentRow } from './cells.js';
import { shortConcept } from './concepts.js';
import { ChartCard, ConceptKey, Legend } from './parts.jsx';
import { NotesCard, StudentNotes } from './StudentNotes.jsx';
import { passMarkText, proseOf, remarksText, resultsLegend } from './wording.js';

const TITLE_WIDTH = 96;

export function AchievementView({ report, header }) {
  const texts = useTexts();
  const { t } = texts;
  const noted = report.rows.map((row) => ({ student: row.student, notes: notesOf(texts, report, row) }));
  const legend = <Legend notes={resultsLegend(texts, report)} />;
  if (report.classroom.rule.form === 'descriptive') {
    return (
      <CardList
        data={noted}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item }) => <StudentNotes report={report} {...item} />}
        header={header}
        footer={legend}
        initialNumToRender={4}
        windowSize={5}
      />
    );
  }
  return (
    <Table
      label={t('reports.types.achievement')}
      corner={t('common.student')}
      columns={columnsOf(texts, report)}
      rows={report.rows.map((row) => studentRow(texts, row.student, report, cellsOf(texts, report, row)))}
      header={
        <>
          {header}
          <Spread rule={report.classroom.rule} part={report.parts.findLast((part) => part.hasResults)} />
          <ConceptKey rule={report.classroom.rule} />
        </>
      }
      footer={
        <>
          {legend}
          <NotesCard title={t('reports.results.remarks')} report={report} rows={noted} />
        </>
      }
    />
  );
}

// Results come first, since on a phone only the first columns show without scrolling.
function columnsOf({ t, format }, { classroom, parts }) {
  const width = gradeWidth(classroom.rule);
  const periodName = ({ period }) => (parts.length > 1 ? period.name : undefined);
  const column = (title, detail) => ({
    title,
    detail,
    width: Math.max(width, TITLE_WIDTH),
    label: dotted(title, detail),
  });
  return [
    ...parts.map((part) => ({ title: periodName(part) ?? t('reports.results.result'), width })),
    ...parts.flatMap((part) => [
      ...part.assessments.map(({ title, date }) => column(title, format.day(date))),
      ...part.workings.map((field) => column(t(`periods.value.${field}`), periodName(part))),
    ]),
  ];
}

function cellsOf(texts, { classroom: { rule }, parts }, { standings }) {
  const cell = (grade) => gradeCell(texts, rule, grade ?? { value: null });
  return [
    ...standings.map((standing) => standingCell(texts, rule, standing)),
    ...parts.flatMap(({ assessments, workings }, place) => [
      ...assessments.map((_, index) => cell(standings[place]?.grades[index])),
      ...workings.map((field) => cell({ value: standings[place]?.[field] ?? null })),
    ]),
  ];
}

const notesOf = (texts, { classroom: { rule }, parts }, { standings }) =>
  standings.flatMap((standing, place) =>
    (standing ? [...proseOf(texts, rule, standing), { text: remarksText(texts, rule, standing) }] : [])
      .filter(({ text }) => text)
      .map(({ title, text }) => ({
        title: dotted(parts.length > 1 && parts[place].period.name, title),
        text,
      })),
  );

function Spread({ rule, part }) {
  const texts = useTexts();
  const { t, format } = texts;
  if (!part) return null;
  const values = part.standings.map(({ value }) => value).filter((value) => value !== null);
  const bands = spreadOf(rule, values);
  const bars = bands.map(({ from, count }) => ({
    label: isNumeric(rule) ? format.number(from) : shortConcept(rule, from),
    spoken: isNumeric(rule) ? t('reports.results.band', { value: format.number(from) }) : from,
    value: count,
    text: String(count),
    tone: isBelowPass(rule, from) ? 'waiting' : 'navy',
  }));
  const passMark = passMarkText(texts, rule);
  const below = part.standings.filter(({ belowPass }) => belowPass).length;
  return (
    <ChartCard
      title={dotted(t('reports.results.spread'), part.period.name)}
      detail={passMark && t('reports.results.belowPassCount', { below, total: values.length })}
      bars={bars}
      max={Math.max(...bands.map(({ count }) => count))}
      reference={
        passMark
          ? { label: passMark, before: bands.findIndex(({ from }) => from === rule.passMark) }
          : undefined
      }
    />
  );
}
