// The grid's words. Each is put together once, since hundreds of cells ask for the same few.
import { slotsText } from '../attendance/wording.js';
import { DASH } from '../i18n/format.js';

const known = new Map();

function once(name, make) {
  if (!known.has(name)) known.set(name, make());
  return known.get(name);
}

/** ter., 14/04, Aula 1 */
export const lessonText = (texts, { key, date, slot }) =>
  once(`${texts.language} ${key}`, () => `${texts.format.weekdayAndDay(date)}, ${slotsText(texts, [slot])}`);

/** What a cell shows, and what a screen reader says for it. */
export const cellWords = ({ language, t }, mark, state) =>
  once(`${language} ${mark} ${state}`, () => {
    const marked = mark !== 'none';
    const blank = state === 'away' ? DASH : '';
    const name = t(marked ? `attendance.mark.${mark}` : 'attendance.notMarked');
    return {
      letter: marked ? t(`attendance.letter.${mark}`) : blank,
      spoken: state === 'open' ? name : `${name}, ${t(`month.state.${state}`)}`,
    };
  });
