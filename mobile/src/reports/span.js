// The dates that a report covers: a period, the whole year, or two dates of her choice. Both ends are included.
// A span is `{ value, from, to, name?, period? }`, where `value` is its option in the picker.
import { currentPeriod } from '@caderneta/core';

export const [YEAR, DATES] = ['year', 'dates'];

export const periodSpan = (period) => ({
  value: `period:${period.id}`,
  from: period.startDate,
  to: period.endDate,
  name: period.name,
  period,
});

/** By the calendar too, since a school day may lie outside every period. */
export function yearSpan(classroom) {
  const ends = classroom.periods.flatMap(({ startDate, endDate }) => [startDate, endDate]);
  const schoolDays = Object.keys(classroom.days).filter((date) => classroom.days[date].isSchoolDay);
  const dates = [...ends, ...schoolDays].sort();
  return { value: YEAR, from: dates[0], to: dates.at(-1), name: String(classroom.schoolYear) };
}

/** The current period. Should she want dates, the office most often asks for this month, or the year's last. */
export function firstChoice(classroom, today) {
  const period = currentPeriod(classroom, today);
  const lastDay = yearSpan(classroom).to;
  const to = lastDay < today ? lastDay : today;
  return { value: period ? periodSpan(period).value : YEAR, from: `${to.slice(0, 8)}01`, to };
}

/** Her choice, by the calendar as it is now. The year stands in for a period that a sync has removed. */
export function chosenSpan(classroom, { value, from, to }) {
  if (value === DATES) return { value, from, to };
  return classroom.periods.map(periodSpan).find((span) => span.value === value) ?? yearSpan(classroom);
}

/** Moves one end, `from` or `to`, and takes the other along rather than let them cross. */
export const withEnd = ({ from, to }, end, date) =>
  end === 'from' ? { from: date, to: to < date ? date : to } : { from: from > date ? date : from, to: date };

export const isInSpan = ({ from, to }, date) => from <= date && date <= to;

export const periodsIn = (classroom, { from, to }) =>
  classroom.periods.filter(({ startDate, endDate }) => startDate <= to && from <= endDate);
