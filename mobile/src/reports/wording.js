// How a report's figures are put in words, on screen and on paper alike.
import { countMarks, displayName, isComputed, isNumeric } from '@caderneta/core';
import { enrolmentText, formulaText } from '../classes/wording.js';
import { dotted } from '../i18n/format.js';
import { valuesText } from '../periods/wording.js';

const LONGEST_IN_A_CELL = 6;
const REMARKED = ['overrideStale', 'capped', 'needsOverride', 'misfit'];

export const spanText = ({ t, format }, { from, to }) =>
  t('common.range', { from: format.date(from), to: format.date(to) });

/** Transferido em 10/04, or nothing for one who is still in the class. */
export function leavingNote(texts, student, { to }) {
  const hasLeft = student.status !== 'active' || (student.activeTo !== null && student.activeTo < to);
  return hasLeft ? enrolmentText(texts, student, student.activeFrom) : '';
}

/** Why a student was not there for all that a report covers, if so. */
export function enrolmentNote(texts, student, { classroom, span }) {
  const joinedLate =
    student.activeFrom > span.from &&
    classroom.students.some(({ activeFrom }) => activeFrom < student.activeFrom);
  return dotted(joinedLate && enrolmentText(texts, student, span.from), leavingNote(texts, student, span));
}

export const civilNamesNote = ({ t }, { rows }) =>
  rows.some(({ student }) => displayName(student) !== student.name) ? t('reports.withCivilNames') : '';

/** `key` words `{ present, marked }`. A lesson that the office entered may have no marks, which is not 0 of 0. */
export function presentText({ t }, key, students, lesson) {
  const counts = countMarks(students, lesson);
  return counts.marked > 0 ? t(key, counts) : t('reports.lessons.noRollCall');
}

export const justifiedText = ({ t }, rule) =>
  t(
    rule.justifiedCountsAsPresent
      ? 'reports.attendance.justifiedPresent'
      : 'reports.attendance.justifiedAbsent',
  );

export const lessonCountText = ({ t }, { given, planned }) =>
  t('reports.attendance.given', { given, planned });

export const skillsText = ({ t }, { skills }) =>
  skills?.length > 0 ? t('reports.lessons.skills', { codes: skills.join(', ') }) : '';

export const passMarkText = ({ t, format }, rule) =>
  isNumeric(rule) && rule.passMark !== null
    ? t('reports.results.passMark', { value: format.grade(rule, rule.passMark) })
    : '';

/** A text that needs room of its own, as also one kept from before a change of rule. */
const isProse = (rule, value) =>
  typeof value === 'string' &&
  (rule.form === 'descriptive' || (!rule.concepts.includes(value) && value.length > LONGEST_IN_A_CELL));

/** A grade or a result, short enough for a table's cell. */
export function gradeText({ t, format }, rule, { value, exempt }) {
  if (exempt) return t('reports.results.exemptShort');
  return isProse(rule, value) ? t('reports.results.seeText') : format.grade(rule, value);
}

/** With a star where grades that it should be worked out from are missing. */
export const resultText = (texts, rule, standing) =>
  `${gradeText(texts, rule, standing)}${isProvisional(standing) ? '*' : ''}`;

export const isProvisional = ({ value, source, incomplete, needsOverride }) =>
  value !== null && source !== 'override' && (incomplete || needsOverride);

/** What the figures alone do not say about a result, an override's note included. */
export function remarksText(texts, rule, standing) {
  const { t } = texts;
  const { source } = standing;
  const adjusted = source === 'recovery' || (source === 'override' && isComputed(rule));
  const flags = dotted(
    valuesText(texts, rule, standing),
    adjusted && t(`periods.source.${source}`),
    ...REMARKED.map((flag) => standing[flag] && t(`periods.flag.${flag}`)),
  );
  return [flags, standing.overrideNote].filter(Boolean).join('\n');
}

/** A student's written texts in a period, as `{ title, text }`. */
export function proseOf({ t, format }, rule, standing) {
  const descriptive = rule.form === 'descriptive';
  const grades = standing.grades.map(({ assessment, value, exempt }) => ({
    title: dotted(assessment.title, format.day(assessment.date)),
    value: exempt && descriptive ? t('common.exempt') : value,
  }));
  return [...grades, { title: t('reports.results.periodResult'), value: standing.value }]
    .filter(({ value }) => (descriptive ? value !== null : isProse(rule, value)))
    .map(({ title, value }) => ({ title, text: format.grade(rule, value) }));
}

export function resultsLegend(texts, { classroom: { rule }, cut, underWay }) {
  const { t } = texts;
  const signs = [t('reports.results.legend'), ...(isComputed(rule) ? [t('reports.results.star')] : [])];
  return [
    rule.form !== 'descriptive' && `${dotted(formulaText(texts, rule), passMarkText(texts, rule))}.`,
    rule.form !== 'descriptive' && signs.join(' '),
    underWay && isComputed(rule) && t('reports.results.underWay', { period: underWay.name }),
    cut && t('reports.results.cut'),
  ].filter(Boolean);
}

export function councilLegend(texts, report) {
  const { t } = texts;
  const { rule } = report.classroom;
  return [
    ...resultsLegend(texts, report),
    report.underWay && isComputed(rule) && rule.formula === 'sum' && t('reports.council.stillAdding'),
    report.withAverage && `${t('reports.council.aboutAverage')} ${t('periods.year.lastWord')}`,
    rule.form === 'descriptive' && t('reports.council.seeTexts'),
    justifiedText(texts, rule),
    t('students.passOn'),
  ].filter(Boolean);
}
