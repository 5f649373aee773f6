// State that a screen can watch. `get` returns the same object until a field changes, as React requires.
import { createListeners } from '../db/listeners.js';

export function createObservable(initial, report) {
  const { subscribe, notify } = createListeners(report);
  let state = initial;
  return {
    subscribe,
    get: () => state,
    set(fields) {
      if (Object.keys(fields).every((name) => fields[name] === state[name])) return;
      state = { ...state, ...fields };
      notify(state);
    },
  };
}
