// All that is left to do, across her classes. Rejections and conflicts are the outbox's, and are read there.
import { compareText, isSendingLate } from '@caderneta/core';
import { CLASS_OUTLINE } from '../db/reference.js';
import { shortClassName } from '../today/shortClassName.js';
import { findDrafts, isBegunIn } from './drafts.js';
import { findGradeGaps, findLessonGaps, findPeriodGaps } from './gaps.js';
import { rememberedPerClass } from './perClass.js';

/** In the order shown: first what has a deadline or is only on this phone. */
const KINDS = ['unsent', 'period', 'draft', 'rollCall', 'grades', 'content'];

const SEARCHES = [
  rememberedPerClass(['lesson'], findLessonGaps),
  rememberedPerClass(['assessment', 'result'], findGradeGaps),
  rememberedPerClass(['assessment', 'result', 'periodResult'], findPeriodGaps),
];

const CLASSES = `
  SELECT json_object(${CLASS_OUTLINE}, 'pendingSince', json((SELECT json_group_array(since) FROM (
    SELECT min(waiting_since) AS since FROM edits
    WHERE teacher_id = $teacher AND class_id = class.id AND rejection IS NULL GROUP BY kind, group_key)))) AS item
  FROM classes class WHERE teacher_id = $teacher ORDER BY position`;

/** However many records wait, one sync sends them all: they are one item. */
function lateSending(classes, today) {
  const late = classes.flatMap((row) => row.pendingSince).filter((since) => isSendingLate(since, today));
  return late.length > 0
    ? [{ kind: 'unsent', key: 'unsent', count: late.length, since: late.sort()[0] }]
    : [];
}

/**
 * `{ groups: [{ kind, items }], total, partial }`, for one class or, with no `classId`, for all. An item has
 * `kind`, `classId`, `className` and `key`. `partial` says that some class's history is still arriving:
 * nothing is said to be missing from that class.
 */
export async function readToDo(store, today, classId) {
  const all = await store.list(CLASSES);
  const isAsked = (id) => !classId || id === classId;
  const classes = all.filter(({ id }) => isAsked(id));
  const whole = classes.filter(({ partial }) => !partial);

  const drafts = (await findDrafts(store, all, today)).filter((draft) => isAsked(draft.classId));
  // One after another, so that a screen which she opens meanwhile waits behind one query at most.
  const gaps = [];
  for (const search of SEARCHES) gaps.push(...(await search(store, whole, today)));

  const names = new Map(all.map((row) => [row.id, shortClassName(row, all)]));
  const items = [
    ...lateSending(classes, today),
    ...drafts,
    ...gaps
      .filter((gap) => !drafts.some((draft) => isBegunIn(draft, gap)))
      .sort((a, b) => compareText(b.date, a.date)),
  ].map((item) => ({ ...item, className: names.get(item.classId) ?? item.className }));

  return {
    groups: KINDS.map((kind) => ({ kind, items: items.filter((item) => item.kind === kind) })).filter(
      (group) => group.items.length > 0,
    ),
    total: items.length,
    partial: whole.length < classes.length,
  };
}
