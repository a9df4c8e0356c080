import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '@/services/format';

const listeners = new Set<() => void>();
let today = dayOf(Date.now());
let stopWatching: (() => void) | undefined;

function refresh() {
  const day = dayOf(Date.now());
  if (day === today) return;
  today = day;
  listeners.forEach((listener) => listener());
}

// Checking twice a minute also catches a changed clock or time zone, which a timer set for midnight would miss.
function watchClock() {
  const timer = setInterval(refresh, 30_000);
  const foreground = AppState.addEventListener('change', refresh);
  refresh();
  return () => {
    clearInterval(timer);
    foreground?.remove();
  };
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  stopWatching ??= watchClock();
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    stopWatching?.();
    stopWatching = undefined;
  };
}

/** Today as 'YYYY-MM-DD', following midnight and a return to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, () => today);
}
