// A class's assessments, their results, and the results of the trimesters that have ended.
import {
  addDays,
  asSubmitted,
  isComputed,
  isEnrolledOn,
  resultField,
  standingOf,
  withOverride,
  withRecovery,
} from '@caderneta/core';
import { assessmentRecord, periodResultRecord, resultRecord } from '../records.js';
import { isIllOn, topicOn } from './lessons.js';
import { descriptiveText, OVERRIDE_NOTE } from './texts.js';

const TITLES = { Prova: 'Prova de', Trabalho: 'Trabalho sobre', Seminário: 'Seminário sobre' };

// Under `sum`, a trimester's three assessments share the maximum between them.
const SUM_SHARES = [0.3, 0.3, 0.4];

const onStep = (rule, value) => Number((Math.round(value / rule.step) * rule.step).toFixed(2));

function gradeOf({ rule, random }, { student, level }, share = 1) {
  const shown = Math.min(1, level + (random.next() - 0.5) * 0.2);
  if (rule.form === 'descriptive') return descriptiveText(random, student, shown);
  if (rule.form === 'concept') return rule.concepts[Math.min(3, Math.floor((1 - shown) / 0.14))];
  return onStep(rule, shown * share * rule.max);
}

function assessmentOn(context, period, date, place, isLast) {
  const { classId, rule, random } = context;
  const topic = topicOn(context, date);
  const instrument = rule.instruments[isLast ? 0 : (place + 1) % rule.instruments.length];
  const worth = rule.formula === 'sum' ? `Vale ${SUM_SHARES[place] * rule.max} pontos.` : '';
  return assessmentRecord({
    classId,
    id: random.uuid(),
    periodId: period.id,
    title: `${TITLES[instrument] ?? `${instrument}:`} ${topic.name}`,
    date,
    instrument,
    weight: rule.weighted ? (isLast ? 2 : 1) : null,
    description: worth || (instrument === 'Trabalho' ? 'Em duplas, com consulta ao caderno.' : ''),
    ...(topic.skill && isLast && { skills: [topic.skill] }),
  });
}

function resultsOf(context, { id: assessmentId, date }, place, pupils) {
  const { classId, rule, today } = context;
  const sums = rule.formula === 'sum';
  return pupils
    .filter(({ student }) => isEnrolledOn(student, date))
    .map((pupil) => {
      const grade =
        !sums && isIllOn(pupil.story, date, today)
          ? { exempt: true }
          : { [resultField(rule)]: gradeOf(context, pupil, sums ? SUM_SHARES[place] : 1) };
      return resultRecord({ classId, assessmentId, studentId: pupil.student.id, ...grade });
    });
}

/** What she enters by hand for a student's period, if anything. */
function entryFor(context, period, pupil, standing) {
  const { rule } = context;
  if (!isComputed(rule)) return withOverride(standing, period.id, gradeOf(context, pupil));
  if (!standing.belowPass) return null;
  if (!rule.recovery) return withOverride(standing, period.id, rule.passMark, OVERRIDE_NOTE);
  return withRecovery(standing, period.id, period.closed ? 6.5 : onStep(rule, standing.computed + 0.5));
}

function periodResultOf(context, period, pupil, graded) {
  const { classId, today } = context;
  const standing = (periodResult) =>
    standingOf({ classroom: context, student: pupil.student, ...graded, periodResult });
  const entered = entryFor(context, period, pupil, standing(null));
  if (period.endDate < today)
    return periodResultRecord({ classId, ...asSubmitted(standing(entered), period.id) });
  return entered?.recovery ? periodResultRecord({ classId, ...entered }) : [];
}

function gradesOfPeriod(context, period, count) {
  const { spec, pupils, calendarDays, today } = context;
  const days = calendarDays.filter(
    ({ date, slots }) => slots && period.startDate <= date && date <= period.endDate,
  );
  if (count === 0) return [assessmentOn(context, period, days[5].date, 0, false)];

  const ended = period.endDate < today;
  const past = days.filter(({ date }) => date < addDays(today, -3));
  const records = Array.from({ length: count }).flatMap((_, place) => {
    const isLast = place === count - 1;
    const { date } = past[Math.floor(((place + 1) / count) * (past.length - 1))];
    const assessment = assessmentOn(context, period, date, place, isLast);
    const reached = spec.partGraded && isLast && !ended ? pupils.slice(0, 12) : pupils;
    return [assessment, ...resultsOf(context, assessment.data, place, reached)];
  });
  const dataOf = (kind) => records.filter((record) => record.kind === kind).map(({ data }) => data);
  const graded = { assessments: dataOf('assessment'), results: dataOf('result') };
  const periodResults = pupils
    .filter(({ student }) => isEnrolledOn(student, period.endDate))
    .flatMap((pupil) => periodResultOf(context, period, pupil, graded));
  return [...records, ...periodResults];
}

export function buildGrades(context) {
  const { graded = [3, 3, 0] } = context.spec;
  return context.periods.flatMap((period, index) => gradesOfPeriod(context, period, graded[index]));
}
