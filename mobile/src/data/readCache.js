// react-query over the phone's database: a read stays good until the store says that its subject changed.
import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api.js';

// Time enough for the screen that she is looking at to be read and drawn first.
const CATCH_UP_AFTER_MS = 300;
// A first sync can keep the database busy for seconds, and a saved form must not stay open that long.
const LONGEST_HAND_OVER_MS = 500;

// By default every answer would wait for a timer before it is drawn.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

export function createReadCache(crashes) {
  return new QueryClient({
    // A wrong password or a lost signal is no fault of the app's.
    mutationCache: new MutationCache({
      onError: (error) => error instanceof ApiError || crashes.report(error),
    }),
    defaultOptions: {
      // By default react-query pauses while offline, which would freeze every local read and save.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

const isLeftBehind = ({ state }) =>
  state.isInvalidated && state.status === 'success' && state.fetchStatus === 'idle';

const queriesWhere = (cache, predicate) => cache.getQueryCache().findAll({ predicate });

// A failure reaches the screen through its own hook.
const readAgain = (cache, queries) => Promise.allSettled(queries.map(({ options }) => cache.query(options)));

/** Reads the covered screens again, the nearest first, so that Back does not show their old numbers. */
async function catchUp(cache) {
  const nearest = queriesWhere(cache, isLeftBehind).slice(-1);
  if (nearest.length === 0) return;
  await readAgain(cache, nearest);
  await catchUp(cache);
}

let leaving = null;

/** A screen on its way out stays as she left it, instead of showing her own save for a moment. */
export const isLeaving = (screen) => screen === leaving;

/** Calls `go` once the screens `to`, which may show after `from`, are up to date. Screens go by their routes' keys. */
export async function handOver(cache, { from, to }, go) {
  // After a double tap it would go back twice.
  if (isLeaving(from)) return;
  leaving = from;
  const isWanted = ({ observers }) => observers.some(({ options }) => to.includes(options.meta?.screen));
  const outdated = queriesWhere(cache, (query) => query.state.isInvalidated && isWanted(query));
  const tooLong = new Promise((resolve) => setTimeout(resolve, LONGEST_HAND_OVER_MS));
  await Promise.race([readAgain(cache, outdated), tooLong]);
  go();
  leaving = null;
}

/** Keeps the cache true to a teacher's store. The function that it returns stops that and forgets her data. */
export function followStore(cache, store) {
  let timer;
  const stop = store.subscribe(({ topics, classIds }) => {
    const isOutdated = ({ meta }) =>
      Boolean(meta?.topics.some((topic) => topics.includes(topic))) &&
      (!meta.classId || topics.includes('reference') || classIds.includes(meta.classId));
    // Dropping what no screen shows keeps an old number from flashing when a screen opens.
    cache.removeQueries({ predicate: (query) => isOutdated(query) && query.getObserversCount() === 0 });
    // A first read still under way began before this change, and invalidating alone would let it stand.
    cache.cancelQueries({ predicate: isOutdated });
    cache.invalidateQueries({ predicate: isOutdated });
    // A draft is written at every keystroke, and changes no figure.
    if (topics.every((topic) => topic === 'drafts')) return;
    clearTimeout(timer);
    timer = setTimeout(() => catchUp(cache), CATCH_UP_AFTER_MS);
  });
  return () => {
    stop();
    clearTimeout(timer);
    cache.removeQueries({ queryKey: ['teacher'] });
  };
}
