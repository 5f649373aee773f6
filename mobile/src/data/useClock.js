// The phone's local date and time, kept current: the app may stay open past midnight, or for days.
import { localDate } from '@caderneta/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { clockTime } from '../i18n/format.js';

function onTick(listener) {
  const timer = setInterval(listener, 30_000);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

export const useToday = () => useSyncExternalStore(onTick, () => localDate());

/** `HH:MM`. */
export const useTimeOfDay = () => useSyncExternalStore(onTick, () => clockTime(new Date()));
