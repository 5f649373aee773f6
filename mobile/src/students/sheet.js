// What a student's PDF holds. The preview shows these same sections, so nothing is shared that she was not shown.
import { countedWeight, displayName, isComputed } from '@caderneta/core';
import { groupsOf } from '../groups.js';
import { capitalised, dotted } from '../i18n/format.js';
import { briefValue, departureText, yearValueText } from '../periods/wording.js';
import { justifiedText, passMarkText } from '../reports/wording.js';
import { forecastLines, noteTitle, resultDetail, warningText, writtenTexts } from './wording.js';

/** What is private stays out until she asks for it. */
export const FIRST_CHOICES = { civilName: false, warnings: true, noteIds: [] };

const COUNTS = ['marked', 'present', 'absent', 'justified'];
const TITLED_TEXT = [{ width: 150 }, {}];

const figureColumn = (title, width = 90) => ({ title, width, align: 'center' });
const bold = (text) => ({ text, bold: true });
const linesSection = (title, lines) => ({ title, columns: [{}], rows: lines.map((line) => [line]) });

function attendanceSection({ t, format }, { periods, attendance }) {
  const row = (name, counts) => [
    name,
    ...COUNTS.map((count) => String(counts[count])),
    format.percent(counts.percent),
  ];
  const marked = periods.filter((part) => part.attendance.marked > 0);
  return {
    title: t('students.attendance'),
    columns: [
      { title: t('common.period') },
      ...[...COUNTS, 'percent'].map((name) => figureColumn(t(`reports.attendance.${name}`))),
    ],
    rows: [
      ...marked.map((part) => row(part.period.name, part.attendance)),
      row(t('students.sheet.year'), attendance).map(bold),
    ],
  };
}

function absencesSection({ t, format }, { days }) {
  const marks = ['absent', 'justified'];
  const dayText = (date, count) =>
    format.day(date) + (count > 1 ? `\u00a0(${t('students.lessons', { count })})` : '');
  const datesOf = (month, mark) =>
    month
      .filter((day) => day[mark] > 0)
      .map((day) => dayText(day.date, day[mark]))
      .join(', ');
  const missed = days.filter(({ present, marked }) => present < marked);
  return {
    title: t('students.sheet.absences'),
    columns: [
      { title: t('students.sheet.month'), width: 90 },
      ...marks.map((mark) => ({ title: t(`reports.attendance.${mark}`) })),
    ],
    rows: groupsOf(missed, ({ date }) => format.month(date)).map((month) => [
      capitalised(format.monthName(month[0].date)),
      ...marks.map((mark) => datesOf(month, mark)),
    ]),
  };
}

function periodSection(texts, { classroom: { rule }, today }, part) {
  const { t, format } = texts;
  const { period, standing } = part;
  const weighted = isComputed(rule) && rule.formula === 'weightedMean';
  const gradeRow = ({ assessment, value, exempt }) => [
    assessment.title,
    dotted(
      format.day(assessment.date),
      assessment.instrument,
      weighted && t('common.weight', { weight: format.number(countedWeight(rule, assessment.weight)) }),
    ),
    exempt ? t('common.exempt') : briefValue(texts, rule, value),
  ];
  // To a family, a dash beside a test that is still to come would read as a missed one.
  const isListed = ({ assessment, value, exempt, expected }) =>
    value !== null || exempt || (expected && assessment.date <= today);
  const grades = standing.grades.filter(isListed).map(gradeRow);
  const result = [
    bold(t('periods.result')),
    resultDetail(texts, rule, standing),
    bold(yearValueText(texts, rule, part)),
  ];
  return {
    title: dotted(t('students.results'), period.name),
    columns: [{}, { width: 240 }, figureColumn(undefined, 110)],
    rows: grades.length > 0 || part.value !== null ? [...grades, result] : [],
  };
}

/** All that `pdfDocument` takes, but for the teacher. */
export function sheetOf(texts, profile, choices) {
  const { t } = texts;
  const { classroom, student, today, unsent } = profile;
  const { rule } = classroom;
  const name = choices.civilName ? student.name : displayName(student);
  const warnings = choices.warnings ? profile.warnings : [];
  const graded = rule.form === 'descriptive' ? [] : profile.periods.filter(({ standing }) => standing);
  const notes = profile.notes.filter(({ id }) => choices.noteIds.includes(id));
  const sections = [
    linesSection(
      dotted(t('students.sheet.warnings'), profile.current?.period.name),
      warnings.map((warning) => warningText(texts, rule, warning)),
    ),
    attendanceSection(texts, profile),
    absencesSection(texts, profile),
    ...graded.map((part) => periodSection(texts, profile, part)),
    linesSection(t('students.forecast.title'), forecastLines(texts, profile)),
    {
      title: t('students.texts'),
      columns: TITLED_TEXT,
      rows: writtenTexts(texts, profile).map(({ title, text }) => [title, text]),
    },
    {
      title: t('students.notes.title'),
      columns: TITLED_TEXT,
      rows: notes.map((note) => [noteTitle(texts, note), note.text]),
    },
  ];
  return {
    title: dotted(t('students.sheet.title'), name),
    summary: dotted(
      t('students.number', { number: student.rollNumber }),
      departureText(texts, student, today),
    ),
    names: [name, classroom.name, classroom.component.name],
    period: t('students.sheet.year'),
    legend: [
      dotted(passMarkText(texts, rule), justifiedText(texts, rule)),
      `${t('students.sheet.scope')} ${t('periods.year.lastWord')}`,
    ],
    sections: sections.filter(({ rows }) => rows.length > 0),
    classroom,
    today,
    unsent,
  };
}
