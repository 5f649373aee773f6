// Work that outlives a request or has none. It is tracked so that stopping the server can wait for it.
import { setMaxListeners } from 'node:events';
import { logFailure } from './logger.js';

export function createBackground(logger, clock) {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const running = new Set();
  const timers = new Map();

  /** The returned promise never rejects: a failure is logged, and the worker takes up what is left. */
  function run(work, log = logger) {
    const task = work()
      .catch((error) => logFailure(log, error))
      .finally(() => running.delete(task));
    running.add(task);
    return task;
  }

  return {
    signal: stopping.signal,
    run,

    /** Runs now and at every interval, never twice at once. */
    repeat(work, intervalMs) {
      let current = null;
      function tick() {
        timers.set(tick, clock.after(intervalMs, tick));
        current ??= run(work).then(() => (current = null));
      }
      tick();
    },

    async stop() {
      timers.forEach((cancel) => cancel());
      stopping.abort();
      while (running.size > 0) await Promise.all(running);
    },
  };
}
