// What the roll call opens with: which slots, what they hold, and any draft of them.
import { lessonKey, sameJson } from '@caderneta/core';
import { dropDraft, readDrafts, writeDraft } from '../db/drafts.js';
import { readConflict } from '../db/log.js';
import { readEntries, readEntry } from '../db/records.js';
import { filledFrom, formFor, isOutdated, slotsOfForm } from './form.js';
import { leftOut, redated, refitted } from './refitting.js';
import { chooseSlots, slotsOfDay } from './slots.js';

export const ROLL_CALL = 'rollCall';

const draftsOver = (drafts, form) =>
  drafts
    .filter(({ body }) => body.date === form.date && sharedSlots(body, form).length > 0)
    .sort((a, b) => a.body.lessons[0].slot - b.body.lessons[0].slot);

const sharedSlots = (a, b) => slotsOfForm(a).filter((slot) => slotsOfForm(b).includes(slot));

const anyOutdated = (draft, form) =>
  draft.lessons.some((own) => form.lessons.some((now) => now.slot === own.slot && isOutdated(own, now)));

async function fromConflict({ store, drafts }, form, id) {
  const copy = id && (await readConflict(store, id));
  if (copy?.key !== lessonKey(form.date, form.lessons[0].slot)) return null;
  const draft = drafts.find(({ body }) => body.conflictIds?.includes(copy.id));
  return {
    key: draft?.key,
    saved: { ...(copy.mine ? filledFrom(form, copy.mine) : form), conflictIds: [copy.id] },
    restored: draft && refitted([draft.body], form),
    sheHadDeleted: !copy.mine,
  };
}

/** What she typed in the lesson, before or during the move, goes with it to any date. */
async function fromMove({ store, classId, drafts }, form, key) {
  const entry = key && (await readEntry(store, classId, 'lesson', key));
  if (!entry?.data) return null;
  const isOfIt = ({ date, lessons, movedFrom }) =>
    lessons.length === 1 && (movedFrom?.key ?? lessonKey(date, lessons[0].slot)) === key;
  const draft = drafts.find(({ body }) => isOfIt(body));
  // Only the rejected edit that she saw may simply be dropped. Anything later is deleted, and so checked against that.
  const asSeen = ({ basedOn }) => ({
    ...entry,
    basedOn,
    rejection: sameJson(basedOn, entry.basedOn) ? entry.rejection : null,
  });
  const carried = ({ lessons: [lesson], movedFrom = lesson, ...words }) => ({
    ...filledFrom(form, { ...words, marks: lesson.marks }),
    movedFrom: asSeen(movedFrom),
  });
  return {
    key: draft?.key,
    saved: { ...filledFrom(form, entry.data), movedFrom: entry },
    restored: draft && carried(draft.body),
  };
}

/** Save drops one draft, so those over the form's slots are first stored as exactly one. */
async function fromDrafts(scene, asked) {
  const { store, nameOf, formOf, from } = scene;
  const begun = draftsOver(scene.drafts, asked);
  if (begun.length === 0) return { saved: asked };

  // A move is of one lesson, and an outdated draft must not spread over lessons that she has not seen.
  const apart = begun.find(({ body }) => body.movedFrom || anyOutdated(body, asked));
  const [drafts, form] = apart ? [[apart], formOf(sharedSlots(apart.body, asked))] : [begun, asked];
  const move = await fromMove(scene, form, apart?.body.movedFrom?.key);
  if (move) return move;

  const [{ key, body }, ...merged] = drafts;
  const restored = refitted(
    drafts.map((draft) => draft.body),
    form,
  );
  const rests = drafts.flatMap((draft) => leftOut(draft.body, slotsOfForm(form), draft.key === from) ?? []);
  for (const rest of rests) await writeDraft(store, nameOf(), rest);
  const widened = restored.lessons.filter(({ saved }) => !saved).length > body.lessons.length;
  if (widened || rests.length + merged.length > 0) await writeDraft(store, nameOf(key), restored);
  for (const draft of merged) await dropDraft(store, draft);
  return { key, saved: form, restored };
}

/**
 * `slots` may be empty, for the day's draft or else its first unrecorded slot. `conflict` is a conflict copy's
 * id, `move` the key of a lesson that is being moved here, and `from` the key of the draft that she had open
 * when she picked this date or these slots. That draft is `carried` here, or else `leftBehind` on its own date.
 */
export async function readOpening(store, classroom, { date, slots, conflict, move, from }, newId) {
  const classId = classroom.id;
  const [entries, drafts] = await Promise.all([
    readEntries(store, classId, 'lesson', { prefix: date }),
    readDrafts(store, { classId, form: ROLL_CALL }),
  ]);
  const nameOf = (key = newId()) => ({ classId, form: ROLL_CALL, key });
  const formOf = (chosen) => formFor(classroom.students, date, chosen, entries);
  const scene = { store, classId, drafts, nameOf, formOf, from };

  const latest = slots.length === 0 && !move && drafts.find(({ body }) => body.date === date);
  const asked = latest ? slotsOfForm(latest.body) : slots;
  const day = slotsOfDay(classroom, date, entries);
  const form = formOf(chooseSlots(asked, day));
  const behind = !latest && drafts.find(({ key, body }) => key === from && body.date !== date);
  const free = day.flatMap(({ slot, lesson }) => (lesson ? [] : slot));
  const {
    key,
    restored = null,
    ...opening
  } = (await fromConflict(scene, form, conflict)) ??
  (await fromMove(scene, form, move)) ??
  (await fromDrafts(scene, form));
  return {
    ...opening,
    name: nameOf(key),
    restored,
    carried: Boolean(restored) && key === from,
    leftBehind:
      behind && !restored
        ? { date: behind.body.date, name: nameOf(from), here: redated(behind.body, formOf(free)) }
        : null,
    outdated: Boolean(restored) && anyOutdated(restored, form),
  };
}
