// A class's calendar: its school days, its lesson days, and those whose lessons are recorded.
import { isSchoolDay, lessonKey, slotsOn } from '@caderneta/core';
import { useRead } from '../data/reads.js';
import { useTexts } from '../i18n/useTexts.js';
import { MonthCalendar } from '../ui/MonthCalendar.jsx';

const LOOKS = {
  recorded: { tone: 'good', icon: 'check-bold' },
  partlyRecorded: { tone: 'waiting', icon: 'circle-half-full' },
  lessonDay: { tone: 'navy', icon: 'circle-outline' },
  schoolDay: { tone: 'quiet' },
};

const useRecordedKeys = (classId) =>
  useRead(['recorded lessons', classId], { topics: ['lesson'], classId }, (store) =>
    store.list(
      'SELECT json_quote(key) AS item FROM lessons WHERE teacher_id = $teacher AND class_id = $classId',
      { classId },
    ),
  );

function kindOfDay(classroom, date, recordedKeys) {
  const slots = slotsOn(classroom, date);
  if (slots.length === 0) return isSchoolDay(classroom, date) ? 'schoolDay' : 'dayOff';
  const recorded = slots.filter((slot) => recordedKeys.has(lessonKey(date, slot))).length;
  if (recorded === 0) return 'lessonDay';
  return recorded === slots.length ? 'recorded' : 'partlyRecorded';
}

/** Takes MonthCalendar's props, and spans the class's year unless `from` and `to` say otherwise. */
export function SchoolCalendar({ classroom, ...calendar }) {
  const { t } = useTexts();
  const recordedKeys = new Set(useRecordedKeys(classroom.id));
  const dates = [calendar.date, ...Object.keys(classroom.days)].sort();
  const described = (kind) => ({ ...LOOKS[kind], label: t(`classes.day.${kind}`) });

  function describe(date) {
    const day = described(kindOfDay(classroom, date, recordedKeys));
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
