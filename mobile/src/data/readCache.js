// react-query over the phone's database: a read stays good until the store says that its subject changed.
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api.js';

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

/** Keeps the cache true to a teacher's store. The function that it returns stops that and forgets her data. */
export function followStore(cache, store) {
  const stop = store.subscribe(({ topics, classIds }) => {
    const isOutdated = ({ meta }) =>
      Boolean(meta?.topics.some((topic) => topics.includes(topic))) &&
      (!meta.classId || topics.includes('reference') || classIds.includes(meta.classId));
    // Dropping what no screen shows keeps an old number from flashing when a screen opens.
    cache.removeQueries({ predicate: (query) => isOutdated(query) && query.getObserversCount() === 0 });
    // A first read still under way began before this change, and invalidating alone would let it stand.
    cache.cancelQueries({ predicate: isOutdated });
    cache.invalidateQueries({ predicate: isOutdated });
  });
  return () => {
    stop();
    cache.removeQueries({ queryKey: ['teacher'] });
  };
}
