// The dates that a report covers: a period, the whole year, or two dates of her choice. Both ends are included.

export const periodSpan = (period) => ({ name: period.name, from: period.startDate, to: period.endDate });

/** By the calendar too, since a school day may lie outside every period. */
export function yearSpan(classroom) {
  const ends = classroom.periods.flatMap(({ startDate, endDate }) => [startDate, endDate]);
  const schoolDays = Object.keys(classroom.days).filter((date) => classroom.days[date].isSchoolDay);
  const dates = [...ends, ...schoolDays].sort();
  return { name: String(classroom.schoolYear), from: dates[0], to: dates.at(-1) };
}

/** Moves one end, `from` or `to`, and takes the other along rather than let them cross. */
export const withEnd = ({ from, to }, end, date) =>
  end === 'from' ? { from: date, to: to < date ? date : to } : { from: from > date ? date : from, to: date };

export const isInSpan = ({ from, to }, date) => from <= date && date <= to;

export const periodsIn = (classroom, { from, to }) =>
  classroom.periods.filter(({ startDate, endDate }) => startDate <= to && from <= endDate);

export const [YEAR, DATES] = ['year', 'dates'];

export const periodChoice = (period) => ({ value: `period:${period.id}` });

/** A choice is `{ value, from?, to? }`. The year stands in for a period that a sync has removed. */
export function chosenSpan(classroom, { value, from, to }) {
  if (value === DATES) return { value, from, to };
  const period = classroom.periods.find((each) => periodChoice(each).value === value);
  return period ? { value, ...periodSpan(period) } : { value: YEAR, ...yearSpan(classroom) };
}
