// A set of listeners. One that throws is reported, and neither silences the others nor fails the caller:
// a save that has committed must not look failed.

export function createListeners(report) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify(news) {
      for (const listener of [...listeners]) {
        try {
          listener(news);
        } catch (error) {
          report(error);
        }
      }
    },
  };
}
