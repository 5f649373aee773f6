// Finds a student in any of her classes. Only the name that the app shows is searched, or even kept: a match on a
// civil name would give it away.
import { compareText, displayName, foldText } from '@caderneta/core';

const APOSTROPHES = /['’‘`´]/g;

const wordsOf = (text) =>
  foldText(text)
    .replace(APOSTROPHES, '')
    .split(/[\s.,-]+/)
    .filter(Boolean);

/** `[{ student, folded }]`. Every word of `folded` follows a space. */
export const directoryOf = (students) =>
  students.map((student) => {
    const name = displayName(student);
    return { student: { ...student, name }, folded: ` ${wordsOf(name).join(' ')}` };
  });

export const readDirectory = async (store) =>
  directoryOf(await store.list('SELECT data AS item FROM students WHERE teacher_id = $teacher'));

/** Those whose name holds every word typed, in any order. Names that begin so come first, then words that do. */
export function findStudents(directory, query) {
  const words = wordsOf(query);
  if (words.length === 0) return [];
  const rankOf = ({ folded }) => {
    if (!words.every((word) => folded.includes(` ${word}`))) return 2;
    return folded.startsWith(` ${words[0]}`) ? 0 : 1;
  };
  return directory
    .filter(({ folded }) => words.every((word) => folded.includes(word)))
    .map((found) => ({ ...found, rank: rankOf(found) }))
    .sort((a, b) => a.rank - b.rank || compareText(a.folded, b.folded))
    .map(({ student }) => student);
}
