// The lessons that a class has had before today, with a few left for the teacher to catch up on.
import { addDays, daysBetween, isEnrolledOn } from '@caderneta/core';
import { lessonRecord } from '../records.js';
import { NOTES } from './texts.js';

/** Topics follow one another at an even pace through the year. */
export function topicOn({ subject, periods }, date) {
  const { startDate } = periods[0];
  const share = daysBetween(startDate, date) / (daysBetween(startDate, periods.at(-1).endDate) + 1);
  return subject.topics[Math.floor(share * subject.topics.length)];
}

export const isIllOn = (story, date, today) =>
  story === 'ill' && addDays(today, -42) <= date && date <= addDays(today, -24);

/** `daysLeft` counts the class's recorded days after this one. */
function markOf(story, date, daysLeft, { today, random }) {
  if (isIllOn(story, date, today)) return 'justified';
  if (story === 'stoppedComing' && daysLeft < 6) return 'absent';
  if (story === 'oftenAbsent' && daysLeft % 5 < 2) return 'absent';
  if (story === 'badMonth' && daysLeft < 16 && daysLeft % 2 === 0) return 'absent';
  if (!random.chance(0.04)) return 'present';
  return random.chance(0.3) ? 'justified' : 'absent';
}

function lessonsOfDay(context, { date, slots }, daysLeft) {
  const { classId, spec, subject, pupils, random } = context;
  const topic = topicOn(context, date);
  const marks = Object.fromEntries(
    pupils
      .filter(({ student }) => isEnrolledOn(student, date))
      .map(({ student, story }) => [student.id, markOf(story, date, daysLeft, context)]),
  );
  const present = Object.keys(marks).filter((id) => marks[id] === 'present');
  const blank = spec.noContent && daysLeft === 1;
  const firstActivity = random.below(subject.activities.length);

  return Array.from({ length: slots }, (_, index) => {
    const activity = subject.activities[(firstActivity + index) % subject.activities.length];
    return lessonRecord({
      classId,
      date,
      slot: index + 1,
      content: blank ? '' : `${topic.name[0].toUpperCase()}${topic.name.slice(1)}: ${activity}`,
      marks: { ...marks },
      ...(topic.skill && !blank && random.chance(0.5) && { skills: [topic.skill] }),
      ...(index === 0 && daysLeft % 7 === 0 && { notes: { [random.pick(present)]: random.pick(NOTES) } }),
    });
  });
}

export function buildLessons(context) {
  const { calendarDays, today, spec } = context;
  const days = calendarDays.filter(({ date, slots }) => date < today && slots > 0);
  // She forgot one whole day: the latest, before the last, with just that many lessons.
  const forgotten = days.slice(0, -1).findLast(({ slots }) => slots === spec.unrecorded);
  return days
    .filter((day) => day !== forgotten)
    .flatMap((day, index, all) => lessonsOfDay(context, day, all.length - 1 - index));
}
