// Pushes and pulls, in as many requests as the batches and pages take. Each reply is one transaction.
import { ApiError } from '../api.js';
import { readCursors } from '../db/held.js';
import { applyAnswers } from './answers.js';
import { nextBatch } from './batch.js';
import { applyPages, hasNews, openPages } from './pull.js';

// A server that keeps promising more and giving nothing is waiting for the school system.
const FRUITLESS_REPLIES = 2;

export async function exchangeRecords({ store, api, call, onProgress }, { refresh }) {
  const sent = new Set();
  let waiting = false;
  let fruitless = 0;

  for (let first = true; fruitless < FRUITLESS_REPLIES; first = false) {
    const { changes, last } = await nextBatch(store, sent);
    const asked = await readCursors(store);
    const cursors = Object.fromEntries([...asked].map(([classId, { cursor }]) => [classId, cursor]));

    const reply = await api.syncRecords({ changes, cursors, ...(first && refresh && { refresh }) }, call);

    const news = reply.classes.filter((page) => hasNews(page, asked));
    let more = reply.classes.some((page) => page.more);
    if (changes.length > 0 || news.length > 0) {
      await store.write(async (tx) => {
        const pages = await openPages(tx, news, asked);
        const { undecided } = await applyAnswers(tx, changes, reply.answers);
        await applyPages(tx, pages, asked);
        waiting ||= undecided > 0;
        more ||= pages.length < news.length;
      });
      await onProgress();
    }
    if (last && !more) return { waiting, referenceTag: reply.referenceTag };

    for (const { changeId } of changes) sent.add(changeId);
    fruitless = changes.length > 0 || news.some((page) => page.records.length > 0) ? 0 : fruitless + 1;
  }
  throw new ApiError('server');
}
