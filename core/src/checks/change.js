// Whether a change may be saved. The phone asks before it queues one, and the server before it delivers one.
import { problem } from '../problems.js';
import { KINDS } from '../records.js';
import { key as keySchema } from '../wire/fields.js';
import { assessment } from './assessment.js';
import { lesson } from './lesson.js';
import { payloadProblem } from './payload.js';
import { periodResult } from './periodResult.js';
import { result } from './result.js';

const RULES = { lesson, assessment, result, periodResult };

/** What is wrong with a record whatever its class: its kind, its key, or the shape of its data. */
export function shapeProblem({ kind, key, data }) {
  if (!KINDS.includes(kind)) return problem('invalid', { field: 'kind' });
  if (!keySchema.safeParse(key).success) return problem('invalid', { field: 'key' });
  const unstorable = payloadProblem(data);
  if (unstorable || data === null) return unstorable;
  const { error } = RULES[kind].schema.safeParse(data);
  if (error) return problem('invalid', { field: error.issues[0].path[0] });
  return RULES[kind].keyOf(data) === key ? null : problem('keyMismatch');
}

/**
 * The first problem, or null. The context is `{ classroom, today, held }`: `held.get(kind, key)` gives the
 * data that the class holds now, or null, and `held.all(kind)` an array of all its live data of that kind.
 */
export function checkChange(change, context) {
  const malformed = shapeProblem(change);
  if (malformed) return malformed;
  const { kind, key, data } = change;
  return data === null
    ? RULES[kind].deletionProblem(key, context)
    : RULES[kind].saveProblem(data, context.held.get(kind, key), context);
}
