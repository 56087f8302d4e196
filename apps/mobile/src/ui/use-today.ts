import { type Day, dayAt, MINUTE_MS } from '@childminder/core/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

let last = { minute: Number.NaN, day: '' };

function today(): Day {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  if (minute !== last.minute) last = { minute, day: dayAt(minute * MINUTE_MS) };
  return last.day;
}

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  const foreground = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** Today in Amsterdam. An app that stays open overnight moves on by itself. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, today);
}
