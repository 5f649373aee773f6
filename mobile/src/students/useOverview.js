// The current period of a class, for its home and its list of students.
import { currentPeriod, needingAttention, periodFiguresOf, standingsOf } from '@caderneta/core';
import { useDeferredValue } from 'react';
import { useToday } from '../data/useClock.js';
import { useRecords } from '../reports/useRecords.js';

// It finds the period itself. Given the hook's own, React Compiler would work all this out again at every redraw.
function overviewOf(records, classroom, today) {
  const period = currentPeriod(classroom, today);
  const context = { ...records, classroom, period, today };
  return {
    ...(period && periodFiguresOf(context)),
    lessons: context.lessons,
    attention: needingAttention({ ...context, standings: period && standingsOf(context) }),
  };
}

/** `overview` is null while it loads or part of the history is missing. With no period it has no figures. */
export function useOverview(classroom) {
  const today = useToday();
  const records = useRecords(classroom.id);
  // Also when the records are at hand, the screen's buttons are drawn before any sum is done.
  const shown = useDeferredValue(true, false);
  const overview = shown && records && !classroom.partial ? overviewOf(records, classroom, today) : null;
  return { period: currentPeriod(classroom, today), overview };
}
