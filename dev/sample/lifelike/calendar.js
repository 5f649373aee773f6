// A class's calendar and trimesters, laid around today so that today always has the same lessons.
import { addDays, eachDate, weekdayOf } from '@caderneta/core';
import { BELLS, classIdOf } from './network.js';

const HOLIDAYS = {
  '01-01': 'Confraternização Universal',
  '02-02': 'Nossa Senhora dos Navegantes',
  '04-21': 'Tiradentes',
  '05-01': 'Dia do Trabalho',
  '09-07': 'Independência do Brasil',
  '09-20': 'Revolução Farroupilha',
  '10-12': 'Nossa Senhora Aparecida',
  '10-15': 'Dia do Professor',
  '11-02': 'Finados',
  '11-15': 'Proclamação da República',
  '11-20': 'Consciência Negra',
  '12-25': 'Natal',
};

const WEEKEND = { 0: 'Domingo letivo', 6: 'Sábado letivo' };

const workdayUpTo = (date) => (WEEKEND[weekdayOf(date)] ? workdayUpTo(addDays(date, -1)) : date);

/** Gives, for a date, the line of the timetable that the school follows (null if shut) and the day's label. */
function schoolDays(school, today) {
  const events = {
    [workdayUpTo(addDays(today, -3))]: 'Formação de professores',
    [workdayUpTo(addDays(today, -38))]: 'Conselho de classe',
    [workdayUpTo(addDays(today, 10))]: 'Feriado municipal',
  };
  const pastSaturday = addDays(today, -22 - weekdayOf(today));
  const firstLine = WEEKEND[weekdayOf(today)] ? 1 : weekdayOf(today);

  return (date) => {
    const weekday = weekdayOf(date);
    const holiday = HOLIDAYS[date.slice(5)] ?? events[date];
    const keptOpen = date === today || (date > today && school.alwaysOpen);
    if (holiday && !keptOpen) return { line: null, label: holiday };
    if (!WEEKEND[weekday]) return { line: (weekday - firstLine + 5) % 5 };
    return keptOpen || date === pastSaturday ? { line: 0, label: WEEKEND[weekday] } : { line: null };
  };
}

/** A class's shift, and its start times on each line of the school's timetable. */
export function weekOf(school, number) {
  const inShift = ([shift, lines]) => ({
    shift,
    times: lines.map((line) => BELLS[shift].filter((_, bell) => line.split(' ')[bell] === String(number))),
  });
  return Object.entries(school.timetable)
    .map(inShift)
    .find(({ times }) => times.flat().length > 0);
}

export function buildCalendar(school, { number, noTimes }, firstDay, today) {
  const dayOf = schoolDays(school, today);
  const { times } = weekOf(school, number);
  return eachDate(firstDay, addDays(today, school.ends.at(-1))).map((date) => {
    const { line, label } = dayOf(date);
    const startTimes = times[line] ?? [];
    return {
      classId: classIdOf(number),
      date,
      isSchoolDay: line !== null,
      slots: startTimes.length,
      ...(label && { label }),
      ...(startTimes.length > 0 && !noTimes && { startTimes }),
    };
  });
}

export const buildPeriods = (school, { number }, firstDay, today) =>
  school.ends.map((end, index) => ({
    id: `p${index + 1}`,
    classId: classIdOf(number),
    name: `${index + 1}º trimestre`,
    startDate: index === 0 ? firstDay : addDays(today, school.ends[index - 1] + 1),
    endDate: addDays(today, end),
    order: index + 1,
    closed: index === 0,
    weight: [3, 3, 4][index],
  }));

/** The latest first day that leaves these schools at least `wanted` slots before today, and how many it leaves. */
export function yearWithSlots(schools, wanted, today) {
  const longAgo = addDays(today, -330);
  const days = schools.flatMap((school) =>
    school.classes.flatMap((spec) => buildCalendar(school, spec, longAgo, today)),
  );
  const slotsOn = {};
  for (const { date, slots } of days) slotsOn[date] = (slotsOn[date] ?? 0) + slots;

  const year = { firstDay: today, slots: 0 };
  while (year.slots < wanted) {
    year.firstDay = addDays(year.firstDay, -1);
    year.slots += slotsOn[year.firstDay];
  }
  return year;
}
