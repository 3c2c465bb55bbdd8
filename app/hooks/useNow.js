import { useEffect, useState } from 'react';
import { useClockStore } from '../stores/clock';

/** The server's time in milliseconds, renewed every `everyMs`. */
export function useNow(everyMs = 30_000) {
  const offsetMs = useClockStore((clock) => clock.offsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const tick = () => setDeviceTime(Date.now());
    const timer = setInterval(tick, everyMs);
    tick();
    return () => clearInterval(timer);
  }, [everyMs, offsetMs]);

  return deviceTime + offsetMs;
}
