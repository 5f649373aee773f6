// A day's drafts over the slots chosen now, which may be more or fewer than each began with. No typing is dropped.
import { isBlank, sameJson } from '@caderneta/core';
import { isOutdated, slotsOfForm, wordsOf } from './form.js';

// Notes go in a roll call's first lesson, so they stay with it.
const narrowed = ({ date, content, skills, notes, lessons: [first] }, lessons) => ({
  date,
  content,
  skills,
  notes: lessons.includes(first) ? notes : {},
  lessons,
});

const inSlots = (draft, slots) => draft.lessons.filter(({ slot }) => slots.includes(slot));

/** One form from `drafts`. Their own slots keep their basedOn, and an added new one takes the first's marks. */
export function refitted(drafts, form) {
  const parts = drafts.map((draft) => narrowed(draft, inSlots(draft, slotsOfForm(form))));
  const all = (field) => [...new Set(parts.flatMap((part) => part[field]))];
  const conflictIds = drafts.flatMap((draft) => draft.conflictIds ?? []);
  return {
    date: form.date,
    content: all('content')
      .filter((text) => !isBlank(text))
      .join('\n'),
    skills: all('skills'),
    notes: Object.assign({}, ...all('notes')),
    lessons: form.lessons.map((now) => {
      const own = all('lessons').find(({ slot }) => slot === now.slot);
      if (own) return isOutdated(own, now) ? own : { ...own, saved: now.saved };
      return now.saved ? now : { ...now, marks: parts[0].lessons[0].marks };
    }),
    ...(conflictIds.length > 0 && { conflictIds }),
  };
}

/**
 * What `draft` holds for other slots than `slots`, as a draft of its own, or null. When she has just taken
 * a slot out `byHand`, it stays only for what she typed in it alone.
 */
export function leftOut(draft, slots, byHand) {
  const [kept] = inSlots(draft, slots);
  const lessons = draft.lessons.filter((lesson) => {
    if (slots.includes(lesson.slot)) return false;
    const [typed, saved] = [narrowed(draft, [lesson]), lesson.saved].map(wordsOf);
    const marked = !sameJson(lesson.marks, lesson.saved?.marks);
    if (!byHand) return marked || !sameJson(typed, saved);
    return (marked && !sameJson(lesson.marks, kept.marks)) || !sameJson(typed.notes, saved.notes);
  });
  return lessons.length > 0 ? narrowed(draft, lessons) : null;
}

/** A new roll call's `draft` over `free`, the form of another day's unrecorded slots; null if marks would be lost. */
export function redated(draft, free) {
  const count = free.lessons.length;
  const fits = (lesson, index) =>
    !lesson.saved && (index < count || sameJson(lesson.marks, draft.lessons[0].marks));
  if (count === 0 || draft.conflictIds || !draft.lessons.every(fits)) return null;
  const lessons = draft.lessons.slice(0, count).map(({ marks }, index) => {
    const now = free.lessons[index];
    return { ...now, marks: { ...now.marks, ...marks } };
  });
  return { ...free, ...wordsOf(draft), lessons };
}
