// What a class's calendar and periods allow on a date.
import { isDate } from './dates.js';
import { problem } from './problems.js';

export const isInPeriod = (period, date) => period.startDate <= date && date <= period.endDate;

export const periodById = (classroom, id) => classroom.periods.find((period) => period.id === id) ?? null;

export const periodOn = (classroom, date) =>
  classroom.periods.find((period) => isInPeriod(period, date)) ?? null;

/** Today's period; in a break or after the year, the last that began; before the year, the first. */
export const currentPeriod = (classroom, today) =>
  periodOn(classroom, today) ??
  classroom.periods.filter((period) => period.startDate <= today).pop() ??
  classroom.periods[0] ??
  null;

export const isSchoolDay = (classroom, date) => classroom.days[date]?.isSchoolDay === true;

/** The class's slots on a date, numbered from 1. */
export const slotsOn = (classroom, date) =>
  Array.from({ length: isSchoolDay(classroom, date) ? classroom.days[date].slots : 0 }, (_, i) => i + 1);

/** Only `closed` locks a period; a past end date does not. */
export const closedProblem = (period) =>
  period?.closed ? problem('periodClosed', { period: period.name }) : null;

export function lessonDateProblem(classroom, date, today) {
  if (!isDate(date)) return problem('dateInvalid');
  if (!isSchoolDay(classroom, date)) return problem('notSchoolDay');
  const closed = closedProblem(periodOn(classroom, date));
  if (closed) return closed;
  if (classroom.days[date].slots === 0) return problem('noSlots');
  return date > today ? problem('futureDate') : null;
}

/** Unlike a lesson, an assessment may lie in the future or on a school day without slots. */
export function assessmentDateProblem(classroom, period, date) {
  if (!isDate(date)) return problem('dateInvalid');
  if (!isInPeriod(period, date)) {
    return problem('dateOutsidePeriod', { startDate: period.startDate, endDate: period.endDate });
  }
  return isSchoolDay(classroom, date) ? null : problem('notSchoolDay');
}
