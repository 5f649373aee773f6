// Decides when to sync: one at a time, once more for what was triggered meanwhile, and again after a failure.
import { ApiError } from '../api.js';
import { readProgress } from '../db/held.js';
import { logFailure, logRecovery } from '../db/log.js';
import { createObservable } from './observable.js';
import { synchronize } from './synchronize.js';

export const BACK_OFF = { firstMs: 2_000, longestMs: 120_000 };

// The screens' reads get ahead of the sync's in the queue, and she is on her way before it takes the processor.
export const AFTER_SAVE_MS = 300;

/** `marks` is the stored `{ ready, lastSyncAt }`; `onSynced(at)` is told of each sync that ends well. */
export function createSync({ store, api, token, clock, report, marks, onSynced }) {
  const state = createObservable(
    { running: false, online: true, progress: null, problem: null, ...marks },
    report,
  );
  let wanted = null;
  let attempt = null;
  let running = null;
  let retries = 0;
  let cancelTimer = null;
  let refusedToken = null;
  let stopped = false;

  function runAfter(ms, trigger) {
    cancelTimer?.();
    if (!stopped) cancelTimer = clock.after(ms, () => run(trigger));
  }

  // The jitter keeps a school's phones from coming back all at once.
  function retryLater() {
    const longest = Math.min(BACK_OFF.firstMs * 2 ** retries, BACK_OFF.longestMs);
    retries += 1;
    runAfter((longest * (1 + clock.random())) / 2, 'retry');
  }

  async function onProgress() {
    if (!state.get().ready) state.set({ progress: await readProgress(store) });
  }

  async function succeed({ waiting }) {
    const lastSyncAt = clock.now().toISOString();
    if (waiting) retryLater();
    else {
      retries = 0;
      await logRecovery(store);
    }
    await onSynced(lastSyncAt);
    refusedToken = null;
    state.set({ ready: true, progress: null, problem: null, lastSyncAt });
  }

  async function fail(error, call) {
    const code = error instanceof ApiError ? error.code : 'phone';
    if (code === 'phone' && state.get().problem !== code) report(error);
    if (code === 'expired') refusedToken = call.token;
    await logFailure(store, code).catch(report);
    // Losing the signal does not make an expired token good, so she is still asked to sign in.
    const problem = refusedToken === token ? 'expired' : code;
    if (problem !== 'expired') retryLater();
    state.set({ problem });
  }

  async function runWanted() {
    while (wanted && !stopped) {
      const options = wanted;
      wanted = null;
      cancelTimer?.();
      attempt = new AbortController();
      const call = { token, signal: attempt.signal };
      const { online } = state.get();
      try {
        await succeed(await synchronize({ store, api, call, onProgress }, options));
        // A phone may call a filtered school Wi-Fi offline although our server answers over it.
        if (!online) state.set({ online: true });
      } catch (error) {
        if (!call.signal.aborted) await fail(error, call);
      }
    }
    running = null;
    state.set({ running: false });
  }

  function want(trigger) {
    wanted = { refresh: trigger !== 'save' || Boolean(wanted?.refresh) };
  }

  /** Resolves when nothing more is wanted. It never rejects: the state says how it went. */
  function run(trigger) {
    if (stopped) return Promise.resolve();
    want(trigger);
    if (trigger === 'reconnect') {
      // A request that is out went over the connection that died, and would hang until its time-out.
      attempt?.abort();
      retries = 0;
    }
    running ??= runWanted();
    state.set({ running: true });
    return running;
  }

  const unsubscribe = store.subscribe(({ topics }) => {
    if (!topics.includes('saved')) return;
    if (running) want('save');
    else runAfter(AFTER_SAVE_MS, 'save');
  });

  return {
    run,
    getState: state.get,
    subscribe: state.subscribe,
    idle: async () => running,
    setOnline: (online) => state.set({ online }),

    /** Carries on after a new sign-in. A request that is out has the old token, so it is given up. */
    renew(freshToken) {
      token = freshToken;
      state.set({ problem: null });
      return run('reconnect');
    },

    /** Whatever the server answers from now on is dropped. */
    async stop() {
      stopped = true;
      unsubscribe();
      cancelTimer?.();
      attempt?.abort();
      await running;
    },
  };
}
