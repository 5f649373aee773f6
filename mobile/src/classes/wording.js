// How a class, its rule and its students' enrolment are put in words, on screens and in files alike.
import { isComputed } from '@caderneta/core';
import { dotted } from '../i18n/format.js';

/** Turma 82 · Matemática */
export const classTitle = (classroom) => dotted(classroom.name, classroom.component.name);

// Numeric, so that Turma 82 comes before Turma 101.
const names = new Intl.Collator('pt-BR', { numeric: true });
export const bySchoolAndName = (a, b) =>
  names.compare(a.school.name, b.school.name) || names.compare(classTitle(a), classTitle(b));

/** 0 a 10, de 0,5 em 0,5 */
export const scaleText = ({ t, format }, rule) =>
  t('classes.scale', {
    min: format.number(rule.min),
    max: format.number(rule.max),
    step: format.number(rule.step),
  });

export const formulaText = ({ t }, rule) =>
  t(`classes.formula.${isComputed(rule) ? rule.formula : 'manual'}`);

/** `[label, value]` for each thing that the rule sets. */
export function ruleFacts(texts, rule) {
  const { t, format } = texts;
  const yesOrNo = (yes) => t(yes ? 'common.yes' : 'common.no');
  const numeric = rule.form === 'numeric';
  return Object.entries({
    form: t(`classes.form.${rule.form}`),
    scale: numeric && scaleText(texts, rule),
    concepts: rule.form === 'concept' && rule.concepts.join(', '),
    formula: formulaText(texts, rule),
    passMark: numeric && rule.passMark !== null && format.grade(rule, rule.passMark),
    weighted: numeric && yesOrNo(rule.weighted),
    recovery: isComputed(rule) && yesOrNo(rule.recovery),
    instruments: rule.instruments.join(', '),
    justified: t(rule.justifiedCountsAsPresent ? 'classes.countsAsPresent' : 'classes.countsAsAbsent'),
  })
    .filter(([, value]) => value)
    .map(([name, value]) => [t(`classes.facts.${name}`), value]);
}

/** Why a student is not in the class on `date`: Transferido em 10/04. */
export function enrolmentText({ t, format }, student, date) {
  if (date < student.activeFrom) return t('classes.enrolment.from', { date: format.day(student.activeFrom) });
  if (student.activeTo === null) return t(`classes.enrolment.${student.status}`);
  return t(`classes.enrolment.${student.status}On`, { date: format.day(student.activeTo) });
}
