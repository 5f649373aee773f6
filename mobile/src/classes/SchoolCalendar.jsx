// A class's calendar: its school days, its lesson days, and those whose lessons are recorded.
import { hasRollCall, isSchoolDay, lessonKey, slotsOn } from '@caderneta/core';
import { useRead } from '../data/reads.js';
import { entriesWhere } from '../db/records.js';
import { useTexts } from '../i18n/useTexts.js';
import { MonthCalendar } from '../ui/MonthCalendar.jsx';

const LOOKS = {
  recorded: { tone: 'good', icon: 'check-bold' },
  partlyRecorded: { tone: 'waiting', icon: 'circle-half-full' },
  lessonDay: { tone: 'navy', icon: 'circle-outline' },
  schoolDay: { tone: 'quiet' },
};

const MARKED = `SELECT json_array(key, lacks <> 'marks') AS item
  FROM ${entriesWhere(`class_id = $classId AND kind = 'lesson'`, 'key, lacks')} WHERE lacks <> 'record'`;

/** `[key, whether it has any mark]` for each of the class's lessons. */
const useMarked = (classId) =>
  useRead(['marked lessons', classId], { topics: ['lesson'], classId }, (store) =>
    store.list(MARKED, { classId }),
  );

function kindOfDay(classroom, date, marked) {
  const slots = slotsOn(classroom, date);
  if (slots.length === 0) return isSchoolDay(classroom, date) ? 'schoolDay' : 'dayOff';
  const isTaken = (key) => marked.get(key) || (marked.has(key) && hasRollCall(classroom.students, { date }));
  const recorded = slots.filter((slot) => isTaken(lessonKey(date, slot))).length;
  if (recorded === 0) return 'lessonDay';
  return recorded === slots.length ? 'recorded' : 'partlyRecorded';
}

/** Takes MonthCalendar's props, and spans the class's year unless `from` and `to` say otherwise. */
export function SchoolCalendar({ classroom, ...calendar }) {
  const { t } = useTexts();
  const marked = new Map(useMarked(classroom.id));
  const dates = [calendar.date, ...Object.keys(classroom.days)].sort();
  const described = (kind) => ({ ...LOOKS[kind], label: t(`classes.day.${kind}`) });

  function describe(date) {
    const day = described(kindOfDay(classroom, date, marked));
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
