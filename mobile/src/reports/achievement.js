// The figures of the achievement report. A period's result is always that of the whole period: one worked out
// from the assessments of a date range would be a number that no other screen shows.
import {
  assessmentsOf,
  countedWeight,
  gradeDecimals,
  isComputed,
  isNumeric,
  isUnderWay,
  standingsOf,
} from '@caderneta/core';
import { hasUnsentGrades } from './records.js';
import { isInSpan, periodsIn } from './span.js';

const BANDS = 10;

/** The weight as the formula counts it; null where the rule has no weights. */
export function shownWeight(rule, { weight }) {
  if (rule.formula === 'weightedMean') return countedWeight(rule, weight);
  return rule.weighted ? (weight ?? null) : null;
}

/** Where the bands begin. One begins at the pass mark, so that no bar holds both passes and fails. */
function bandStarts(rule) {
  const { min, max, step, passMark } = rule;
  const width = Math.max(1, Math.round((max - min) / BANDS / step)) * step;
  const count = Math.round((max - min) / width) + 1;
  const starts = Array.from({ length: count }, (_, n) =>
    Number((min + n * width).toFixed(gradeDecimals(rule))),
  );
  return [...new Set([...starts.filter((from) => from <= max), passMark ?? min])].sort((a, b) => a - b);
}

/** How many results there are of each concept, or in each band of grades: `{ from, count }`. */
export function spreadOf(rule, values) {
  const starts = isNumeric(rule) ? bandStarts(rule) : rule.concepts;
  const bandOf = (value) =>
    isNumeric(rule) && typeof value === 'number'
      ? (starts.findLast((from) => from <= value) ?? starts[0])
      : value;
  const bands = values.map(bandOf);
  return starts.map((from) => ({ from, count: bands.filter((band) => band === from).length }));
}

const cutsPeriod = (span, period) => span.from > period.startDate || span.to < period.endDate;

function periodPart(classroom, records, span, period) {
  const isListed = (assessment) => isInSpan(span, assessment.date) || !cutsPeriod(span, period);
  const standings = standingsOf({ classroom, period, ...records }).map((standing) => ({
    ...standing,
    grades: standing.grades.filter(({ assessment }) => isListed(assessment)),
  }));
  const has = (field) => standings.some((standing) => standing[field] !== null);
  // Where nothing is computed, `override` is her plain entry, and no adjustment.
  const computed = isComputed(classroom.rule);
  const adjustments = (computed ? ['recovery', 'override'] : ['recovery']).filter(has);
  return {
    period,
    assessments: assessmentsOf(period.id, records.assessments).filter(isListed),
    standings,
    // The fields that lead to the result, where they can differ from it.
    workings: computed && adjustments.length > 0 ? ['computed', ...adjustments] : adjustments,
    hasResults: has('value'),
  };
}

/** Everyone in any of the parts' lists, with a standing or undefined for each part. */
const standingsByStudent = (classroom, parts) =>
  classroom.students
    .map((student) => ({
      student,
      standings: parts.map((part) => part.standings.find((standing) => standing.student.id === student.id)),
    }))
    .filter(({ standings }) => standings.some(Boolean));

export const hasPartialResults = ({ period, standings }, today) =>
  standings.some((standing) => standing.value !== null && isUnderWay(period, standing, today));

/** `parts` has one entry for each period of the span that has anything to show; `underWay` may be one's period. */
export function achievementReport(classroom, records, span, today) {
  const periods = periodsIn(classroom, span);
  const parts = periods
    .map((period) => periodPart(classroom, records, span, period))
    .filter((part) => part.assessments.length > 0 || (part.hasResults && !cutsPeriod(span, part.period)));
  return {
    classroom,
    span,
    parts,
    rows: standingsByStudent(classroom, parts),
    cut: parts.some(({ period }) => cutsPeriod(span, period)),
    underWay: parts.find((part) => hasPartialResults(part, today))?.period,
    unsent: hasUnsentGrades(records, periods),
    empty: parts.length === 0,
  };
}
