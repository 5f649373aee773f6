// Evaluates the screens' code one at a time while the app is idle, so that no first opening pays for it.

// Today and To do come first.
const AFTER_START_MS = 1000;

/** `routes` is the router's context. Returns the function that stops it. */
export function loadAhead(routes) {
  const left = routes.keys();
  let idle;
  function loadNext() {
    idle = requestIdleCallback(() => {
      routes(left.pop());
      if (left.length > 0) loadNext();
    });
  }
  const timer = setTimeout(loadNext, AFTER_START_MS);
  return () => {
    clearTimeout(timer);
    if (idle) cancelIdleCallback(idle);
  };
}
