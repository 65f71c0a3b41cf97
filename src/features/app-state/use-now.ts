import { useEffect, useState } from 'react';
import type { Instant } from '../../domain/time/types';
import { useServices } from './hooks';

/** The time, renewed at each whole second from `anchor`, so that a count never skips or stalls. */
export function useNow(anchor: Instant): Instant {
  const { clock } = useServices();
  const [reading, setReading] = useState(() => ({ anchor, now: clock.now() }));
  if (reading.anchor !== anchor) setReading({ anchor, now: clock.now() });

  useEffect(() => {
    const intoSecond = (((reading.now - anchor) % 1000) + 1000) % 1000;
    const delayMs = reading.now + 1000 - intoSecond - clock.now();
    return clock.after(Math.min(1000, delayMs), () => setReading({ anchor, now: clock.now() }));
  }, [clock, anchor, reading]);

  return reading.now;
}
