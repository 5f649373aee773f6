// A request's time budget. Work that misses it is not cancelled: the request only stops waiting.

/** Resolves as `promise` does, or to undefined after `ms`. */
export function waitAtMost(ms, promise) {
  let timer;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  return Promise.race([promise, timeUp]).finally(() => clearTimeout(timer));
}

export function startDeadline(totalMs) {
  const startedAt = performance.now();
  const elapsedMs = () => performance.now() - startedAt;
  return { elapsedMs, leftMs: () => Math.max(0, totalMs - elapsedMs()) };
}
