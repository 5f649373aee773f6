// A student's marks on a calendar.
import { MARKS } from '@caderneta/core';
import { useTexts } from '../i18n/useTexts.js';
import { MonthCalendar } from '../ui/MonthCalendar.jsx';

const LOOKS = {
  present: { tone: 'good', icon: 'check-bold' },
  absent: { tone: 'bad', icon: 'close-thick' },
  partlyAbsent: { tone: 'bad', icon: 'circle-half-full' },
  justified: { tone: 'waiting', icon: 'file-document-outline' },
};

function kindOf({ absent, justified, marked }) {
  if (absent > 0) return absent === marked ? 'absent' : 'partlyAbsent';
  return justified > 0 ? 'justified' : 'present';
}

/** Takes MonthCalendar's props, and opens on the latest mark unless `date` says otherwise. */
export function AttendanceCalendar({ profile: { days, today }, ...calendar }) {
  const { t } = useTexts();
  const latest = days.at(-1)?.date ?? today;

  function describe(date) {
    const day = days.find((each) => each.date === date);
    if (!day) return {};
    const counts = MARKS.filter((mark) => day[mark] > 0).map((mark) =>
      t(`students.marks.${mark}`, { count: day[mark] }),
    );
    return { ...LOOKS[kindOf(day)], label: counts.join(', ') };
  }

  return (
    <MonthCalendar
      date={latest}
      from={days[0]?.date ?? today}
      to={latest > today ? latest : today}
      describe={describe}
      legend={Object.entries(LOOKS).map(([kind, look]) => ({ ...look, label: t(`students.day.${kind}`) }))}
      {...calendar}
    />
  );
}
