// Keeps the stand-in's state in a file, one JSON line per event. Each line is written before the call is
// answered, so however the process ends, the server never holds a verdict that the stand-in has forgotten.
import { appendFileSync, mkdirSync, readFileSync, truncateSync } from 'node:fs';
import { dirname } from 'node:path';

export const NO_JOURNAL = { events: [], append() {} };

export function openJournal(file) {
  mkdirSync(dirname(file), { recursive: true });
  const bytes = readFileSync(file, { flag: 'a+' });
  // A last line cut short was never answered, and would spoil the next one.
  const whole = bytes.subarray(0, bytes.lastIndexOf('\n') + 1);
  truncateSync(file, whole.length);
  const lines = whole.toString().split('\n').slice(0, -1);
  return {
    events: lines.map((line) => JSON.parse(line)),
    append: (event) => appendFileSync(file, `${JSON.stringify(event)}\n`),
  };
}
