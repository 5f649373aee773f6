// A class's calendar: its school days, its lesson days, and those whose lessons are recorded.
import { hasRollCall, isSchoolDay, lessonKey, slotsOn } from '@caderneta/core';
import { useEntries } from '../data/reads.js';
import { useTexts } from '../i18n/useTexts.js';
import { MonthCalendar } from '../ui/MonthCalendar.jsx';

const LOOKS = {
  recorded: { tone: 'good', icon: 'check-bold' },
  partlyRecorded: { tone: 'waiting', icon: 'circle-half-full' },
  lessonDay: { tone: 'navy', icon: 'circle-outline' },
  schoolDay: { tone: 'quiet' },
};

function kindOfDay(classroom, date, lessons) {
  const slots = slotsOn(classroom, date);
  if (slots.length === 0) return isSchoolDay(classroom, date) ? 'schoolDay' : 'dayOff';
  const isTaken = (key) => lessons.has(key) && hasRollCall(classroom.students, lessons.get(key));
  const recorded = slots.filter((slot) => isTaken(lessonKey(date, slot))).length;
  if (recorded === 0) return 'lessonDay';
  return recorded === slots.length ? 'recorded' : 'partlyRecorded';
}

/** Takes MonthCalendar's props, and spans the class's year unless `from` and `to` say otherwise. */
export function SchoolCalendar({ classroom, ...calendar }) {
  const { t } = useTexts();
  const lessons = new Map(useEntries(classroom.id, 'lesson')?.map(({ key, data }) => [key, data]));
  const dates = [calendar.date, ...Object.keys(classroom.days)].sort();
  const described = (kind) => ({ ...LOOKS[kind], label: t(`classes.day.${kind}`) });

  function describe(date) {
    const day = described(kindOfDay(classroom, date, lessons));
    return { ...day, label: [day.label, classroom.days[date]?.label].filter(Boolean).join(', ') };
  }

  return (
    <MonthCalendar
      from={dates[0]}
      to={dates.at(-1)}
      describe={describe}
      legend={Object.keys(LOOKS).map(described)}
      {...calendar}
    />
  );
}
