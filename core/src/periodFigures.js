// How a class's period stands: its attendance, and how many of the lessons due are recorded.
import { hasRollCall } from './agenda.js';
import { classAttendanceOf } from './attendance.js';
import { isInPeriod, slotsOn } from './calendar.js';
import { lessonKey } from './records.js';

/** Due are the calendar's lessons up to today, and any that was held although the calendar has since lost it. */
export function periodFiguresOf({ classroom, period, lessons, today }) {
  const { rule, students, days } = classroom;
  const held = lessons.filter(({ date }) => isInPeriod(period, date));
  const scheduled = Object.keys(days)
    .filter((date) => date <= today && isInPeriod(period, date))
    .flatMap((date) => slotsOn(classroom, date).map((slot) => ({ date, slot })));
  return {
    percent: classAttendanceOf(rule, students, held).percent,
    recorded: held.filter((lesson) => hasRollCall(students, lesson)).length,
    due: new Set([...scheduled, ...held].map(({ date, slot }) => lessonKey(date, slot))).size,
  };
}
