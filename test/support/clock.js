// A phone's clock for tests. It tells the real time, moved by `skewMs`, but its timers fire only on `advance`.

export function createTestClock() {
  const timers = new Set();
  let elapsed = 0;

  const clock = {
    skewMs: 0,
    now: () => new Date(Date.now() + clock.skewMs + elapsed),
    random: () => 0.5,
    after(ms, call) {
      const timer = { due: elapsed + ms, call };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** How long each timer has left. */
    waits: () => [...timers].map(({ due }) => due - elapsed),
    advance(ms) {
      elapsed += ms;
      for (const timer of [...timers].sort((a, b) => a.due - b.due)) {
        if (timer.due <= elapsed && timers.delete(timer)) timer.call();
      }
    },
  };
  return clock;
}
