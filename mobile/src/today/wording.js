// A day and its lessons in words.
import { daysBetween } from '@caderneta/core';
import { presenceText } from '../attendance/wording.js';
import { capitalised, dotted } from '../i18n/format.js';

const NEAR_DAYS = { '-1': 'yesterday', 1: 'tomorrow' };

/** Another day's title is short, since it shares its line with the way back to today. */
export function dayTitle({ t, format }, date, today) {
  if (date === today) return t('today.title.today', { day: format.longDay(date) });
  const near = NEAR_DAYS[daysBetween(today, date)];
  const day = format.weekdayAndDay(date);
  return near ? t(`today.title.${near}`, { day }) : capitalised(day);
}

/** What most needs saying about a visit. Of a history that has only partly arrived, nothing is said to be missed. */
export function stateOf({ slots, unrecorded, rejected, drafted, closed, partial }, past) {
  if (rejected) return 'rejected';
  if (drafted && !closed) return 'drafted';
  if (unrecorded.length === 0) return 'done';
  if (closed) return 'closed';
  if (past && partial) return 'open';
  if (unrecorded.length < slots.length) return 'partlyDone';
  return past ? 'missed' : 'open';
}

function stateText(texts, { slots, unrecorded }, state, when) {
  const { t, format } = texts;
  if (state === 'done')
    return presenceText(
      texts,
      slots.map(({ counts }) => counts),
    );
  if (state === 'open') return when === 'now' && t('today.now');
  return t(`today.state.${state}`, { count: unrecorded.length, slots: format.list(unrecorded) });
}

/** 07:30 · 2 aulas · 29 de 31 presentes */
export const visitText = (texts, visit, state, when) =>
  dotted(
    texts.format.list(visit.times) || texts.t(`common.shift.${visit.shift}`),
    texts.t('today.lessons', { count: visit.slots.length }),
    stateText(texts, visit, state, when),
  );
