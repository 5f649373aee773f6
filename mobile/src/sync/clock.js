// Time and chance as the engine sees them. They date the log and space out retries, and never decide a conflict.

export const systemClock = {
  now: () => new Date(),
  random: () => Math.random(),
  /** Returns the function that cancels the call. */
  after(ms, call) {
    const timer = setTimeout(call, ms);
    return () => clearTimeout(timer);
  },
};
