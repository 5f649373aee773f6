// The day that Classes shows: today, unless she has stepped to another.
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useRead } from '../data/reads.js';
import { useToday } from '../data/useClock.js';
import { readDay } from './readDay.js';

/** Gives `[day, show(date)]`. While another day loads the last one stays, so that the page does not collapse. */
export function useDay() {
  const today = useToday();
  const [picked, setPicked] = useState(null);
  const date = picked ?? today;
  const day = useRead(['day', date], { topics: ['lesson', 'drafts'] }, (store) => readDay(store, date));
  const [last, setLast] = useState(day);
  if (day && day !== last) setLast(day);

  // Back from her pocket it must show today, or she would take this lesson's roll call on another date.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && setPicked(null),
    );
    return () => subscription.remove();
  }, []);

  return [day ?? last, (next) => setPicked(next === today ? null : next)];
}
