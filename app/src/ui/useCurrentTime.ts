import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the epoch time, refreshed every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs = 60_000): number {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const refreshTime = (): void => setTime(Date.now());
    const interval = setInterval(refreshTime, intervalMs);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);
  return time;
}
