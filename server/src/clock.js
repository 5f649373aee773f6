// Durations and chance as an instance sees them. What instances must agree on is timed by PostgreSQL.

export const systemClock = {
  elapsedMs: () => performance.now(),
  random: () => Math.random(),
  /** Returns the function that cancels the call. */
  after: (ms, call) => clearTimeout.bind(null, setTimeout(call, ms)),
};
