// A day's lessons across a teacher's classes, and the one whose roll call is due.
import { countMarks } from './attendance.js';
import { periodOn, slotsOn } from './calendar.js';
import { isEnrolledOn } from './students.js';

// The calendar says when a lesson starts, but not how long it lasts.
const LESSON_MINUTES = 50;
const LONGEST_BREAK_MINUTES = 30;
const SOON_MINUTES = 15;

const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

const SHIFTS = {
  morning: ['07:00', '12:29'].map(minutesOf),
  afternoon: ['12:30', '18:14'].map(minutesOf),
  evening: ['18:15', '23:00'].map(minutesOf),
};

/** A lesson with no mark at all, as the office may enter one, still lacks its roll call if anyone could have one. */
export const hasRollCall = (students, { date, marks }) =>
  Object.keys(marks ?? {}).length > 0 || !students.some((student) => isEnrolledOn(student, date));

/** When she meets the class: once for lessons in a row, and again for one later in the day. */
function meetingTimes(slots) {
  const times = slots.flatMap(({ time }) => time ?? []).sort();
  const gapBefore = (index) => minutesOf(times[index]) - minutesOf(times[index - 1]) - LESSON_MINUTES;
  return times.filter((_, index) => index === 0 || gapBefore(index) > LONGEST_BREAK_MINUTES);
}

function visitOf(classroom, date) {
  const { id, shift, students, lessons, days } = classroom;
  // A lesson stays in sight although the calendar has lost its slot.
  const numbers = new Set([...slotsOn(classroom, date), ...lessons.map(({ slot }) => slot)]);
  const slots = [...numbers]
    .sort((a, b) => a - b)
    .map((slot) => {
      const lesson = lessons.find((each) => each.slot === slot);
      const counts = lesson && hasRollCall(students, lesson) ? countMarks(students, lesson) : null;
      return { slot, time: days[date]?.startTimes[slot - 1] ?? null, counts };
    });
  return {
    classId: id,
    shift,
    slots,
    times: meetingTimes(slots),
    unrecorded: slots.filter(({ counts }) => !counts).map(({ slot }) => slot),
    closed: periodOn(classroom, date)?.closed === true,
  };
}

const placeInDay = ({ times, shift }) => (times.length > 0 ? minutesOf(times[0]) : SHIFTS[shift][1]);

/**
 * One visit for each class that meets on `date`, in time order; one without start times comes last in its
 * shift. Each classroom brings `lessons`, the data of that day's.
 * A visit is `{ classId, shift, times, slots: [{ slot, time, counts }], unrecorded, closed }`.
 */
export const agendaOf = (classrooms, date) =>
  classrooms
    .map((classroom) => visitOf(classroom, date))
    .filter(({ slots }) => slots.length > 0)
    .sort((a, b) => placeInDay(a) - placeInDay(b));

const URGENCY = ['now', 'soon', 'thisShift', 'missed', 'later'];

function timingOf({ time }, shift, now) {
  if (time === null) {
    const [start, end] = SHIFTS[shift];
    if (now < start) return { when: 'later', distance: end - now };
    return now <= end ? { when: 'thisShift', distance: 0 } : { when: 'missed', distance: now - end };
  }
  const since = now - minutesOf(time);
  if (since < 0) return { when: -since <= SOON_MINUTES ? 'soon' : 'later', distance: -since };
  return { when: since < LESSON_MINUTES ? 'now' : 'missed', distance: since };
}

/**
 * The roll call to offer at `time`, as `{ classId, when }`: of the lesson under way, else of one about to
 * start, else of this shift, else the last that she missed, else the next. Null once all are recorded.
 */
export function dueRollCall(agenda, time) {
  const [due] = agenda
    .filter(({ closed }) => !closed)
    .flatMap(({ classId, shift, slots }) =>
      slots
        .filter(({ counts }) => !counts)
        .map((slot) => ({ classId, ...timingOf(slot, shift, minutesOf(time)) })),
    )
    .sort((a, b) => URGENCY.indexOf(a.when) - URGENCY.indexOf(b.when) || a.distance - b.distance);
  return due ? { classId: due.classId, when: due.when } : null;
}
