// Pushes and pulls, in as many requests as the batches and pages take. Each reply is one transaction.
import { readCursors } from '../db/held.js';
import { applyAnswers } from './answers.js';
import { nextBatch } from './batch.js';
import { applyPages, cursorsToSend, hasNews, openPages } from './pull.js';

// A server that keeps promising more and giving nothing is waiting for the school system.
const FRUITLESS_REPLIES = 2;

async function exchangeOnce({ store, api, call, onProgress }, changes, refresh) {
  const asked = await readCursors(store);
  const reply = await api.syncRecords(
    { changes, cursors: cursorsToSend(asked), ...(refresh && { refresh }) },
    call,
  );

  const news = reply.classes.filter((page) => hasNews(page, asked));
  const outcome = {
    referenceTag: reply.referenceTag,
    more: reply.classes.some((page) => page.more),
    fruitful: changes.length > 0 || news.some((page) => page.records.length > 0),
    undecided: 0,
  };
  if (changes.length === 0 && news.length === 0) return outcome;

  await store.write(async (tx) => {
    const pages = await openPages(tx, news, asked);
    outcome.more ||= pages.length < news.length;
    outcome.undecided = await applyAnswers(tx, changes, reply);
    await applyPages(tx, pages, asked);
  });
  await onProgress();
  return outcome;
}

/** `waiting`: a change has no verdict yet. `stalled`: the server has records that it cannot give yet. */
export async function exchangeRecords(context, { refresh }) {
  const sent = new Set();
  let waiting = false;
  let fruitless = 0;

  for (let first = true; ; first = false) {
    const { changes, last } = await nextBatch(context.store, sent);
    const { referenceTag, more, fruitful, undecided } = await exchangeOnce(
      context,
      changes,
      first && refresh,
    );
    for (const { changeId } of changes) sent.add(changeId);
    waiting ||= undecided > 0;
    fruitless = fruitful ? 0 : fruitless + 1;
    if (last && (!more || fruitless === FRUITLESS_REPLIES)) return { referenceTag, waiting, stalled: more };
  }
}
