// Which of many equal cells to draw along one direction. A month has over a thousand, and a phone shows sixty.
import { useDeferredValue, useState } from 'react';

/**
 * `visible` cells fit on the screen, each `size` long. Gives the range `[from, to)`, with `spare` more on each
 * side once the first paint is out, and `follow(offset)` to call while scrolling.
 */
export function useWindowed({ size, visible, spare, start = 0 }) {
  const [first, setFirst] = useState(start);
  const margin = useDeferredValue(spare, 0);
  return {
    from: Math.max(0, first - margin),
    to: first + visible + margin,
    follow: (offset) => setFirst(Math.max(0, Math.floor(offset / size))),
  };
}
