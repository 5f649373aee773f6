// A class's assessments, their results, and the results of the trimesters that have ended.
import { addDays, computePeriodResult, isEnrolledOn } from '@caderneta/core';
import { assessmentRecord, gradeField, periodResultRecord, resultRecord } from '../records.js';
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
          : { [gradeField(rule)]: gradeOf(context, pupil, sums ? SUM_SHARES[place] : 1) };
      return resultRecord({ classId, assessmentId, studentId: pupil.student.id, ...grade });
    });
}

function periodResultOf(context, period, pupil, graded) {
  const { classId, rule, today } = context;
  const state = period.endDate < today ? 'submitted' : 'draft';
  const record = (fields) =>
    periodResultRecord({ classId, periodId: period.id, studentId: pupil.student.id, state, ...fields });
  if (rule.formula === 'manual') return record({ override: gradeOf(context, pupil) });

  const grades = graded.map(({ assessment, results }) => ({
    value: results.find(({ data }) => data.studentId === pupil.student.id)?.data.numeric ?? null,
    weight: assessment.data.weight,
  }));
  const computed = computePeriodResult(rule, grades).value;
  if (computed === null || computed >= rule.passMark) return record({ computed });
  if (rule.recovery)
    return record({ computed, recovery: period.closed ? 6.5 : onStep(rule, computed + 0.5) });
  return record({ computed, override: rule.passMark, overrideNote: OVERRIDE_NOTE });
}

function gradesOfPeriod(context, period, count) {
  const { spec, pupils, calendarDays, today } = context;
  const days = calendarDays.filter(
    ({ date, slots }) => slots && period.startDate <= date && date <= period.endDate,
  );
  if (count === 0) return [assessmentOn(context, period, days[5].date, 0, false)];

  const ended = period.endDate < today;
  const past = days.filter(({ date }) => date < addDays(today, -3));
  const graded = Array.from({ length: count }, (_, place) => {
    const isLast = place === count - 1;
    const { date } = past[Math.floor(((place + 1) / count) * (past.length - 1))];
    const assessment = assessmentOn(context, period, date, place, isLast);
    const reached = spec.partGraded && isLast && !ended ? pupils.slice(0, 12) : pupils;
    return { assessment, results: resultsOf(context, assessment.data, place, reached) };
  });
  const periodResults = pupils
    .filter(({ student }) => isEnrolledOn(student, period.endDate))
    .map((pupil) => periodResultOf(context, period, pupil, graded))
    .filter(({ data }) => ended || data.recovery);
  return [...graded.flatMap(({ assessment, results }) => [assessment, ...results]), ...periodResults];
}

export function buildGrades(context) {
  const { graded = [3, 3, 0] } = context.spec;
  return context.periods.flatMap((period, index) => gradesOfPeriod(context, period, graded[index]));
}
