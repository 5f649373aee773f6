// How a period result and the year's forecast are put in words.
import { allowsRecovery, formOf, gradeDecimals, isComputed, isEnrolledOn, workingOf } from '@caderneta/core';
import { enrolmentText } from '../classes/wording.js';
import { DASH, dotted } from '../i18n/format.js';

/** A grade or result where there is no room for a whole text. */
export function briefValue({ t, format }, rule, value) {
  const isText = typeof value === 'string' && (formOf(rule) === 'descriptive' || value.length > 40);
  return isText ? t('periods.written') : format.grade(rule, value);
}

/** 8,0 · — · Dispensado. Empty where it would be all dashes. */
export function gradesText(texts, rule, { grades }) {
  const worded = grades.map(({ exempt, value }) =>
    exempt ? texts.t('common.exempt') : briefValue(texts, rule, value),
  );
  return worded.every((text) => text === DASH) ? '' : dotted(...worded);
}

/** Where the value that counts is not simply the computed one, all that there are: Calculado 5,0 · Recuperação 7,0. */
export function valuesText(texts, rule, standing) {
  const names = isComputed(rule) ? ['computed', 'recovery', 'override'] : ['recovery'];
  const present = names.filter((name) => standing[name] !== null);
  if (present.every((name) => name === 'computed')) return '';
  return dotted(
    ...present.map(
      (name) => `${texts.t(`periods.value.${name}`)}\u00a0${briefValue(texts, rule, standing[name])}`,
    ),
  );
}

const FLAGS = [
  { name: 'needsOverride', tone: 'bad', icon: 'pencil-outline' },
  { name: 'misfit', tone: 'bad', icon: 'alert-circle-outline' },
  { name: 'reopened', tone: 'waiting', icon: 'restore' },
  { name: 'overrideStale', tone: 'waiting', icon: 'alert-outline' },
  { name: 'incomplete', tone: 'waiting', icon: 'circle-half-full' },
  { name: 'belowPass', tone: 'bad', icon: 'trending-down' },
];

/** Badge props, each with a `name`, for all that is flagged in a standing. */
export const flagsOf = ({ t }, standing) =>
  FLAGS.filter(({ name }) => standing[name]).map((flag) => ({
    ...flag,
    label: t(`periods.flag.${flag.name}`, { graded: standing.graded, expected: standing.expected }),
  }));

/** Média ponderada · aprovação com 6,0 · com recuperação */
export const ruleText = ({ t, format }, rule) =>
  dotted(
    t(isComputed(rule) ? `classes.formula.${rule.formula}` : 'periods.youEnter'),
    formOf(rule) === 'numeric' &&
      rule.passMark !== null &&
      t('periods.passMark', { value: format.grade(rule, rule.passMark) }),
    allowsRecovery(rule) && t('periods.withRecovery'),
  );

/** The arithmetic for `[{ value, weight }]`, then a line for the rounding and one for the cap where they acted. */
export function workingLines({ t, format }, rule, grades) {
  const working = workingOf(rule, grades);
  if (!working) return [];
  const { terms, divisor, quotient, cut, rounded, capped, value } = working;
  const grade = (number) => format.grade(rule, number);
  const weighted = terms.some(({ weight }) => weight !== 1);
  const added = terms
    .map((term) => grade(term.value) + (weighted ? `\u00a0×\u00a0${format.number(term.weight)}` : ''))
    .join(' + ');
  const dividend = terms.length > 1 ? `(${added})` : added;
  const exact = cut ? `${format.number(quotient, gradeDecimals(rule) + 2)}…` : grade(quotient);
  return [
    `${divisor === null ? added : `${dividend} ÷\u00a0${format.number(divisor)}`} =\u00a0${exact}`,
    (cut || rounded !== quotient) &&
      t('periods.rounded', { exact, rounded: grade(rounded), step: format.number(rule.step) }),
    capped && t('periods.capped', { rounded: grade(rounded), max: grade(value) }),
  ].filter(Boolean);
}

/** Precisa de 7,4 no 3º trimestre. Empty where there is no outlook. */
export function outlookText({ t, format }, rule, outlook) {
  if (!outlook) return '';
  return t(`periods.outlook.${outlook.status}`, {
    count: outlook.left.length,
    period: outlook.left[0]?.name,
    needed: format.grade(rule, outlook.needed),
    max: format.grade(rule, rule.max),
  });
}

/** One period's result in the year: 5,0, or 5,0 (parcial) while it is under way. */
export function yearValueText(texts, rule, { value, phase }) {
  if (value === null) return DASH;
  const text = briefValue(texts, rule, value);
  return phase === 'underWay' ? texts.t('periods.year.partial', { value: text }) : text;
}

/** Transferido em 10/04, for one who has left by `date`; otherwise empty. */
export const departureText = (texts, student, date) =>
  isEnrolledOn(student, date) ? '' : enrolmentText(texts, student, date);
