// What any record's data must be before its fields are read: storable JSON of a bounded size.
import { LIMITS } from '../limits.js';
import { problem } from '../problems.js';
import { byteLength, isCleanText } from '../text.js';

export const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

function valueProblem(value, depth) {
  if (typeof value === 'string') return isCleanText(value) ? null : problem('oddText');
  // JSON.parse reads 1e999 as Infinity, which would be written back as null.
  if (typeof value === 'number') return Number.isFinite(value) ? null : problem('invalid', { field: 'data' });
  if (typeof value !== 'object' || value === null) return null;
  if (depth > LIMITS.depth) return problem('tooDeep', { max: LIMITS.depth });
  for (const key of Object.keys(value)) {
    if (key === '__proto__') return problem('invalid', { field: key });
    const found = valueProblem(key, depth) ?? valueProblem(value[key], depth + 1);
    if (found) return found;
  }
  return null;
}

/** Covers unknown fields and object keys too. Data that passes can be stored in SQLite and in jsonb. */
export function payloadProblem(data) {
  if (data === null) return null;
  if (!isObject(data)) return problem('invalid', { field: 'data' });
  const max = LIMITS.dataBytes;
  return (
    valueProblem(data, 1) ?? (byteLength(JSON.stringify(data)) > max ? problem('tooLarge', { max }) : null)
  );
}
