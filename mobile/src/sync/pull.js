// Stores pulled pages, each in the transaction that stores its cursor.
import { doubtRecords, dropUnconfirmed, putCursors, putRecords, readCursors } from '../db/held.js';

export const cursorsToSend = (held) =>
  Object.fromEntries(
    [...held].flatMap(([classId, { cursor }]) => (cursor === null ? [] : [[classId, cursor]])),
  );

export function hasNews({ classId, reset, records, cursor, more }, asked) {
  const held = asked.get(classId);
  return reset || records.length > 0 || cursor !== held?.cursor || Boolean(more) !== held.more;
}

/**
 * Resolves to the pages that may be stored. A class whose cursor left the phone while the request was out
 * lost its records too; storing the next page's cursor would skip them for good.
 *
 * A reset only marks the old records. They go when the last page is in, so that a class never shows half
 * its lessons in between.
 */
export async function openPages(tx, pages, asked) {
  if (pages.length === 0) return pages;
  const held = await readCursors(tx);
  const continuing = pages.filter(({ classId }) => held.get(classId)?.cursor === asked.get(classId)?.cursor);
  for (const { classId, reset } of continuing) if (reset) await doubtRecords(tx, classId);
  return continuing;
}

export async function applyPages(tx, pages, asked) {
  for (const { classId, reset, records, more } of pages) {
    const wasPartial = asked.get(classId)?.more ?? false;
    await putRecords(tx, classId, records);
    if (!more && (reset || wasPartial)) await dropUnconfirmed(tx, classId);
    // Screens also show a class with no cursor as partial, and must hear when it arrives whole.
    if (!asked.has(classId) || Boolean(more) !== wasPartial) tx.touch('reference', classId);
  }
  await putCursors(tx, pages);
}
