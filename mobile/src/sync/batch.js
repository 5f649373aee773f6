// Chooses the changes of the next request: in the order that the server needs, and within its limits.
import { LIMITS, sendRank } from '@caderneta/core';
import { readSendable } from '../db/edits.js';

// A UTF-16 unit takes at most three bytes; the fourth is room for the cursors. The cap keeps a request short
// enough to get through a signal that comes and goes.
const BATCH_LENGTH = Math.min(LIMITS.bodyBytes / 4, 400_000);

/** Leaves out the changeIds in `sent`. `last` says that no other change is waiting. */
export async function nextBatch(store, sent) {
  const waiting = (await readSendable(store))
    .filter(({ changeId }) => !sent.has(changeId))
    .map((change, place) => ({ change, place, rank: sendRank(change) }))
    .sort((a, b) => a.rank - b.rank || a.place - b.place);

  const changes = [];
  let length = 0;
  for (const { change } of waiting.slice(0, LIMITS.changesPerRequest)) {
    length += JSON.stringify(change).length + 1;
    if (length > BATCH_LENGTH && changes.length > 0) break;
    changes.push(change);
  }
  return { changes, last: changes.length === waiting.length };
}
