// A request's time budget. Work that misses it is not cancelled: the request only stops waiting.

export function startDeadline(clock, totalMs) {
  const startedAt = clock.elapsedMs();
  const elapsedMs = () => clock.elapsedMs() - startedAt;
  const leftMs = () => Math.max(0, totalMs - elapsedMs());

  /** Resolves as `promise` does, or to undefined at the deadline or after `ms`. */
  function waitFor(promise, ms = Infinity) {
    let cancel;
    const timeUp = new Promise((resolve) => (cancel = clock.after(Math.min(ms, leftMs()), resolve)));
    return Promise.race([promise, timeUp]).finally(cancel);
  }

  return { elapsedMs, leftMs, waitFor };
}
