// Breaks text into lines here, not in the print engine, so that a row's height is known whatever the phone's font.

// In ems: the widest that each letter is in Helvetica (iOS), Roboto (Android) and Arial.
const WIDTHS = [
  [0.25, 'ijl'],
  [0.28, " .,:;!'|I·‘’"],
  [0.36, 'ftr()[]{}-"`•“”'],
  [0.46, '/\\*ºª°²³'],
  [0.53, 'cksvxyz^'],
  [0.57, 'abdeghnopqu0123456789JL?_$'],
  [0.68, 'ABEFKPSTVXYZ&#+<=>~–×'],
  [0.78, 'CDGHNOQRUw'],
  [0.89, 'mM%'],
  [1.02, 'W@—…'],
];
const EMOJI_WIDTH = 1.4;
const BOLD = 1.1;
// For makers that ship a font of their own.
const SAFETY = 1.04;

const ACCENTS = /[\u0300-\u036f]/g;
// A code point with what clings to it: accents, skin tones, and the emoji joined to it.
const LETTERS =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\u0300-\u036f]|\ufe0f|[\u{1F3FB}-\u{1F3FF}]|\u200d[^]){0,6}/gu;

const widths = new Map(WIDTHS.flatMap(([width, letters]) => [...letters].map((letter) => [letter, width])));
widths.set('', 0);

function emsOf(text) {
  let ems = 0;
  for (const letter of text) {
    ems += widths.get(letter) ?? widths.get(letter.normalize('NFD').replace(ACCENTS, '')) ?? EMOJI_WIDTH;
  }
  return ems;
}

function breakParagraph(paragraph, room) {
  const lines = [''];
  let used = 0;
  function put(piece, gap) {
    const ems = emsOf(piece);
    if (used > 0 && used + emsOf(gap) + ems > room) {
      lines.push('');
      used = 0;
    }
    const before = used > 0 ? gap : '';
    lines[lines.length - 1] += before + piece;
    used += emsOf(before) + ems;
  }
  for (const word of paragraph.split(/\s+/).filter(Boolean)) {
    const pieces = emsOf(word) > room ? word.match(LETTERS) : [word];
    pieces.forEach((piece, index) => put(piece, index === 0 ? ' ' : ''));
  }
  return lines;
}

const pixelsPerEm = ({ fontSize, bold }) => fontSize * SAFETY * (bold ? BOLD : 1);

/** The least width in which no word of `text` is broken. */
export const widestWord = (text, font) =>
  Math.ceil(Math.max(...text.split(/\s+/).map(emsOf)) * pixelsPerEm(font));

/** The lines of `text` in `width` pixels. Her own line breaks are kept; a run of empty lines becomes one. */
export function linesOf(text, { width, ...font }) {
  if (text.length <= 1) return [text.trim()];
  const room = width / pixelsPerEm(font);
  return text
    .trim()
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .flatMap((paragraph) => breakParagraph(paragraph, room))
    .filter((line, index, lines) => line !== '' || lines[index - 1] !== '');
}
