// The stage for a server test, and ways to wait for what happens behind a request.
import { addDays, localDate } from '@caderneta/core';
import pino from 'pino';
import { lessonRecord, smallWorld } from '../../../dev/sample/index.js';
import { startStack } from '../../support/stack.js';
import { until } from '../../sync/scene.js';

export { until };

/** Quick to retry, and slow to give up on a loaded machine. */
const TIMING = { deadlineMs: 30_000, backoffMs: 20, maxBackoffMs: 100, workerIntervalMs: 25 };

/** For a timing that must not come round during the test. */
export const NEVER = 3_600_000;

export async function stage(t, { timing, ...options } = {}) {
  const stack = await startStack({ ...options, timing: { ...TIMING, ...timing } });
  t.after(() => stack.close());
  return stack;
}

/** A lesson in the nth slot back from today. The small world has 180. */
export const nthLesson = (n, fields) =>
  lessonRecord({ date: addDays(localDate(), -(n >> 1)), slot: 1 + (n % 2), content: `Aula ${n}`, ...fields });

export const callsTo = ({ school }, name) => school.calls.filter(({ call }) => call === name);

export const statusesOf = ({ answers }) => answers.map(({ status, code }) => code ?? status);

const UNDECIDED = "select from changes where status in ('queued', 'unconfirmed')";

export const untilQueueIsEmpty = ({ database }) =>
  until(async () => (await database.query(UNDECIDED)).length === 0);

export function recordLogs() {
  const lines = [];
  return { lines, logger: pino({ level: 'trace' }, { write: (line) => lines.push(JSON.parse(line)) }) };
}

export const times = (length, make) => Array.from({ length }, (_, index) => make(index));

/** Teacher `prof<n>` has class `c<n + 1>` to herself. */
export function staffedWorld(count, options) {
  const world = smallWorld({ classes: count, ...options });
  const [model] = world.teachers;
  world.teachers = times(count, (n) => ({
    ...model,
    id: `t${n}`,
    username: `prof${n}`,
    classIds: [`c${n + 1}`],
  }));
  return world;
}
