import { useSyncExternalStore } from 'react';
import { MINUTE } from '../core/clock';

function subscribe(listener) {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** The time, to the minute. */
export const useNow = () => useSyncExternalStore(subscribe, () => Math.floor(Date.now() / MINUTE) * MINUTE);
