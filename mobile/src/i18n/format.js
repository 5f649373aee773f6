// Dates and numbers as each language writes them. School dates are cut from their text, so no time zone moves them.
import { gradeDecimals, localDate, weekdayOf } from '@caderneta/core';

export const DASH = '—';

const twoDigits = (number) => String(number).padStart(2, '0');

export const clockTime = (instant) => `${twoDigits(instant.getHours())}:${twoDigits(instant.getMinutes())}`;

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export function createFormat(locale) {
  const day = (date) => `${date.slice(8, 10)}/${date.slice(5, 7)}`;
  const monthName = (date) => locale.months[Number(date.slice(5, 7)) - 1];

  // It pads but never rounds: a stored 7.25 under a step of 0.5 must not pass for another grade.
  function number(value, decimals = 0) {
    const [whole, fraction = ''] = String(value).split('.');
    const digits = fraction.padEnd(decimals, '0');
    return digits ? `${whole}${locale.decimalMark}${digits}` : whole;
  }

  return {
    /** 20/04 */
    day,
    /** 20/04/2027 */
    date: (date) => `${day(date)}/${date.slice(0, 4)}`,
    /** ter., 20/04 */
    weekdayAndDay: (date) => `${locale.weekdaysShort[weekdayOf(date)]}, ${day(date)}`,
    /** terça-feira, 20 de abril */
    longDay: (date) =>
      `${locale.weekdays[weekdayOf(date)]}, ${Number(date.slice(8, 10))}${locale.of}${monthName(date)}`,
    /** abril de 2027, from a date or from YYYY-MM */
    month: (date) => `${monthName(date)}${locale.of}${date.slice(0, 4)}`,
    /** abril */
    monthName,
    /** 07:12, from an instant */
    time: (instant) => clockTime(new Date(instant)),
    /** 20/04 07:12, from an instant */
    moment: (instant) => `${day(localDate(new Date(instant)))} ${clockTime(new Date(instant))}`,
    number,
    /** A grade with its rule's decimals; a concept or a text as it is. */
    grade: (rule, value) =>
      typeof value === 'number' ? number(value, gradeDecimals(rule)) : (value ?? DASH),
    percent: (value) => (value === null ? DASH : `${number(value, 1)}%`),
    /** 1, 2 e 3 */
    list: (items) =>
      items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')}${locale.and}${items.at(-1)}`,
  };
}

/** The parts that exist, with a dot between them. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
