// The end of a page, which is drawn after its first screenful has shown.
import { useDeferredValue } from 'react';

export function BelowTheFold({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
