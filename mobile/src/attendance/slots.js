// A day's slots: what they hold, which go together in one roll call, and what the calendar has against them.
import { lessonDateProblem, problem, sameJson, slotsOn } from '@caderneta/core';
import { wordsOf } from './form.js';

/** `[{ slot, lesson }]`: the calendar's slots, and any that hold a lesson though the calendar lost them. */
export function slotsOfDay(classroom, date, entries) {
  const lessons = entries.flatMap(({ data }) => (data?.date === date ? data : []));
  return [...new Set([...slotsOn(classroom, date), ...lessons.map(({ slot }) => slot)])]
    .sort((a, b) => a - b)
    .map((slot) => ({ slot, lesson: lessons.find((lesson) => lesson.slot === slot) ?? null }));
}

/** Why these slots of a date can have no roll call, or null. */
export function calendarProblem(classroom, date, slots, today) {
  const slot = slots.find((each) => !slotsOn(classroom, date).includes(each));
  return (
    lessonDateProblem(classroom, date, today) ??
    (slot === undefined ? null : problem('slotOutOfRange', { slot }))
  );
}

export const lessonIn = (day, slot) => day.find((each) => each.slot === slot)?.lesson;

// The form has one content and one set of notes, and must show all that Save would replace.
const fitOneForm = ([first, ...others]) =>
  others.every((other) => sameJson(wordsOf(other), { ...wordsOf(first), notes: {} }));

/** Recorded and unrecorded slots never go together, so that a new roll call overwrites no lesson. */
export function chooseSlots(asked, day) {
  if (asked.length === 0) return [(day.find(({ lesson }) => !lesson) ?? day[0])?.slot ?? 1];
  const free = asked.filter((slot) => !lessonIn(day, slot));
  if (free.length > 0) return free;
  return fitOneForm(asked.map((slot) => lessonIn(day, slot))) ? asked : [asked[0]];
}

/** The day's unrecorded slots, and its recorded ones, where they make one roll call. */
export const slotsTogether = (day) =>
  [day.filter(({ lesson }) => !lesson), day.filter(({ lesson }) => lesson)]
    .filter((some) => some.length > 1 && fitOneForm(some.map(({ lesson }) => lesson)))
    .map((some) => some.map(({ slot }) => slot));
