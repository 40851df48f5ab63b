import {useEffect, useState} from 'react';
import {useRuntime} from '@/shared/runtime/runtime';

/** Counts down to a time on the server's clock. It re-renders its caller each second, so keep that small. */
export function useSecondsUntil(time: number, atMost: number): number {
  const {clock} = useRuntime();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  return Math.max(0, Math.min(atMost, Math.ceil((time - now) / 1000)));
}
