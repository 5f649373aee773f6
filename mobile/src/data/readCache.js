// react-query over the phone's database: a read stays good until the store says that its subject changed.
import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api.js';

// Time enough for the screen that she is looking at to be read and drawn first.
const CATCH_UP_AFTER_MS = 300;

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

/** Reads the covered screens again, the nearest first, so that Back does not show their old numbers. */
async function catchUp(cache) {
  const query = cache.getQueryCache().findAll({ predicate: isLeftBehind }).at(-1);
  if (!query) return;
  // A failure reaches the screen through its own hook.
  await Promise.allSettled([cache.query(query.options)]);
  await catchUp(cache);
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
