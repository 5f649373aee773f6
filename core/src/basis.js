// A period result carries fingerprints of the grades that its state and its override stood on, so that any
// phone can tell from the data alone that a grade has changed since, whoever changed it.
import { countedWeight } from './formulas.js';
import { compareText } from './text.js';

// Stored in records: a change to what is hashed, or how, sends every submitted result back to draft.
function fingerprint(value) {
  const text = JSON.stringify(value);
  let first = 0x811c9dc5;
  let second = text.length;
  for (let index = 0; index < text.length; index += 1) {
    first = Math.imul(first ^ text.charCodeAt(index), 0x01000193);
    second = Math.imul(second ^ (second >>> 15) ^ first, 0x85ebca6b);
  }
  return [first, second].map((half) => (half >>> 0).toString(36).padStart(7, '0')).join('');
}

/** Blanks are left out, so planning one more assessment changes nothing. */
export const gradesFingerprint = (rule, grades) =>
  fingerprint(
    grades
      .filter(({ value, exempt }) => value !== null || exempt)
      .sort((a, b) => compareText(a.assessment.id, b.assessment.id))
      .map(({ assessment, value, exempt }) => [
        assessment.id,
        value,
        exempt ? 0 : countedWeight(rule, assessment.weight),
      ]),
  );

const VOUCHES_FOR = {
  stateBasis: ['state', 'computed', 'override', 'recovery'],
  overrideBasis: ['override', 'overrideNote'],
};

// Other programs keep fields that they do not know. A basis names the values that it was written with,
// so that it is not taken to speak for what such a program wrote afterwards.
const ownerOf = (field, data) => `${fingerprint(VOUCHES_FOR[field].map((name) => data[name] ?? null))}:`;

export const basisFor = (field, data, gradesPrint) => ownerOf(field, data) + gradesPrint;

/** The fingerprint of the grades that `stateBasis` or `overrideBasis` stood on, or null if unknown. */
export function gradesBehind(field, data) {
  if (typeof data[field] !== 'string') return null;
  const owner = ownerOf(field, data);
  return data[field].startsWith(owner) ? data[field].slice(owner.length) : null;
}
