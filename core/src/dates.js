// School dates are YYYY-MM-DD strings. Arithmetic runs in UTC, so no time zone can move one.

const DAY = 86_400_000;
const SHAPE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

const pad = (number, width) => String(number).padStart(width, '0');
const join = (year, month, day) => `${pad(year, 4)}-${pad(month + 1, 2)}-${pad(day, 2)}`;
const midnightOf = (date) => Date.parse(`${date}T00:00:00Z`);

/** The date on the device's own clock. toISOString() would give tomorrow after 21:00 in Brazil. */
export const localDate = (instant = new Date()) =>
  join(instant.getFullYear(), instant.getMonth(), instant.getDate());

export function addDays(date, days) {
  const moved = new Date(midnightOf(date) + days * DAY);
  return join(moved.getUTCFullYear(), moved.getUTCMonth(), moved.getUTCDate());
}

export const isDate = (value) =>
  typeof value === 'string' && SHAPE.test(value) && addDays(value, 0) === value;

/** Positive when `to` comes after `from`. */
export const daysBetween = (from, to) => (midnightOf(to) - midnightOf(from)) / DAY;

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(midnightOf(date)).getUTCDay();

/** Both ends are included. */
export const eachDate = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
