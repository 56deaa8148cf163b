import { useEffect, useState } from 'react';

const TICK_MS = 20_000;

/** The time, kept fresh enough for a screen left open to notice what falls due. */
export function useNow() {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
