// To do in words: its summary, and each item's title and detail.
import { daysBetween } from '@caderneta/core';
import { slotsText } from '../attendance/wording.js';
import { dotted } from '../i18n/format.js';

export const countText = ({ t }, kind, count) => t(`today.toDo.count.${kind}`, { count });

/** The first `named` groups, and a count of the rest: 2 chamadas em aberto · 1 avaliação a lançar · e mais 3. */
export function summaryText(texts, groups, named) {
  const others = groups.slice(named).flatMap(({ items }) => items).length;
  return dotted(
    ...groups.slice(0, named).map(({ kind, items }) => countText(texts, kind, items.length)),
    others > 0 && texts.t('today.toDo.others', { others }),
  );
}

export function draftTitle({ t, format }, { form, key, date, title }) {
  const name = t(`today.draft.form.${form}`, {
    day: date && format.day(date),
    month: form === 'month' && format.month(key),
  });
  return [name, title].filter(Boolean).join(': ');
}

function deadlineText({ t, format }, date, today) {
  const count = daysBetween(today, date);
  return t(count < 0 ? 'today.toDo.ended' : 'today.toDo.endsIn', { count, day: format.day(date) });
}

const lessonWords = (texts, { date, slots }) => [texts.format.weekdayAndDay(date), slotsText(texts, slots)];

const WORDS = {
  unsent: ({ t, format }, { count, since }) => [
    t('today.toDo.waiting', { count }),
    t('today.toDo.waitingSince', { moment: format.moment(since) }),
  ],
  period: (texts, { title, date }, today) => [title, deadlineText(texts, date, today)],
  draft: (texts, draft) => [
    draftTitle(texts, draft),
    draft.obstacle
      ? texts.t(`today.draft.obstacle.${draft.obstacle}`)
      : texts.t('today.draft.changedAt', { moment: texts.format.moment(draft.updatedAt) }),
  ],
  rollCall: lessonWords,
  grades: ({ t, format }, { title, date, count }) => [
    title,
    dotted(format.day(date), t('today.toDo.ungraded', { count })),
  ],
  content: lessonWords,
};

/** `[title, detail]` */
export const itemWords = (texts, item, today) => WORDS[item.kind](texts, item, today);
