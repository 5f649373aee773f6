// Draws a list's first screenful at once, and the rest a few rows at a time, giving way to her taps.
import { startTransition, useEffect, useState } from 'react';

const NEXT_ROWS = 7;

export function useDrawnRows(rows, first) {
  const [drawn, setDrawn] = useState(first);
  const { length } = rows;
  useEffect(() => {
    if (drawn < length) startTransition(() => setDrawn(drawn + NEXT_ROWS));
  }, [drawn, length]);
  return rows.slice(0, drawn);
}
