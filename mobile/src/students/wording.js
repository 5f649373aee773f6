// How a student's warnings, forecast, texts and notes are put in words, on screens and in files alike.
import { MINIMUM_ATTENDANCE } from '@caderneta/core';
import { dotted } from '../i18n/format.js';
import { outlookText, valuesText } from '../periods/wording.js';
import { proseOf } from '../reports/wording.js';

export const WARNING_LOOKS = {
  absenceRun: { tone: 'bad', icon: 'calendar-remove-outline' },
  lowAttendance: { tone: 'bad', icon: 'alert-outline' },
  monthAbsences: { tone: 'waiting', icon: 'calendar-alert' },
  belowPass: { tone: 'waiting', icon: 'trending-down' },
};

const WORDINGS = {
  absenceRun: ({ format }, rule, { days, from, to }) => [
    'absenceRun',
    { days, from: format.day(from), to: format.day(to) },
  ],
  lowAttendance: ({ format }, rule, { scope, percent }) => [
    `${scope}Attendance`,
    { percent: format.percent(percent), minimum: MINIMUM_ATTENDANCE },
  ],
  monthAbsences({ t, format }, rule, { months }) {
    const share = ({ month, percent }) =>
      t('students.shareOfMonth', { percent: format.percent(percent), month: format.monthName(month) });
    return ['monthAbsences', { months: format.list(months.map(share)) }];
  },
  belowPass: ({ format }, rule, { value, partial }) => [
    partial ? 'belowPassSoFar' : 'belowPass',
    { value: format.grade(rule, value), passMark: format.grade(rule, rule.passMark) },
  ],
};

/** One of core's warnings as a phrase. `short` is for a cell of a table. */
export function warningText(texts, rule, warning, { short = false } = {}) {
  const [name, params] = WORDINGS[warning.kind](texts, rule, warning);
  return texts.t(short ? `students.shortWarning.${name}` : `students.warning.${name}`, params);
}

/** What stands behind a period's result: Calculado 5,0 · Recuperação 7,0 · Incompleto: 1 de 2. */
export function resultDetail(texts, rule, standing) {
  const { value, graded, expected } = standing;
  const flags = ['incomplete', 'capped', 'needsOverride'].filter((flag) => value !== null && standing[flag]);
  return dotted(
    valuesText(texts, rule, standing),
    ...flags.map((flag) => texts.t(`periods.flag.${flag}`, { graded, expected })),
  );
}

/** The year's average, then what it still asks for. Empty where there is no average. */
export function forecastLines(texts, { classroom: { rule }, year }) {
  const { t, format } = texts;
  if (year.average === null) return [];
  return [
    t(year.provisional ? 'students.forecast.averageSoFar' : 'students.forecast.average', {
      value: format.grade(rule, year.average),
    }),
    outlookText(texts, rule, year.outlook),
    year.ifKept?.left.length > 0 && dotted(t('periods.year.ifKept'), outlookText(texts, rule, year.ifKept)),
  ].filter(Boolean);
}

/** The year's descriptive texts, as `{ title, text }`. */
export const writtenTexts = (texts, { classroom: { rule }, periods }) =>
  periods
    .filter(({ standing }) => standing)
    .flatMap(({ period, standing }) =>
      proseOf(texts, rule, standing).map(({ title, text }) => ({ title: dotted(period.name, title), text })),
    );

export const noteTitle = ({ t, format }, { date, period }) =>
  period
    ? t('students.notes.ofOverride', { period: period.name })
    : t('students.notes.ofLesson', { date: format.date(date) });
