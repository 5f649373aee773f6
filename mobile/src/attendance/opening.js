// What the roll call opens with: which slots, what they hold, and any draft of them.
import { lessonDateProblem, lessonKey, problem, sameJson, slotsOn } from '@caderneta/core';
import { readDrafts } from '../db/drafts.js';
import { readConflict } from '../db/log.js';
import { readEntries, readEntry } from '../db/records.js';
import { filledFrom, formFor, refitted } from './form.js';

export const ROLL_CALL = 'rollCall';

/** `[{ slot, recorded }]`: the calendar's slots, and any that hold a lesson though the calendar lost them. */
export function slotsOfDay(classroom, date, entries) {
  const recorded = entries.flatMap(({ data }) => (data?.date === date ? data.slot : []));
  return [...new Set([...slotsOn(classroom, date), ...recorded])]
    .sort((a, b) => a - b)
    .map((slot) => ({ slot, recorded: recorded.includes(slot) }));
}

/** Why these slots of a date can have no roll call, or null. */
export function calendarProblem(classroom, date, slots, today) {
  const slot = slots.find((each) => !slotsOn(classroom, date).includes(each));
  return (
    lessonDateProblem(classroom, date, today) ??
    (slot === undefined ? null : problem('slotOutOfRange', { slot }))
  );
}

export const slotsOfForm = (form) => form.lessons.map(({ slot }) => slot);

/** Only unrecorded slots are taken together, so that one Save never overwrites a lesson that exists. */
function chooseSlots(asked, day) {
  const isFree = (slot) => !day.some((each) => each.slot === slot && each.recorded);
  if (asked.length > 0) return asked.some(isFree) ? asked.filter(isFree) : [asked[0]];
  return [(day.find(({ recorded }) => !recorded) ?? day[0])?.slot ?? 1];
}

async function readSource(store, classId, form, { conflict, move }) {
  const copy = conflict && (await readConflict(store, conflict));
  if (copy?.key === lessonKey(form.date, form.lessons[0].slot)) {
    return { ...(copy.mine ? filledFrom(form, copy.mine) : form), conflictIds: [copy.id] };
  }
  const movedFrom = move && (await readEntry(store, classId, 'lesson', move));
  return movedFrom?.data ? { ...filledFrom(form, movedFrom.data), movedFrom } : null;
}

/**
 * `slots` may be empty, for the day's draft or else its first unrecorded slot. `conflict` is a conflict copy's
 * id, and `move` the key of a lesson that is being moved here.
 */
export async function readOpening(store, classroom, { date, slots, ...source }, newId) {
  const classId = classroom.id;
  const [entries, allDrafts] = await Promise.all([
    readEntries(store, classId, 'lesson', { prefix: date }),
    readDrafts(store, { classId, form: ROLL_CALL }),
  ]);
  const drafts = allDrafts.filter(({ body }) => body.date === date);
  const asked = slots.length === 0 && drafts.length > 0 && !source.move ? slotsOfForm(drafts[0].body) : slots;
  const chosen = chooseSlots(asked, slotsOfDay(classroom, date, entries));

  const plain = formFor(classroom.students, date, chosen, entries);
  const filled = await readSource(store, classId, plain, source);
  const sameSource = (body) =>
    sameJson([body.conflictIds, body.movedFrom?.key], [filled.conflictIds, filled.movedFrom?.key]);
  const draft = drafts.find(
    ({ body }) => slotsOfForm(body).some((slot) => chosen.includes(slot)) && (!filled || sameSource(body)),
  );
  const restored = draft ? refitted(draft.body, plain) : null;
  return {
    name: { classId, form: ROLL_CALL, key: draft?.key ?? newId() },
    saved: filled ?? plain,
    restored,
    outdated: Boolean(
      restored?.lessons.some(({ saved }, index) => !sameJson(saved, plain.lessons[index].saved)),
    ),
  };
}
