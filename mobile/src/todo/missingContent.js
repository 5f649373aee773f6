// One text for a day's lessons that were saved without content, so that a double lesson's is typed once.
// The form, which is also its draft, is `{ date, content, skills, lessons: [{ slot, basedOn, saved }] }`.
import { cleanText, isBlank, lessonKey, sameJson, slotsOn } from '@caderneta/core';
import { readDraft } from '../db/drafts.js';
import { readEntries } from '../db/records.js';

const skillsOf = (lessons) => [...new Set(lessons.flatMap(({ saved }) => saved.skills ?? []))];

/** A lesson that has content is left out. A draft brings only its text, so it cannot undo a later change of marks. */
export async function readContentOpening(store, classroom, date) {
  const classId = classroom.id;
  const name = { classId, form: 'content', key: date };
  const [entries, draft] = await Promise.all([
    readEntries(store, classId, 'lesson', { prefix: `${date}/` }),
    readDraft(store, name),
  ]);
  const lessons = entries
    .filter(({ data }) => data && isBlank(data.content) && slotsOn(classroom, date).includes(data.slot))
    .map(({ data, basedOn }) => ({ slot: data.slot, basedOn, saved: data }));
  const saved = { date, content: '', skills: skillsOf(lessons), lessons };
  return {
    name,
    saved,
    restored: draft && { ...saved, content: draft.content, skills: draft.skills ?? saved.skills },
  };
}

export const contentEdits = (classId, { date, content, skills, lessons }) =>
  lessons.map(({ slot, basedOn, saved }) => ({
    classId,
    kind: 'lesson',
    key: lessonKey(date, slot),
    basedOn,
    data: {
      ...saved,
      content: cleanText(content).trim(),
      ...(!sameJson(skills, skillsOf(lessons)) && { skills }),
    },
  }));
