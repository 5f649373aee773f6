// Text as teachers type it: folded for search, measured one way everywhere, and safe to store.

// No u flag: Babel's rewrite of it for the phone would also eat the letter before a half emoji.
const PAIR_OR_ODD = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;
const PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const ACCENTS = /[\u0300-\u036f]/g;

export const foldText = (text) => text.normalize('NFD').replace(ACCENTS, '').toLowerCase();

/** Drops NUL and half emoji, which PostgreSQL's jsonb refuses. */
export const cleanText = (text) => text.replace(PAIR_OR_ODD, '$1');

export const isCleanText = (text) => cleanText(text) === text;

export const isBlank = (value) => value == null || (typeof value === 'string' && value.trim() === '');

/** The one measure for counters and limits: code points, so that an emoji is not counted twice. */
export const textLength = (text) => text.length - (text.match(PAIRS)?.length ?? 0);

/** An input's maxLength counts UTF-16 units. This one stops the typing where the counter reaches `limit`. */
export const maxLengthFor = (text, limit) => limit + text.length - textLength(text);

/** The size of a text in UTF-8. */
export function byteLength(text) {
  let bytes = text.length;
  for (let index = 0; index < text.length; index += 1) {
    const unit = text.charCodeAt(index);
    if (unit >= 0x80) bytes += unit < 0x800 || (unit >= 0xd800 && unit <= 0xdfff) ? 1 : 2;
  }
  return bytes;
}

/** Orders dates and ids alike on every device, which localeCompare does not. */
export const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
